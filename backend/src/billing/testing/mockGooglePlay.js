import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE = 'app.example';
const CLIENT = 'billing@example.com';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function servePurchases(api, play, onPoll) {
  api.addHook('onRequest', async ({ headers, url }, reply) => {
    if (play.failWith && url.includes(play.failAt)) return reply.code(play.failWith).send({});
    if (headers.authorization !== `Bearer ${play.accessToken}`) return reply.code(401).send({});
  });
  api.get('/subscriptionsv2/tokens/:token', async ({ params: { token } }, reply) => {
    play.lookups++;
    return play.subscriptions[token] ?? reply.code(404).send({});
  });
  api.post('/subscriptions/paid_monthly/tokens/:action', async ({ params: { action } }, reply) => {
    const [, token] = /^(.+):acknowledge$/.exec(action);
    play.subscriptions[token].acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return reply.code(204).send();
  });
  // One row a page, so that paging is always tried.
  api.get('/voidedpurchases', async ({ query: { type, token = 0 } }) => {
    onPoll();
    const purchaseToken = play.voided[token];
    if (type !== '1' || !purchaseToken) return {};
    return { voidedPurchases: [{ purchaseToken }], tokenPagination: { nextPageToken: String(Number(token) + 1) } };
  });
}

/** Google Play on loopback, with its own key. Calls whose address holds `failAt` answer `failWith` while that is set. */
export async function startMockGooglePlay(t) {
  const play = { subscriptions: {}, voided: [], lookups: 0, accessToken: randomUUID(), failWith: null, failAt: '' };
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );
  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, { issuer: CLIENT, audience: `${url}/token` });
    const isRight =
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    return isRight ? { access_token: play.accessToken } : reply.code(400).send({});
  });
  const prefix = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
  const firstPoll = new Promise((onPoll) =>
    server.register(async (api) => servePurchases(api, play, onPoll), { prefix }),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const folder = await mkdtemp(path.join(tmpdir(), 'drug-directory-test-'));
  const keyFile = path.join(folder, 'key.json');
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  await writeFile(keyFile, JSON.stringify({ client_email: CLIENT, private_key: pem, token_uri: `${url}/token` }));
  t.after(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

  const settings = { GOOGLE_PLAY_API_URL: url, GOOGLE_PLAY_PACKAGE: PACKAGE, GOOGLE_PLAY_KEY_FILE: keyFile };
  return { play, settings, firstPoll };
}
