/**
 * Both scripts are spelt out in one alphabet of sounds, so that بنادول and Panadol can be compared.
 * Capitals are sounds with no Latin letter of their own:
 *   A I U  the Arabic long vowels      E  an opening alef, which carries any vowel
 *   S  sh      T  th      C  ch, which is k or sh      H  a closing ه, which is mostly a vowel
 *   Y  اي inside a word, which is how Arabic writes the English i of "line"
 */
export const ALPHABET = 'aeiouywAIUEHYhbpfvtTdszSCkgjlmnr';

const table = (pairs) => Object.fromEntries(pairs.split(' ').map((pair) => pair.split(':')));
const LETTER_SOUNDS = table(
  'c:k q:k x:ks ا:A ب:b ت:t ث:T ج:j ح:h خ:k د:d ذ:z ر:r ز:z س:s ش:S ص:s ض:d ط:t ظ:z ع:A غ:g ف:f ق:k ك:k گ:g ڨ:v ل:l م:m ن:n ه:h و:U ي:I',
);
const GROUP_SOUNDS = table('ph:f sh:S th:T ch:C gh:g kh:k c:s x:z t:S ee:i oo:u ا:E ه:H تش:C اي:Y');
const GROUPS = /[pstcgk]h|c(?=[eiy])|^x|t(?=ion)|ee|oo|^ا|اي|ه$|تش/g;

const CODES = [];
for (const [code, sound] of [...ALPHABET].entries()) CODES[sound.charCodeAt(0)] = [code];
for (const [letter, sounds] of Object.entries(LETTER_SOUNDS)) {
  CODES[letter.charCodeAt(0)] = [...sounds].map((sound) => ALPHABET.indexOf(sound));
}

const groupSound = (group) => GROUP_SOUNDS[group];

/** A folded word's sounds, as places in ALPHABET. A repeated sound counts once. */
export function soundsOf(word) {
  const spelt = word.replace(GROUPS, groupSound);
  const sounds = [];
  let last = -1;
  for (let at = 0; at < spelt.length; at++) {
    const codes = CODES[spelt.charCodeAt(at)];
    if (codes === undefined) continue;
    if (codes[0] !== last) sounds.push((last = codes[0]));
    if (codes.length > 1) sounds.push((last = codes[1]));
  }
  return sounds;
}

const FAMILIES = ['bp', 'fv', 'tT', 'd', 'szS', 'kC', 'gj', 'l', 'm', 'n', 'r'];
const FAMILY_OF = [...ALPHABET].map((sound) => FAMILIES.findIndex((family) => family.includes(sound)));

/** The consonants alone, with those that are mistaken for each other made one. Most misspellings keep it. */
export function skeletonOf(sounds) {
  const skeleton = [];
  let last = -1;
  for (let at = 0; at < sounds.length; at++) {
    const family = FAMILY_OF[sounds[at]];
    if (family >= 0 && family !== last) skeleton.push((last = family));
  }
  return skeleton;
}
