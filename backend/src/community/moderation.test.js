import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyFor, startCommunity } from './testing/posts.js';

test('a facility is pending when new and after each edit, and then only its author and staff see it', async (t) => {
  const { call, add, review, listed, author, other, moderator } = await startCommunity(t);
  const { id, status, lat, lng, phone } = await add(author, 'facilities', { status: 'approved' });
  const edit = async (body) => (await call('PATCH', `/facilities/${id}`, { as: author, body })).body;
  const seenBy = () =>
    Promise.all([undefined, other, author, moderator].map(async (as) => (await listed(as, '/facilities')).length));

  assert.deepEqual({ status, lat, lng, phone }, { status: 'pending', lat: null, lng: null, phone: '+967771234567' });
  assert.equal((await edit({ status: 'approved' })).status, 'pending');
  assert.deepEqual(await seenBy(), [0, 0, 1, 1]);
  assert.deepEqual(await listed(moderator, '/staff/facilities'), [id]);

  await review(id, { status: 'approved' });
  assert.equal((await edit({ phone: '0771 234 567' })).status, 'approved');
  assert.deepEqual(await seenBy(), [1, 1, 1, 1]);
  assert.deepEqual(await listed(moderator, '/staff/facilities'), []);

  const moved = await edit({ lat: 12.785496, lng: 45.018654 });
  assert.deepEqual([moved.status, moved.lat, moved.lng], ['pending', 12.785496, 45.018654]);
  await review(id, { status: 'rejected' });
  assert.deepEqual(await seenBy(), [0, 0, 1, 1]);
});

test('an approval does not cover an edit that the moderator has not read', async (t) => {
  const { add, review, author } = await startCommunity(t);
  const { id, updatedAt } = await add(author, 'facilities');
  assert.equal((await review(id, { status: 'approved', updatedAt: '2020-01-01T00:00:00.000Z' })).status, 409);
  assert.equal((await review(id, { status: 'approved', updatedAt })).body.status, 'approved');
});

test('facilities are listed by type, and by city in either language', async (t) => {
  const { call, add, listed, author } = await startCommunity(t);
  const lab = await add(author, 'facilities', { city: 'عدن', type: 'lab' });
  await add(author, 'facilities', { city: 'Ibb', type: 'lab' });
  await add(author, 'facilities', { city: 'Aden', type: 'clinic' });
  assert.deepEqual(await listed(author, '/facilities?city=aden&type=lab'), [lab.id]);
  const body = await bodyFor(call, 'facilities', { lat: 12 });
  assert.equal((await call('POST', '/facilities', { as: author, body })).body.code, 'half_a_location');
});

test('a report counts once for each user, and waits until a moderator settles it', async (t) => {
  const { call, add, hide, listed, author, other, stranger, moderator } = await startCommunity(t);
  const [question, application] = [await add(author, 'questions'), await add(author, 'applications')];
  const report = async (as, { id }) => (await call('PUT', `/post-reports/${id}`, { as })).status;
  for (const as of [other, other, stranger]) assert.equal(await report(as, question), 204);
  assert.equal(await report(author, question), 422);
  assert.equal(await report(stranger, application), 404);
  assert.equal(await report(other, application), 204);

  const { items } = (await call('GET', '/staff/posts', { as: moderator })).body;
  const counts = Object.fromEntries(items.map((post) => [post.section, post.reportCount]));
  assert.deepEqual(counts, { questions: 2, applications: 1 });

  await hide(question.id);
  await hide(application.id, false);
  assert.deepEqual(await listed(moderator, '/staff/posts'), []);
  assert.deepEqual(await listed(moderator, '/staff/posts?state=hidden'), [question.id]);
  assert.deepEqual(await listed(stranger, '/questions'), []);
});

test("blocking takes an author out of the blocker's lists alone, until it is undone", async (t) => {
  const { call, add, listed, author, other, stranger } = await startCommunity(t);
  const { id: jobId } = await add(author, 'jobs');
  const { questionId } = await add(author, 'answers');
  await call('PUT', `/blocks/${author.id}`, { as: other });

  assert.deepEqual(await listed(other, '/jobs'), []);
  assert.deepEqual(await listed(other, `/answers?questionId=${questionId}`), []);
  assert.equal((await call('GET', `/questions/${questionId}`, { as: other })).body.answerCount, 0);
  assert.deepEqual(await listed(stranger, '/jobs'), [jobId]);
  assert.deepEqual((await call('GET', '/blocks', { as: other })).body.items, [
    { id: author.id, displayName: 'Author' },
  ]);

  await call('DELETE', `/blocks/${author.id}`, { as: other });
  assert.deepEqual(await listed(other, '/jobs'), [jobId]);
  assert.equal((await call('PUT', `/blocks/${other.id}`, { as: other })).status, 422);
});
