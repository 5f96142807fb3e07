import { commonT } from '@shared/translations';
import axios from 'axios';
import { restoreSession, signIn, signOut, useSession } from '@shared/session';
import { useSettings } from '@shared/settings';
import { setOnline } from './connection';

const TIMEOUT_MS = 15_000;

/** `message` can always be shown. `details` is the rest of the server's refusal, such as `fields`. */
class ApiError extends Error {
  constructor(status, { code, message, ...details }) {
    super(message);
    Object.assign(this, { status, code, details, unreachable: status === null });
  }
}

export const api = axios.create({ baseURL: `${process.env.EXPO_PUBLIC_API_URL ?? ''}/api`, timeout: TIMEOUT_MS });

function unreachable() {
  setOnline(false);
  return new ApiError(null, { code: 'unreachable', message: commonT('unreachable') });
}

const bearer = () => useSession.getState().token && `Bearer ${useSession.getState().token}`;
const carriedPresentToken = ({ headers }) => Boolean(bearer()) && headers.Authorization === bearer();

/** Takes a new token, which brings the role and entitlement as they are now. */
export async function renewSession() {
  if (!bearer()) return;
  const { data, config } = await api.post('/auth/renew', {});
  if (carriedPresentToken(config)) await signIn(data.token);
}

api.interceptors.request.use(async (config) => {
  // A screen that is opened by its link calls before the stored token has been read.
  await restoreSession();
  config.headers['Accept-Language'] = useSettings.getState().uiLanguage;
  if (bearer() && !config.signedOut) config.headers.Authorization = bearer();
  return config;
});

api.interceptors.response.use(
  (response) => {
    // A carrier's "no credit" page also answers 200.
    if (response.headers['content-type']?.includes('text/html')) throw unreachable();
    setOnline(true);
    return response;
  },
  async (error) => {
    if (axios.isCancel(error)) throw error;
    const { response } = error;
    // Without a code, the answer is a proxy's and not the server's.
    if (!response?.data?.code) throw unreachable();
    setOnline(true);
    if (response.status === 401 && carriedPresentToken(response.config)) await signOut();
    if (response.data.code === 'paid_only' && useSession.getState().paid) await renewSession();
    throw new ApiError(response.status, response.data);
  },
);
