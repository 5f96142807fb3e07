import { hasArabic, latinDigits, nameKey, tidy } from '../text/index.js';
import { isMarked } from './marks.js';
import { isFiller, saltOf, withoutSalt } from './salts.js';
import { STARTING_NAMES } from './startingNames.js';
import { memoised } from './tables.js';

const UNIT = '(?:mg|mcg|[uµμ]g|gm?|i\\.?u\\.?|units?|meq|mmol|%|ملجم|ملغ|مجم|جم)';
const BASIS = '(?:\\s*/\\s*[\\d.]*\\s*(?:ml|gm?|مل))?';
export const AMOUNT = new RegExp(`(?<![\\d.,]|\\b[a-z])\\d[\\d.,]*\\s*${UNIT}${BASIS}(?![a-z])`, 'gi');

const BRACKET = /[([]([^()[\]]*)[)\]]?/g;
const QUALIFIER =
  /^(?:topical|ophthalmic|otic|nasal|oral|rectal|vaginal|inhal\w+|systemic|transdermal|injection|intravenous|(?:pegylated )?liposom\w+|lipid complex|conventional|microni[sz]ed|(?:extended|immediate) release)$/i;
const LEADING_QUALIFIER = /\b(?:(?:pegylated )?liposomal|microni[sz]ed)\b/i;

/** The spelling rules of international names: f for ph, t for th, i for y, e for ae and oe, and no final e. */
const spellingKey = (words) =>
  words
    .map((word) =>
      nameKey(word)
        .replace(/^vit$/, 'vitamin')
        .replace(/(?<=.{4})e$/, ''),
    )
    .join('')
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/y/g, 'i')
    .replace(/[ao]e/g, 'e');

const wordsOf = (text) =>
  text
    .replace(/(?<=[a-z]{3})\.|(?<=[a-z]{4})(?=\d+h2o)/gi, ' ')
    .split(/\s+/)
    .filter((word) => nameKey(word) !== '');

function displayName(words) {
  const cased = words.map((word) =>
    /\d|^\(?(?:[a-z]|[ivx]+)\)?$/i.test(word) ? word.toUpperCase() : word.toLowerCase(),
  );
  return cased.join(' ').replace(/[a-z]/i, (letter) => letter.toUpperCase());
}

/** Later entries win, and an entry that another names as its synonym takes its own synonyms along. */
function indexNames(entries) {
  const byKey = new Map();
  for (const { nameEn, nameAr, synonyms = [], interchangeable } of entries) {
    const key = spellingKey(wordsOf(nameEn ?? nameAr));
    const earlier = byKey.get(key);
    const own = earlier?.key === key ? earlier : null;
    const entry = Object.assign(own ?? { key }, {
      nameEn: nameEn ?? own?.nameEn ?? null,
      nameAr: nameAr ?? own?.nameAr ?? null,
      synonyms: [...new Set([...(own?.synonyms ?? []), ...(synonyms ?? [])])],
      interchangeable: interchangeable ?? own?.interchangeable,
    });
    byKey.set(key, entry);
    for (const other of [nameAr, ...(synonyms ?? [])].filter(Boolean)) {
      const otherKey = spellingKey(wordsOf(other));
      const absorbed = byKey.get(otherKey);
      if (absorbed?.key === otherKey && absorbed !== entry) {
        byKey.forEach((held, spelling) => held === absorbed && byKey.set(spelling, entry));
      }
      byKey.set(otherKey, entry);
    }
  }
  return byKey;
}

/** `statedNames` are the operator's names, synonyms and marks, which are laid over the starting ones. */
export function createSubstanceReader(statedNames = []) {
  const known = indexNames([...STARTING_NAMES, ...statedNames]);

  function identify(text) {
    const written = wordsOf(text);
    const all = written.filter((word, at) => !isFiller(word) || (at === 1 && /^chloral$/i.test(written[0])));
    let { words, salts } = withoutSalt(all);
    // "Sodium valproate" is valproate's salt; "sodium picosulfate" is a substance, since no table knows the rest.
    if (all.length > 1 && saltOf(all[0]) && known.has(spellingKey(all.slice(1)))) {
      [words, salts] = [all.slice(1), [saltOf(all[0])]];
    }
    const entry = known.get(spellingKey(all)) ?? known.get(spellingKey(words));
    if (entry?.key === spellingKey(all)) [words, salts] = [all, []];
    return { key: entry?.key ?? spellingKey(words), entry, words, salts };
  }

  /** Brackets that hold a salt, a qualifier or a synonym are taken out. Any other stays part of the name. */
  function read(text) {
    let qualifier = null;
    const takeQualifier = (found) => ((qualifier = found.toLowerCase()), ' ');
    const plain = latinDigits(tidy(text))
      .replace(AMOUNT, ' ')
      .replace(/=([^=]*)/g, '($1)');
    const outer = identify(plain.replace(BRACKET, ' ').replace(LEADING_QUALIFIER, ' '));
    const innerSalts = [];
    const name = plain.replace(BRACKET, (_, content) => {
      const inside = content.trim();
      if (QUALIFIER.test(inside)) return takeQualifier(inside);
      if (wordsOf(inside).every((word) => saltOf(word) || isFiller(word))) return ` ${inside} `;
      const inner = identify(inside);
      if (inner.key !== outer.key && outer.key !== '') return ` (${inside}) `;
      innerSalts.push(...inner.salts);
      return outer.key === '' ? inside : ' ';
    });
    const { key, entry, words, salts } = identify(name.replace(LEADING_QUALIFIER, takeQualifier));
    const shown = displayName(words);
    const nameEn = entry ? entry.nameEn : hasArabic(shown) ? null : shown;
    return {
      key,
      nameEn,
      nameAr: entry ? entry.nameAr : hasArabic(shown) ? shown : null,
      salt: [...new Set([...salts, ...innerSalts])].join(' ') || null,
      qualifier,
      synonyms: entry?.synonyms ?? [],
      interchangeable: entry?.interchangeable ?? !isMarked(nameEn ?? shown),
    };
  }

  return memoised(read);
}
