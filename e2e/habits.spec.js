import { addPairs } from '@drug-directory/backend/interactions/testing/pairs.js';
import { button, expect, field, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

async function openReport(page, server) {
  const [{ id }] = await server.addProducts([{ tradeNameEn: 'Sabamol' }]);
  await page.goto(`/products/${id}`);
  await button(page, 'Report an Error').click();
}

test("the browser's Back asks before typed text is lost", async ({ page, server }) => {
  await openReport(page, server);
  await field(page, 'Comment').fill('The box holds 30.');
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  // Playwright's own goBack would wait for a navigation that is held up.
  const pressBack = () => session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });

  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Comment')).toHaveValue('The box holds 30.');
  await pressBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/products\/\d+$/);
  await expect(button(page, 'Add to order')).toBeVisible();
});

test('Back during a slow save asks first, and the late answer closes no other screen', async ({ page, server }) => {
  await openReport(page, server);
  await page.getByRole('radio', { name: 'Pack' }).click();
  await field(page, 'Comment').fill('The box holds 30.');
  const held = new Promise((resolve) => page.route(/error-reports/, resolve));
  await button(page, 'Send report').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add to order')).toBeVisible();

  await (await held).continue();
  await expect(shown(page, 'Your report was sent')).toBeVisible();
  await expect(shown(page, 'Your report was sent')).toHaveCount(0);
  await expect(button(page, 'Add to order')).toBeVisible();
});

test('two tabs have their own titles, and keep the favourites of both', async ({ page, context, server }) => {
  const products = await server.addProducts([{ tradeNameEn: 'Sabamol' }, { tradeNameEn: 'Adenol' }]);
  const tabs = [page, await context.newPage()];
  for (const [at, tab] of tabs.entries()) await tab.goto(`/products/${products[at].id}`);
  for (const tab of tabs) await button(tab, 'Add to favourites').click();

  await button(page, 'Go to Home').click();
  await expect(page.getByRole('group', { name: 'Favourites' }).getByRole('link')).toHaveText([/Adenol/, /Sabamol/]);
  await expect(page).toHaveTitle('Drug Directory');
  await expect(tabs[1]).toHaveTitle(/.+ · Drug Directory/);
});

test('a double tap opens a screen once', async ({ page }) => {
  await page.goto('/settings');
  // A busy phone takes both taps before it draws.
  await button(page, 'Disclaimer').evaluate((row) => [row.click(), row.click()]);
  await button(page, 'Back').click();
  await expect(button(page, 'Disclaimer')).toBeVisible();
});

test('Back retraces a trail of links between screens of one kind', async ({ page, server }) => {
  const tablets = { scientificName: 'Paracetamol', strength: '500 mg', form: 'Tablet' };
  const [{ id }] = await server.addProducts(['Sabamol', 'Adenol'].map((tradeNameEn) => ({ ...tablets, tradeNameEn })));
  const opened = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  await page.goto(`/products/${id}`);
  for (const name of ['Adenol', 'Sabamol']) {
    await page.getByRole('link', { name }).click();
    await opened(name);
  }
  for (const name of ['Adenol', 'Sabamol']) {
    await button(page, 'Back').click();
    await opened(name);
  }
});

test('a form that a field holds up says so at its button, until the field is mended', async ({ page, server }) => {
  await openReport(page, server);
  await field(page, 'Comment').fill('The box holds 30.');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Check the marked fields')).toBeInViewport();
  await page.getByRole('radio', { name: 'Pack' }).click();
  await expect(shown(page, 'Check the marked fields')).toHaveCount(0);
});

test("a sheet's search box keeps every letter of quick typing, and leaves the screen in place", async ({
  page,
  server,
}) => {
  await addPairs(server.db, [['Warfarin', 'Paracetamol']]);
  await page.goto('/interactions');
  await page.getByRole('button', { name: 'Scientific name A' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(button(page, 'Close')).toBeInViewport();
  await button(page, 'Close').hover();
  await page.keyboard.type('paracetamol');
  await expect(page.getByRole('searchbox')).toHaveValue('paracetamol');
  await expect(page.getByRole('heading', { level: 1 }).last()).toBeInViewport({ ratio: 1 });
});
