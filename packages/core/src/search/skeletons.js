import { NumberLists } from './numberLists.js';
import { ALPHABET, readSounds } from './sounds.js';

/**
 * A word's skeleton is its first consonants, with those that sound alike taken as one. Two spellings of a name nearly
 * always have the same skeleton, or one a single edit away. It is held as a number, with one digit for each consonant.
 */
const FAMILIES = ['bp', 'fv', 'tT', 'd', 'szS', 'kCQ', 'gj', 'l', 'm', 'n', 'r'];
const VOWEL = 0;
const DIGIT_OF = [...ALPHABET].map((sound) => FAMILIES.findIndex((family) => family.includes(sound)) + 1);
const BASE = FAMILIES.length + 1;
const LONGEST = 6;
const FIRST_FULL = BASE ** (LONGEST - 1);
/** Words are filed under the first four digits of their skeletons. */
const DRAWERS = BASE ** 4;
/** Two syllables of an unfinished name, such as ديلا, have only two consonants. */
const SHORTEST_STEM = 2;

const extended = (skeleton, digit) => (skeleton < FIRST_FULL ? skeleton * BASE + digit : skeleton);
const followedBy = (skeleton, digit) =>
  digit === VOWEL || digit === skeleton % BASE ? skeleton : extended(skeleton, digit);

function cutBelow(skeleton, bound) {
  let cut = skeleton;
  while (cut >= bound) cut = (cut / BASE) | 0;
  return cut;
}

const joined = (first, second) =>
  second === 0 ? first : followedBy(joined(first, (second / BASE) | 0), second % BASE);

const digitsOf = (sounds) =>
  sounds
    .map((sound) => DIGIT_OF[sound])
    .filter((digit) => digit !== VOWEL)
    .filter((digit, at, all) => digit !== all[at - 1]);

/** The skeleton of `digits`, and with `wide` also those that are one edit from it or start it. */
function skeletonsNear(digits, wide) {
  const near = new Set();
  function finish(start, from) {
    let skeleton = start;
    for (let at = from; at < digits.length && skeleton < FIRST_FULL; at++) skeleton = extended(skeleton, digits[at]);
    near.add(skeleton);
  }

  finish(0, 0);
  for (let stem = 0, at = 0; wide && at < LONGEST; stem = extended(stem, digits[at++])) {
    if (at >= SHORTEST_STEM) near.add(stem);
    for (let digit = 1; digit < BASE; digit++) {
      finish(extended(stem, digit), at); // one was left out
      finish(extended(stem, digit), at + 1); // one is wrong
    }
    if (at === digits.length) break;
    finish(stem, at + 1); // one too many
    if (digits.length >= LONGEST) finish(stem, at + 2); // a syllable too many
    if (at + 1 < digits.length) finish(extended(extended(stem, digits[at + 1]), digits[at]), at + 2); // two changed places
  }
  return near;
}

function addDrawersFrom(stem, drawers) {
  drawers.add(cutBelow(stem, DRAWERS));
  for (let digit = 1; digit < BASE && stem * BASE < DRAWERS; digit++) addDrawersFrom(stem * BASE + digit, drawers);
}

/** Finds the words that may sound alike without a scan. Every word is added, in the order of their numbers. */
export class Skeletons {
  ofWords = [0];
  drawers = new NumberLists();
  sounds = [];

  addWord(text) {
    const { sounds } = this;
    let skeleton = 0;
    for (let at = 0, count = readSounds(text, sounds); at < count && skeleton < FIRST_FULL; at++)
      skeleton = followedBy(skeleton, DIGIT_OF[sounds[at]]);
    this.file(skeleton);
  }

  addPair(first, second) {
    this.file(joined(this.ofWords[first], this.ofWords[second]));
  }

  /** Numbers have no sound. */
  addNumber() {
    this.ofWords.push(0);
  }

  file(skeleton) {
    this.drawers.add(cutBelow(skeleton, DRAWERS), this.ofWords.push(skeleton) - 1);
  }

  /**
   * Visits the numbers of the words whose skeleton is that of `sounds`. With `wide`, also those whose skeleton is one
   * edit from it, starts it or is started by it.
   */
  visitNear(sounds, wide, visit) {
    const { ofWords } = this;
    const digits = digitsOf(sounds);
    const near = skeletonsNear(digits, wide);
    const drawers = new Set();
    near.forEach((skeleton) => drawers.add(cutBelow(skeleton, DRAWERS)));

    const unfinished = wide && digits.length >= SHORTEST_STEM && digits.length < LONGEST;
    const stem = digits.reduce(extended, 0);
    const bound = BASE ** digits.length;
    if (unfinished) addDrawersFrom(stem, drawers);

    const visitIfNear = (id) => {
      if (near.has(ofWords[id]) || (unfinished && cutBelow(ofWords[id], bound) === stem)) visit(id);
    };
    drawers.forEach((drawer) => this.drawers.forEach(drawer, visitIfNear));
  }
}
