import { PostQueryState, usePost } from '@features/community';
import { Notice, PhoneButtons, Screen } from '@shared/components';
import { useLocalSearchParams } from 'expo-router';
import { FacilityCard } from './FacilityCard';
import { FacilityPlace } from './FacilityPlace';
import { useT } from './translations';

export function FacilityScreen() {
  const t = useT();
  const query = usePost('facilities', useLocalSearchParams().id);
  return (
    <Screen title={t('facility')}>
      <PostQueryState query={query}>
        {(facility) => (
          <>
            {facility.status !== 'approved' && <Notice tone="warning" message={t(`explained.${facility.status}`)} />}
            <FacilityCard facility={facility} editPath="/facilities/add" fillsScreen>
              <PhoneButtons phone={facility.phone} />
              <FacilityPlace facility={facility} />
            </FacilityCard>
          </>
        )}
      </PostQueryState>
    </Screen>
  );
}
