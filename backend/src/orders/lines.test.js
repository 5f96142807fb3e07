import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_PRICE } from '@drug-directory/core/money';
import { MAX_LINES } from './lines.js';
import { saveLines } from './repository.js';
import { startBuyer } from './testing/buyer.js';

const valuesOf = (order, field) => order.lines.map((line) => line[field]);
const idsOf = (...records) => records.map((record) => record.id);

test('lines are grouped by agent, with subtotals and what the total leaves out', async (t) => {
  const { add, read, syrup, tablet, old, unpriced } = await startBuyer(t);
  await add(syrup);
  await add(tablet, { priority: 'low' });
  await add(old, { qty: '١٢' });
  await add(unpriced, { priority: 'urgent' });
  await add(tablet);

  const order = await read();
  assert.deepEqual(valuesOf(order, 'productId'), idsOf(unpriced, old, tablet, syrup));
  assert.deepEqual(valuesOf(order, 'qty'), [1, 12, 2, 1]);
  assert.deepEqual(order.agents, [
    { agencyId: tablet.agencyId, subtotal: 88_420 },
    { agencyId: syrup.agencyId, subtotal: 125_050 },
  ]);
  assert.deepEqual([order.total, order.unpricedLines, order.staleLines], [213_470, 1, 1]);
});

test('a total beyond 2^53 is sent exactly', async (t) => {
  const { add, read, editProduct, syrup } = await startBuyer(t);
  await editProduct(syrup.id, { price: MAX_PRICE - 1 });
  await add(syrup, { qty: 9999 });
  assert.equal((await read()).total, '99989999999990001');
});

test('a repeated add counts once, also after its line is removed', async (t) => {
  const { add, ask, path, read, syrup } = await startBuyer(t);
  const request = { requestId: randomUUID(), qty: 3 };
  const answers = await Promise.all([add(syrup, request), add(syrup, request)]);
  answers.push(await add(syrup, request));
  for (const { body } of answers) assert.equal(body.qty, 3);
  assert.equal((await add(syrup, { ...request, qty: 4 })).body.code, 'id_used');
  assert.deepEqual(valuesOf(await read(), 'qty'), [3]);

  await ask('DELETE', `${path}/lines/${answers[0].body.id}`);
  assert.equal((await add(syrup, request)).body.code, 'id_used');
  assert.deepEqual((await read()).lines, []);
});

test('simultaneous adds make one line for each product, and lose nothing', async (t) => {
  const { add, read, tablet, old } = await startBuyer(t);
  await Promise.all(Array.from({ length: 16 }, (_, index) => add(index % 2 ? tablet : old, { qty: 2 })));
  const order = await read();
  assert.deepEqual(valuesOf(order, 'qty'), [16, 16]);
  assert.deepEqual(valuesOf(order, 'position'), [0, 1]);
});

test('a refused add changes nothing, and its id can be used again', async (t) => {
  const { add, read, syrup } = await startBuyer(t);
  const requestId = randomUUID();
  await add(syrup, { qty: 9998 });
  const { status, body } = await add(syrup, { requestId, qty: 2 });
  assert.equal(status, 422);
  assert.match(body.message, /9998.*9999/);
  for (const qty of [0, 10_000, 1.5, 'two']) assert.match((await add(syrup, { qty })).body.fields.qty, /1 to 9999/);
  assert.equal((await add({ id: '999' })).body.code, 'unknown_product');
  await add(syrup, { requestId });
  assert.deepEqual(valuesOf(await read(), 'qty'), [9999]);
});

test('a line is moved, changed and marked, and more of it is not yet ordered', async (t) => {
  const { add, ask, path, read, tablet, old, unpriced } = await startBuyer(t);
  await add(tablet);
  await add(old);
  const line = `${path}/lines/${(await add(unpriced)).body.id}`;

  for (let tries = 0; tries < 2; tries++) await ask('PATCH', line, { position: 0 });
  assert.deepEqual(valuesOf(await read(), 'productId'), idsOf(unpriced, tablet, old));
  await ask('PATCH', line, { position: 2 ** 40, qty: 7, ordered: true });
  assert.deepEqual(valuesOf(await read(), 'productId'), idsOf(tablet, old, unpriced));
  assert.equal((await ask('GET', line)).body.ordered, true);
  assert.equal((await ask('PATCH', line, { quantity: 9 })).status, 422);

  const { qty, ordered } = (await add(unpriced)).body;
  assert.deepEqual({ qty, ordered }, { qty: 8, ordered: false });
});

test('a full order takes no new product, but more of one that it has', async (t) => {
  const { add, addProducts, db, read, syrup } = await startBuyer(t);
  const products = await addProducts(Array.from({ length: MAX_LINES }, (_, n) => ({ tradeNameEn: `Item ${n}` })));
  const { body: first } = await add(products[0]);
  const others = products.map(({ id }, position) => ({ ...first, id, productId: id, position }));
  await saveLines(db, others.slice(1));

  assert.equal((await add(syrup)).body.code, 'too_many_lines');
  assert.equal((await add(products[9])).body.qty, 2);
  assert.equal((await read()).lines.length, MAX_LINES);
});
