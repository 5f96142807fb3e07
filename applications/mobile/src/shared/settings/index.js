import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSyncExternalStore } from 'react';

/** A zustand store of small values that outlive the app. */
export const createStoredState = (name, initial) =>
  create(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));

const deviceLanguage = getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en';

export const useSettings = createStoredState('settings', { uiLanguage: deviceLanguage, nameLanguage: deviceLanguage });

export const useSettingsReady = () =>
  useSyncExternalStore(useSettings.persist.onFinishHydration, useSettings.persist.hasHydrated);

export const useUiLanguage = () => useSettings((settings) => settings.uiLanguage);

export const useNameLanguage = () => useSettings((settings) => settings.nameLanguage);

export const otherLanguage = (language) => (language === 'ar' ? 'en' : 'ar');

export const useIsRtl = () => useUiLanguage() === 'ar';

export const setNameLanguage = (nameLanguage) => useSettings.setState({ nameLanguage });

export const setUiLanguage = (uiLanguage) => useSettings.setState({ uiLanguage });
