import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../app.js';
import { daysFromNow } from '../testing/helpers.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { startTestApp } from '../testing/testApp.js';
import { setGrantedPeriod } from './entitlement.js';
import { DAY_MS, startShop } from './testing/shop.js';

const RECEIPT = 'paid_monthly:1';

test('`serve` takes no local receipt, and no store that is not configured', async (t) => {
  const { call, addUser, settings } = await startTestApp(t);
  const as = await addUser();
  const served = await startServerProcess({ ...settings, demo: 'true' });
  const verify = async (store) =>
    (await served.call('POST', '/purchases/verify', { as, body: { store, receipt: RECEIPT } })).body.code;
  const codes = await Promise.all(['local', 'apple', 'google'].map(verify)).finally(() => served.stop());
  assert.deepEqual(codes, Array(3).fill('store_not_accepted'));
  assert.equal((await call('GET', '/catalogue/prices', { as })).status, 403);
});

test("the demo's receipt pays one account for one period, however often it is shown", async (t) => {
  const { addUser, verify, seesPrice, pass } = await startShop(t, 'local', { demo: true });
  const [user, other] = [await addUser(), await addUser()];
  assert.equal(await verify(user, 'paid_forever:1'), 'invalid_receipt');
  assert.deepEqual([await verify(user, RECEIPT), await verify(other, RECEIPT)], ['granted', 'other_account']);
  pass(20 * DAY_MS);
  assert.equal(await verify(user, RECEIPT), 'granted');
  pass(12 * DAY_MS);
  assert.deepEqual([await verify(user, RECEIPT), await seesPrice(user)], ['purchase_inactive', false]);
});

test('a granted period and a purchase each hold when the other ends', async (t) => {
  const { db, addUser, verify, seesPrice, pass } = await startShop(t, 'local', { demo: true });
  const user = await addUser({ paidUntil: daysFromNow(60) });
  await verify(user, RECEIPT);
  await setGrantedPeriod(db, user.id, null);
  assert.equal(await seesPrice(user), true);
  await setGrantedPeriod(db, user.id, daysFromNow(60));
  pass(40 * DAY_MS);
  assert.equal(await seesPrice(user), true);
  await setGrantedPeriod(db, user.id, null);
  assert.equal(await seesPrice(user), false);
});

test("one account cannot use up the stores' quota", async (t) => {
  const { addUser, verify } = await startShop(t, 'local', { demo: true });
  const user = await addUser();
  const outcomes = await Promise.all(Array.from({ length: 61 }, () => verify(user, 'wrong')));
  assert.equal(outcomes.filter((code) => code === 'too_many_attempts').length, 1);
  assert.equal(await verify(await addUser(), RECEIPT), 'granted');
});

test('a store that is half set up stops the start, and the error names the setting', async (t) => {
  const { app, db, settings } = await startTestApp(t);
  const startWith = (more) => buildApp({ db, config: { ...app.config, ...more } });
  await assert.rejects(startWith({ APPLE_BUNDLE_ID: 'app.example' }), /APPLE_BUNDLE_ID and APPLE_APP_ID go together/);
  const google = { GOOGLE_PLAY_PACKAGE: 'app.example', GOOGLE_PLAY_KEY_FILE: `${settings.DATA_DIR}/none.json` };
  await assert.rejects(startWith(google), /GOOGLE_PLAY_KEY_FILE .*ENOENT/);
});
