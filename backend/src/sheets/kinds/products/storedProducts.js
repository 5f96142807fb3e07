import { codeKey, textKey, unpadded, whollyDifferent } from './keys.js';

/** With the name and the maker, these tell products without a code apart. The size is part of the pack. */
export const KEY_FIELDS = ['strength', 'form', 'pack', 'size'];

/** An index that is built when it is first asked, since most files need only one of the three. */
function lazyIndex(products, keyOf) {
  let index;
  return (key) => {
    if (!index) {
      index = new Map();
      for (const product of products) {
        const own = keyOf(product);
        if (index.has(own)) index.get(own).push(product);
        else if (own) index.set(own, [product]);
      }
    }
    return index.get(key) ?? [];
  };
}

const preferring = (products, test) => (products.length > 1 && products.some(test) ? products.filter(test) : products);
export const isOpenTo = (scope, product) => !scope || !product.agencyId || product.agencyId === scope;
export const agrees = (a, b) => a === b || textKey(a) === textKey(b);

/** Finds the products with a row's trade name. */
export function namesakesIn(products) {
  const withEnglishName = lazyIndex(products, ({ tradeNameEn }) => textKey(tradeNameEn));
  const withArabicName = lazyIndex(products, ({ tradeNameAr }) => textKey(tradeNameAr));
  return ({ tradeNameEn, tradeNameAr }) => {
    if (!tradeNameEn) return withArabicName(textKey(tradeNameAr));
    const found = withEnglishName(textKey(tradeNameEn));
    if (found.length > 0 || !tradeNameAr) return found;
    return withArabicName(textKey(tradeNameAr)).filter((product) => !product.tradeNameEn);
  };
}

/** Finds the stored products that a listing may mean. More than one means that the row does not say which. */
export function storedProducts(products) {
  const withCode = lazyIndex(products, ({ code }) => code && unpadded(code));
  const named = namesakesIn(products);

  /** A column that the sheet lacks agrees with anything, though not across agencies. */
  function described({ text, makerKey, scope }) {
    const given = KEY_FIELDS.filter((field) => text[field] !== undefined);
    const lacking = KEY_FIELDS.filter((field) => text[field] === undefined);
    const isWhole = (product) =>
      (makerKey !== undefined || !product.manufacturerId) && lacking.every((field) => !product[field]);
    return named(text).filter(
      (product) =>
        (makerKey === undefined || makerKey === product.manufacturerId) &&
        given.every((field) => agrees(text[field], product[field])) &&
        (makerKey || isOpenTo(scope, product) || isWhole(product)),
    );
  }

  function byCode(listing) {
    const { code, scope, text } = listing;
    const similar = withCode(unpadded(code));
    const exact = similar.filter((product) => product.codeScope === scope && codeKey(product.code) === codeKey(code));
    if (exact.length > 0) return { exact: true, products: exact };
    // Without a name, nothing shows that the same number in another list means the same product.
    if (!text.tradeNameEn && !text.tradeNameAr) {
      return { products: similar.filter((product) => scope && product.codeScope === scope) };
    }
    // The same list may come once with --agency and once without, or lose its zeros. Then the name must agree too.
    const isSameList = (product) =>
      product.codeScope === scope || (scope ? !product.codeScope && isOpenTo(scope, product) : true);
    const candidates = similar.filter((product) => isSameList(product) && !whollyDifferent(product, text));
    const namesakes = described(listing);
    const sure = candidates.filter((product) => namesakes.includes(product) || (scope && product.agencyId === scope));
    if (sure.length > 0) return { products: sure };
    const isUncoded = (product) => !product.code || (scope && !product.codeScope && product.agencyId === scope);
    return { products: namesakes.filter(isUncoded) };
  }

  // A name in Arabic alone is first that of a product which has no other.
  const isNamedAlike = (text) => (product) => Boolean(product.tradeNameEn) === Boolean(text.tradeNameEn);
  const byDescription = (listing) => ({ products: preferring(described(listing), isNamedAlike(listing.text)) });

  return (listing) => (listing.code ? byCode(listing) : byDescription(listing));
}
