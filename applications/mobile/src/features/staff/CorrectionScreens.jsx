import { MODERATOR_FIELDS } from '@drug-directory/core/edits';
import { EditRecordScreen } from '@features/agency';
import { mdiHistory } from '@mdi/js';
import { HeaderButton } from '@shared/components';
import { router, useLocalSearchParams } from 'expo-router';
import { useT } from './translations';

function Correction({ table, actions }) {
  const t = useT();
  return (
    <EditRecordScreen
      role="moderator"
      path={`/staff/${table}`}
      fields={MODERATOR_FIELDS[table]}
      title={t(`correction.${table}`)}
      actions={actions}
    />
  );
}

export function CorrectProductScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  const openHistory = () => router.navigate(`/staff/products/${id}/history`);
  return (
    <Correction
      table="products"
      actions={<HeaderButton icon={mdiHistory} label={t('history.title')} onPress={openHistory} />}
    />
  );
}

export const CorrectAgencyScreen = () => <Correction table="agencies" />;

export const CorrectManufacturerScreen = () => <Correction table="manufacturers" />;
