import { filterByName } from '@drug-directory/core/search';

const namesOf = (record) =>
  'tradeNameEn' in record
    ? [record.tradeNameEn, record.tradeNameAr]
    : [record.nameEn, record.nameAr, ...(record.synonyms ?? [])];

/** Takes either script, whichever language the names are shown in. */
export const filterRecords = (records, query) => filterByName(records, query, namesOf);
