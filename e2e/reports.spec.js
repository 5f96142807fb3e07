import { expect, expectAccessible, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const COMMENT = 'The box holds 30 tablets now.';
const REPORT_ROUTE = /error-reports/;

const received = (server) => server.db.selectFrom('errorReports').selectAll().execute();
const waiting = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('unsent-report/')));
const send = (page) => page.getByRole('button', { name: 'Send report' }).click();

async function fillReport(page, server) {
  const [product] = await server.addProducts([{ tradeNameEn: 'Sabamol', agency: 'Saba Trading' }]);
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Report an Error' }).click();
  await page.getByRole('radio', { name: 'Pack' }).click();
  await page.getByLabel('Comment').fill(COMMENT);
  return product;
}

async function queueReport(page, server, failure) {
  await fillReport(page, server);
  server.fail(failure);
  await send(page);
  await expect(shown(page, 'Your report is saved')).toBeVisible();
}

test('acceptance check 8: a report made offline reaches the server once', async ({
  page,
  context,
  server,
  signInAs,
}) => {
  const user = await signInAs(await server.addUser());
  const product = await fillReport(page, server);
  await context.setOffline(true);
  await send(page);
  await expect(shown(page, 'Your report is saved')).toBeVisible();
  expect(await received(server)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => waiting(page), { timeout: 90_000 }).toEqual([]);
  expect(await received(server)).toMatchObject([
    { userId: user.id, targetId: product.id, field: 'pack', comment: COMMENT },
  ]);
});

test('a report whose answer was lost survives a restart, and still arrives once', async ({ page, server }) => {
  await queueReport(page, server, { loseAnswer: true, only: REPORT_ROUTE });
  expect(await waiting(page)).toHaveLength(1);

  server.fail();
  await page.reload();
  await expect.poll(() => waiting(page)).toEqual([]);
  expect(await received(server)).toHaveLength(1);
});

test("a report outlives its writer's sign-in, and goes under no one else's name", async ({
  page,
  server,
  signInAs,
}) => {
  const writer = await signInAs(await server.addUser());
  await fillReport(page, server);
  await server.db.updateTable('users').set({ tokenGeneration: 1 }).where('id', '=', writer.id).execute();
  await send(page);
  await expect(shown(page, 'Your report is saved')).toBeVisible();

  await signInAs(await server.addUser());
  await page.reload();
  await expect.poll(() => received(server)).toMatchObject([{ userId: null, comment: COMMENT }]);
});

test('a refusal is shown in the form, which keeps the text', async ({ page, server }) => {
  await fillReport(page, server);
  server.fail({ forbidden: true, only: REPORT_ROUTE });
  await send(page);
  await expect(shown(page, 'Your account may not do this.')).toBeVisible();
  await expect(page.getByLabel('Comment')).toHaveValue(COMMENT);
  expect(await waiting(page)).toEqual([]);
});

test('a waiting report that is refused is shown, and can be kept for later', async ({ page, server }) => {
  await queueReport(page, server, { offline: true });
  server.fail({ forbidden: true, only: REPORT_ROUTE });
  await page.reload();
  await expect(shown(page, 'Your account may not do this.')).toBeVisible();
  await expect(shown(page, COMMENT)).toBeVisible();
  await page.getByRole('button', { name: 'Keep it and try later' }).click();

  server.fail();
  await page.reload();
  await expect.poll(() => received(server)).toHaveLength(1);
});

test("a signed-out reader reports an agency's phone, once the form is whole", async ({ page, server }) => {
  const product = await fillReport(page, server);
  await page.getByRole('radio', { name: 'The agent' }).click();
  await page.getByLabel('Comment').fill('Wrong');
  await send(page);
  await expect(shown(page, 'Choose what is wrong.')).toBeVisible();
  await expect(shown(page, 'Enter at least 10 characters.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Comment').fill('The number has changed.');
  await send(page);
  await expect(shown(page, 'Your report was sent')).toBeVisible();
  expect(await received(server)).toMatchObject([{ targetType: 'agency', targetId: product.agencyId, field: 'phone' }]);
});

test('a missing product is reported under the name that was searched for', async ({ page, server }) => {
  await page.goto('/report?missing=Adenol');
  await page.getByLabel('Comment').fill('A syrup, sold in Taiz.');
  await send(page);
  await expect(shown(page, 'Your report was sent')).toBeVisible();
  expect(await received(server)).toMatchObject([{ targetType: 'missing', missingName: 'Adenol' }]);
});
