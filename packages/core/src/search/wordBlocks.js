const BLOCK_SIZE = 32;
const BITS = 2048;
const START = 1;

const bitOf = (a, b, c) => (a * 1369 + b * 37 + c) & (BITS - 1);

/** The bits of a text's runs of three letters. The start of a word counts as a letter. */
function bitsOf(text, atStart) {
  const codes = Array.from(text, (letter) => letter.charCodeAt(0));
  if (atStart) codes.unshift(START);
  return codes.slice(2).map((code, at) => bitOf(codes[at], codes[at + 1], code));
}

/**
 * Words, to be found by any part. Each block of them notes which runs of three letters it holds, so that a search reads
 * only a few blocks. That costs a fraction of what a full trigram index does to build.
 */
export class WordBlocks {
  blocks = [];

  add(word) {
    let block = this.blocks[this.blocks.length - 1];
    if (block === undefined || block.words.length === BLOCK_SIZE) {
      this.blocks.push((block = { words: [], runs: new Uint8Array(BITS / 8) }));
    }
    block.words.push(word);
    const { text } = word;
    for (let at = 1, a = START, b = text.charCodeAt(0); at < text.length; at++) {
      const c = text.charCodeAt(at);
      const bit = bitOf(a, b, c);
      block.runs[bit >> 3] |= 1 << (bit & 7);
      a = b;
      b = c;
    }
  }

  /** The words that hold `part`, or only those that start with it. */
  holding(part, atStart) {
    const bits = bitsOf(part, atStart);
    const { blocks } = this;
    const found = [];
    for (let index = 0; index < blocks.length; index++) {
      const { words, runs } = blocks[index];
      let held = 0;
      while (held < bits.length && runs[bits[held] >> 3] & (1 << (bits[held] & 7))) held++;
      if (held < bits.length) continue;
      for (let at = 0; at < words.length; at++) {
        if (atStart ? words[at].text.startsWith(part) : words[at].text.includes(part)) found.push(words[at]);
      }
    }
    return found;
  }
}
