import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty place for data: `settings` for the config or a command's environment, and `remove` for afterwards.
 * It is a PostgreSQL database when TEST_DATABASE_URL is set, and an SQLite folder otherwise.
 */
export async function createDataPlace() {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'drug-directory-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true });
  if (!TEST_DATABASE_URL) return { settings: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href },
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`)]),
  };
}
