import {
  nameOf,
  productsOfAgency,
  productsOfManufacturer,
  productsOfScientificName,
  scientificNamesOfTerm,
  termsOfKind,
} from '@drug-directory/core/catalogue';
import { countryLabel } from '@drug-directory/core/composition';
import { productsOfCountry } from '@drug-directory/core/listing';

const ofTable = (table) => ({
  stream: 'directory',
  source: (catalogue) => catalogue[table],
  find: (catalogue, id) => catalogue[table].get(id),
});

const ofTerms = (kind) => ({
  termKind: kind,
  stream: 'clinical',
  order: 'name',
  source: (catalogue) => termsOfKind(catalogue, kind),
  find: (catalogue, id) => catalogue.terms.get(id),
  linksTo: 'scientificNames',
  linked: scientificNamesOfTerm,
});

const countryOf = (catalogue, key) => {
  const [product] = productsOfCountry(catalogue, key);
  return (
    product && { id: key, nameEn: countryLabel(product.country, 'en'), nameAr: countryLabel(product.country, 'ar') }
  );
};

/**
 * The directory's lists, by their address. `source` gives a list's records, and keeps its identity until they change.
 * `linked` gives an entry's products or scientific names. A list of `drugNames` follows the name language.
 */
export const LISTS = new Map(
  Object.entries({
    products: { ...ofTable('products'), order: 'tradeName', drugNames: true },
    'scientific-names': {
      ...ofTable('scientificNames'),
      order: 'name',
      drugNames: true,
      linksTo: 'products',
      linked: productsOfScientificName,
    },
    agencies: { ...ofTable('agencies'), order: 'company', linksTo: 'products', linked: productsOfAgency },
    manufacturers: {
      ...ofTable('manufacturers'),
      order: 'company',
      linksTo: 'products',
      linked: productsOfManufacturer,
    },
    countries: { stream: 'directory', find: countryOf, linksTo: 'products', linked: productsOfCountry },
    categories: ofTerms('category'),
    indications: ofTerms('indication'),
    'side-effects': ofTerms('sideEffect'),
    'disease-categories': ofTerms('diseaseCategory'),
  }).map(([path, list]) => [path, { ...list, path }]),
);

export const languageOf = (list, { uiLanguage, nameLanguage }) => (list.drugNames ? nameLanguage : uiLanguage);

/** An entry's name, and its name in the other language if it has one. */
export function bothNamesOf(record, language) {
  const name = nameOf(record, language);
  return [name, [record.nameEn, record.nameAr].find((other) => other && other !== name)];
}
