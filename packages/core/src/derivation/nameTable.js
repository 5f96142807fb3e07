import { isMarked } from './marks.js';
import { substanceKey } from './spelling.js';
import { STARTING_NAMES } from './startingNames.js';

function addEntry(table, { nameEn = null, nameAr = null, synonyms = [], known = false }) {
  const entry = { key: substanceKey(nameEn ?? nameAr), nameEn, nameAr, synonyms, known, interchangeable: undefined };
  for (const name of [nameEn, nameAr, ...synonyms]) if (name) table.set(substanceKey(name), entry);
  return entry;
}

/** A synonym that is already a name brings all of that name's spellings along. */
function addSynonym(table, entry, synonym) {
  const absorbed = table.get(substanceKey(synonym));
  table.set(substanceKey(synonym), entry);
  entry.synonyms = [...entry.synonyms, synonym];
  entry.known = true;
  if (!absorbed || absorbed === entry) return;
  for (const [spelling, held] of table) if (held === absorbed) table.set(spelling, entry);
  entry.synonyms.push(...[absorbed.nameEn ?? absorbed.nameAr, ...absorbed.synonyms]);
  entry.nameAr ??= absorbed.nameAr;
  if (absorbed.interchangeable === false) entry.interchangeable ??= false;
}

function restate(table, { nameEn, nameAr, interchangeable }) {
  const entry = table.get(substanceKey(nameEn ?? nameAr)) ?? addEntry(table, nameEn ? { nameEn } : { nameAr });
  if (nameEn && entry.nameEn && substanceKey(nameEn) !== substanceKey(entry.nameEn)) {
    entry.synonyms = [...entry.synonyms, entry.nameEn];
  }
  entry.nameEn = nameEn ?? entry.nameEn;
  entry.nameAr = nameAr ?? entry.nameAr;
  entry.interchangeable = interchangeable ?? entry.interchangeable;
  // An Arabic name gathers Arabic-only spellings, but never joins two substances.
  const holder = nameAr && table.get(substanceKey(nameAr));
  if (nameAr && !holder?.nameEn) table.set(substanceKey(nameAr), entry);
}

/**
 * A Map from each known spelling to its `{ key, nameEn, nameAr, synonyms, interchangeable }`: the starting names, with
 * the operator's laid over them. `notSynonyms` strikes starting synonyms out. An entry is `known` if it is a starting one
 * or has synonyms: a row that only translates or marks a name must not change how other texts are read.
 */
export function nameTable(statedNames) {
  const table = new Map();
  const struck = new Set(statedNames.flatMap(({ notSynonyms }) => notSynonyms ?? []).map(substanceKey));
  for (const name of STARTING_NAMES) {
    addEntry(table, {
      ...name,
      known: true,
      synonyms: name.synonyms.filter((synonym) => !struck.has(substanceKey(synonym))),
    });
  }
  for (const stated of statedNames) restate(table, stated);
  for (const { nameEn, nameAr, synonyms } of statedNames) {
    for (const synonym of synonyms ?? []) addSynonym(table, table.get(substanceKey(nameEn ?? nameAr)), synonym);
  }
  for (const entry of new Set(table.values())) {
    const name = entry.nameEn ?? entry.nameAr;
    const others = new Map(entry.synonyms.map((synonym) => [synonym.toLowerCase(), synonym]));
    others.delete(name.toLowerCase());
    entry.synonyms = [...others.values()];
    entry.interchangeable ??= ![name, ...entry.synonyms].some(isMarked);
  }
  return table;
}
