import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceOf } from '@drug-directory/core/catalogue';
import { isStale } from '@drug-directory/core/dates';
import { startDevice } from '../testing/device.js';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';

const longAgo = '2020-03-05T00:00:00.000Z';
const written = { scientificName: 'Paracetamol', form: 'Tablet', pack: '20', price: 100_000, date: longAgo };

async function start(t) {
  const server = await startTestApp(t);
  const [own, foreign] = await server.addProducts([
    { ...written, tradeNameEn: 'Sabamol', agency: 'Saba Trading' },
    { ...written, tradeNameEn: 'Tihamol', agency: 'Tihama Medical' },
  ]);
  const official = await server.addUser({ role: 'official', agencyId: own.agencyId });
  const edit = (body, { id } = own) => server.call('PATCH', `/agency/products/${id}`, { as: official, body });
  const audited = () =>
    server.db.selectFrom('auditEntries').selectAll().where('actorId', '=', official.id).orderBy('version').execute();
  return { ...server, own, foreign, official, edit, audited };
}

test("an unpaid official gets their own agency's prices, and edits no other's", async (t) => {
  const { call, own, foreign, official, edit, audited } = await start(t);
  const { body } = await call('GET', '/agency/products', { as: official });
  assert.deepEqual(body.items, [{ id: own.id, version: own.version, price: 100_000 }]);

  const refused = await edit({ price: 1, version: 0 }, foreign);
  assert.deepEqual([refused.status, Object.keys(refused.body)], [403, ['code', 'message']]);
  assert.equal((await edit({ price: 1 }, { id: 'none' })).status, 404);
  assert.deepEqual(await audited(), []);
});

test('each save is dated and audited, and only a new or confirmed price is dated anew', async (t) => {
  const { edit, audited } = await start(t);
  const started = new Date().toISOString();
  for (const fields of [{ pack: '20' }, { pack: '30' }, { form: 'Capsule' }, { leafletText: 'Take with water.' }]) {
    const { body } = await edit(fields);
    assert.deepEqual(body, { ...body, ...fields, price: 100_000, priceUpdatedAt: longAgo });
    assert.ok(body.modifiedAt >= started && isStale(body));
  }
  assert.equal(isStale((await edit({ price: 100_000 })).body), false);
  assert.equal((await edit({ price: 5_000_000 })).body.price, 5_000_000);

  const entries = await audited();
  assert.deepEqual(
    entries.map(({ changes }) => Object.keys(JSON.parse(changes)).join()),
    ['', 'pack', 'form', 'leafletText', 'priceUpdatedAt', 'price,priceUpdatedAt'],
  );
});

test('only the four fields are taken, and only a price above 0', async (t) => {
  const { edit, audited, own, foreign } = await start(t);
  const prices = [0, -1, 1.5, '100', null, 1e14].map((price) => ({ price }));
  const others = [
    {},
    { version: own.version },
    { pack: ' ' },
    { price: 1, agencyId: foreign.agencyId },
    { active: false },
  ];
  for (const body of [...prices, ...others]) assert.equal((await edit(body)).status, 422, JSON.stringify(body));
  assert.deepEqual(await audited(), []);
});

test('an edit over a newer one is refused with the newer values, but a repeat of your own is not', async (t) => {
  const { edit, editProduct, audited, own } = await start(t);
  const newer = await editProduct(own.id, { pack: '10' });
  const refused = await edit({ price: 100_000, version: own.version });
  assert.deepEqual(
    [refused.status, refused.body.current.pack, refused.body.current.version],
    [409, '10', newer.version],
  );

  const saved = await edit({ price: 60_000, version: newer.version });
  assert.deepEqual((await edit({ price: 60_000, version: newer.version })).body, saved.body);
  assert.equal((await audited()).length, 1);

  const racing = await Promise.all([1, 2].map((price) => edit({ price, version: saved.body.version })));
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 409]);
});

test('an edit reaches another device at its next sync', async (t) => {
  const server = await start(t);
  const device = await startDevice(server, { user: await server.addUser({ paidUntil: daysFromNow(1) }) });
  async function shownAfterSync() {
    for (const stream of ['directory', 'prices']) await device.sync(stream);
    const product = device.catalogue.products.get(server.own.id);
    return [product.pack, priceOf(device.catalogue, product)];
  }
  assert.deepEqual(await shownAfterSync(), ['20', 100_000]);
  await server.edit({ pack: '30', price: 140_000 });
  assert.deepEqual(await shownAfterSync(), ['30', 140_000]);
});
