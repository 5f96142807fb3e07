import { createSubstanceReader, substanceKey } from '@drug-directory/core/derivation';
import { quoted } from '../../cells/cell.js';
import { itemsOf, nameProblem } from './names.js';

const SEPARATOR = /[;؛\n|]|[,،](?!\d)(?![^(]*\))/;
const STRUCK = /^(?:not|ليس) /i;

const sameItems = (a, b) => a.length === b.length && a.every((item) => b.includes(item));
const statedIn = (statements, field) => statements?.flatMap((statement) => statement[field] ?? []) ?? [];

/** A name's Synonyms cell: those that `read` knows, and `not X` for each starting synonym that was struck out. */
export const synonymItems = ({ nameEn, nameAr, stated }, read) => [
  ...read(nameEn ?? nameAr).synonyms,
  ...statedIn(stated, 'notSynonyms').map((synonym) => `not ${synonym}`),
];

/** The statement that a row edits: the one about the name itself, made if there is none. */
export function ownStatement(statements, { key, nameEn, nameAr }) {
  if (!statements.has(key)) statements.set(key, []);
  const all = statements.get(key);
  const name = substanceKey(nameEn ?? nameAr);
  const own = all.find((statement) => substanceKey(statement.nameEn ?? statement.nameAr) === name);
  if (!own) all.push(nameEn ? { nameEn } : { nameAr });
  return own ?? all.at(-1);
}

/** The cells of rows for one substance, by key. A row that is headed by a merged name adds to the others. */
function itemsByKey(listings, read, reject) {
  const byKey = new Map();
  for (const listing of listings.filter(({ row }) => row.values.synonyms !== undefined)) {
    const items = itemsOf(listing.row.values.synonyms, SEPARATOR);
    const problem = items.map((item) => nameProblem(item.replace(STRUCK, ''), read)).find(Boolean);
    const { key } = read(listing.name);
    if (problem) reject(listing, `Synonyms: ${problem}`);
    else byKey.set(key, [...(byKey.get(key) ?? []), { listing, items }]);
  }
  return byKey;
}

/** One word given to two substances, such as "NSAID", would make them one. */
function rejectSharedSynonyms(cells, statements, reject) {
  const owners = new Map();
  for (const [key, stated] of statements) {
    if (!cells.has(key)) for (const item of statedIn(stated, 'synonyms')) owners.set(substanceKey(item), key);
  }
  for (const [key, rows] of cells) {
    const taken = rows.filter(({ listing, items }) => {
      const shared = items.find((item) => (owners.get(substanceKey(item)) ?? key) !== key);
      if (shared) reject(listing, `Synonyms: ${quoted(shared)} is already a synonym of another scientific name.`);
      else for (const item of items) owners.set(substanceKey(item), key);
      return !shared;
    });
    if (taken.length > 0) cells.set(key, taken);
    else cells.delete(key);
  }
}

/**
 * Writes the rows' synonyms into `statements`, a Map from key to the statements about it. A cell replaces the
 * operator's earlier synonyms. The starting ones stay unless it says `not X`, so that leaving one out splits no name.
 */
export function restateSynonyms(statements, listings, substances, reject) {
  const read = substances.reader();
  const starting = createSubstanceReader([]);
  const cells = itemsByKey(listings, read, reject);
  rejectSharedSynonyms(cells, statements, reject);

  for (const [key, rows] of cells) {
    const items = [...new Set(rows.flatMap((each) => each.items))];
    const record = substances.find(key) ?? read(rows[0].listing.name);
    const given = starting(record.nameEn ?? record.nameAr).synonyms;
    const synonyms = items.filter((item) => !STRUCK.test(item) && !given.includes(item));
    const notSynonyms = items.filter((item) => STRUCK.test(item)).map((item) => item.replace(STRUCK, ''));
    const isStated = (field, wanted) => sameItems(statedIn(record.stated, field), wanted);
    if (sameItems(items, synonymItems(record, read))) continue;
    if (isStated('synonyms', synonyms) && isStated('notSynonyms', notSynonyms)) continue;
    const own = ownStatement(statements, record);
    for (const statement of statements.get(key)) Object.assign(statement, { synonyms: [], notSynonyms: [] });
    Object.assign(own, { synonyms, notSynonyms });
    // A row headed by a synonym, with the present name among its synonyms, swaps the two.
    const swap = rows.find((each) => each.listing.en && each.items.includes(record.nameEn));
    if (swap) own.nameEn = swap.listing.en;
  }
}
