import { InputError } from '../inputError.js';

const isPostgresAddress = (text) => URL.canParse(text) && /^postgres(?:ql)?:\/\//i.test(text);

/** Where the data is. It is all that most commands need, and they start sooner without the server's other settings. */
export function readDatabaseSettings({ DATA_DIR, DATABASE_URL } = process.env) {
  const address = DATABASE_URL?.trim();
  if (DATABASE_URL && !isPostgresAddress(address)) {
    throw new InputError('A setting is wrong. Write DATABASE_URL as postgres://user:password@host/database.');
  }
  return { DATA_DIR: DATA_DIR || 'data', DATABASE_URL: address || undefined };
}
