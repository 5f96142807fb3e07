import { daysFromNow } from '../../testing/helpers.js';
import { startTestApp } from '../../testing/testApp.js';

/** A paid user with one empty order at `path`, and four products of two agents. `ask` calls as that user. */
export async function startBuyer(t) {
  const server = await startTestApp(t);
  const [syrup, tablet, old, unpriced] = await server.addProducts([
    { tradeNameEn: 'Tussal', agency: 'Zabid Pharma', price: 125_050 },
    { tradeNameEn: 'Dolex', agency: 'Aden Drugs', price: 40_010 },
    { tradeNameEn: 'Oldex', agency: 'Aden Drugs', price: 700, date: daysFromNow(-400) },
    { tradeNameEn: 'Nulex', agency: 'Aden Drugs' },
  ]);
  const buyer = await server.addUser({ paidUntil: daysFromNow(30) });
  const ask = (method, url, body) => server.call(method, url, { as: buyer, body });
  const path = `/orders/${(await ask('POST', '/orders', { title: 'Weekly' })).body.id}`;
  const add = (product, fields) => ask('POST', `${path}/lines`, { productId: product.id, ...fields });
  const read = async () => (await ask('GET', path)).body;
  return { ...server, buyer, ask, path, add, read, syrup, tablet, old, unpriced };
}
