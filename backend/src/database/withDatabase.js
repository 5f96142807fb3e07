import { readConfig } from '../config.js';
import { openDatabase } from './index.js';

/** Runs a command's work on the operator's database, and closes it afterwards. */
export async function withDatabase(work) {
  const db = await openDatabase(readConfig());
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
