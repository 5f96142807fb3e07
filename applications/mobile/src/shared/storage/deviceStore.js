import { createSerial } from '@drug-directory/core/sync';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const FILE = 'device-store.db';
const DAMAGED = /malformed|not a database/;
const UNDER_PREFIX = 'key >= ? and key < ?';
// Removed rows are overwritten, so that paid data really leaves the file.
const SETUP = `pragma secure_delete = on; create table if not exists entries (key text primary key, value text not null)`;

const inTurn = createSerial();
let database = null;

const rangeOf = (prefix) => [prefix, `${prefix}\uffff`];

const transaction = {
  async read(key) {
    const row = await database.getFirstAsync('select value from entries where key = ?', [key]);
    return row ? JSON.parse(row.value) : null;
  },
  async readAll(prefix) {
    const rows = await database.getAllAsync(
      `select value from entries where ${UNDER_PREFIX} order by key`,
      rangeOf(prefix),
    );
    return rows.map((row) => JSON.parse(row.value));
  },
  write: (key, value) =>
    database.runAsync('insert or replace into entries values (?, ?)', [key, JSON.stringify(value)]),
  removeAll: (prefix) => database.runAsync(`delete from entries where ${UNDER_PREFIX}`, rangeOf(prefix)),
};

async function run(work) {
  if (!database) {
    database = await openDatabaseAsync(FILE);
    await database.execAsync(SETUP);
  }
  let result;
  await database.withTransactionAsync(async () => {
    result = await work(transaction);
  });
  return result;
}

async function reopenAfter(error) {
  const failed = database;
  database = null;
  await failed?.closeAsync();
  if (DAMAGED.test(error.message)) await deleteDatabaseAsync(FILE);
  throw error;
}

/** Large values by key. It holds only what the server can send again, so a damaged file is simply replaced. */
export const deviceStore = { transact: (work) => inTurn(() => run(work).catch(reopenAfter)) };
