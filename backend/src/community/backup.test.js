import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { photoIdOf } from '@drug-directory/core/community';
import { insertRows } from '../database/bulk.js';
import { addPhoto } from '../photos/testing/images.js';
import { runCommand } from '../testing/command.js';
import { startCommunity } from './testing/posts.js';

test('a backup restores photos, and replies that are copied before their post', async (t) => {
  const { db, call, add, settings, author } = await startCommunity(t);
  const url = await addPhoto(call, author);
  const lastId = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
  await add(author, 'questions', { id: lastId, photoUrls: [url] });
  const { id } = await add(author, 'answers', { questionId: lastId });
  const answer = await db.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
  await insertRows(
    db,
    'posts',
    Array.from({ length: 2500 }, (_, index) => ({ ...answer, id: String(index) })),
  );
  const read = () =>
    Promise.all(
      [`/questions/${lastId}`, `/photos/${photoIdOf(url)}`].map(
        async (address) => (await call('GET', address, { as: author })).body,
      ),
    );
  const before = await read();
  assert.equal(before[0].answerCount, 2501);

  async function run(command) {
    const { status, stderr } = await runCommand(settings, [command, path.join(settings.DATA_DIR, 'all.backup')]);
    assert.equal(status, 0, stderr);
  }
  await run('backup');
  await call('DELETE', `/questions/${lastId}`, { as: author });
  await run('restore');
  assert.deepEqual(await read(), before);
});
