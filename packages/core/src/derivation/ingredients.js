import { hasArabic, latinDigits, tidy } from '../text/index.js';
import { splitIngredients } from './joints.js';
import { saltOf, withoutHydrate } from './salts.js';
import { AMOUNT } from './substances.js';

/** Amounts that stand beside their substances, rewritten as a strength column. All must have one, in the same volume. */
function adjacentAmounts(parts) {
  const found = parts.map((part) => part.match(AMOUNT));
  if (found.length === 0 || !found.every((amounts) => amounts?.length === 1)) return '';
  const split = found.map(([amount]) => amount.split('/').map((side) => side.trim()));
  const basis = split.at(-1)[1];
  if (!split.every(([, per]) => per === basis || per === undefined)) return '';
  return split.map(([amount]) => amount).join(' + ') + (basis ? `/${basis}` : '');
}

const VITAMIN = /^vit(?:amin)?s?\b\W*([a-k])/i;
const VITAMIN_CODE = /^(?:([a-ek])\d{0,2}|\d{1,2})(?=$| +\d)/i;
/** Codes that are vitamins even where the word is never said, unless they continue a name such as "polymyxin B1". */
const CODE_ALONE = /^(?:b(?:12|[1-35-79])|d[23]|k[12])(?=$| +\d)/i;
const continues = (part, before = '') => new RegExp(`\\s${part[0]}\\d$`, 'i').test(before);
const MAY_HOLD_VITAMINS = /vit|\b[bdk]\d/i;

/** "Vitamin B1 + B6 + 12" says "vitamin" once for all. */
function withVitaminsNamed(parts) {
  let letter;
  return parts.map((part, at) => {
    const alone = CODE_ALONE.test(part) && !continues(part, parts[at - 1]);
    const code = (letter || alone) && VITAMIN_CODE.exec(part);
    if (code && (code[1] || /b/i.test(letter))) {
      letter = code[1] ?? letter;
      return `Vitamin ${code[1] ? '' : letter}${part}`;
    }
    letter = VITAMIN.exec(part)?.[1];
    return part;
  });
}

const columnOf = (substances, field) =>
  substances.some((substance) => substance[field]) ? substances.map((substance) => substance[field]) : null;

/** The distinct substances of an ingredients cell. */
export function readIngredients(written, readSubstance) {
  const text = latinDigits(written);
  const parts = MAY_HOLD_VITAMINS.test(text) ? withVitaminsNamed(splitIngredients(text)) : splitIngredients(text);
  const substances = [];
  // Two salts of one substance have two amounts, and only one place for them.
  let repeats = false;
  for (const part of parts) {
    const substance = readSubstance(part);
    const at = substances.findIndex(({ key }) => key === substance.key);
    if (at < 0 && substance.key !== '') substances.push(substance);
    if (at < 0 || substances[at].salt === substance.salt) continue;
    repeats = true;
    substances[at] = { ...substance, salt: [substances[at].salt, substance.salt].filter(Boolean).join(' + ') };
  }
  const amounts = /\d/.test(text) ? adjacentAmounts(parts) : '';
  return {
    substances,
    salts: columnOf(substances, 'salt'),
    qualifiers: columnOf(substances, 'qualifier'),
    repeats,
    amounts,
  };
}

/** Lists order a combination's Arabic names as they like, so only a substance that stands alone takes one. */
export function withArabicName(substances, text) {
  if (!text || substances.length !== 1 || !hasArabic(text) || splitIngredients(text).length !== 1) return substances;
  const [substance] = substances;
  const name = substance.nameEn ?? substance.nameAr;
  const words = withoutHydrate(tidy(text.replace(AMOUNT, ' ').replace(/\p{Cc}/gu, ' ')));
  const saltIsName = !substance.salt && name.split(' ').some(saltOf);
  const bare = saltIsName ? words : words.filter((word) => !saltOf(word));
  // A salt that could not be taken off would name every other salt too.
  const certain = !substance.salt || bare.length <= name.split(' ').length;
  const listedNameAr = bare.join(' ').replace(/ی/g, 'ي').replace(/ک/g, 'ك');
  return certain && hasArabic(listedNameAr) ? [{ ...substance, listedNameAr }] : substances;
}
