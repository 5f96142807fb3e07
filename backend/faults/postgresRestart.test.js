import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { startCluster } from './testing/cluster.js';

const restart = process.env.TEST_DATABASE_RESTART;
const options = { skip: !restart && 'TEST_DATABASE_RESTART names no command', timeout: 120_000 };

test('the server outlives a restart of PostgreSQL under load, and loses no acknowledged write', options, async (t) => {
  const { startServer, setPrice, storedPrice, products } = await startCluster(t, 6);
  const server = await startServer();
  let restarted = false;
  let failures = 0;

  async function write(product) {
    let acknowledged = 1;
    for (let writtenSince = 0; writtenSince < 5 && !t.signal.aborted;) {
      const { status, body } = await setPrice(server, product, acknowledged + 1);
      if (status === 200) [acknowledged, writtenSince] = [acknowledged + 1, writtenSince + restarted];
      else await sleep(20, failures++).then(() => assert.equal(body.code, 'server_fault'));
    }
    return acknowledged;
  }

  const writers = Promise.all(products.map(write));
  await sleep(300);
  await promisify(exec)(restart);
  restarted = true;

  const acknowledged = await writers;
  assert.deepEqual(await Promise.all(products.map(storedPrice)), acknowledged);
  assert.ok(failures > 0);
  assert.equal((await server.call('GET', '/health')).status, 200);
});
