import { priceOf } from '@drug-directory/core/catalogue';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '@shared/api';
import { useSession } from '@shared/session';
import { replica, useReplica } from './replica';

export const useCatalogue = () => useReplica((state) => state.catalogue);

/**
 * How a stream stands: `loaded` from the device, `complete` once a first download has ended, `progress` from 0 to 1
 * during a long one, and `syncedAt`, the time that its data is from. Asking loads the stream into memory.
 */
export function useSyncStatus(stream = 'directory') {
  useEffect(() => {
    if (stream === 'interactions') replica.load(stream);
  }, [stream]);
  const offline = !useOnline();
  return useReplica(
    useShallow(({ streams, progress, syncing, error, storeFailed }) => ({
      loaded: stream in streams,
      complete: streams[stream]?.complete ?? false,
      version: streams[stream]?.version ?? 0,
      syncedAt: streams[stream]?.syncedAt ?? null,
      progress: progress?.stream === stream ? progress.fraction : null,
      syncing,
      offline,
      error,
      storeFailed,
    })),
  );
}

/** A function from a product to its price: minor units, null if it has none, undefined if it is not on the device. */
export function usePriceOf() {
  const paid = useSession((session) => session.paid);
  const prices = useReplica((state) => state.catalogue.prices);
  return useCallback((product) => (paid ? priceOf({ prices }, product) : undefined), [paid, prices]);
}
