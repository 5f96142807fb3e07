import assert from 'node:assert/strict';
import { test } from 'node:test';
import { termsOfScientificName } from '@drug-directory/core/catalogue';
import { followRules } from '../../../catalogue/changeCatalogue.js';
import { readHead, readRecords } from '../../../catalogue/tables.js';
import { startDevice } from '../../../testing/device.js';
import { exportCsv } from '../../index.js';
import { startWithImports } from '../testing/importLines.js';

const PRODUCTS = [
  'Trade name,Scientific name,Scientific name Arabic,Strength,Form',
  'Saba,Sabaline HCl,,5 mg,Tablet',
  'Aden,Adenol,,5 mg,Tablet',
  'مأرب,,سبالين,5 ملجم,أقراص',
  'Taiz,Acetaminophen,,500 mg,Tablet',
];

async function startWithProducts(t) {
  const scene = await startWithImports(t);
  await scene.importLines(...PRODUCTS);
  const [saba, aden, marib] = (await readRecords(scene.db, 'products')).map(({ id }) => id);
  const equivalentsOf = async (id) => (await scene.call('GET', `/products/${id}`)).body.equivalentIds;
  const named = async (nameEn) =>
    (await readRecords(scene.db, 'scientificNames')).find((name) => name.nameEn === nameEn);
  return { ...scene, saba, aden, marib, equivalentsOf, named };
}

test('a synonym merges two names on the server and the device, and moves no date', async (t) => {
  const { importLines, saba, aden, equivalentsOf, named, ...scene } = await startWithProducts(t);
  await importLines('Scientific name,Indications', 'Adenol,Fever | حمى');
  const device = await startDevice(scene);
  await device.sync('directory');
  const before = await readRecords(scene.db, 'products');
  const { id } = await named('Sabaline');

  const report = await importLines('Scientific name,Synonyms', 'Sabaline,Adenol');

  assert.deepEqual(report.notes, ['"Adenol" is now listed under "Sabaline".']);
  assert.deepEqual(await equivalentsOf(saba), [aden]);
  const after = new Map((await readRecords(scene.db, 'products')).map((product) => [product.id, product]));
  assert.deepEqual(
    before.filter((each) => after.get(each.id).version !== each.version).map((each) => each.id),
    [aden],
  );
  assert.deepEqual(
    before.map((each) => after.get(each.id).modifiedAt),
    before.map((each) => each.modifiedAt),
  );

  await device.sync('directory');
  await device.sync('clinical');
  assert.deepEqual(device.catalogue.scientificNames, (await scene.app.catalogue.current()).scientificNames);
  assert.equal(await named('Adenol'), undefined);
  assert.deepEqual(
    termsOfScientificName(device.catalogue, id).map((term) => term.nameAr),
    ['حمى'],
  );

  assert.equal((await importLines('Scientific name,Synonyms,Indications', 'Sabaline,,')).versions, 0);
  await scene.importClearing('Scientific name,Synonyms', 'Sabaline,');
  assert.deepEqual(await equivalentsOf(saba), []);
});

test('an Arabic name gathers the rows that have only that, and a mark ends their equivalence', async (t) => {
  const { importLines, saba, marib, equivalentsOf } = await startWithProducts(t);
  await importLines('الاسم العلمي,الاسم العلمي بالعربي', 'Sabaline,سبالين');
  assert.deepEqual(await equivalentsOf(saba), [marib]);
  await importLines('Scientific name,Not interchangeable', 'سبالين,نعم');
  await importLines('Scientific name,Not interchangeable', 'Sabaline,');
  assert.deepEqual(await equivalentsOf(saba), []);
});

test("a list's Arabic name fills a gap, is only a synonym beside a starting one, and yields to the sheet", async (t) => {
  const { db, importLines, named } = await startWithProducts(t);
  const list = (substance, arabic) => importLines(PRODUCTS[0], `${arabic},${substance},${arabic},5 mg,Tablet`);
  await list('Adenol', 'راميبريل');
  assert.equal((await named('Adenol')).nameAr, null);
  await list('Adenol', 'عدنول');
  assert.equal((await named('Adenol')).nameAr, 'عدنول');

  await list('Ramipril', 'رامبرل');
  const { nameAr, synonyms } = await named('Ramipril');
  assert.deepEqual([nameAr, synonyms], ['راميبريل', ['رامبرل']]);
  assert.equal((await importLines(await exportCsv(db, 'scientific-names'))).versions, 0);

  await importLines('Scientific name,Scientific name Arabic', 'Adenol,أدينول');
  await list('Adenol', 'عدينول');
  assert.equal((await named('Adenol')).nameAr, 'أدينول');
});

test('a name can change places with its synonym, and a starting synonym can be struck out', async (t) => {
  const { importLines, named } = await startWithProducts(t);
  const { id } = await named('Paracetamol');
  await importLines('Scientific name,Synonyms', 'Acetaminophen,Paracetamol');
  assert.equal((await named('Acetaminophen')).id, id);
  await importLines(PRODUCTS[0], 'Ibb,Albuterol,,2 mg,Tablet');
  await importLines('Scientific name,Synonyms', 'Salbutamol,not Albuterol');
  assert.notEqual((await named('Albuterol')).id, (await named('Salbutamol')).id);
});

test('terms are replaced by kind, shared between names, and dropped when unused', async (t) => {
  const { importLines, db } = await startWithProducts(t);
  await importLines('Scientific name,Categories,Side effects', 'Adenol,Old,Rash; Nausea', 'Sabaline,,nausea | غثيان');
  const report = await importLines('Scientific name,Categories', 'Adenol,New', 'Sabaline,');
  assert.deepEqual([report.changed, report.unchanged], [1, 1]);
  assert.match(await exportCsv(db, 'scientific-names'), /^Adenol,,,no,New,,"Rash; Nausea \| غثيان",$/m);
  assert.deepEqual((await readRecords(db, 'terms')).map((term) => term.nameEn).sort(), ['Nausea', 'New', 'Rash']);
});

test('importing twice, or importing an export, changes nothing', async (t) => {
  const { importLines, db } = await startWithProducts(t);
  const sheet = [
    'Scientific name,Scientific name Arabic,Synonyms,Not interchangeable,Indications',
    'Adenol,,,yes,Pain',
    'Sabaline,سبالين,Adenol; Ibbol,no,Fever',
    'Diclofenac sodium,ديكلوفيناك الصوديوم,,,Pain',
    'Diclofenac potassium,,,,Migraine',
    'Paracetamol,,APAP; not Acetaminophen,,',
    'Heparin,,,no,',
  ];
  assert.deepEqual((await importLines(...sheet)).rejected, []);
  const exported = await exportCsv(db, 'scientific-names');
  assert.match(exported, /^Sabaline,سبالين,"Adenol; Ibbol",yes,,"Pain; Fever",/m);
  assert.match(exported, /^Diclofenac,ديكلوفيناك,.*,no,,"Pain; Migraine",/m);
  for (const again of [sheet, [exported]]) {
    const { versions, added, changed } = await importLines(...again);
    assert.deepEqual({ versions, added, changed }, { versions: 0, added: 0, changed: 0 });
  }
  const other = await startWithImports(t);
  await other.importLines(exported);
  assert.equal(await exportCsv(other.db, 'scientific-names'), exported);
});

test('a row that would join unrelated substances is rejected with its reason', async (t) => {
  const { importLines, named } = await startWithProducts(t);
  const { rejected } = await importLines(
    'Scientific name,Synonyms',
    'Sabaline,NSAID',
    'Adenol,nsaid',
    'Sabaline + Adenol,',
    'Warfarin,Aspirin + Caffeine',
    ',Orphan',
  );
  assert.deepEqual(
    rejected.map(({ row }) => row),
    [3, 4, 5, 6],
  );
  assert.match(rejected[0].reason, /already a synonym of another/);
  assert.ok(await named('Adenol'));
});

test('new rules derive everything again, and touch only what comes out differently', async (t) => {
  const { db, saba } = await startWithProducts(t);
  const [before] = await readRecords(db, 'products');
  const { version } = await readHead(db);
  await db.updateTable('products').set({ composition: '{}' }).where('id', '=', saba).execute();
  await db.updateTable('scientificNames').set({ key: 'older' }).where('nameEn', '=', 'Adenol').execute();
  await db.updateTable('catalogueHead').set({ rulesVersion: 0 }).execute();

  await followRules(db);
  await followRules(db);

  assert.equal((await readHead(db)).version, version + 2);
  assert.deepEqual((await readRecords(db, 'products')).at(-1), { ...before, version: version + 2 });
});
