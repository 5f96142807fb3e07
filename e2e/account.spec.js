import { setPassword } from '@drug-directory/backend/accounts/users.js';
import { TEST_PASSWORD } from '@drug-directory/backend/testing/helpers.js';
import { button, expect, expectAccessible, field, shown, signInWithForm, test } from './support/index.js';

const CONTACT = { CONTACT_PHONE: '+9671234567', CONTACT_WHATSAPP: '+967771234567', CONTACT_EMAIL: 'help@example.com' };

test.use({ standIn: { sample: false, config: CONTACT } });

test('a new user signs up, changes their name and password, and stays signed in', async ({ page, server }) => {
  await page.goto('/settings');
  await button(page, /^Sign in/).click();
  await button(page, /Create an account/).click();
  await field(page, 'Your name').fill('Amal');
  await field(page, 'Phone number or e-mail').fill('٧٧١ ٢٣٤ ٥٦٧');
  await field(page, 'Password').fill('first password');
  await button(page, 'Create account').click();
  await button(page, /^Amal/).click();
  await expect(shown(page, '+967771234567')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Name/).click();
  await field(page, 'Your name').fill('Amal Saleh');
  await button(page, 'Save').click();
  await expect(button(page, /Name.*Amal Saleh/)).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a slip');
  await field(page, 'New password').fill('second password');
  await button(page, 'Save').click();
  await expect(shown(page, 'The current password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill('first password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await page.reload();
  await expect(shown(page, '+967771234567')).toBeVisible();
  const body = { login: '771234567', password: 'second password' };
  expect((await server.call('POST', '/auth/sign-in', { body })).status).toBe(200);
});

test('a password that was changed elsewhere signs this device out', async ({ page, server, signInAs }) => {
  const user = await signInAs(await server.addUser());
  await setPassword(server.db, user.id, 'changed elsewhere');
  await page.goto('/settings/account');
  await button(page, 'Sign in').click();
  await signInWithForm(page, user);
  await expect(shown(page, 'The login or the password is wrong.')).toBeVisible();
  await signInWithForm(page, user, 'changed elsewhere');
  await expect(button(page, 'Change password')).toBeVisible();
});

test('the deletion page explains itself to a visitor, and deletes after sign-in and a question', async ({
  page,
  server,
}) => {
  const user = await server.addUser();
  await page.goto('/settings/delete-account');
  await expect(shown(page, 'does not cancel a subscription')).toBeVisible();
  await button(page, 'Sign in').click();
  await signInWithForm(page, user);
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Delete my account').click();
  await button(page, 'Cancel').click();
  expect((await server.call('GET', '/account', { as: user })).status).toBe(200);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  expect((await server.call('GET', '/account', { as: user })).status).toBe(401);
});

test('Settings offers each role its own screens', async ({ page, server, signInAs }) => {
  const [{ agencyId }] = await server.addProducts([{ tradeNameEn: 'Sabadol', agency: 'Saba Trading' }]);
  const offered = { reader: [], official: ['Agency panel'], moderator: ['Staff'] };
  for (const [role, rows] of Object.entries(offered)) {
    await signInAs(await server.addUser({ role, agencyId: role === 'official' ? agencyId : null }));
    await page.goto('/settings');
    await expect(button(page, /^(Agency panel|Staff|Blocked users)$/)).toHaveText([...rows, 'Blocked users']);
  }
  await expect(shown(page, /^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);
});

test('the disclaimer and the contact show offline too', async ({ page, server }) => {
  await page.goto('/settings/contact');
  await expect(shown(page, 'help@example.com')).toBeVisible();
  server.fail({ offline: true });
  await page.goto('/settings/disclaimer');
  for (const text of ['not a government body', 'representatives and pharmacies', 'irregularly', 'Not medical advice']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, 'Contact us').click();
  await expect(button(page, /Call|WhatsApp|E-mail/)).toHaveCount(3);
});
