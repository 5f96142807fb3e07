import { SPOONFUL_ML } from '../composition/index.js';
import { readNameHints } from './nameHints.js';
import { readPack } from './pack.js';
import { readPhrase } from './phrase.js';
import { readPresentation } from './presentation.js';
import { asOneList, readStrength } from './strength.js';
import { memoised } from './tables.js';

const COLUMNS = ['form', 'route', 'unit', 'pack', 'size'];

/** A powder's volume is only its solvent's. A liquid keeps `ml` without a size, to say that its volume is unknown. */
function injectionSize({ size, sizeUnit }, { per }, state) {
  if (state === 'powder' && !per) return { size: null, sizeUnit: null };
  return { size, sizeUnit: sizeUnit ?? (state === 'liquid' ? 'ml' : null) };
}

/** Only what is swallowed is dosed by the spoonful. */
const isSpooned = (form, route, quantities) =>
  route === undefined &&
  (form === 'suspension' || form === 'solution') &&
  quantities.some(({ volume }) => volume === SPOONFUL_ML);

/**
 * Returns the reader of trade names, without their brand, for products that have the same columns and number of
 * ingredients. It gives their `composition`, as yet without salts, and the name's `hints` about their ingredients.
 */
export function describerOf(written, ingredients, phraseOf, readSubstance) {
  const substanceCount = ingredients.substances.length;
  // Between the amounts of several substances a comma is a separator, never a decimal mark.
  const strengthText = substanceCount > 1 ? written.strength?.replace(/[,،]/g, ' , ') : written.strength;
  const adjacent = phraseOf(ingredients.amounts).quantities;
  const listed = strengthText ? asOneList(phraseOf(strengthText).quantities) : adjacent;
  const amountCount = ingredients.repeats ? 0 : Math.max(substanceCount, 1);
  const columns = Object.fromEntries(COLUMNS.map((column) => [column, phraseOf(written[column])]));
  const presentations = new Map();

  return memoised((text) => {
    const name = readPhrase(text);
    if (!presentations.has(name.gist)) presentations.set(name.gist, readPresentation(name, columns));
    const presentation = presentations.get(name.gist);
    const { form, release, traits, state } = presentation;
    const pack = readPack(name, listed, columns, presentation);
    const strength = readStrength(strengthText ? pack.others.concat(adjacent) : pack.others, listed, amountCount, {
      form,
      size: pack.size,
    });
    const { amounts, units, per } = strength;
    const { size, sizeUnit } = form === 'injection' ? injectionSize(pack, strength, state) : pack;
    const route =
      presentation.route ?? (isSpooned(form, presentation.route, listed.concat(pack.others)) ? 'oral' : null);
    const { count } = pack;
    const composition = {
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
    };
    return { composition, hints: readNameHints(name.words, readSubstance) };
  });
}
