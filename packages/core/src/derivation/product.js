import { oncePer } from '../catalogue/index.js';
import { describe, readColumns } from './description.js';
import { readIngredients, withArabicName } from './ingredients.js';
import { checkedByName, readNameHints } from './nameHints.js';
import { readPhrase } from './phrase.js';
import { memoised } from './tables.js';
import { withoutBrand } from './tradeName.js';

/** All that readProduct reads of a product. */
export const READ_FIELDS = [
  ...['tradeNameEn', 'tradeNameAr', 'scientificName', 'scientificNameAr'],
  ...['strength', 'form', 'route', 'unit', 'pack', 'size'],
];

// Lists repeat their cells, so each distinct text is read once for as long as its substance reader lives.
const memoryOf = oncePer((readSubstance) => ({
  phraseOf: memoised(readPhrase),
  ingredientsOf: memoised((text) => readIngredients(text, readSubstance)),
  columnsByText: new Map(),
}));

/**
 * A product's substances and composition, from its text as written. What is not certain is null. Products share parts of the
 * result, so it must not be changed.
 *
 * In a composition, `salts`, `qualifiers`, `amounts` and `units` are parallel to the substances. Amounts are in one
 * unit of the form, or in one `per` (ml, g, or a patch's hours). A pack holds `count` units of `size` `sizeUnit` each.
 */
export function readProduct(written, readSubstance) {
  const { phraseOf, ingredientsOf, columnsByText } = memoryOf(readSubstance);
  const ingredients = ingredientsOf(written.scientificName || written.scientificNameAr || '');
  const { strength, form, route, unit, pack, size } = written;
  const key = `${strength}\n${form}\n${route}\n${unit}\n${pack}\n${size}`;
  let columns = columnsByText.get(key);
  if (!columns) columnsByText.set(key, (columns = readColumns(written, phraseOf)));

  const name = readPhrase(withoutBrand(written));
  const composition = describe(name, columns, ingredients, phraseOf);
  const hints = readNameHints(name.words.concat(columns.pack.words), readSubstance);
  return {
    substances: withArabicName(ingredients.substances, written.scientificNameAr),
    composition: hints ? checkedByName(composition, ingredients.substances, hints) : composition,
  };
}
