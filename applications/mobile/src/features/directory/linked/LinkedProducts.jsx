import { FACETS, FREE_SORTS, narrow, PAID_SORTS, sectionsOf } from '@drug-directory/core/listing';
import { ProductRow } from '@features/product';
import { usePriceOf } from '@shared/catalogue';
import { EmptyState } from '@shared/components';
import { useSession } from '@shared/session';
import { useNameLanguage } from '@shared/settings';
import { useMemo, useRef, useState } from 'react';
import { DirectoryList } from '../DirectoryList';
import { useT } from '../translations';
import { FacetBar } from './FacetBar';
import { GroupHeading, SectionHeading } from './Headings';
import { SortBar } from './SortBar';
import { useSort } from './useSort';

const OWN_FACET = { agencies: 'agent', manufacturers: 'maker', countries: 'country' };
const NONE_CHOSEN = {};

/** The sections as the rows of one list: each is a section's heading, a group's heading or a product. */
const rowsOf = (sections) =>
  sections.flatMap((section) => [
    { section },
    ...section.groups.flatMap((group) =>
      group.kind === 'all' ? group.products : [{ group, named: section.kind !== 'alone' }, ...group.products],
    ),
  ]);

const typeOf = (row) => (row.section ? 'section' : row.group ? 'group' : 'product');

function Row({ row, underName }) {
  if (row.section) return <SectionHeading {...row} />;
  return row.group ? <GroupHeading {...row} /> : <ProductRow product={row} underName={underName} />;
}

export function LinkedProducts({ list, items, filtered, intro }) {
  const t = useT();
  const rows = useRef(null);
  const offered = useSession((session) => session.paid) ? PAID_SORTS : FREE_SORTS;
  const [sort, chooseSort] = useSort('products', offered);
  const [chosen, setChosen] = useState(NONE_CHOSEN);
  const language = useNameLanguage();
  const priceOf = usePriceOf();
  const underName = list.path === 'scientific-names';
  const products = useMemo(() => narrow(items, chosen), [items, chosen]);
  const data = useMemo(
    () => rowsOf(sectionsOf(products, { ...sort, apart: underName, language, priceOf })),
    [products, sort, underName, language, priceOf],
  );

  function sortFromTop(by) {
    chooseSort(by);
    rows.current.scrollToOffset({ offset: 0, animated: false });
  }

  const facets = FACETS.filter((facet) => facet !== OWN_FACET[list.path]);
  const narrowed = chosen !== NONE_CHOSEN;
  const header = (
    <>
      {intro}
      {(items.length > 1 || narrowed) && (
        <FacetBar facets={facets} products={items} example={products[0]} chosen={chosen} onChoose={setChosen} />
      )}
    </>
  );
  return (
    <>
      {(items.length > 0 || filtered) && <SortBar offered={offered} sort={sort} onChoose={sortFromTop} />}
      <DirectoryList
        ref={rows}
        data={data}
        getItemType={typeOf}
        renderItem={({ item }) => <Row row={item} underName={underName} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState title={t(filtered || narrowed ? 'noMatches' : 'noProducts')} />}
      />
    </>
  );
}
