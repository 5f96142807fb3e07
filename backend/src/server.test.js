import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND, runCommand } from './testing/command.js';
import { startServerProcess } from './testing/serverProcess.js';
import { startTestApp } from './testing/testApp.js';

const account = { login: 'reader@example.com', password: 'a private password', displayName: 'Private Name' };
const sampleAccount = { login: 'moderator@example.com', password: 'sample-password' };

async function serve(t, settings, options) {
  const server = await startServerProcess(settings, options);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

test('a signal lets a running request finish, and the server ends cleanly', async (t) => {
  const server = await serve(t, (await startTestApp(t)).settings);
  const headers = { 'content-type': 'application/json', expect: '100-continue', connection: 'close' };
  const request = http.request(`${server.url}/api/auth/sign-up`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopping = server.stop();
  await sleep(100);

  const [response] = await once(request.end(JSON.stringify(account)), 'response');
  assert.deepEqual([response.resume().statusCode, await stopping], [200, 0]);
});

test('a failure is logged with its route, and without what the user sent', async (t) => {
  const { settings, db } = await startTestApp(t);
  const server = await serve(t, settings);
  await db.schema.alterTable('users').renameTo('gone').execute();
  assert.equal((await server.call('POST', '/auth/sign-up?note=private', { body: account })).status, 500);
  await server.stop();

  assert.match(server.output(), /"route":"\/api\/auth\/sign-up"/);
  assert.doesNotMatch(server.output(), /private|reader@|argon2id/i);
});

test("a moderator's change to a user is logged by ids alone", async (t) => {
  const { settings, addUser } = await startTestApp(t);
  const [as, user] = [await addUser({ role: 'moderator' }), await addUser(account)];
  const server = await serve(t, settings);
  await server.call('PUT', `/staff/users/${user.id}/password`, { as, body: { password: 'a private new one' } });
  await server.stop();

  assert.match(server.output(), new RegExp(`"change":"password","moderatorId":"${as.id}","userId":"${user.id}"`));
  assert.doesNotMatch(server.output(), /private|example\.com|argon2id/i);
});

test("the demo's sample and accounts never reach the operator's server", async (t) => {
  const { settings, call } = await startTestApp(t);
  const demo = await serve(t, { ...settings, HOST: '' }, { command: [process.execPath, COMMAND, 'demo'] });
  const signedIn = await demo.call('POST', '/auth/sign-in', { body: sampleAccount });

  assert.deepEqual([signedIn.status, new URL(demo.url).hostname], [200, '127.0.0.1']);
  for (const list of ['/questions', '/facilities', '/jobs']) {
    const { items } = (await demo.call('GET', list)).body;
    const saysSample = items.map((post) => /Sample|تجريبي/.test(post.text ?? post.name ?? post.title));
    assert.deepEqual([saysSample, (await call('GET', list)).body.items], [[true, true], []]);
  }
  assert.equal((await call('POST', '/auth/sign-in', { body: sampleAccount })).status, 401);
  assert.equal((await call('POST', '/auth/renew', { as: signedIn.body })).status, 401);
  assert.deepEqual((await call('GET', '/catalogue/delta')).body.records, {});
});

test('a forwarded address counts towards the rate limit only from a trusted proxy', async (t) => {
  async function statusesWith(config) {
    const { call } = await startTestApp(t, { RATE_LIMIT_PER_MINUTE: 1, ...config });
    const from = async (address) => (await call('GET', '/info', { headers: { 'x-forwarded-for': address } })).status;
    return [await from('192.0.2.1'), await from('192.0.2.2'), await from('192.0.2.2')];
  }
  assert.deepEqual(await statusesWith({}), [200, 429, 429]);
  assert.deepEqual(await statusesWith({ TRUST_PROXY: '127.0.0.1' }), [200, 200, 429]);
});

test('a wrong setting is named', async () => {
  const { status, stderr } = await runCommand({ PORT: 'eighty' }, ['serve']);
  assert.deepEqual([status, /PORT/.test(stderr)], [1, true]);
});
