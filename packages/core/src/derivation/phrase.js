import { isNumber, quantityAt } from './quantities.js';
import { lookUp } from './tables.js';
import { tokensOf } from './tokens.js';
import { factsByStem, OPENINGS, WORDS } from './words.js';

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
