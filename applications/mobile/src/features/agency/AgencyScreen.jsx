import { nameOf } from '@drug-directory/core/catalogue';
import { OFFICIAL_FIELDS } from '@drug-directory/core/edits';
import { useCatalogue } from '@shared/catalogue';
import { CatalogueRequired, RoleRequired, Screen, SearchBox } from '@shared/components';
import { useSession } from '@shared/session';
import { useUiLanguage } from '@shared/settings';
import { useState } from 'react';
import { EditRecordScreen } from './editor/EditRecordScreen';
import { OwnProducts } from './OwnProducts';
import { useT } from './translations';

export function AgencyScreen() {
  const t = useT();
  const language = useUiLanguage();
  const agencyId = useSession((session) => session.user?.agencyId);
  const agency = useCatalogue().agencies.get(agencyId);
  const [filter, setFilter] = useState('');
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={agency && nameOf(agency, language)}
      header={agency && <SearchBox value={filter} onChangeText={setFilter} placeholder={t('filter')} />}
    >
      <RoleRequired role="official">
        <CatalogueRequired>
          <OwnProducts agencyId={agencyId} filter={filter} />
        </CatalogueRequired>
      </RoleRequired>
    </Screen>
  );
}

export function AgencyProductScreen() {
  return (
    <EditRecordScreen role="official" path="/agency/products" fields={OFFICIAL_FIELDS} title={useT()('editProduct')} />
  );
}
