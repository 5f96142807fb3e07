import { addPost } from '@drug-directory/backend/community/testing/posts.js';
import { chooseCity, openForm } from './support/community.js';
import { button, expect, expectAccessible, field, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

async function fillFacility(page) {
  await openForm(page, '/facilities', 'Add a facility');
  await field(page, 'Name').fill('Al Noor Clinic');
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await chooseCity(page, 'City:', 'Taiz');
  await field(page, 'Phone').fill('٧٧١٢٣٤٥٦٧');
  await button(page, 'Use my location').click();
}

test('check 9: with location denied, a facility saves as pending without coordinates', async ({
  page,
  context,
  server,
  signInAs,
}) => {
  await context.grantPermissions([]);
  const as = await signInAs(await server.addUser());
  await fillFacility(page);
  await expect(shown(page, 'may not use your location')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'Pending review')).toBeVisible();
  expect((await server.call('GET', '/facilities', { as })).body.items).toMatchObject([
    {
      name: 'Al Noor Clinic',
      type: 'clinic',
      city: 'Taiz',
      phone: '+967771234567',
      status: 'pending',
      lat: null,
      lng: null,
    },
  ]);
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 13.5789, longitude: 44.0219 } });

  test('a facility shows its coordinates', async ({ page, server, signInAs }) => {
    await signInAs(await server.addUser());
    await fillFacility(page);
    await expect(button(page, 'Remove the location')).toBeVisible();
    await button(page, 'Send').click();
    await shown(page, 'Pending review').click();
    await page.waitForURL(/facilities\/[\w-]{36}/);
    // Opened by its link, the screen must ask as its author from the first call.
    await page.reload();
    await expect(shown(page, '13.57890, 44.02190')).toBeVisible();
    await expect(button(page, 'Open in the map app')).toBeVisible();
  });
});

test('an approved facility is found by city and type', async ({ page, server, signInAs }) => {
  const { name } = await addPost(server.call, await server.addUser(), 'facilities');
  await page.goto('/facilities');
  await expect(shown(page, 'No facilities found')).toBeVisible();

  await signInAs(await server.addUser({ role: 'moderator' }));
  await page.goto('/staff/facilities');
  await button(page, 'Approve').click();
  await expect(shown(page, 'No facility awaits review')).toBeVisible();

  await signInAs(await server.addUser());
  await page.goto('/facilities');
  await chooseCity(page, 'All cities', 'Ibb');
  await expect(shown(page, 'No facilities found')).toBeVisible();
  await chooseCity(page, 'Ibb', 'Aden');
  await expect(shown(page, name)).toBeVisible();
  await button(page, 'Hospital').click();
  await expect(shown(page, 'No facilities found')).toBeVisible();
});
