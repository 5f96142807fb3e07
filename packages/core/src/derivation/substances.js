import { hasArabic, latinDigits, tidy } from '../text/index.js';
import { splitIngredients } from './joints.js';
import { isMarked } from './marks.js';
import { nameTable } from './nameTable.js';
import { saltOf, withoutHydrate, withoutSalt } from './salts.js';
import { displayName, spellingKey, wordsOf } from './spelling.js';
import { memoised } from './tables.js';

const UNIT = '(?:mg|mcg|[uµμ]g|gm?|i\\.?u\\.?|units?|meq|mmol|%|ملجم|ملغم?|مجم|جم)';
const BASIS = '(?:\\s*/\\s*[\\d.]*\\s*(?:ml|gm?|مل))?';
export const AMOUNT = new RegExp(`(?<![\\d.,]|\\b[a-z])\\d[\\d.,]*\\s*${UNIT}${BASIS}(?![a-z])`, 'gi');

const BRACKET = /[([]([^()[\]]*)[)\]]?/g;
const FORMULATION = /\b(?:(?:pegylated )?liposomal|microni[sz]ed)\b/i;
/** Other acids' salts are dosed as the acid. These are not, so writing the acid rules its salts out. */
const FREE_ACID = /(?:valproic|mycophenolic) acid/i;
const EQUIVALENT_TO = /\b(?:eq|equiv|equivalent|corresponds|corresponding)\b\.? ?to\b/gi;
const MORE_THAN_WORDS = /[^a-z -]|to\b/i;
const NOT_PLAIN = /[^ -~]/;
const NO_SYNONYMS = Object.freeze([]);

/** The entry of a name that is followed by its own synonym, as in "cholecalciferol vitamin D3". */
function saidTwice(words, table) {
  const entry = words.length > 1 ? table.get(spellingKey(words.slice(0, 1))) : undefined;
  return entry?.known && entry === table.get(spellingKey(words.slice(1))) ? entry : undefined;
}

function identify(text, table) {
  const all = withoutHydrate(text);
  const wholeKey = spellingKey(all);
  const listed = table.get(wholeKey);
  const whole = listed?.known || listed?.key !== wholeKey ? listed : undefined;
  if (whole?.key === wholeKey) return { key: wholeKey, entry: whole, words: all, salts: [] };
  // "Sodium valproate" is a salt of a known substance, while "sodium picosulfate" is a substance.
  const afterSalt = all.length > 1 && saltOf(all[0]) && table.get(spellingKey(all.slice(1)));
  if (afterSalt?.known) return { key: afterSalt.key, entry: afterSalt, words: all.slice(1), salts: [saltOf(all[0])] };
  const { words, salts } = withoutSalt(all);
  const key = salts.length > 0 ? spellingKey(words) : wholeKey;
  const entry = whole ?? table.get(key) ?? saidTwice(words, table);
  // The calcium of "leucovorin calcium" is already in the name Calcium folinate.
  const isNew = (salt) => !entry?.known || !entry.nameEn?.toLowerCase().includes(salt);
  return { key: entry?.key ?? key, entry, words, salts: salts.filter(isNew) };
}

/**
 * A bracket that holds a salt or another name of the substance says nothing new. One inside the name is part of it, as
 * in "iron (III) hydroxide". Any other qualifies the substance: "(topical)", "(protein-bound)".
 */
function identifyWithBrackets(text, table) {
  const whole = identify(text.replace(BRACKET, ' $1 '), table);
  if (whole.entry?.known) return whole;
  let found = identify(text.replace(BRACKET, ' '), table);
  if (found.key === '') return whole;
  const qualifiers = [];
  for (const { 0: bracket, 1: inside, index } of text.matchAll(BRACKET)) {
    const words = withoutHydrate(inside);
    const inner = identify(inside, table);
    const after = withoutHydrate(text.slice(index + bracket.length).replace(BRACKET, ' '));
    if (words.every(saltOf)) found.salts.push(...words.map(saltOf));
    else if (inner.key === found.key) found.salts.push(...inner.salts);
    else if (found.entry?.known && inner.key === identify(text.slice(0, index), table).key) continue;
    // A vitamin's letter names a family, and its bracket says which member.
    else if (inner.entry?.known && !found.entry?.known && /^vitamin\w\d*$/.test(found.key)) found = inner;
    else if (after.every(saltOf)) qualifiers.push(wordsOf(inside).join(' '));
    else return { ...whole, words: withoutSalt(withoutHydrate(text)).words };
  }
  return { ...found, qualifiers };
}

function identifyWritten(written, table, passes = 3) {
  if (!MORE_THAN_WORDS.test(written)) return identify(written, table);
  const text = written
    .replace(AMOUNT, ' ')
    .replace(EQUIVALENT_TO, '=')
    .replace(/=([^=]*)/g, '($1)');
  const found = (/[([]/.test(text) ? identifyWithBrackets : identify)(text, table);
  if (found.entry?.known || !/[()%+&/]/.test(text)) return found;
  // An export must read back as the same names, also where a stray bracket hid amounts or joints the first time.
  const rest = splitIngredients(found.words.join(' ')).join(', ');
  if (passes === 0 || rest === written) return found;
  const again = identifyWritten(rest, table, passes - 1);
  return {
    ...again,
    salts: [...again.salts, ...found.salts],
    qualifiers: [again, found].flatMap((each) => each.qualifiers ?? []),
  };
}

function readSubstance(written, table) {
  const plain = NOT_PLAIN.test(written) ? latinDigits(tidy(written)) : written;
  const formulation = FORMULATION.exec(plain)?.[0].toLowerCase();
  const bare = formulation ? plain.replace(FORMULATION, ' ') : plain;
  const { key, entry, words, salts, qualifiers = [] } = identifyWritten(bare, table);
  const name = entry ? null : displayName(words);
  return {
    key,
    nameEn: entry ? entry.nameEn : hasArabic(name) ? null : name,
    nameAr: entry ? entry.nameAr : hasArabic(name) ? name : null,
    salt: salts.length > 0 ? [...new Set(salts)].join(' ') : FREE_ACID.test(plain) ? 'free acid' : null,
    qualifier: (formulation ? [formulation, ...qualifiers] : qualifiers).join(', ') || null,
    known: entry?.known ?? false,
    synonyms: entry?.synonyms ?? NO_SYNONYMS,
    interchangeable: entry?.interchangeable ?? !isMarked(name),
  };
}

/**
 * Returns a reader of one substance's name. `statedNames` are the operator's names, synonyms and marks. A text that
 * names nothing gets an empty `key`.
 */
export function createSubstanceReader(statedNames = []) {
  const table = nameTable(statedNames);
  return memoised((text) => readSubstance(text, table));
}
