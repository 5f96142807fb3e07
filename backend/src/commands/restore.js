import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { restoreBackup, writeBackup } from '../backup/backup.js';
import { readHead } from '../catalogue/tables.js';
import { readDatabaseSettings } from '../database/settings.js';
import { withDatabase } from '../database/withDatabase.js';

async function keepPresentData(db, folder) {
  const holdsData =
    (await readHead(db)).version > 0 || (await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
  if (!holdsData) return;
  const file = path.join(folder, `before-restore-${new Date().toISOString().replaceAll(':', '-')}.backup`);
  await writeBackup(db, file);
  console.log(`The data that is being replaced is kept in ${file}.`);
}

export default (program) =>
  program
    .command('restore')
    .description('replace all of the data with a backup, keeping a copy of what was there')
    .argument('<file>')
    .action(async (file) => {
      const { DATA_DIR } = readDatabaseSettings();
      await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
      await withDatabase((db) =>
        restoreBackup(db, file, { scratchFolder: DATA_DIR, beforeReplacing: () => keepPresentData(db, DATA_DIR) }),
      );
      console.log(`Restored ${file}. Devices will download the catalogue again.`);
    });
