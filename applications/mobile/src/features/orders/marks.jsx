import { mdiLockOutline } from '@mdi/js';
import { Badge, Button, Notice } from '@shared/components';
import { router } from 'expo-router';
import { useT } from './translations';

const STATUS_TONES = { draft: 'primary', sent: 'violet', closed: 'success' };

export const openPaywall = () => router.navigate('/paywall');

export function StatusBadge({ status }) {
  return <Badge tone={STATUS_TONES[status]} label={useT()(`statuses.${status}`)} />;
}

export function PlanEnded() {
  const t = useT();
  return (
    <>
      <Notice icon={mdiLockOutline} tone="warning" message={t('planEnded')} />
      <Button title={t('upgrade')} onPress={openPaywall} />
    </>
  );
}
