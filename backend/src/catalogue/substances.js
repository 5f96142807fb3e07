import { createSubstanceReader, readProduct } from '@drug-directory/core/derivation';

/**
 * What a record learns from a list's Arabic name for its substance, or null. Lists misspell, so beside a name from the
 * starting table or the operator it is only a spelling to search by. One that names something else is never taken.
 */
export function learntFields(record, { key, nameAr, synonyms, listedNameAr }, read) {
  if (!listedNameAr || record.nameAr !== nameAr || record.synonyms.length > synonyms.length) return null;
  const named = read(listedNameAr);
  if (named.known || named.key === key) return null;
  return nameAr ? { synonyms: [...synonyms, listedNameAr] } : { nameAr: listedNameAr };
}

/**
 * Links products and interactions to scientific names, and adds the names that are new. A name's `stated` holds what
 * the operator's sheets said about it and about the names merged into it, each as createSubstanceReader takes it.
 */
export function openSubstances(changes, scientificNames) {
  let byKey;
  let read;
  let readBy;

  function adopt(records, reader, itsStatements) {
    byKey = new Map(records.map((record) => [record.key, record]));
    read = reader;
    readBy = itsStatements;
  }

  function save(before, fields) {
    const record = changes.save('scientificNames', before, fields);
    byKey.set(record.key, record);
    return record;
  }

  function idOf(substance) {
    const { key, nameEn, nameAr, synonyms, interchangeable } = substance;
    const record = byKey.get(key) ?? save(null, { key, nameEn, nameAr, synonyms, interchangeable, stated: null });
    const learnt = learntFields(record, substance, (text) => reader()(text));
    if (learnt) save(record, learnt);
    return record.id;
  }

  const records = () => [...byKey.values()];
  const statements = () => records().flatMap(({ stated }) => stated ?? []);
  const readerStatements = () => (readBy ??= statements());
  const reader = () => (read ??= createSubstanceReader(readerStatements()));

  function derive(written, { substances, composition } = readProduct(written, reader())) {
    return { scientificNameIds: substances.map(idOf), composition };
  }

  adopt(scientificNames);
  return { derive, idOf, records, reader, readerStatements, statements, adopt, find: (key) => byKey.get(key) ?? null };
}
