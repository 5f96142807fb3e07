import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openMemoryDatabase } from '../database/index.js';
import { seedSample } from '../demo/sample.js';
import { forbidden } from '../http/refusals.js';
import { helpersFor } from './helpers.js';

/**
 * The real server on an in-memory database with the sample in it, on a free loopback port.
 * `fail({ delayMs, offline, forbidden, loseAnswer, only })` makes the API misbehave, for the addresses that match
 * `only` if that is given, until `fail()` ends it. The web app's files are always served.
 */
export async function startStandIn({ sample = true, config } = {}) {
  let failure = {};
  const failureFor = ({ url }) => (url.startsWith('/api/') && (failure.only?.test(url) ?? true) ? failure : {});

  function prepare(app) {
    app.addHook('onRequest', async (request, reply) => {
      const { delayMs, offline, forbidden: refused } = failureFor(request);
      if (delayMs) await sleep(delayMs, null, { ref: false });
      if (refused) throw forbidden();
      if (offline) reply.hijack().raw.destroy();
    });
    app.addHook('onSend', async (request, reply) => {
      if (failureFor(request).loseAnswer) reply.raw.destroy();
    });
  }

  const db = await openMemoryDatabase();
  if (sample) await seedSample(db);
  const app = await buildApp({ db, prepare, config: { ...readConfig({ LOG_LEVEL: 'error' }), demo: true, ...config } });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await db.destroy();
  }

  return { ...helpersFor(app), url, close, fail: (next = {}) => (failure = next) };
}
