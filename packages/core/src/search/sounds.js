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

const RULES_BY_LETTER = new Array(0x700).fill(null);
for (const [pattern, sounds] of SPELLINGS.flatMap((line) => line.split(' ')).map((rule) => rule.split(':'))) {
  const letters = pattern.replace(/[$^]/, '');
  (RULES_BY_LETTER[letters.charCodeAt(0)] ??= []).push({
    letters,
    second: letters.length > 1 ? letters.charCodeAt(1) : 0,
    opening: pattern.startsWith('^'),
    closing: pattern.endsWith('$'),
    codes: codesOf(sounds),
  });
}

/** A letter that stands alone is read by its name: Vitamin C is فيتامين سي. */
const LETTER_NAMES = new Map(
  'ey bi si di i ef ji eC ay jey key el em en o bi kyu ar es ti yu vi dabelyu eks way zed'
    .split(' ')
    .map((name, at) => ['abcdefghijklmnopqrstuvwxyz'[at], name]),
);

/** A folded word's sounds, as places in ALPHABET. A repeated sound counts once. */
export function soundsOf(word) {
  if (word.length === 1 && LETTER_NAMES.has(word)) return codesOf(LETTER_NAMES.get(word));
  const sounds = [];
  let last = -1;
  for (let at = 0; at < word.length; at++) {
    const rules = RULES_BY_LETTER[word.charCodeAt(at)];
    for (let index = 0; rules && index < rules.length; index++) {
      const { letters, second, opening, closing, codes } = rules[index];
      if ((opening && at > 0) || (closing && at < word.length - 1)) continue;
      if (
        second !== 0 &&
        (at + 1 === word.length || second !== word.charCodeAt(at + 1) || !word.startsWith(letters, at))
      )
        continue;
      for (let i = 0; i < codes.length; i++) if (codes[i] !== last) sounds.push((last = codes[i]));
      at += letters.length - 1;
      break;
    }
  }
  return sounds;
}
