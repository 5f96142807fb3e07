import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { emptyDirectory, fixture, workbook } from './testing/directory.js';

const ENGLISH = readFileSync(fixture('english.csv'), 'utf8');
const [HEADER, ...ROWS] = Papa.parse(ENGLISH, { skipEmptyLines: true }).data;
const [PRICE, DATE] = [10, 11];

const csv = (rows, options) => Papa.unparse(rows, options);
const withColumn = (column, convert) => ROWS.map((row) => (row[column] ? row.with(column, convert(row[column])) : row));
const inLocale = (locale) => withColumn(PRICE, (price) => Number(price).toLocaleString(locale));
const dated = (locale) => withColumn(DATE, (day) => new Date(day).toLocaleDateString(locale, { timeZone: 'UTC' }));
const typedCells = ROWS.map((row) =>
  row
    .with(0, { t: 'n', v: Number(row[0]), z: '00000' })
    .with(6, Number(row[6]))
    .with(PRICE, row[PRICE] && { t: 'n', v: Number(row[PRICE]), z: '#,##0' })
    .with(DATE, row[DATE] && { t: 'n', v: Date.parse(row[DATE]) / 86_400_000 + 25569, z: 'm/d/yy' }),
);

const SAVED_AGAIN = {
  'by Windows': `\ufeff${ENGLISH.replaceAll('\n', '\r\n')}`,
  'with mixed line ends': ENGLISH.replace('\n', '\r\n').replace('Active\n', 'Active\r'),
  'with semicolons and decimal commas': `sep=;\n${csv([HEADER, ...inLocale('de')], { delimiter: ';' })}`,
  'with tabs and grouped thousands': csv([HEADER, ...inLocale('en')], { delimiter: '\t' }),
  'with Arabic digits': csv([HEADER, ...inLocale('ar-YE')]),
  'with the day first': csv([HEADER, ...dated('en-GB')]),
  'with the month first': csv([HEADER, ...dated('en-US')]),
  'by a data tool': csv([HEADER, ...withColumn(6, (pack) => `${pack}.0`)].map((row, at) => [at ? at : '', ...row])),
  'with protected codes': csv([HEADER, ...withColumn(0, (code) => `="${code}"`)]),
  'with columns in another order': csv([HEADER, ...ROWS].map((row) => row.toReversed())),
  'with shouted headers': csv([HEADER.map((header) => ` ${header.toUpperCase().replaceAll(' ', '_')} `), ...ROWS]),
  'with a title block': `Price list, March\nAgent,Saba,Phone,700000101,City,Aden\n\n${ENGLISH}`,
  'as printed pages': csv([HEADER, ...ROWS.slice(0, 2), [], HEADER.map(() => ''), HEADER, ...ROWS.slice(2)]),
  'with a second table in another order': csv([
    HEADER,
    ...ROWS.slice(0, 3),
    ...[HEADER, ...ROWS.slice(3)].map((row) => row.toReversed()),
  ]),
  'as xlsx': workbook({ List: [['Price list'], [], HEADER, ...typedCells] }),
  'as xls': workbook({ List: [HEADER, ...typedCells] }, 'xls'),
  'over two sheets': workbook({
    Cover: [['Welcome']],
    A: [HEADER, ...ROWS.slice(0, 3)],
    B: [HEADER, ...ROWS.slice(3)],
  }),
};

test('a list gives the same directory however it was saved', async (t) => {
  const reference = await emptyDirectory(t);
  await reference.load(ENGLISH, { asOf: '2025-04-01' });
  assert.deepEqual(
    (await reference.shown('Code', 'Trade name Arabic', 'Scientific name', 'Price', 'Price date', 'Active'))[1],
    '00102|سبامول اكسترا|Paracetamol + Caffeine|1250.5|2025-03-05|yes',
  );
  for (const [way, content] of Object.entries(SAVED_AGAIN)) {
    await t.test(way, async (t) => {
      const { load, exported } = await emptyDirectory(t);
      assert.deepEqual(await load(content, { asOf: '2025-04-01' }), { added: ROWS.length });
      assert.deepEqual(await exported(), await reference.exported());
    });
  }
});

test('Arabic headers, both scripts in one cell and a mark in the name are read', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(readFileSync(fixture('arabic.csv')));
  assert.deepEqual(
    await shown('Code', 'Trade name', 'Trade name Arabic', 'Scientific name', 'Country', 'Price', 'Active'),
    [
      '|Sabamol|سبامول|Paracetamol|اليمن|450|yes',
      '|Sabamol|سبامول|Paracetamol|اليمن|1250.5|yes',
      '||فيتاقات C||الأردن|2400|yes',
      '|Gastrel|جاستريل (موقوف)|Omeprazole|الأردن|18999.75|no',
    ],
  );
});

test('text in another encoding is refused until the encoding is named', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  const windows = Buffer.concat([
    Buffer.from('Trade name,Price\n'),
    Buffer.from('d3c8c7e3e6e1', 'hex'),
    Buffer.from(',5\n'),
  ]);
  const unicodeText = Buffer.from('\ufeffTrade name\tPrice\nGastrel\t7\n', 'utf16le');
  for (const bytes of [windows, unicodeText, unicodeText.subarray(2)])
    await assert.rejects(load(bytes), /UTF-8.*--encoding/);
  await load(windows, { encoding: 'windows-1256' });
  await load(unicodeText, { encoding: 'utf-16le' });
  assert.deepEqual(await shown('Trade name', 'Trade name Arabic'), ['|سبامول', 'Gastrel|']);
});

test("a register's units join their amounts, and any status column can end a product", async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load([
    'Trade Name,Strength,StrengthUnit,Size,SizeUnit,PackageTypes,Legal Status,Marketing Status,Authorization Status',
    'Amoxiqat,"875,125",mg,0,,Blister,OTC,Marketed,Valid',
    'Sabamol,24,mg/ml,60,ml,Bottle,OTC,Marketed,Suspended',
    'Gastrel,20,,,,mg,OTC,Not marketed,Valid',
    'Tussiqat (SUSP.),,mg,,,,OTC,,not suspended',
  ]);
  assert.deepEqual(await shown('Strength', 'Size', 'Unit', 'Active'), [
    '875,125 mg||Blister|yes',
    '24 mg/ml|60 ml|Bottle|no',
    '20 mg|||no',
    '|||yes',
  ]);
});

test('leaflet columns become one leaflet under their headers', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['الاسم التجاري,الاستخدامات,موانع الاستخدام,ظروف التخزين', 'سبامول,"حمى\nألم",,مكان جاف']);
  await load(['الاسم التجاري,ظروف التخزين', 'سبامول,مكان بارد']);
  assert.deepEqual(await shown('Leaflet'), ['الاستخدامات:\nحمى\nألم\n\nظروف التخزين:\nمكان جاف']);
});

test("a workbook's merged cells, formats and hidden sheets are read as its sender saw them", async (t) => {
  const { report, shown } = await emptyDirectory(t);
  const rows = [
    ['Item', 'Strength', 'Maker', 'Price', ''],
    ['', '', '', 'Wholesale', 'Public'],
    ['Skin care'],
    ['Dermaqat', { t: 'n', v: 0.005, z: '0%' }, 'Petra Pharma', 700, 900],
    ['Cardiprol', { t: 'n', v: 2.5, z: '0" mg"' }, '', 1000, 1200],
    ['Amloqat', { t: 'n', v: 45935, z: 'd-mmm' }, 'Petra Pharma', 1, 2],
    ['Gastrel', '20 mg', { t: 'e', v: 0x2a }, 1, 2],
  ];
  const merges = ['A1:A2', 'B1:B2', 'C1:C2', 'D1:E1', 'A3:E3', 'C4:C5'];
  const { rejected, notes } = await report(workbook({ List: { rows, merges }, Old: { rows, hidden: true } }));
  assert.deepEqual(await shown('Trade name', 'Strength', 'Manufacturer', 'Price'), [
    'Dermaqat|0.5%|Petra Pharma|900',
    'Cardiprol|2.5 mg|Petra Pharma|1200',
  ]);
  assert.deepEqual(
    rejected.map(({ row, reason }) => [row, /heading|date|error/.exec(reason)[0]]),
    [
      [3, 'heading'],
      [6, 'date'],
      [7, 'error'],
    ],
  );
  assert.deepEqual(notes, ['The sheet "Old" is left out: it is hidden.']);
});

test('each bad row is rejected with its number and reason, and the good ones go on', async (t) => {
  const { report, shown } = await emptyDirectory(t);
  const bad = {
    ',Gastrel,20 mg,call us,': /Price: "call us" is not a price/,
    ',Gastrel,40 mg,1,250,': /6 cells.*quotes/,
    ',,20 mg,5,': /no trade name/,
    '6.2811E+12,Gastrel,,5,': /Code: .*rounded/,
    ',Amloqat,5-Oct,5,': /Strength: .*date/,
    [`,${'x'.repeat(2001)},,5,`]: /limit of 2000/,
    Antibiotics: /heading/,
    ',Prices include tax,,,': /heading or a note/,
    ',Total,,450,': /total/,
    ',Oncolev,400 mg,12': /cut off/,
  };
  const lines = ['Code,Trade name,Strength,Price,Country', '', ...[1, 2].map((code) => `${code},Sabamol,,450,`)];
  const { rejected } = await report([...lines, ...Object.keys(bad)].join('\n'));
  assert.deepEqual(
    rejected.map(({ row }) => row),
    Object.keys(bad).map((_, at) => at + 5),
  );
  Object.values(bad).forEach((reason, at) => assert.match(rejected[at].reason, reason));
  assert.deepEqual(await shown('Code'), ['1', '2']);
});

test('a file that cannot be read for certain changes nothing and names the cause', async (t) => {
  const { load, version } = await emptyDirectory(t);
  const refusals = [
    ['', /empty/],
    [['Trade name,Price'], /no rows/],
    [['Colour,Weight', 'red,5'], /known header.*"Colour"/],
    [['Scientific name,Price', 'Paracetamol,5'], /needs "Trade name"/],
    [['Trade name,Price', 'Sabamol,5', 'Gastrel,"7', 'Oncolev,9'], /Row 3 .*quotation mark/],
    [['Trade name,Price', 'Sabamol,1.250'], /--decimal-mark/],
    [['Trade name,Price date', 'Sabamol,05/03/2025'], /--date-order/],
    [workbook({ List: [HEADER, ...ROWS] }).subarray(0, 900), /damaged/],
  ];
  for (const [content, cause] of refusals) await assert.rejects(load(content), cause);
  assert.equal(await version(), 0);
});

test('the template in the docs imports whole', async (t) => {
  const { report } = await emptyDirectory(t);
  const { added, sheets } = await report(
    readFileSync(new URL('../../../docs/templates/products.csv', import.meta.url)),
  );
  assert.deepEqual([added, sheets[0].ignored], [2, []]);
});
