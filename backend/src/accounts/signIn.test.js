import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../app.js';
import { helpersFor, TEST_PASSWORD } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';
import { hashPassword } from './passwords.js';
import { setPassword } from './users.js';

const DAY_MS = 86_400_000;

const signIn = ({ call }, login, password) => call('POST', '/auth/sign-in', { body: { login, password } });

async function guess(servers, login, times) {
  const guesses = Array.from({ length: times }, (_, n) => signIn(servers[n % servers.length], login, `guess ${n}`));
  return (await Promise.all(guesses)).map(({ status, body }) => `${status} ${JSON.stringify(body)}`).sort();
}

test('an account takes ten guesses over all servers, and an unknown login answers just the same', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const server = await startTestApp(t);
  const second = await buildApp(server.app);
  t.after(() => second.close());
  const [user, neighbour] = [await server.addUser(), await server.addUser()];

  const answers = await guess([server, helpersFor(second)], user.login, 14);
  assert.equal(answers.map((answer) => answer.slice(0, 3)).join(' '), `${'401 '.repeat(10)}429 429 429 429`);
  assert.deepEqual(await guess([server], 'nobody@example.com', 14), answers);

  assert.equal((await signIn(server, user.login, TEST_PASSWORD)).status, 429);
  assert.equal((await server.call('GET', '/account', { as: user })).status, 200);
  assert.equal((await signIn(server, neighbour.login, TEST_PASSWORD)).status, 200);
  t.mock.timers.tick(15 * 60_000);
  assert.equal((await signIn(server, user.login, TEST_PASSWORD)).status, 200);
});

test('the right password, or a reset, starts the count again', async (t) => {
  const server = await startTestApp(t);
  const { id, login } = await server.addUser();
  await guess([server], login, 9);
  await signIn(server, login, TEST_PASSWORD);
  assert.match((await guess([server], login, 10)).at(-1), /^401/);
  await setPassword(server.db, id, 'a new password');
  assert.equal((await signIn(server, login, 'a new password')).status, 200);
});

test('a flood of passwords is refused past a short queue, and holds up no other call', async (t) => {
  const server = await startTestApp(t);
  const user = await server.addUser();
  let hashed = 0;
  const flood = Array.from({ length: 260 }, () => hashPassword('flood').then(() => hashed++));
  assert.equal((await signIn(server, user.login, TEST_PASSWORD)).body.code, 'too_many_requests');
  // Compressing needs the same worker threads as hashing.
  const { headers } = await server.call('GET', '/openapi.json', { headers: { 'accept-encoding': 'gzip' } });
  assert.deepEqual([headers['content-encoding'], hashed < 250], ['gzip', true]);
  await Promise.all(flood);
  assert.equal((await signIn(server, user.login, TEST_PASSWORD)).status, 200);
});

test('an Arabic password works however the keyboard composes its letters', async (t) => {
  const server = await startTestApp(t);
  const { login } = await server.addUser({ password: 'أدوية الأمل' });
  assert.equal((await signIn(server, login, 'أدوية الأمل'.normalize('NFD'))).status, 200);
});

test('a token lasts 90 days, and one that is renewed lasts on', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { call, addUser } = await startTestApp(t);
  const user = await addUser();
  t.mock.timers.tick(89 * DAY_MS);
  const { body: renewed } = await call('POST', '/auth/renew', { as: user });
  t.mock.timers.tick(2 * DAY_MS);
  assert.equal((await call('GET', '/account', { as: user })).status, 401);
  assert.equal((await call('GET', '/account', { as: renewed })).status, 200);
});
