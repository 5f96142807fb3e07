import { fold } from '../text/index.js';

export const LETTERS = 'a-z\\u00c0-\\u024f\\u0370-\\u04ff\\u0621-\\u064a\\u066e-\\u06d3';
/** The code of every letter that a word may hold is below this. */
export const LETTER_CODES = 0x700;
export const NUMBER = '[1-9]\\d{0,2}(?:[.,]\\d00)?(?:[.,]000)+(?!\\d)|\\d+(?:\\.\\d+)?';

const WORD = new RegExp(`${NUMBER}|[${LETTERS}]+`, 'g');
const THOUSANDS = /^[1-9]\d{0,2}(?:[.,]\d{3})*[.,]000$/;
const ARTICLE = /^(?:[وب]?ال|لل)(?=...)/;

/** The folded words and numbers of a text. `Augmentin625` is two. */
export const wordsOf = (text) => fold(text).match(WORD) ?? [];

/** The words of a folded text, each with its place. */
export const placedWords = (folded) =>
  [...folded.matchAll(WORD)].map(({ 0: text, index }) => ({ text, start: index, end: index + text.length }));

export const isNumber = (word) => word.charCodeAt(0) >= 48 && word.charCodeAt(0) <= 57;

export const isLetter = (word) => word?.length === 1 && !isNumber(word);

/** A single letter that is no part of an abbreviation such as `F.C.` */
export const isLetterAlone = (before, word, after) => isLetter(word) && !isLetter(before) && !isLetter(after);

/**
 * Past a name's first number, the C of `F.C.` or of `Chewable` says nothing of what the product is, and must not make
 * vitamin K a match for `vitamin c`.
 */
export function isIncidental(words, at, textOf = (word) => word?.text) {
  if (isLetterAlone(textOf(words[at - 1]), textOf(words[at]), textOf(words[at + 1]))) return false;
  for (let place = 1; place < at; place++) if (isNumber(textOf(words[place]))) return true;
  return false;
}

/** `2.50` is 2.5, and both `50,000` and `50.000` are 50000. */
export function canonical(word) {
  if (!isNumber(word)) return word;
  if (THOUSANDS.test(word)) return word.replace(/[.,]/g, '');
  return word.replace(/^0+(?=\d)/, '').replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

export const withoutArticle = (word) => word.replace(ARTICLE, '');
