import { mdiAlertOutline, mdiCloudDownloadOutline, mdiCloudOffOutline, mdiTestTube } from '@mdi/js';
import { useServerInfo } from '@shared/api';
import { useSyncStatus } from '@shared/catalogue';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { useCommonT } from '@shared/translations';
import { ProgressBar } from 'react-native-paper';
import { Notice } from './Card';
import { View } from './elements';
import { Text } from './Text';

const Strip = (props) => <Notice className="py-1" {...props} />;

export function StatusBanners() {
  const t = useCommonT();
  const format = useFormat();
  const { loaded, complete, syncing, progress, offline, syncedAt, storeFailed } = useSyncStatus();
  if (offline) {
    const message = syncedAt ? t('offlineAsOf', { date: format.date(syncedAt) }) : t('offline');
    return <Strip role="status" icon={mdiCloudOffOutline} tone="warning" message={message} />;
  }
  if (storeFailed) return <Strip role="status" icon={mdiAlertOutline} tone="warning" message={t('storeFailed')} />;
  if (!loaded || complete || !syncing) return null;
  const message = t('downloading', { percent: `${Math.floor((progress ?? 0) * 100)}%` });
  return (
    <View>
      <Strip icon={mdiCloudDownloadOutline} message={message} />
      <View aria-hidden className="h-1">
        <ProgressBar progress={progress ?? 0} />
      </View>
    </View>
  );
}

/** Says that what stands beside it may lack records, until the first download of `stream` has ended. */
export function IncompleteNotice({ stream, ...props }) {
  const t = useCommonT();
  const { loaded, complete } = useSyncStatus(stream);
  return loaded && !complete ? (
    <Notice icon={mdiAlertOutline} tone="warning" message={t('incomplete')} {...props} />
  ) : null;
}

/** Shows on the demo alone. */
export function SampleNotice() {
  const t = useCommonT();
  return useServerInfo()?.demo ? <Notice icon={mdiTestTube} tone="warning" message={t('sampleNotice')} /> : null;
}

/** The app's ad interface. An ad network's banner goes in place of the plain box. */
export function AdBanner() {
  const t = useCommonT();
  const { ready, paid } = useSession();
  if (!ready || paid) return null;
  return (
    <View className="h-[50px] items-center justify-center border-t border-line bg-tint">
      <Text variant="caption" tone="muted">
        {t('advertisement')}
      </Text>
    </View>
  );
}
