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

// Every text asks for its language, and a selector made anew would cost an effect at each drawing.
const uiLanguageOf = (settings) => settings.uiLanguage;
const nameLanguageOf = (settings) => settings.nameLanguage;

export const useUiLanguage = () => useSettings(uiLanguageOf);

export const useNameLanguage = () => useSettings(nameLanguageOf);

export const otherLanguage = (language) => (language === 'ar' ? 'en' : 'ar');

export const useIsRtl = () => useUiLanguage() === 'ar';

export const setNameLanguage = (nameLanguage) => useSettings.setState({ nameLanguage });

export const setUiLanguage = (uiLanguage) => useSettings.setState({ uiLanguage });
