import { startServerProcess } from '../../src/testing/serverProcess.js';
import { startTestApp } from '../../src/testing/testApp.js';

/**
 * A database with an official and `count` products of their agency, each priced 1.
 * `startServer` starts a server process on it, which ends with the test.
 */
export async function startCluster(t, count) {
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));
  const local = await startTestApp(t);
  const products = await local.addProducts(
    Array.from({ length: count }, (unused, index) => ({ tradeNameEn: `Sabamol ${index}`, agency: 'Saba', price: 1 })),
  );
  const official = await local.addUser({ role: 'official', agencyId: products[0].agencyId });

  async function startServer() {
    servers.push(await startServerProcess(local.settings));
    return servers.at(-1);
  }

  const setPrice = (server, { id }, price) =>
    server.call('PATCH', `/agency/products/${id}`, { as: official, body: { price } });

  async function storedPrice({ id }) {
    return (await local.db.selectFrom('products').select('price').where('id', '=', id).executeTakeFirstOrThrow()).price;
  }

  return { ...local, products, startServer, setPrice, storedPrice };
}
