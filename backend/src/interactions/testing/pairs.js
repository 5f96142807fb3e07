import { changeCatalogue } from '../../catalogue/changeCatalogue.js';

const BLANK = { qualifierA: null, qualifierB: null, severity: 'major', description: null };

/** Records each `[name, name, fields]` as an interaction, and adds the scientific names that are new. */
export const addPairs = (db, pairs) =>
  changeCatalogue(db, { source: 'import' }, ({ changes, substances }) => {
    const idOf = (scientificName) => substances.derive({ scientificName }).scientificNameIds[0];
    return pairs.map(([writtenA, writtenB, fields]) => {
      const names = { writtenA, writtenB, scientificA: idOf(writtenA), scientificB: idOf(writtenB) };
      return changes.save('interactions', null, { ...BLANK, ...names, ...fields });
    });
  });
