import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand } from '../testing/command.js';
import { startTestApp } from '../testing/testApp.js';

const account = { login: '0771 234 567', password: 'long enough', displayName: 'Reader' };

test('a phone number signs in however it is typed', async (t) => {
  const { call } = await startTestApp(t);
  await call('POST', '/auth/sign-up', { body: account });
  for (const login of ['+967771234567', '٧٧١٢٣٤٥٦٧', '00967-771-234-567']) {
    const { body } = await call('POST', '/auth/sign-in', { body: { login, password: account.password } });
    assert.equal((await call('POST', '/auth/renew', { as: body })).status, 200);
  }
  assert.equal((await call('POST', '/auth/sign-up', { body: account })).body.code, 'login_taken');
});

test('signing up cannot choose a role or a plan', async (t) => {
  const { app, call } = await startTestApp(t);
  const { body } = await call('POST', '/auth/sign-up', {
    body: { ...account, role: 'moderator', paidUntil: '2099-01-01' },
  });
  const { role, entitlement } = app.jwt.decode(body.token);
  assert.deepEqual([role, entitlement], ['reader', 'free']);
});

test('invalid input is a 422 that names the field in the language asked for', async (t) => {
  const { call } = await startTestApp(t);
  const request = { body: { ...account, password: 'short' }, headers: { 'accept-language': 'ar-YE,en;q=0.5' } };
  const { status, body } = await call('POST', '/auth/sign-up', request);
  assert.deepEqual([status, body.fields], [422, { password: 'اكتب 8 أحرف على الأقل.' }]);
});

test('a forged token is refused, also where none is needed', async (t) => {
  const { call, addUser } = await startTestApp(t);
  const { token } = await addUser();
  assert.equal((await call('GET', '/catalogue/delta', { as: { token: `${token.slice(0, -4)}AAAA` } })).status, 401);
});

test('`user add` makes an account with its role, agency and paid period', async (t) => {
  const { app, call, settings } = await startTestApp(t);
  const options = ['--role', 'official', '--agency', 'Saba Trading', '--paid-until', '2099-03-05'];
  const added = await runCommand(settings, ['user', 'add', 'Rep@Example.com', ...options], { input: 'long enough\n' });
  assert.equal(added.status, 0, added.stderr);

  const { body } = await call('POST', '/auth/sign-in', { body: { login: 'rep@example.com', password: 'long enough' } });
  const { role, agencyId, entitlementExpires } = app.jwt.decode(body.token);
  assert.deepEqual([role, entitlementExpires], ['official', '2099-03-05T20:59:59.999Z']);
  assert.equal((await app.catalogue.current()).agencies.get(agencyId).nameEn, 'Saba Trading');

  const again = await runCommand(settings, ['user', 'add', 'rep@example.com'], { input: 'long enough' });
  assert.deepEqual([again.status, /exists already/.test(again.stderr)], [1, true]);
});
