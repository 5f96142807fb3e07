import { mdiMagnifyRemoveOutline } from '@mdi/js';
import { Button, CatalogueRequired, EmptyState, ErrorState, Skeleton, Text, View } from '@shared/components';
import { useT } from './translations';

export function Waiting({ error, retry }) {
  if (!error) return <Skeleton />;
  const failure = <ErrorState error={error} onRetry={retry} />;
  return error.unreachable ? <CatalogueRequired>{failure}</CatalogueRequired> : failure;
}

/** Takes one line where guesses follow, so that they show above the keyboard. */
export function NoMatches({ compact, onReport }) {
  const t = useT();
  const action = onReport && { title: t('reportMissing'), variant: compact ? 'text' : 'secondary', onPress: onReport };
  if (!compact) {
    return (
      <EmptyState icon={mdiMagnifyRemoveOutline} title={t('noMatches')} message={t('noMatchesHint')} action={action} />
    );
  }
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between ps-3">
      <Text variant="heading">{t('noMatches')}</Text>
      {action && <Button {...action} />}
    </View>
  );
}

export const Hint = ({ children }) => (
  <Text tone="muted" align="center" className="p-4">
    {children}
  </Text>
);
