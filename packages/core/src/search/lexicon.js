import { descriptorOf } from './descriptors.js';
import { createNode, fileWord } from './skeletonTree.js';
import { skeletonOf, soundsOf } from './sounds.js';
import { isArabic, isNumber } from './words.js';

export const isInUse = (word) => word.leads.length > 0 || word.others.length > 0;

/** A word lists the entries whose names it `leads`, and the `others` that hold it. */
function createWord(text, seam) {
  const number = isNumber(text);
  const descriptor = seam === 0 ? descriptorOf(text) : null;
  const naming = !number && descriptor === null;
  return { text, seam, number, descriptor, naming, sounds: null, pairs: null, leads: [], others: [] };
}

/** The distinct words of one table, to be found by their letters or their sound. */
export class Lexicon {
  words = new Map();
  skeletons = createNode();
  // Each script's words in one text, a word a line: the engine's own indexOf is the fastest scan that Hermes has.
  texts = ['\n', '\n'];
  unlisted = [[], []];

  add(text) {
    let word = this.words.get(text);
    if (word === undefined) {
      word = createWord(text, 0);
      this.words.set(text, word);
      if (!word.number) {
        this.unlisted[Number(isArabic(text))].push(text);
        fileWord(this.skeletons, skeletonOf(soundsOf(text)), word);
      }
    }
    return word;
  }

  /** Two words as one, for those who type `polytears`. Its `seam` is where the second starts. */
  addPair(first, second) {
    const text = first.text + second.text;
    first.pairs ??= [];
    let pair = first.pairs.find((word) => word.text === text);
    if (pair === undefined) {
      pair = createWord(text, first.text.length);
      first.pairs.push(pair);
      fileWord(this.skeletons, skeletonOf(soundsOf(text)), pair);
    }
    return pair;
  }

  /** Makes the words added since the last call visible to `holding`. */
  publish() {
    this.texts = this.texts.map((text, script) => [text.slice(0, -1)].concat(this.unlisted[script], '').join('\n'));
    this.unlisted = [[], []];
  }

  get(text) {
    const word = this.words.get(text);
    return word !== undefined && isInUse(word) ? word : null;
  }

  /** The words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    const text = this.texts[Number(isArabic(part))];
    const needle = atStart ? `\n${part}` : part;
    const found = [];
    for (let at = text.indexOf(needle); at >= 0;) {
      const end = text.indexOf('\n', at + 1);
      const word = this.get(text.slice(text.lastIndexOf('\n', at) + 1, end));
      if (word !== null) found.push(word);
      at = text.indexOf(needle, end);
    }
    return found;
  }

  /** The pairs that start with `text`, which runs over their seam. */
  pairsStarting(text) {
    const found = [];
    for (let seam = 1; seam < text.length; seam++) {
      const pairs = this.words.get(text.slice(0, seam))?.pairs;
      if (pairs) found.push(...pairs.filter((pair) => pair.text.startsWith(text) && isInUse(pair)));
    }
    return found;
  }
}
