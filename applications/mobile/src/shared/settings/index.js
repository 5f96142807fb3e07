import { createStoredState } from '@shared/storage';
import { getLocales } from 'expo-localization';
import { createContext, use } from 'react';
import { create } from 'zustand';

const deviceLanguage = getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en';

const DEFAULTS = { uiLanguage: deviceLanguage, nameLanguage: deviceLanguage };

export const useSettingsReady = create(() => false);

export const useSettings = createStoredState('settings', DEFAULTS, () => useSettingsReady.setState(true));

/** The settings for components. Every text asks for its language, and a context costs it no subscription. */
export const SettingsContext = createContext(DEFAULTS);

export const useLanguages = () => use(SettingsContext);

export const useUiLanguage = () => useLanguages().uiLanguage;

export const useNameLanguage = () => useLanguages().nameLanguage;

export const otherLanguage = (language) => (language === 'ar' ? 'en' : 'ar');

export const useIsRtl = () => useUiLanguage() === 'ar';

export const setNameLanguage = (nameLanguage) => useSettings.setState({ nameLanguage });

export const setUiLanguage = (uiLanguage) => useSettings.setState({ uiLanguage });
