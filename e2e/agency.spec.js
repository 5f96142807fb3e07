import { dayOf } from '@drug-directory/core/days';
import { TEST_PASSWORD } from '@drug-directory/backend/testing/helpers.js';
import { expect, expectAccessible, press, shown, test as base } from './support/index.js';

const written = { scientificName: 'Paracetamol', form: 'Tablet', pack: '20', price: 125_000 };
const longAgo = '2020-03-05T00:00:00.000Z';

const test = base.extend({
  standIn: { sample: false },

  async agency({ server, signInAs }, provide) {
    const [own, , foreign] = await server.addProducts([
      { ...written, tradeNameEn: 'Sabamol', agency: 'Saba Trading', date: longAgo },
      { ...written, tradeNameEn: 'Sabafen', agency: 'Saba Trading', price: 70_000 },
      { ...written, tradeNameEn: 'Tihamol', agency: 'Tihama Medical' },
    ]);
    const official = await signInAs(await server.addUser({ role: 'official', agencyId: own.agencyId }));
    const stored = () => server.db.selectFrom('products').selectAll().where('id', '=', own.id).executeTakeFirst();
    await provide({ own, foreign, official, stored });
  },
});

const row = (page, name) => page.getByRole('link', { name });
const box = (page, name) => page.getByRole('textbox', { name });

test("acceptance check 7: another agency's product is refused, and one's own saves with today's date", async ({
  page,
  agency,
}) => {
  await page.goto(`/agency/products/${agency.foreign.id}`);
  await expect(shown(page, "You can edit only your own agency's products.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);

  await page.goto('/agency');
  await expect(row(page, 'Sabamol')).toContainText('1,250 YER');
  await expect(row(page, 'Tihamol')).toHaveCount(0);
  await row(page, 'Sabamol').click();
  await box(page, 'Price in rials').fill('0');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a price above 0')).toBeVisible();
  await expectAccessible(page);

  await box(page, 'Price in rials').fill('١٬٤٠٠');
  await press(page, 'Save');
  await expect(row(page, 'Sabamol')).toContainText('1,400 YER');
  await expect(row(page, 'Sabamol')).not.toContainText('Check update date');
  expect(dayOf((await agency.stored()).modifiedAt)).toBe(dayOf(Date.now()));
});

test('the filter and the old prices narrow the list, and an old price can be confirmed', async ({ page, agency }) => {
  await page.goto('/agency');
  await page.getByRole('searchbox').fill('sabaf');
  await expect(row(page, 'Saba')).toHaveText([/Sabafen/]);
  await press(page, 'Clear');
  await press(page, 'Over a year old (1)');
  await expect(row(page, 'Saba')).toHaveText([/Sabamol/]);

  await row(page, 'Sabamol').click();
  await press(page, 'Price is still correct');
  await expect(shown(page, 'No price is over a year old')).toBeVisible();
  expect((await agency.stored()).price).toBe(written.price);
});

test('a new pack asks for its price, and a tenfold change for confirmation', async ({ page, agency }) => {
  await page.goto(`/agency/products/${agency.own.id}`);
  await box(page, 'Pack').fill('200');
  await press(page, 'Save');
  await expect(shown(page, 'What does the new pack cost?')).toBeVisible();
  await press(page, 'Change the price');
  await box(page, 'Price in rials').fill('12500');
  await press(page, 'Save');
  await expect(shown(page, 'differs tenfold')).toBeVisible();
  expect(await agency.stored()).toMatchObject({ pack: '20', price: written.price });

  await press(page, 'Yes, save');
  await expect.poll(agency.stored).toMatchObject({ pack: '200', price: 1_250_000 });
});

test('an edit over a newer one shows the newer values, and the next save keeps both', async ({
  page,
  server,
  agency,
}) => {
  await page.goto(`/agency/products/${agency.own.id}`);
  await box(page, 'Leaflet').fill('Take after food.');
  await server.editProduct(agency.own.id, { price: 130_000 });
  await press(page, 'Save');
  await expect(shown(page, 'Someone changed this meanwhile')).toBeVisible();
  await expect(shown(page, '1,300 YER')).toBeVisible();
  await expect(box(page, 'Price in rials')).toHaveValue('1,300');

  await press(page, 'Save');
  await expect.poll(agency.stored).toMatchObject({ price: 130_000, leafletText: 'Take after food.' });
});

test('typed text waits while an official whose sign-in ended signs in again', async ({ page, server, agency }) => {
  await page.goto(`/agency/products/${agency.own.id}`);
  await box(page, 'Leaflet').fill('Take after food.');
  await server.db.updateTable('users').set({ tokenGeneration: 1 }).execute();
  await press(page, 'Save');
  await expect(box(page, 'Price in rials')).toHaveCount(0);

  await press(page, 'Sign in');
  await box(page, /phone/i).fill(agency.official.login);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  await press(page, 'Save');
  await expect.poll(agency.stored).toMatchObject({ leafletText: 'Take after food.' });
});
