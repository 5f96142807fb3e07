import { mdiAlertOutline, mdiLockOutline } from '@mdi/js';
import { Card, ListRow, Notice, SectionTitle, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { router } from 'expo-router';
import { useT } from '../translations';

function LeafletText({ leafletText, leafletCurrent, query }) {
  const t = useT();
  if (leafletText === null) return <Text tone="muted">{t('noLeaflet')}</Text>;
  if (leafletText === undefined) return <Text tone="muted">{t(query.isFetching ? 'loading' : 'leafletNotHere')}</Text>;
  // Each paragraph takes the direction of its own language.
  const paragraphs = leafletText.split(/\s*\n\s*/);
  return (
    <>
      {!leafletCurrent && !query.isFetching && (
        <Notice icon={mdiAlertOutline} tone="warning" message={t('leafletOld')} />
      )}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} align="script" selectable>
          {paragraph}
        </Text>
      ))}
    </>
  );
}

export function Leaflet(details) {
  const t = useT();
  const paid = useSession((session) => session.paid);
  return (
    <>
      <SectionTitle title={t('field.leafletText')} />
      <Card flush={!paid}>
        {paid ? (
          <LeafletText {...details} />
        ) : (
          <ListRow icon={mdiLockOutline} title={t('leafletLocked')} onPress={() => router.navigate('/paywall')} />
        )}
      </Card>
    </>
  );
}
