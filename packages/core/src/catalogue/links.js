import { oncePer } from './catalogue.js';

export const TERM_KINDS = ['category', 'indication', 'sideEffect', 'diseaseCategory'];

const NONE = Object.freeze([]);

/** Makes a lookup from a key to the records of `table` that `keysOf` files under it. */
export function linkIndex(table, keysOf) {
  const indexOf = oncePer((rows) => {
    const index = new Map();
    rows.forEach((record) => {
      for (const key of keysOf(record)) {
        const linked = index.get(key);
        if (linked) linked.push(record);
        else index.set(key, [record]);
      }
    });
    return index;
  });
  return (catalogue, key) => indexOf(catalogue[table]).get(key) ?? NONE;
}

const existing = (table, ids) => ids.map((id) => table.get(id)).filter(Boolean);
const linksOfTerm = linkIndex('clinicalLinks', (link) => link.termIds);

export const productsOfScientificName = linkIndex('products', (product) => product.scientificNameIds);
export const productsOfAgency = linkIndex('products', (product) => [product.agencyId]);
export const productsOfManufacturer = linkIndex('products', (product) => [product.manufacturerId]);
export const termsOfKind = linkIndex('terms', (term) => [term.kind]);

export const termsOfScientificName = (catalogue, id) =>
  existing(catalogue.terms, catalogue.clinicalLinks.get(id)?.termIds ?? NONE);

export const scientificNamesOfTerm = (catalogue, termId) =>
  existing(
    catalogue.scientificNames,
    linksOfTerm(catalogue, termId).map((link) => link.id),
  );
