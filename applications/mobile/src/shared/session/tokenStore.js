import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export const TOKEN_KEY = 'token';
// iOS keeps the keychain when an app is removed, so a token counts only beside this mark, which goes with the app.
const INSTALL_MARK = 'token-saved';

export const readToken = async () =>
  (await AsyncStorage.getItem(INSTALL_MARK)) ? SecureStore.getItemAsync(TOKEN_KEY) : null;

export async function writeToken(token) {
  await (token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY));
  await AsyncStorage.setItem(INSTALL_MARK, 'yes');
}
