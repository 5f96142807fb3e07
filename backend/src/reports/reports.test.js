import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestApp } from '../testing/testApp.js';

async function start(t) {
  const server = await startTestApp(t);
  const [product] = await server.addProducts([{ tradeNameEn: 'Sabamol', agency: 'Saba Trading' }]);
  const moderator = await server.addUser({ role: 'moderator' });
  const valid = { targetType: 'product', targetId: product.id, field: 'price', comment: 'It costs more now.' };
  return {
    ...server,
    product,
    moderator,
    report: (fields, options) => server.call('POST', '/error-reports', { body: { ...valid, ...fields }, ...options }),
    listed: async (status = 'open') =>
      (await server.call('GET', `/staff/error-reports?status=${status}`, { as: moderator })).body.items,
  };
}

test('a repeated report arrives once, and does not reopen one that was handled', async (t) => {
  const { report, listed, call, moderator, addUser } = await start(t);
  const [id, as] = [randomUUID(), await addUser({ displayName: 'Reporter' })];
  const answers = await Promise.all([report({ id }, { as }), report({ id }, { as })]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 201],
  );
  assert.deepEqual(
    (await listed()).map((item) => [item.id, item.reporterName]),
    [[id, 'Reporter']],
  );

  await call('PATCH', `/staff/error-reports/${id}`, { as: moderator, body: { status: 'fixed' } });
  await report({ id });
  assert.deepEqual([(await listed()).length, (await listed('fixed')).length], [0, 1]);
  const unknown = await call('PATCH', '/staff/error-reports/none', { as: moderator, body: { status: 'fixed' } });
  assert.equal(unknown.status, 404);
});

test('a signed-out reader reports an agency and a missing product', async (t) => {
  const { report, listed, product } = await start(t);
  await report({ targetType: 'agency', targetId: product.agencyId, field: 'phone' });
  await report({ targetType: 'missing', missingName: 'عدنول' });
  const seen = (await listed()).map((item) => [item.targetType, item.targetId, item.missingName, item.reporterName]);
  assert.deepEqual(seen.sort(), [
    ['agency', product.agencyId, null, null],
    ['missing', null, 'عدنول', null],
  ]);
});

test('a report needs 10 to 1000 characters, a target that exists and one of its fields', async (t) => {
  const { report } = await start(t);
  const cases = [
    [{ comment: 'x'.repeat(10) }, 201],
    [{ comment: 'x'.repeat(1000) }, 201],
    [{ comment: `${'x'.repeat(9)}   ` }, 422],
    [{ comment: 'x'.repeat(1001) }, 422],
    [{ field: 'phone' }, 422],
    [{ targetId: 'none' }, 422],
    [{ targetType: 'agency', field: 'name' }, 422],
    [{ targetType: 'missing' }, 422],
  ];
  for (const [fields, status] of cases) assert.equal((await report(fields)).status, status, JSON.stringify(fields));
});

test('one address gets 600 signed-out reports an hour, and its signed-in users keep their own share', async (t) => {
  const { report, addUser } = await start(t);
  const id = randomUUID();
  for (let sent = 0; sent < 600; sent++) assert.equal((await report({ id })).status, 201);
  assert.equal((await report()).status, 429);
  assert.equal((await report({}, { as: await addUser() })).status, 201);
});
