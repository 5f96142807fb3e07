import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect, renewSession, useConnection, watchNetwork } from '@shared/api';
import { restoreSession, useSession } from '@shared/session';
import { replica, useReplica } from './replica';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

let opening = null;
let running = null;
let askedAgain = false;
let retryMs = FIRST_RETRY_MS;
let retryTimer;

const payerOf = ({ user, paid }) => (paid ? user.id : null);

/** Reads what the lists need from the device. Interactions wait until a screen asks for them. */
function openCatalogue() {
  opening ??= (async () => {
    await restoreSession();
    useSession.subscribe((now, before) => {
      if (payerOf(now) === payerOf(before)) return;
      replica.keepPaidDataFor(payerOf(now));
      // A plan that seems to have run out may have been renewed.
      if (now.user) syncNow();
    });
    replica.keepPaidDataFor(payerOf(useSession.getState()));
    await Promise.all(['directory', 'prices', 'clinical'].map(replica.load));
  })();
  return opening;
}

/** The streams in order of need. The replica skips the paid ones for a free user. */
async function syncStreams() {
  await renewSession();
  for (const stream of ['directory', 'prices', 'clinical', 'interactions']) await replica.sync(stream);
  if (!useConnection.getState().metered) await replica.sync('leaflets');
}

async function run() {
  clearTimeout(retryTimer);
  useReplica.setState({ syncing: true });
  await openCatalogue();
  let error;
  do {
    askedAgain = false;
    error = await syncStreams().catch((failure) => failure);
  } while (askedAgain);

  if (error) retryTimer = setTimeout(syncNow, retryMs);
  retryMs = error ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
  running = null;
  useReplica.setState({ syncing: false, error: error ?? null });
}

/** Brings the device up to date. It never rejects: a failure shows in the status, and is tried again by itself. */
export function syncNow() {
  askedAgain = true;
  return (running ??= run());
}

/** For the root layout: syncs at start, on return to the app and on reconnect. */
export function useCatalogueSync() {
  useEffect(() => {
    const stopNetwork = watchNetwork(syncNow);
    const stopReconnect = onReconnect(() => {
      retryMs = FIRST_RETRY_MS;
      if (!running) syncNow();
    });
    const appState = AppState.addEventListener('change', (state) => state === 'active' && syncNow());
    syncNow();
    return () => {
      stopNetwork();
      stopReconnect();
      appState.remove();
      clearTimeout(retryTimer);
    };
  }, []);
}
