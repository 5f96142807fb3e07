import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUiLanguage } from '@shared/settings';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyDirection } from './applyDirection';

test('an English phone that chooses Arabic stores the choice and reloads once, even if the direction does not take', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  let storedAtReload;
  reloadAppAsync.mockImplementation(async () => (storedAtReload = JSON.parse(await AsyncStorage.getItem('settings'))));

  await applyDirection('en');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  setUiLanguage('ar');
  await applyDirection('ar');
  await applyDirection('ar');
  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect(storedAtReload.state.uiLanguage).toBe('ar');
});
