import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';
import { changeCatalogue } from './changeCatalogue.js';

const tablet = { scientificName: 'Paracetamol', strength: '500 mg', form: 'Tablet', pack: '20' };
const longAgo = '2020-03-05T00:00:00.000Z';

test('a product names its agent, maker, country and equivalents', async (t) => {
  const { call, addProducts } = await startTestApp(t);
  const [product, twin] = await addProducts([
    { ...tablet, tradeNameEn: 'Sabamol', agency: 'Saba Trading', manufacturer: 'Aden Labs', country: 'Yemen' },
    { ...tablet, tradeNameEn: 'Tihamol', agency: 'SABA  trading.' },
  ]);

  const { body } = await call('GET', `/products/${product.id}`);
  assert.deepEqual(
    [body.agency.nameEn, body.manufacturer.nameEn, body.country, body.scientificNames[0].nameEn, body.equivalentIds],
    ['Saba Trading', 'Aden Labs', 'Yemen', 'Paracetamol', [twin.id]],
  );
  assert.equal(twin.agencyId, product.agencyId);
  assert.equal((await call('GET', '/products/none')).status, 404);
});

test('only an unexpired paid user is sent a price or a leaflet', async (t) => {
  const { call, addProducts, addUser } = await startTestApp(t);
  const [{ id }] = await addProducts([{ tradeNameEn: 'Sabamol', price: 5_000_000_123, leafletText: 'Secret text' }]);
  const urls = [`/products/${id}`, '/catalogue/delta', '/catalogue/prices', '/catalogue/leaflets'];
  const read = (as) => Promise.all(urls.map((url) => call('GET', url, { as })));

  const unpaid = [
    undefined,
    await addUser(),
    await addUser({ paidUntil: daysFromNow(-1) }),
    await addUser({ role: 'moderator' }),
  ];
  for (const reader of unpaid) {
    assert.doesNotMatch(JSON.stringify(await read(reader)), /5000000123|Secret text|"price"|"leafletText"/);
  }

  const [product, , prices] = await read(await addUser({ paidUntil: daysFromNow(1) }));
  assert.deepEqual([product.body.price, product.body.leafletText], [5_000_000_123, 'Secret text']);
  for (const { headers } of [product, prices]) assert.equal(headers['cache-control'], 'private, no-store');
});

test('every edit stamps the modified date, and only a new or confirmed price the price date', async (t) => {
  const { addProducts, editProduct } = await startTestApp(t);
  const [{ id, version }] = await addProducts([{ tradeNameEn: 'Sabamol', price: 500, date: longAgo }]);
  assert.equal((await editProduct(id, { price: 500 })).version, version);

  const fixed = await editProduct(id, { leafletText: 'Fixed' });
  assert.ok(fixed.modifiedAt > longAgo);
  assert.equal(fixed.priceUpdatedAt, longAgo);
  assert.ok((await editProduct(id, {}, { confirmsPrice: true })).priceUpdatedAt > longAgo);
});

test('earlier prices go back to the last change of pack', async (t) => {
  const { call, addProducts, editProduct, addUser } = await startTestApp(t);
  const [{ id }] = await addProducts([{ tradeNameEn: 'Sabamol', pack: '10', price: 100, date: longAgo }]);
  await editProduct(id, { pack: '20', price: 200 }, { date: '2021-01-01T00:00:00.000Z' });
  await editProduct(id, { price: 250 });

  const { body } = await call('GET', `/products/${id}`, { as: await addUser({ paidUntil: daysFromNow(1) }) });
  assert.deepEqual(body.priceHistory, [{ price: 200, date: '2021-01-01T00:00:00.000Z' }]);
});

test('simultaneous writers each get versions of their own, and a failed one changes nothing', async (t) => {
  const { db, app } = await startTestApp(t);
  const add = (draft) => draft.saveProduct(null, { tradeNameEn: 'Sabamol' });
  const fail = (draft) => Promise.reject(new Error(add(draft).tradeNameEn));
  await Promise.allSettled(
    [add, add, fail, add, add].map((plan, index) =>
      changeCatalogue(db, { source: 'import', optimistic: index % 2 }, plan),
    ),
  );

  const { products } = await app.catalogue.current();
  assert.deepEqual([...products.keys()], ['1', '2', '3', '4']);
});

test('a page is compressed for those who accept that, and stays small enough for 2G', async (t) => {
  const { call, addProducts, addUser } = await startTestApp(t);
  const noise = () => Array.from({ length: 100 }, () => crypto.randomUUID()).join(' ');
  await addProducts(Array.from({ length: 60 }, () => ({ tradeNameEn: 'Sabamol', leafletText: noise() })));
  const as = await addUser({ paidUntil: daysFromNow(1) });

  const gzipped = await call('GET', '/catalogue/leaflets', { as, headers: { 'accept-encoding': 'gzip' } });
  const plain = await call('GET', '/catalogue/leaflets', { as });
  assert.ok(gzipped.body.length <= 48_000);
  assert.deepEqual(JSON.parse(gunzipSync(gzipped.body)), plain.body);
  assert.equal(plain.body.records.leaflets.count + plain.body.remaining, 60);
});
