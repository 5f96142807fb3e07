import { lineOf, test } from './support/buying.js';
import { expect, expectAccessible, press, shown } from './support/index.js';

/** Agents and lines from top to bottom. The list reuses its rows, so their order in the page says nothing. */
const rowsOf = (page) => () =>
  page
    .getByRole('main')
    .locator('h2, [role=group]')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel ?? row.textContent),
    );

async function addBySearch(page, name, qty) {
  await press(page, 'Add a product');
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
  if (qty) await page.getByLabel('Quantity').fill(qty);
  await press(page, 'Add');
}

async function choose(page, action) {
  await press(page, 'Order options');
  await press(page, action);
}

test('acceptance 6: a product added twice is one line, apart from the other agent’s', async ({ page, buyer }) => {
  await page.goto('/orders');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await press(page, 'New order');
  await page.getByLabel('Order name').fill('Thursday');
  await press(page, 'Create');
  for (const name of ['Tussal', 'Dolex', 'Tussal']) await addBySearch(page, name);

  await expect(lineOf(page, 'Tussal')).toContainText('Qty 2');
  await expect.poll(rowsOf(page)).toEqual(['Aden Drugs', 'Dolex', 'Zabid Pharma', 'Tussal']);
  await expect(shown(page, 'Subtotal 2,501 YER')).toBeVisible();
  await expect(lineOf(page, 'Total')).toContainText('2,901.10 YER');
  await expectAccessible(page);

  await press(page, 'Back');
  await expect(page.getByRole('link', { name: /Thursday/ })).toContainText('2 products');
  expect((await buyer.ask('GET', '/orders')).orders).toHaveLength(1);
});

test('a product page makes a draft, then offers it, and a lost answer counts once', async ({ page, buyer, server }) => {
  await page.goto(`/products/${buyer.products.Dolex.id}`);
  await press(page, 'Add to order');
  await page.getByLabel('Order name').fill('From the counter');
  await page.getByLabel('Quantity').fill('١٢');
  server.fail({ loseAnswer: true, only: /\/lines$/ });
  await press(page, 'Add');
  await expect(shown(page, 'This change needs a connection')).toBeVisible();
  server.fail();
  await press(page, 'Add');
  await expect(shown(page, 'Quantity in the order: 12')).toBeVisible();

  await press(page, 'Add to order');
  await expect(page.getByRole('button', { name: 'Order: From the counter' })).toBeVisible();
  for (const [qty, answer] of [
    ['0', 'from 1 to 9999'],
    ['9988', 'already has 12'],
    ['9987', 'Quantity in the order: 9999'],
  ]) {
    await page.getByLabel('Quantity').fill(qty);
    await press(page, 'Add');
    await expect(shown(page, answer)).toBeVisible();
  }
  expect((await buyer.ask('GET', '/orders')).orders).toHaveLength(1);
});

test('lines are moved, given a priority, marked, sent and removed', async ({ page, buyer }) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => (window.sharedText = text)));
  await page.goto(await buyer.startOrder(['Dolex', 'Oldex', 'Nulex', 'Tussal']));
  await expect(lineOf(page, 'Total')).toHaveText(/2,350.60 YER.*1 line without a price · 1 old price/);

  await press(lineOf(page, 'Dolex'), 'Move down');
  await press(lineOf(page, 'Nulex'), 'Qty 1');
  await page.getByLabel('Quantity').fill('30');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await press(page, 'Save');
  await lineOf(page, 'Oldex').getByRole('checkbox').click();
  await expect(lineOf(page, 'Oldex').getByRole('checkbox')).toBeChecked();
  await expect.poll(rowsOf(page)).toEqual(['Aden Drugs', 'Nulex', 'Oldex', 'Dolex', 'Zabid Pharma', 'Tussal']);

  await press(page, 'Send to Aden Drugs');
  const facts = '500 mg · 20 tablets';
  expect((await page.evaluate(() => window.sharedText)).split('\n\n')).toEqual([
    'Weekly\nAden Drugs',
    `1) Nulex\n${facts}\nQty 30 · Urgent`,
    `2) Oldex\n${facts}\nQty 1 · Already ordered`,
    `3) Dolex\n${facts}\nQty 1`,
  ]);

  await press(lineOf(page, 'Tussal'), 'Remove');
  await press(page.getByRole('dialog'), 'Remove');
  await expect(lineOf(page, 'Total')).toContainText('1,100.10 YER');
  await page.reload();
  await expect.poll(rowsOf(page)).toEqual(['Aden Drugs', 'Nulex', 'Oldex', 'Dolex']);
});

test('an order is renamed, marked sent, closed, duplicated and deleted', async ({ page, buyer }) => {
  await page.goto(await buyer.startOrder(['Dolex']));
  await choose(page, 'Rename');
  await page.getByLabel('Order name').fill('March');
  await press(page, 'Save');
  await choose(page, 'Mark as sent');
  await expect(shown(page, 'Sent · 1 product')).toBeVisible();
  await choose(page, 'Close order');
  await press(page.getByRole('dialog', { name: 'Close order' }), 'Close order');
  await expect(shown(page, 'Closed · 1 product')).toBeVisible();
  await expect(lineOf(page, 'Dolex').getByRole('button')).toHaveCount(0);

  await choose(page, 'Duplicate');
  await page.getByLabel('Order name').fill('April');
  await press(page, 'Create');
  await expect(shown(page, 'Draft · 1 product')).toBeVisible();
  await choose(page, 'Delete order');
  await press(page, 'Delete');
  await expect(page.getByRole('main').getByRole('link')).toHaveText([/March.*Closed/]);
});

for (const [locale, name, towardsStart, remove, markOrdered] of [
  ['en', 'Dolex', -1, 'Remove', 'Mark as ordered'],
  ['ar', 'دولكس', 1, 'إزالة', 'تم طلبه'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a swipe towards the start uncovers Remove, and the other way Ordered', async ({ page, buyer }) => {
      await page.goto(await buyer.startOrder(['Dolex']));
      const line = lineOf(page, name);
      async function swipe(direction) {
        await expect.poll(async () => (await line.boundingBox()).x).toBe(0);
        const { y } = await line.boundingBox();
        await page.mouse.move(180, y + 20);
        await page.mouse.down();
        await page.mouse.move(180 + direction * 130, y + 20, { steps: 10 });
        await page.mouse.up();
      }
      const uncovered = (label) => page.getByRole('button').filter({ hasText: label });

      await swipe(-towardsStart);
      await uncovered(markOrdered).click();
      await expect(line.getByRole('checkbox')).toBeChecked();
      await expect(line.getByRole('button', { name: remove })).toBeVisible();
      await expectAccessible(page);
      await swipe(towardsStart);
      await uncovered(remove).click();
      await press(page.getByRole('dialog'), remove);
      await expect(line).toHaveCount(0);
    });
  });
}
