import { canonical, LETTER_CODES, LETTERS, NUMBER } from './words.js';
import { HASH_FACTOR, NO_WORD } from './wordTable.js';

const [OTHER, LETTER, DIGIT, POINT] = [0, 1, 2, 3];
const KIND_TESTS = [null, new RegExp(`[${LETTERS}]`), /\d/, /[.,]/];
const KINDS = new Uint8Array(0x10000).fill(OTHER);
for (let code = 0; code < LETTER_CODES; code++) {
  KINDS[code] = Math.max(
    OTHER,
    KIND_TESTS.findIndex((test) => test?.test(String.fromCharCode(code))),
  );
}
const ZERO = '0'.charCodeAt(0);
const NUMBER_HERE = new RegExp(NUMBER, 'y');

/**
 * Writes the numbers of a folded text's words into `ids`, then NO_WORD, and returns how many there are. One array can
 * thus serve for all of a catalogue's names. New words are added to the lexicon.
 */
export function readWords(lexicon, text, ids) {
  const { length } = text;
  const { table } = lexicon;
  let count = 0;
  for (let start = 0, end = 0; start < length; start = end) {
    const first = text.charCodeAt(end++);
    const kind = KINDS[first];
    if (kind !== LETTER && kind !== DIGIT) continue;
    let hash = first;
    let code = first;
    while (end < length && KINDS[(code = text.charCodeAt(end))] === kind) {
      hash = (hash * HASH_FACTOR + code) | 0;
      end++;
    }
    // Only a number with a point or a leading zero has other spellings.
    if (kind === DIGIT && (KINDS[code] === POINT || first === ZERO)) {
      NUMBER_HERE.lastIndex = start;
      NUMBER_HERE.test(text);
      end = NUMBER_HERE.lastIndex;
      ids[count++] = lexicon.idFor(canonical(text.slice(start, end)));
    } else ids[count++] = table.find(text, hash, start, end, NO_WORD) || lexicon.add(text.slice(start, end), hash);
  }
  ids[count] = NO_WORD;
  return count;
}
