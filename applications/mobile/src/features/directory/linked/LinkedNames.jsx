import { FREE_SORTS, newestDateOf, sortScientificNames } from '@drug-directory/core/listing';
import { syncNow, useCatalogue } from '@shared/catalogue';
import { AnswerList, EmptyState } from '@shared/components';
import { useFormat } from '@shared/format';
import { useNameLanguage } from '@shared/settings';
import { useMemo } from 'react';
import { EntryRow } from '../EntryRow';
import { LISTS } from '../lists';
import { useT } from '../translations';
import { SortBar } from './SortBar';
import { useSort } from './useSort';

const ROW_HEIGHT = 54;

export function LinkedNames({ items, query }) {
  const t = useT();
  const format = useFormat();
  const catalogue = useCatalogue();
  const language = useNameLanguage();
  const [sort, chooseSort] = useSort('scientificNames', FREE_SORTS);
  const names = useMemo(
    () => sortScientificNames(catalogue, items, { ...sort, language }),
    [catalogue, items, sort, language],
  );

  function renderRow(item) {
    const date = newestDateOf(catalogue, item);
    return <EntryRow list={LISTS.get('scientific-names')} record={item} note={date && format.date(date)} />;
  }

  return (
    <>
      <SortBar offered={FREE_SORTS} sort={sort} onChoose={chooseSort} />
      <AnswerList
        question={JSON.stringify([sort, query])}
        rows={names}
        heightOf={() => ROW_HEIGHT}
        onRefresh={syncNow}
        renderRow={renderRow}
        footer={names.length === 0 && <EmptyState title={t(query === '' ? 'noScientificNames' : 'noMatches')} />}
      />
    </>
  );
}
