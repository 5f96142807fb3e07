import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readHead } from '../catalogue/tables.js';
import { openMemoryDatabase } from '../database/index.js';
import { seedSample } from '../demo/sample.js';
import { runCommand, succeed } from '../testing/command.js';
import { startDevice } from '../testing/device.js';
import { startTestApp } from '../testing/testApp.js';
import { writeBackup } from './backup.js';
import { listTables } from './copyTables.js';

const fileIn = ({ settings }, name) => path.join(settings.DATA_DIR, name);

test('an SQLite backup restores whole into the database under test', async (t) => {
  const source = await openMemoryDatabase();
  await seedSample(source);
  const target = await startTestApp(t);
  await writeBackup(source, fileIn(target, 'all.backup'));
  await succeed(target.settings, ['restore', fileIn(target, 'all.backup')]);

  const rowsOf = async (db, name) =>
    (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  for (const { name, key } of await listTables(source)) {
    assert.notEqual(key.length, 0, `${name} has no primary key`);
    if (name !== 'catalogueHead') assert.deepEqual(await rowsOf(target.db, name), await rowsOf(source, name), name);
  }
});

test('a backup taken during writes holds one moment, and devices notice its restore', async (t) => {
  const server = await startTestApp(t);
  const addPair = () => server.addProducts([{ tradeNameEn: 'First' }, { tradeNameEn: 'Second' }]);
  await server.addProducts(Array.from({ length: 5000 }, () => ({ tradeNameEn: 'Sabamol' })));
  let writing = true;
  const backingUp = succeed(server.settings, ['backup', fileIn(server, 'all.backup')]).finally(() => (writing = false));
  while (writing) await addPair().then(() => sleep(5));
  await backingUp;
  const [lost] = await addPair();
  const device = await startDevice(server);
  await device.sync('directory');

  await succeed(server.settings, ['restore', fileIn(server, 'all.backup')]);
  await device.sync('directory');
  const { products } = device.catalogue;
  assert.deepEqual(products, (await server.app.catalogue.current()).products);
  assert.deepEqual([products.size % 2, products.has(lost.id)], [0, false]);
  assert.equal((await server.db.selectFrom('auditEntries').selectAll().execute()).length, products.size);
  assert.ok(Number((await addPair())[0].id) > Number(lost.id));

  const kept = (await readdir(server.settings.DATA_DIR)).find((name) => name.startsWith('before-restore'));
  await succeed(server.settings, ['restore', fileIn(server, kept)]);
  assert.equal((await server.call('GET', `/products/${lost.id}`)).status, 200);
});

test('a file that is no whole backup is refused, and nothing changes', async (t) => {
  const server = await startTestApp(t);
  await server.addProducts([{ tradeNameEn: 'Sabamol' }]);
  const [file, head] = [fileIn(server, 'all.backup'), await readHead(server.db)];
  await writeBackup(server.db, file);

  for (const content of [(await readFile(file)).subarray(0, 50_000), '', 'Code,Trade name']) {
    await writeFile(file, content);
    const { status, stderr } = await runCommand(server.settings, ['restore', file]);
    assert.deepEqual([status, /not a whole Drug Directory backup/.test(stderr)], [1, true], stderr);
  }
  assert.deepEqual(await readHead(server.db), head);
});

test('a backup with the wrong DATA_DIR is refused, and the earlier one stays', async (t) => {
  const server = await startTestApp(t);
  const file = fileIn(server, 'all.backup');
  await writeFile(file, 'earlier');
  const { status, stderr } = await runCommand({ DATA_DIR: fileIn(server, 'typo'), DATABASE_URL: '' }, ['backup', file]);
  assert.deepEqual([status, /no database/.test(stderr), await readFile(file, 'utf8')], [1, true, 'earlier']);
});
