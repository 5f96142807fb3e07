import { isPaid } from '@drug-directory/core/accounts';
import { onChangedElsewhere } from '@shared/storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { readToken, TOKEN_KEY, writeToken } from './tokenStore';

// Timers stop while a phone sleeps, so the expiry is looked at again at least this often.
const EXPIRY_CHECK_MS = 30_000;
const SIGNED_OUT = { token: null, user: null, paid: false };

/** Who is signed in, as the token says. It decides only what is shown; the server decides what is sent. */
export const useSession = create(() => ({ ready: false, ...SIGNED_OUT }));

let expiryTimer;

function watchExpiry(expires) {
  const wait = Math.min(Date.parse(expires) - Date.now(), EXPIRY_CHECK_MS);
  expiryTimer = setTimeout(() => (isPaid(expires) ? watchExpiry(expires) : useSession.setState({ paid: false })), wait);
}

function adopt(token) {
  clearTimeout(expiryTimer);
  if (!token) return useSession.setState({ ready: true, ...SIGNED_OUT });
  const { sub: id, displayName, role, agencyId, entitlementExpires } = jwtDecode(token);
  const paid = isPaid(entitlementExpires);
  if (paid) watchExpiry(entitlementExpires);
  useSession.setState({ ready: true, token, paid, user: { id, displayName, role, agencyId, entitlementExpires } });
}

const readSession = () =>
  readToken()
    .then(adopt)
    .catch(() => adopt(null));

// Signing in or out in one tab does so in all.
onChangedElsewhere(TOKEN_KEY, readSession);

let restoring;

export const restoreSession = async () => useSession.getState().ready || (restoring ??= readSession());

export function signIn(token) {
  adopt(token);
  return writeToken(token);
}

export const signOut = () => signIn(null);
