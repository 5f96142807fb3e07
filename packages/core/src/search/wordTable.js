const GOLDEN_RATIO = 0x9e3779b1;

export const nextHash = (hash, code) => (hash * 31 + code) | 0;

export function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = nextHash(hash, text.charCodeAt(at));
  return hash;
}

/**
 * Words by their text. Unlike a Map, it finds a word that still stands inside a longer text, and most of a catalogue's
 * words are repeats (`500`, `mg`) that need never be cut out.
 */
export class WordTable {
  size = 0;
  hashes = new Int32Array(16);
  slots = new Array(16).fill(null);

  firstSlot(hash) {
    return Math.imul(hash, GOLDEN_RATIO) >>> (Math.clz32(this.slots.length) + 1);
  }

  /** The word that `text` holds from `start` to `end`, or null. */
  find(text, hash = hashOf(text), start = 0, end = text.length) {
    const { hashes, slots } = this;
    for (let at = this.firstSlot(hash); slots[at] !== null; at = (at + 1) & (slots.length - 1)) {
      if (hashes[at] !== hash) continue;
      const listed = slots[at].text;
      if (listed.length === end - start && text.startsWith(listed, start)) return slots[at];
    }
    return null;
  }

  add(word, hash) {
    if (++this.size * 2 > this.slots.length) {
      const { hashes, slots } = this;
      this.hashes = new Int32Array(slots.length * 2);
      this.slots = slots.concat(slots).fill(null);
      for (let at = 0; at < slots.length; at++) if (slots[at] !== null) this.place(slots[at], hashes[at]);
    }
    this.place(word, hash);
  }

  place(word, hash) {
    let at = this.firstSlot(hash);
    while (this.slots[at] !== null) at = (at + 1) & (this.slots.length - 1);
    this.hashes[at] = hash;
    this.slots[at] = word;
  }
}
