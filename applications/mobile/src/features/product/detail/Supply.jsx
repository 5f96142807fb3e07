import { nameOf } from '@drug-directory/core/catalogue';
import { countryKey, countryLabel } from '@drug-directory/core/composition';
import { mdiEarth, mdiFactory, mdiTruckOutline } from '@mdi/js';
import { Card, Divider } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { useT } from '../translations';
import { AgentContact } from './AgentContact';
import { LinkedFact } from './LinkedFact';

export function Supply({ product, catalogue }) {
  const t = useT();
  const language = useUiLanguage();
  const agency = catalogue.agencies.get(product.agencyId);
  const maker = catalogue.manufacturers.get(product.manufacturerId);
  return (
    <Card flush className="py-1">
      <LinkedFact
        icon={mdiTruckOutline}
        tone="success"
        label={t('field.agencyId')}
        value={agency && nameOf(agency, language)}
        href={`/agencies/${product.agencyId}`}
      />
      {agency && <AgentContact agency={agency} className="pb-1.5 pe-2 ps-[60px]" />}
      <Divider />
      <LinkedFact
        icon={mdiFactory}
        tone="teal"
        label={t('field.manufacturerId')}
        value={maker && nameOf(maker, language)}
        href={`/manufacturers/${product.manufacturerId}`}
      />
      <Divider />
      <LinkedFact
        icon={mdiEarth}
        label={t('country')}
        value={countryLabel(product.country, language)}
        href={{ pathname: '/[list]/[id]', params: { list: 'countries', id: countryKey(product.country) } }}
      />
    </Card>
  );
}
