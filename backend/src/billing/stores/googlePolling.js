import { isoOf } from '@drug-directory/core/dates';
import { DAY_MS } from '@drug-directory/core/days';
import { takeAttempt } from '../../accounts/attempts.js';
import { holdPurchase } from '../entitlement.js';
import { RETRY_MS } from './google.js';

const POLL_EVERY_MS = 60_000;
const CHECKS_AT_ONCE = 10;

/** Moving the next check ahead is what takes a purchase, so that only one of several server processes gets it. */
function takeDuePurchases(db) {
  const isDue = (column) => column('checkAt', '<=', isoOf(Date.now())).and('userId', 'is not', null);
  const due = db.selectFrom('purchases').select('id').where(isDue).orderBy('checkAt').limit(CHECKS_AT_ONCE);
  return db
    .updateTable('purchases')
    .set({ checkAt: isoOf(Date.now() + RETRY_MS) })
    .where('id', 'in', due)
    .where(isDue)
    .returningAll()
    .execute();
}

/** Follows renewals and refunds while the server runs, from its start. */
export function pollGooglePlay(app, google) {
  const { db, log } = app;
  let timer;
  let running = null;
  let stopped = false;

  /** The daily check would find these refunds too, but later. One process reads the list every 15 minutes. */
  async function noteRefunds() {
    if (!(await takeAttempt(db, 'voided purchases', 1))) return;
    for await (const token of google.voidedTokensSince(Date.now() - DAY_MS)) await google.checkBy(token, Date.now());
  }

  async function check(purchase) {
    try {
      await google.refresh(purchase.reference);
    } catch (error) {
      log.warn(`A purchase could not be checked: ${error.message}`);
      await holdPurchase(db, purchase.id, isoOf(Date.now() + RETRY_MS));
    }
  }

  async function poll() {
    await noteRefunds().catch((error) => log.warn(`Refunds could not be read: ${error.message}`));
    let due;
    do {
      due = await takeDuePurchases(db);
      await Promise.all(due.map(check));
    } while (due.length > 0 && !stopped);
  }

  function start() {
    running ??= poll()
      .catch((error) => log.error(error))
      .finally(() => (running = null));
  }

  app.addHook('onReady', async () => {
    timer = setInterval(start, POLL_EVERY_MS).unref();
    start();
  });
  app.addHook('preClose', async () => {
    stopped = true;
    clearInterval(timer);
    await running;
  });
}
