import { usePostChange } from '@features/community';
import { mdiHospitalBuilding } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, ModeratorScreen, PagedList, View } from '@shared/components';
import { FacilityCard } from './FacilityCard';
import { FacilityPlace } from './FacilityPlace';
import { useT } from './translations';

const DECISIONS = { approved: 'primary', rejected: 'danger' };

function PendingFacility({ facility }) {
  const t = useT();
  const { change, busy } = usePostChange();
  const decide = (status) =>
    change({
      request: {
        method: 'patch',
        url: `/staff/facilities/${facility.id}`,
        data: { status, updatedAt: facility.updatedAt },
      },
      done: t(`decided.${status}`),
    });
  return (
    <FacilityCard facility={facility}>
      <FacilityPlace facility={facility} />
      <View className="flex-row gap-2">
        {Object.entries(DECISIONS).map(([status, variant]) => (
          <Button
            key={status}
            variant={variant}
            title={t(`decide.${status}`)}
            disabled={busy}
            className="flex-1"
            onPress={() => decide(status)}
          />
        ))}
      </View>
    </FacilityCard>
  );
}

function PendingFacilities() {
  const t = useT();
  return (
    <PagedList
      query={usePagedQuery('/staff/facilities')}
      empty={{ icon: mdiHospitalBuilding, title: t('nonePending') }}
      renderItem={(facility) => <PendingFacility facility={facility} />}
    />
  );
}

export function PendingFacilitiesScreen() {
  const t = useT();
  return (
    <ModeratorScreen title={t('pendingTitle')} scroll={false}>
      <PendingFacilities />
    </ModeratorScreen>
  );
}
