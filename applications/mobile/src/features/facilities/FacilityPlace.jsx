import { mdiMapOutline } from '@mdi/js';
import { Button, openLink, Text } from '@shared/components';
import { Platform } from 'react-native';
import { PlaceMap } from './PlaceMap';
import { useT } from './translations';

export const coordinatesOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const mapAppLink = ({ lat, lng }) => `${Platform.OS === 'ios' ? 'maps://' : `geo:${lat},${lng}`}?q=${lat},${lng}`;

export function FacilityPlace({ facility }) {
  const t = useT();
  if (facility.lat === null)
    return (
      <Text variant="caption" tone="muted">
        {t('noLocation')}
      </Text>
    );
  return (
    <>
      <PlaceMap latitude={facility.lat} longitude={facility.lng} />
      <Text selectable>{coordinatesOf(facility)}</Text>
      <Button
        variant="secondary"
        icon={mdiMapOutline}
        title={t('openMap')}
        onPress={() => openLink(mapAppLink(facility))}
      />
    </>
  );
}
