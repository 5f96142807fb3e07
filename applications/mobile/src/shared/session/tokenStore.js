import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// iOS keeps the keychain when an app is removed, so a token counts only beside this mark, which goes with the app.
const INSTALL_MARK = 'token-saved';

export const readToken = async () =>
  (await AsyncStorage.getItem(INSTALL_MARK)) ? SecureStore.getItemAsync(KEY) : null;

export async function writeToken(token) {
  await (token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY));
  await AsyncStorage.setItem(INSTALL_MARK, 'yes');
}

/** A phone has one window, so nothing else changes the token. */
export function onTokenChangedElsewhere() {}
