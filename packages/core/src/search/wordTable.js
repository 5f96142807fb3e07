/** Words are numbered from 1. */
export const NO_WORD = 0;

/** Above the code of every letter, so that no two words of one or two letters share a hash. */
export const HASH_FACTOR = 2053;
const TOLD_BY_HASH = 2;

export function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * HASH_FACTOR + text.charCodeAt(at)) | 0;
  return hash;
}

const firstSlot = (hash, lastSlot) => ((hash ^ (hash >> 15)) << 1) & lastSlot;

/**
 * Numbers the distinct words, and the pairs of a word and a `second` one. Unlike a Map, it finds a word that still
 * stands inside a longer text, and most of a catalogue's words are repeats (`500`, `mg`) that need never be cut out.
 */
export class WordTable {
  /** By number. A pair has the text of its first word. */
  texts = [null];
  seconds = [NO_WORD];
  /** Each slot is a hash, followed by its word's number. */
  slots = new Int32Array(16);
  lastSlot = 14;

  /** The number of the word that `text` holds from `start` to `end`, or NO_WORD. */
  find(text, hash, start, end, second) {
    const { slots, lastSlot } = this;
    for (let at = firstSlot(hash, lastSlot); ; at = (at + 2) & lastSlot) {
      const id = slots[at + 1];
      if (id === NO_WORD) return NO_WORD;
      if (slots[at] !== hash || this.seconds[id] !== second) continue;
      const listed = this.texts[id];
      const length = end - start;
      if (listed.length === length && (length <= TOLD_BY_HASH || text.startsWith(listed, start))) return id;
    }
  }

  add(text, hash, second) {
    const id = this.texts.push(text) - 1;
    this.seconds.push(second);
    if (id * 4 > this.lastSlot) this.reserve(id);
    this.place(id, hash);
    return id;
  }

  /** Makes room for this many words in all. At most half of the slots are taken. */
  reserve(words) {
    const { slots, lastSlot } = this;
    while (words * 4 > this.lastSlot) this.lastSlot = 2 * this.lastSlot + 2;
    if (this.lastSlot === lastSlot) return;
    this.slots = new Int32Array(this.lastSlot + 2);
    for (let at = 0; at <= lastSlot; at += 2) if (slots[at + 1] !== NO_WORD) this.place(slots[at + 1], slots[at]);
  }

  place(id, hash) {
    const { slots, lastSlot } = this;
    let at = firstSlot(hash, lastSlot);
    while (slots[at + 1] !== NO_WORD) at = (at + 2) & lastSlot;
    slots[at] = hash;
    slots[at + 1] = id;
  }
}
