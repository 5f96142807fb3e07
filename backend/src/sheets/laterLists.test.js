import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDirectory } from './testing/directory.js';

const FULL = 'Trade name,Strength,Form,Manufacturer,Price';

test("an agent's price list with empty columns loses nothing", async (t) => {
  const { load, exported } = await emptyDirectory(t);
  const header = 'الكود,Trade name,Trade name Arabic,الاسم العلمي,التركيز,الوكيل,الشركة المصنعة,النشرة,السعر';
  await load([header, '1,Sabamol,سبامول,Paracetamol,500 mg,Saba,Petra,Text,100']);
  await load(['Agent,Phone,City', 'Saba,01 234 567,Aden']);
  const [before] = await exported();
  assert.deepEqual(await load([header, '1,Sabamol,,,,,,,120']), { changed: 1, priceChanged: 1 });
  assert.deepEqual(await exported(), [{ ...before, Price: '120' }]);
  assert.deepEqual(await load(['Agent,Phone,City', 'Saba,,']), { unchanged: 1 });
  assert.deepEqual(await load(['Agent,Phone,City', 'Saba,,'], { clearBlanks: true }), { changed: 1 });
});

test('a list without codes that says more, or less, than the last adds no twins', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Trade name,Strength,Price', 'Sabamol,500 mg,1', 'Sabamol,250 mg,2']);
  const fuller = [FULL, 'Sabamol,500 mg,Tablet,Petra,3', 'Sabamol,250 mg,Syrup,Petra,4'];
  assert.deepEqual(await load(fuller, { complete: true }), { changed: 2, priceChanged: 2 });
  assert.deepEqual(await load([FULL, 'Sabamol,500 mg,,,5']), { changed: 1, priceChanged: 1 });
  assert.deepEqual(await shown('Strength', 'Form', 'Price'), ['500 mg|Tablet|5', '250 mg|Syrup|4']);
});

test('a row takes no product that it only might be', async (t) => {
  const { load } = await emptyDirectory(t);
  await load([FULL, 'Gastrel,,Capsule,,1', 'Sabamol,500 mg,,,2', 'Oncolev,,Tablet,,3'], { agency: 'Saba' });
  const twoStrengths = ['Gastrel,20 mg,Capsule,,4', 'Gastrel,40 mg,Capsule,,5'];
  assert.deepEqual(await load([FULL, ...twoStrengths, 'Sabamol,,Syrup,,6']), { added: 3 });
  assert.deepEqual(await load([FULL, 'Oncolev,5 mg,Tablet,,7'], { agency: 'Awsan' }), { added: 1 });
});

test("an agency's bare code never prices the product with that number in another list", async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Code,Trade name,Agent,Price', '1,Gastrel,Saba,200', '2,Sabamol,Saba,100']);
  assert.deepEqual(await load(['Code,Price', '1,110'], { agency: 'Saba' }), { rejected: [2] });
  assert.deepEqual(await shown('Price'), ['200', '100']);
});

test("an agency's list without an agent column keeps the agents that its earlier list named", async (t) => {
  const { load } = await emptyDirectory(t);
  await load(['Code,Trade name,Agent,Price', '01,Sabamol,Awsan,100'], { agency: 'Saba' });
  assert.deepEqual(await load(['Code,Price', '1,100'], { agency: 'Saba' }), { unchanged: 1 });
});

test("an older list's unit never stands beside a newer price", async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['الصنف,الوحدة,السعر', 'سبامول,باكت,1400'], { asOf: '2025-06-01' });
  await load(['الصنف,الوحدة,السعر', 'سبامول,شريط,130'], { asOf: '2025-01-01' });
  assert.deepEqual(await shown('Unit', 'Price'), ['باكت|1400']);
});

test('an older list brings no product back on the market, and gives none its former agent', async (t) => {
  const { load, report, shown } = await emptyDirectory(t);
  const header = 'Code,Trade name,Agent,Price,Status';
  const january = [header, '1,Sabamol,Saba,100,', '2,Gastrel,Saba,200,active', '3,Oncolev,Saba,300,'];
  await load(january, { asOf: '2025-01-01' });
  const june = [header, '1,Sabamol,Tihama,110,', '2,Gastrel,Saba,200,withdrawn'];
  await load(june, { asOf: '2025-06-01', complete: true, confirm: () => true });

  const { olderRows, keptInactive } = await report(january, { asOf: '2025-01-01' });
  assert.deepEqual({ olderRows, keptInactive }, { olderRows: 1, keptInactive: 2 });
  assert.deepEqual(await shown('Agent', 'Price', 'Active'), ['Tihama|110|yes', 'Saba|200|no', 'Saba|300|no']);
  await load(['Code,Trade name,Price date,Product modified,Active', '2,Gastrel,2025-01-01,2025-06-01,yes']);
  await load(['Code,Trade name,Price date', '3,Oncolev,2025-01-01'], { asOf: '2025-07-01' });
  assert.deepEqual(await shown('Active'), ['yes', 'yes', 'yes']);
});

test('an older list fills blanks where it agrees with a newer one, and can still withdraw a product', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Code,Trade name,Agent,Price', '1,Sabamol,Saba,110', '2,Gastrel,Saba,220'], { asOf: '2025-06-01' });
  const january = ['1,Sabamol,Saba,Syrup,100,', '2,Gastrel,Tihama,Cream,200,withdrawn'];
  await load(['Code,Trade name,Agent,Form,Price,Status', ...january], { asOf: '2025-01-01' });
  assert.deepEqual(await shown('Agent', 'Form', 'Price', 'Active'), ['Saba|Syrup|110|yes', 'Saba||220|no']);
});

test('an old date on only the price, or only the product, holds back nothing else', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Code,Trade name,Agent,Price', '1,Sabamol,Saba,110'], { asOf: '2025-06-01' });
  await load(['Code,Trade name,Agent,Price,Price date', '1,Sabamol,Tihama,100,2025-01-01']);
  assert.deepEqual(await shown('Agent', 'Price'), ['Tihama|110']);
  await load(['Code,Trade name,Agent,Price,Product modified', '1,Sabamol,Awsan,120,2025-01-01']);
  assert.deepEqual(await shown('Agent', 'Price'), ['Awsan|120']);
});

test('a complete list deactivates nothing that a newer list has priced', async (t) => {
  const { load, report, shown } = await emptyDirectory(t);
  await load(['Trade name,Price', 'Sabamol,100', 'Gastrel,200'], { asOf: '2025-01-01' });
  await load(['Trade name,Price', 'Oncolev,300'], { asOf: '2025-06-01' });
  const march = { asOf: '2025-03-01', complete: true, confirm: () => true };
  const { deactivated, keptActive } = await report(['Trade name,Price', 'Sabamol,100'], march);
  assert.deepEqual({ deactivated, keptActive }, { deactivated: 1, keptActive: 1 });
  assert.deepEqual(await shown('Active'), ['yes', 'no', 'yes']);
});

test("the price is the one in rials, and never the sender's own cost", async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['الصنف,السعر $,السعر بالريال', 'Sabamol,2.5,1350']);
  await load(['الصنف,سعر الشراء,سعر الجملة', 'Gastrel,700,900']);
  await load(['Item,Cost price', 'Oncolev,500']);
  assert.deepEqual(await shown('Price'), ['1350', '900', '']);
});
