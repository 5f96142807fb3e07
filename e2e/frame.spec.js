import { expect, shown, test } from './support/index.js';

const tiles = (page) => page.getByRole('navigation').getByRole('link');

test('Home has 14 tiles, the sample notice, and an ad for free users only', async ({ page, signInAs }) => {
  await page.goto('/');
  await expect(tiles(page)).toHaveCount(14);
  await expect(shown(page, 'Not for clinical use')).toBeVisible();
  await expect(shown(page, 'Advertisement')).toBeVisible();

  await signInAs('paid');
  await page.goto('/');
  await expect(shown(page, 'Not for clinical use')).toBeVisible();
  await expect(shown(page, 'Advertisement')).toHaveCount(0);
});

test('an unknown address leads back to Home', async ({ page }) => {
  for (const address of ['/constructor', '/no/such/page']) {
    await page.goto(address);
    await page.getByRole('button', { name: 'Go to Home' }).click();
    await expect(tiles(page)).toHaveCount(14);
  }
});

test('choosing Arabic mirrors the app without a reload, and is remembered', async ({ page }) => {
  await page.goto('/settings');
  await page.evaluate(() => (window.sameLoad = true));
  await page.getByRole('radiogroup', { name: 'App language' }).getByRole('radio', { name: 'العربية' }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await page.evaluate(() => window.sameLoad)).toBe(true);

  await page.reload();
  await expect(page.getByRole('tab', { name: 'الرئيسية' })).toBeVisible();
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-YE' });

  test('Home has all 14 tiles, the first at top right', async ({ page }) => {
    await page.goto('/');
    await expect(tiles(page)).toHaveCount(14);
    await expect(tiles(page).first()).toHaveAccessibleName('الأسماء التجارية');
    const [first, ...others] = await tiles(page).evaluateAll((all) =>
      all.map((tile) => tile.getBoundingClientRect().toJSON()),
    );
    expect(others.filter(({ top, right }) => top < first.top || right > first.right)).toEqual([]);
    expect(others.filter(({ left }) => left < 0)).toEqual([]);
  });
});
