import { MOST_RESULTS } from '@drug-directory/core/search';
import { AnswerList, Button, IncompleteNotice, MarkedQuery, useOpen } from '@shared/components';
import { router } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { rememberSearch } from './recentSearches';
import { heightOf, ResultRow, rowsOf } from './rows';
import { Hint, NoMatches, Waiting } from './states';
import { useT } from './translations';
import { streamOf, useSearch } from './useSearch';

const FIRST_RESULTS = 30;
const LISTS = { name: 'scientific-names', product: 'products' };

export const SearchResults = memo(function SearchResults({ text, mode, hidden }) {
  const t = useT();
  const subject = `${mode} ${text}`;
  const [extended, setExtended] = useState(null);
  const limit = extended === subject ? MOST_RESULTS : FIRST_RESULTS;
  const { found, partial, ...waiting } = useSearch(text, mode, limit);
  const open = useOpen();
  const onOpen = useCallback(
    (record, kind) => {
      rememberSearch();
      open(LISTS[kind], record.id);
    },
    [open],
  );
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
      <AnswerList
        question={subject}
        hidden={hidden}
        rows={rows}
        kindOf={({ kind }) => kind}
        heightOf={heightOf}
        renderRow={(row) => <ResultRow {...row} catalogue={found.catalogue} onOpen={onOpen} />}
        header={partial ? <IncompleteNotice stream={streamOf(mode)} className="py-2" /> : unmatched}
        footer={found.products.length === limit && more}
      />
    </MarkedQuery>
  );
});
