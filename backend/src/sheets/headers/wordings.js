import { oncePer } from '@drug-directory/core/catalogue';
import { fold, hasArabic } from '@drug-directory/core/text';
import { splitCurrency } from '../cells/currencies.js';

/** How well a header names a field. */
export const RANK = { contains: 1, vague: 2, known: 3, chosen: 4 };

const MAX_HEADER_LENGTH = 120;
const LANGUAGE = /^(?:(ar|ara|arabic|(?:بال)?عربيه?)|en|eng|english|latin|(?:بال)?(?:ان[جك]ليزي|لاتيني|اجنبي)ه?)$/;
const FILLER = /^(?:the|of|in|s|باللغه|لغه)$/;

/** A header's words, whatever its case, joints and Arabic articles, and whether it says "in Arabic". */
function parse(header) {
  const spaced = fold(header.replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, ' ')).replaceAll('_', ' ');
  const all = (splitCurrency(spaced).rest.match(/\p{L}+|\d+|%/gu) ?? []).map((word) => word.replace(/^ال(?=..)/, ''));
  const words = all.filter((word) => !LANGUAGE.test(word) && !FILLER.test(word));
  return { words, inArabic: all.some((word) => LANGUAGE.exec(word)?.[1]) };
}

// Words in any order, or run together, are the same wording.
const keysOf = (words) => [words.join(''), [...words].sort().join(' ')];
const listed = (wordings = '') => wordings.split(',').flatMap((wording) => (wording.trim() ? [parse(wording)] : []));

const indexOf = oncePer((kind) => {
  const exact = new Map();
  const contained = [];
  for (const [field, { header = '', wordings, vague, unless }] of Object.entries(kind.fields)) {
    const known = [...listed(header).filter(({ inArabic }) => !inArabic), ...listed(wordings)];
    for (const { words } of listed(vague)) keysOf(words).forEach((key) => exact.set(key, { field, rank: RANK.vague }));
    for (const { words } of known) keysOf(words).forEach((key) => exact.set(key, { field, rank: RANK.known }));
    if (unless === undefined) continue;
    const excluded = listed(unless).flatMap(({ words }) => words);
    contained.push(...known.map(({ words }) => ({ field, phrase: ` ${words.join(' ')} `, excluded })));
  }
  return { exact, contained: contained.sort((a, b) => b.phrase.length - a.phrase.length) };
});

function matchWords(kind, words) {
  const { exact, contained } = indexOf(kind);
  // A header in both languages is known by either half.
  const halves = [words, words.filter(hasArabic), words.filter((word) => !hasArabic(word))];
  const named = (half) => keysOf(half).reduce((found, key) => found ?? exact.get(key), undefined);
  const [whole, arabic, latin] = halves.map(named);
  if (whole || (arabic && arabic.field === latin?.field)) return whole ?? (arabic.rank > latin.rank ? arabic : latin);
  const text = ` ${words.join(' ')} `;
  const found = contained.find(
    ({ phrase, excluded }) => text.includes(phrase) && !excluded.some((word) => words.includes(word)),
  );
  return found && { field: found.field, rank: RANK.contains };
}

/** For each of `kinds`, the `{ field, rank }` that a header names in it, if any. */
export function matchHeader(kinds, header) {
  if (header.length > MAX_HEADER_LENGTH) return kinds.map(() => undefined);
  const { words, inArabic } = parse(header);
  return kinds.map((kind) => {
    const match = matchWords(kind, words);
    if (!match || !inArabic) return match;
    const twin = kind.fields[match.field].arabic;
    return twin ? { ...match, field: twin } : { ...match, rank: RANK.contains };
  });
}
