import { useSettings } from '@shared/settings';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** A phone takes a new direction only at its next start. The choice is stored first, so that it survives the reload. */
export async function applyDirection(uiLanguage) {
  const rtl = uiLanguage === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  // Where the direction does not take, as in Expo Go, the mark keeps the app from reloading for ever.
  if (I18nManager.isRTL === rtl || useSettings.getState().reloadedFor === uiLanguage) return;
  await useSettings.setState({ reloadedFor: uiLanguage });
  await reloadAppAsync();
}
