import { fold, hasArabic } from '@drug-directory/core/text';

const LATIN_LETTER = /[a-z]/i;
const WORD = /[\p{Script=Latin}]+|[\p{Script=Arabic}\p{M}\u0640](?<=[\p{L}\p{M}])(?:(?![a-z])[\p{L}\p{M}])*/giu;
const UNIT = /^(?:m?g|gm|mcg|ml|l|iu|u|مل?[جغ]م?|مل|[جغ]م|[جغ]رام|ميكرو[جغ]رام|مكجم|وحده|دوليه)$/;
// Words that describe a product, in either script. Alone, they are no name of it.
const DESCRIPTIVE =
  /^(?:[a-z]{1,2}|extra|plus|forte|retard|max|night|day|baby|junior|kids|advance|tab(?:let)?s?|cap(?:sule)?s?|syrup|susp(?:ension)?|cream|gel|ointment|drops?|spray|amp(?:oule)?s?|vials?|inj(?:ection)?|spf|hcl|ltd|llc|co|قرص|اقراص|حبوب|كبسول(?:ه|ات)?|شراب|معلق|كريم|جل|مرهم|قطره|نقط|بخاخ|امبول(?:ه|ات)?|حقنه?|فيال|تحاميل|لبوس|اكياس|اطفال|للاطفال|كبار|للكبار|جديد|موقوف|ملغي|مسحوب|cancelled|withdrawn|suspended)$/;
const JOINTS = /^[\s|/,،:–—-]+|[\s|/,،:–—-]+$/g;
const INGREDIENT_JOINT = /\s*[+,،]\s*(?![^(]*\))/;

const named = (first, second) =>
  hasArabic(first.replace(/\P{L}/gu, '')[0] ?? '') ? { en: second, ar: first } : { en: first, ar: second };

/** Where the second language starts, if the text is one name in one script and then one in the other. */
function boundaryOf(text) {
  const words = [...text.matchAll(WORD)]
    .map(({ 0: word, index }) => ({ index, arabic: hasArabic(word), folded: fold(word) }))
    .filter(({ folded }) => !UNIT.test(folded));
  const isName = ({ folded }) => !DESCRIPTIVE.test(folded);
  const second = words.findIndex((word) => word.arabic !== words[0].arabic && isName(word));
  if (second < 0 || !words.slice(0, second).some(isName)) return -1;
  // A letter, as in فيتامين C, may stand in Arabic text. Any other return to the first script is not two names.
  const returns = words.slice(second).some((word) => word.arabic === words[0].arabic && word.folded.length > 1);
  return returns ? -1 : words[second].index;
}

function splitInTwo(text) {
  const sides = text.split('|').map((side) => side.trim());
  if (sides.length === 2 && hasArabic(sides[0]) !== hasArabic(sides[1])) {
    const [en, ar] = hasArabic(sides[0]) ? sides.reverse() : sides;
    return { en: en || null, ar };
  }
  const boundary = boundaryOf(text);
  if (boundary < 0) return null;
  const [before, after] = [text.slice(0, boundary).trim(), text.slice(boundary)];
  const bracketed = /[([]$/.test(before);
  const first = (bracketed ? before.slice(0, -1) : before).replace(JOINTS, '');
  const second = (bracketed ? after.replace(/[)\]](?=[^)\]]*$)/, '') : after).replace(JOINTS, '');
  // In `Sabamol سبامول 500`, the strength is written once for both names.
  const sharedEnd = /\p{Nd}/u.test(first) ? '' : (/ \p{Nd}.*$/u.exec(second)?.[0] ?? '');
  return named(first + sharedEnd, second);
}

/** `{ en, ar }` from a cell that holds a name in either language or in both, such as `Sabamol سبامول`. */
export function splitScripts(text) {
  if (!text || !hasArabic(text)) return { en: text ?? null, ar: null };
  if (!LATIN_LETTER.test(text)) return { en: null, ar: text };
  const parts = text.split(INGREDIENT_JOINT).map(splitInTwo);
  if (parts.length === 1 || parts.includes(null)) return splitInTwo(text) ?? named(text, null);
  return { en: parts.map(({ en }) => en).join(' + '), ar: parts.map(({ ar }) => ar).join(' + ') };
}

/** `{ en, ar }` from a name's main column and its Arabic one. The Arabic column wins where it is filled. */
export function bothNames(main, arabic) {
  const { en, ar } = splitScripts(main);
  return { en, ar: arabic ?? ar };
}

/** The cell that `splitScripts` reads back as this record's two names. */
export const joinScripts = ({ nameEn, nameAr }) => (nameEn && nameAr ? `${nameEn} | ${nameAr}` : (nameEn ?? nameAr));
