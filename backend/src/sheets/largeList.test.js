import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { deriveAgain } from '../catalogue/deriveAgain.js';
import { countRecords, readRecords } from '../catalogue/tables.js';
import { emptyDirectory, workbook } from './testing/directory.js';

const ROWS = 5200;
const HEADER = [
  'Trade name',
  'Trade name Arabic',
  'Scientific name',
  'Scientific name Arabic',
  'Strength',
  'Form',
  'Route',
  'Unit',
  'Pack',
  'Size',
];
const KINDS_OF_ROW = [
  ['', 'Sabamolin', '', '500 mg', 'Tablet', '', 'Strip', '20', ''],
  ['سبامول ريتارد', 'Diclofenac sodium', '', '100 mg', 'Capsule', '', '', '', ''],
  ['', 'Amoxicillin + Clavulanic acid', '', '250/62.5 mg/5 ml', 'Suspension', '', 'Bottle', '1', '60 ml'],
  ['', 'Tihamicin', 'تهاميسين', '80 mg/2 ml', '', 'IM', 'Ampoule', '5', ''],
  ['', '', 'أموكسيسيلين', '', '', '', '', '', ''],
  ['', 'Dapsone', '', '5%', 'Gel', 'Topical', '', '', '30 g'],
  ['', 'Dapsone', '', '', '', '', '', '', ''],
];
const rowAt = (at) => [at % 2 ? `Tihama ${at} mg` : `Tihama no${at}`, ...KINDS_OF_ROW[at % KINDS_OF_ROW.length]];

const LIST = [HEADER, ...Array.from({ length: ROWS }, (_, at) => rowAt(at))];

async function assertReadAsTheMainThreadReads({ db, version }) {
  const imported = await version();
  await changeCatalogue(db, { source: 'import' }, (draft) => deriveAgain(draft));
  assert.equal(await version(), imported);
}

test('threads read each row of a large list for its own product, also after a rejected row', async (t) => {
  const directory = await emptyDirectory(t);
  const lines = LIST.toSpliced(10, 0, LIST[3]).map((row) => row.join(','));
  assert.deepEqual(await directory.load(lines), { added: ROWS, rejected: [11] });
  assert.equal(await countRecords(directory.db, 'auditEntries'), ROWS);
  await assertReadAsTheMainThreadReads(directory);
});

test("threads follow the synonyms of the file's own sheet of names", async (t) => {
  const directory = await emptyDirectory(t);
  const names = [
    ['Scientific name', 'Synonyms'],
    ['Paracetamol', 'Sabamolin'],
  ];
  assert.deepEqual(await directory.load(workbook({ Names: names, List: LIST })), { added: ROWS });
  const [first] = await readRecords(directory.db, 'products');
  const scientificNames = await readRecords(directory.db, 'scientificNames');
  assert.deepEqual(first.scientificNameIds, [scientificNames.find(({ nameEn }) => nameEn === 'Paracetamol').id]);
  await assertReadAsTheMainThreadReads(directory);
});
