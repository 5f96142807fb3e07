import { MOST_RESULTS } from '@drug-directory/core/search';
import { Button, IncompleteNotice } from '@shared/components';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { rememberSearch } from './recentSearches';
import { ResultRow, rowsOf } from './rows';
import { Hint, NoMatches, Waiting } from './states';
import { useT } from './translations';
import { streamOf, useSearch } from './useSearch';

const FIRST_RESULTS = 30;
const PATHS = { name: '/scientific-names', product: '/products' };
// Rows are replaced, not added above the reader, so there is no position to hold.
const FREE_POSITION = { disabled: true };

const keyOf = (row) => row.key;
const kindOf = (row) => row.kind;

export const SearchResults = memo(function SearchResults({ text, mode }) {
  const t = useT();
  const question = `${mode} ${text}`;
  const [extended, setExtended] = useState(null);
  const limit = extended === question ? MOST_RESULTS : FIRST_RESULTS;
  const { found, partial, ...waiting } = useSearch(text, mode, limit);
  const rows = useMemo(() => found && rowsOf(found), [found]);
  const list = useRef(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);
  if (!found) return <Waiting {...waiting} />;

  function open(kind, record) {
    rememberSearch(text, mode);
    router.push(`${PATHS[kind]}/${record.id}`);
  }

  const report = () => router.push({ pathname: '/report', params: { missing: text.trim() } });
  const unmatched = !rows[0]?.matched && <NoMatches compact={rows.length > 0} onReport={report} />;
  const more =
    limit === MOST_RESULTS ? (
      <Hint>{t('typeForMore')}</Hint>
    ) : (
      <Button variant="text" className="m-2" title={t('showMore')} onPress={() => setExtended(question)} />
    );
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => <ResultRow row={item} text={text} catalogue={found.catalogue} onOpen={open} />}
      ListHeaderComponent={partial ? <IncompleteNotice stream={streamOf(mode)} className="py-2" /> : unmatched || null}
      ListFooterComponent={found.products.length === limit ? more : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FREE_POSITION}
    />
  );
});
