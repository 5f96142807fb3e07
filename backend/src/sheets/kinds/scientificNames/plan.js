import { isDeepStrictEqual } from 'node:util';
import { createSubstanceReader, readProduct, substanceKey } from '@drug-directory/core/derivation';
import { nameKey } from '@drug-directory/core/text';
import { deriveAgain } from '../../../catalogue/deriveAgain.js';
import { bothNames } from '../../cells/scripts.js';
import { nameProblem } from './names.js';
import { ownStatement, restateSynonyms } from './synonyms.js';
import { openTerms } from './terms.js';

const nameOf = ({ nameEn, nameAr }) => nameEn ?? nameAr;
const flat = (statements) => [...statements.values()].flat();

/** Rows for one substance, such as its salts or its synonyms, count together. */
function groupsOf(listings, read) {
  const groups = new Map();
  for (const listing of listings) {
    const { key } = read(listing.name);
    groups.set(key, [...(groups.get(key) ?? []), listing]);
  }
  return groups;
}

/** The Arabic name that a row gives its substance. A salt's row gives one only if the salt comes off it. */
function arabicNameIn({ en, ar }, read) {
  if (!en || !ar || !read(en).salt) return en && ar;
  return readProduct({ scientificName: en, scientificNameAr: ar }, read).substances[0].listedNameAr;
}

/** What a group's rows say beyond what holds already, so that importing an export states nothing. */
function newsOf(group, present, { read, isNew, gathers }) {
  const own = group.find(({ name }) => substanceKey(name) === substanceKey(nameOf(present)));
  const marks = group.map(({ row }) => row.values.notInterchangeable).filter((mark) => typeof mark === 'boolean');
  const nameAr = arabicNameIn(own ?? group[0], read);
  const news = {};
  if (own?.en && nameKey(own.en) !== nameKey(present.nameEn)) news.nameEn = own.en;
  if (nameAr && (isNew || nameAr !== present.nameAr || gathers(nameAr))) news.nameAr = nameAr;
  if (marks.length > 0 && marks.includes(true) === present.interchangeable)
    news.interchangeable = !present.interchangeable;
  return news;
}

export async function plan(draft, rows, { tally }) {
  const { substances } = draft;
  const before = new Map(substances.records().map((record) => [record.id, structuredClone(record)]));
  const statements = new Map([...before.values()].map(({ key, stated }) => [key, structuredClone(stated) ?? []]));
  const listings = new Set();
  const reject = (listing, reason) => {
    listings.delete(listing);
    tally.reject(listing.row, reason);
  };
  for (const row of rows) {
    const { en, ar } = bothNames(row.values.scientificName, row.values.scientificNameAr);
    const problem = nameProblem(en ?? ar, substances.reader());
    if (problem) tally.reject(row, problem);
    else listings.add({ row, en, ar, name: en ?? ar });
  }

  // Synonyms come first, because they decide which substance each row is about.
  restateSynonyms(statements, [...listings], substances, reject);
  const read = createSubstanceReader(flat(statements));
  const groups = groupsOf(listings, read);
  for (const [key, group] of groups) {
    const record = substances.find(key);
    const present = { ...read(group[0].name), ...(record && { nameAr: record.nameAr }) };
    if (record && substanceKey(nameOf(record)) === substanceKey(nameOf(present))) present.nameEn = record.nameEn;
    const gathers = (nameAr) => substances.find(read(nameAr).key)?.nameEn === null && !groups.has(read(nameAr).key);
    const news = newsOf(group, present, { read, isNew: !record, gathers });
    if (!record || Object.keys(news).length > 0) Object.assign(ownStatement(statements, present), news);
  }

  if (!isDeepStrictEqual(flat(statements), substances.statements())) {
    for (const { from, into } of await deriveAgain(draft, flat(statements))) {
      tally.note(`"${nameOf(from)}" is now listed under "${nameOf(into)}".`);
    }
  }

  const terms = await openTerms(draft);
  for (const [key, group] of groupsOf(listings, substances.reader())) {
    const record = substances.find(key);
    const relinked = terms.link(
      record.id,
      group.map(({ row }) => row),
    );
    const changed = relinked || record.version !== before.get(record.id)?.version;
    group.forEach(() => tally.count(!before.has(record.id) ? 'added' : changed ? 'changed' : 'unchanged'));
  }
  terms.removeUnused();
}
