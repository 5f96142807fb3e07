import { nameKey } from '@drug-directory/core/text';

/**
 * Finds agencies, makers or terms by either of their names or by one of their `formerNames`, and adds those that are new.
 * Names that differ only in case, punctuation or spacing are one.
 */
export function namedRecords(changes, table, records, blank = {}) {
  const byKey = new Map();
  const keysOf = ({ nameEn, nameAr, formerNames }) =>
    [nameEn, nameAr, ...(formerNames ?? [])].filter(Boolean).map((name) => nameKey(name) || name);
  const remember = (record) => {
    for (const key of keysOf(record)) if ((byKey.get(key)?.id ?? record.id) === record.id) byKey.set(key, record);
    return record;
  };
  // Most edits look up no name, so the keys of thousands of records are made only when one does.
  const unindexed = [...records];
  const index = () => unindexed.splice(0).forEach(remember);

  function find(names) {
    index();
    return (
      keysOf(names)
        .map((key) => byKey.get(key))
        .find(Boolean) ?? null
    );
  }

  function save(before, fields) {
    index();
    return remember(changes.save(table, before, before ? fields : { nameEn: null, nameAr: null, ...blank, ...fields }));
  }

  /** The record with either name. It takes from `fields` only what it lacks, and never another record's name. */
  function named(fields) {
    const found = find(fields);
    const isTaken = (field, value) => found && field.startsWith('name') && find({ [field]: value });
    const lacking = Object.entries(fields).filter(
      ([field, value]) => value && !found?.[field] && !isTaken(field, value),
    );
    return found && lacking.length === 0 ? found : save(found, Object.fromEntries(lacking));
  }

  return { find, named, save };
}
