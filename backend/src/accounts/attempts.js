import { createHash } from 'node:crypto';
import { Refusal } from '../http/refusals.js';

const WINDOW_MS = 15 * 60_000;

// A login that was only mistyped is not kept in the clear.
const idOf = (key) => createHash('sha256').update(key).digest('base64url');

export const tooManyAttempts = () =>
  new Refusal(429, 'too_many_attempts', {
    en: 'Too many attempts. Try again in 15 minutes.',
    ar: 'المحاولات كثيرة. حاول مجددًا بعد 15 دقيقة.',
  });

/**
 * Counts an attempt at `key`, and says whether it is one of the first `limit` in 15 minutes. One statement checks and
 * counts, so that parallel requests and other server processes cannot slip past the limit.
 */
export async function takeAttempt(db, key, limit) {
  await db.deleteFrom('attempts').where('forgetAt', '<=', new Date().toISOString()).execute();
  const counted = await db
    .insertInto('attempts')
    .values({ id: idOf(key), count: 1, forgetAt: new Date(Date.now() + WINDOW_MS).toISOString() })
    .onConflict((on) =>
      on
        .column('id')
        .doUpdateSet((column) => ({ count: column('attempts.count', '+', 1) }))
        .where('attempts.count', '<', limit),
    )
    .returning('id')
    .executeTakeFirst();
  return Boolean(counted);
}

export const forgetAttempts = (db, key) => db.deleteFrom('attempts').where('id', '=', idOf(key)).execute();
