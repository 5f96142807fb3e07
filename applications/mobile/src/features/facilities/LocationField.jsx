import { PermissionNotice } from '@features/community';
import { mdiCrosshairsGps, mdiDeleteOutline } from '@mdi/js';
import { Button, IconButton, Labelled, Text, View } from '@shared/components';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { coordinatesOf } from './FacilityPlace';
import { findLocation } from './findLocation';
import { useT } from './translations';

/** The form can be sent at any moment, with whatever location it has by then. */
export function LocationField({ form }) {
  const t = useT();
  const [{ busy, problem }, setAttempt] = useState({});
  const values = useStore(form.store, (state) => state.values);

  function setLocation({ lat = null, lng = null }) {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lng', lng);
  }

  async function locate() {
    setAttempt({ busy: true });
    const found = await findLocation();
    setAttempt(found);
    setLocation(found);
  }

  return (
    <Labelled label={t('location')} hint={t('locationHint')}>
      {values.lat === null ? (
        <Button variant="secondary" icon={mdiCrosshairsGps} title={t('useLocation')} loading={busy} onPress={locate} />
      ) : (
        <View className="flex-row items-center justify-between">
          <Text>{coordinatesOf(values)}</Text>
          <IconButton
            icon={mdiDeleteOutline}
            tone="danger"
            label={t('removeLocation')}
            onPress={() => setLocation({})}
          />
        </View>
      )}
      {problem && (
        <PermissionNotice message={`${t(`problem.${problem}`)} ${t('savedWithout')}`} denied={problem === 'denied'} />
      )}
    </Labelled>
  );
}
