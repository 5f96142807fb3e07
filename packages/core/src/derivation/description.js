import { SPOONFUL_ML } from '../composition/measures.js';
import { readPack } from './pack.js';
import { readPresentation } from './presentation.js';
import { asOneList, readStrength } from './strength.js';
import { usualRoute } from './usualRoute.js';

const COLUMNS = ['form', 'route', 'unit', 'pack', 'size'];
const isSpoonful = ({ volume }) => volume === SPOONFUL_ML;

/** A powder's volume is only its solvent's. A liquid keeps `ml` without a size, to say that its volume is unknown. */
function injectionSize({ size, sizeUnit }, state) {
  if (state === 'powder') return { size: null, sizeUnit: null };
  return { size, sizeUnit: sizeUnit ?? (state === 'liquid' ? 'ml' : null) };
}

/** The route where the row is silent. Only what is swallowed is dosed by the spoonful. */
function unstatedRoute(form, size, quantities, substances) {
  const spooned = (form === 'suspension' || form === 'solution') && quantities.some(isSpoonful);
  return spooned ? 'oral' : usualRoute({ form, size }, substances);
}

/** What a row's columns say, which many products share. Its trade name can still add to that, or contradict it. */
export function readColumns(written, phraseOf) {
  const columns = { presentations: new Map(), strength: written.strength };
  for (const column of COLUMNS) columns[column] = phraseOf(written[column]);
  return columns;
}

/** A product's composition, from the words of its `name`, its `columns` and its `ingredients`. */
export function describe(name, columns, ingredients, phraseOf) {
  const { salts, qualifiers, substances, repeats } = ingredients;
  const adjacent = phraseOf(ingredients.amounts).quantities;
  // Between the amounts of several substances a comma is a separator, never a decimal mark.
  const strengthText = substances.length > 1 ? columns.strength?.replace(/[,،]/g, ' , ') : columns.strength;
  const listed = strengthText ? asOneList(phraseOf(strengthText).quantities) : adjacent;

  let presentation = columns.presentations.get(name.gist);
  if (!presentation) columns.presentations.set(name.gist, (presentation = readPresentation(name, columns)));
  const { form, release, traits, state } = presentation;
  const pack = readPack(name, listed, columns, presentation);
  const named = strengthText ? pack.others.concat(adjacent) : pack.others;
  const count = repeats || presentation.mixed ? 0 : substances.length || 1;
  const { amounts, units, per } = readStrength(named, listed, count, { form, state, size: pack.size });

  const { size, sizeUnit } = form === 'injection' ? injectionSize(pack, state) : pack;
  const route =
    presentation.route === undefined ? unstatedRoute(form, size, listed.concat(named), substances) : presentation.route;
  return { salts, qualifiers, amounts, units, per, form, route, release, traits, count: pack.count, size, sizeUnit };
}
