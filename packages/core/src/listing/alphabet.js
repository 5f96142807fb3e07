import { nameOf, oncePer, tradeNameOf } from '../catalogue/index.js';
import { companySortKey, compareKeys, indexLetter, sortKey } from '../text/index.js';

const FIRST_ARABIC_LETTER = 0x621;
const LAST_DIGIT = 57;

/** The chosen language's script comes first, then the other script, then names that start with a number. */
function scriptRank(key, language) {
  const first = key.charCodeAt(0);
  if (!(first > LAST_DIGIT)) return '2';
  return first >= FIRST_ARABIC_LETTER === (language === 'ar') ? '0' : '1';
}

function orderBy(nameIn, keyOf) {
  const inLanguage = (language) =>
    oncePer((record) => {
      const key = keyOf(nameIn(record, language));
      return scriptRank(key, language) + key;
    });
  return { en: inLanguage('en'), ar: inLanguage('ar') };
}

/** For each kind of name and each language, a function from a record to its place in the alphabet. */
export const ORDERS = {
  name: orderBy(nameOf, sortKey),
  company: orderBy(nameOf, companySortKey),
  tradeName: orderBy(tradeNameOf, sortKey),
};

/** Sorts by a key that is worked out once for each record. `breakTie` compares two records. */
export const sortedByKey = (records, keyOf, breakTie) =>
  records
    .map((record) => ({ record, key: keyOf(record) }))
    .sort((a, b) => compareKeys(a.key, b.key) || breakTie(a.record, b.record))
    .map(({ record }) => record);

export const byId = (a, b) => a.id - b.id;

export const sortByName = (records, order, language) => sortedByKey(records, ORDERS[order][language], byId);

/** Where each letter first stands in an alphabetical list, as a Map from the index to the letter. */
export function letterStarts(sorted, order, language) {
  const keyOf = ORDERS[order][language];
  const starts = new Map();
  const seen = new Set();
  sorted.forEach((record, index) => {
    const letter = indexLetter(keyOf(record).slice(1, 2));
    if (seen.has(letter)) return;
    seen.add(letter);
    // A bare alif standing alone looks like a stray line.
    starts.set(index, letter === 'ا' ? 'أ' : letter);
  });
  return starts;
}

/** Moves the names that start with the query, in either language or as a synonym, ahead of those that only hold it. */
export function leadingFirst(records, query, order) {
  const start = (order === 'company' ? companySortKey : sortKey)(query);
  const { en, ar } = ORDERS[order];
  const leads = (record) =>
    en(record).startsWith(start, 1) ||
    ar(record).startsWith(start, 1) ||
    record.synonyms?.some((synonym) => sortKey(synonym).startsWith(start));
  return [...records.filter(leads), ...records.filter((record) => !leads(record))];
}
