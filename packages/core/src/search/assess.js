import { descriptorOf } from './descriptors.js';
import { EXACT, PARTIAL, SIMILAR } from './hits.js';
import { measureOf } from './query.js';
import { BONUS, FIT, PENALTY } from './weights.js';
import { isIncidental } from './words.js';

const isSolid = (word) => word.descriptor !== null && word.descriptor.akin === descriptorOf('tab').akin;

/** A last single letter may start a word. Too many do to be looked up, so only the candidates' words are tried. */
const isInitialOf = (term, word) =>
  term.last && term.role === 'name' && term.text === word.text[0] && word.descriptor?.kind !== 'form';
const INITIAL = { fit: FIT.inside, match: PARTIAL };

const isAlwaysIncidental = () => true;

/** A bare number is taken for a strength. The first one may be a strength even before a form: `16 tablets`. */
function numberFit({ term, unit }, next) {
  if (unit && next?.descriptor !== unit) return 0;
  const listed = measureOf(next?.descriptor) ?? 'amount';
  const typed = measureOf(term.next);
  if (listed === (typed ?? 'amount')) return 1;
  if (typed === 'amount') return 0;
  return listed === 'amount' && term.role === 'firstNumber' ? FIT.countAsStrength : FIT.misplacedNumber;
}

/** Small reasons to prefer a candidate that are no part of a match. */
function hintsOf(terms) {
  const hints = [];
  const last = terms[terms.length - 1];
  if (last.number) {
    const test = (word) => word.number && word.text.startsWith(last.text);
    hints.push({ test, bonus: BONUS.startOfNumber });
  }
  const narrowed = terms.some((term) => term.number) && !terms.some((term) => term.role === 'form');
  if (narrowed) hints.push({ test: isSolid, bonus: BONUS.usualForm });
  return hints;
}

/**
 * Judges candidates word by word. It is made once for a search, and remembers which terms each word fits.
 * Without `initials`, a last letter starts no word.
 */
export function createAssessor({ terms }, hitsOfTerms, initials = true) {
  const known = new Map();
  const hints = hintsOf(terms);
  const gains = terms.map(() => 0);
  const matches = terms.map(() => SIMILAR);

  function hitsOf(word) {
    const hits = [];
    for (let at = 0; at < terms.length; at++) {
      const hit = hitsOfTerms[at].get(word) ?? (initials && isInitialOf(terms[at], word) ? INITIAL : undefined);
      if (hit !== undefined) hits.push({ at, term: terms[at], fit: hit.fit, match: hit.match, unit: hit.unit });
    }
    known.set(word, hits);
    return hits;
  }

  function take(words, place, leading, incidental = isIncidental) {
    const word = words[place];
    const hits = known.get(word) ?? hitsOf(word);
    let total = 0;
    for (let i = 0; i < hits.length; i++) {
      const { at, term, fit, match } = hits[i];
      if (term.loneLetter && incidental(words, place)) continue;
      const placed = word.number ? numberFit(hits[i], words[place + 1]) : 1;
      const gain = term.worth * fit * placed * (leading ? term.leadFactor : 1);
      if (gain > gains[at]) gains[at] = gain;
      if (placed > FIT.misplacedNumber && match < matches[at]) matches[at] = match;
      total += gain;
    }
    return total;
  }

  /** Only the brand's words count as untyped, so that its strengths and packs stay level with each other. */
  function readName({ words, lead, pair }) {
    const paired = pair === null ? 0 : take([pair], 0, true);
    let gain = 0;
    let untyped = 0;
    let led = false;
    let inBrand = true;
    for (let at = 0; at < words.length; at++) {
      const word = words[at];
      const taken = take(words, at, at <= lead);
      const inPair = (at === lead || at === lead + 1) && paired > (at === lead ? taken : gain);
      if (at === lead) led = taken > 0 || inPair;
      if (at > lead && !word.naming) inBrand = false;
      if (inBrand && word.naming && taken === 0 && !inPair) untyped++;
      if (word.naming) gain += taken;
    }
    return { gain: Math.max(gain, paired), untyped, led };
  }

  /**
   * `found` and `spelt` hold the bits of the terms that fit at all, and that fit by their letters. A record that is
   * judged by linked `names` is narrowed by its `ownNames`.
   */
  return function assess(record, { names, details }, ownNames = []) {
    gains.fill(0);
    matches.fill(SIMILAR);
    let best = null;
    for (let at = 0; at < names.length; at++) {
      const name = readName(names[at]);
      const better = best === null || name.gain > best.gain || (name.gain === best.gain && name.untyped < best.untyped);
      if (better) best = name;
    }
    for (let at = 0; at < details.length; at++) take(details, at, false, isAlwaysIncidental);
    for (const { words } of ownNames) for (let at = 0; at < words.length; at++) take(words, at, false);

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
      if (matches[at] > match) match = matches[at];
    }
    for (let at = 0; at < hints.length; at++) {
      const { test, bonus } = hints[at];
      const fits = (name) => name.words.some(test);
      if (details.some(test) || names.some(fits) || ownNames.some(fits)) score += bonus;
    }
    return { record, score, found, spelt, match };
  };
}
