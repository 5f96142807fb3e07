import { createSubstanceReader } from '@drug-directory/core/derivation';
import { readRecords } from '../../../catalogue/tables.js';
import { SCIENTIFIC_NAME_WORDINGS } from '../products/fields.js';
import { plan } from './plan.js';
import { synonymItems } from './synonyms.js';
import { termCells } from './terms.js';

const list = (header, wordings) => ({ header, wordings, type: 'longText' });

const fields = {
  scientificName: { header: 'Scientific name', wordings: SCIENTIFIC_NAME_WORDINGS, arabic: 'scientificNameAr' },
  scientificNameAr: { header: 'Scientific name Arabic' },
  synonyms: list('Synonyms', 'synonym, other names, also known as, المرادفات, أسماء أخرى'),
  notInterchangeable: {
    header: 'Not interchangeable',
    type: 'yesNo',
    wordings: 'non interchangeable, no substitution, غير قابل للاستبدال, لا يستبدل',
  },
  category: list(
    'Categories',
    'category, drug class, therapeutic class, التصنيف, التصنيفات, الفئة, الفئات, المجموعة الدوائية',
  ),
  indication: list('Indications', 'indication, uses, دواعي الاستعمال, دواعي الاستخدام, الاستطبابات, الاستخدامات'),
  sideEffect: list('Side effects', 'side effect, adverse effects, الآثار الجانبية, الأعراض الجانبية'),
  diseaseCategory: list(
    'Disease categories',
    'disease category, diseases, تصنيفات الأمراض, تصنيف الأمراض, فئات الأمراض, الأمراض',
  ),
};

async function records(db) {
  const byId = async (table) => new Map((await readRecords(db, table)).map((record) => [record.id, record]));
  const [terms, links] = [await byId('terms'), await byId('clinicalLinks')];
  const names = await readRecords(db, 'scientificNames');
  const read = createSubstanceReader(names.flatMap(({ stated }) => stated ?? []));
  return names
    .sort((a, b) => a.id - b.id)
    .map((name) => ({
      scientificName: name.nameEn,
      scientificNameAr: name.nameAr,
      synonyms: synonymItems(name, read).join('; ') || null,
      notInterchangeable: name.interchangeable ? 'no' : 'yes',
      ...termCells(links.get(name.id)?.termIds ?? [], terms),
    }));
}

const [, ...DETAILS] = Object.keys(fields);

export const scientificNamesSheet = {
  name: 'scientific-names',
  fields,
  needs: [
    ...DETAILS.map((detail) => ['scientificName', detail]),
    ...DETAILS.slice(1).map((detail) => ['scientificNameAr', detail]),
  ],
  plan,
  records,
};
