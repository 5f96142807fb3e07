import { differs } from './changeSet.js';

/** What a price is the price of. */
export const PRICED_FIELDS = ['unit', 'pack', 'size'];

const UNKNOWN_PRODUCT = {
  id: null,
  version: null,
  code: null,
  codeScope: null,
  tradeNameEn: null,
  tradeNameAr: null,
  scientificName: null,
  scientificNameAr: null,
  strength: null,
  form: null,
  route: null,
  unit: null,
  pack: null,
  size: null,
  agencyId: null,
  manufacturerId: null,
  country: null,
  price: null,
  priceUpdatedAt: null,
  modifiedAt: null,
  active: true,
  // Inactive only because a complete list lacked it, so that a list which has it brings it back.
  unlisted: false,
  asListed: null,
  scientificNameIds: null,
  composition: null,
  leafletVersion: null,
  leafletText: null,
};

const later = (a, b) => (a > b ? a : b);

/**
 * Adds (`before` is null) or changes a product: stamps its dates, and derives its links and composition from its text.
 * With `confirmsPrice`, an unchanged price is dated anew. A new product from an export keeps its date of change as
 * `addedAt`, and one whose text ReadingThreads have read brings its `reading`. Returns `before` if nothing changes.
 */
export function saveProduct(changes, substances, before, fields, { date, confirmsPrice = false, addedAt, reading }) {
  const stored = before ?? UNKNOWN_PRODUCT;
  const product = Object.assign({ ...stored }, fields);
  if (product.active) product.unlisted = false;
  if (product.price === null) product.priceUpdatedAt = null;
  else if (confirmsPrice || product.price !== stored.price) product.priceUpdatedAt = date;
  if (before && !differs(before, product)) return before;

  product.modifiedAt = before ? later(before.modifiedAt, date) : (addedAt ?? date);
  Object.assign(product, substances.derive(product, reading));
  const saved = before ? changes.save('products', before, product) : changes.add('products', product);
  if (saved.leafletText !== stored.leafletText) saved.leafletVersion = saved.version;
  return saved;
}
