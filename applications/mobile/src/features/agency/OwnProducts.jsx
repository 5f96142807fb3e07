import { priceOf, productsOfAgency } from '@drug-directory/core/catalogue';
import { isStale } from '@drug-directory/core/dates';
import { sortProducts } from '@drug-directory/core/listing';
import { DirectoryList, filterRecords } from '@features/directory';
import { ProductRow } from '@features/product';
import { api } from '@shared/api';
import { useCatalogue, useSyncStatus } from '@shared/catalogue';
import { EmptyState, errorMessage, FilterChips, idOf, IncompleteNotice, Notice } from '@shared/components';
import { useNameLanguage } from '@shared/settings';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useT } from './translations';

/** The agency's prices stay in memory only. They are asked for again whenever a sync changes one of its products. */
function useOwnPrices(products) {
  const { complete } = useSyncStatus();
  return useQuery({
    queryKey: ['/agency/products', products.reduce((newest, { version }) => Math.max(newest, version), 0)],
    queryFn: async () => new Map((await api.get('/agency/products')).data.items.map((item) => [item.id, item])),
    placeholderData: keepPreviousData,
    enabled: complete,
  });
}

export function OwnProducts({ agencyId, filter }) {
  const t = useT();
  const language = useNameLanguage();
  const products = productsOfAgency(useCatalogue(), agencyId);
  const { data: prices, error } = useOwnPrices(products);
  const [staleOnly, setStaleOnly] = useState(false);
  const all = useMemo(() => sortProducts(products, { by: 'name', language }), [products, language]);
  const stale = useMemo(() => all.filter((product) => product.active && isStale(product)), [all]);
  const listed = staleOnly ? stale : all;
  const shown = useMemo(() => filterRecords(listed, filter), [listed, filter]);
  const emptyTitle = listed.length > 0 ? 'noMatches' : staleOnly ? 'noneStale' : 'noProducts';
  const lists = [
    { value: false, label: t('all', { total: all.length }) },
    { value: true, label: t('stale', { total: stale.length }) },
  ];

  return (
    <>
      <FilterChips options={lists} value={staleOnly} onChange={setStaleOnly} />
      <IncompleteNotice className="py-1" />
      {error && <Notice tone="warning" className="py-1" message={t('noPrices', { reason: errorMessage(error) })} />}
      <DirectoryList
        data={shown}
        extraData={prices}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            price={prices && priceOf({ prices }, item)}
            onPress={() => router.navigate(`/agency/products/${item.id}`)}
          />
        )}
        ListEmptyComponent={<EmptyState title={t(emptyTitle)} />}
      />
    </>
  );
}
