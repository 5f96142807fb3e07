import { oncePer, productsOfManufacturer, productsOfScientificName, tradeNameOf } from '../catalogue/index.js';
import { compareKeys, nameKey, sortKey } from '../text/index.js';
import { equivalentsOf } from './equivalents.js';

const nameOrderOf = oncePer((product) => sortKey(`${tradeNameOf(product, 'en')} ${product.strength ?? ''}`));

/** The first word, with the next if it is only a prefix, as in "Co-Diovan". */
const brandOf = (product) =>
  nameKey(/^.{3}[^\s\d(-]*/.exec(tradeNameOf(product, 'en'))?.[0] ?? tradeNameOf(product, 'en'));

/** Makers share a generic name such as "Paracetamol 500", so it is a brand only within one maker. */
function isGeneric(catalogue, product, brand) {
  return product.scientificNameIds.some((id) => {
    const { nameEn, nameAr, synonyms = [] } = catalogue.scientificNames.get(id) ?? {};
    return [nameEn, nameAr, ...synonyms].some((name) => name && nameKey(name).startsWith(brand));
  });
}

/** The same brand and substances in other strengths and forms, by name, with the discontinued last. */
export function variantsOf(catalogue, product) {
  const { scientificNameIds: ids, manufacturerId } = product;
  const brand = brandOf(product);
  const anyMaker = ids.length > 0 && !isGeneric(catalogue, product, brand);
  const candidates =
    ids.length > 0 ? productsOfScientificName(catalogue, ids[0]) : productsOfManufacturer(catalogue, manufacturerId);
  const equivalents = new Set(equivalentsOf(catalogue, product));
  return candidates
    .filter(
      (other) =>
        other.id !== product.id &&
        other.scientificNameIds.length === ids.length &&
        (anyMaker || other.manufacturerId === manufacturerId) &&
        ids.every((id) => other.scientificNameIds.includes(id)) &&
        !equivalents.has(other) &&
        brandOf(other) === brand,
    )
    .sort((a, b) => b.active - a.active || compareKeys(nameOrderOf(a), nameOrderOf(b)));
}
