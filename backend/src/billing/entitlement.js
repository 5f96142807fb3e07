import { createHash } from 'node:crypto';
import { inTransaction } from '../database/index.js';

/** A purchase token can be longer than PostgreSQL will index. */
export const purchaseId = (store, reference) =>
  `${store}:${createHash('sha256').update(reference).digest('base64url')}`;

/** Holds a purchase's row until the commit, and makes an empty one if there is none. */
const lockPurchase = (trx, { store, reference }) =>
  trx
    .insertInto('purchases')
    .values({ id: purchaseId(store, reference), store, reference, revision: '' })
    .onConflict((on) => on.column('id').doUpdateSet({ store }))
    .returningAll()
    .executeTakeFirstOrThrow();

/** The only writer of `users.paidUntil`, which spares each request a look at the purchases. */
async function deriveEntitlement(trx, userId) {
  const user = trx.updateTable('users').where('id', '=', userId);
  // Taking the row first makes the next statement see a purchase that another transaction was just writing.
  await user.set({ paidUntil: null }).execute();
  const purchases = trx.selectFrom('purchases').where('userId', '=', userId);
  await user.set({ paidUntil: purchases.select(({ fn }) => fn.max('endsAt').as('endsAt')) }).execute();
}

const existingUserId = async (trx, id) =>
  id ? (await trx.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())?.id : null;

/**
 * Takes in what a store says of a purchase, and returns the purchase's row.
 * - `store` and `reference` name it, and `endsAt` is when its access ends (null for none).
 * - `revision` orders statements, so that a late or replayed one changes nothing. One without it always counts.
 * - `buyerId` is the account that the store was given at the sale. Failing that, the purchase goes to the first
 *   `claimantId`, and stays with that account while it exists.
 */
export const recordPurchase = (db, statement, claimantId = null) =>
  inTransaction(db, async (trx) => {
    const before = await lockPurchase(trx, statement);
    const { revision = before.revision, endsAt, checkAt = null, holdUntil = null } = statement;
    const isNews = !statement.revision || revision > before.revision;
    const buyerId = await existingUserId(trx, statement.buyerId);
    const userId = (isNews ? (buyerId ?? before.userId) : (before.userId ?? buyerId)) ?? claimantId;
    const after = { ...before, userId, ...(isNews && { revision, endsAt, checkAt, holdUntil }) };
    await trx.updateTable('purchases').set(after).where('id', '=', before.id).execute();
    for (const id of new Set([before.userId, userId].filter(Boolean))) await deriveEntitlement(trx, id);
    return after;
  });

/** Gives a user a paid period without a store, or ends it when `until` is null. Their store purchases stay. */
export async function setGrantedPeriod(db, userId, until) {
  const endsAt = until && new Date(until).toISOString();
  await recordPurchase(db, { store: 'granted', reference: userId, buyerId: userId, endsAt });
}

export async function storesOf(db, userId) {
  const rows = await db.selectFrom('purchases').select('store').distinct().where('userId', '=', userId).execute();
  return rows.map(({ store }) => store);
}

/**
 * An outage is not an expiry. A purchase that should renew before `nextCheck`, and whose store cannot say, runs on to
 * its `holdUntil` or until the store answers.
 */
export const holdPurchase = (db, id, nextCheck) =>
  inTransaction(db, async (trx) => {
    const held = await trx
      .updateTable('purchases')
      .set(({ ref }) => ({ endsAt: ref('holdUntil') }))
      .where('id', '=', id)
      .where('endsAt', '<=', nextCheck)
      .whereRef('endsAt', '<', 'holdUntil')
      .returning('userId')
      .executeTakeFirst();
    if (held?.userId) await deriveEntitlement(trx, held.userId);
  });
