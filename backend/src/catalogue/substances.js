import { createSubstanceReader, readProduct } from '@drug-directory/core/derivation';

/**
 * A list's Arabic name for a substance replaces the starting one, but not the operator's or an earlier list's, and not
 * if it is known to name something else.
 */
export function takesListedName(record, { key, nameAr, listedNameAr }, read) {
  if (!listedNameAr || record.nameAr !== nameAr || record.stated?.some((statement) => statement.nameAr)) return false;
  const named = read(listedNameAr);
  return !named.known || named.key === key;
}

/**
 * Links products and interactions to scientific names, and adds the names that are new. A name's `stated` holds what
 * the operator's sheets said about it and about the names merged into it, each as createSubstanceReader takes it.
 */
export function openSubstances(changes, scientificNames) {
  let byKey;
  let read;

  function adopt(records, reader) {
    byKey = new Map(records.map((record) => [record.key, record]));
    read = reader;
  }

  function save(before, fields) {
    const record = changes.save('scientificNames', before, fields);
    byKey.set(record.key, record);
    return record;
  }

  function idOf(substance) {
    const { key, nameEn, nameAr, synonyms, interchangeable, listedNameAr } = substance;
    const record = byKey.get(key) ?? save(null, { key, nameEn, nameAr, synonyms, interchangeable, stated: null });
    if (takesListedName(record, substance, read)) save(record, { nameAr: listedNameAr });
    return record.id;
  }

  const records = () => [...byKey.values()];
  const statements = () => records().flatMap(({ stated }) => stated ?? []);
  const reader = () => (read ??= createSubstanceReader(statements()));

  function derive(written) {
    const { substances, composition } = readProduct(written, reader());
    return { scientificNameIds: substances.map(idOf), composition };
  }

  adopt(scientificNames);
  return { derive, idOf, records, reader, statements, adopt, find: (key) => byKey.get(key) ?? null };
}
