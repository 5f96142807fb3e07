import { descriptorOf, formsStarting } from './descriptors.js';
import { wordsLike } from './pattern.js';
import { SHORTEST_INSIDE } from './query.js';
import { wordsApproximating, wordsSounding } from './similarWords.js';
import { FIT } from './weights.js';
import { withoutArticle } from './words.js';

/** The kinds of match, best first. Code passes their places in this list. */
export const MATCHES = ['exact', 'partial', 'pattern', 'similar'];
export const [EXACT, PARTIAL, PATTERN, SIMILAR] = MATCHES.keys();

/** How far a search looks beyond the letters typed. */
export const REACH = { letters: 0, sameConsonants: 1, sounds: 2, anything: 3 };

const THOROUGH_TERMS = 2;

/** For each term, the listed words that fit it: a Map from word to `{ fit, match }`. */
function note(hits, word, fit, match) {
  const hit = hits.get(word);
  if (hit === undefined) hits.set(word, { fit, match });
  else if (fit > hit.fit) hit.fit = fit;
}

function noteSpelling(hits, lexicon, text, atStart) {
  for (const word of lexicon.holding(text, atStart).concat(lexicon.pairsStarting(text))) {
    if (word.text === text) note(hits, word, FIT.whole, EXACT);
    else
      note(
        hits,
        word,
        (word.text.startsWith(text) ? FIT.start : FIT.inside) - (word.second ? FIT.pairLoss : 0),
        PARTIAL,
      );
  }
}

function noteWhole(hits, lexicon, texts, fit, match) {
  for (const text of texts) {
    const word = lexicon.get(text);
    if (word !== null) note(hits, word, fit, match);
  }
}

/** 1 g is 1000 mg. */
function inOtherUnit({ text, next }) {
  const [grams, milligrams] = [descriptorOf('g'), descriptorOf('mg')];
  if (next === grams) return { text: String(Math.round(text * 1e6) / 1e3), unit: milligrams };
  return text >= 500 && (next === null || next === milligrams) ? { text: String(text / 1e3), unit: grams } : null;
}

/** Numbers and descriptors are found only whole, in any of their spellings. */
function wholeHits(lexicon, term) {
  const hits = new Map();
  if (term.worth === 0) return hits;
  noteWhole(hits, lexicon, [term.text, ...(term.descriptor?.spellings ?? [])], FIT.whole, EXACT);
  if (term.descriptor && !term.naming) noteWhole(hits, lexicon, term.descriptor.akin, FIT.akinForm, SIMILAR);
  const converted = term.number && inOtherUnit(term);
  const word = converted && lexicon.get(converted.text);
  if (word) hits.set(word, { fit: FIT.start, match: PARTIAL, unit: converted.unit });
  return hits;
}

/** Letters that start a listed word are most likely on their way to it, and need no wide search for a slip. */
function startsAWord(hits, text) {
  for (const word of hits.keys()) if (word.second === null && word.text.startsWith(text)) return true;
  return false;
}

export function termHits(lexicon, term, reach, early) {
  const hits = wholeHits(lexicon, term);
  const { text } = term;
  if (term.number || !term.naming) return hits;
  if (term.pattern) {
    for (const word of wordsLike(lexicon, text)) note(hits, word, FIT.pattern, PATTERN);
    return hits;
  }
  if (text.length > 1) noteSpelling(hits, lexicon, text, text.length < SHORTEST_INSIDE);
  if (term.last && term.role === 'name' && text.length > 1)
    noteWhole(hits, lexicon, formsStarting(text), FIT.inside, PARTIAL);
  const thorough = early && reach >= REACH.sounds && !startsAWord(hits, text);
  noteWhole(hits, lexicon, [withoutArticle(text)], FIT.start, PARTIAL);
  if (reach === REACH.letters || term.role === 'chatter') return hits;
  const similar = wordsSounding(lexicon, text, thorough);
  if (reach === REACH.anything && term.role === 'firstName') similar.push(...wordsApproximating(lexicon, text));
  for (const { word, fit } of similar) note(hits, word, fit, SIMILAR);
  return hits;
}

/** Two terms may be one listed word, typed with a space in it. */
function noteJoined(lexicon, first, second, [firstHits, secondHits], reach) {
  const text = first.text + second.text;
  const joined = new Map();
  noteSpelling(joined, lexicon, text, true);
  if (reach > REACH.letters && first.role === 'firstName') {
    const thorough = reach >= REACH.sounds && joined.size === 0 && lexicon.get(first.text) === null;
    for (const { word, fit } of wordsSounding(lexicon, text, thorough)) note(joined, word, fit, SIMILAR);
  }
  joined.forEach((hit, word) => {
    const foundApart =
      hit.match === SIMILAR
        ? [firstHits, secondHits].some((hits) => hits.get(word)?.fit >= hit.fit)
        : word.second?.text.length === word.text.length - first.text.length;
    if (foundApart) return;
    firstHits.set(word, hit);
    secondHits.set(word, hit);
  });
}

/** One Map of hits for each term of the query. */
export function findHits(lexicon, { terms }, reach) {
  const early = terms.filter((term) => term.naming && term.text.length > 2).slice(0, THOROUGH_TERMS);
  const hits = terms.map((term) => termHits(lexicon, term, reach, early.includes(term)));
  const isWord = (term) => !term.number && !term.pattern;
  for (let at = 1; at < terms.length; at++) {
    const [first, second] = [terms[at - 1], terms[at]];
    if (first.naming && isWord(first) && isWord(second)) noteJoined(lexicon, first, second, hits.slice(at - 1), reach);
  }
  return hits;
}
