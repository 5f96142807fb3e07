import { nameOf } from '@drug-directory/core/catalogue';
import { sortByName } from '@drug-directory/core/listing';
import { useCatalogue } from '@shared/catalogue';
import { useUiLanguage } from '@shared/settings';
import { useMemo } from 'react';

/** The agencies or the manufacturers, as a picker's options. */
export function useCompanyOptions(table) {
  const companies = useCatalogue()[table];
  const language = useUiLanguage();
  return useMemo(
    () =>
      sortByName([...companies.values()], 'company', language).map((company) => ({
        value: company.id,
        label: nameOf(company, language),
        keywords: [company.nameEn, company.nameAr],
      })),
    [companies, language],
  );
}
