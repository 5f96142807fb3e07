import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { queryClient } from '@shared/api';
import { DialogHost, ToastHost, View } from '@shared/components';
import { SettingsContext, useSettings } from '@shared/settings';
import { ColorsContext, palettes } from '@shared/theme';
import { QueryClientProvider } from '@tanstack/react-query';
import { LocaleProvider } from 'expo-router';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';

const paperTheme = (base, colors) => ({
  ...base,
  colors: { ...base.colors, primary: colors.primary, surfaceVariant: colors.line },
});
const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, palettes.light),
  dark: paperTheme(MD3DarkTheme, palettes.dark),
};

export function Providers({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const settings = useSettings();
  const direction = settings.uiLanguage === 'ar' ? 'rtl' : 'ltr';
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <SettingsContext value={settings}>
          <ColorsContext value={palettes[scheme]}>
            <ThemeProvider theme={PAPER_THEMES[scheme]}>
              <LocaleProvider direction={direction}>
                <View dir={direction} className="flex-1 bg-page">
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                  <DialogHost />
                  <ToastHost />
                </View>
              </LocaleProvider>
            </ThemeProvider>
          </ColorsContext>
        </SettingsContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
