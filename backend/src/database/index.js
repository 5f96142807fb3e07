import fs from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator, PostgresAdapter, PostgresDialect } from './kysely.js';
import { sqliteFileDialect, sqliteMemoryDialect } from './sqliteDriver.js';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function postgresDialect(connectionString) {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that uses it, and the pool replaces it. Unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function getMigrations() {
  const load = async (file) => [path.parse(file).name, await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all((await fs.readdir(MIGRATIONS)).map(load)));
}

async function openAndMigrate(dialect) {
  const db = new Kysely({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

export const sqliteFileOf = ({ DATA_DIR }) => path.resolve(DATA_DIR, 'drug-directory.sqlite');

export const openSqliteFile = (file) => openAndMigrate(sqliteFileDialect(file));

export async function openDatabase({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) return openAndMigrate(await postgresDialect(DATABASE_URL));
  await fs.mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqliteFile(sqliteFileOf({ DATA_DIR }));
}

export const openMemoryDatabase = () => openAndMigrate(sqliteMemoryDialect());

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Runs `work` in a transaction: the caller's, if `db` is one already. */
export const inTransaction = (db, work) => (db.isTransaction ? work(db) : db.transaction().execute(work));

/** Runs `read` on the database as it stands at one moment. */
export const inSnapshot = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
