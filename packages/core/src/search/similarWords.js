import Fuse from 'fuse.js/basic';
import { hasArabic } from '../text/index.js';
import { soundsOfWord } from './lexicon.js';
import { SLIP, soundDistance } from './soundDistance.js';
import { soundsOf } from './sounds.js';
import { FIT } from './weights.js';

const SHORTEST = 3;
/** Two Arabic letters may be a Latin letter's name, such as سي. */
const SHORTEST_ARABIC = 2;
/** The share of a word's sounds that may be slips. */
const TOLERANCE = 0.33;
/** Spellings that cost this much more than the best one are not offered. */
const MARGIN = 16;
/** A spelling this close ends the search before words with other consonants are tried. */
const CLOSE = 12;
const MOST_DOUBLINGS = 4;
const FUSE = { shortlist: 200, options: { threshold: 0.34, ignoreLocation: true, keys: ['text'] } };

/**
 * The words that sound like `text`, as `{ word, fit }`. `thorough` also tries those with a wrong consonant, and those
 * that `text` only starts or runs past.
 */
export function wordsSounding(lexicon, text, thorough) {
  const sounds = soundsOf(text);
  if (sounds.length < (hasArabic(text) ? SHORTEST_ARABIC : SHORTEST)) return [];
  const costs = new Map();
  let limit = sounds.length * SLIP * TOLERANCE;
  let best = Infinity;
  const compare = (id) => {
    if (!lexicon.uses.has(id)) return;
    const word = lexicon.word(id);
    const cost = soundDistance(sounds, soundsOfWord(word), limit, thorough);
    if (cost > limit) return;
    costs.set(word, cost);
    best = Math.min(best, cost);
    limit = Math.min(limit, best + MARGIN);
  };
  lexicon.skeletons.visitNear(sounds, false, compare);
  if (thorough && best > CLOSE) lexicon.skeletons.visitNear(sounds, true, compare);

  const found = [];
  costs.forEach((cost, word) => {
    if (cost > limit) return;
    const loss = (FIT.soundLoss * cost) / (SLIP * sounds.length) + (word.second ? FIT.pairLoss : 0);
    const doublings = Math.min(MOST_DOUBLINGS, Math.log2(lexicon.uses.of(word).leads.length || 1));
    found.push({ word, fit: FIT.sameSound - loss + FIT.familiarity * doublings });
  });
  return found;
}

/** The last resort, for a word with several slips: fuse.js, on all of a short list's words or else on a shortlist. */
export function wordsApproximating(lexicon, text) {
  if (text.length <= SHORTEST) return [];
  const lengthGap = (word) => Math.abs(word.text.length - text.length);
  const opening = lexicon.blocks.ids.length <= FUSE.shortlist ? '' : text.slice(0, 2);
  const shortlist = lexicon
    .holding(opening, true)
    .filter((word) => word.naming)
    .sort((a, b) => lengthGap(a) - lengthGap(b) || (a.text < b.text ? -1 : 1))
    .slice(0, FUSE.shortlist);
  return new Fuse(shortlist, { ...FUSE.options, includeScore: true })
    .search(text)
    .map(({ item, score }) => ({ word: item, fit: FIT.approximate * (1 - score) }));
}
