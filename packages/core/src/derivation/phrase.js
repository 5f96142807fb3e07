import { fold } from '../text/index.js';
import { hasUnitAt, isNumber, quantityAt } from './quantities.js';
import { lookUp } from './tables.js';
import { DEVICE_NAME, WORDS } from './words.js';

const TOKEN = /[a-z]\d+(?![\d.,])|\d+(?:[.,]\d+)*|(?<![a-z.])\.\d+|[a-zμ]+|[\u0621-\u064a]+|[%/\\+,&;:*×-]/g;
const JOINED_NUMBER = /(?<=[a-z])(?=\d)/;
const TIMES = new Set(['x', '*', '×']);
const LONGEST_PHRASE = 3;

/** The digits of "B12" and "Q10" belong to the letter, unless a unit follows them or the letter is "times". */
function tokensOf(text) {
  const tokens = fold(text).match(TOKEN) ?? [];
  return tokens.flatMap((token, at) =>
    JOINED_NUMBER.test(token) && (token[0] === 'x' || hasUnitAt(tokens, at + 1)) ? token.split(JOINED_NUMBER) : token,
  );
}

function wordAt(tokens, start) {
  let found = { facts: null, end: start + 1 };
  let joined = '';
  for (let at = start, words = 0; at < tokens.length && words < LONGEST_PHRASE; at++) {
    if (tokens[at] === '-' && at > start) continue;
    joined += tokens[at];
    words++;
    const facts = lookUp(WORDS, joined);
    if (facts) found = { facts, end: at + 1 };
  }
  if (!found.facts && DEVICE_NAME.test(tokens[start])) found.facts = [['device', tokens[start]]];
  return found;
}

/**
 * What one cell, or a trade name after its brand, says: its `facts` as `[topic, value]`, its other `words`, and its
 * `quantities`. A quantity knows whether it is `multiplied` with the one before, and the fact that it `counts`: the
 * 20 of "20 F.C. tabs" counts `['form', 'tablet']`.
 */
export function readPhrase(text) {
  const tokens = tokensOf(text ?? '');
  const phrase = { facts: [], words: [], quantities: [] };
  for (let at = 0; at < tokens.length;) {
    if (isNumber(tokens[at])) {
      const quantity = quantityAt(tokens, at);
      quantity.multiplied = TIMES.has(tokens[at - 1]);
      quantity.counts = null;
      phrase.quantities.push(quantity);
      at = quantity.end;
      continue;
    }
    const { facts, end } = wordAt(tokens, at);
    if (facts) {
      phrase.facts.push(...facts);
      const last = phrase.quantities.at(-1);
      if (last) last.counts ??= facts.find(([topic]) => topic === 'form' || topic === 'container') ?? null;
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
