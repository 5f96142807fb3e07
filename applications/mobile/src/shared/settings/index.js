import { createStoredState } from '@shared/storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

const deviceLanguage = getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en';

export const useSettingsReady = create(() => false);

export const useSettings = createStoredState(
  'settings',
  { uiLanguage: deviceLanguage, nameLanguage: deviceLanguage },
  () => useSettingsReady.setState(true),
);

export const useUiLanguage = () => useSettings((settings) => settings.uiLanguage);

export const useNameLanguage = () => useSettings((settings) => settings.nameLanguage);

export const otherLanguage = (language) => (language === 'ar' ? 'en' : 'ar');

export const useIsRtl = () => useUiLanguage() === 'ar';

export const setNameLanguage = (nameLanguage) => useSettings.setState({ nameLanguage });

export const setUiLanguage = (uiLanguage) => useSettings.setState({ uiLanguage });
