import { FREE_SORTS, newestDateOf, sortScientificNames } from '@drug-directory/core/listing';
import { useCatalogue } from '@shared/catalogue';
import { EmptyState, idOf } from '@shared/components';
import { useFormat } from '@shared/format';
import { useNameLanguage } from '@shared/settings';
import { useMemo } from 'react';
import { DirectoryList } from '../DirectoryList';
import { EntryRow } from '../EntryRow';
import { LISTS } from '../lists';
import { useT } from '../translations';
import { SortBar } from './SortBar';
import { useSort } from './useSort';

export function LinkedNames({ items, filtered }) {
  const t = useT();
  const format = useFormat();
  const catalogue = useCatalogue();
  const language = useNameLanguage();
  const [sort, chooseSort] = useSort('scientificNames', FREE_SORTS);
  const names = useMemo(
    () => sortScientificNames(catalogue, items, { ...sort, language }),
    [catalogue, items, sort, language],
  );

  function renderItem({ item }) {
    const date = newestDateOf(catalogue, item);
    return <EntryRow list={LISTS.get('scientific-names')} record={item} note={date && format.date(date)} />;
  }

  return (
    <>
      <SortBar offered={FREE_SORTS} sort={sort} onChoose={chooseSort} />
      <DirectoryList
        key={`${sort.by} ${sort.descending}`}
        data={names}
        keyExtractor={idOf}
        renderItem={renderItem}
        ListEmptyComponent={<EmptyState title={t(filtered ? 'noMatches' : 'noScientificNames')} />}
      />
    </>
  );
}
