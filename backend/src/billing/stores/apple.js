import { findPlan } from '@drug-directory/core/billing';
import { isoOf } from '@drug-directory/core/dates';
import { recordPurchase } from '../entitlement.js';
import { invalidReceipt } from '../refusals.js';
import { readSignedByApple } from './appleSignature.js';

/**
 * A subscription stands as its latest period does, in Apple's latest word on that period. So the refund of an old
 * period ends nothing, and neither does a receipt from before a refund bring anything back.
 */
function statementOf(transaction, statedAt, graceEnd = 0) {
  const { environment, originalTransactionId, purchaseDate, expiresDate, revocationDate } = transaction;
  return {
    store: 'apple',
    reference: `${environment} ${originalTransactionId}`,
    buyerId: transaction.appAccountToken?.toLowerCase(),
    revision: `${isoOf(purchaseDate)} ${isoOf(statedAt)}`,
    endsAt: revocationDate ? null : isoOf(Math.max(expiresDate, graceEnd)),
  };
}

/** Apple signs what it says, so nothing here calls it. */
export function openAppleStore({ db, config, log }) {
  const environments = config.ACCEPT_TEST_PURCHASES ? ['Production', 'Sandbox'] : ['Production'];

  const read = (jws) =>
    readSignedByApple(jws, config.APPLE_ROOT_SHA256).catch((error) => {
      log.info(`An App Store signature was refused: ${error.message}`);
      throw invalidReceipt();
    });

  const isForOurPlan = ({ bundleId, environment, productId, expiresDate }) =>
    bundleId === config.APPLE_BUNDLE_ID && environments.includes(environment) && findPlan(productId) && expiresDate;

  async function claim(receipt, userId) {
    const transaction = await read(receipt);
    if (!isForOurPlan(transaction)) throw invalidReceipt();
    const { signedDate, expiresDate, revocationDate } = transaction;
    // A receipt knows nothing of grace, so one signed after its expiry must not outrank the notification that gave it.
    const statedAt = revocationDate ? signedDate : Math.min(signedDate, expiresDate);
    return recordPurchase(db, statementOf(transaction, statedAt), userId);
  }

  /** Each notification carries its transaction as it then stood, so its type adds nothing. */
  async function hear(signedPayload) {
    const { data, signedDate } = await read(signedPayload);
    if (!data?.signedTransactionInfo) return;
    const isOurApp = data.environment !== 'Production' || data.appAppleId === config.APPLE_APP_ID;
    if (!isOurApp || data.bundleId !== config.APPLE_BUNDLE_ID) throw invalidReceipt();
    const transaction = await read(data.signedTransactionInfo);
    const renewal = data.signedRenewalInfo ? await read(data.signedRenewalInfo) : {};
    if (!isForOurPlan(transaction)) return;
    await recordPurchase(db, statementOf(transaction, signedDate, renewal.gracePeriodExpiresDate));
  }

  return { claim, hear };
}
