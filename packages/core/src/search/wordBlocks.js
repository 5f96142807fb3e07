const BLOCK_SIZE = 32;
/** A shelf has as many blocks as a number has bits. */
const SHELF_SIZE = 32 * BLOCK_SIZE;
const SLOTS = 4096;
const START = 1;

const slotOf = (a, b, c) => (a * 1369 + b * 37 + c) & (SLOTS - 1);

/** The slots of a text's runs of three letters. The start of a word counts as a letter. */
function slotsOf(text, atStart) {
  const codes = Array.from(text, (letter) => letter.charCodeAt(0));
  if (atStart) codes.unshift(START);
  return codes.slice(2).map((code, at) => slotOf(codes[at], codes[at + 1], code));
}

/**
 * Words, to be found by any part. For each run of three letters a shelf notes which of its blocks of words hold it, so
 * that a search reads only a few blocks. That costs a fraction of what a full trigram index does to build.
 */
export class WordBlocks {
  ids = [];
  shelves = [];

  /** `texts` are the words' by their numbers. */
  constructor(texts) {
    this.texts = texts;
  }

  add(id) {
    const place = (this.ids.push(id) - 1) % SHELF_SIZE;
    if (place === 0) this.shelves.push(new Int32Array(SLOTS));
    const shelf = this.shelves[this.shelves.length - 1];
    const block = 1 << (place / BLOCK_SIZE);
    const text = this.texts[id];
    for (let at = 1, a = START, b = text.charCodeAt(0); at < text.length; at++) {
      const c = text.charCodeAt(at);
      shelf[slotOf(a, b, c)] |= block;
      a = b;
      b = c;
    }
  }

  /** The numbers of the words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    const slots = slotsOf(part, atStart);
    const { ids, texts } = this;
    const found = [];
    this.shelves.forEach((shelf, index) => {
      let blocks = slots.reduce((held, slot) => held & shelf[slot], ~0);
      for (let start = index * SHELF_SIZE; blocks !== 0; start += BLOCK_SIZE, blocks >>>= 1) {
        if ((blocks & 1) === 0) continue;
        for (let at = start, end = Math.min(start + BLOCK_SIZE, ids.length); at < end; at++) {
          const text = texts[ids[at]];
          if (atStart ? text.startsWith(part) : text.includes(part)) found.push(ids[at]);
        }
      }
    });
    return found;
  }
}
