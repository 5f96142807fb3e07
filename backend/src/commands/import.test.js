import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from '../database/kysely.js';
import { countsOf, emptyDirectory, fixture } from '../sheets/testing/directory.js';
import { runCommand } from '../testing/command.js';
import { startTestApp } from '../testing/testApp.js';

const ENGLISH = fixture('english.csv');
const UPDATE = [
  'Code,Trade name,Price,Bonus',
  '00101,Sabamol,4500,1',
  '00103,Cardiprol 2.5,13000,',
  '00106,Oncolev,ask,',
];

test('a running server serves an import at once', async (t) => {
  const { call, settings } = await startTestApp(t);
  const search = async () => (await call('GET', '/search?q=oncolev')).body.results.map(({ code }) => code);
  assert.deepEqual(await search(), []);
  const { status, stdout } = await runCommand(settings, ['import', ENGLISH, '--json']);
  const { added, changed, priceChanged, confirmed, unchanged, deactivated, rejected } = JSON.parse(stdout);
  assert.deepEqual(
    [status, added, changed, priceChanged, confirmed, unchanged, deactivated, rejected],
    [0, 6, 0, 0, 0, 0, 0, []],
  );
  assert.deepEqual(await search(), ['00106']);
});

test('a dry run shows the whole report and the largest price changes, and changes nothing', async (t) => {
  const { file, run, version } = await emptyDirectory(t);
  await run('import', ENGLISH);
  const before = await version();
  const { status, stdout } = await run(
    'import',
    await file(UPDATE),
    '--dry-run',
    '--as-of',
    '5 June 2025',
    '--complete',
  );
  assert.deepEqual([status, await version()], [0, before]);
  const parts = [
    /List date: 2025-06-05/,
    /price +from +Price/,
    /Ignored: Bonus/,
    /row 4: Price: "ask"/,
    /0 added, 2 changed.*2 deactivated, 1 rejected/,
  ];
  for (const part of parts) assert.match(stdout, part);
  assert.match(stdout, /450 to 4,500 \(\+900%\) +Sabamol\n.*Cardiprol/);
});

test('a script must say --yes to deactivate over a fifth', async (t) => {
  const { file, run } = await emptyDirectory(t);
  await run('import', ENGLISH);
  const args = ['import', await file(UPDATE), '--complete', '--json', '--column', 'Bonus=ignore'];
  const refused = await run(...args);
  assert.deepEqual([refused.status, refused.stdout], [1, '']);
  assert.match(refused.stderr, /2 of 5 active products.*--yes/);
  const counts = countsOf(JSON.parse((await run(...args, '--yes')).stdout));
  assert.deepEqual(counts, { changed: 2, priceChanged: 2, deactivated: 2, rejected: [4] });
});

test('the exit status is 1, with one line of cause, when the file was not taken', async (t) => {
  const { file, run } = await emptyDirectory(t);
  const refusals = [
    [['import', 'missing.csv'], /no such file/],
    [['import', ENGLISH, '--as-of', '2025-02-30'], /--as-of/],
    [['import', await file(['Trade name,Price', 'Sabamol,ask'])], /Every row was rejected/],
    [['export', 'list.pdf'], /\.csv or \.xlsx/],
  ];
  for (const [args, cause] of refusals) {
    const { status, stderr } = await run(...args);
    assert.deepEqual([status, stderr.split('\n').length], [1, 2]);
    assert.match(stderr, cause);
  }
});

test('a failure at the last write changes nothing', async (t) => {
  const { db, run, exported, version } = await emptyDirectory(t);
  await sql`alter table "auditEntries" rename to "elsewhere"`.execute(db);
  assert.equal((await run('import', ENGLISH)).status, 1);
  assert.deepEqual([await exported(), await exported('agencies'), await version()], [[], [], 0]);
});

test('an exported workbook, imported elsewhere, prints the same CSV', async (t) => {
  const [home, away] = [await emptyDirectory(t), await emptyDirectory(t)];
  const exported = join(home.settings.DATA_DIR, 'directory.xlsx');
  await home.run('import', ENGLISH);
  await home.run('export', exported);
  await away.run('import', exported);
  const { stdout } = await away.run('export');
  assert.match(stdout, /^Code,Trade name,Trade name Arabic,.*\n00101,Sabamol,سبامول,/);
  assert.equal(stdout, (await home.run('export')).stdout);
});
