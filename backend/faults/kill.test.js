import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { readHead } from '../src/catalogue/tables.js';
import { COMMAND } from '../src/testing/command.js';
import { startCluster } from './testing/cluster.js';

const KILLS = 50;
const LIST_ROWS = 3000;

async function startImport({ DATA_DIR, DATABASE_URL }, rials) {
  const file = path.join(DATA_DIR, 'list.csv');
  const rows = Array.from({ length: LIST_ROWS }, (unused, index) => `L${index},Tihamol ${index},${rials}`);
  await writeFile(file, ['Code,Trade name,Price', ...rows].join('\n'));
  const env = { ...process.env, DATA_DIR, DATABASE_URL };
  const child = spawn(process.execPath, [COMMAND, 'import', file], { env, stdio: 'ignore' });
  return { kill: () => child.kill('SIGKILL'), succeeded: once(child, 'exit').then(([status]) => status === 0) };
}

/** Raises a product's price one by one until the server is gone. Resolves to the last price that it acknowledged. */
async function writeUntilKilled({ setPrice, storedPrice }, server, product) {
  for (let price = await storedPrice(product); ; price++) {
    const answer = await setPrice(server, product, price + 1).catch(() => null);
    if (!answer) return price;
    assert.equal(answer.status, 200);
  }
}

const listPrices = (db) =>
  db
    .selectFrom('products')
    .select(({ fn }) => ['price', fn.countAll().as('count')])
    .where('code', 'is not', null)
    .groupBy('price')
    .execute();

test(`${KILLS} kills during writes and imports lose no acknowledged write and leave no half import`, async (t) => {
  const cluster = await startCluster(t, 3);
  const { db, settings, products, startServer, storedPrice } = cluster;
  const started = Date.now();
  assert.ok(await (await startImport(settings, 1)).succeeded);
  // The kills are spread around the end of an import, where it writes, however fast this machine is.
  let importMs = Date.now() - started;
  let finishedImports = 0;

  for (const [round, percent] of fc
    .sample(fc.noBias(fc.integer({ min: 70, max: 110 })), { seed: 1, numRuns: KILLS })
    .entries()) {
    const server = await startServer();
    const rials = round + 2;
    const importing = await startImport(settings, rials);
    const writers = products.map((product) => writeUntilKilled(cluster, server, product));
    await sleep((importMs * percent) / 100);
    importing.kill();
    await server.stop('SIGKILL');

    for (const [index, acknowledged] of (await Promise.all(writers)).entries()) {
      assert.ok([acknowledged, acknowledged + 1].includes(await storedPrice(products[index])));
    }
    const prices = await listPrices(db);
    assert.deepEqual(
      prices.map(({ count }) => count),
      [LIST_ROWS],
    );
    const finished = prices[0].price === rials * 100;
    assert.ok(finished || !(await importing.succeeded));
    finishedImports += finished;
    importMs *= finished ? 0.95 : 1.05;
  }

  const { count } = await db.selectFrom('auditEntries').select(db.fn.countAll().as('count')).executeTakeFirstOrThrow();
  assert.equal(count, (await readHead(db)).version);
  t.diagnostic(`${finishedImports} imports had committed before their kill.`);
});
