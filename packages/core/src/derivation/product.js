import { oncePer } from '../catalogue/index.js';
import { readIngredients, withArabicName } from './ingredients.js';
import { checkedByName, readNameHints } from './nameHints.js';
import { readPack } from './pack.js';
import { readPhrase } from './phrase.js';
import { readPresentation } from './presentation.js';
import { readStrength } from './strength.js';
import { memoised } from './tables.js';

/** The first word is the brand, whatever it spells. */
const BRAND = /^\s*[a-z\u0600-\u065f\u066e-\u06d3]+/i;
const COLUMNS = ['form', 'route', 'unit', 'pack', 'size'];

// Lists repeat their cells, so each distinct text is read once for as long as its substance reader lives.
const memoryOf = oncePer((readSubstance) => ({
  readSubstance,
  phrase: memoised(readPhrase),
  ingredients: memoised((text) => readIngredients(text, readSubstance)),
  layouts: new Map(),
}));

/** What is read from the columns, which many products share. */
function readLayout(written, ingredients, { phrase }) {
  const count = ingredients.substances.length;
  // Between the amounts of several substances a comma is a separator, never a decimal mark.
  const strength = (count > 1 ? written.strength?.replace(/,/g, ' , ') : written.strength) || ingredients.amounts;
  const columns = Object.fromEntries(COLUMNS.map((column) => [column, phrase(written[column])]));
  return {
    columns,
    listed: phrase(strength).quantities,
    amountCount: ingredients.repeats ? 0 : Math.max(count, 1),
    presentations: new Map(),
    descriptions: new Map(),
  };
}

function describe(name, { columns, listed, amountCount, presentations }, readSubstance) {
  if (!presentations.has(name.gist)) presentations.set(name.gist, readPresentation(name, columns));
  const { form, route, release, traits, powder } = presentations.get(name.gist);
  const pack = readPack(name, listed, columns, form);
  const strength = readStrength(name, listed, amountCount, { form, size: pack.size });
  // The volume beside a powder for injection is only its solvent's.
  const { size, sizeUnit } = form === 'injection' && powder && !strength.per ? { size: null, sizeUnit: null } : pack;
  const { amounts, units, per } = strength;
  const { count } = pack;
  return {
    composition: {
      salts: null,
      qualifiers: null,
      amounts,
      units,
      per,
      form,
      route,
      release,
      traits,
      count,
      size,
      sizeUnit,
    },
    hints: readNameHints(name.words, readSubstance),
  };
}

/**
 * A product's substances and composition, from its text as written. What is not certain is null. Products share these
 * objects, so they must not be changed.
 */
export function readProduct(written, readSubstance) {
  const memory = memoryOf(readSubstance);
  const ingredients = memory.ingredients(written.scientificName || written.scientificNameAr || '');
  const { strength, form, route, unit, pack, size } = written;
  const key = `${ingredients.shape}\n${strength}\n${form}\n${route}\n${unit}\n${pack}\n${size}`;
  let layout = memory.layouts.get(key);
  if (!layout) memory.layouts.set(key, (layout = readLayout(written, ingredients, memory)));

  const name = (written.tradeNameEn || written.tradeNameAr || '').replace(BRAND, '');
  let description = layout.descriptions.get(name);
  if (!description) layout.descriptions.set(name, (description = describe(readPhrase(name), layout, readSubstance)));

  const { substances, salts, qualifiers } = ingredients;
  const composition = salts || qualifiers ? { ...description.composition, salts, qualifiers } : description.composition;
  return {
    substances: withArabicName(substances, written.scientificNameAr),
    composition: description.hints ? checkedByName(composition, substances, description.hints) : composition,
  };
}
