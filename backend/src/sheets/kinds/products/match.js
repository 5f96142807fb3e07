import { codeKey, textKey, whollyDifferent } from './keys.js';
import { faultOf } from './listing.js';
import { KEY_FIELDS, storedProducts } from './storedProducts.js';

const DESCRIPTION = 'name, strength, form, pack and maker';

const nameOf = ({ tradeNameEn, tradeNameAr }) => tradeNameEn ?? tradeNameAr;

function keyOf({ code, scope, text, makerKey }) {
  if (code) return `${scope}\n${codeKey(code)}`;
  let key = `${textKey(nameOf(text))}\t${makerKey ?? ''}`;
  for (const field of KEY_FIELDS) key += `\t${textKey(text[field])}`;
  return key;
}

/**
 * Pairs each listing with its stored product, as `listing.stored`, or with null if it is new. Returns the listings
 * that are taken, and the ids of all products that any row may mean, rejected rows included.
 */
export function matchListings(products, listings, unread, tally) {
  const find = products.length > 0 ? storedProducts(products) : () => ({ products: [] });
  const mentioned = new Set();
  const rowOfKey = new Map();
  const rowOfProduct = new Map();
  const mention = (listing) => {
    const found = find(listing);
    for (const { id } of found.products) mentioned.add(id);
    return found;
  };

  function pair(listing, candidates) {
    const { row, text, code } = listing;
    const free = candidates.filter(({ id }) => !rowOfProduct.has(id));
    const uncoded = free.filter((product) => !product.code);
    const [stored = null, another] = uncoded.length === 1 ? uncoded : free;
    if (another) return tally.reject(row, `It fits ${free.length} stored products. Add a code, or the ${DESCRIPTION}.`);
    if (!stored && !code && candidates.length > 0)
      return tally.rejectRepeat(row, rowOfProduct.get(candidates[0].id), 'product');
    if (!stored && !nameOf(text))
      return tally.reject(row, `It has no trade name, and no product has the code ${code}.`);
    if (stored && whollyDifferent(stored, text)) {
      return tally.reject(row, `The code ${code} belongs to "${nameOf(stored)}", a wholly different name.`);
    }
    if (stored) rowOfProduct.set(stored.id, row);
    listing.stored = stored;
  }

  // A row that names its product's code has the first claim on it, wherever it stands.
  const later = [];
  for (const listing of listings) {
    const { row, code } = listing;
    const { exact, products: candidates } = mention(listing);
    const fault = faultOf(listing);
    const key = keyOf(listing);
    if (fault) tally.reject(row, fault);
    else if (rowOfKey.has(key)) tally.rejectRepeat(row, rowOfKey.get(key), code ? 'code' : DESCRIPTION);
    else {
      rowOfKey.set(key, row);
      if (exact || candidates.length === 0) pair(listing, candidates);
      else later.push([listing, candidates]);
    }
  }
  for (const [listing, candidates] of later) pair(listing, candidates);

  // A row whose strength or maker could not be read may be any product of its name.
  for (const { text, code, scope } of unread) {
    const names = { tradeNameEn: text.tradeNameEn, tradeNameAr: text.tradeNameAr };
    if (!code || mention({ text: names, code, scope }).products.length === 0) mention({ text: names });
  }
  return { taken: listings.filter(({ stored }) => stored !== undefined), mentioned };
}
