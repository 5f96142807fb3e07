import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setGrantedPeriod } from '../billing/entitlement.js';
import { insertRows } from '../database/bulk.js';
import { daysFromNow } from '../testing/helpers.js';
import { MAX_ORDERS } from './orders.js';
import { startBuyer } from './testing/buyer.js';

const readsOf = (path, line) => [path, `${path}/lines`, `${path}/lines/${line.id}`].map((url) => ['GET', url]);
const lineWritesOf = (path, line) => [
  ['POST', `${path}/lines`, { productId: line.productId }],
  ['PATCH', `${path}/lines/${line.id}`, { qty: 5 }],
  ['DELETE', `${path}/lines/${line.id}`],
];
const writesOf = (path, line) => [
  ...lineWritesOf(path, line),
  ['PATCH', path, { title: 'Changed' }],
  ['POST', `${path}/duplicate`],
  ['DELETE', path],
];

test("another user's order cannot be seen or changed, even by a moderator", async (t) => {
  const { add, addUser, call, path, read, syrup } = await startBuyer(t);
  const { body: line } = await add(syrup);
  const before = await read();
  const as = await addUser({ role: 'moderator', paidUntil: daysFromNow(1) });
  assert.deepEqual((await call('GET', '/orders', { as })).body.orders, []);
  assert.equal((await call('POST', '/orders', { as, body: { id: before.id, title: before.title } })).status, 409);

  const own = `/orders/${(await call('POST', '/orders', { as, body: { title: 'Own' } })).body.id}`;
  const throughOwnOrder = lineWritesOf(own, line).slice(1);
  for (const [method, url, body] of [...readsOf(path, line), ...writesOf(path, line), ...throughOwnOrder]) {
    assert.equal((await call(method, url, { as, body })).status, 404, `${method} ${url}`);
  }
  assert.deepEqual(await read(), before);
});

test('after the plan ends, orders stay, read-only and without prices', async (t) => {
  const { add, ask, buyer, db, path, read, syrup } = await startBuyer(t);
  const { body: line } = await add(syrup);
  const before = await read();

  await setGrantedPeriod(db, buyer.id, daysFromNow(-1));
  for (const request of [['GET', '/orders'], ...readsOf(path, line)]) {
    const { status, body } = await ask(...request);
    assert.equal(status, 200);
    assert.doesNotMatch(JSON.stringify(body), /"(price|subtotal|total)"/);
  }
  for (const request of [['POST', '/orders', { title: 'New' }], ...writesOf(path, line)]) {
    assert.equal((await ask(...request)).body.code, 'paid_only');
  }

  await setGrantedPeriod(db, buyer.id, daysFromNow(1));
  assert.deepEqual(await read(), before);
});

test('a closed order is fixed, and its copy is a draft with nothing ordered', async (t) => {
  const { add, ask, path, syrup } = await startBuyer(t);
  const { body: line } = await add(syrup, { qty: 4, priority: 'urgent' });
  await ask('PATCH', path, { status: 'sent' });
  assert.equal((await ask('PATCH', `${path}/lines/${line.id}`, { ordered: true })).status, 200);
  await ask('PATCH', path, { status: 'closed' });
  for (const request of [['PATCH', path, { status: 'draft' }], ...lineWritesOf(path, line)]) {
    assert.equal((await ask(...request)).body.code, 'order_closed');
  }

  const request = ['POST', `${path}/duplicate`, { id: randomUUID() }];
  const [{ body: copy }, { body: retried }] = await Promise.all([ask(...request), ask(...request)]);
  assert.deepEqual(retried, copy);
  assert.deepEqual(copy.lines, [{ ...line, id: copy.lines[0].id, orderId: copy.id }]);

  await ask('DELETE', path);
  const { orders } = (await ask('GET', '/orders')).body;
  assert.deepEqual(
    orders.map(({ title, status, lineCount }) => [title, status, lineCount]),
    [['Weekly', 'draft', 1]],
  );
});

test('a draft follows a change of agent, and a sent order keeps the agent that it went to', async (t) => {
  const { add, ask, editProduct, path, read, syrup, tablet } = await startBuyer(t);
  await add(syrup);
  await editProduct(syrup.id, { agencyId: tablet.agencyId });
  assert.equal((await read()).lines[0].agencyId, tablet.agencyId);
  await ask('PATCH', path, { status: 'sent' });
  await editProduct(syrup.id, { agencyId: syrup.agencyId, active: false });
  assert.equal((await read()).lines[0].agencyId, tablet.agencyId);
});

test('an account keeps a limited number of orders, which go with it', async (t) => {
  const { add, ask, buyer, db, syrup } = await startBuyer(t);
  await add(syrup, { requestId: randomUUID() });
  const old = { userId: buyer.id, title: 'Old', status: 'closed', createdAt: daysFromNow(-9) };
  await insertRows(
    db,
    'orders',
    Array.from({ length: MAX_ORDERS - 1 }, () => ({ ...old, id: randomUUID() })),
  );
  assert.equal((await ask('POST', '/orders', { title: ' \u200f ' })).body.code, 'invalid');
  assert.equal((await ask('POST', '/orders', { title: 'One more' })).body.code, 'too_many_orders');
  assert.equal((await ask('GET', '/orders')).body.orders.length, MAX_ORDERS);

  await db.deleteFrom('users').execute();
  for (const table of ['orders', 'orderLines', 'orderAdds']) {
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
  }
});
