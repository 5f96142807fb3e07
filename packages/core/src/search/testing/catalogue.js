import { applyChanges, emptyCatalogue } from '../../catalogue/index.js';

export const productOf = (id, tradeNameEn, fields) => ({
  id: String(id),
  tradeNameEn,
  tradeNameAr: null,
  scientificNameIds: [],
  agencyId: null,
  manufacturerId: null,
  active: true,
  ...fields,
});

export const changed = (catalogue, records, removed = {}) => applyChanges(catalogue, [{ records, removed }]);

/** Each product is a trade name, or `[name, fields]`. */
export const catalogueOf = (products, tables) =>
  changed(emptyCatalogue, {
    products: products.map((product, at) => productOf(at + 1, ...[product].flat())),
    ...tables,
  });
