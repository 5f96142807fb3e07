import { EXACT, PARTIAL, SIMILAR } from './hits.js';
import { measureOf } from './query.js';
import { FIT, PENALTY } from './weights.js';

/** Turns each term's hits into one Map from a listed word to the terms that fit it. */
export function hitsByWord(terms, hitsOfTerms) {
  return (word) => {
    let found = null;
    for (let at = 0; at < terms.length; at++) {
      const hit = hitsOfTerms[at].get(word);
      if (hit !== undefined) (found ??= []).push({ at, term: terms[at], fit: hit.fit, match: hit.match });
    }
    return found;
  };
}

/** A bare number is taken for a strength. The first one may be a strength even before a form: `16 tablets`. */
function numberFit(term, words, at) {
  const listed = measureOf(words[at + 1]?.descriptor) ?? 'amount';
  if (listed === (term.measure ?? 'amount')) return 1;
  return listed === 'amount' && term.role === 'firstNumber' ? FIT.countAsStrength : FIT.misplacedNumber;
}

/** Judges candidates word by word. It is made once for a search, and remembers what it learns of each word. */
export function createAssessor({ terms }, hitsOfTerms) {
  const lookUp = hitsByWord(terms, hitsOfTerms);
  const known = new Map();
  const unfinished = terms.find((term) => term.last && term.number);
  const gains = terms.map(() => 0);
  const matches = terms.map(() => SIMILAR);

  function take(word, leading, words, at) {
    let hits = known.get(word);
    if (hits === undefined) known.set(word, (hits = lookUp(word)));
    if (hits === null) return 0;
    let total = 0;
    for (let i = 0; i < hits.length; i++) {
      const { at: index, term, fit, match } = hits[i];
      const gain = term.worth * fit * (leading ? term.leadFactor : 1) * (word.number ? numberFit(term, words, at) : 1);
      if (gain > gains[index]) gains[index] = gain;
      if (match < matches[index]) matches[index] = match;
      total += gain;
    }
    return total;
  }

  /** Only the brand's words count as untyped, so that its strengths and packs stay level with each other. */
  function readName({ words, lead, pair }) {
    const paired = pair === null ? 0 : take(pair, true);
    let gain = 0;
    let untyped = 0;
    let led = false;
    let inBrand = true;
    for (let at = 0; at < words.length; at++) {
      const word = words[at];
      const taken = take(word, at === lead, words, at);
      const inPair = (at === lead || at === lead + 1) && paired > (at === lead ? taken : gain);
      if (at === lead) led = taken > 0 || inPair;
      if (at > lead && !word.naming) inBrand = false;
      if (inBrand && word.naming && taken === 0 && !inPair) untyped++;
      if (word.naming) gain += taken;
    }
    return { gain: Math.max(gain, paired), untyped, led };
  }

  /** `found` and `spelt` hold the bits of the terms that fit at all, and that fit by their letters. */
  return function assess(names, details) {
    gains.fill(0);
    matches.fill(SIMILAR);
    let best = null;
    for (let at = 0; at < names.length; at++) {
      const name = readName(names[at]);
      if (best === null || name.gain > best.gain || (name.gain === best.gain && name.untyped < best.untyped))
        best = name;
    }
    for (let at = 0; at < details.length; at++) if (!details[at].naming) take(details[at], false, details, at);

    let score = best.untyped === 0 ? 0 : -PENALTY.untypedWord - PENALTY.furtherUntypedWord * (best.untyped - 1);
    let found = 0;
    let spelt = 0;
    let match = best.led ? EXACT : PARTIAL;
    for (let at = 0; at < terms.length; at++) {
      if (gains[at] === 0) continue;
      score += gains[at];
      found |= terms[at].bit;
      if (matches[at] === SIMILAR) continue;
      spelt |= terms[at].bit;
      match = Math.max(match, matches[at]);
    }
    if (unfinished && !(found & unfinished.bit)) {
      const starts = (word) => word.number && word.text.startsWith(unfinished.text);
      if (details.some(starts) || names.some((name) => name.words.some(starts)))
        score += unfinished.worth * FIT.startOfNumber;
    }
    return { score, found, spelt, match };
  };
}
