import { fold } from './fold.js';

const TOKEN = /\d+(?:\.\d+)?|[a-z\u00c0-\u024f\u0370-\u04ff\u0621-\u064a\u066e-\u06d3]+/g;
const COMPANY_PREFIX = /^(?:(?:ال)?(?:شركه|موسسه) |the )?(?:ال(?=\S\S))?/;

// The length of the whole part goes first, so that 2.5 < 5 < 10 also holds for text.
function numberKey(number) {
  const digits = number.replace(/^0+(?=\d)/, '');
  const point = digits.indexOf('.');
  return Math.min(point < 0 ? digits.length : point, 9) + digits;
}

/** A key whose plain string order is a dictionary's order, with numbers by value. */
export function sortKey(name) {
  const tokens = fold(name).match(TOKEN) ?? [];
  return tokens.map((token) => (token.charCodeAt(0) <= 57 ? numberKey(token) : token)).join(' ');
}

/** Most Yemeni agents' names begin with the word for "company", so they file under the word after it. */
export const companySortKey = (name) => sortKey(name).replace(COMPANY_PREFIX, '');

/** The letter under which a sort key files. */
export const indexLetter = (key) => (key === '' || key.charCodeAt(0) <= 57 ? '#' : key[0].toUpperCase());

export const compareKeys = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
