import { fold } from '../text/index.js';
import { descriptorOf } from './descriptors.js';
import { LEAD_FACTOR, WORTH } from './weights.js';
import { canonical, isNumber, LETTERS, NUMBER } from './words.js';

export const QUERY_LENGTH = { min: 2, max: 200 };
/** Fewer letters than this are looked for only at the start of a word. */
export const SHORTEST_INSIDE = 3;
const MOST_TERMS = 12;
const TERM = new RegExp(`${NUMBER}|[*?]*[${LETTERS}][${LETTERS}*?]*`, 'g');
const GLUED = { shortestName: 4, shortestForm: 3 };

export const WILDCARDS = /[*?؟]/g;

/** The folded words, numbers and patterns of a query. */
export const typedWords = (query) =>
  (fold(query.slice(0, QUERY_LENGTH.max)).replace(/؟/g, '?').match(TERM) ?? []).slice(0, MOST_TERMS).map(canonical);

/** `brufensyrup` as two words. A brand that merely ends like a form is found by joining them again. */
function unglued(word) {
  if (descriptorOf(word) || /[*?]/.test(word)) return [word];
  for (let at = GLUED.shortestName; at <= word.length - GLUED.shortestForm; at++) {
    if (descriptorOf(word.slice(at))?.kind === 'form') return [word.slice(0, at), word.slice(at)];
  }
  return [word];
}

/** What the word after a number says that it measures. */
export function measureOf(descriptor) {
  if (!descriptor) return null;
  return descriptor.kind === 'unit' ? 'amount' : 'count';
}

function roleOf(words, at) {
  if (!isNumber(words[at])) return descriptorOf(words[at])?.kind ?? 'name';
  const next = descriptorOf(words[at + 1])?.kind;
  if (next === 'price' || descriptorOf(words[at - 1])?.spellings[0] === 'price') return 'price';
  return next === 'pack' ? 'count' : 'number';
}

/**
 * A query as terms, each with a `role` (a key of WORTH) and a `bit` of its own. `key` is the term without which nothing
 * is a match: the first that may be a name.
 */
export function parseQuery(query) {
  const words = typedWords(query).flatMap(unglued);
  const terms = words.map((text, at) => ({
    text,
    bit: 1 << at,
    role: roleOf(words, at),
    number: isNumber(text),
    pattern: /[*?]/.test(text),
    descriptor: descriptorOf(text),
    next: descriptorOf(words[at + 1]),
    measure: measureOf(descriptorOf(words[at + 1])),
    last: at === words.length - 1,
    worth: 0,
    leadFactor: 1,
  }));
  const names = terms.filter((term) => term.role === 'name');
  const key = names[0] ?? terms.find((term) => !term.number) ?? terms[0];
  const strength = terms.find((term) => term.role === 'number' && term !== key);
  if (strength) strength.role = 'firstNumber';
  const brand = names.find((term) => term.text.length > 2) ?? key;
  for (const term of terms) {
    if (term === key || term === brand) term.role = 'firstName';
    term.naming = term.role === 'name' || term.role === 'firstName';
    term.leadFactor = LEAD_FACTOR[term.role] ?? 1;
    term.worth = WORTH[term.role] * (term.naming ? Math.min(1, (term.text.length + 1) / (WORTH.fullLength + 1)) : 1);
  }
  return { terms, key };
}
