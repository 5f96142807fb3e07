import { setPassword } from '@drug-directory/backend/accounts/users.js';
import { addPost } from '@drug-directory/backend/community/testing/posts.js';
import { plainImage } from '@drug-directory/backend/photos/testing/images.js';
import { MAX_PHOTO_BYTES } from '@drug-directory/core/community';
import sharp from 'sharp';
import { choosePhoto, openForm, photoWidth, pressAndConfirm } from './support/community.js';
import { button, expect, expectAccessible, field, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const TEXT = 'Can anyone read the second line?';
const questions = async (server) => (await server.call('GET', '/questions')).body.items;

async function startQuestion(page) {
  await openForm(page, '/prescriptions', 'Ask a question');
  await field(page, 'Your question').fill(TEXT);
}

test("check 10: U deletes U's question, and V has no edit option on another's post", async ({
  page,
  server,
  signInAs,
}) => {
  const [u, v] = [await server.addUser(), await server.addUser()];
  const { id, text } = await addPost(server.call, u, 'questions');
  await signInAs(v);
  await page.goto(`/prescriptions/${id}`);
  await button(page, 'Post options').click();
  await expect(button(page, 'Report')).toBeVisible();
  await expect(button(page, 'Edit').or(button(page, 'Delete'))).toHaveCount(0);

  await signInAs(u);
  await page.goto('/prescriptions');
  await shown(page, text).click();
  await expect(button(page, 'Edit')).toBeVisible();
  await pressAndConfirm(page, 'Delete');
  await expect(shown(page, 'No questions yet')).toBeVisible();
  expect(await questions(server)).toEqual([]);
});

test('a question with a photo is asked, answered, edited and closed', async ({ page, server, signInAs }) => {
  await signInAs(await server.addUser());
  await startQuestion(page);
  await expect(shown(page, "Leave the patient's name")).toBeVisible();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  await choosePhoto(
    page,
    await sharp({ create: { width: 2000, height: 1500, channels: 3, noise } })
      .jpeg()
      .toBuffer(),
  );
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send').click();

  await shown(page, '1 photo').click();
  await expect.poll(() => photoWidth(page)).toBe(1280);
  await button(page, 'Edit').click();
  await button(page, 'Remove the photo').click();
  await button(page, 'Save').click();
  await button(page, 'Write an answer').click();
  await expect(shown(page, TEXT)).toBeVisible();
  await field(page, 'Your answer').fill('It says metformin 500.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Answered')).toBeVisible();
  await expect(shown(page, 'It says metformin 500.')).toBeVisible();
  await expect(shown(page, 'not medical advice')).toBeVisible();
  await expect(button(page, 'Enlarge the photo')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Mark as closed').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  await expect(button(page, 'Write an answer')).toHaveCount(0);
});

test('a photo may take longer to go up than other calls do', async ({ page, server, signInAs }) => {
  await signInAs(await server.addUser());
  await startQuestion(page);
  await choosePhoto(page, await plainImage().jpeg().toBuffer());
  await expect(button(page, 'Remove the photo')).toBeVisible();
  server.fail({ delayMs: 16_000, only: /photos/ });
  await button(page, 'Send').click();
  await expect(shown(page, '1 photo')).toBeVisible({ timeout: 90_000 });
});

test('an oversized or false photo is refused with its cause', async ({ page, server, signInAs }) => {
  await signInAs(await server.addUser());
  await startQuestion(page);
  await choosePhoto(page, Buffer.concat([await plainImage().jpeg().toBuffer()], MAX_PHOTO_BYTES + 1));
  await expect(shown(page, 'larger than 5 MB')).toBeVisible();
  await choosePhoto(page, Buffer.from('Not a picture'));
  await expect(shown(page, 'could not be read')).toBeVisible();
  await expect(button(page, 'Remove the photo')).toHaveCount(0);
});

test('markup in a post stays text', async ({ page, server }) => {
  const text = '<img src=x onerror="window.ran = true"><b>bold</b> {{count}} $t(title)';
  const { id } = await addPost(server.call, await server.addUser({ displayName: '<i>Name</i>' }), 'questions', {
    text,
  });
  await page.goto(`/prescriptions/${id}`);
  await expect(shown(page, text, { exact: true })).toBeVisible();
  await expect(shown(page, '<i>Name</i>')).toBeVisible();
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
});

test('a draft and its photo outlive a failure and a restart, for their account alone', async ({
  page,
  server,
  signInAs,
}) => {
  const author = await signInAs(await server.addUser());
  await startQuestion(page);
  await choosePhoto(page, await plainImage().jpeg().toBuffer());
  await expect(button(page, 'Remove the photo')).toBeVisible();
  server.fail({ offline: true });
  await button(page, 'Send').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Cannot reach the server' })).toBeVisible();
  server.fail();

  await signInAs(await server.addUser());
  await openForm(page, '/prescriptions', 'Ask a question');
  await expect(field(page, 'Your question')).toHaveValue('');

  await page.evaluate((token) => localStorage.setItem('token', token), author.token);
  await page.reload();
  await expect(field(page, 'Your question')).toHaveValue(TEXT);
  await button(page, 'Send').click();
  await expect
    .poll(() => questions(server))
    .toMatchObject([{ text: TEXT, userId: author.id, photoUrls: [expect.any(String)] }]);
});

test('a draft outlives a 401', async ({ page, server, signInAs }) => {
  const { id, login } = await signInAs(await server.addUser());
  await startQuestion(page);
  await setPassword(server.db, id, 'a new password');
  await button(page, 'Send').click();
  await button(page, 'Sign in').click();
  await page.getByRole('textbox').first().fill(login);
  await field(page, 'Password').fill('a new password');
  await button(page, 'Sign in').click();
  await expect(field(page, 'Your question')).toHaveValue(TEXT);
});

test.describe('after a lost answer', () => {
  test.beforeEach(async ({ page, server, signInAs }) => {
    await signInAs(await server.addUser());
    await startQuestion(page);
    server.fail({ loseAnswer: true, only: /questions/ });
    await button(page, 'Send').click();
    await expect(page.getByRole('alert').filter({ hasText: 'Cannot reach the server' })).toBeVisible();
    server.fail();
  });

  test('sending again posts once, with the latest text', async ({ page, server }) => {
    await field(page, 'Your question').fill('Can anyone read the third line?');
    await button(page, 'Send').click();
    await expect(button(page, 'Ask a question')).toBeVisible();
    expect(await questions(server)).toMatchObject([{ text: 'Can anyone read the third line?' }]);
  });

  test('the next form starts empty', async ({ page }) => {
    await page.reload();
    await expect(shown(page, 'was sent after all')).toBeVisible();
    await expect(field(page, 'Your question')).toHaveValue('');
  });
});

test('a post is reported and its author blocked, and a moderator hides it', async ({ page, server, signInAs }) => {
  async function choose(action) {
    await button(page, 'Post options').click();
    await button(page, action).click();
    await button(page.getByRole('dialog', { name: '?' }), action).click();
  }

  const { text } = await addPost(server.call, await server.addUser(), 'questions');
  await signInAs(await server.addUser());
  await page.goto('/prescriptions');
  await shown(page, text).click();
  await choose('Report');
  await expect(shown(page, 'Reported.')).toBeVisible();
  await choose('Block author');
  await expect(shown(page, 'No questions yet')).toBeVisible();
  await page.goto('/blocked');
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You have blocked no one')).toBeVisible();

  await signInAs(await server.addUser({ role: 'moderator' }));
  await page.goto('/staff/posts');
  await button(page, 'Hide').click();
  await expect(shown(page, 'No posts here')).toBeVisible();
  expect(await questions(server)).toEqual([]);
  await button(page, 'Hidden').click();
  await button(page, 'Show again').click();
  await expect.poll(() => questions(server)).toHaveLength(1);
});
