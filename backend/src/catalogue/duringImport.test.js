import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../database/index.js';
import { daysFromNow } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';
import { changeCatalogue } from './changeCatalogue.js';

/** Runs `meanwhile` while another connection has written a new price for `product`, and not yet committed. */
async function duringImport(settings, product, meanwhile) {
  const db = await openDatabase(settings);
  const importing = db.transaction().execute(async (trx) => {
    await changeCatalogue(trx, { source: 'import' }, (draft) => draft.saveProduct(product, { price: 200 }));
    await meanwhile();
  });
  await importing.finally(() => db.destroy());
}

test('edits that wait for an import hold up no reader', { timeout: 120_000 }, async (t) => {
  const { settings, call, addProducts, addUser } = await startTestApp(t);
  const [product] = await addProducts([{ tradeNameEn: 'Sabamol', price: 100 }]);
  const as = await addUser({ role: 'moderator' });
  let edits;
  await duringImport(settings, product, async () => {
    edits = Array.from({ length: 30 }, () =>
      call('PATCH', `/staff/products/${product.id}`, { as, body: { price: 5 } }),
    );
    await sleep(300);
    assert.equal((await call('GET', `/products/${product.id}`)).body.version, product.version);
  });
  assert.deepEqual(new Set((await Promise.all(edits)).map(({ status }) => status)), new Set([200]));
});

const onPostgres = { timeout: 120_000, skip: !process.env.TEST_DATABASE_URL && 'SQLite has one writer' };

test('a product can be ordered while an import changes it', onPostgres, async (t) => {
  const { settings, call, addProducts, addUser } = await startTestApp(t);
  const [product] = await addProducts([{ tradeNameEn: 'Sabamol', price: 100 }]);
  const as = await addUser({ paidUntil: daysFromNow(1) });
  const { body: order } = await call('POST', '/orders', { as, body: { title: 'Weekly' } });
  await duringImport(settings, product, async () => {
    const { body } = await call('POST', `/orders/${order.id}/lines`, { as, body: { productId: product.id } });
    assert.equal(body.price, 100);
  });
});
