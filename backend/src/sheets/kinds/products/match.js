import { correctedProducts, withCorrections } from './corrections.js';
import { codeKey, textKey, whollyDifferent } from './keys.js';
import { faultOf } from './listing.js';
import { partialMatches } from './partialMatches.js';
import { KEY_FIELDS, storedProducts } from './storedProducts.js';

const DESCRIPTION = 'name, strength, form, pack and maker';
const NOT_FOUND = { products: [] };

const nameOf = ({ tradeNameEn, tradeNameAr }) => tradeNameEn ?? tradeNameAr;

function keyOf({ code, scope, text, makerKey }) {
  if (code) return `${scope}\n${codeKey(code)}`;
  let key = `${textKey(nameOf(text))}\t${makerKey ?? ''}`;
  for (const field of KEY_FIELDS) key += `\t${textKey(text[field])}`;
  return key;
}

/** Whether a listing still describes the product that `claimant` has taken, once that is updated. */
function repeats(listing, { stored, text, makerKey = stored.manufacturerId }) {
  return storedProducts([{ ...stored, ...text, manufacturerId: makerKey }])(listing).products.length > 0;
}

/** Gives the function that sets a listing's `stored` to the one of its candidates that is free, or rejects it. */
function pairing(tally) {
  const claimants = new Map();
  return (listing, candidates) => {
    const { row, text, code } = listing;
    const free = candidates.filter(({ id }) => !claimants.has(id));
    const uncoded = free.filter((product) => !product.code);
    const [stored = null, another] = uncoded.length === 1 ? uncoded : free;
    const repeated =
      !stored && !code && candidates.map(({ id }) => claimants.get(id)).find((other) => repeats(listing, other));

    if (another)
      tally.reject(row, `It fits ${free.length} stored products. Say which by its code, or its ${DESCRIPTION}.`);
    else if (repeated) tally.rejectRepeat(row, repeated.row, 'product');
    else if (!stored && !nameOf(text)) tally.reject(row, `It has no trade name, and no product has the code ${code}.`);
    else if (stored && whollyDifferent(stored, withCorrections(stored, text))) {
      tally.reject(row, `The code ${code} belongs to "${nameOf(stored)}", a wholly different name.`);
    } else {
      if (stored) claimants.set(stored.id, listing);
      listing.stored = stored;
    }
  };
}

/**
 * Pairs each listing with its stored product, as `listing.stored`, or with null if it is new. A rejected one is
 * left without. Returns the ids of all products that any row may mean, rejected rows included.
 */
export function matchListings(products, listings, unread, tally) {
  const find = products.length > 0 ? storedProducts(products) : () => NOT_FOUND;
  const findCorrected = correctedProducts(products);
  const pair = pairing(tally);
  const mentioned = new Set();
  const rowOfKey = new Map();
  function mention(listing) {
    const current = find(listing);
    const found = current.products.length > 0 ? current : { former: true, products: findCorrected(listing) };
    for (const { id } of found.products) mentioned.add(id);
    return found;
  }

  // Wherever they stand, a row with a product's code has the first claim on it, and one with its former text the last.
  const [later, last] = [[], []];
  for (const listing of listings) {
    const { row, code } = listing;
    const { exact, former, products: candidates } = mention(listing);
    const fault = faultOf(listing);
    const key = keyOf(listing);
    if (fault) tally.reject(row, fault);
    else if (rowOfKey.has(key)) tally.rejectRepeat(row, rowOfKey.get(key), code ? 'code' : DESCRIPTION);
    else {
      rowOfKey.set(key, row);
      if (candidates.length === 0 && nameOf(listing.text)) listing.stored = null;
      else if (exact || candidates.length === 0) pair(listing, candidates);
      else (former ? last : later).push([listing, candidates]);
    }
  }
  for (const [listing, candidates] of [...later, ...last]) pair(listing, candidates);

  // A row whose strength or maker could not be read may be any product of its name.
  for (const { text, code, scope } of unread) {
    const names = { tradeNameEn: text.tradeNameEn, tradeNameAr: text.tradeNameAr };
    if (!code || mention({ text: names, code, scope }).products.length === 0) mention({ text: names });
  }

  const unmentioned = products.filter(({ id }) => !mentioned.has(id));
  const unpaired = unmentioned.length > 0 ? listings.filter(({ stored }) => stored === null) : [];
  for (const [listing, product] of partialMatches(unpaired, unmentioned)) {
    listing.stored = product;
    mentioned.add(product.id);
  }
  return mentioned;
}
