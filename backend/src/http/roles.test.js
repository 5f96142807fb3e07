import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KINDS, PAID_DATA, readRoleTable, startStage } from '../testing/roleTable.js';

const byKind = (statuses) => Object.fromEntries(KINDS.map((kind, column) => [kind, statuses[column]]));
const textOf = (body) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

test('each route answers each kind of user as its row says, and shows paid data to no one else', async (t) => {
  const table = await readRoleTable();
  const { routes, prepare, send } = await startStage(t);

  assert.deepEqual(
    Object.keys(table).filter((route) => !routes.has(route)),
    [],
    'These rows have no route.',
  );

  for (const route of routes.keys()) {
    await t.test(route, async () => {
      const row = table[route];
      assert.ok(row, "The route needs a row in its domain's testing/roles.js.");
      const statuses = [];
      for (const kind of KINDS) {
        const { status, body } = await send(route, await prepare(row, kind));
        statuses.push(status);
        if (kind === 'paid' || row.showsPricesTo?.includes(kind)) continue;
        assert.deepEqual({ kind, leaked: PAID_DATA.exec(textOf(body))?.[0] }, { kind, leaked: undefined });
      }
      assert.deepEqual(byKind(statuses), byKind(row.statuses));
    });
  }
});
