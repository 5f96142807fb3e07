import { hasArabic, tidy } from '../text/index.js';
import { saltOf } from './salts.js';
import { AMOUNT } from './substances.js';

// A comma between digits, and a slash beside a digit or a unit, belong to a number or a name.
const SEPARATOR = /[+،;؛&]|,(?!\d)|(?<!\d),|\s(?:and|with|و|-)\s|(?<=[^\d\s/]{4}\s?)\/(?=\s?[^\d\s/]{5})|[()[\]]/gi;
// What is left of "A, B, and C" after the comma has split it.
const LOOSE_JOINT = /^(?:(?:and|with|و|-)(?:\s+|$))+|(?:\s(?:and|with|و|-))+$/gi;
const MORE_THAN_PLUS = /[^a-z\d +.]|\b(?:and|with)\b/i;

/** Splits a list of ingredients, never inside brackets. */
export function splitIngredients(text) {
  if (!MORE_THAN_PLUS.test(text))
    return text
      .split('+')
      .map((part) => part.trim())
      .filter(Boolean);
  const parts = [];
  let depth = 0;
  let start = 0;
  for (const { 0: sign, index } of text.matchAll(SEPARATOR)) {
    if (sign === '(' || sign === '[') depth++;
    else if (sign === ')' || sign === ']') depth = Math.max(0, depth - 1);
    else if (depth === 0) {
      parts.push(text.slice(start, index));
      start = index + sign.length;
    }
  }
  return [...parts, text.slice(start)].map((part) => part.trim().replace(LOOSE_JOINT, '')).filter(Boolean);
}

/** Amounts that stand beside their substances, rewritten as a strength column. All must have one, in the same volume. */
function adjacentAmounts(parts) {
  const found = parts.map((part) => part.match(AMOUNT));
  if (found.length === 0 || !found.every((amounts) => amounts?.length === 1)) return '';
  const split = found.map(([amount]) => amount.split('/').map((side) => side.trim()));
  const basis = split.at(-1)[1];
  if (!split.every(([, per]) => per === basis || per === undefined)) return '';
  return split.map(([amount]) => amount).join(' + ') + (basis ? `/${basis}` : '');
}

const columnOf = (substances, field) =>
  substances.some((substance) => substance[field]) ? substances.map((substance) => substance[field]) : null;

/** The distinct substances of an ingredients cell. `shape` holds all that the rest of the reading depends on. */
export function readIngredients(text, readSubstance) {
  const parts = splitIngredients(text);
  const substances = [];
  // Two salts of one substance have two amounts, and only one place for them.
  let repeats = false;
  for (const part of parts) {
    const substance = readSubstance(part);
    const at = substances.findIndex(({ key }) => key === substance.key);
    if (at < 0 && substance.key !== '') substances.push(substance);
    if (at < 0 || substances[at].salt === substance.salt) continue;
    repeats = true;
    substances[at] = { ...substance, salt: [substances[at].salt, substance.salt].filter(Boolean).join(' + ') };
  }
  const amounts = /\d/.test(text) ? adjacentAmounts(parts) : '';
  return {
    substances,
    salts: columnOf(substances, 'salt'),
    qualifiers: columnOf(substances, 'qualifier'),
    repeats,
    amounts,
    shape: `${substances.length} ${repeats} ${amounts}`,
  };
}

/** Lists order a combination's Arabic names as they like, so only a substance that stands alone takes one. */
export function withArabicName(substances, text) {
  if (!text || substances.length !== 1 || !hasArabic(text) || splitIngredients(text).length !== 1) return substances;
  const [substance] = substances;
  const words = tidy(text.replace(AMOUNT, ' ')).split(' ');
  const bare = substance.salt ? words.filter((word) => !saltOf(word)) : words;
  // A salt that could not be taken off would name every other salt too.
  const certain = !substance.salt || bare.length <= (substance.nameEn ?? substance.nameAr).split(' ').length;
  return certain && bare.length > 0 ? [{ ...substance, listedNameAr: bare.join(' ') }] : substances;
}
