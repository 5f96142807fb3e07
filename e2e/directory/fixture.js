import { daysFromNow } from '@drug-directory/backend/testing/helpers.js';
import { expect, test as base } from '../support/index.js';

const SABA = { agency: 'Saba Trading', manufacturer: 'Raydan Labs', country: 'Yemen' };
const AWSAN = { agency: 'Awsan Trading', manufacturer: 'Thames Remedies', country: 'UK' };

const paracetamol = (tradeNameEn, tradeNameAr, source, rials, daysOld, fields) => ({
  tradeNameEn,
  tradeNameAr,
  scientificName: 'Paracetamol',
  scientificNameAr: 'باراسيتامول',
  strength: '500 mg',
  form: 'Tablet',
  unit: 'Blister',
  pack: '24',
  price: rials && rials * 100,
  date: daysFromNow(-daysOld),
  ...source,
  ...fields,
});

// By name, date, price and price per tablet, these stand in four different orders.
const PRODUCTS = [
  paracetamol('Feverol', 'فيفرول', SABA, 390, 10, { leafletText: 'Take after food.' }),
  paracetamol('Calmex', 'كالمكس', AWSAN, 680, 400, { pack: '48', form: 'Film-coated tablet' }),
  paracetamol('Zedol', 'زيدول', AWSAN, 300, 50, { pack: '10', country: 'United Kingdom' }),
  paracetamol('Adamol', null, SABA, null, 30),
  paracetamol('Feverol Syrup', 'فيفرول شراب', SABA, 500, 20, {
    strength: '120 mg/5 ml',
    form: 'Syrup',
    pack: '1',
    size: '100 ml',
  }),
  paracetamol('Calmex Plus', 'كالمكس بلس', AWSAN, 900, 5, {
    scientificName: 'Paracetamol + Caffeine',
    scientificNameAr: null,
    strength: '500 mg + 65 mg',
  }),
];

/** A small directory of paracetamol. `products` holds its records by English name. */
export const test = base.extend({
  standIn: { sample: false },
  products: [
    async ({ server }, provide) => {
      const added = await server.addProducts(PRODUCTS);
      await provide(Object.fromEntries(added.map((product) => [product.tradeNameEn, product])));
    },
    { auto: true },
  ],
  signInPaid: ({ server, signInAs }, provide) =>
    provide(async () => signInAs(await server.addUser({ paidUntil: daysFromNow(30) }))),
});

export const rowsOf = (page) => page.getByRole('main').getByRole('link');

/** The list recycles its rows, so their order is the one on the screen and not the one in the page. */
export function expectRows(scope, names) {
  const firstLines = (rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.split('\n')[0]);
  return expect.poll(() => scope.getByRole('link').evaluateAll(firstLines)).toEqual(names);
}

export async function openParacetamol(page) {
  await page.goto('/scientific-names');
  await rowsOf(page).filter({ hasText: 'Paracetamol' }).click();
}

/** Resolves once the device has stored everything that it downloads before the interactions. */
export const downloaded = (page) => page.waitForResponse(/catalogue\/interactions/);
