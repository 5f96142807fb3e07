import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDirectory } from '../testing/directory.js';

/** The header that each field takes, in a dry run. */
async function mapper(t) {
  const { report } = await emptyDirectory(t);
  return async (lines, columns) => {
    const { sheets } = await report(lines, { columns, dryRun: true });
    return Object.fromEntries(sheets[0].columns.map(({ field, header }) => [field, header]));
  };
}

test('a known wording, alone or with a currency, beats a header that only contains it', async (t) => {
  const map = await mapper(t);
  assert.equal((await map(['Brand,Public price decision 119,Public Price LL', 'A,1,2'])).price, 'Public Price LL');
  assert.equal((await map(['الصنف,سعر الجملة,السعر بالريال اليمني', 'A,1,2'])).price, 'السعر بالريال اليمني');
  assert.equal((await map(['Brand,Wholesale price', 'A,1'])).price, 'Wholesale price');
});

test('headers about something else are ignored', async (t) => {
  const map = await mapper(t);
  const headers =
    'Name,Second agent,Marketing Country,Old price,Expiry date,ATC code,Tax code,No.,Description,Agent phone';
  assert.deepEqual(await map([headers, 'A,1,1,1,1,1,1,1,1,1', 'B,2,2,2,2,2,1,2,2,2']), { tradeName: 'Name' });
});

test('of repeated headers the first wins', async (t) => {
  const { load, shown } = await emptyDirectory(t);
  await load(['Trade name,Manufacture Country,manufacture country', 'Sabamol,Yemen,Jordan']);
  assert.deepEqual(await shown('Country'), ['Yemen']);
});

test('of code columns the unique one wins, and the plain code where both are', async (t) => {
  const map = await mapper(t);
  const header = 'Registration number,Code,Trade name';
  assert.equal((await map([header, '7/1,1,A', '7/1,2,B'])).code, 'Code');
  assert.equal((await map([header, '7/1,1,A', '7/2,1,B'])).code, 'Registration number');
  assert.equal((await map([header, '7/1,1,A', '7/2,2,B'])).code, 'Code');
});

test('two name columns are told apart by their script', async (t) => {
  const map = await mapper(t);
  assert.deepEqual(await map(['اسم الصنف,Item Name', 'سبامول,Sabamol']), {
    tradeNameAr: 'اسم الصنف',
    tradeName: 'Item Name',
  });
  assert.deepEqual(await map(['Description,Price / السعر', 'Sabamol,5']), {
    description: 'Description',
    price: 'Price / السعر',
  });
});

test('the header again in another language is no product', async (t) => {
  const { load } = await emptyDirectory(t);
  assert.deepEqual(await load(['Trade name,Manufacturer', 'الاسم التجاري,الشركة المصنعة', 'Sabamol,Petra']), {
    added: 1,
  });
});

test('a real tie names its columns, and a choice settles it', async (t) => {
  const map = await mapper(t);
  const tie = ['Trade name,Retail price,Public price,Label', 'A,1,2,B'];
  await assert.rejects(map(tie), /"Retail price" and "Public price".*--column "Retail price=price"/);
  assert.equal((await map(tie, [{ header: 'public PRICE', field: 'Price' }])).price, 'Public price');
  assert.equal((await map(tie, [{ header: 'Public price', field: 'ignore' }])).price, 'Retail price');
  assert.equal((await map(['Label;Cost', 'A;1'], [{ header: 'Label', field: 'Trade name' }])).tradeName, 'Label');
  await assert.rejects(map(tie, [{ header: 'Label', field: 'colour' }]), /"colour" is not a field/);
  await assert.rejects(map(tie, [{ header: 'Lable', field: 'form' }]), /no column "Lable"/);
});
