import { isoOf } from '@drug-directory/core/dates';
import { DAY_MS } from '@drug-directory/core/days';
import { dailyLimit } from './refusals.js';

const WRITES_PER_MINUTE = 60;
const ROWS_PER_DAY = { posts: 200, photos: 60 };

export const aDayAgo = () => isoOf(Date.now() - DAY_MS);

/** The config of a route that users write through. It counts by account, since a whole carrier shares an address. */
export const USER_WRITE = {
  access: 'signedIn',
  rateLimit: { max: WRITES_PER_MINUTE, timeWindow: 60_000, keyGenerator: (request) => request.user.id },
};

export async function checkDailyLimit(db, table, user) {
  const { added } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('added'))
    .where('userId', '=', user.id)
    .where('createdAt', '>', aDayAgo())
    .executeTakeFirstOrThrow();
  if (added >= ROWS_PER_DAY[table]) throw dailyLimit(table, ROWS_PER_DAY[table]);
}
