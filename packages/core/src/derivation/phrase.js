import { fold } from '../text/index.js';
import { isNumber, quantityAt } from './quantities.js';
import { lookUp } from './tables.js';
import { factsByStem, OPENINGS, WORDS } from './words.js';

const TOKEN = /[a-zμ]+|\d+(?:[.,]\d+)*|(?<![a-z.])\.\d+|[\u0621-\u064a]+|[%/\\+,&;:*×-]/g;
/** Numbers that are no amounts: the "B12" of a vitamin, a formula's "F-9", a concentrate's "35X". */
const CODE = /\b[a-wyz]-?\d+\b(?![.,/]\d|\s*(?:[mµμu]c?g|gm?\b|i\.?u|ml|%))|\b\d+x\b(?!\s*\d)/g;

/** Thousands parted by spaces, which are then judged like those parted by commas. */
const SPACED_NUMBER = /(?<![\d.,])\d{1,3}(?: +\d{3})+(?= *(?:mc?g|i\.?u|u\b|unit))/g;

const tokensOf = (text) =>
  fold(text)
    .replace(CODE, ' code ')
    .replace(SPACED_NUMBER, (number) => number.replace(/ +/g, ','))
    .match(TOKEN) ?? [];

/** The longest known run of words that starts at `start`, or else that one word. */
function wordAt(tokens, start) {
  let word = tokens[start];
  let end = start + 1;
  for (let at = end, joined = word; at < tokens.length && OPENINGS.has(joined); at++) {
    if (tokens[at] === '-') continue;
    joined += tokens[at];
    if (WORDS.has(joined)) [word, end] = [joined, at + 1];
  }
  return { word, facts: lookUp(WORDS, word) ?? factsByStem(word), end };
}

/**
 * What one cell, or a trade name after its brand, says: its `facts` as `[topic, value]`, its other `words`, and its
 * `quantities`. A quantity knows whether it is `multiplied` with the one before, and the fact that it `counts`: the
 * 20 of "20 F.C. tabs" counts `['form', 'tablet']`. Texts with one `gist` have the same facts.
 */
export function readPhrase(text) {
  const tokens = tokensOf(text ?? '');
  const phrase = { facts: [], words: [], quantities: [], gist: '' };
  for (let at = 0; at < tokens.length;) {
    if (isNumber(tokens[at])) {
      const quantity = quantityAt(tokens, at);
      phrase.quantities.push(quantity);
      at = quantity.end;
      continue;
    }
    const { word, facts, end } = wordAt(tokens, at);
    if (facts) {
      phrase.facts.push(...facts);
      phrase.gist += `${word} `;
      const last = phrase.quantities.at(-1);
      if (last) last.counts ??= facts.find((fact) => fact[0] === 'form' || fact[0] === 'container') ?? null;
    } else phrase.words.push(tokens[at]);
    at = end;
  }
  return phrase;
}

export function valuesOf(topic, ...phrases) {
  const values = new Set();
  for (const { facts } of phrases) {
    for (const fact of facts) if (fact[0] === topic) values.add(fact[1]);
  }
  return values;
}
