import { oncePer } from '../catalogue/index.js';
import { describerOf } from './description.js';
import { readIngredients, withArabicName } from './ingredients.js';
import { checkedByName } from './nameHints.js';
import { readPhrase } from './phrase.js';
import { memoised } from './tables.js';
import { withoutBrand } from './tradeName.js';

// Lists repeat their cells, so each distinct text is read once for as long as its substance reader lives.
const memoryOf = oncePer((readSubstance) => ({
  phraseOf: memoised(readPhrase),
  ingredientsOf: memoised((text) => readIngredients(text, readSubstance)),
  describers: new Map(),
}));

/**
 * A product's substances and composition, from its text as written. What is not certain is null. Products share these
 * objects, so they must not be changed.
 *
 * In a composition, `salts`, `qualifiers`, `amounts` and `units` are parallel to the substances. Amounts are in one
 * unit of the form, or in one `per` (ml, g, or a patch's hours). A pack holds `count` units of `size` `sizeUnit` each.
 */
export function readProduct(written, readSubstance) {
  const { phraseOf, ingredientsOf, describers } = memoryOf(readSubstance);
  const ingredients = ingredientsOf(written.scientificName || written.scientificNameAr || '');
  const { strength, form, route, unit, pack, size } = written;
  const key = `${ingredients.shape}\n${strength}\n${form}\n${route}\n${unit}\n${pack}\n${size}`;
  let describe = describers.get(key);
  if (!describe) describers.set(key, (describe = describerOf(written, ingredients, phraseOf, readSubstance)));

  const { composition: plain, hints } = describe(withoutBrand(written));
  const { substances, salts, qualifiers } = ingredients;
  const composition = salts || qualifiers ? { ...plain, salts, qualifiers } : plain;
  return {
    substances: withArabicName(substances, written.scientificNameAr),
    composition: hints ? checkedByName(composition, substances, hints) : composition,
  };
}
