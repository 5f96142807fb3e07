import { fold, hasArabic } from '@drug-directory/core/text';

const LATIN_LETTER = /[a-z]/i;
const WORD = /\p{Script=Latin}+|(?:(?!\p{Script=Latin})[\p{L}\p{M}])+/gu;
const UNIT = /^(?:m?g|gm|mcg|ml|l|iu|μg|مل?[جغ]م?|مل|[جغ]م|[جغ]رام|ميكرو[جغ]رام|مكجم|وحده|دوليه)$/;
// Words that describe a product, in either script. Alone, they are no name of it.
const DESCRIPTIVE = new RegExp(
  `^(?:${`.{1,2} extra plus forte retard max night day baby junior kids advance tab(?:let)?s? cap(?:sule)?s? syrup
    susp(?:ension)? cream gel ointment drops? spray amp(?:oule)?s? vials? inj(?:ection)? spf hcl ltd llc cancelled
    withdrawn suspended قرص اقراص حبوب كبسول(?:ه|ات)? شراب معلق كريم مرهم قطره نقط بخاخ امبول(?:ه|ات)? حقنه? فيال
    تحاميل لبوس اكياس (?:لل)?اطفال (?:لل)?كبار جديد موقوف ملغي مسحوب`.replace(/\s+/g, '|')})$`,
);
const JOINTS = /^[\s|/,،:–—-]+|[\s|/,،:–—-]+$/g;
const INGREDIENT_JOINT = /\s*[+,،]\s*(?![^(]*\))/;

const startsInArabic = (text) => hasArabic(/\p{L}/u.exec(text)?.[0] ?? '');
const named = (first, second) => (startsInArabic(first) ? { en: second, ar: first } : { en: first, ar: second });

/** Where the second language starts, if the text is one name in one script and then one in the other. */
function boundaryOf(text) {
  const words = [...text.matchAll(WORD)]
    .map(({ 0: word, index }) => ({ index, arabic: hasArabic(word), folded: fold(word) }))
    .filter(({ folded }) => !UNIT.test(folded));
  const second = words.findLastIndex((word) => word.arabic === words[0].arabic) + 1;
  const hasName = (part, arabic) => part.some((word) => word.arabic === arabic && !DESCRIPTIVE.test(word.folded));
  const [before, after] = [words.slice(0, second), words.slice(second)];
  if (after.length === 0 || hasName(before, after[0].arabic)) return -1;
  return hasName(before, before[0].arabic) && hasName(after, after[0].arabic) ? after[0].index : -1;
}

function splitAtBar(text) {
  const sides = text.split('|').map((side) => side.trim());
  if (sides.length !== 2 || sides.includes('')) return null;
  if (startsInArabic(sides[0]) !== startsInArabic(sides[1])) return named(...sides);
  return hasArabic(sides[1]) && !hasArabic(sides[0]) ? { en: sides[0], ar: sides[1] } : null;
}

function splitByScript(text) {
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

function splitIngredients(text) {
  const parts = text.split(INGREDIENT_JOINT).map(splitByScript);
  if (parts.includes(null)) return null;
  return { en: parts.map(({ en }) => en).join(' + '), ar: parts.map(({ ar }) => ar).join(' + ') };
}

/** `{ en, ar }` from a cell that holds a name in either language or in both, such as `Sabamol سبامول`. */
export function splitScripts(text) {
  if (!text || !hasArabic(text)) return { en: text ?? null, ar: null };
  if (!LATIN_LETTER.test(text)) return { en: null, ar: text };
  return splitAtBar(text) ?? splitByScript(text) ?? splitIngredients(text) ?? named(text, null);
}

/** `{ en, ar }` from a name's main column and its Arabic one. The Arabic column wins where it is filled. */
export function bothNames(main, arabic) {
  const { en, ar } = splitScripts(main);
  return { en, ar: arabic ?? ar };
}

/** The cell that `splitScripts` reads back as this record's two names. */
export const joinScripts = ({ nameEn, nameAr }) => (nameEn && nameAr ? `${nameEn} | ${nameAr}` : (nameEn ?? nameAr));
