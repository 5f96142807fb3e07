import { dayOf } from '@drug-directory/core/days';
import { memoised } from '@drug-directory/core/derivation';
import { same } from '../../../catalogue/changeSet.js';

export const dayOfInstant = memoised(dayOf);

/** The day of a product's price, which is that of the newest list to have priced it. */
export const pricedOnOf = ({ priceUpdatedAt }) => (priceUpdatedAt ? dayOfInstant(priceUpdatedAt) : '');

/** Whether a row states dates, and all are before `day`. */
export function predates({ values: { priceDate, modified } }, asOf, day) {
  const stated = [priceDate, modified, asOf].filter(Boolean);
  return stated.length > 0 && stated.every((each) => each < day);
}

/** Both the price and the rest of the row must be dated: neither's own date says anything of the other. */
const isOutdated = (row, asOf, stored) =>
  Boolean(asOf ?? (row.values.priceDate && row.values.modified)) && predates(row, asOf, pricedOnOf(stored));

/**
 * Whether a row is older than the product's price and disagrees with what is stored. Its other fields may then describe
 * the product as it once was, so not even blanks are filled from it.
 */
export function isSuperseded(row, asOf, stored, fields) {
  if (!isOutdated(row, asOf, stored)) return false;
  const contradicts = (field) => field !== 'active' && stored[field] !== null && !same(stored[field], fields[field]);
  return Object.keys(fields).some(contradicts);
}
