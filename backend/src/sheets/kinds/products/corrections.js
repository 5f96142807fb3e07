import { textKey } from './keys.js';
import { storedProducts } from './storedProducts.js';

const isSame = (a, b) => a === b || (typeof a === 'string' && typeof b === 'string' && textKey(a) === textKey(b));

/** `fields` with the product's own value wherever the list only repeats what a person has since corrected. */
export function withCorrections(product, fields) {
  if (!product.asListed) return fields;
  const repeated = Object.keys(product.asListed).filter((field) => isSame(fields[field], product.asListed[field]));
  return { ...fields, ...Object.fromEntries(repeated.map((field) => [field, product[field]])) };
}

/** Finds the products that a listing describes as they were before a correction. */
export function correctedProducts(products) {
  const corrected = new Map(products.filter(({ asListed }) => asListed).map((product) => [product.id, product]));
  if (corrected.size === 0) return () => [];
  const underAnyName = storedProducts([...corrected.values()].flatMap((each) => [each, { ...each, ...each.asListed }]));

  function describes(listing, product) {
    const { manufacturerId: makerKey } = withCorrections(product, { manufacturerId: listing.makerKey });
    const text = withCorrections(product, listing.text);
    return storedProducts([product])({ ...listing, text, makerKey }).products.length > 0;
  }

  return (listing) => {
    const { tradeNameEn, tradeNameAr } = listing.text;
    const ids = new Set(underAnyName({ text: { tradeNameEn, tradeNameAr } }).products.map(({ id }) => id));
    return [...ids].map((id) => corrected.get(id)).filter((product) => describes(listing, product));
  };
}
