import { FACILITY_TYPES } from '@drug-directory/core/community';
import { PostCard, useCityLabel } from '@features/community';
import { useT } from './translations';

export const typeOptions = (t) => FACILITY_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));

export function FacilityCard({ facility, ...props }) {
  const t = useT();
  const cityLabel = useCityLabel();
  const facts = [t(`types.${facility.type}`), cityLabel(facility.city), facility.phone];
  return <PostCard post={facility} facts={facts} {...props} />;
}
