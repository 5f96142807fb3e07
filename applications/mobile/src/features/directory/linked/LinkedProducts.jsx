import { FACETS, FREE_SORTS, narrow, PAID_SORTS, sectionsOf } from '@drug-directory/core/listing';
import { likelyRowHeight, ProductRow } from '@features/product';
import { syncNow, usePriceOf } from '@shared/catalogue';
import { AnswerList, EmptyState } from '@shared/components';
import { useSession } from '@shared/session';
import { useNameLanguage } from '@shared/settings';
import { useMemo, useState } from 'react';
import { useT } from '../translations';
import { FacetBar } from './FacetBar';
import { GroupHeading, SectionHeading } from './Headings';
import { SortBar } from './SortBar';
import { useSort } from './useSort';

const OWN_FACET = { agencies: 'agent', manufacturers: 'maker', countries: 'country' };
const NONE_CHOSEN = {};
const HEADING_HEIGHT = 33;

/** The sections as the rows of one list: each is a section's heading, a group's heading or a product. */
function rowsOf(sections) {
  const parts = sections.flatMap((section) => [
    { section },
    ...section.groups.flatMap((group) =>
      group.kind === 'all' ? [group.products] : [{ group, named: section.kind !== 'alone' }, group.products],
    ),
  ]);
  return [].concat(...parts);
}

const kindOf = (row) => (row.section ? 'section' : row.group ? 'group' : 'product');

function Row({ row, underName }) {
  if (row.section) return <SectionHeading {...row} />;
  return row.group ? <GroupHeading {...row} /> : <ProductRow product={row} underName={underName} />;
}

export function LinkedProducts({ list, items, query, intro }) {
  const t = useT();
  const offered = useSession((session) => session.paid) ? PAID_SORTS : FREE_SORTS;
  const [sort, chooseSort] = useSort('products', offered);
  const [chosen, setChosen] = useState(NONE_CHOSEN);
  const language = useNameLanguage();
  const priceOf = usePriceOf();
  const underName = list.path === 'scientific-names';
  const products = useMemo(() => narrow(items, chosen), [items, chosen]);
  const rows = useMemo(
    () => rowsOf(sectionsOf(products, { ...sort, apart: underName, language, priceOf })),
    [products, sort, underName, language, priceOf],
  );

  const filtered = query !== '';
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
      {(items.length > 0 || filtered) && <SortBar offered={offered} sort={sort} onChoose={chooseSort} />}
      <AnswerList
        question={JSON.stringify([sort, chosen, query])}
        rows={rows}
        kindOf={kindOf}
        heightOf={(row) => (kindOf(row) === 'product' ? likelyRowHeight(row, { underName }) : HEADING_HEIGHT)}
        onRefresh={syncNow}
        renderRow={(row) => <Row row={row} underName={underName} />}
        header={header}
        footer={rows.length === 0 && <EmptyState title={t(filtered || narrowed ? 'noMatches' : 'noProducts')} />}
      />
    </>
  );
}
