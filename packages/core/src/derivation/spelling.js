import { fold } from '../text/index.js';
import { wordTable } from './tables.js';

const ABBREVIATIONS = wordTable({
  vitamin: 'vit',
  sodium: 'sod',
  potassium: 'pot',
  calcium: 'ca',
  copper: 'cu',
  manganese: 'mn',
  zinc: 'zn',
  aluminium: 'aluminum',
  extract: 'ext',
});
const VITAMIN = /\b(?:vit|vitamins) ?(?=(?:[acdek]|[bdk]\d+)\s*$)/;
/** "K" is potassium only after these: elsewhere it is a vitamin or part of a name. */
const POTASSIUM = /(?<=diclofenac|losartan|clavulanate)[ -]k$/;
const NEEDS_RESPELLING = /\.|sulph|vit|k$/;
const WORD = /(?<!\S)[^\s\p{L}\d]*[\p{L}\d]\S*/gu;

const respelt = (text) =>
  text
    .replace(/(?<=[a-z]{3})\./g, ' ')
    .replace(/sulph/g, 'sulf')
    .replace(VITAMIN, 'vitamin ')
    .replace(POTASSIUM, ' potassium');

/** A name's words in lower case, with the usual abbreviations written out. */
export function wordsOf(text) {
  const lower = text.toLowerCase();
  const words = (NEEDS_RESPELLING.test(lower) ? respelt(lower) : lower).match(WORD) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/**
 * Equal for spellings of one name by the rules of international names: f for ph, t for th, i for y, e for ae and oe, and
 * no final e. Arabic drops its article and nothing else, since one letter parts citalopram from escitalopram there.
 */
export const spellingKey = (words) =>
  fold(words.join(' '))
    .replace(/(?<=[a-z]{4})e\b|(?<= )ال/g, '')
    .replace(/[^\p{L}\d]+/gu, '')
    .replace(/ph|th|y|[ao]e/g, (letters) =>
      letters === 'ph' ? 'f' : letters === 'th' ? 't' : letters === 'y' ? 'i' : 'e',
    );

export const substanceKey = (name) => spellingKey(wordsOf(name));

/** "VITAMIN b12" as "Vitamin B12". */
export const displayName = (words) =>
  words.join(' ').replace(/(?<!')\b(?:[a-z]\d*|[ivx]{2,4})\b|^[a-z]/g, (letters) => letters.toUpperCase());
