import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../testing/helpers.js';
import { createRoot, createSigner, fingerprintOf } from './testing/appleSigner.js';
import { DAY_MS, startShop } from './testing/shop.js';

const root = await createRoot();
const { sign, chain } = await createSigner(root);
const APP = { bundleId: 'app.example', appAppleId: 1234, environment: 'Production' };
const SETTINGS = { APPLE_BUNDLE_ID: APP.bundleId, APPLE_APP_ID: 1234, APPLE_ROOT_SHA256: fingerprintOf(root) };

const period = (fields) => ({
  ...APP,
  originalTransactionId: '1000',
  productId: 'paid_monthly',
  purchaseDate: Date.now(),
  expiresDate: Date.now() + 30 * DAY_MS,
  ...fields,
});

const refunded = (transaction) => ({ ...transaction, revocationDate: Date.now() });

async function notification(notificationType, transaction, { renewal = {}, app = APP, signer = sign } = {}) {
  const data = { ...app, signedTransactionInfo: await signer(transaction), signedRenewalInfo: await sign(renewal) };
  return sign({ notificationType, data });
}

async function start(t, config) {
  const shop = await startShop(t, 'apple', { ...SETTINGS, ...config });
  const deliver = async (signedPayload) =>
    (await shop.call('POST', '/purchases/apple-notifications', { body: { signedPayload } })).status;
  async function notify(...content) {
    shop.pass(1000);
    return deliver(await notification(...content));
  }
  return { ...shop, deliver, notify, user: await shop.addUser() };
}

test('a purchase gives prices until it expires, and a renewal brings them back', async (t) => {
  const { user, verify, seesPrice, pass, notify } = await start(t);
  const receipt = await sign(period());
  assert.deepEqual(
    [await seesPrice(user), await verify(user, receipt), await seesPrice(user)],
    [false, 'granted', true],
  );
  pass(31 * DAY_MS);
  assert.deepEqual([await verify(user, receipt), await seesPrice(user)], ['purchase_inactive', false]);
  assert.deepEqual([await notify('DID_RENEW', period()), await seesPrice(user)], [204, true]);
});

test("a forged receipt, or another app's, grants nothing", async (t) => {
  const { user, verify, seesPrice } = await start(t);
  const signedUnder = async (top, flaws) => (await createSigner(top, flaws)).sign(period());
  const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const [header, payload, signature] = (await sign(period())).split('.');
  const { x5c } = JSON.parse(Buffer.from(header, 'base64url'));
  const stranger = await createRoot();
  const receipts = {
    'no JWS': 'paid',
    'a changed payload': [header, encoded(period({ signedDate: Date.now(), expiresDate: 4e12 })), signature].join('.'),
    'no signature': [encoded({ alg: 'none', x5c }), payload, ''].join('.'),
    'another root': await signedUnder(stranger),
    'our root shown over another chain': await signedUnder(stranger, { show: ([a, b]) => [a, b, root] }),
    'our intermediate shown over another leaf': await signedUnder(stranger, { show: ([a]) => [a, chain[1], root] }),
    'our chain shown for another key': await signedUnder(stranger, { show: () => chain }),
    'a short chain': await signedUnder(root, { show: ([a, b]) => [a, b] }),
    'an unmarked leaf': await signedUnder(root, { leaf: { mark: null } }),
    'an unmarked intermediate': await signedUnder(root, { intermediate: { mark: null } }),
    'an intermediate that is no CA': await signedUnder(root, { intermediate: { ca: false } }),
    'an expired leaf': await signedUnder(root, { leaf: { notAfter: '2029-01-01' } }),
    'another app': await sign(period({ bundleId: 'app.other' })),
    'another product': await sign(period({ productId: 'coins' })),
    'the sandbox': await sign(period({ environment: 'Sandbox' })),
  };
  for (const [flaw, receipt] of Object.entries(receipts))
    assert.equal(await verify(user, receipt), 'invalid_receipt', flaw);
  assert.equal(await seesPrice(user), false);
});

test('sandbox purchases count once the operator accepts them', async (t) => {
  const { user, verify } = await start(t, { ACCEPT_TEST_PURCHASES: true });
  assert.equal(await verify(user, await sign(period({ environment: 'Sandbox' }))), 'granted');
});

test('a purchase serves one account: its buyer, or else the first to show it', async (t) => {
  const { user, addUser, verify, seesPrice } = await start(t);
  const other = await addUser();
  const named = await sign(period({ appAccountToken: user.id.toUpperCase() }));
  assert.deepEqual([await verify(other, named), await seesPrice(other)], ['other_account', false]);
  assert.equal(await verify(user, named), 'granted');

  const unnamed = await sign(period({ originalTransactionId: '2000' }));
  const rivals = await Promise.all([addUser(), addUser(), addUser()]);
  const outcomes = await Promise.all(rivals.map((rival) => verify(rival, unnamed)));
  assert.deepEqual(outcomes.sort(), ['granted', 'other_account', 'other_account']);
});

test('a subscription that another account buys anew moves to it, and an old receipt does not take it back', async (t) => {
  const { user, addUser, verify, seesPrice, pass } = await start(t);
  const [first, next] = [await sign(period({ appAccountToken: user.id })), await addUser()];
  await verify(user, first);
  pass(40 * DAY_MS);
  assert.equal(await verify(next, await sign(period({ appAccountToken: next.id }))), 'granted');
  assert.deepEqual([await verify(user, first), await seesPrice(user)], ['other_account', false]);
});

test('after a refund, neither the paid token nor a replay gets a price, even from a new account', async (t) => {
  const { app, user, addUser, call, verify, seesPrice, notify, deliver } = await start(t);
  const bought = period({ appAccountToken: user.id });
  const [receipt, subscribed] = [await sign(bought), await notification('SUBSCRIBED', bought)];
  const { body: paidToken } = await call('POST', '/purchases/verify', { as: user, body: { store: 'apple', receipt } });
  assert.deepEqual([app.jwt.decode(paidToken.token).entitlement, await seesPrice(paidToken)], ['paid', true]);

  await notify('REFUND', refunded(bought));
  await deliver(subscribed);
  assert.deepEqual([await verify(user, receipt), await seesPrice(paidToken)], ['purchase_inactive', false]);
  assert.equal((await call('GET', '/catalogue/prices', { as: paidToken })).status, 403);

  await call('POST', '/account/deletion', { as: user, body: { currentPassword: TEST_PASSWORD } });
  const again = await addUser();
  assert.equal(await verify(again, receipt), 'purchase_inactive');
  await notify('REFUND_REVERSED', bought);
  assert.equal(await seesPrice(again), true);
});

test('a refund that arrives before its receipt, or inside it, still counts', async (t) => {
  const { user, verify, notify } = await start(t);
  const bought = period();
  const receipt = await sign(bought);
  await notify('REFUND', refunded(bought));
  assert.equal(await verify(user, receipt), 'purchase_inactive');
  assert.equal(await verify(user, await sign(refunded(period({ originalTransactionId: '2' })))), 'purchase_inactive');
});

test('the refund of an old period leaves the present one', async (t) => {
  const { user, seesPrice, notify, pass } = await start(t);
  const first = period({ appAccountToken: user.id });
  pass(30 * DAY_MS);
  await notify('DID_RENEW', period({ appAccountToken: user.id }));
  await notify('REFUND', refunded(first));
  assert.equal(await seesPrice(user), true);
});

test('a grace period holds through a restore, and then ends', async (t) => {
  const { user, verify, seesPrice, notify, pass } = await start(t);
  const bought = period({ appAccountToken: user.id });
  pass(30 * DAY_MS);
  await notify('DID_FAIL_TO_RENEW', bought, { renewal: { gracePeriodExpiresDate: Date.now() + 16 * DAY_MS } });
  pass(DAY_MS);
  assert.equal(await verify(user, await sign(bought)), 'granted');
  pass(16 * DAY_MS);
  assert.equal(await seesPrice(user), false);
});

test("a forged notification or another app's changes nothing, and Apple's test is answered", async (t) => {
  const { user, seesPrice, notify, deliver } = await start(t);
  const bought = period({ appAccountToken: user.id });
  const { sign: signer } = await createSigner(await createRoot());
  const data = { ...APP, signedTransactionInfo: await sign(bought) };
  assert.equal(await deliver(await signer({ notificationType: 'SUBSCRIBED', data })), 422);
  assert.equal(await notify('SUBSCRIBED', bought, { signer }), 422);
  assert.equal(await notify('SUBSCRIBED', bought, { app: { ...APP, appAppleId: 9 } }), 422);
  assert.equal(await deliver(await sign({ notificationType: 'TEST', data: APP })), 204);
  assert.equal(await seesPrice(user), false);
});
