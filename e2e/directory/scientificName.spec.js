import { expect, scrollTo, shown } from '../support/index.js';
import { expectRows, openParacetamol, rowsOf, test } from './fixture.js';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a paid user sorts every way, and the sort is remembered', async ({ page, signInPaid }) => {
  await signInPaid();
  await openParacetamol(page);
  await expect(page.getByRole('heading', { name: 'Alone 5 trade names' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'In combination 1 trade name' })).toBeVisible();
  await expectRows(page, ['Adamol', 'Calmex', 'Feverol', 'Feverol Syrup', 'Zedol', 'Calmex Plus']);

  await press(page, 'Updated');
  await expectRows(page, ['Feverol', 'Feverol Syrup', 'Adamol', 'Zedol', 'Calmex', 'Calmex Plus']);
  await press(page, 'Per unit');
  await expectRows(page, ['Calmex', 'Feverol', 'Zedol', 'Feverol Syrup', 'Adamol', 'Calmex Plus']);
  await expect(page.getByRole('heading', { name: '120 mg/5 ml · Syrup' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Cannot be compared per unit' })).toBeVisible();
  await press(page, 'Price');
  await expectRows(page, ['Zedol', 'Feverol', 'Feverol Syrup', 'Calmex', 'Adamol', 'Calmex Plus']);
  await press(page, 'Price, ascending');
  await page.reload();
  await expectRows(page, ['Calmex', 'Feverol Syrup', 'Feverol', 'Zedol', 'Adamol', 'Calmex Plus']);
});

test('a free user sees every fact of a row but its price, and no price sort', async ({ page }) => {
  await openParacetamol(page);
  await expect(page.getByRole('group', { name: 'Sort by' }).getByRole('button')).toHaveText(['Name', 'Updated']);
  const row = rowsOf(page).filter({ hasText: '48 tablets' });
  for (const fact of [
    'Calmex',
    '500 mg',
    'Awsan Trading',
    'Thames Remedies',
    'United Kingdom',
    /\d+ \w{3} \d{4}/,
    'Check update date',
  ]) {
    await expect(row).toContainText(fact);
  }
  await expect(shown(page, 'YER')).toHaveCount(0);
});

test('filters show their counts, combine, and can be taken off', async ({ page }) => {
  await openParacetamol(page);
  await press(page, 'Country');
  await press(page, 'United Kingdom 3');
  await expectRows(page, ['Calmex', 'Zedol', 'Calmex Plus']);
  await press(page, 'Strength');
  await press(page, '500 mg 2');
  await expectRows(page, ['Calmex', 'Zedol']);
  await press(page, 'Country: United Kingdom');
  await press(page, 'All 4');
  await expectRows(page, ['Adamol', 'Calmex', 'Feverol', 'Zedol']);
});

test('a long list keeps its place through Back and a sync, and a sort starts it over', async ({ page, server }) => {
  const named = (tradeNameEn) => ({ tradeNameEn, scientificName: 'Paracetamol' });
  await server.addProducts(Array.from({ length: 80 }, (_, at) => named(`Morin ${at + 1}`)));
  await openParacetamol(page);
  const row = page.getByRole('link', { name: /^Morin 50 / });
  await scrollTo(page, row);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Morin 50' })).toBeVisible();
  await press(page, 'Back');
  await expect(row).toBeInViewport({ ratio: 0.9 });

  await server.addProducts([named('Zorin')]);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('heading', { name: 'Alone 86 trade names' })).toBeAttached();
  await expect(row).toBeInViewport({ ratio: 0.9 });

  await press(page, 'Name, ascending');
  await expect(page.getByRole('link', { name: /^Zorin / })).toBeInViewport();
});
