import { daysFromNow } from '@drug-directory/backend/testing/helpers.js';
import { test as base } from './index.js';

const TABLETS = { strength: '500 mg', form: 'Tablet', pack: '20', scientificName: 'Paracetamol' };
const PRODUCTS = [
  { ...TABLETS, tradeNameEn: 'Dolex', tradeNameAr: 'دولكس', agency: 'Aden Drugs', price: 40_010 },
  { ...TABLETS, tradeNameEn: 'Oldex', agency: 'Aden Drugs', price: 70_000, date: daysFromNow(-400) },
  { ...TABLETS, tradeNameEn: 'Nulex', agency: 'Aden Drugs' },
  { tradeNameEn: 'Tussal', form: 'Syrup', agency: 'Zabid Pharma', price: 125_050 },
];

export const test = base.extend({
  standIn: [{ sample: false }, { option: true }],

  /** A signed-in paid user and four products. `startOrder(names)` makes an order of them, and gives its path. */
  buyer: async ({ server, signInAs }, provide) => {
    const products = Object.fromEntries((await server.addProducts(PRODUCTS)).map((each) => [each.tradeNameEn, each]));
    const user = await signInAs(await server.addUser({ paidUntil: daysFromNow(30) }));
    const ask = async (method, url, body) => (await server.call(method, url, { as: user, body })).body;

    async function startOrder(names) {
      const path = `/orders/${(await ask('POST', '/orders', { title: 'Weekly' })).id}`;
      for (const name of names) await ask('POST', `${path}/lines`, { productId: products[name].id });
      return path;
    }

    await provide({ user, products, ask, startOrder });
  },
});

export const lineOf = (page, name) => page.getByRole('group', { name, exact: true });
