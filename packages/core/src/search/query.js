import { fold } from '../text/index.js';
import { descriptorOf, isChatter } from './descriptors.js';
import { isPattern } from './pattern.js';
import { LEAD_FACTOR, WORTH } from './weights.js';
import { canonical, isLetterAlone, isNumber, LETTERS, NUMBER } from './words.js';

export const QUERY_LENGTH = { min: 2, max: 200 };
/** Fewer letters than this are looked for only at the start of a word. */
export const SHORTEST_INSIDE = 3;
const MOST_TERMS = 12;
/** One such as `*a*` reads every word. */
const MOST_PATTERNS = 2;
const TERM = new RegExp(`${NUMBER}|[*?]*[${LETTERS}][${LETTERS}*?]*`, 'g');
const NAMING_ROLES = ['firstName', 'name', 'chatter'];
const GLUED = { shortestName: 4, shortestForm: 3 };

export const holds = (bits, wanted) => (bits & wanted) === wanted;

export const WILDCARDS = /[*?؟]/g;

/** The folded words, numbers and patterns of a query. */
export function typedWords(query) {
  const words = fold(query.slice(0, QUERY_LENGTH.max)).replace(/؟/g, '?').match(TERM) ?? [];
  let patterns = 0;
  return words
    .filter((word) => !isPattern(word) || ++patterns <= MOST_PATTERNS)
    .slice(0, MOST_TERMS)
    .map(canonical);
}

/** `brufensyrup` as two words. A brand that merely ends like a form is found by joining them again. */
function unglued(word) {
  if (descriptorOf(word) || isPattern(word)) return [word];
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

/** A single letter is an abbreviation only after a number. Elsewhere it may be vitamin K. */
const descriptorAt = (words, at) =>
  words[at]?.length === 1 && !(at > 0 && isNumber(words[at - 1])) ? null : descriptorOf(words[at]);

function roleOf(words, at) {
  if (isChatter(words[at])) return 'chatter';
  if (!isNumber(words[at])) return descriptorAt(words, at)?.kind ?? 'name';
  const next = descriptorAt(words, at + 1)?.kind;
  if (next === 'price' || descriptorAt(words, at - 1)?.spellings[0] === 'price') return 'price';
  return next === 'pack' ? 'count' : 'number';
}

/** The D of `vitamin d`, but not the letters of `f.c.` or one that follows the strength. */
const isLoneLetter = (words, at) =>
  isLetterAlone(words[at - 1], words[at], words[at + 1]) && !words.slice(0, at).some(isNumber);

const createTerm = (text, at, words) => ({
  text,
  bit: 1 << at,
  role: roleOf(words, at),
  number: isNumber(text),
  pattern: isPattern(text),
  descriptor: descriptorAt(words, at),
  next: descriptorAt(words, at + 1),
  loneLetter: isLoneLetter(words, at),
  last: at === words.length - 1,
});

/** Marks the brand and the strength. In `co diovan` both words are the brand's; in `cream`, the form stands for one. */
function promote(terms) {
  const names = terms.filter((term) => term.role === 'name');
  const first = names[0] ?? terms.find((term) => !term.number) ?? terms[0];
  const firstLong = names.find((term) => term.text.length > 2);
  for (const term of [first, firstLong]) if (term) term.role = 'firstName';
  const strength = terms.find((term) => term.role === 'number');
  if (strength) strength.role = 'firstNumber';
}

function weighed(term) {
  const naming = NAMING_ROLES.includes(term.role);
  const fullness = naming ? Math.min(1, (term.text.length + 1) / (WORTH.fullLength + 1)) : 1;
  return { ...term, naming, worth: WORTH[term.role] * fullness, leadFactor: LEAD_FACTOR[term.role] ?? 1 };
}

/**
 * A query as terms, each with a `role` (a key of WORTH) and a `bit` of its own. `bits` holds those of the terms that
 * decide what is a match.
 */
export function parseQuery(query) {
  const terms = typedWords(query).flatMap(unglued).map(createTerm);
  promote(terms);
  const bitsOf = (...roles) => terms.reduce((bits, term) => (roles.includes(term.role) ? bits | term.bit : bits), 0);
  return {
    terms: terms.map(weighed),
    bits: {
      names: bitsOf('firstName', 'name'),
      strength: bitsOf('firstNumber'),
      forms: bitsOf('form'),
      all: bitsOf('firstName', 'name', 'firstNumber', 'number', 'form'),
    },
  };
}

/** For a search of substances, which have no strength or form. The 3 of `d3` is part of a name, and stays. */
export function asSubstance({ terms, bits }) {
  const inName = terms.filter((term, at) => term.number && terms[at - 1]?.naming && terms[at - 1].text.length === 1);
  const names = inName.reduce((sum, term) => sum | term.bit, bits.names);
  return { terms, bits: { names, strength: 0, forms: 0, all: names } };
}
