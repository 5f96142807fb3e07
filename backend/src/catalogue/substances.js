import { createSubstanceReader, readProduct } from '@drug-directory/core/derivation';

/** Links products to scientific names, and adds the names that are new. */
export function openSubstances(changes, scientificNames) {
  const readSubstance = createSubstanceReader(scientificNames.map((name) => name.stated).filter(Boolean));
  const byKey = new Map(scientificNames.map((name) => [name.key, name]));

  function idOf({ key, nameEn, nameAr, synonyms, interchangeable }) {
    const stored = byKey.get(key) ?? null;
    if (stored && (stored.nameAr || !nameAr)) return stored.id;
    const fields = stored ? { nameAr } : { key, nameEn, nameAr, synonyms, interchangeable, stated: null };
    byKey.set(key, changes.save('scientificNames', stored, fields));
    return byKey.get(key).id;
  }

  function derive(written) {
    const { substances, composition } = readProduct(written, readSubstance);
    return { scientificNameIds: substances.map(idOf), composition };
  }

  return { derive };
}
