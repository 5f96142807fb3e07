import { canonical, LETTERS, NUMBER } from './words.js';
import { nextHash } from './wordTable.js';

const [OTHER, LETTER, DIGIT, POINT] = [0, 1, 2, 3];
const KIND_TESTS = [null, new RegExp(`[${LETTERS}]`), /\d/, /[.,]/];
/** The kind of every character. No letter that a word may hold lies past the Arabic ones. */
const KINDS = new Uint8Array(0x10000).fill(OTHER);
for (let code = 0; code < 0x700; code++) {
  KINDS[code] = Math.max(
    OTHER,
    KIND_TESTS.findIndex((test) => test?.test(String.fromCharCode(code))),
  );
}
const ZERO = '0'.charCodeAt(0);
const NUMBER_HERE = new RegExp(NUMBER, 'y');

/** The lexicon's word for each word of a folded text, which is added if it is new. */
export function readWords(lexicon, text) {
  const { length } = text;
  const words = [];
  for (let start = 0, end = 0; start < length; start = end) {
    const first = text.charCodeAt(end++);
    const kind = KINDS[first];
    if (kind !== LETTER && kind !== DIGIT) continue;
    let hash = first;
    let code = first;
    for (; end < length && KINDS[(code = text.charCodeAt(end))] === kind; end++) hash = nextHash(hash, code);
    // Only a number with a point or a leading zero has other spellings.
    if (kind === DIGIT && (KINDS[code] === POINT || first === ZERO)) {
      NUMBER_HERE.lastIndex = start;
      NUMBER_HERE.test(text);
      end = NUMBER_HERE.lastIndex;
      const number = canonical(text.slice(start, end));
      words.push(lexicon.table.find(number) ?? lexicon.add(number));
    } else words.push(lexicon.table.find(text, hash, start, end) ?? lexicon.add(text.slice(start, end), hash));
  }
  return words;
}
