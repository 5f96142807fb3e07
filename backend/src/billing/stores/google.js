import { isPaid } from '@drug-directory/core/accounts';
import { findPlan } from '@drug-directory/core/billing';
import { isoOf } from '@drug-directory/core/dates';
import { DAY_MS } from '@drug-directory/core/days';
import { z } from 'zod';
import { Refusal } from '../../http/refusals.js';
import { purchaseId, recordPurchase } from '../entitlement.js';
import { invalidReceipt, storeUnavailable } from '../refusals.js';
import { openGoogleApi } from './googleApi.js';

export const RETRY_MS = 15 * 60_000;
const OUTAGE_ALLOWANCE_MS = 3 * DAY_MS;
// A token goes into a path.
const TOKEN = /^\w[\w.-]*$/;
const RENEWING = ['ACTIVE', 'IN_GRACE_PERIOD'];
const GRANTING = [...RENEWING, 'CANCELED'];
const OVER = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];
// It sorts after every date, so that nothing outranks it.
const RETIRED = 'retired';

// An answer of another shape is an outage, and not a subscription that has ended.
const subscriptionSchema = z.looseObject({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
});

function termsOf(state, expiry, now) {
  if (!GRANTING.includes(state)) return { endsAt: null, checkAt: OVER.includes(state) ? null : isoOf(now + DAY_MS) };
  return {
    endsAt: isoOf(expiry),
    checkAt: isoOf(expiry > now ? Math.min(expiry, now + DAY_MS) : now + RETRY_MS),
    holdUntil: RENEWING.includes(state) ? isoOf(expiry + OUTAGE_ALLOWANCE_MS) : null,
  };
}

export async function openGoogleStore({ db, config, log }) {
  const api = await openGoogleApi(config);
  const record = (reference, terms, userId) => recordPurchase(db, { store: 'google', reference, ...terms }, userId);

  /** Brings a purchase's checks forward to `time`, if it is still followed. */
  const checkBy = (token, time) =>
    db
      .updateTable('purchases')
      .set({ checkAt: isoOf(time) })
      .where('id', '=', purchaseId('google', token))
      .where('checkAt', '>', isoOf(time))
      .execute();

  /** Google refunds a purchase that is not acknowledged in three days, so a failure is soon tried again. */
  const acknowledge = (productId, token) =>
    api.acknowledge(productId, token).catch((error) => {
      log.warn(`A purchase could not be acknowledged: ${error.message}`);
      return checkBy(token, Date.now() + RETRY_MS);
    });

  /** Asks Google how a purchase stands, and records it. */
  async function refresh(token, userId) {
    const askedAt = Date.now();
    const revision = isoOf(askedAt);
    const answer = await api.subscription(token).catch((error) => {
      if (error.status !== 410) throw error;
    });
    if (!answer) return record(token, { revision, endsAt: null }, userId);

    const { subscriptionState, lineItems, linkedPurchaseToken, ...rest } = subscriptionSchema.parse(answer);
    const item = lineItems.find(({ productId }) => findPlan(productId));
    if (!item || (rest.testPurchase && !config.ACCEPT_TEST_PURCHASES)) throw invalidReceipt();
    const buyerId = rest.externalAccountIdentifiers?.obfuscatedExternalAccountId;
    const terms = termsOf(subscriptionState, Date.parse(item.expiryTime), askedAt);
    const purchase = await record(token, { ...terms, revision, buyerId }, userId);
    if (!isPaid(purchase.endsAt)) return purchase;

    if (linkedPurchaseToken) await record(linkedPurchaseToken, { revision: RETIRED, endsAt: null });
    if (rest.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') await acknowledge(item.productId, token);
    return purchase;
  }

  async function claim(token, userId) {
    if (!TOKEN.test(token)) throw invalidReceipt();
    try {
      return await refresh(token, userId);
    } catch (error) {
      if (error instanceof Refusal || [400, 404].includes(error.status)) throw invalidReceipt();
      log.warn(`A purchase could not be verified: ${error.message}`);
      throw storeUnavailable();
    }
  }

  return { claim, refresh, checkBy, voidedTokensSince: api.voidedTokensSince };
}
