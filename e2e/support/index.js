import AxeBuilder from '@axe-core/playwright';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '@drug-directory/backend/demo/sample.js';
import { TEST_PASSWORD } from '@drug-directory/backend/testing/helpers.js';
import { startStandIn } from '@drug-directory/backend/testing/standIn.js';
import { test as base, expect } from '@playwright/test';
import { keepToken } from './browser.js';

export { expect };

export const test = base.extend({
  /** What `startStandIn` gets, as in `test.use({ standIn: { sample: false } })`. */
  standIn: [{}, { option: true }],

  /** The test's own server, which also serves the web export. */
  server: async ({ standIn }, provide) => {
    const server = await startStandIn(standIn);
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack));
    await provide(page);
    expect(uncaught).toEqual([]);
  },

  /** Takes a sample account's kind or a user from `server.addUser`, and holds from the next `page.goto`. */
  signInAs: ({ server, context }, provide) =>
    provide(async (who) => {
      const body = { login: SAMPLE_ACCOUNTS[who]?.login, password: SAMPLE_PASSWORD };
      const user = typeof who === 'string' ? (await server.call('POST', '/auth/sign-in', { body })).body : who;
      await keepToken(context, user.token);
      return user;
    }),
});

/** Text on the present screen. The screens behind it stay in the page, hidden. */
export const shown = (scope, text, options) => scope.getByText(text, options).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Fills in the open sign-in screen for a user from `server.addUser`. */
export async function signInWithForm(page, { login }, password = TEST_PASSWORD) {
  await field(page, 'Phone number or e-mail').fill(login);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

/** Everything that the browser has stored, as text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('device-store'));
    const entries = await result(database.transaction('entries').objectStore('entries').getAll());
    return [...entries, ...Object.values(localStorage)].join();
  });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html.slice(0, 300)) }))).toEqual([]);
}

/** Turns the mouse's wheel over the list until `locator` is in view, since a list draws rows only near the window. */
export const scrollTo = (page, locator) =>
  expect(async () => {
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, 300);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });
