import { openDB } from 'idb';

const ENTRIES = 'entries';

let opening = null;

const rangeOf = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function open() {
  const reopen = () => (opening = null);
  opening ??= openDB('device-store', 1, {
    upgrade: (database) => database.createObjectStore(ENTRIES),
    terminated: reopen,
  });
  opening.catch(reopen);
  return opening;
}

/** IndexedDB, because expo-sqlite's web build cannot open in a second tab. Values rest as JSON, which parses fastest. */
export const deviceStore = {
  async transact(work) {
    const transaction = (await open()).transaction(ENTRIES, 'readwrite');
    const { store } = transaction;
    const working = work({
      read: async (key) => JSON.parse((await store.get(key)) ?? 'null'),
      readAll: async (prefix) => (await store.getAll(rangeOf(prefix))).map((value) => JSON.parse(value)),
      write: (key, value) => store.put(JSON.stringify(value), key),
      removeAll: (prefix) => store.delete(rangeOf(prefix)),
    });
    // Aborting throws when the transaction has ended already, and then there is nothing left to undo.
    working.catch(() => transaction.abort()).catch(() => {});
    const [result] = await Promise.all([working, transaction.done]);
    return result;
  },
};
