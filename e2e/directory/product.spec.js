import { daysFromNow } from '@drug-directory/backend/testing/helpers.js';
import { expect, shown } from '../support/index.js';
import { expectRows, test } from './fixture.js';

const group = (page, name) => page.getByRole('group', { name });

test('a free user finds the price and the leaflet locked, and every other field', async ({
  page,
  products,
  server,
  signInAs,
}) => {
  await signInAs(await server.addUser());
  await page.goto(`/products/${products.Feverol.id}`);
  await expect(page.getByRole('heading', { name: 'Feverol' })).toBeVisible();
  for (const name of [
    'Scientific name Paracetamol 500 mg',
    'Agent Saba Trading',
    'Manufacturer Raydan Labs',
    'Country of production Yemen',
  ]) {
    await expect(page.getByRole('link', { name })).toBeVisible();
  }
  for (const text of ['فيفرول', 'Tablet', 'Strip', '24 tablets', 'Last changed', 'Subscribe to read the leaflet']) {
    await expect(shown(page, text, { exact: true })).toBeVisible();
  }
  await expect(shown(page, 'Price updated 10 days ago')).toBeVisible();
  await expectRows(group(page, 'Equivalents'), ['Adamol', 'Calmex', 'Zedol']);
  await expect(page.locator('body')).not.toContainText(/YER|Take after food/);
  await page.getByRole('button', { name: 'Upgrade' }).click();
  await expect(page).toHaveURL(/paywall/);
});

test('a paid user gets prices, the leaflet and equivalents by price per unit', async ({
  page,
  products,
  server,
  signInPaid,
}) => {
  await server.editProduct(products.Feverol.id, { price: 42_000 });
  await signInPaid();
  await page.goto(`/products/${products.Feverol.id}`);
  for (const text of ['420 YER', '17.50 / tablet', 'Take after food.', "Substitution is the pharmacist's decision"]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(page.getByRole('list', { name: 'Earlier prices' }).getByRole('listitem')).toHaveText([/420$/, /390$/]);
  await expectRows(group(page, 'Equivalents'), ['Calmex', 'Zedol', 'Adamol']);
  await expectRows(group(page, 'Other strengths and forms'), ['Feverol Syrup']);

  await page.getByRole('link', { name: 'Adamol' }).click();
  await expect(shown(page, 'Price unknown')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toHaveCount(0);
});

test('a product changed 400 days ago has the stale badge, and one changed 360 days ago has not', async ({
  page,
  server,
}) => {
  const ages = [400, 360];
  const added = await server.addProducts(
    ages.map((days) => ({ tradeNameEn: `${days}-Day`, price: 100, date: daysFromNow(-days) })),
  );
  for (const [index, badges] of [1, 0].entries()) {
    await page.goto(`/products/${added[index].id}`);
    await expect(page.getByRole('heading', { name: `${ages[index]}-Day` })).toBeVisible();
    await expect(shown(page, 'Check update date')).toHaveCount(badges);
  }
});

test('agent, maker and country lead to their products', async ({ page, products }) => {
  await page.goto(`/products/${products.Zedol.id}`);
  for (const name of [/^Agent/, /^Manufacturer/, /^Country of production/]) {
    await page.getByRole('link', { name }).click();
    await expectRows(page, ['Calmex', 'Calmex Plus', 'Zedol']);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('a link opens before the download has ended, and says what may be missing', async ({ page, products, server }) => {
  server.fail({ delayMs: 600_000, only: /catalogue/ });
  await page.goto(`/products/${products.Zedol.id}`);
  await expect(page.getByRole('link', { name: 'Agent Awsan Trading' })).toBeVisible();
  await expect(shown(page, 'may be incomplete')).toBeVisible();
  await expect(shown(page, 'No equivalent is listed')).toHaveCount(0);

  await page.goto('/products/999999');
  await expect(shown(page, 'This product is not in the directory')).toBeVisible();
});

test('favourites and recently opened products stay on Home', async ({ page, products }) => {
  await page.goto(`/products/${products.Zedol.id}`);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('link', { name: 'Adamol' }).click();
  await expect(page.getByRole('link', { name: 'Zedol' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expectRows(group(page, 'Recently opened'), ['Adamol', 'Zedol']);
  await page.reload();
  await expectRows(group(page, 'Favourites'), ['Zedol']);
});

test('shared text has the facts and a link, and no price', async ({ page, context, products, server, signInPaid }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.addInitScript(() => delete Navigator.prototype.share);
  await signInPaid();
  await page.goto(`/products/${products.Zedol.id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(lines).toEqual([
    'Zedol',
    'Paracetamol',
    '500 mg · 10 tablets',
    'Agent: Awsan Trading',
    'Manufacturer: Thames Remedies',
    'Country of production: United Kingdom',
    `${server.url}/products/${products.Zedol.id}`,
  ]);
});
