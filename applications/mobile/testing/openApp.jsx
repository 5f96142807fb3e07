import { api, queryClient } from '@shared/api';
import { syncNow } from '@shared/catalogue';
import { signIn, signOut } from '@shared/session';
import { useSettings } from '@shared/settings';
import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 30_000 });

// A subscription's expiry and the cached answers each hold a timer, which would keep jest from ending.
afterAll(async () => {
  await syncNow();
  await signOut();
  queryClient.clear();
});

// `clear` leaves the timers of mutations running.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, mutations: { ...defaults.mutations, gcTime: Infinity } });

async function tokenOf(account) {
  const { data } = await api.post('/auth/sign-in', { login: `${account}@example.com`, password: 'sample-password' });
  return data.token;
}

/**
 * The whole app at `address`, with the sample catalogue downloaded. `account` is a sample account's kind.
 * The router's own `renderRouter` is not used, because its fake timers would stop the calls to the server.
 */
export async function openApp(address, { account, language = 'en' } = {}) {
  await useSettings.setState({ uiLanguage: language, nameLanguage: language });
  await signIn(account ? await tokenOf(account) : null);
  await syncNow();
  render(<ExpoRoot context={getMockContext('app')} location={address} />);
}
