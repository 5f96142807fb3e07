import { memoised } from '@drug-directory/core/derivation';
import { nameKey } from '@drug-directory/core/text';

/**
 * Finds agencies, makers or terms by either of their names or by one of their `formerNames`, and adds those that are new.
 * Names that differ only in case, punctuation or spacing are one.
 */
export function namedRecords(changes, table, records, blank = {}) {
  const byKey = new Map();
  const keyOf = memoised((name) => nameKey(name) || name);
  const namesOf = ({ nameEn, nameAr, formerNames }) => [nameEn, nameAr, ...(formerNames ?? [])];
  const holderOf = (name) => byKey.get(keyOf(name));
  function remember(record) {
    for (const name of namesOf(record)) {
      if (name && (holderOf(name) ?? record).id === record.id) byKey.set(keyOf(name), record);
    }
    return record;
  }
  // Most edits look up no name, so the keys of thousands of records are made only when one does.
  const unindexed = [...records];
  const index = () => unindexed.splice(0).forEach(remember);

  function find(names) {
    index();
    const held = namesOf(names).find((name) => name && holderOf(name));
    return held ? holderOf(held) : null;
  }

  function save(before, fields) {
    index();
    return remember(changes.save(table, before, before ? fields : { nameEn: null, nameAr: null, ...blank, ...fields }));
  }

  /** The record with either name. It takes from `fields` only what it lacks, and never another record's name. */
  function named(fields) {
    const found = find(fields);
    const isTaken = (field, value) => found && field.startsWith('name') && find({ [field]: value });
    const lacking = {};
    for (const field in fields) {
      if (fields[field] && !found?.[field] && !isTaken(field, fields[field])) lacking[field] = fields[field];
    }
    return save(found, lacking);
  }

  return { find, named, save };
}
