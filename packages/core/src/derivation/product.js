import { oncePer } from '../catalogue/index.js';
import { readIngredients, withArabicName } from './ingredients.js';
import { readPack } from './pack.js';
import { readPhrase } from './phrase.js';
import { readPresentation } from './presentation.js';
import { readStrength } from './strength.js';
import { memoised } from './tables.js';

/** The first word is the brand, whatever it spells. */
const BRAND = /^\s*[a-z\u0600-\u065f\u066e-\u06d3]+/i;

// Lists repeat their cells, so each distinct text is read once for as long as its substance reader lives.
const memoryOf = oncePer((readSubstance) => ({
  phrase: memoised(readPhrase),
  ingredients: memoised((text) => readIngredients(text, readSubstance)),
  descriptions: new Map(),
}));

/** An injection's "75 mg/3 ml" names its volume. A powder's volume is only its solvent's. */
function injectionVolume({ size }, { per, basis }, powder) {
  if (powder && !per) return null;
  if (per !== 'ml' || basis === 1) return size;
  return size === undefined || size === basis ? basis : null;
}

function describe(written, name, ingredients, { phrase }) {
  const count = ingredients.substances.length;
  // Between the amounts of several substances a comma is a separator, never a decimal mark.
  const strength = (count > 1 ? written.strength?.replace(/,/g, ' , ') : written.strength) || ingredients.amounts;
  const phrases = {
    name: phrase(name),
    form: phrase(written.form),
    route: phrase(written.route),
    unit: phrase(written.unit),
    pack: phrase(written.pack),
    size: phrase(written.size),
    ingredients: phrase(ingredients.qualifiers),
    strength: phrase(strength).quantities,
  };
  const { form, route, release, traits, powder } = readPresentation(phrases);
  const pack = readPack(phrases, form);
  const read = readStrength(phrases, ingredients.repeats ? NaN : count || 1, { form, size: pack.size });
  const size = (form === 'injection' ? injectionVolume(pack, read, powder) : pack.size) ?? null;
  const sizeUnit = size === null ? null : (pack.sizeUnit ?? 'ml');
  const { amounts, units, per } = read;
  return { salts: null, amounts, units, per, form, route, release, traits, count: pack.count, size, sizeUnit };
}

/** A product's substances and composition, from its text as written. What is not certain is null. */
export function readProduct(written, readSubstance) {
  const memory = memoryOf(readSubstance);
  const ingredients = memory.ingredients(written.scientificName || written.scientificNameAr || '');
  const name = (written.tradeNameEn || written.tradeNameAr || '').replace(BRAND, '');
  const { strength, form, route, unit, pack, size } = written;
  const key = [name, ingredients.shape, strength, form, route, unit, pack, size].join('\n');
  let description = memory.descriptions.get(key);
  if (!description) memory.descriptions.set(key, (description = describe(written, name, ingredients, memory)));
  return {
    substances: withArabicName(ingredients.substances, written.scientificNameAr),
    composition: ingredients.salts ? { ...description, salts: ingredients.salts } : description,
  };
}
