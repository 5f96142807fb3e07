import { tradeNameOf } from '@drug-directory/core/catalogue';
import { FieldChanges } from '@features/agency';
import { usePagedQuery } from '@shared/api';
import { useCatalogue } from '@shared/catalogue';
import { Card, ModeratorScreen, PagedList, Text } from '@shared/components';
import { useNameLanguage } from '@shared/settings';
import { useLocalSearchParams } from 'expo-router';
import { Byline } from './Byline';
import { useT } from './translations';

function Entry({ entry: { source, actorName, createdAt, changes } }) {
  const t = useT();
  const listsFields = Object.keys(changes ?? {}).length > 0;
  return (
    <Card>
      <Byline badge={t([`sources.${source}`, 'sources.import'])} name={actorName} date={createdAt} />
      {listsFields ? (
        <FieldChanges changes={changes} />
      ) : (
        <Text>{t(changes ? 'history.unchanged' : 'history.added')}</Text>
      )}
    </Card>
  );
}

function Entries({ id }) {
  const query = usePagedQuery(`/staff/products/${encodeURIComponent(id)}/history`);
  return <PagedList query={query} renderItem={(entry) => <Entry entry={entry} />} />;
}

export function HistoryScreen() {
  const t = useT();
  const language = useNameLanguage();
  const { id } = useLocalSearchParams();
  const product = useCatalogue().products.get(id);
  return (
    <ModeratorScreen scroll={false} title={t('history.title')} subtitle={product && tradeNameOf(product, language)}>
      <Entries id={id} />
    </ModeratorScreen>
  );
}
