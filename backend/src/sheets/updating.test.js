import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { emptyDirectory } from './testing/directory.js';

const CODED = 'Code,Trade name,Price';
const BRANDS = ['Sabamol', 'Gastrel', 'Oncolev', 'Cardiprol', 'Tussiqat', 'Dermavit'];
const list = (codes) => [CODED, ...codes.map((code) => `${code},${BRANDS[code]},100`)];

test('a second import updates by code, and a changed agent is an update', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  const header = 'Code,Trade name,Agent,Price';
  await load([header, '1,Sabamol,Saba Medical,100', '2,Gastrel,Saba Medical,200', '3,Oncolev,SABA-MEDICAL.,300']);
  const counts = await load([
    header,
    '1,Sabamole 500,Awsan,100',
    '2,Gastrel,Saba Medical,250',
    '3,Oncolev,Saba Medical,300',
  ]);
  assert.deepEqual(counts, { changed: 2, priceChanged: 1, unchanged: 1 });
  assert.deepEqual(await shown('Trade name', 'Agent', 'Price'), [
    'Sabamole 500|Awsan|100',
    'Gastrel|Saba Medical|250',
    'Oncolev|Saba Medical|300',
  ]);
});

test('without codes, a product is its name, strength, form, pack and maker', async (t) => {
  const { load } = await emptyDirectory(t);
  const header = 'Trade name,Strength,Form,Pack,Manufacturer,Price';
  const others = [
    '25 mg,Tablet,30,Petra',
    '2.5 mg,Capsule,30,Petra',
    '2.5 mg,Tablet,60,Petra',
    '2.5 mg,Tablet,30,Nordwerk',
  ];
  await load([header, 'Cardiprol,2.5 mg,Tablet,30,Petra,100']);
  const counts = await load([
    header,
    ...others.map((other) => `Cardiprol,${other},1`),
    'CARDIPROL,٢٫٥MG,tablet.,30,PETRA,120',
  ]);
  assert.deepEqual(counts, { added: 4, changed: 1, priceChanged: 1 });
});

test('a shorter list finds a product by what it has, and never guesses between two', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load([
    'Trade name,Arabic name,Strength,Price',
    'Sabamol,سبامول,500 mg,1',
    'Gastrel,,20 mg,2',
    'Gastrel,,40 mg,3',
  ]);
  assert.deepEqual(await load(['الصنف,السعر', 'سبامول,7', 'Gastrel,8']), {
    changed: 1,
    priceChanged: 1,
    rejected: [3],
  });
  assert.deepEqual(await shown('Trade name', 'Strength', 'Price'), [
    'Sabamol|500 mg|7',
    'Gastrel|20 mg|2',
    'Gastrel|40 mg|3',
  ]);
});

test('a list that gains codes, or loses their zeros, adds no twins', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Trade name,Price', 'Sabamol,100']);
  assert.deepEqual(await load([CODED, '007,Sabamol,100']), { changed: 1 });
  assert.deepEqual(await load([CODED, '7,Sabamol,100']), { unchanged: 1 });
  assert.deepEqual(await load([CODED, '7,Gastrel,5']), { added: 1 });
  assert.deepEqual(await load(['Code,Price', '007,120', '9,5']), { changed: 1, priceChanged: 1, rejected: [3] });
  assert.deepEqual(await shown('Code', 'Price'), ['007|120', '7|5']);
});

test('codes are scoped by --agency', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load([CODED, '1,Sabamol,100'], { agency: 'Saba Medical' });
  assert.deepEqual(await load([CODED, '1,Sabamol,200'], { agency: 'Awsan' }), { added: 1 });
  assert.deepEqual(await load([CODED, '1,Sabamol,150'], { agency: 'saba medical' }), { changed: 1, priceChanged: 1 });
  assert.deepEqual(await shown('Agent', 'Price'), ['Saba Medical|150', 'Awsan|200']);
});

test("an agency's own list finds its products from the national list", async (t) => {
  const { load } = await emptyDirectory(t);
  await load(['Code,Trade name,Agent', 'R-1,Sabamol,Saba', 'R-2,Gastrel,Awsan']);
  const counts = await load([CODED, '1,Sabamol,100', 'R-2,Oncolev,5'], { agency: 'Saba' });
  assert.deepEqual(counts, { added: 1, changed: 1, priceChanged: 1 });
});

test("a code under a wholly different name, and a later row with an earlier row's key, are rejected", async (t) => {
  const { load, report, shown } = await emptyDirectory(t);
  await load([CODED, '1,Sabamol 500 mg tablets,100', '2,Gastrel,200']);
  const { rejected } = await report([
    CODED,
    '1,Oncolev 500 mg tablets,5',
    '2,Gastrel,210',
    '2,Gastrel,220',
    ',Gastrel,230',
  ]);
  assert.deepEqual(rejected, [
    { row: 2, reason: 'The code 1 belongs to "Sabamol 500 mg tablets", a wholly different name.' },
    { row: 4, reason: 'It has the same code as row 3.' },
    { row: 5, reason: 'It has the same product as row 3.' },
  ]);
  assert.deepEqual(await shown('Price'), ['100', '210']);
});

test('a missing column, a blank cell or a price of 0 leaves the stored value alone, unless blanks are to clear', async (t) => {
  const { load, report, shown } = await emptyDirectory(t);
  await load([
    'Code,Trade name,Form,Leaflet,Price,Status',
    '1,Sabamol,Tablet,Text,100,',
    '2,Gastrel,Tablet,Text,200,withdrawn',
  ]);
  assert.deepEqual(await load([CODED, '1,Sabamol,', '2,Gastrel,0']), { unchanged: 2 });
  assert.deepEqual(await load(['Code,Trade name,Form,Leaflet', '1,Sabamol,-,']), { unchanged: 1 });
  assert.equal((await report(['Code,Trade name,Form,Price', '1,Sabamol,,'], { clearBlanks: true })).emptied, 1);
  assert.deepEqual(await shown('Form', 'Leaflet', 'Price', 'Active'), ['|Text|100|yes', 'Tablet|Text|200|no']);
});

test('a replaced scientific name takes its Arabic name with it', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Code,Trade name,Scientific name', '1,Sabamol,Ibuprofen إيبوبروفين']);
  await load(['Code,Trade name,Scientific name', '1,Sabamol,Paracetamol']);
  assert.deepEqual(await shown('Scientific name', 'Scientific name Arabic'), ['Paracetamol|']);
});

test('an older price never replaces a newer one, and only a stated, later date confirms a price', async (t) => {
  const { load, shown, version } = await emptyDirectory(t);
  const priced = (price, pack = 20) => ['Code,Trade name,Pack,Price', `1,Sabamol,${pack},${price}`];
  await load(priced(100), { asOf: '2025-03-05' });
  const before = await version();
  assert.deepEqual(await load(priced(45, 10), { asOf: '2025-01-01' }), { unchanged: 1 });
  assert.deepEqual(await load(priced(100)), { unchanged: 1 });
  assert.deepEqual(await load(priced(100), { asOf: '2025-03-05' }), { unchanged: 1 });
  assert.equal(await version(), before);
  assert.deepEqual(await load(priced(100), { asOf: '2025-06-01' }), { confirmed: 1 });
  assert.deepEqual(await shown('Pack', 'Price', 'Price date'), ['20|100|2025-06-01']);
  await load([`${CODED},Price date`, '1,Sabamol,110,2025-07-01'], { asOf: '2025-09-01' });
  assert.deepEqual(await shown('Price', 'Price date', 'Product modified'), ['110|2025-07-01|2025-07-01']);
});

test("only --complete deactivates, within its agency, and never a rejected row's product", async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(list([0, 1, 2, 3, 4]), { agency: 'Saba' });
  await load(list([5]), { agency: 'Awsan' });
  assert.deepEqual(await load(list([0]), { agency: 'Saba' }), { unchanged: 1 });
  const counts = await load([...list([0, 1]), '2,Oncolev,soon', '3,Other,100'], { agency: 'Saba', complete: true });
  assert.deepEqual(counts, { unchanged: 2, deactivated: 1, rejected: [4, 5] });
  assert.deepEqual(await shown('Active'), ['yes', 'yes', 'yes', 'yes', 'no', 'yes']);
});

test('being listed again undoes an absence or a mark in the name, but not a suspension', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Trade name,Status', 'Sabamol,', 'Gastrel (CANCELLED),', 'Oncolev,Suspended', 'Tussiqat,']);
  await load(['Trade name', 'Tussiqat'], { complete: true, confirm: () => true });
  assert.deepEqual(await shown('Active'), ['no', 'no', 'no', 'yes']);
  await load(['Trade name', 'Sabamol', 'Gastrel', 'Oncolev']);
  assert.deepEqual(await shown('Active'), ['yes', 'yes', 'no', 'yes']);
});

test('deactivating over a fifth is asked once, also when someone writes while the question is open', async (t) => {
  const { db, load, shown } = await emptyDirectory(t);
  await load(list([0, 1, 2, 3]));
  await assert.rejects(load(list([0, 1, 2, 5]), { complete: true, confirm: () => false }), /1 of 4.*--yes/);
  assert.equal((await shown('Code')).length, 4);

  const confirm = t.mock.fn(() =>
    changeCatalogue(db, { source: 'moderator' }, (draft) => draft.agencies.named({ nameEn: 'New' })),
  );
  assert.deepEqual(await load(list([0, 1, 2, 5]), { complete: true, confirm }), {
    added: 1,
    unchanged: 3,
    deactivated: 1,
  });
  assert.equal(confirm.mock.callCount(), 1);
});

test('a file whose rows are all rejected changes nothing', async (t) => {
  const { load, report, version } = await emptyDirectory(t);
  await load(list([0]));
  const before = await version();
  const { taken } = await report([CODED, '5,Gastrel,soon'], { agency: 'New', complete: true, confirm: () => true });
  assert.deepEqual([taken, await version()], [false, before]);
});

test('after any lists, each row is accounted for and the last list changes nothing a second time', async (t) => {
  const cell = (...values) => fc.constantFrom(...values);
  const row = fc.tuple(
    cell('', '', '1', '01', '2'),
    cell('Sabamol', 'SABAMOL', 'سبامول', 'Sabamol سبامول', 'Gastrel'),
    cell('', '5 mg', '50 mg'),
    cell('', 'Petra', 'Petra | البتراء'),
    cell('', '5', '7', 'x'),
  );
  const sheet = fc.record({
    rows: fc.array(row, { minLength: 1, maxLength: 6 }),
    agency: cell(undefined, 'Saba', 'Awsan'),
  });
  const settles = fc.asyncProperty(fc.array(sheet, { minLength: 1, maxLength: 3 }), async (sheets) => {
    const { report, version } = await emptyDirectory(t);
    const send = ({ rows, agency }) =>
      report(['Code,Trade name,Strength,Maker,Price,Form', ...rows.map((cells) => `${cells},Tablet`)], { agency });
    for (const sheet of sheets) {
      const { added, changed, confirmed, unchanged, rejected } = await send(sheet);
      assert.equal(added + changed + confirmed + unchanged + rejected.length, sheet.rows.length);
    }
    const before = await version();
    await send(sheets.at(-1));
    assert.equal(await version(), before);
  });
  await fc.assert(settles, { seed: 1, numRuns: 20 });
});
