import { descriptorOf } from './descriptors.js';
import { appended, NONE } from './lists.js';
import { SkeletonTree } from './skeletonTree.js';
import { soundsOf } from './sounds.js';
import { WordBlocks } from './wordBlocks.js';
import { isNumber } from './words.js';
import { hashOf, WordTable } from './wordTable.js';

/** A word stays in the lexicon after the last name that held it has gone. */
export const isInUse = (word) => word.leads.length > 0 || word.others.length > 0 || word.narrows.length > 0;

/** A word lists the entries whose names it `leads`, the `others` that hold it, and those whose details it `narrows`. */
function createWord(text, number, descriptor, second) {
  const naming = !number && descriptor === null;
  return {
    text,
    number,
    descriptor,
    naming,
    second,
    node: 0,
    alike: null,
    sounds: null,
    pairs: NONE,
    leads: NONE,
    others: NONE,
    narrows: NONE,
  };
}

function soundsOfPair({ text, second }) {
  const sounds = soundsOf(text.slice(0, -second.text.length)).concat(soundsOf(second.text));
  return sounds.filter((sound, at) => sound !== sounds[at - 1]);
}

export const soundsOfWord = (word) => (word.sounds ??= word.second ? soundsOfPair(word) : soundsOf(word.text));

/** The distinct words of one table, to be found by their letters or their sound. */
export class Lexicon {
  table = new WordTable();
  blocks = new WordBlocks();
  skeletons = new SkeletonTree();

  /** `text` must be new. */
  add(text, hash = hashOf(text)) {
    const word = createWord(text, isNumber(text), descriptorOf(text), null);
    this.table.add(word, hash);
    if (!word.number) {
      this.blocks.add(word);
      this.skeletons.add(word, soundsOf(text));
    }
    return word;
  }

  /** Two words as one, for those who type `polytears`. */
  addPair(first, second) {
    for (let at = first.pairs.length - 1; at >= 0; at--) if (first.pairs[at].second === second) return first.pairs[at];
    const pair = createWord(first.text + second.text, false, null, second);
    first.pairs = appended(first.pairs, pair);
    this.skeletons.add(pair, soundsOfWord(second), first.node);
    return pair;
  }

  get(text) {
    const word = this.table.find(text);
    return word !== null && isInUse(word) ? word : null;
  }

  /** The words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    return this.blocks.holding(part, atStart).filter(isInUse);
  }

  /** The pairs that start with `text`, which runs over their seam. */
  pairsStarting(text) {
    const found = [];
    for (let seam = 1; seam < text.length; seam++) {
      const pairs = this.table.find(text.slice(0, seam))?.pairs;
      if (pairs) found.push(...pairs.filter((pair) => pair.text.startsWith(text) && isInUse(pair)));
    }
    return found;
  }
}
