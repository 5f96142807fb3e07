import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { faultsFor } from '../testing/malformed.js';
import { KINDS, readRoleTable, startStage } from '../testing/roleTable.js';

// A seeded sample keeps the test quick. FAULTS_PER_ROUTE=1000 sends them all.
const FAULTS_PER_ROUTE = Number(process.env.FAULTS_PER_ROUTE ?? 30);

function sampleOf(faults, seed) {
  const length = Math.min(faults.length, FAULTS_PER_ROUTE);
  return fc.sample(fc.subarray(faults, { minLength: length, maxLength: length }), { seed, numRuns: 1 })[0];
}

/** The kind of user whose call gets furthest. */
const ableKindOf = ({ statuses }) =>
  KINDS[statuses.lastIndexOf(Math.min(...statuses.filter((status) => status !== 401 && status !== 403)))];

test('no route fails on malformed input, or on a request that comes twice at once', async (t) => {
  const table = await readRoleTable();
  const { routes, prepare, send } = await startStage(t);

  for (const [seed, [route, operation]] of [...routes].entries()) {
    await t.test(route, async () => {
      const prepareValid = () => prepare(table[route], ableKindOf(table[route]));
      const [method] = route.split(' ');
      const failures = [];

      let valid = await prepareValid();
      for (const { name, apply } of sampleOf(faultsFor(method, operation), seed)) {
        const { status, body } = await send(route, apply(valid));
        if (status >= 500 || (status >= 400 && !(body.code && body.message))) failures.push(`${status} ${name}`);
        // A request that took effect, or used up a limit, would keep the next from reaching the route's own code.
        if (method !== 'GET' && (status < 400 || status === 429)) valid = await prepareValid();
      }

      for (const { status } of await Promise.all([send(route, valid), send(route, valid)])) {
        if (status >= 500) failures.push(`${status} twice at once`);
      }
      assert.deepEqual(failures, []);
    });
  }
});
