import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bodyFor, SECTION_NAMES, startCommunity } from './testing/posts.js';

test('every kind of post', async (t) => {
  const { call, add, review, hide, author, other, moderator } = await startCommunity(t);

  for (const section of SECTION_NAMES) {
    async function addSeenByOther() {
      const post = await add(author, section);
      if (section === 'facilities') await review(post.id, { status: 'approved' });
      return { ...post, url: `/${section}/${post.id}` };
    }

    await t.test(`${section}: only the author edits or deletes`, async () => {
      const { url } = await addSeenByOther();
      const refusedToModerator = section === 'applications' ? 404 : 403;
      for (const [method, body] of [['PATCH', {}], ['DELETE']]) {
        assert.equal((await call(method, url, { as: other, body })).body.code, 'not_owner');
        assert.equal((await call(method, url, { as: moderator, body })).status, refusedToModerator);
      }
      assert.equal((await call('DELETE', url, { as: author })).status, 204);
      assert.equal((await call('GET', url, { as: author })).status, 404);
    });

    await t.test(`${section}: a hidden post stays with its author, who cannot unhide it`, async () => {
      const { id, url } = await addSeenByOther();
      await hide(id);
      assert.equal((await call('PATCH', url, { as: author, body: { hidden: false } })).body.hidden, true);
      assert.equal((await call('GET', url, { as: other })).status, 404);
      await hide(id, false);
      assert.equal((await call('GET', url, { as: other })).status, 200);
    });

    await t.test(`${section}: a repeated submit posts once, and its id serves no one else`, async () => {
      const body = await bodyFor(call, section, { other, id: randomUUID() });
      const answers = await Promise.all([1, 2, 3].map(() => call('POST', `/${section}`, { as: author, body })));
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
      assert.deepEqual(answers[1].body, answers[0].body);
      assert.equal((await call('POST', `/${section}`, { as: moderator, body })).body.code, 'id_taken');
    });

    await t.test(`${section}: names the author and never the login`, async () => {
      const { body } = await call('GET', (await addSeenByOther()).url, { as: other });
      assert.equal(body.authorName, 'Author');
      assert.doesNotMatch(JSON.stringify(body), /@example\.com/);
    });
  }
});

test('text is 10 to 2000 characters, and markup stays text', async (t) => {
  const { call, author } = await startCommunity(t);
  const ask = (text) => call('POST', '/questions', { as: author, body: { text } });
  for (const text of ['too short', `  ${'x'.repeat(9)}  `, 'x'.repeat(2001)]) {
    assert.match((await ask(text)).body.fields.text, /at (least 10|most 2000) characters/);
  }
  for (const text of ['x'.repeat(10), 'س'.repeat(2000), `<script>alert(1)</script>'); drop table posts; --`]) {
    const { body, headers } = await call('GET', `/questions/${(await ask(text)).body.id}`);
    assert.equal(body.text, text);
    assert.match(headers['content-type'], /^application\/json/);
  }
});

test('a question is open, answered while it has an answer, and closed by its author', async (t) => {
  const { call, add, hide, listed, author, other } = await startCommunity(t);
  const { id: questionId, status } = await add(author, 'questions');
  const read = async () => (await call('GET', `/questions/${questionId}`)).body;
  assert.equal(status, 'open');

  const answer = await add(other, 'answers', { questionId });
  assert.deepEqual([(await read()).status, (await read()).answerCount], ['answered', 1]);
  assert.deepEqual(await listed(undefined, `/answers?questionId=${questionId}`), [answer.id]);
  await hide(answer.id);
  assert.equal((await read()).status, 'open');

  await call('PATCH', `/questions/${questionId}`, { as: author, body: { status: 'closed' } });
  assert.equal((await read()).status, 'closed');
  const late = await call('POST', '/answers', { as: other, body: await bodyFor(call, 'answers', { questionId }) });
  assert.equal(late.body.code, 'closed');
});

test('answers are hidden and deleted with their question', async (t) => {
  const { call, add, hide, listed, author, other, stranger } = await startCommunity(t);
  const { id, questionId } = await add(author, 'answers');
  await hide(questionId);
  assert.deepEqual(await listed(stranger, `/answers?questionId=${questionId}`), []);
  await call('DELETE', `/questions/${questionId}`, { as: other });
  assert.equal((await call('GET', `/answers/${id}`, { as: author })).status, 404);
});

test('pages give every question once', async (t) => {
  const { call, add, author } = await startCommunity(t);
  const added = await Promise.all([1, 2, 3].map(() => add(author, 'questions')));
  const { body: first } = await call('GET', '/questions?limit=2');
  const { body: second } = await call('GET', `/questions?limit=2&cursor=${first.nextCursor}`);
  const idsOf = (posts) => posts.map(({ id }) => id).sort();
  assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(added));
  assert.equal(second.nextCursor, null);
});

test('an applicant sees their own application and the poster sees all', async (t) => {
  const { call, add, listed, author, other, stranger, moderator } = await startCommunity(t);
  const { id, jobId, jobTitle } = await add(author, 'applications');
  const second = await add(stranger, 'applications', { jobId });
  const toJob = `/applications?jobId=${jobId}`;
  assert.equal(jobTitle, 'Night pharmacist');
  assert.deepEqual((await listed(other, toJob)).sort(), [id, second.id].sort());
  assert.deepEqual(await listed(author, toJob), [id]);
  assert.deepEqual(await listed(author, '/applications'), [id]);
  assert.deepEqual(await listed(moderator, toJob), []);
  assert.equal((await call('GET', `/applications/${id}`, { as: stranger })).status, 404);
});

test("an application goes once, to another user's open vacancy", async (t) => {
  const { call, add, author, other, stranger } = await startCommunity(t);
  const apply = async (as, jobId) =>
    (await call('POST', '/applications', { as, body: await bodyFor(call, 'applications', { jobId }) })).body.code;
  const { id: questionId } = await add(other, 'questions');
  const { jobId } = await add(author, 'applications');
  assert.equal(await apply(author, jobId), 'already_applied');
  assert.equal(await apply(other, jobId), 'not_a_vacancy');
  assert.equal(await apply(author, (await add(other, 'jobs', { kind: 'seeking' })).id), 'not_a_vacancy');
  assert.equal(await apply(author, questionId), 'not_found');
  await call('PATCH', `/jobs/${jobId}`, { as: other, body: { status: 'closed' } });
  assert.equal(await apply(stranger, jobId), 'closed');
});

test("one user's limits of rate do not stop another", async (t) => {
  const { db, call, add, author, other } = await startCommunity(t);
  const ask = async (as) => call('POST', '/questions', { as, body: await bodyFor(call, 'questions') });
  const first = await db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', (await add(author, 'questions')).id)
    .execute();
  await db
    .insertInto('posts')
    .values(Array.from({ length: 199 }, () => ({ ...first[0], id: randomUUID() })))
    .execute();
  assert.match((await ask(author)).body.message, /200 posts in 24 hours/);
  const burst = await Promise.all(Array.from({ length: 125 }, () => ask(author)));
  assert.ok(burst.some(({ body }) => body.code === 'too_many_requests'));
  assert.equal((await ask(other)).status, 201);
});
