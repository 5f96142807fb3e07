import { likeKey, unitPriceOf } from '../composition/index.js';
import { compareKeys } from '../text/index.js';
import { sortProducts } from './productOrder.js';

/** Prices per unit can be ranked only where this key is equal. Null where there is no such price. */
function rankingKeyOf(product, priceOf) {
  const per = product.active && unitPriceOf(product, priceOf(product))?.per;
  return per && likeKey(product) ? `${likeKey(product)} ${per}` : null;
}

/** One group for each strength and kind of form, the largest first, and then what cannot be ranked. */
function likeWithLike(sorted, options) {
  const groups = new Map();
  const unranked = [];
  for (const product of sorted) {
    const key = rankingKeyOf(product, options.priceOf);
    if (key === null) unranked.push(product);
    else if (groups.has(key)) groups.get(key).push(product);
    else groups.set(key, [product]);
  }
  const ranked = [...groups]
    .sort(([aKey, a], [bKey, b]) => b.length - a.length || compareKeys(aKey, bKey))
    .map(([, products]) => ({ kind: 'like', products }));
  const rest = sortProducts(unranked, { ...options, by: 'name', descending: false });
  return rest.length > 0 ? [...ranked, { kind: 'unranked', products: rest }] : ranked;
}

/**
 * Sorted products as `{ kind, count, groups: [{ kind, products }] }`. With `apart`, the sections are `alone` and
 * `combination`; otherwise there is one, `all`. A section has one group, `all`, unless it is sorted by price per unit.
 */
export function sectionsOf(products, { apart = false, ...options }) {
  const sorted = sortProducts(products, options);
  const sections = { all: apart ? [] : sorted, alone: [], combination: [] };
  if (apart)
    sorted.forEach((product) => sections[product.scientificNameIds.length > 1 ? 'combination' : 'alone'].push(product));
  return Object.entries(sections)
    .filter(([, members]) => members.length > 0)
    .map(([kind, members]) => ({
      kind,
      count: members.length,
      groups: options.by === 'unitPrice' ? likeWithLike(members, options) : [{ kind: 'all', products: members }],
    }));
}
