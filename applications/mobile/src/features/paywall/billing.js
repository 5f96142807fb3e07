import { api, renewSession, useServerInfo } from '@shared/api';
import { signIn, useSession } from '@shared/session';
import { localBilling } from './localBilling';
import { t } from './translations';

/**
 * The app's billing interface, or null where nothing can be bought. A store's native adapter goes in place of the null.
 * - `listPlans()` gives `[{ id, price }]`, each price as the store words it.
 * - `purchase(planId)` gives `{ store, receipt }`, or null if the user backs out.
 * - `restore()` gives the device's purchases, each like that.
 */
export const useBilling = () => (useServerInfo().demo ? localBilling : null);

/** The new token is what unlocks prices and hides ads. */
const redeem = async (purchase) => signIn((await api.post('/purchases/verify', purchase)).data.token);

/** Resolves to whether a plan was bought. */
export async function buyPlan(billing, planId) {
  const purchase = await billing.purchase(planId);
  if (!purchase) return false;
  await redeem(purchase).catch((error) => {
    // The money is taken by now, and "try again" would read as "pay again".
    throw error.unreachable || error.status === 500 ? new Error(t('notDelivered')) : error;
  });
  return true;
}

/** Resolves to true once the account is paid, and otherwise throws the reason. */
export async function restorePurchases(billing) {
  await renewSession();
  let refusal;
  for (const purchase of (await billing?.restore()) ?? []) {
    await redeem(purchase).catch((error) => {
      if (error.status !== 422) throw error;
      refusal ??= error;
    });
  }
  if (useSession.getState().paid) return true;
  throw refusal ?? new Error(t('nothingToRestore'));
}
