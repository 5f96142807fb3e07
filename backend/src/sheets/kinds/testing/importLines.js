import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readHead } from '../../../catalogue/tables.js';
import { startTestApp } from '../../../testing/testApp.js';
import { importFile } from '../../index.js';

/** The test app with `importLines(...lines)`, whose report also says how many `versions` the import used. */
export async function startWithImports(t) {
  const scene = await startTestApp(t);
  const folder = await mkdtemp(join(tmpdir(), 'sheets-'));
  t.after(() => rm(folder, { recursive: true }));

  async function importLines(...lines) {
    const file = join(folder, 'sheet.csv');
    await writeFile(file, lines.join('\n'));
    const before = await readHead(scene.db);
    const report = await importFile(scene.db, file);
    return { ...report, versions: (await readHead(scene.db)).version - before.version };
  }

  return { ...scene, importLines };
}
