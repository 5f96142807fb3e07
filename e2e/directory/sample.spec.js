import { expect, expectAccessible, shown, test } from '../support/index.js';
import { rowsOf } from './fixture.js';

/** The distance from the left edge at which each word is drawn. */
const leftEdgesOf = (element, words) =>
  words.map((word) => {
    const range = document.createRange();
    const start = element.firstChild.data.indexOf(word);
    range.setStart(element.firstChild, start);
    range.setEnd(element.firstChild, start + word.length);
    return range.getBoundingClientRect().left;
  });

async function expectLeftToRight(locator, words) {
  const edges = await locator.evaluate(leftEdgesOf, words);
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
}

async function openEntry(page, list, name) {
  await page.goto(list);
  await page.getByRole('searchbox').fill(name);
  await rowsOf(page).filter({ hasText: name }).first().click();
}

test('a scientific name and its terms link to each other', async ({ page }) => {
  await openEntry(page, '/scientific-names', 'Amlodipine');
  await page.getByRole('button', { name: 'Uses, side effects and interactions' }).click();
  await expect(page.getByRole('group', { name: 'Side effects' }).getByRole('link')).toHaveText([
    'Ankle swelling',
    'Headache',
  ]);
  await page.getByRole('link', { name: 'Antihypertensives' }).click();
  await page.getByRole('link', { name: /^Atenolol, / }).click();
  await expect(page.getByRole('heading', { name: 'Atenolol' })).toBeVisible();
});

test('each list of Home opens its linked items', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Agencies', 'Manufacturers', 'Categories', 'Indications', 'Side effects', 'Disease categories']) {
    await page.getByRole('link', { name, exact: true }).click();
    await page
      .getByRole('link', { name: /, \d+ (trade|scientific) names$/ })
      .first()
      .click();
    await expect(page.getByRole('group', { name: 'Sort by' })).toBeVisible();
    await expect(rowsOf(page).first()).toBeVisible();
    await page.getByRole('button', { name: 'Go to Home' }).click();
  }
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('a phone number keeps its order, and its links hold no direction marks', async ({ page }) => {
    await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
    await openEntry(page, '/agencies', 'Saba Medical Trading');
    await expectLeftToRight(shown(page, /صنعاء.*\+967/), ['+', '967', '700', '000', '101']);
    await page.getByRole('button', { name: 'واتساب' }).click();
    expect(await page.evaluate(() => window.opened)).toBe('https://wa.me/967700000101');
  });

  test('a strength as written keeps its order among Arabic words', async ({ page, server }) => {
    const [{ id }] = await server.addProducts([{ tradeNameEn: 'Duomox', strength: '875 / 125', form: 'Tablet' }]);
    await page.goto(`/products/${id}`);
    await expectLeftToRight(shown(page, /875.* · أقراص/), ['875', '/', '125']);
  });
});

for (const [locale, colorScheme, account] of [
  ['en', 'light', 'paid'],
  ['ar', 'dark', 'free'],
]) {
  test.describe(`${locale}, ${colorScheme}, ${account}`, () => {
    test.use({ locale, colorScheme });

    test('the directory has no serious accessibility fault', async ({ page, signInAs }) => {
      await signInAs(account);
      for (const address of ['/products', '/agencies', '/scientific-names']) {
        await page.goto(address);
        await expect(rowsOf(page).first()).toBeVisible();
        await expectAccessible(page);
      }
      await openEntry(page, '/scientific-names', 'Paracetamol');
      await page.getByRole('button', { expanded: false }).click();
      await expectAccessible(page);

      await page.getByRole('button', { name: /^(Strength|التركيز)$/ }).click();
      await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
      await expectAccessible(page);
      await page.getByRole('dialog').getByRole('button', { name: /^500 / }).first().click();

      await page.getByRole('button', { expanded: true }).click();
      await rowsOf(page).filter({ hasText: '500' }).first().click();
      await expect(page.getByRole('heading', { name: /^(Leaflet|النشرة)$/ })).toBeVisible();
      await expectAccessible(page);

      await page.goto('/');
      await expect(page.getByRole('group').getByRole('link')).toHaveCount(1);
      await expectAccessible(page);
    });
  });
}
