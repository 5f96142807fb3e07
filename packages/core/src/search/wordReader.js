import { fold } from '../text/index.js';
import { LETTERS, NUMBER } from './words.js';

const [OTHER, LETTER, DIGIT, POINT] = [0, 1, 2, 3];
const KIND_TESTS = [null, new RegExp(`[${LETTERS}]`), /\d/, /[.,]/];
const KINDS = new Uint8Array(0x700).map((zero, code) =>
  Math.max(
    OTHER,
    KIND_TESTS.findIndex((test) => test?.test(String.fromCharCode(code))),
  ),
);
const NUMBER_HERE = new RegExp(NUMBER, 'y');
const REMEMBERED = 1 << 14;

/**
 * Returns a function that gives `wordsOf(text).map(wordFor)`. Most of a catalogue's words are repeats (`500`,
 * `mg`), which this knows by their hash without cutting them out of the text.
 */
export function createWordReader(wordFor) {
  const recent = new Array(REMEMBERED).fill(null);
  return function readWords(written) {
    const text = fold(written);
    const { length } = text;
    const words = [];
    for (let start = 0, end = 0; start < length; start = end) {
      let code = text.charCodeAt(end++);
      const kind = code < KINDS.length ? KINDS[code] : OTHER;
      if (kind !== LETTER && kind !== DIGIT) continue;
      let hash = code;
      for (; end < length && KINDS[(code = text.charCodeAt(end))] === kind; end++)
        hash = (hash * 31 + code) & (REMEMBERED - 1);
      if (kind === DIGIT && KINDS[code] === POINT) {
        NUMBER_HERE.lastIndex = start;
        NUMBER_HERE.test(text);
        end = NUMBER_HERE.lastIndex;
      }
      let word = recent[hash];
      if (word === null || word.text.length !== end - start || !text.startsWith(word.text, start)) {
        word = recent[hash] = wordFor(text.slice(start, end));
      }
      words.push(word);
    }
    return words;
  };
}
