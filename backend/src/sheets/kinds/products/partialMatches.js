import { agrees, isOpenTo, KEY_FIELDS, namesakesIn } from './storedProducts.js';

/** Whether a row and its namesake differ only in that one of the two says more than the other. */
function differsOnlyInDetail({ text, makerKey, code, scope }, product) {
  if ((code && product.code) || !isOpenTo(scope, product)) return false;
  const pairs = [[makerKey, product.manufacturerId], ...KEY_FIELDS.map((field) => [text[field], product[field]])];
  const differing = pairs.filter(([listed, stored]) => listed !== undefined && !agrees(listed, stored));
  return differing.every(([listed]) => !listed) || differing.every(([, stored]) => !stored);
}

/**
 * Lists gain a maker column, or leave a strength blank. This pairs the `listings` that found no product with the
 * `products` that no row found, as `[listing, product]`, where each is the only one that fits the other.
 */
export function partialMatches(listings, products) {
  const named = namesakesIn(products);
  const fits = listings.map((listing) => named(listing.text).filter((each) => differsOnlyInDetail(listing, each)));
  const rowCounts = new Map();
  for (const product of fits.flat()) rowCounts.set(product, (rowCounts.get(product) ?? 0) + 1);
  return fits.flatMap(([product, another], at) =>
    !another && rowCounts.get(product) === 1 ? [[listings[at], product]] : [],
  );
}
