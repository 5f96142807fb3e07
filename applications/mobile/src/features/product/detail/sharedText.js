import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { countryLabel } from '@drug-directory/core/composition';
import { joined } from '@shared/translations';
import { factsOf, substancesOf } from '../wording';

/** Holds nothing that is paid for. */
export function sharedTextOf(catalogue, product, { t, language, nameLanguage }) {
  const agency = catalogue.agencies.get(product.agencyId);
  const maker = catalogue.manufacturers.get(product.manufacturerId);
  const labelled = (key, value) => value && `${t(key)}: ${value}`;
  return [
    tradeNameOf(product, nameLanguage),
    !product.active && t('discontinued'),
    substancesOf(catalogue, product, nameLanguage),
    factsOf(product, language),
    labelled('field.agencyId', agency && joined([nameOf(agency, language), agency.phone], language)),
    labelled('field.manufacturerId', maker && nameOf(maker, language)),
    labelled('country', countryLabel(product.country, language)),
  ]
    .filter(Boolean)
    .join('\n');
}
