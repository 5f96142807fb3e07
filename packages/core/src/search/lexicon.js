import { descriptorOf } from './descriptors.js';
import { appended, NONE } from './lists.js';
import { createTree, nodeFor } from './skeletonTree.js';
import { soundsOf } from './sounds.js';
import { WordBlocks } from './wordBlocks.js';
import { canonical, isNumber } from './words.js';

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
    node: null,
    sounds: null,
    pairs: NONE,
    leads: NONE,
    others: NONE,
    narrows: NONE,
  };
}

export const soundsOfWord = (word) => (word.sounds ??= soundsOf(word.text));

function fileUnder(node, word) {
  node.words = appended(node.words, word);
  word.node = node;
}

/** The distinct words of one table, to be found by their letters or their sound. */
export class Lexicon {
  words = new Map();
  blocks = new WordBlocks();
  skeletons = createTree();

  add(text) {
    let word = this.words.get(text);
    if (word !== undefined) return word;
    word =
      canonical(text) === text ? createWord(text, isNumber(text), descriptorOf(text), null) : this.add(canonical(text));
    this.words.set(text, word);
    if (!word.number) {
      this.blocks.add(word);
      fileUnder(nodeFor(this.skeletons, soundsOf(text)), word);
    }
    return word;
  }

  /** Two words as one, for those who type `polytears`. */
  addPair(first, second) {
    for (let at = 0; at < first.pairs.length; at++) if (first.pairs[at].second === second) return first.pairs[at];
    const pair = createWord(first.text + second.text, false, null, second);
    first.pairs = appended(first.pairs, pair);
    fileUnder(nodeFor(first.node, soundsOfWord(second)), pair);
    return pair;
  }

  get(text) {
    const word = this.words.get(text);
    return word !== undefined && isInUse(word) ? word : null;
  }

  /** The words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    return this.blocks.holding(part, atStart).filter(isInUse);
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
