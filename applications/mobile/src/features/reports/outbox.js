import { createSerial } from '@drug-directory/core/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@shared/api';
import { restoreSession, useSession } from '@shared/session';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

// Each report has a key of its own, so that two tabs never write over each other's.
const PREFIX = 'unsent-report/';

const inTurn = createSerial();
const keyOf = ({ report }) => PREFIX + report.id;
const refusedThisRun = new Set();

/** `refused` are waiting reports that the server would not take, each with its `reason`, for the user to decide on. */
export const useOutbox = create(() => ({ refused: [] }));

const canPassLater = ({ unreachable, status }) => unreachable || status === 401 || status === 429 || status >= 500;

/** A report never goes out under the name of someone who signed in after it was written. */
async function deliver(entry) {
  await api.post('/error-reports', entry.report, { signedOut: entry.userId !== useSession.getState().user?.id });
  await AsyncStorage.removeItem(keyOf(entry));
}

/** Resolves to whether the report has arrived; if not, it waits. It rejects only when the form must keep the text. */
export async function submitReport(fields) {
  const entry = { report: { ...fields, id: randomUUID() }, userId: useSession.getState().user?.id };
  const storeFailure = await AsyncStorage.setItem(keyOf(entry), JSON.stringify(entry)).catch((error) => error);
  try {
    await deliver(entry);
    return true;
  } catch (error) {
    if (!storeFailure && canPassLater(error)) return false;
    await AsyncStorage.removeItem(keyOf(entry));
    throw error;
  }
}

export const sendWaitingReports = () =>
  inTurn(async () => {
    await restoreSession();
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    for (const key of keys) {
      const entry = !refusedThisRun.has(key) && JSON.parse(await AsyncStorage.getItem(key));
      const error = entry && (await deliver(entry).catch((failure) => failure));
      if (!error) continue;
      if (canPassLater(error)) return;
      refusedThisRun.add(key);
      useOutbox.setState(({ refused }) => ({ refused: [...refused, { ...entry, reason: error.message }] }));
    }
  });

/** A refused report that is kept is tried again at the app's next start. */
export async function settleRefused(entry, { keep }) {
  if (!keep) await AsyncStorage.removeItem(keyOf(entry));
  useOutbox.setState(({ refused }) => ({ refused: refused.filter((other) => other !== entry) }));
}
