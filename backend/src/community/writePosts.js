import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { cityKey } from '@drug-directory/core/community';
import { isPostgres } from '../database/index.js';
import { attachPhotos } from '../photos/photos.js';
import { checkDailyLimit } from './limits.js';
import { findPost } from './readPosts.js';
import { alreadyApplied, halfALocation, idTaken, notOwner, postClosed } from './refusals.js';
import { SECTIONS } from './sections.js';

const photoUrlsOf = ({ photoUrls = [], cvPhotoUrl }) => (cvPhotoUrl ? [cvPhotoUrl] : photoUrls);

const columnsOf = ({ photoUrls, ...fields }) => ({
  ...fields,
  ...(photoUrls && { photoUrls: JSON.stringify([...new Set(photoUrls)]) }),
  ...(fields.city && { cityKey: cityKey(fields.city) }),
});

function checkLocation({ lat = null, lng = null }) {
  if ((lat === null) !== (lng === null)) throw halfALocation();
}

/** Makes other writers of this row wait until `trx` ends. SQLite has one writer anyway. */
export async function hold(trx, table, id) {
  if (isPostgres(trx)) await trx.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

async function checkParent(trx, user, parent, id) {
  await hold(trx, 'posts', id);
  const post = await findPost(trx, user, parent.section, id);
  parent.check?.(post, user);
  if (post.status === 'closed' || post.hidden) throw postClosed();
}

/** Resolves to `{ post, created }`. An id that the user has posted before gives that post again, unchanged. */
export function createPost(db, user, section, { id = randomUUID(), ...body }) {
  const { parent, firstStatus = null } = SECTIONS[section];
  const { [parent?.key]: parentId = null, ...fields } = body;
  checkLocation(fields);

  return db.transaction().execute(async (trx) => {
    // A retry can overtake its first attempt on a slow line, so one user's posts go in one at a time.
    await hold(trx, 'users', user.id);
    const earlier = await trx.selectFrom('posts').selectAll().where('id', '=', id).executeTakeFirst();
    if (earlier) {
      if (earlier.userId !== user.id || earlier.section !== section || earlier.parentId !== parentId) throw idTaken();
    } else {
      await checkDailyLimit(trx, 'posts', user);
      if (parent) await checkParent(trx, user, parent, parentId);
      const now = new Date().toISOString();
      const row = { id, section, userId: user.id, parentId, status: firstStatus, createdAt: now, updatedAt: now };
      const inserted = await trx
        .insertInto('posts')
        .values({ ...row, ...columnsOf(fields) })
        .onConflict((on) => on.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!inserted) throw section === 'applications' ? alreadyApplied() : idTaken();
      await attachPhotos(trx, user, id, photoUrlsOf(fields));
    }
    return { post: await findPost(trx, user, section, id), created: !earlier };
  });
}

const asOwner = (db, user, section, id, change) =>
  db.transaction().execute(async (trx) => {
    await hold(trx, 'posts', id);
    const post = await findPost(trx, user, section, id);
    if (post.userId !== user.id) throw notOwner();
    return change(trx, post);
  });

export const editPost = (db, user, section, id, fields) =>
  asOwner(db, user, section, id, async (trx, post) => {
    const edited = { ...post, ...fields };
    if (isDeepStrictEqual(edited, post)) return post;
    checkLocation(edited);
    const { reviewedAfterEdit, firstStatus } = SECTIONS[section];
    const stamps = { updatedAt: new Date().toISOString(), ...(reviewedAfterEdit && { status: firstStatus }) };
    await trx
      .updateTable('posts')
      .set({ ...columnsOf(fields), ...stamps })
      .where('id', '=', id)
      .execute();
    await attachPhotos(trx, user, id, photoUrlsOf(edited));
    return findPost(trx, user, section, id);
  });

/** Its replies, photos and reports go with it. */
export const deletePost = (db, user, section, id) =>
  asOwner(db, user, section, id, (trx) => trx.deleteFrom('posts').where('id', '=', id).execute());
