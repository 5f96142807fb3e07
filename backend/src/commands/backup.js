import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeBackup } from '../backup/backup.js';
import { sqliteFileOf } from '../database/index.js';
import { readDatabaseSettings } from '../database/settings.js';
import { withDatabase } from '../database/withDatabase.js';
import { InputError } from '../inputError.js';

export default (program) =>
  program
    .command('backup')
    .description('write all of the data to one file; the server may keep running')
    .argument('<file>')
    .action(async (file) => {
      const config = readDatabaseSettings();
      const database = sqliteFileOf(config);
      if (path.resolve(file) === database) throw new InputError(`${file} is the database itself.`);
      // A scheduled job that lacks the settings would otherwise replace a good backup with an empty one.
      if (!config.DATABASE_URL && !existsSync(database)) {
        throw new InputError(`There is no database at ${database}. Set DATA_DIR or DATABASE_URL.`);
      }
      await withDatabase((db) => writeBackup(db, file));
      console.log(`Wrote ${file}.`);
    });
