import { productsOfScientificName } from '../catalogue/index.js';
import { sortByName } from './alphabet.js';
import { sortedByValue, updateDateOf } from './productOrder.js';

/** The update date of a scientific name's newest product, or null. */
export const newestDateOf = (catalogue, { id }) =>
  productsOfScientificName(catalogue, id)
    .map(updateDateOf)
    .reduce((newest, date) => (date && (newest === null || date > newest) ? date : newest), null);

/** `by` is `name` or `date`. */
export function sortScientificNames(catalogue, names, { by, descending = false, language }) {
  const sorted = sortByName(names, 'name', language);
  if (by === 'date') return sortedByValue(sorted, (name) => newestDateOf(catalogue, name), descending);
  return descending ? sorted.reverse() : sorted;
}
