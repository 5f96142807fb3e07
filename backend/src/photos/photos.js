import { randomUUID } from 'node:crypto';
import { photoIdOf } from '@drug-directory/core/community';
import { aDayAgo, checkDailyLimit } from '../community/limits.js';
import { findInAnySection } from '../community/readPosts.js';
import { idTaken } from '../community/refusals.js';
import { notFound, Refusal } from '../http/refusals.js';
import { reencode } from './reencode.js';

const photoMissing = () =>
  new Refusal(422, 'photo_missing', {
    en: 'A photo was not uploaded by you, has expired, or belongs to another post. Send it again.',
    ar: 'إحدى الصور لم تُرفع من حسابك أو انتهت مهلتها أو تخص منشورًا آخر. أعد إرسالها.',
  });

const removeAbandoned = (db) =>
  db.deleteFrom('photos').where('postId', 'is', null).where('createdAt', '<', aDayAgo()).execute();

/** Keeps an upload until a post takes it, and resolves to its id. A repeated id is stored once. */
export async function savePhoto(db, user, bytes, id = randomUUID()) {
  const findStored = () => db.selectFrom('photos').select('userId').where('id', '=', id).executeTakeFirst();
  await removeAbandoned(db);
  if (!(await findStored())) {
    await checkDailyLimit(db, 'photos', user);
    await db
      .insertInto('photos')
      .values({ id, userId: user.id, jpeg: await reencode(bytes), createdAt: new Date().toISOString() })
      .onConflict((on) => on.column('id').doNothing())
      .execute();
  }
  if ((await findStored())?.userId !== user.id) throw idTaken();
  return id;
}

/** Makes `urls`, which must be the user's own uploads, the post's photos, and deletes those that it had besides. */
export async function attachPhotos(trx, user, postId, urls) {
  const ids = [...new Set(urls.map(photoIdOf))];
  const dropped = trx.deleteFrom('photos').where('postId', '=', postId);
  await dropped.$if(ids.length > 0, (query) => query.where('id', 'not in', ids)).execute();
  if (ids.length === 0) return;
  const attached = await trx
    .updateTable('photos')
    .set({ postId })
    .where('id', 'in', ids)
    .where('userId', '=', user.id)
    .where((eb) => eb('postId', 'is', null).or('postId', '=', postId))
    .returning('id')
    .execute();
  if (attached.length !== ids.length) throw photoMissing();
}

/** A photo is for its uploader and for those who may see its post. */
export async function readPhoto(db, user, id) {
  const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
  if (photo?.userId === user.id) return photo.jpeg;
  if (!photo?.postId) throw notFound();
  await findInAnySection(db, user, photo.postId);
  return photo.jpeg;
}
