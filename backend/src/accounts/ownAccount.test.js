import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECTION_NAMES, startCommunity } from '../community/testing/posts.js';
import { addPhoto } from '../photos/testing/images.js';
import { daysFromNow, TEST_PASSWORD as currentPassword } from '../testing/helpers.js';
import { startTestApp } from '../testing/testApp.js';

test('a changed password ends the other sign-ins, and a wrong current one ends none', async (t) => {
  const { call, addUser } = await startTestApp(t);
  const as = await addUser();
  const password = 'another password';
  const wrong = await call('POST', '/account/password', { as, body: { currentPassword: 'wrong', password } });
  assert.deepEqual([wrong.status, wrong.body.code], [422, 'wrong_password']);

  const { body: fresh } = await call('POST', '/account/password', { as, body: { currentPassword, password } });
  assert.equal((await call('GET', '/account', { as })).status, 401);
  assert.equal((await call('GET', '/account', { as: fresh })).body.login, as.login);
  assert.equal((await call('POST', '/auth/sign-in', { body: { login: as.login, password } })).status, 200);
});

test('a borrowed phone cannot be used to guess the password', async (t) => {
  const { call, addUser } = await startTestApp(t);
  const as = await addUser();
  const attempt = () => call('POST', '/account/deletion', { as, body: { currentPassword: 'wrong' } });
  await Promise.all(Array.from({ length: 10 }, attempt));
  assert.equal((await attempt()).status, 429);
});

test('renaming changes the name and nothing else', async (t) => {
  const { app, call, addUser } = await startTestApp(t);
  const as = await addUser();
  await call('PATCH', '/account', { as, body: { displayName: ' أمل ', role: 'moderator', paidUntil: daysFromNow(9) } });
  const { displayName, role, entitlement } = app.jwt.decode((await call('POST', '/auth/renew', { as })).body.token);
  assert.deepEqual([displayName, role, entitlement], ['أمل', 'reader', 'free']);
});

test('a deleted account is signed out, and its login is free for a new one', async (t) => {
  const { app, call, addUser } = await startTestApp(t);
  const as = await addUser({ paidUntil: daysFromNow(9) });
  assert.equal((await call('POST', '/account/deletion', { as, body: { currentPassword } })).status, 204);
  assert.equal((await call('GET', '/account', { as })).status, 401);
  const account = { login: as.login, password: currentPassword, displayName: 'Again' };
  const { body } = await call('POST', '/auth/sign-up', { body: account });
  assert.equal(app.jwt.decode(body.token).entitlement, 'free');
});

test("deleting an account takes its posts and photos, and leaves other people's", async (t) => {
  const { db, call, add, author, other } = await startCommunity(t);
  for (const section of SECTION_NAMES) await add(author, section);
  const { id: questionId } = await add(author, 'questions', { photoUrls: [await addPhoto(call, author)] });
  await add(other, 'answers', { questionId });
  await addPhoto(call, author);
  await add(other, 'questions', { photoUrls: [await addPhoto(call, other)] });

  await call('POST', '/account/deletion', { as: author, body: { currentPassword } });
  const ownersOf = async (table) => (await db.selectFrom(table).select('userId').execute()).map((row) => row.userId);
  // Theirs are two questions and a job; their answer went with the question that it answered.
  assert.deepEqual(await ownersOf('posts'), Array(3).fill(other.id));
  assert.deepEqual(await ownersOf('photos'), [other.id]);
});
