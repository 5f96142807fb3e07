import { addPost } from '@drug-directory/backend/community/testing/posts.js';
import { plainImage } from '@drug-directory/backend/photos/testing/images.js';
import { chooseCity, choosePhoto, openForm, photoWidth } from './support/community.js';
import { button, expect, expectAccessible, field, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

test('posting a job needs sign-in and every field', async ({ page, server, signInAs }) => {
  await page.goto('/jobs/post');
  await expect(shown(page, 'Posting needs an account')).toBeVisible();

  await signInAs(await server.addUser());
  await openForm(page, '/jobs', 'Post a job');
  await page.getByRole('radio', { name: 'Seeking work' }).click();
  await field(page, 'Job title').fill('Pharmacy assistant');
  await field(page, 'Details').fill('Short');
  await field(page, 'Contact').fill('771234567');
  await button(page, 'Send').click();
  await expect(shown(page, 'at least 10 characters')).toBeVisible();
  await field(page, 'Details').fill('Two years behind a counter.');
  await chooseCity(page, 'City:', 'Aden');
  await button(page, 'Send').click();
  await button(page, 'Job seekers').click();
  await expect(shown(page, 'Pharmacy assistant')).toBeVisible();
  await expectAccessible(page);
});

test('an application and its CV show to the applicant and the poster, and not to a stranger', async ({
  page,
  server,
  signInAs,
}) => {
  const message = 'Call me on 771234567.';
  const poster = await server.addUser();
  const { id } = await addPost(server.call, poster, 'jobs');
  await signInAs(await server.addUser());
  await openForm(page, `/jobs/${id}`, 'Apply');
  await field(page, 'Your message').fill(message);
  await choosePhoto(page, await plainImage(300, 400).jpeg().toBuffer());
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, 'Your application')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);
  await page.goto('/jobs');
  await button(page, 'My applications').click();
  await expect(shown(page, 'Applied to: Night pharmacist')).toBeVisible();

  await signInAs(poster);
  await page.goto(`/jobs/${id}`);
  await expect(shown(page, message)).toBeVisible();
  await expect.poll(() => photoWidth(page)).toBe(300);

  await signInAs(await server.addUser());
  await Promise.all([page.waitForResponse(/api\/applications/), page.reload()]);
  await expect(button(page, 'Apply')).toBeVisible();
  await expect(shown(page, message)).toHaveCount(0);
});
