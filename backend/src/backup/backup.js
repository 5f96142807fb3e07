import { randomUUID } from 'node:crypto';
import { chmod, copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { readHead } from '../catalogue/tables.js';
import { inSnapshot, isPostgres, openSqliteFile } from '../database/index.js';
import { sql } from '../database/kysely.js';
import { InputError } from '../inputError.js';
import { copyTables, listTables } from './copyTables.js';

// A backup is an SQLite database with the server's own tables, so the migrations bring an old one up to date.

async function withScratchFile(folder, work) {
  const scratch = await mkdtemp(path.join(folder, '.backup-'));
  try {
    await work(path.join(scratch, 'backup.sqlite'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function withBackup(file, work) {
  const backup = await openSqliteFile(file);
  try {
    await work(backup, await listTables(backup));
  } finally {
    await backup.destroy();
  }
}

function assertWhole(file, name) {
  const database = new Database(file);
  try {
    if (database.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('it is damaged');
    database.prepare('select identity from "catalogueHead"').get();
  } catch (error) {
    throw new InputError(`${name} is not a whole Drug Directory backup (${error.message}). Nothing was changed.`);
  } finally {
    database.close();
  }
}

/** Writes all of the data as it stands at one moment. `file` appears, or is replaced, only once it is whole. */
export const writeBackup = (db, file) =>
  withScratchFile(path.dirname(file), async (draft) => {
    await withBackup(draft, (backup, tables) =>
      inSnapshot(db, (snapshot) => backup.transaction().execute((trx) => copyTables(tables, snapshot, trx))),
    );
    await chmod(draft, 0o600);
    await rename(draft, file);
  });

async function replaceData(trx, backup, tables) {
  if (isPostgres(trx)) {
    await sql`lock table ${sql.join(tables.map(({ name }) => sql.table(name)))} in exclusive mode`.execute(trx);
  }
  // Versions become ids, so the counter never goes back: a saved link must not come to open another product.
  const version = Math.max((await readHead(trx)).version, (await readHead(backup)).version);
  await copyTables(tables, backup, trx);
  await trx.updateTable('catalogueHead').set({ identity: randomUUID(), version }).execute();
}

/** Replaces all of the data in one transaction. `beforeReplacing` runs once the backup is known to be good. */
export const restoreBackup = (db, file, { scratchFolder, beforeReplacing }) =>
  withScratchFile(scratchFolder, async (copy) => {
    await copyFile(file, copy);
    await chmod(copy, 0o600);
    assertWhole(copy, file);
    await withBackup(copy, async (backup, tables) => {
      await beforeReplacing();
      await db.transaction().execute((trx) => replaceData(trx, backup, tables));
    });
  });
