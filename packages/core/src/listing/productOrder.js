import { oncePer } from '../catalogue/index.js';
import { unitPriceOf } from '../composition/index.js';
import { compareKeys } from '../text/index.js';
import { byId, ORDERS, sortedByKey } from './alphabet.js';

export const FREE_SORTS = ['name', 'date'];
export const PAID_SORTS = [...FREE_SORTS, 'price', 'unitPrice'];

/** The date that a list shows: the price's, which is what goes out of date, or else the last change's. */
export const updateDateOf = (product) => product.priceUpdatedAt ?? product.modifiedAt;

const VALUES = {
  date: updateDateOf,
  price: (product, priceOf) => priceOf(product),
  unitPrice: (product, priceOf) => unitPriceOf(product, priceOf(product))?.price,
};

const byMeasure = (a, b) => compareKeys(a ?? Infinity, b ?? Infinity);

/** Products of one name stand by strength, then by the size of the pack. */
const byStrengthAndPack = (a, b) =>
  byMeasure(a.composition?.amounts?.[0], b.composition?.amounts?.[0]) ||
  byMeasure(a.composition?.count, b.composition?.count) ||
  byMeasure(a.composition?.size, b.composition?.size) ||
  byId(a, b);

/** Stable, so that equal values stay in the order of their names. Unknown values go last either way. */
export function sortedByValue(records, valueOf, descending) {
  const known = [];
  const unknown = [];
  records.forEach((record, place) => {
    const value = valueOf(record) ?? null;
    if (value === null) unknown.push(record);
    else known.push({ record, value, place });
  });
  const sign = descending ? -1 : 1;
  known.sort((a, b) => sign * compareKeys(a.value, b.value) || a.place - b.place);
  return known.map(({ record }) => record).concat(unknown);
}

// Every sort starts from the order of names, so a list that is sorted again does not work that out anew.
const nameOrdersOf = oncePer(() => ({}));
const inNameOrder = (products, language) =>
  (nameOrdersOf(products)[language] ??= sortedByKey(products, ORDERS.tradeName[language].place, byStrengthAndPack));

/** `by` is one of PAID_SORTS. Discontinued products go last. */
export function sortProducts(products, { by, descending = false, language, priceOf }) {
  let sorted = inNameOrder(products, language);
  if (by !== 'name') sorted = sortedByValue(sorted, (product) => VALUES[by](product, priceOf), descending);
  else if (descending) sorted = [...sorted].reverse();
  const onSale = sorted.filter(({ active }) => active);
  return onSale.length === sorted.length ? onSale : onSale.concat(sorted.filter(({ active }) => !active));
}
