import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../app.js';
import { daysFromNow } from '../testing/helpers.js';
import { startMockGooglePlay } from './testing/mockGooglePlay.js';
import { DAY_MS, startShop } from './testing/shop.js';

const QUARTER_HOUR_MS = 15 * 60_000;

const subscription = (state, { days = 30, productId = 'paid_monthly', ...fields } = {}) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  lineItems: [{ productId, expiryTime: daysFromNow(days) }],
  ...fields,
});

const isAcknowledged = ({ acknowledgementState }) => acknowledgementState.endsWith('_ACKNOWLEDGED');

async function start(t) {
  const { play, settings, firstPoll } = await startMockGooglePlay(t);
  const shop = await startShop(t, 'google', settings);
  await firstPoll;
  const user = await shop.addUser();

  function buy(token, ...terms) {
    play.subscriptions[token] = subscription(...terms);
    return shop.verify(user, token);
  }

  /** Each server polls as it starts, and ends that round before it stops. */
  async function pollAfter(milliseconds, servers = 1) {
    shop.pass(milliseconds);
    const apps = await Promise.all(Array.from({ length: servers }, () => buildApp(shop.app)));
    await Promise.all(apps.map((app) => app.ready()));
    await Promise.all(apps.map((app) => app.close()));
  }

  return { ...shop, play, user, buy, pollAfter };
}

test('a purchase is acknowledged, follows its renewals, and ends when Google says so', async (t) => {
  const { play, user, buy, seesPrice, pollAfter, pass } = await start(t);
  assert.deepEqual([await buy('one', 'ACTIVE'), await seesPrice(user)], ['granted', true]);
  assert.ok(isAcknowledged(play.subscriptions.one));

  play.subscriptions.one = subscription('CANCELED', { days: 60 });
  await pollAfter(30 * DAY_MS);
  assert.equal(await seesPrice(user), true);
  pass(30 * DAY_MS);
  assert.equal(await seesPrice(user), false);
});

test('only a paid subscription to one of our plans grants, and no other is acknowledged', async (t) => {
  const { play, user, buy, verify, seesPrice } = await start(t);
  for (const state of ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED']) {
    assert.equal(await buy(state, state), 'purchase_inactive', state);
  }
  assert.equal(await buy('coins', 'ACTIVE', { productId: 'coins' }), 'invalid_receipt');
  assert.equal(await buy('trial', 'ACTIVE', { testPurchase: {} }), 'invalid_receipt');
  for (const token of ['from-another-app', '..', 'a/b?c']) assert.equal(await verify(user, token), 'invalid_receipt');
  assert.deepEqual([await seesPrice(user), Object.values(play.subscriptions).some(isAcknowledged)], [false, false]);
});

test("another account's token grants nothing", async (t) => {
  const { user, addUser, buy, verify, seesPrice } = await start(t);
  const buyer = await addUser();
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: buyer.id };
  assert.equal(await buy('named', 'ACTIVE', { externalAccountIdentifiers }), 'other_account');
  assert.deepEqual([await seesPrice(user), await seesPrice(buyer)], [false, true]);

  await buy('unnamed', 'ACTIVE');
  const other = await addUser();
  assert.deepEqual([await verify(other, 'unnamed'), await seesPrice(other)], ['other_account', false]);
});

test('a refund ends access at the next reading of the voided list, and a replay does not undo it', async (t) => {
  const { play, user, buy, verify, seesPrice, pollAfter } = await start(t);
  await buy('one', 'ACTIVE');
  play.subscriptions.one = subscription('EXPIRED');
  play.voided = ['unknown', 'one'];
  await pollAfter(QUARTER_HOUR_MS);
  assert.deepEqual([await seesPrice(user), await verify(user, 'one')], [false, 'purchase_inactive']);
});

test('a replaced token is retired, whatever Google still says of it', async (t) => {
  const { user, buy, verify, pass } = await start(t);
  await buy('old', 'ACTIVE');
  await buy('waiting', 'PENDING', { linkedPurchaseToken: 'old' });
  assert.equal(await verify(user, 'old'), 'granted');
  await buy('new', 'ACTIVE', { linkedPurchaseToken: 'old' });
  pass(1000);
  assert.equal(await verify(user, 'old'), 'purchase_inactive');
});

test('an outage at renewal keeps access for three days, and no longer', async (t) => {
  const { play, user, buy, verify, seesPrice, pollAfter } = await start(t);
  await buy('one', 'ACTIVE');
  for (const [status, days] of [
    [503, 30],
    [403, 1],
    [429, 1],
  ]) {
    play.failWith = status;
    await pollAfter(days * DAY_MS);
    assert.deepEqual([await verify(user, 'one'), await seesPrice(user)], ['store_unavailable', true], String(status));
  }
  await pollAfter(DAY_MS);
  assert.equal(await seesPrice(user), false);

  Object.assign(play, { failWith: null, accessToken: 'renewed', subscriptions: { one: subscription('ACTIVE') } });
  await pollAfter(QUARTER_HOUR_MS);
  assert.equal(await seesPrice(user), true);
});

test('an outage does not lengthen a cancelled subscription, and a dead token ends one', async (t) => {
  const { play, user, buy, seesPrice, pollAfter } = await start(t);
  await buy('cancelled', 'CANCELED');
  play.failWith = 503;
  await pollAfter(30 * DAY_MS);
  assert.equal(await seesPrice(user), false);

  play.failWith = null;
  assert.equal(await buy('dying', 'ACTIVE'), 'granted');
  play.failWith = 410;
  await pollAfter(DAY_MS);
  assert.equal(await seesPrice(user), false);
});

test('a failed acknowledgement does not fail the purchase, and is tried again', async (t) => {
  const { play, buy, pollAfter } = await start(t);
  Object.assign(play, { failWith: 500, failAt: ':acknowledge' });
  assert.deepEqual([await buy('one', 'ACTIVE'), isAcknowledged(play.subscriptions.one)], ['granted', false]);
  play.failWith = null;
  await pollAfter(QUARTER_HOUR_MS);
  assert.ok(isAcknowledged(play.subscriptions.one));
});

test('servers that share a database check each purchase once', async (t) => {
  const { play, buy, pollAfter } = await start(t);
  for (const token of ['a', 'b', 'c', 'd', 'e']) await buy(token, 'ACTIVE');
  play.lookups = 0;
  await pollAfter(DAY_MS, 3);
  assert.equal(play.lookups, 5);
});
