import { mdiAlertCircleOutline } from '@mdi/js';
import { Button, Notice } from '@shared/components';
import { Linking, Platform } from 'react-native';
import { useT } from './translations';

/** Why a part of the phone could not be used, with the way to its settings if that is a denied permission. */
export function PermissionNotice({ message, denied }) {
  const t = useT();
  return (
    <>
      <Notice role="alert" icon={mdiAlertCircleOutline} tone="warning" message={message} />
      {denied && Platform.OS !== 'web' && (
        <Button variant="text" title={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}
