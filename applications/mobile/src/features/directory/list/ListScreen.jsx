import { leadingFirst } from '@drug-directory/core/listing';
import { ProductRow } from '@features/product';
import { mdiFilterOutline, mdiMagnifyClose } from '@mdi/js';
import { CatalogueRequired, EmptyState, IncompleteNotice, Screen, SearchBox, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { NotFoundScreen } from '@shared/frame';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { DirectoryList } from '../DirectoryList';
import { EntryRow } from '../EntryRow';
import { filterRecords } from '../filtering';
import { LISTS } from '../lists';
import { useT } from '../translations';
import { LetterIndex } from './LetterIndex';
import { useAlphabet } from './useAlphabet';

function Row({ list, record, letter }) {
  return (
    <>
      {letter && (
        <Text role="heading" aria-level={2} variant="label" tone="primary" className="px-4 py-1">
          {letter}
        </Text>
      )}
      {list.linked ? <EntryRow list={list} record={record} /> : <ProductRow product={record} brief />}
    </>
  );
}

function NothingListed({ query }) {
  const t = useT();
  if (query === '') return <EmptyState title={t('emptyList')} />;
  const action = {
    title: t('trySearch'),
    variant: 'secondary',
    onPress: () => router.navigate({ pathname: '/search', params: { q: query } }),
  };
  return <EmptyState icon={mdiMagnifyClose} title={t('noMatches')} action={action} />;
}

function AlphabeticalList({ list, tab }) {
  const t = useT();
  const format = useFormat();
  const rows = useRef(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { records, letters, at, all } = useAlphabet(list);
  const matches = useMemo(
    () => query && leadingFirst(filterRecords(all(), query), query, list.order),
    [all, query, list],
  );
  const shown = matches || records;

  function type(text) {
    setTyped(text);
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <SearchBox icon={mdiFilterOutline} value={typed} onChangeText={type} placeholder={t('filterPrompt')} />
      </View>
      {typed === '' && letters.size > 1 && (
        <LetterIndex letters={letters} onJump={(index) => rows.current.scrollToIndex({ index, animated: false })} />
      )}
    </View>
  );
  const count = records.length > 0 && (
    <Text variant="label" tone="on-header" className="px-3">
      {format.count(shown.length)}
    </Text>
  );
  return (
    <Screen tab={tab} title={t(`lists.${list.path}`)} header={header} actions={count} scroll={false}>
      <CatalogueRequired stream={list.stream}>
        <IncompleteNotice stream={list.stream} className="py-1" />
        <DirectoryList
          ref={rows}
          data={shown}
          renderItem={({ item, index }) =>
            matches ? (
              <Row list={list} record={item} />
            ) : (
              <Row list={list} record={at(index)} letter={letters.get(index)} />
            )
          }
          ListEmptyComponent={<NothingListed query={query} />}
        />
      </CatalogueRequired>
    </Screen>
  );
}

export function ListScreen() {
  const list = LISTS.get(useLocalSearchParams().list);
  return list?.source ? <AlphabeticalList key={list.path} list={list} /> : <NotFoundScreen />;
}

export const ScientificNamesScreen = () => <AlphabeticalList tab list={LISTS.get('scientific-names')} />;
