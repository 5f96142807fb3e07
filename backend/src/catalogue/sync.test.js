import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { priceOf } from '@drug-directory/core/catalogue';
import fc from 'fast-check';
import { addPairs } from '../interactions/testing/pairs.js';
import { createMemoryStore, startDevice } from '../testing/device.js';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';
import { changeCatalogue } from './changeCatalogue.js';

const products = (count, fields) =>
  Array.from({ length: count }, (unused, index) => ({ tradeNameEn: `Brand ${index}`, price: 100 + index, ...fields }));

async function assertEqualsServer(device, server) {
  const catalogue = await server.app.catalogue.current();
  for (const table of ['products', 'scientificNames', 'agencies']) {
    assert.deepEqual(device.catalogue[table], catalogue[table]);
  }
}

const pricesOn = ({ catalogue }) => [...catalogue.products.values()].map((product) => priceOf(catalogue, product));

test('a user who is up to date and then pays gets every price, and keeps none after a refund', async (t) => {
  const server = await startTestApp(t);
  const [first] = await server.addProducts(products(3, { leafletText: 'Take with food.' }));
  const device = await startDevice(server);
  for (const stream of ['directory', 'prices']) await device.sync(stream);
  assert.deepEqual(pricesOn(device), [undefined, undefined, undefined]);

  device.user = await server.addUser({ paidUntil: daysFromNow(30) });
  await device.keepPaidDataFor(device.user.id);
  for (const stream of ['prices', 'leaflets']) await device.sync(stream);
  assert.deepEqual(pricesOn(device), [100, 101, 102]);
  assert.deepEqual(await device.readLeaflet(first), { leafletText: 'Take with food.', current: true });
  assert.deepEqual(pricesOn(await startDevice(server, device)), [100, 101, 102]);

  await device.keepPaidDataFor(null);
  assert.equal(device.catalogue.prices.size, 0);
  assert.doesNotMatch(JSON.stringify([...device.store.entries]), /prices|food/);
});

test("another account finds none of the last one's paid data", async (t) => {
  const server = await startTestApp(t);
  await server.addProducts(products(1));
  const device = await startDevice(server, { user: await server.addUser({ paidUntil: daysFromNow(30) }) });
  await device.sync('prices');

  const next = await startDevice(server, { store: device.store, user: await server.addUser() });
  assert.deepEqual([device.catalogue.prices.size, next.catalogue.prices.size], [1, 0]);
});

test('an old price and an old leaflet never pass for those of a changed product', async (t) => {
  const server = await startTestApp(t);
  const [product] = await server.addProducts(products(1, { pack: '10', leafletText: 'Old.' }));
  const device = await startDevice(server, { user: await server.addUser({ paidUntil: daysFromNow(30) }) });
  for (const stream of ['directory', 'prices', 'leaflets']) await device.sync(stream);

  const changed = await server.editProduct(product.id, { pack: '100', price: 900, leafletText: 'New.' });
  await device.sync('directory');
  assert.deepEqual(pricesOn(device), [undefined]);
  assert.equal((await device.readLeaflet(changed)).current, false);

  for (const stream of ['prices', 'leaflets']) await device.sync(stream);
  assert.deepEqual(pricesOn(device), [900]);
  assert.deepEqual(await device.readLeaflet(changed), { leafletText: 'New.', current: true });
});

test('an app killed after any page of a download ends equal to the server', async (t) => {
  const server = await startTestApp(t, { recordsPerPage: 100 });
  const added = await server.addProducts(products(301));
  for (const pages of [0, 1, 2, 3]) {
    const killed = await startDevice(server);
    killed.pagesLeft = pages;
    await assert.rejects(killed.sync('directory'), /cut/);
    await server.editProduct(added[pages].id, { form: 'Tablet' });

    const device = await startDevice(server, killed);
    assert.deepEqual([device.catalogue.products.size, device.streams.directory.complete], [pages * 100, false]);
    await device.sync('directory');
    assert.deepEqual([device.pagesFetched, device.streams.directory.complete], [4 - pages, true]);
    await assertEqualsServer(device, server);
  }
});

test('a removed record leaves, and one added and removed between two syncs never arrives', async (t) => {
  const server = await startTestApp(t);
  const change = (plan) => changeCatalogue(server.db, { source: 'moderator' }, plan);
  const device = await startDevice(server);
  const seen = await change((draft) => draft.agencies.named({ nameEn: 'Seen' }));
  await device.sync('directory');
  assert.equal(device.catalogue.agencies.size, 1);

  const brief = await change((draft) => draft.agencies.named({ nameEn: 'Brief' }));
  await change((draft) => [seen, brief].forEach(({ id }) => draft.changes.remove('agencies', id)));
  await device.sync('directory');
  assert.equal(device.catalogue.agencies.size, 0);
  assert.equal((await startDevice(server, device)).catalogue.agencies.size, 0);
});

test('30,000 products are all there after a restart without a network', async (t) => {
  const server = await startTestApp(t);
  await server.addProducts(products(30_000));
  const device = await startDevice(server);
  await device.sync('directory');

  const { catalogue, streams } = await startDevice({}, device);
  assert.deepEqual([catalogue.products.size, streams.directory.complete], [30_000, true]);
});

test('a device starts over when the database has another identity', async (t) => {
  const [old, restored] = [await startTestApp(t), await startTestApp(t)];
  await old.addProducts(products(5));
  await restored.addProducts(products(2, { form: 'Syrup' }));
  const { store, sync } = await startDevice(old);
  await sync('directory');

  const device = await startDevice(restored, { store });
  await device.sync('directory');
  await assertEqualsServer(device, restored);
  await assertEqualsServer(await startDevice(restored, { store }), restored);
});

test('a full store still shows the catalogue, and a damaged one downloads it again', async (t) => {
  const server = await startTestApp(t, { recordsPerPage: 2 });
  await server.addProducts(products(5));
  const full = await startDevice(server, { store: Object.assign(createMemoryStore(), { full: true }) });
  await full.sync('directory');
  assert.equal(full.storeFailed, true);
  await assertEqualsServer(full, server);

  for (const damage of [(entries, key) => entries.delete(key), (entries, key) => entries.set(key, '{"rec')]) {
    const { store, sync } = await startDevice(server);
    await sync('directory');
    damage(
      store.entries,
      [...store.entries.keys()].find((key) => key.includes('/page/')),
    );
    const device = await startDevice(server, { store });
    assert.equal(device.streams.directory.complete, false);
    await device.sync('directory');
    await assertEqualsServer(await startDevice(server, { store }), server);
  }
});

test('many small syncs do not pile up in the store', async (t) => {
  const server = await startTestApp(t);
  const [product] = await server.addProducts(products(3));
  const device = await startDevice(server);
  for (let pack = 1; pack <= 60; pack++) {
    await server.editProduct(product.id, { pack: String(pack) });
    await device.sync('directory');
  }
  assert.ok(device.store.entries.size < 20);
  await assertEqualsServer(await startDevice(server, device), server);
});

test('any mix of edits, cuts, restarts and two tabs ends equal to the server', async (t) => {
  const server = await startTestApp(t, { recordsPerPage: 4 });
  const added = await server.addProducts(products(10, { scientificName: 'Paracetamol', agency: 'Saba' }));
  const step = fc.record({ kind: fc.constantFrom('edit', 'sync', 'restart'), tab: fc.nat(1), number: fc.nat(9) });

  const converges = fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
    const store = createMemoryStore();
    const tabs = [await startDevice(server, { store }), await startDevice(server, { store })];
    for (const { kind, tab, number } of steps) {
      if (kind === 'edit') await server.editProduct(added[number].id, { unit: randomUUID() });
      if (kind === 'restart') tabs[tab] = await startDevice(server, { store });
      tabs[tab].pagesLeft = number % 4;
      if (kind === 'sync') await tabs[tab].sync('directory').catch((error) => assert.match(error.message, /cut/));
    }
    for (const device of [await startDevice(server, { store }), ...tabs]) {
      device.pagesLeft = Infinity;
      await device.sync('directory');
      await assertEqualsServer(device, server);
    }
  });
  await fc.assert(converges, { seed: 1, numRuns: 25 });
});

test('interactions are not complete while a later import has only half arrived', async (t) => {
  const server = await startTestApp(t, { recordsPerPage: 1 });
  const device = await startDevice(server);
  await device.load('interactions');
  await device.sync('interactions');
  assert.equal(device.streams.interactions.complete, true);

  await addPairs(server.db, [
    ['Warfarin', 'Aspirin'],
    ['Warfarin', 'Ibuprofen'],
  ]);
  device.pagesLeft = 1;
  await assert.rejects(device.sync('interactions'), /cut/);
  assert.deepEqual([device.catalogue.interactions.size, device.streams.interactions.complete], [1, false]);
});
