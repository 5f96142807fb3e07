import path from 'node:path';
import { writeBackup } from '../backup/backup.js';
import { readConfig } from '../config.js';
import { sqliteFileOf } from '../database/index.js';
import { withDatabase } from '../database/withDatabase.js';
import { InputError } from '../inputError.js';

export default (program) =>
  program
    .command('backup')
    .description('write all of the data to one file; the server may keep running')
    .argument('<file>')
    .action(async (file) => {
      if (path.resolve(file) === sqliteFileOf(readConfig())) throw new InputError(`${file} is the database itself.`);
      await withDatabase((db) => writeBackup(db, file));
      console.log(`Wrote ${file}.`);
    });
