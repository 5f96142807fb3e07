import { LETTER_CODES } from './words.js';

/**
 * Both scripts are spelt out in one alphabet of sounds, so that بنادول and Panadol can be compared.
 * Capitals are sounds with no Latin letter of their own:
 *   A I U  the Arabic long vowels      E  an opening alef, which carries any vowel
 *   S  sh      T  th      C  ch, which is k or sh      H  a closing ه, which is mostly a vowel
 *   Q  ق, which is k in loanwords and g in Yemen and the Gulf
 *   Y  اي inside a word, which is how Arabic writes the English i of "line"
 */
export const ALPHABET = 'aeiouywAIUEHYhbpfvtTdszSCQkgjlmnr';

/** Each is `letters:sounds`. The first that fits is taken; ^ and $ are the ends of the word. */
const SPELLINGS = [
  // Silent and irregular letters: cough, night, psycho, pneumo, rhino.
  'ough:of igh:i ^ps:s ^pn:n rh:r',
  'tion:Sion sion:Sion ph:f sh:S th:T ch:C gh:g kh:k ce:se ci:si cy:si ^x:z ee:i oo:u c:k q:k x:ks',
  // Arabic cannot open with a doubled consonant, so a vowel stands between the two: ببتك is peptic.
  '^بب:beb ^تت:tet ^دد:ded ^سس:ses ^فف:fef ^كك:kek ^مم:mem ^نن:nen',
  '^ا:E ه$:H تش:C اي:Y',
  'ا:A ب:b ت:t ث:T ج:j ح:h خ:k د:d ذ:z ر:r ز:z س:s ش:S ص:s ض:d ط:t ظ:z ع:A غ:g ف:f ڨ:v ق:Q ك:k گ:g',
  'ل:l م:m ن:n ه:h و:U ي:I',
  ...[...ALPHABET].map((sound) => `${sound}:${sound}`),
];

export const codesOf = (sounds) => [...sounds].map((sound) => ALPHABET.indexOf(sound));

/** A `plain` rule has one letter and no condition. Any other names the `next` rule to try. */
function ruleOf(pattern, sounds, next) {
  const letters = pattern.replace(/[$^]/, '');
  return {
    plain: pattern.length === 1,
    codes: codesOf(sounds),
    length: letters.length,
    second: letters.length > 1 ? letters.charCodeAt(1) : 0,
    next,
    letters,
    opening: pattern.startsWith('^'),
    closing: pattern.endsWith('$'),
  };
}

const SILENT = ruleOf(' ', '', null);
const FIRST_RULES = new Array(LETTER_CODES).fill(SILENT);
for (const spelling of SPELLINGS.join(' ').split(' ').reverse()) {
  const letter = spelling.replace('^', '').charCodeAt(0);
  FIRST_RULES[letter] = ruleOf(...spelling.split(':'), FIRST_RULES[letter]);
}

/** A letter that stands alone is read by its name: Vitamin C is فيتامين سي. */
const LETTER_NAMES = new Map(
  'ey bi si di i ef ji eC ay jey key el em en o bi kyu ar es ti yu vi dabelyu eks way zed'
    .split(' ')
    .map((name, at) => ['abcdefghijklmnopqrstuvwxyz'[at], codesOf(name)]),
);

const fits = ({ letters, opening, closing }, word, at) =>
  (!opening || at === 0) && (!closing || at === word.length - 1) && word.startsWith(letters, at);

/** Writes a folded word's sounds into `sounds`, and returns how many there are. */
export function readSounds(word, sounds) {
  const { length } = word;
  if (length === 1 && LETTER_NAMES.has(word)) {
    const name = LETTER_NAMES.get(word);
    Object.assign(sounds, name);
    return name.length;
  }
  let count = 0;
  for (let at = 0, last = -1; at < length;) {
    let rule = FIRST_RULES[word.charCodeAt(at)];
    if (!rule.plain) {
      const second = at + 1 < length ? word.charCodeAt(at + 1) : 0;
      while (!rule.plain && !((rule.second === second || rule.second === 0) && fits(rule, word, at))) rule = rule.next;
    }
    const { codes } = rule;
    for (let i = 0; i < codes.length; i++) if (codes[i] !== last) sounds[count++] = last = codes[i];
    at += rule.length;
  }
  return count;
}

/** A folded word's sounds, as places in ALPHABET. A repeated sound counts once. */
export function soundsOf(word) {
  const sounds = [];
  readSounds(word, sounds);
  return sounds;
}
