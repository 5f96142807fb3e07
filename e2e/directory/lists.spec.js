import { expect, shown } from '../support/index.js';
import { downloaded, expectRows, openParacetamol, rowsOf, test } from './fixture.js';

test('a fresh install without a connection says so, and fills once connected', async ({ page, server }) => {
  server.fail({ offline: true });
  await page.goto('/');
  await page.getByRole('link', { name: 'Trade names' }).click();
  await expect(shown(page, 'No data yet — connect to download')).toBeVisible();

  server.fail();
  await expect(rowsOf(page).filter({ hasText: 'Zedol' })).toBeVisible({ timeout: 90_000 });
});

test('the directory opens from the device when the server is out of reach', async ({ page, server, signInPaid }) => {
  await signInPaid();
  await Promise.all([downloaded(page), page.goto('/')]);
  server.fail({ offline: true });

  await openParacetamol(page);
  await expect(shown(page, /^Offline — data as of \d+ \w+ \d{4}$/)).toBeVisible();
  await page.getByRole('button', { name: 'Price' }).click();
  await expectRows(page, ['Zedol', 'Feverol', 'Feverol Syrup', 'Calmex', 'Adamol', 'Calmex Plus']);
  await rowsOf(page).filter({ hasText: 'Zedol' }).click();
  await expect(page.getByRole('link', { name: 'Manufacturer Thames Remedies' })).toBeVisible();
  await expect(shown(page, '300 YER')).toBeVisible();
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar' });

  test('lists follow the name language, and show the other name where one is missing', async ({ page }) => {
    await page.goto('/products');
    await expectRows(page, ['زيدول', 'فيفرول', 'فيفرول شراب', 'كالمكس', 'كالمكس بلس', 'Adamol']);

    await page.getByRole('button', { name: 'رجوع' }).click();
    await page.getByRole('tab', { name: 'الإعدادات' }).click();
    await page.getByRole('radiogroup', { name: 'لغة أسماء الأدوية' }).getByRole('radio', { name: 'English' }).click();
    await page.getByRole('tab', { name: 'الرئيسية' }).click();
    await page.getByRole('link', { name: 'الأسماء التجارية' }).click();
    await expectRows(page, ['Adamol', 'Calmex', 'Calmex Plus', 'Feverol', 'Feverol Syrup', 'Zedol']);
  });
});

test('the filter takes either script, and hands a miss over to the search', async ({ page }) => {
  await page.goto('/scientific-names');
  await expect(page.getByRole('link', { name: 'Paracetamol, 6 trade names' })).toBeVisible();
  await expectRows(page, ['Caffeine', 'Paracetamol']);
  await page.getByRole('searchbox').fill('باراسي');
  await expectRows(page, ['Paracetamol']);
  await page.getByRole('searchbox').fill('parasetamol');
  await expect(shown(page, 'No matches')).toBeVisible();
  await page.getByRole('button', { name: 'Search with similar spellings' }).click();
  await expect(page).toHaveURL(/search\?q=parasetamol/);
});

test('the letter index jumps far down, and Back returns to the same place', async ({ page, server }) => {
  const names = [...'BDGHKMPRT'].flatMap((letter) => Array.from({ length: 40 }, (_, at) => `${letter}orin ${at + 1}`));
  await server.addProducts(names.map((tradeNameEn) => ({ tradeNameEn })));
  await page.goto('/products');
  await page.getByRole('button', { name: 'Jump to a letter' }).click();
  await page.getByRole('button', { name: 'P', exact: true }).click();
  const row = page.getByRole('link', { name: 'Porin 3', exact: true });
  await expect(row).toBeInViewport({ ratio: 1 });
  const place = await row.boundingBox();

  await row.click();
  await expect(page.getByRole('heading', { name: 'Porin 3' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - place.y)).toBeLessThan(2);
});

test("the browser's Back returns to a list that was opened by its link, as it was left", async ({ page }) => {
  await page.goto('/scientific-names');
  await page.getByRole('searchbox').fill('parac');
  await page.getByRole('link', { name: /^Paracetamol, / }).click();
  await expect(page).toHaveURL(/scientific-names\/\d+$/);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('parac');
});
