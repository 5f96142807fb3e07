import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import Papa from 'papaparse';
import { exportCsv, exportFile } from './index.js';
import { emptyDirectory, fixture, workbook } from './testing/directory.js';

async function exportOf({ db, file }, extension, options) {
  const path = await file('', extension);
  await exportFile(db, path, options);
  return readFile(path);
}

/** The export changes nothing at home, and gives the same directory in an empty database. */
async function checkRoundTrip(t, home, extension, options) {
  const [bytes, before] = [await exportOf(home, extension, options), await home.version()];
  const count = (await home.exported()).length;
  assert.deepEqual(await home.load(bytes, { complete: true }), { unchanged: count });
  assert.equal(await home.version(), before);
  const away = await emptyDirectory(t);
  assert.deepEqual(await away.load(bytes), { added: count });
  assert.deepEqual(await away.exported(), await home.exported());
  return away;
}

for (const extension of ['csv', 'xlsx']) {
  test(`a ${extension} export keeps code scopes, dates, statuses and both names of agents`, async (t) => {
    const home = await emptyDirectory(t);
    await home.load(['Agent,Agent Arabic,Phone,City', 'Saba Medical,شركة سبأ,+967 700 000 101,Aden']);
    for (const name of ['english.csv', 'arabic.csv'])
      await home.load(await readFile(fixture(name)), { asOf: '2025-04-01' });
    await home.load(['Code,Trade name,Price', '1,Tussiqat,5', '2,Dermavit,6'], {
      agency: 'شركة سبأ',
      asOf: '2025-05-01',
    });
    await home.load(['Code,Trade name,Price', '1,Zincora,7'], { agency: 'مؤسسة بلقيس' });
    await home.load(['Code,Trade name,Leaflet', '00101,Sabamol,"One\n\nTwo"'], { asOf: '2025-08-01' });

    const away = await checkRoundTrip(t, home, extension);
    assert.equal(
      (await away.shown('Agent', 'Price date', 'Product modified'))[0],
      'Saba Medical | شركة سبأ|2025-03-25|2025-08-01',
    );
    assert.deepEqual(await away.load(['Code,Price', '1,9'], { agency: 'مؤسسة بلقيس' }), {
      changed: 1,
      priceChanged: 1,
    });
    if (extension === 'xlsx') assert.deepEqual(await away.exported('agencies'), await home.exported('agencies'));
  });

  test(`any text survives a ${extension} export`, async (t) => {
    const text = fc.string({
      unit: fc.constantFrom(...`aZ5 ,;"'\n\t=+-@|()<&.سب٥`, '_x000D_', ' and ', '&amp;'),
      maxLength: 12,
    });
    const rows = fc.sample(fc.array(text, { minLength: 6, maxLength: 6 }), {
      seed: 1,
      numRuns: 300,
    });
    const home = await emptyDirectory(t);
    const header = ['Code', 'Trade name', 'Strength', 'Leaflet', 'Scientific name', 'Agent', 'Manufacturer'];
    await home.load(
      Papa.unparse([
        header,
        ...rows.map(([name, strength, leaflet, ...names], at) => [
          at,
          name,
          strength,
          leaflet,
          ...names.map((text) => `Saba${at}${text}`),
        ]),
      ]),
    );
    await checkRoundTrip(t, home, extension, { sheet: 'products' });
  });
}

test("a cell with two makers' names moves no product between them", async (t) => {
  const home = await emptyDirectory(t);
  await home.load(['Code,Trade name,Maker', '1,Sabamol,Petra', '2,Gastrel,البتراء', '3,Oncolev,Petra | البتراء']);
  await checkRoundTrip(t, home, 'csv');
});

test('text that starts like a formula stays text and comes back unchanged', async (t) => {
  const home = await emptyDirectory(t);
  const texts = ['=1+1', '+Sabamol', '-2 mg', '@home', "'=quoted", 'a;=1+1'];
  await home.load(
    workbook({ List: [['Code', 'Trade name', 'Leaflet'], ...texts.map((text, at) => [at, text, text])] }),
  );

  const csv = await exportCsv(home.db);
  assert.deepEqual(await home.shown('Leaflet'), ["'=1+1", "'+Sabamol", "'-2 mg", "'@home", "''=quoted", 'a;=1+1']);
  assert.match(csv, /"a;=1\+1"/);
  const away = await checkRoundTrip(t, home, 'csv');
  const sheet = XLSX.read(await exportOf(away, 'xlsx')).Sheets.products;
  assert.deepEqual(
    texts.map((_, at) => sheet[`B${at + 2}`]).map(({ t, v, f }) => [t, v, f]),
    texts.map((text) => ['s', text, undefined]),
  );
});
