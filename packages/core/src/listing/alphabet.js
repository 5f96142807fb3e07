import { nameOf, oncePer, tradeNameOf } from '../catalogue/index.js';
import { companySortKey, compareKeys, sortKey } from '../text/index.js';

const FIRST_ARABIC_LETTER = 0x621;
const LAST_DIGIT = 57;

/** The chosen language's script comes first, then the other script, then names that start with a number. */
function scriptRank(key, language) {
  const first = key.charCodeAt(0);
  if (!(first > LAST_DIGIT)) return '2';
  return first >= FIRST_ARABIC_LETTER === (language === 'ar') ? '0' : '1';
}

const placeOf = (key, language) => scriptRank(key, language) + key;

/** Names that start with a number file together, whatever the number. */
const initialOf = (place) => (place[0] === '2' ? '2' : place.slice(0, 2));

function orderBy(nameIn, keyOf) {
  function inLanguage(language) {
    const place = oncePer((record) => placeOf(keyOf(nameIn(record, language)), language));
    // A name's first character mostly settles its initial, and then no key need be made. A company's may be dropped.
    const initials = new Map();
    function initial(record) {
      const first = nameIn(record, language).charAt(0);
      if (!initials.has(first)) {
        const key = keyOf === sortKey && sortKey(first);
        initials.set(first, key && initialOf(placeOf(key, language)));
      }
      return initials.get(first) || initialOf(place(record));
    }
    return { place, initial };
  }
  return { en: inLanguage('en'), ar: inLanguage('ar') };
}

/** For each kind of name and each language, functions from a record to its `place` in the alphabet and its `initial`. */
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

export const sortByName = (records, order, language) => sortedByKey(records, ORDERS[order][language].place, byId);

/** Moves the names that start with the query, in either language or as a synonym, ahead of those that only hold it. */
export function leadingFirst(records, query, order) {
  const start = (order === 'company' ? companySortKey : sortKey)(query);
  const { en, ar } = ORDERS[order];
  const leads = (record) =>
    en.place(record).startsWith(start, 1) ||
    ar.place(record).startsWith(start, 1) ||
    record.synonyms?.some((synonym) => sortKey(synonym).startsWith(start));
  return [...records.filter(leads), ...records.filter((record) => !leads(record))];
}
