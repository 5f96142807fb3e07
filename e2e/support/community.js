import { button } from './index.js';

/** Presses a button, and its namesake in the question that follows. */
export async function pressAndConfirm(page, name) {
  await button(page, name).click();
  await button(page.getByRole('dialog'), name).click();
}

/** Opens a form as a user who has not posted before. */
export async function openForm(page, path, name) {
  await page.goto(path);
  await button(page, name).click();
  await button(page, 'I accept the terms').click();
}

export async function choosePhoto(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function chooseCity(page, opener, city) {
  await page.getByRole('button', { name: opener }).click();
  await button(page.getByRole('dialog'), city).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** The width of the first photo on the screen, once it has loaded. */
export const photoWidth = (page) =>
  page
    .getByRole('img', { name: 'Photo', exact: true })
    .first()
    .evaluate((image) => image.naturalWidth);
