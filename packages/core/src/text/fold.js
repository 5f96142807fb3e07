const NOT_ASCII = /[^ -~]/;
// Text of printable ASCII and the standard Arabic letters alone is spared `normalize`, which is slow on phones.
const NEEDS_NORMALIZING = /[^ -~\u0621-\u063a\u0641-\u064a]/;
// Anything but the characters that folding leaves as they are, of which most Arabic names consist.
const NOT_YET_FOLDED = /[^ -@[-~\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a]/;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Accents, Arabic vowel marks, the hamza that NFKD splits off its seat, and tatweel.
// eslint-disable-next-line no-misleading-character-class -- the marks are matched one by one on purpose
const MARKS = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const EASTERN_NUMERALS = /[\u0660-\u066c\u06f0-\u06f9]/g;
const NUMBER_SIGNS = { '\u066a': '%', '\u066b': '.', '\u066c': ',' };
const LETTER_VARIANTS = {
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ؤ: 'و',
  ئ: 'ي',
  ٱ: 'ا',
  ٲ: 'ا',
  ٳ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ە: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ک: 'ك',
  ڤ: 'ف',
  ڨ: 'ف',
  پ: 'ب',
  چ: 'ج',
  '،': ',',
};
const ANY_LETTER_VARIANT = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
const NOT_IN_A_WORD = /[^a-z0-9\u00c0-\u024f\u0370-\u04ff\u0621-\u064a\u066e-\u06d3]+/g;
const ARABIC_LETTER = /[\u0621-\u064a\u066e-\u06d3\ufb50-\ufdff\ufe70-\ufefc]/;

export const hasArabic = (text) => ARABIC_LETTER.test(text);

/** Arabic and Persian digits and number signs as ASCII. Both digit blocks start at a multiple of 16. */
export const latinDigits = (text) =>
  text.replace(EASTERN_NUMERALS, (sign) => NUMBER_SIGNS[sign] ?? String(sign.charCodeAt(0) % 16));

/** Text as written, without direction marks and stray spaces. */
export const tidy = (text) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

const withoutVariants = (text) => text.replace(ANY_LETTER_VARIANT, (letter) => LETTER_VARIANTS[letter]);

/** The form in which two spellings of one text are equal. Punctuation stays. */
export function fold(text) {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  if (!NOT_YET_FOLDED.test(text)) return text;
  if (NEEDS_NORMALIZING.test(text)) {
    return withoutVariants(latinDigits(text.normalize('NFKD').replace(MARKS, '').replace(INVISIBLE, ''))).toLowerCase();
  }
  return withoutVariants(/[A-Z]/.test(text) ? text.toLowerCase() : text);
}

/** Equal for names that differ only in case, punctuation or spacing. */
export const nameKey = (name) => fold(name).replace(NOT_IN_A_WORD, '');
