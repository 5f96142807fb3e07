import { MOST_RESULTS } from '@drug-directory/core/search';
import { Button, IncompleteNotice, MarkedQuery } from '@shared/components';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { GrowingList } from './GrowingList';
import { rememberSearch } from './recentSearches';
import { drawRow, rowsOf } from './rows';
import { Hint, NoMatches, Waiting } from './states';
import { useT } from './translations';
import { streamOf, useSearch } from './useSearch';

const FIRST_RESULTS = 30;
const PATHS = { name: '/scientific-names', product: '/products' };

function open(record, kind) {
  rememberSearch();
  router.navigate(`${PATHS[kind]}/${record.id}`);
}

export const SearchResults = memo(function SearchResults({ text, mode }) {
  const t = useT();
  const subject = `${mode} ${text}`;
  const [extended, setExtended] = useState(null);
  const limit = extended === subject ? MOST_RESULTS : FIRST_RESULTS;
  const { found, partial, ...waiting } = useSearch(text, mode, limit);
  if (!found) return <Waiting {...waiting} />;

  const rows = rowsOf(found);
  const report = () => router.navigate({ pathname: '/report', params: { missing: text.trim() } });
  const unmatched = !rows[0]?.matched && <NoMatches compact={rows.length > 0} onReport={report} />;
  const more =
    limit === MOST_RESULTS ? (
      <Hint>{t('typeForMore')}</Hint>
    ) : (
      <Button variant="text" className="m-2" title={t('showMore')} onPress={() => setExtended(subject)} />
    );
  return (
    <MarkedQuery value={text}>
      <GrowingList
        subject={subject}
        rows={rows}
        renderRow={(row) => drawRow(row, found.catalogue, open)}
        header={partial ? <IncompleteNotice stream={streamOf(mode)} className="py-2" /> : unmatched}
        footer={found.products.length === limit && more}
      />
    </MarkedQuery>
  );
});
