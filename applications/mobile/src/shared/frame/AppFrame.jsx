import { useCatalogueSync } from '@shared/catalogue';
import { useSettingsReady, useUiLanguage } from '@shared/settings';
import { FONT_FILES } from '@shared/theme';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { applyDirection } from './applyDirection';
import { FirstHistoryEntry } from './FirstHistoryEntry';
import './platformStyles';
import { Providers } from './Providers';

SplashScreen.preventAutoHideAsync();

function Navigation({ children }) {
  const uiLanguage = useUiLanguage();
  useCatalogueSync();
  useEffect(() => {
    applyDirection(uiLanguage);
  }, [uiLanguage]);
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} />
      <FirstHistoryEntry />
      {children}
    </>
  );
}

/** `children` are features' background workers, which live as long as the app. */
export function AppFrame({ children }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const settingsReady = useSettingsReady();
  const fontsSettled = Platform.OS === 'web' || fontsLoaded || fontError;
  if (!settingsReady || !fontsSettled) return null;
  return (
    <Providers>
      <Navigation>{children}</Navigation>
    </Providers>
  );
}
