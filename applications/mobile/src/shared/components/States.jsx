import { STREAMS } from '@drug-directory/core/catalogue';
import { mdiAccountLockOutline, mdiAlertCircleOutline, mdiCloudOffOutline, mdiTrayRemove } from '@mdi/js';
import { syncNow, useCatalogue, useSyncStatus } from '@shared/catalogue';
import { useSession } from '@shared/session';
import { commonT, useCommonT } from '@shared/translations';
import { router } from 'expo-router';
import { Button } from './Button';
import { View } from './elements';
import { IconTile } from './Icon';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

export const errorMessage = (error) => error.message || commonT('failed');

export function EmptyState({ icon = mdiTrayRemove, tone, title, message, action, children }) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconTile path={icon} size={64} tone={tone} />
      <Text variant="heading" align="center" className="mt-2">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-2" {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const t = useCommonT();
  const action = onRetry && { title: t('retry'), variant: 'secondary', onPress: () => onRetry() };
  if (error.unreachable) {
    return (
      <EmptyState
        icon={mdiCloudOffOutline}
        tone="warning"
        title={t('unreachable')}
        message={t('unreachableHint')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      tone="danger"
      title={t('failed')}
      message={error.message}
      action={action}
    />
  );
}

const isEmptyList = (data) => Array.isArray(data) && data.length === 0;

/** The loading, offline, error and empty states of a react-query result. Data already at hand outranks an error. */
export function QueryState({ query, empty, isEmpty = isEmptyList, children }) {
  const t = useCommonT();
  if (query.data !== undefined) {
    return isEmpty(query.data) ? <EmptyState title={t('nothingHere')} {...empty} /> : children(query.data);
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton />;
}

/** Shows its children once the device holds any of `stream`. */
export function CatalogueRequired({ stream = 'directory', children }) {
  const t = useCommonT();
  const catalogue = useCatalogue();
  const { loaded, complete, syncing, offline } = useSyncStatus(stream);
  if (complete || STREAMS[stream].tables.some((table) => catalogue[table].size > 0)) return children;
  if (!loaded || (syncing && !offline)) return <Skeleton />;
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      title={t('noData')}
      action={{ title: t('retry'), onPress: () => syncNow() }}
    />
  );
}

export function SignInRequired({ message, children }) {
  const t = useCommonT();
  const { ready, user } = useSession();
  if (!ready) return <Skeleton />;
  if (user) return children;
  const action = { title: t('signIn'), onPress: () => router.navigate('/sign-in') };
  return <EmptyState icon={mdiAccountLockOutline} title={t('signInRequired')} message={message} action={action} />;
}
