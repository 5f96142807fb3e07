import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { InputError } from '../../inputError.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// A purchase takes three calls at most, and the app waits 15 seconds.
const TIMEOUT_MS = 4500;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  token_uri: z.url(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
});

async function readServiceAccount(file) {
  try {
    return serviceAccountSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (error) {
    // A parser's message can quote the key.
    throw new InputError(`GOOGLE_PLAY_KEY_FILE is not a service account's JSON key (${error.code ?? error.name}).`);
  }
}

async function send(url, options) {
  const response = await fetch(url, { ...options, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
  const text = await response.text();
  return { ok: response.ok, status: response.status, json: () => JSON.parse(text) };
}

async function fetchAccessToken(account) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.private_key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await send(account.token_uri, { method: 'POST', body });
  if (!response.ok) throw new Error(`Google refused the service account with ${response.status}.`);
  return response.json().access_token;
}

/** Google Play's purchases API. A call that it refuses throws an error with the `status`. */
export async function openGoogleApi({ GOOGLE_PLAY_API_URL, GOOGLE_PLAY_PACKAGE, GOOGLE_PLAY_KEY_FILE }) {
  const account = await readServiceAccount(GOOGLE_PLAY_KEY_FILE);
  const base = new URL(`/androidpublisher/v3/applications/${GOOGLE_PLAY_PACKAGE}/purchases`, GOOGLE_PLAY_API_URL);
  let accessToken;

  async function call(method, path) {
    const attempt = () => send(base + path, { method, headers: { authorization: `Bearer ${accessToken}` } });
    let response = accessToken && (await attempt());
    if (!response || response.status === 401) {
      accessToken = await fetchAccessToken(account);
      response = await attempt();
    }
    if (response.ok) return response;
    throw Object.assign(new Error(`Google Play answered ${response.status}.`), { status: response.status });
  }

  async function* voidedTokensSince(startTime) {
    let token;
    do {
      // Without `type=1` the list leaves subscriptions out.
      const query = new URLSearchParams({ type: 1, startTime, ...(token && { token }) });
      const { voidedPurchases = [], tokenPagination } = (await call('GET', `/voidedpurchases?${query}`)).json();
      yield* voidedPurchases.map(({ purchaseToken }) => purchaseToken);
      token = tokenPagination?.nextPageToken;
    } while (token);
  }

  return {
    voidedTokensSince,
    subscription: async (token) => (await call('GET', `/subscriptionsv2/tokens/${token}`)).json(),
    acknowledge: (productId, token) => call('POST', `/subscriptions/${productId}/tokens/${token}:acknowledge`),
  };
}
