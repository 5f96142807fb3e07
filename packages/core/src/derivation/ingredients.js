import { hasArabic, tidy } from '../text/index.js';
import { withoutSalt } from './salts.js';
import { AMOUNT } from './substances.js';

// A comma between digits, and a slash beside a digit or a unit, belong to a number or a name.
const SEPARATOR = /[+،;؛&]|,(?!\d)|(?<!\d),|\s(?:and|with|و|-)\s|(?<=[^\d\s/]{4}\s?)\/(?=\s?[^\d\s/]{5})|[()[\]]/gi;
// What is left of "A, B, and C" after the comma has split it.
const LOOSE_JOINT = /^(?:(?:and|with|و|-)(?:\s+|$))+|(?:\s(?:and|with|و|-))+$/gi;

/** Splits a list of ingredients, never inside brackets. */
export function splitIngredients(text) {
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

/** The distinct substances of an ingredients cell. `shape` holds all that the rest of the reading depends on. */
export function readIngredients(text, readSubstance) {
  const parts = splitIngredients(text).filter((part) => readSubstance(part).key !== '');
  const byKey = new Map();
  for (const substance of parts.map(readSubstance)) {
    const earlier = byKey.get(substance.key);
    const salts = earlier && new Set([earlier.salt, substance.salt].filter(Boolean));
    byKey.set(substance.key, earlier ? { ...earlier, salt: [...salts].join(' + ') || null } : substance);
  }
  const substances = [...byKey.values()];
  const repeats = substances.length < parts.length;
  const amounts = adjacentAmounts(parts);
  const qualifiers = substances.flatMap(({ qualifier }) => qualifier ?? []).join(' ');
  return {
    substances,
    salts: substances.some(({ salt }) => salt) ? substances.map(({ salt }) => salt) : null,
    repeats,
    amounts,
    qualifiers,
    shape: [substances.length, repeats, amounts, qualifiers].join(),
  };
}

/** Lists order a combination's Arabic names as they like, so only a substance that stands alone takes one. */
export function withArabicName(substances, text) {
  if (!text || substances.length !== 1 || substances[0].nameAr || !hasArabic(text)) return substances;
  if (splitIngredients(text).length !== 1) return substances;
  const words = tidy(text.replace(AMOUNT, ' ')).split(' ');
  return [{ ...substances[0], nameAr: (substances[0].salt ? withoutSalt(words).words : words).join(' ') }];
}
