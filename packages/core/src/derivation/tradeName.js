const BRAND = /^\s*[a-z\u0600-\u065f\u066e-\u06d3]+/i;

/** What a brand can say by itself, in words that the rest of a name would use. */
const BRAND_HINTS = [
  [/^gyno?$/i, 'vaginal'],
  [/^(?:depo|slow|co)$/i, '$&'],
  [/^liposom/i, 'liposomal'],
  [/^bi$|^depo|retard$|[xs]r$/i, 'release'],
];
const ANY_BRAND_HINT = new RegExp(BRAND_HINTS.map(([pattern]) => pattern.source).join('|'), 'i');
const ARABIC_QUALIFIERS = /(?<= )(?:ريتارد|ممتدة?|مديدة?|فوارة?|للمضغ|معوية?|مهبلية?)(?= |$)/g;

/**
 * The words of a trade name that describe the product. The first is the brand, whatever it spells, though a few
 * brands carry a qualifier: "Gyno-", "Depo-". So may an Arabic name where the English one does not.
 */
export function withoutBrand({ tradeNameEn, tradeNameAr }) {
  const name = tradeNameEn || tradeNameAr || '';
  const brand = BRAND.exec(name)?.[0] ?? '';
  let rest = name.slice(brand.length);
  if (ANY_BRAND_HINT.test(brand)) {
    const [pattern, words] = BRAND_HINTS.find(([each]) => each.test(brand));
    rest += ` ; ${pattern.exec(brand)[0].replace(pattern, words)}`;
  }
  const qualifiers = tradeNameEn && tradeNameAr?.match(ARABIC_QUALIFIERS);
  return qualifiers ? `${rest} ; ${qualifiers.join(' ')}` : rest;
}
