import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSearch } from '@drug-directory/core/search';
import { startDevice } from '../testing/device.js';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';

const product = (tradeNameEn, scientificName, strength, price) => ({
  tradeNameEn,
  scientificName,
  strength,
  price,
  form: 'Tablet',
  agency: 'Hope Drugs',
  manufacturer: 'Saba Pharma',
});

async function start(t) {
  const server = await startTestApp(t);
  const products = await server.addProducts([
    product('Sabamol', 'Paracetamol', '500 mg', 30_000),
    product('Sabamol', 'Paracetamol', '1 g', 10_000),
    product('Sabamol Extra', 'Paracetamol + Caffeine', '500 mg / 65 mg', 20_000),
    product('Adenformin', 'Metformin', '850 mg', null),
  ]);
  const get = (query, options) => server.call('GET', `/search?${new URLSearchParams(query)}`, options);
  const ids = async (query, options) => (await get(query, options)).body.results.map(({ id }) => id);
  return { ...server, products, get, ids };
}

test('the phone and the server answer alike', async (t) => {
  const server = await start(t);
  await server.get({ q: 'sabamol' });
  await server.editProduct(server.products[1].id, { tradeNameEn: 'Taizamol' });
  const device = await startDevice(server);
  await device.sync('directory');
  const onPhone = createSearch();

  const requests = [
    ...['sabamol', 'amol 500', 'سابامول', 's*mol', 'paracetamol', 'metformn'].map((q) => ({ q })),
    { q: 'taiz', mode: 'trade' },
    { q: 'caffeine', mode: 'scientific' },
    { q: 'hope', mode: 'agency', limit: 2 },
    { q: 'saba', mode: 'manufacturer' },
  ];
  for (const { q, ...options } of requests) {
    const { body } = await server.get({ q, ...options });
    const found = onPhone.find(device.catalogue, q, options);
    const flat = (results) => results.map(({ record, match }) => [record.id, match]);
    const served = (results) => results.map(({ id, match }) => [id, match]);
    assert.ok(body.results.length > 0, q);
    assert.deepEqual(served(body.results), flat(found.products), q);
    assert.deepEqual(served(body.scientificNames), flat(found.scientificNames), q);
  }
});

test('an edit shows in the very next answer', async (t) => {
  const { ids, editProduct, products } = await start(t);
  assert.deepEqual(await ids({ q: 'adenformin' }), [products[3].id]);
  await editProduct(products[3].id, { tradeNameEn: 'Mukalex' });
  assert.deepEqual(await ids({ q: 'adenformin', mode: 'trade' }), []);
  assert.deepEqual(await ids({ q: 'mukalex' }), [products[3].id]);
});

test('no answer holds a price or follows one', async (t) => {
  const { get, ids, addUser, editProduct, products } = await start(t);
  const as = await addUser({ paidUntil: daysFromNow(30) });
  const before = await ids({ q: 'sabamol' });
  await editProduct(products[0].id, { price: 100 });
  assert.deepEqual(await ids({ q: 'sabamol' }, { as }), before);
  assert.ok((await get({ q: 'sabamol' }, { as })).body.results.every((result) => !('price' in result)));
});

test('a query that is too short or too long, an unknown mode and too high a limit are refused', async (t) => {
  const { get } = await start(t);
  const refused = [{}, { q: ' a ' }, { q: 'a'.repeat(201) }, { q: 'ab', mode: 'price' }, { q: 'ab', limit: 201 }];
  for (const query of refused) assert.equal((await get(query)).status, 422);
  for (const q of ['a'.repeat(200), '**', '([']) assert.deepEqual((await get({ q })).body.results, []);
});
