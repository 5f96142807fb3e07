import { expect, expectAccessible, scrollTo, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const product = (tradeNameEn, strength, scientificName, more) => ({
  tradeNameEn,
  strength,
  scientificName,
  form: 'Tablet',
  pack: '30',
  agency: 'Hope Drugs',
  ...more,
});
const PRODUCTS = [
  product('Sabacor', '10 mg', 'Bisoprolol'),
  product('Sabacor', '2.5 mg', 'Bisoprolol'),
  product('Sabacor', '5 mg', 'Bisoprolol'),
  product('Calmizine', '25 mg', 'Hydroxyzine', { agency: 'Aden Medical' }),
];

const box = (page) => page.getByRole('searchbox');
const rows = (page) => page.getByRole('main').getByRole('link');

async function openDownloaded(page, address = '/search') {
  const lastStream = page.waitForResponse(/catalogue\/clinical/);
  await page.goto(address);
  await lastStream;
}

test.beforeEach(({ server }) => server.addProducts(PRODUCTS));

test('results come as you type, marked, told apart and with no server', async ({ page, server }) => {
  await openDownloaded(page);
  server.fail({ offline: true });
  await box(page).pressSequentially('saba');
  await expect(rows(page)).toHaveText([/2\.5\smg.*30\stablets.*Hope Drugs/, /Sabacor5\smg/, /10\smg/]);
  await expect(rows(page).getByTestId('marked')).toHaveText(['Saba', 'Saba', 'Saba']);
  await expectAccessible(page);

  await box(page).pressSequentially('cor ٥');
  await expect(rows(page)).toHaveText([/Sabacor5\smg/]);
  await rows(page).click();
  await expect(page).toHaveURL(/\/products\/\d+/);
});

test('a similar spelling stands under its own heading, below "No matches"', async ({ page }) => {
  await openDownloaded(page, '/search?q=sabakor');
  await expect(shown(page, 'No matches')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Similar spellings' })).toBeVisible();
  await expect(rows(page)).toHaveCount(3);
  await expect(page.getByTestId('marked')).toHaveCount(0);
  await expectAccessible(page);

  await box(page).fill('wuxlotyq');
  await expect(rows(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Report it as missing' }).click();
  await expect(page).toHaveURL(/\/report\?missing=wuxlotyq/);
});

test('a scientific name leads to its list, and the search is remembered until it is cleared', async ({ page }) => {
  await openDownloaded(page, '/search?q=bisop');
  await page.getByRole('button', { name: /^Bisoprolol/ }).click();
  await expect(page).toHaveURL(/\/scientific-names\/\d+/);

  await page.goto('/search');
  await page.getByRole('button', { name: 'bisop' }).click();
  await expect(rows(page)).toHaveCount(3);
  await box(page).fill('b');
  await page.getByRole('button', { name: 'Clear all' }).click();
  await expect(shown(page, 'Recent searches')).toHaveCount(0);
});

test('a link brings its query, also when the screen already has another', async ({ page }) => {
  await openDownloaded(page, '/search?q=calmi');
  await box(page).fill('saba');
  await page.getByRole('tab', { name: 'Scientific' }).click();
  await box(page).fill('sabakor');
  await page
    .getByRole('main')
    .getByRole('button', { name: /search/i })
    .click();
  await expect(box(page)).toHaveValue('sabakor');
  await expect(rows(page)).toHaveCount(3);
});

test('a chip changes what is searched', async ({ page }) => {
  await openDownloaded(page, '/search?q=aden');
  await expect(shown(page, 'No matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Agency' }).click();
  await expect(rows(page)).toHaveText([/Calmizine/]);
});

test('the server answers until the first download ends', async ({ page, server }) => {
  server.fail({ delayMs: 600_000, only: /catalogue/ });
  await page.goto('/search?q=calmi');
  await expect(rows(page)).toHaveText([/Calmizine.*Hydroxyzine.*Aden Medical/]);
});

test('with no data and no server, search does not say "No matches"', async ({ page, server }) => {
  server.fail({ offline: true });
  await page.goto('/search?q=calmi');
  await expect(shown(page, 'No data yet')).toBeVisible();
  await expect(shown(page, 'No matches')).toHaveCount(0);
});

test('a long result grows as it is scrolled, and starts over for a new query', async ({ page, server }) => {
  await server.addProducts(Array.from({ length: 31 }, (_, at) => product('Taizvit', `${at + 1} mg`, 'Thiamine')));
  await openDownloaded(page, '/search?q=taizvit');
  const more = page.getByRole('button', { name: 'Show more' });
  await scrollTo(page, more);
  await expect(rows(page).last()).toContainText('30 mg');
  await more.click();
  await expect(rows(page).last()).toContainText('31 mg');

  await box(page).fill('taizvi');
  await expect(rows(page).first()).toBeInViewport();
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('Arabic letters find a brand that is listed only in English', async ({ page }) => {
    await openDownloaded(page);
    await box(page).fill('ساباكور ٢٫٥');
    await expect(rows(page).first()).toContainText(/Sabacor.*2\.5/);
    await expectAccessible(page);
  });
});
