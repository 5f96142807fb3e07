import { openDatabase } from './index.js';
import { readDatabaseSettings } from './settings.js';

/** Runs a command's work on the operator's database, and closes it afterwards. */
export async function withDatabase(work) {
  const db = await openDatabase(readDatabaseSettings());
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
