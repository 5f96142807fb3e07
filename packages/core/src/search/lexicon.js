import { descriptorOf } from './descriptors.js';
import { NumberLists } from './numberLists.js';
import { Skeletons } from './skeletons.js';
import { soundsOf } from './sounds.js';
import { Uses } from './uses.js';
import { WordBlocks } from './wordBlocks.js';
import { isNumber } from './words.js';
import { hashOf, NO_WORD, WordTable } from './wordTable.js';

const GOLDEN_RATIO = 0x9e3779b1 | 0;
const LIKELY_PER_RECORD = { words: 1, uses: 12 };

function soundsOfPair({ text, second }) {
  const sounds = soundsOf(text.slice(0, -second.text.length)).concat(soundsOf(second.text));
  return sounds.filter((sound, at) => sound !== sounds[at - 1]);
}

export const soundsOfWord = (word) => (word.sounds ??= word.second ? soundsOfPair(word) : soundsOf(word.text));

/**
 * The distinct words of one table, to be found by their letters or their sound. A word is only a number until a search
 * meets it. It stays after the last name that held it has gone, but is no longer found.
 */
export class Lexicon {
  table = new WordTable();
  blocks = new WordBlocks(this.table.texts);
  skeletons = new Skeletons();
  uses = new Uses();
  /** For each word, whether it is neither a number nor a descriptor. */
  naming = [false];
  /** For each word, the pairs that it starts. */
  pairs = new NumberLists();
  /** For each word, its object once a search has met it. */
  met = [null];

  /** Room made at once spares the copies that growing would leave for the garbage collector. */
  reserveFor(records) {
    this.table.reserve(records * LIKELY_PER_RECORD.words);
    this.uses.lists.reserve(records * LIKELY_PER_RECORD.uses);
  }

  enter(text, hash, second, naming) {
    this.naming.push(naming);
    this.met.push(null);
    return this.table.add(text, hash, second);
  }

  /** `text` must be new. */
  add(text, hash) {
    const number = isNumber(text);
    const id = this.enter(text, hash, NO_WORD, !number && descriptorOf(text) === null);
    if (number) this.skeletons.addNumber();
    else {
      this.skeletons.addWord(text);
      this.blocks.add(id);
    }
    return id;
  }

  idOf(text) {
    return this.table.find(text, hashOf(text), 0, text.length, NO_WORD);
  }

  /** Adds the word if it is new. */
  idFor(text) {
    return this.idOf(text) || this.add(text, hashOf(text));
  }

  /** Two words as one, for those who type `polytears`. */
  pairFor(first, second) {
    const text = this.table.texts[first];
    // With `second`, this hash tells the first word.
    const hash = (Math.imul(first, GOLDEN_RATIO) + second) | 0;
    const known = this.table.find(text, hash, 0, text.length, second);
    if (known !== NO_WORD) return known;
    const id = this.enter(text, hash, second, true);
    this.skeletons.addPair(first, second);
    this.pairs.add(first, id);
    return id;
  }

  /** The one object that stands for a word in searches. */
  word(id) {
    return this.met[id] ?? (this.met[id] = this.describe(id));
  }

  describe(id) {
    const { texts, seconds } = this.table;
    const second = seconds[id] === NO_WORD ? null : this.word(seconds[id]);
    const text = second === null ? texts[id] : texts[id] + second.text;
    const naming = this.naming[id];
    const descriptor = naming ? null : descriptorOf(text);
    return { id, text, naming, number: !naming && descriptor === null, descriptor, second, sounds: null, uses: null };
  }

  get(text) {
    const id = this.idOf(text);
    return this.uses.has(id) ? this.word(id) : null;
  }

  /** The words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    return this.blocks
      .holding(part, atStart)
      .filter((id) => this.uses.has(id))
      .map((id) => this.word(id));
  }

  /** The pairs that a word starts. */
  pairsOf(first) {
    const found = [];
    this.pairs.forEach(first, (id) => this.uses.has(id) && found.push(this.word(id)));
    return found;
  }

  /** The pairs that start with `text`, which runs over their seam. */
  pairsStarting(text) {
    const found = [];
    for (let seam = 1; seam < text.length; seam++) {
      for (const pair of this.pairsOf(this.idOf(text.slice(0, seam)))) if (pair.text.startsWith(text)) found.push(pair);
    }
    return found;
  }
}
