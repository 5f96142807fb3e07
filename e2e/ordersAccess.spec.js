import { setGrantedPeriod } from '@drug-directory/backend/billing/entitlement.js';
import { daysFromNow } from '@drug-directory/backend/testing/helpers.js';
import { lineOf, test } from './support/buying.js';
import { expect, press, shown, storedText } from './support/index.js';

test('offline, an opened order stays readable, and an edit keeps what was typed', async ({ page, buyer, server }) => {
  await page.goto('/orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await buyer.startOrder(['Dolex']);
  await page.reload();
  await page.getByRole('link', { name: /Weekly/ }).click();
  await expect(lineOf(page, 'Total')).toContainText('400.10 YER');
  await expect.poll(() => storedText(page)).toContain('"qty":1');

  server.fail({ offline: true });
  await page.goto('/orders');
  await page.getByRole('link', { name: /Weekly/ }).click();
  await expect(lineOf(page, 'Total')).toContainText('400.10 YER');
  await press(page, 'Qty 1');
  await page.getByLabel('Quantity').fill('25');
  await press(page, 'Save');
  await expect(shown(page, 'This change needs a connection')).toBeVisible();
  await expect(page.getByLabel('Quantity')).toHaveValue('25');

  server.fail();
  await press(page, 'Save');
  await expect(lineOf(page, 'Total')).toContainText('10,002.50 YER');
});

test('after the plan ends an order is read-only, and the device holds no price', async ({ page, buyer, server }) => {
  await page.goto(await buyer.startOrder(['Dolex']));
  await expect(lineOf(page, 'Total')).toContainText('400.10 YER');
  await expect.poll(() => storedText(page)).toContain('40010');

  // The plan ends while the edit is on its way, so that no sync can notice it first.
  await page.route(/\/lines\//, (route) =>
    setGrantedPeriod(server.db, buyer.user.id, null).then(() => route.continue()),
  );
  await lineOf(page, 'Dolex').getByRole('checkbox').click();
  await expect(shown(page, 'Your plan has ended')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/\b40010\b/);

  server.fail({ offline: true });
  await page.reload();
  await expect(lineOf(page, 'Dolex')).toContainText('Qty 1');
  await expect(lineOf(page, 'Dolex').getByRole('button')).toHaveCount(0);
  await expect(shown(page, 'YER')).toHaveCount(0);
});

test('the next account on a device sees no order of the one before', async ({ page, buyer, server, signInAs }) => {
  const path = await buyer.startOrder(['Dolex']);
  await page.goto(path);
  await expect(lineOf(page, 'Dolex')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Weekly');

  await signInAs(await server.addUser({ paidUntil: daysFromNow(1) }));
  server.fail({ offline: true });
  await page.goto(path);
  await expect(shown(page, 'Cannot reach the server')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Weekly');

  server.fail();
  await page.reload();
  await expect(shown(page, 'This order was deleted, or is not yours')).toBeVisible();
});

test('a free user is led to the paywall', async ({ page, buyer, server, signInAs }) => {
  await signInAs(await server.addUser());
  await page.goto('/orders');
  await press(page, 'Upgrade');
  await expect(page).toHaveURL('/paywall');
  await page.goto(`/products/${buyer.products.Dolex.id}`);
  await press(page, 'Add to order');
  await expect(page).toHaveURL('/paywall');
});
