import { setGrantedPeriod } from '@drug-directory/backend/billing/entitlement.js';
import { daysFromNow } from '@drug-directory/backend/testing/helpers.js';
import { button, expect, expectAccessible, shown, signInWithForm, storedText, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const PRICE = '1,250 YER';
const DAY_MS = 86_400_000;

async function addProducts(server) {
  const [{ id }] = await server.addProducts([
    { tradeNameEn: 'Sabadol', price: 125_000, leafletText: 'Take after food.' },
    { tradeNameEn: 'Sabamox', price: 340_000 },
  ]);
  return `/products/${id}`;
}

const expectPaidDataStored = (page) => expect.poll(() => storedText(page)).toMatch(/\b340000\b/);

async function expectNoPaidData(page) {
  await expect(shown(page, PRICE)).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(/\b(125000|340000)\b|after food/);
  expect(await storedText(page)).toContain('Sabamox');
}

async function openAsSubscriber({ page, server, signInAs }) {
  const user = await signInAs(await server.addUser({ paidUntil: daysFromNow(1) }));
  await page.goto(await addProducts(server));
  await expect(shown(page, 'Take after food.')).toBeVisible();
  await expectPaidDataStored(page);
  return user;
}

test('buying a plan shows the price and removes the ads, without a restart', async ({ page, server, signInAs }) => {
  await addProducts(server);
  await signInAs(await server.addUser());
  await page.goto('/');
  await page.evaluate(() => (window.sameLoad = true));
  await expect(shown(page, 'Advertisement')).toBeVisible();
  await page.getByRole('link', { name: 'Trade names' }).click();
  await shown(page, 'Sabadol').click();
  await button(page, 'Upgrade').click();
  for (const text of ['1,500 YER', 'billed every month', 'renews']) await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Subscribe monthly').click();
  await expect(shown(page, PRICE)).toBeVisible();
  await expect(shown(page, 'Take after food.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '3,400')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Trade names' })).toBeVisible();
  await expect(shown(page, 'Advertisement')).toHaveCount(0);
  expect(await page.evaluate(() => window.sameLoad)).toBe(true);
});

test('a visitor on plain HTTP signs in to buy, and comes back to the product', async ({ page, server }) => {
  // Loopback counts as secure, so this takes away what other addresses lack.
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto(await addProducts(server));
  await button(page, 'Upgrade').click();
  await button(page, 'Subscribe yearly').click();
  await signInWithForm(page, await server.addUser());
  await button(page, 'Subscribe yearly').click();
  await expect(shown(page, PRICE)).toBeVisible();
});

test('a subscriber on a new device signs in from the plans, and comes back to the product', async ({
  page,
  server,
}) => {
  await page.goto(await addProducts(server));
  await button(page, 'Upgrade').click();
  await button(page, 'Have a plan? Sign in to restore it').click();
  await signInWithForm(page, await server.addUser({ paidUntil: daysFromNow(1) }));
  await expect(shown(page, PRICE)).toBeVisible();
  await expect(page).toHaveURL(/products\/\d+$/);
});

test('Restore delivers a purchase that never reached the server, to one account', async ({
  page,
  server,
  signInAs,
}) => {
  const product = await addProducts(server);
  await signInAs(await server.addUser());
  await page.goto(product);
  await button(page, 'Upgrade').click();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'No purchase was found')).toBeVisible();

  server.fail({ offline: true, only: /purchases/ });
  await button(page, 'Subscribe monthly').click();
  await expect(shown(page, 'Your purchase is safe')).toBeVisible();
  server.fail();
  await page.reload();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'Your paid plan is active')).toBeVisible();
  await page.goto(product);
  await expectPaidDataStored(page);

  await signInAs(await server.addUser());
  await page.goto(product);
  await button(page, 'Upgrade').click();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'belongs to another account')).toBeVisible();
  await expectNoPaidData(page);
});

test('expiry takes paid data off a device that is offline', async ({ page, server, signInAs }) => {
  await page.clock.install();
  await openAsSubscriber({ page, server, signInAs });
  server.fail({ offline: true });
  await page.reload();
  await expect(shown(page, PRICE)).toBeVisible();

  await page.clock.fastForward(2 * DAY_MS);
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expectNoPaidData(page);
  await page.goto('/settings');
  await expect(shown(page, 'Your paid plan ended on')).toBeVisible();
});

test('a plan that has renewed carries on past the end that the device knew', async ({ page, server, signInAs }) => {
  await page.clock.install();
  const user = await openAsSubscriber({ page, server, signInAs });
  await setGrantedPeriod(server.db, user.id, daysFromNow(31));
  await Promise.all([page.waitForResponse(/auth\/renew/), page.clock.fastForward(2 * DAY_MS)]);
  await expect(shown(page, PRICE)).toBeVisible();
  await expectPaidDataStored(page);
});

test('a refund takes paid data off the device as soon as it asks the server', async ({ page, server, signInAs }) => {
  const user = await openAsSubscriber({ page, server, signInAs });
  await Promise.all([page.waitForResponse(/catalogue\/interactions/), page.goto('/products')]);
  await expect(shown(page, '3,400')).toBeVisible();
  await setGrantedPeriod(server.db, user.id, null);
  await shown(page, 'Sabadol').click();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expectNoPaidData(page);
});

test('signing out takes paid data off the device', async ({ page, server, signInAs }) => {
  await openAsSubscriber({ page, server, signInAs });
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(shown(page, 'Free plan')).toBeVisible();
  await expectNoPaidData(page);
});

test.describe('without store billing', () => {
  test.use({ standIn: { sample: false, config: { demo: false, CONTACT_EMAIL: 'help@example.com' } } });

  test("the paywall shows the operator's contact, and Restore finds a granted period", async ({
    page,
    server,
    signInAs,
  }) => {
    const user = await signInAs(await server.addUser());
    await Promise.all([page.waitForResponse(/catalogue\/interactions/), page.goto('/paywall')]);
    await expect(shown(page, 'help@example.com')).toBeVisible();
    await expect(shown(page, 'Store billing is not available')).toBeVisible();
    await expect(button(page, /Subscribe/)).toHaveCount(0);

    await setGrantedPeriod(server.db, user.id, daysFromNow(30));
    await button(page, 'Restore purchases').click();
    await expect(shown(page, 'Your paid plan is active')).toBeVisible();
  });
});
