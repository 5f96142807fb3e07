import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecords } from '../../catalogue/tables.js';
import { checkPair } from '../../interactions/checkPair.js';
import { exportCsv } from '../index.js';
import { startWithImports } from './testing/importLines.js';

const HEADER = 'Scientific name A,Scientific name B,Severity,Description';
const severities = async (db) => (await readRecords(db, 'interactions')).map(({ severity }) => severity);

test("names resolve by the products' rules, and a qualifier stays with its record", async (t) => {
  const { db, importLines, addProducts } = await startWithImports(t);
  const [product] = await addProducts([{ tradeNameEn: 'Saba', scientificName: 'Paracetamol + Diclofenac sodium' }]);
  const [paracetamol, diclofenac] = product.scientificNameIds;

  const report = await importLines(
    'ID_A,Drug_A,ID_B,Drug_B,Level',
    '1,Acetaminophen,2,Warfarin sodium,Moderate',
    '3,Diclofenac,2,Warfarin,Major',
    '4,Diclofenac (topical),2,Warfarin,Unknown',
    '5,"Thyroid, porcine",2,وارفارين,خفيف',
  );

  assert.deepEqual([report.added, report.rejected], [4, []]);
  const records = await readRecords(db, 'interactions');
  assert.deepEqual(
    records.slice(0, 3).map(({ scientificA, qualifierA }) => [scientificA, qualifierA]),
    [
      [paracetamol, null],
      [diclofenac, null],
      [diclofenac, 'topical'],
    ],
  );
  assert.equal(new Set(records.map(({ scientificB }) => scientificB)).size, 1);
  assert.deepEqual(await severities(db), ['moderate', 'major', 'unrated', 'minor']);
});

test('a pair as written is one record in either order, and of its rows the most severe is taken', async (t) => {
  const { db, importLines } = await startWithImports(t);
  const sheet = [HEADER, 'Diclofenac,Lithium,minor,', 'Lithium,DICLOFENAC,major,"=Raises levels,\nslowly"'];
  assert.deepEqual((await importLines(...sheet)).rejected, [{ row: 2, reason: 'It has the same pair as row 3.' }]);
  assert.equal((await importLines(...sheet)).versions, 0);
  assert.equal((await importLines(await exportCsv(db, 'interactions'))).versions, 0);
  assert.equal((await importLines('Drug 1,Drug 2', 'Diclofenac,Lithium')).versions, 0);

  assert.equal((await importLines(HEADER, 'Diclofenac,Lithium,Moderate,')).changed, 1);
  assert.deepEqual(await severities(db), ['moderate']);
  await importLines(HEADER, 'Diclofenac,Lithium,remove,');
  assert.deepEqual(await severities(db), []);
});

test('a synonym joins records without losing any, and undoing it parts them again', async (t) => {
  const { app, db, importLines, importClearing } = await startWithImports(t);
  const check = async (a, b) =>
    (await checkPair(db, await app.catalogue.current(), { a, b })).map(({ description }) => description);
  await importLines(
    HEADER,
    'Sabaline,Warfarin,minor,Slight',
    'Sabaline sodium,Warfarin,moderate,Salt',
    'Warfarin,Adenol,major,Grave',
    'Adenol,Sabaline,moderate,Mutual',
  );

  await importLines('Scientific name,Synonyms', 'Sabaline,Adenol');
  assert.deepEqual(await check('Sabaline', 'Warfarin'), ['Grave', 'Salt', 'Slight']);
  const again = await importLines(await exportCsv(db, 'interactions'));
  assert.deepEqual([again.versions, again.rejected], [0, []]);

  await importClearing('Scientific name,Synonyms', 'Sabaline,');
  assert.deepEqual(await check('Sabaline', 'Warfarin'), ['Salt', 'Slight']);
  assert.deepEqual(await check('Adenol', 'Warfarin'), ['Grave']);
  assert.deepEqual(await check('Adenol', 'Sabaline'), ['Mutual']);
});

test('a row that cannot be one pair is rejected, and the others are taken', async (t) => {
  const { importLines } = await startWithImports(t);
  const { added, rejected } = await importLines(
    HEADER,
    'Paracetamol,Acetaminophen,major,',
    'Warfarin,,major,',
    'Warfarin,Sulfamethoxazole/Trimethoprim,major,',
    'Warfarin,Aspirin,dreadful,',
    'Warfarin,Ibuprofen,major,',
  );
  assert.equal(added, 1);
  const causes = [/one substance/, /lacks a scientific name/, /several substances/, /"dreadful" is not/];
  assert.equal(rejected.length, causes.length);
  causes.forEach((cause, index) => assert.match(rejected[index].reason, cause));
});
