import { linkIndex } from '../catalogue/index.js';
import { countryKey, formKindOf, strengthLabel } from '../composition/index.js';
import { compareKeys, nameKey } from '../text/index.js';

const KEYS = {
  strength: (product) => strengthLabel(product, 'en'),
  form: (product) => formKindOf(product) ?? (product.form ? `as written ${nameKey(product.form)}` : null),
  agent: (product) => product.agencyId,
  maker: (product) => product.manufacturerId,
  country: (product) => countryKey(product.country),
};

export const FACETS = Object.keys(KEYS);

export const productsOfCountry = linkIndex('products', (product) => [countryKey(product.country)]);

/** `chosen` maps a facet to one of its keys. The key null stands for "unknown"; undefined leaves the facet open. */
export function narrow(products, chosen) {
  const facets = FACETS.filter((facet) => chosen[facet] !== undefined);
  if (facets.length === 0) return products;
  return products.filter((product) => facets.every((facet) => KEYS[facet](product) === chosen[facet]));
}

/** Single substances before combinations, solids before liquids, and then by amount. */
function byStrength({ composition: a }, { composition: b }) {
  if (!a?.amounts || !b?.amounts) return Number(!a?.amounts) - Number(!b?.amounts);
  const basisOf = ({ per, units }) => `${per ?? ''} ${units[0]}`;
  return a.amounts.length - b.amounts.length || compareKeys(basisOf(a), basisOf(b)) || a.amounts[0] - b.amounts[0];
}

/** A facet's choices as `{ key, count, example }`, where `count` is what choosing it would leave. Unknown goes last. */
export function choicesOf(products, facet, chosen) {
  const choices = new Map();
  for (const product of narrow(products, { ...chosen, [facet]: undefined })) {
    const key = KEYS[facet](product);
    if (!choices.has(key)) choices.set(key, { key, count: 0, example: product });
    choices.get(key).count += 1;
  }
  return [...choices.values()].sort(
    (a, b) =>
      Number(a.key === null) - Number(b.key === null) ||
      (facet === 'strength' ? byStrength(a.example, b.example) : b.count - a.count) ||
      compareKeys(a.key, b.key),
  );
}
