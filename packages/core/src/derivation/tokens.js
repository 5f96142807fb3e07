import { fold } from '../text/index.js';
import { wordTable } from './tables.js';

const TOKEN = /[a-zμ]+|\d+(?:[.,]\d+)*|(?<![a-z.])\.\d+|[\u0621-\u064a]+|[%/\\+,&;:*×-]/g;
/** Numbers that are no amounts: the "B12" of a vitamin, a formula's "F-9" or "PD4", a concentrate's "35X". */
const CODE = /\b(?:[a-wyz]|pd)-?\d+\b(?![.,/]\d|\s*(?:[mµμu]c?g|gm?\b|i\.?u|ml|%))|\b\d+x\b(?!\s*\d)/g;

/** Thousands parted by spaces, which are then judged like those parted by commas. */
const SPACED_NUMBER = /(?<![\d.,])\d{1,3}(?: +\d{3})+(?= *(?:mc?g|i\.?u|u\b|unit))/g;
const HAS_SPACED_DIGITS = /\d +\d{3}/;

/** Other numbers that count nothing: a dressing's "10 x 10 cm", and the "2X" before the strength of a brand. */
const DIMENSIONS = /[\d.]+ ?(?:cm)? ?[x*×] ?[\d.]+ ?cm\b/g;
const TWICE = /\b2x(?= ?[\d.]+ ?(?:%|mg))/g;
const HAS_TIMES = /[\dm] ?[x*×]/;
const RANGE = /(?<=\d) to (?=\d)/g;

/** Counts in words, as in "two strips", and in the Arabic dual. */
const NUMBER_WORDS = wordTable({
  2: 'two',
  3: 'three ثلاث ثلاثة',
  4: 'four أربع أربعة',
  5: 'five خمس خمسة',
  6: 'six ست ستة',
  10: 'ten عشر عشرة',
});
const SPELT_COUNT = new RegExp(
  `(?<!\\S)(?:${[...NUMBER_WORDS.keys()].join('|')})(?= (?:strips|blisters|اشرطه|شرايط))`,
  'g',
);
const DUAL = /(?<!\S)(?:(شريط|قرص|كيس|فيال)|(حب|كبسول|امبول)ت)(?:ين|ان)(?![\u0621-\u064a])/g;
const HAS_SPELT_COUNT = /strips|blisters|[\u0621-\u064a]/;

/** A text's words, numbers and signs, with each count in digits. */
export function tokensOf(written) {
  let text = fold(written);
  if (text.includes(' to ')) text = text.replace(RANGE, '-');
  if (HAS_TIMES.test(text)) text = text.replace(DIMENSIONS, ' code ').replace(TWICE, ' twice ');
  if (HAS_SPELT_COUNT.test(text)) {
    text = text
      .replace(SPELT_COUNT, (word) => NUMBER_WORDS.get(word))
      .replace(DUAL, (_, masculine, feminine) => `2 ${masculine ?? `${feminine}ه`}`);
  }
  text = text.replace(CODE, ' code ');
  if (HAS_SPACED_DIGITS.test(text)) text = text.replace(SPACED_NUMBER, (number) => number.replace(/ +/g, ','));
  return text.match(TOKEN) ?? [];
}
