import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceOf } from '@drug-directory/core/catalogue';
import { startDevice } from '../src/testing/device.js';
import { daysFromNow } from '../src/testing/helpers.js';
import { startCluster } from './testing/cluster.js';

test('a change shows at once in the search and the delta of both servers', async (t) => {
  const { startServer, setPrice, editProduct, products } = await startCluster(t, 1);
  const servers = [await startServer(), await startServer()];
  for (const [index, server] of servers.entries()) {
    const other = servers[1 - index];
    const { version } = (await other.call('GET', '/catalogue/delta')).body;
    await setPrice(server, products[0], 10 + index);
    assert.equal((await other.call('GET', `/catalogue/delta?since=${version}`)).body.records.products.count, 1);
    assert.equal((await other.call('GET', '/search?q=sabamol')).body.results[0].version, version + 1);
  }

  await editProduct(products[0].id, { tradeNameEn: 'Tihamol' });
  for (const server of servers) {
    assert.equal((await server.call('GET', '/search?q=tihamol')).body.results[0].match, 'exact');
  }
});

test('a device that syncs through both servers during simultaneous writers misses nothing', async (t) => {
  const { startServer, setPrice, addUser, products } = await startCluster(t, 240);
  const servers = [await startServer(), await startServer()];
  let calls = 0;
  const balancer = { call: (...call) => servers[calls++ % 2].call(...call) };
  const device = await startDevice(balancer, { user: await addUser({ paidUntil: daysFromNow(1) }) });
  const sync = () => device.sync('directory').then(() => device.sync('prices'));

  // Each product is written once, so that no later write can mend a missed one.
  const waiting = [...products];
  const write = async () => {
    while (waiting.length > 0) assert.equal((await setPrice(balancer, waiting.pop(), 2)).status, 200);
  };
  const writers = Promise.all(Array.from({ length: 8 }, write));
  while (waiting.length > 0) await sync();
  await writers;
  await sync();

  const { catalogue } = device;
  assert.deepEqual(
    products.map(({ id }) => priceOf(catalogue, catalogue.products.get(id))),
    products.map(() => 2),
  );
});
