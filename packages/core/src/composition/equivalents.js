import { oncePer, productsOfScientificName } from '../catalogue/index.js';
import { isBrandSpecific, mustBeStated } from './cautions.js';
import { INJECTED_ROUTES } from './forms.js';
import { doseKeysOf, likeKey } from './measures.js';

const saltIn = ({ composition, scientificNameIds }, id) => composition?.salts?.[scientificNameIds.indexOf(id)] ?? null;
const wayIn = (route) => (INJECTED_ROUTES.includes(route.split('+')[0]) ? 'injected' : route);
const saltChoicesOf = oncePer(() => new Map());

/** Whether the catalogue has two salts of a substance for a route. A product of unknown route may be for any. */
function hasSeveralSalts(catalogue, id, route) {
  const choices = saltChoicesOf(catalogue.products);
  const key = `${id} ${route}`;
  if (!choices.has(key)) {
    const salts = new Set();
    for (const product of productsOfScientificName(catalogue, id)) {
      const salt = saltIn(product, id);
      if (salt && wayIn(product.composition.route ?? route) === wayIn(route)) salts.add(salt);
    }
    choices.set(key, salts.size > 1);
  }
  return choices.get(key);
}

/** The first thing that would have to be known to compare the product with another. */
function unknownOf(catalogue, product) {
  const { composition, scientificNameIds: ids } = product;
  if (ids.length === 0 || !composition || !ids.every((id) => catalogue.scientificNames.has(id))) return 'ingredients';
  if (!composition.amounts) return 'strength';
  const missing = ['form', 'route', 'release'].find((field) => !composition[field]);
  if (missing) return missing;
  if (!doseKeysOf(composition)) return 'volume';
  if (composition.form === 'inhaler' && !composition.traits) return 'device';
  return ids.some((id) => !saltIn(product, id) && hasSeveralSalts(catalogue, id, composition.route)) ? 'salt' : null;
}

const isInterchangeable = (catalogue, { scientificNameIds, composition }) =>
  scientificNameIds.every((id) => {
    const record = catalogue.scientificNames.get(id);
    return record?.interchangeable !== false && !(composition && isBrandSpecific(record, composition));
  });

/** The active products that are certainly the same medicine, in no order. docs/equivalents.md has the rules. */
export function equivalentsOf(catalogue, product) {
  if (!isInterchangeable(catalogue, product) || unknownOf(catalogue, product)) return [];
  const { composition, scientificNameIds: ids } = product;
  function sameSalt(other, id) {
    const [own, others] = [saltIn(product, id), saltIn(other, id)];
    if (own === others) return true;
    const record = catalogue.scientificNames.get(id);
    return !hasSeveralSalts(catalogue, id, composition.route) && !mustBeStated(record, own ?? others, composition);
  }
  return productsOfScientificName(catalogue, ids[0]).filter(
    (other) =>
      other.active &&
      other.id !== product.id &&
      other.scientificNameIds.length === ids.length &&
      other.composition?.route === composition.route &&
      likeKey(other) === likeKey(product) &&
      ids.every((id) => sameSalt(other, id)) &&
      isInterchangeable(catalogue, other),
  );
}

/**
 * For a product without equivalents: `reason` is `notInterchangeable`, `noneListed` or `unknown`, and then `field` is
 * ingredients, strength, form, route, release, volume, device or salt.
 */
export function whyNoEquivalents(catalogue, product) {
  if (!isInterchangeable(catalogue, product)) return { reason: 'notInterchangeable', field: null };
  const field = unknownOf(catalogue, product);
  return { reason: field ? 'unknown' : 'noneListed', field };
}
