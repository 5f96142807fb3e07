import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecords } from '../catalogue/tables.js';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';
import { importerFor } from './testing/directory.js';

const HEADER = 'Trade name,Form,Pack,Agent,Manufacturer,Price,Leaflet,Status';
const LIST = [HEADER, 'Sabamol,Tablet,20,Saba,Petra,100,,active'];

/** A directory with LIST in it, and `correct(table, fields)` for a moderator's edit of a table's first record. */
async function listed(t, list = LIST) {
  const { db, settings, call, addUser } = await startTestApp(t);
  const directory = importerFor(db, settings);
  await directory.load(list);
  const moderator = await addUser({ role: 'moderator' });
  async function correct(table, body) {
    const [{ id }] = (await readRecords(db, table)).sort((a, b) => a.id - b.id);
    assert.equal((await call('PATCH', `/staff/${table}/${id}`, { as: moderator, body })).status, 200);
  }
  return { ...directory, correct };
}

test('a list that still has the old text neither adds the product again nor undoes its corrections', async (t) => {
  const { correct, load, report, shown } = await listed(t);
  await correct('products', { tradeNameEn: 'Parasaba', pack: '24', manufacturerId: null, leafletText: 'Text' });
  await correct('products', { pack: '30', form: 'Caplet', active: false });
  const { unchanged, keptCorrections } = await report(LIST, { complete: true });
  assert.deepEqual([unchanged, keptCorrections], [1, 1]);
  assert.deepEqual(await load([HEADER, 'Sabamol,Caplet,20,Saba,Petra,120,,active']), { changed: 1, priceChanged: 1 });
  assert.deepEqual(await shown('Trade name', 'Form', 'Pack', 'Manufacturer', 'Price', 'Leaflet', 'Active'), [
    'Parasaba|Caplet|30||120|Text|no',
  ]);
});

test("a list's own news replaces a correction", async (t) => {
  const coded = (pack) => ['Code,Trade name,Pack', `1,Sabamol,${pack}`];
  const { correct, load, shown } = await listed(t, coded(20));
  await correct('products', { tradeNameEn: 'Paracor', pack: '24' });
  assert.deepEqual(await load(coded(20)), { unchanged: 1 });
  await load(coded(48));
  assert.deepEqual(await shown('Trade name', 'Pack'), ['Paracor|48']);
  await load(coded(20));
  assert.deepEqual(await shown('Pack'), ['20']);
});

test('a corrected price outlasts the same list again, but not one with a date that is no older', async (t) => {
  const { correct, load, shown } = await listed(t);
  await correct('products', { price: 15000 });
  assert.deepEqual(await load(LIST), { unchanged: 1 });
  assert.deepEqual(await shown('Price'), ['150']);
  assert.deepEqual(await load(LIST, { asOf: daysFromNow(1) }), { changed: 1, priceChanged: 1 });
});

test('a list with both the old pack and the corrected one has two products', async (t) => {
  const { correct, load, shown } = await listed(t);
  await correct('products', { pack: '30' });
  const both = [...LIST, 'Sabamol,Tablet,30,Saba,Petra,140,,active'];
  await load(both);
  assert.deepEqual(await load(both), { unchanged: 2 });
  assert.deepEqual(await shown('Pack', 'Price'), ['30|140', '20|100']);
});

test('a renamed company is still found by its former name, and keeps its new one', async (t) => {
  const { correct, load, shown, exported } = await listed(t);
  await correct('agencies', { nameEn: 'Saba Medical' });
  await correct('manufacturers', { nameEn: 'Petra Pharma' });
  assert.deepEqual(await load(LIST, { agency: 'Saba' }), { unchanged: 1 });
  assert.deepEqual(await load(['Agent,City', 'SABA,Aden']), { changed: 1 });
  assert.deepEqual(await shown('Agent', 'Manufacturer'), ['Saba Medical|Petra Pharma']);
  assert.equal((await exported('agencies')).length, 1);
});
