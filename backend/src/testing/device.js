import { STREAMS } from '@drug-directory/core/catalogue';
import { createReplica, createSerial } from '@drug-directory/core/sync';

/** A device's store in memory, with transactions. `full` makes every write fail. */
export function createMemoryStore() {
  const inTurn = createSerial();
  const store = { entries: new Map(), full: false };
  store.transact = (work) =>
    inTurn(async () => {
      const entries = new Map(store.entries);
      const keysUnder = (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
      const result = await work({
        read: async (key) => JSON.parse(entries.get(key) ?? 'null'),
        readAll: async (prefix) => keysUnder(prefix).map((key) => JSON.parse(entries.get(key))),
        removeAll: async (prefix) => keysUnder(prefix).forEach((key) => entries.delete(key)),
        async write(key, value) {
          if (store.full) throw new Error('The disk is full.');
          entries.set(key, JSON.stringify(value));
        },
      });
      store.entries = entries;
      return result;
    });
  return store;
}

/**
 * The app's own sync, started on `store` against a server. Starting another on the same store is a restart, or a
 * second tab. The line is cut after `pagesLeft` more pages.
 */
export async function startDevice({ call }, { store = createMemoryStore(), user } = {}) {
  const device = { store, user, pagesLeft: Infinity, pagesFetched: 0 };
  const replica = createReplica({
    store,
    onChange: (state) => Object.assign(device, state),
    async fetchPage(stream, since) {
      if (device.pagesLeft-- <= 0) throw new Error('The line is cut.');
      const { status, body } = await call('GET', `${STREAMS[stream].path}?since=${since}`, { as: device.user });
      if (status !== 200) throw new Error(`The server answered ${status}.`);
      device.pagesFetched++;
      return body;
    },
  });
  await replica.keepPaidDataFor(user?.id ?? null);
  for (const stream of ['directory', 'prices', 'clinical']) await replica.load(stream);
  return Object.assign(device, replica);
}
