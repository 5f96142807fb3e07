import { addPairs } from '@drug-directory/backend/interactions/testing/pairs.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

test.use({ standIn: { sample: false } });

const PAIRS = [
  ['Warfarin', 'Diclofenac', { severity: 'minor', qualifierB: 'topical' }],
  ['Diclofenac', 'Warfarin', { description: 'Serious bleeding. | نزيف شديد.' }],
  ['Warfarin', 'Paracetamol', { severity: 'moderate' }],
];
const CHECK = /^\/api\/interactions/;
const DOWNLOAD = /catalogue\/interactions/;

const result = (page) => page.getByRole('region', { name: 'Result' });

async function pick(page, names) {
  for (const [side, name] of Object.entries(names)) {
    await page.getByRole('button', { name: `Scientific name ${side}` }).click();
    await page.getByRole('searchbox').fill(name.slice(0, 6));
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
}

test('acceptance 5: X against Y and Y against X give the same result', async ({ page, server }) => {
  await addPairs(server.db, PAIRS);
  await page.goto('/');
  await page.getByRole('link', { name: 'Interactions' }).click();
  await pick(page, { A: 'Warfarin', B: 'Diclofenac' });
  await expect(result(page).getByRole('heading')).toHaveText(['Major interaction', 'Minor interaction']);
  await expect(result(page)).toHaveText(/Serious bleeding\.Minor interactionApplies to Diclofenac: topical/);
  const first = await result(page).textContent();
  await expectAccessible(page);

  await pick(page, { A: 'Diclofenac' });
  await expect(shown(page, 'Choose two different scientific names')).toBeVisible();
  await expect(result(page)).toHaveCount(0);
  await pick(page, { B: 'Warfarin' });
  await expect(result(page)).toHaveText(first);
});

test('once the list is on the device, the check works offline', async ({ page, server }) => {
  const [{ scientificB: diclofenac }] = await addPairs(server.db, PAIRS);
  server.fail({ offline: true, only: CHECK });
  await page.goto(`/interactions?a=${diclofenac}`);
  await pick(page, { B: 'Paracetamol' });
  await expect(result(page)).toHaveText(/No recorded interaction.*does not mean that they are safe/);
  await expect(result(page)).not.toContainText('no interactions at all');

  server.fail({ offline: true });
  await page.reload();
  await pick(page, { B: 'Warfarin' });
  await expect(result(page)).toContainText('Serious bleeding');
});

test('without the list the server answers, and a failed check is no "No recorded interaction"', async ({
  page,
  server,
}) => {
  await addPairs(server.db, PAIRS);
  server.fail({ offline: true, only: /interactions/ });
  await page.goto('/interactions');
  await pick(page, { A: 'Warfarin', B: 'Paracetamol' });
  await expect(result(page)).toContainText('This pair could not be checked');
  await expect(result(page)).not.toContainText('No recorded interaction');

  server.fail({ offline: true, only: DOWNLOAD });
  await pick(page, { B: 'Diclofenac' });
  await expect(result(page)).toContainText('Major interaction');
  await pick(page, { A: 'Paracetamol' });
  await expect(result(page)).toContainText('No recorded interaction');
});

test('a directory without any interactions says so', async ({ page, server }) => {
  await server.addProducts(['Warfarin', 'Ibuprofen'].map((name) => ({ tradeNameEn: name, scientificName: name })));
  await page.goto('/interactions');
  await pick(page, { A: 'Warfarin', B: 'Ibuprofen' });
  await expect(result(page)).toContainText('holds no interactions at all');
});

test('a name that arrived after the list is not answered from that list', async ({ page, server }) => {
  await addPairs(server.db, PAIRS);
  server.fail({ offline: true, only: CHECK });
  await page.goto('/interactions');
  await pick(page, { A: 'Warfarin', B: 'Paracetamol' });
  await expect(result(page)).toContainText('Moderate interaction');

  await addPairs(server.db, [['Warfarin', 'Fluconazole']]);
  server.fail({ offline: true, only: /interactions/ });
  await page.reload();
  await pick(page, { A: 'Warfarin', B: 'Fluconazole' });
  await expect(result(page)).toContainText('This pair could not be checked');
});
