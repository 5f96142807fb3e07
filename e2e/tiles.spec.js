import { expect, shown, test } from './support/index.js';

const row = (name) => (main) => main.getByRole('link', { name });
const text = (words) => (main) => shown(main, words);

/** Each tile, and something that its screen shows only once it has loaded. */
const SCREENS = {
  'Trade names': text(/\d\smg/),
  'Scientific names': row(/\d trade name/),
  Agencies: row(/\d trade name/),
  Manufacturers: row(/\d trade name/),
  Categories: row(/\d scientific name/),
  Indications: row(/\d scientific name/),
  'Side effects': row(/\d scientific name/),
  Interactions: text('Scientific name A'),
  'Disease categories': row(/\d scientific name/),
  Prescriptions: text('No questions yet'),
  Facilities: text('No facilities found'),
  Jobs: text('No jobs yet'),
  Orders: text('No orders yet'),
  Settings: text('App language'),
};

test('all 14 tiles of Home open a working screen', async ({ page, signInAs }) => {
  await signInAs('paid');
  await page.goto('/');
  const tiles = page.getByRole('navigation').getByRole('link');
  await expect(tiles).toHaveCount(Object.keys(SCREENS).length);

  for (const [name, content] of Object.entries(SCREENS)) {
    await test.step(name, async () => {
      await tiles.filter({ has: page.getByText(name, { exact: true }) }).click();
      await expect(page.getByRole('heading', { level: 1, name: name.replace(/s$/, '') })).toBeVisible();
      await expect(content(page.getByRole('main')).first()).toBeVisible();
      await page
        .getByRole('button', { name: 'Back' })
        .or(page.getByRole('tab', { name: 'Home' }))
        .first()
        .click();
    });
  }
});
