import {
  productsOfAgency,
  productsOfManufacturer,
  productsOfScientificName,
  scientificNamesOfTerm,
} from '../catalogue/index.js';

const none = () => 0;
const otherSubstances = (product) => product.scientificNameIds.length - 1;

/** How each mode but `trade` leads from a table of names to products, and back. */
export const LINKS = {
  scientific: {
    table: 'scientificNames',
    productsOf: productsOfScientificName,
    idsOf: (catalogue, product) => product.scientificNameIds,
    othersOf: otherSubstances,
  },
  agency: {
    table: 'agencies',
    productsOf: productsOfAgency,
    idsOf: (catalogue, product) => [product.agencyId],
    othersOf: none,
  },
  manufacturer: {
    table: 'manufacturers',
    productsOf: productsOfManufacturer,
    idsOf: (catalogue, product) => [product.manufacturerId],
    othersOf: none,
  },
  indication: {
    table: 'terms',
    productsOf: (catalogue, id) =>
      scientificNamesOfTerm(catalogue, id).flatMap((name) => productsOfScientificName(catalogue, name.id)),
    idsOf: (catalogue, product) =>
      product.scientificNameIds.flatMap((id) => catalogue.clinicalLinks.get(id)?.termIds ?? []),
    othersOf: otherSubstances,
  },
};
