import { splitIngredients } from '@drug-directory/core/derivation';
import { fold, nameKey } from '@drug-directory/core/text';
import { withoutEndMark } from '../../cells/statuses.js';

// Signs between digits, a leading decimal point, `+` and `%` tell products apart: 2.5 is not 25, nor SPF50+ SPF50.
const NOISE = /[^\p{L}\d+%.,]+(?!\d)|(?<!\d)[^\p{L}\d+%.,]+|[.,](?!\d)|(?<=\p{L})[.,]/gu;
const BETWEEN_DIGITS = /[^\p{L}\d+%.,]+/gu;
const BRAND_WORD = /\p{L}{3,}/u;
const SHARED_LETTERS = 0.7;

/** Equal for two spellings of a trade name, strength, form or pack. */
export const textKey = (text) =>
  text ? withoutEndMark(fold(text)).replace(NOISE, '').replace(BETWEEN_DIGITS, '/') || text : '';

/** Ingredients as export writes them. */
export function joinedByPlus(text) {
  const parts = splitIngredients(text ?? '');
  return parts.length > 1 ? parts.join(' + ') : text;
}

export const codeKey = (code) => code.toLowerCase();

/** A spreadsheet drops a code's leading zeros when it opens a text file. */
export const unpadded = (code) => codeKey(code).replace(/^0+(?=.)/, '');

/** The length of the longest run of letters, gaps allowed, that both words have. */
function sharedLetters(a, b) {
  let lengths = new Array(b.length + 1).fill(0);
  for (const letter of a) {
    const next = [0];
    for (let at = 0; at < b.length; at++)
      next.push(letter === b[at] ? lengths[at] + 1 : Math.max(next[at], lengths[at + 1]));
    lengths = next;
  }
  return lengths[b.length];
}

/** Only the first word counts, since unrelated products share `500 mg tablets`. */
function sameBrand(a, b) {
  if (a === b) return true;
  const [brandA, brandB] = [a, b].map((name) => BRAND_WORD.exec(fold(name))?.[0] ?? nameKey(name));
  if (nameKey(a).includes(brandB) || nameKey(b).includes(brandA)) return true;
  return sharedLetters(brandA, brandB) >= SHARED_LETTERS * Math.max(brandA.length, brandB.length);
}

/** Whether a row's names are no respelling or extension of a product's. Names in different scripts prove nothing. */
export function whollyDifferent(product, text) {
  const field = ['tradeNameEn', 'tradeNameAr'].find((name) => product[name] && text[name]);
  return field !== undefined && !sameBrand(product[field], text[field]);
}
