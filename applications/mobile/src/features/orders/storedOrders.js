import { useSession } from '@shared/session';
import { deviceStore } from '@shared/storage';
import { useEffect } from 'react';

const PREFIX = 'orders/';
const OWNER_KEY = `${PREFIX}owner`;

const keyOf = (userId, path) => `${PREFIX}${userId}${path}`;

// These are only copies of what the server holds, so a full or broken store costs nothing but offline reading.
const tryStore = (work) => deviceStore.transact(work).catch(() => null);

export const readStored = (userId, path) => tryStore((store) => store.read(keyOf(userId, path)));

/** An answer that arrives after its user has left is not stored. */
export const writeStored = (userId, path, value) =>
  tryStore(async (store) => {
    if (useSession.getState().user?.id === userId) await store.write(keyOf(userId, path), value);
  });

/** For the root layout: removes a user's orders from the device on sign-out and on a change of account. */
export function StoredOrdersGuard() {
  const ready = useSession((session) => session.ready);
  const userId = useSession((session) => session.user?.id ?? null);
  useEffect(() => {
    if (!ready) return;
    tryStore(async (store) => {
      const owner = await store.read(OWNER_KEY);
      if (owner === userId) return;
      if (owner) await store.removeAll(keyOf(owner, '/'));
      await store.write(OWNER_KEY, userId);
    });
  }, [ready, userId]);
  return null;
}
