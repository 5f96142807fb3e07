import { expect, expectAccessible, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const SABAMOL = { tradeNameEn: 'Sabamol', strength: '50 mg', price: 90_000, agency: 'Saba Trading' };

const press = (page, name) => page.getByRole('button', { name }).click();
const agree = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ server, signInAs }) => {
  await signInAs(await server.addUser({ role: 'moderator', displayName: 'Night editor' }));
});

test('a reader finds the staff screens and the agency panel closed', async ({ page, server, signInAs }) => {
  await signInAs(await server.addUser());
  await page.goto('/staff/users');
  await expect(shown(page, 'This is for moderators')).toBeVisible();
  await page.goto('/agency');
  await expect(shown(page, 'This is for verified agency officials')).toBeVisible();
});

test('a moderator corrects what a report names, marks it fixed and reads the history', async ({ page, server }) => {
  const [{ id }] = await server.addProducts([SABAMOL]);
  const body = { targetType: 'product', targetId: id, field: 'strength', comment: 'The box says 500 mg.' };
  await server.call('POST', '/error-reports', { body });

  await page.goto('/staff');
  await press(page, 'Error reports');
  await expect(shown(page, 'The box says 500 mg.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Correct');
  await page.getByLabel('Strength').fill('500 mg');
  await press(page, 'Save');
  await press(page, 'Mark fixed');
  await expect(shown(page, 'No reports here')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Products');
  await page.getByRole('searchbox').fill('sabamol');
  await page.getByRole('link', { name: '500 mg' }).click();
  await expect(page.getByLabel('Price in rials')).toHaveValue('900');
  await press(page, 'History');
  for (const text of ['Night editor', 'Was: 50 mg', 'Added to the directory'])
    await expect(shown(page, text)).toBeVisible();
});

test('a moderator corrects a reported agency', async ({ page, server }) => {
  const [{ id, agencyId }] = await server.addProducts([SABAMOL]);
  const body = { targetType: 'agency', targetId: agencyId, field: 'city', comment: 'They moved to Aden.' };
  await server.call('POST', '/error-reports', { body });

  await page.goto('/staff/reports');
  await press(page, 'Correct');
  await page.getByLabel('City').fill('Aden');
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect((await server.call('GET', `/products/${id}`)).body.agency.city).toBe('Aden');
});

test('a moderator verifies, revokes, grants, ends and resets', async ({ page, server }) => {
  await server.addProducts([SABAMOL]);
  const { login } = await server.addUser({ login: '+967771234567', displayName: 'Hope Pharmacy' });

  await page.goto('/staff/users');
  await page.getByRole('searchbox').fill('0771234567');
  await expect(shown(page, 'Night editor')).toHaveCount(0);
  await press(page, 'Hope Pharmacy');
  await press(page, 'Official of');
  await press(page, 'Saba Trading');
  await agree(page, 'Verify');
  await expect(shown(page, 'Agency official')).toBeVisible();
  await press(page, 'Revoke');
  await agree(page, 'Revoke');
  await expect(shown(page, 'Reader')).toBeVisible();

  await press(page, '3 months');
  await agree(page, 'Grant');
  await expect(shown(page, 'Paid until')).toBeVisible();
  await press(page, 'End granted period');
  await agree(page, 'End granted period');
  await expect(shown(page, 'Paid until')).toHaveCount(0);

  await page.getByLabel('New password').fill('a-new-password');
  await press(page, 'Reset password');
  await agree(page, 'Reset password');
  await expect(shown(page, 'The password is reset')).toBeVisible();
  const signIn = await server.call('POST', '/auth/sign-in', { body: { login, password: 'a-new-password' } });
  expect(signIn.status).toBe(200);
});
