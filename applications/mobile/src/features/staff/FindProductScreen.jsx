import { DirectoryList, filterRecords } from '@features/directory';
import { ProductRow } from '@features/product';
import { mdiMagnify } from '@mdi/js';
import { useCatalogue } from '@shared/catalogue';
import { CatalogueRequired, EmptyState, SearchBox } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { ModeratorScreen } from './ModeratorScreen';
import { useT } from './translations';

export function FindProductScreen() {
  const t = useT();
  const [query, setQuery] = useState('');
  const { products } = useCatalogue();
  return (
    <ModeratorScreen
      scroll={false}
      title={t('products.title')}
      header={<SearchBox value={query} onChangeText={setQuery} placeholder={t('products.search')} />}
    >
      <CatalogueRequired>
        <DirectoryList
          data={filterRecords([...products.values()], query)}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => (
            <ProductRow brief product={item} onPress={() => router.push(`/staff/products/${item.id}`)} />
          )}
          ListEmptyComponent={<EmptyState icon={mdiMagnify} title={t('noMatches')} />}
        />
      </CatalogueRequired>
    </ModeratorScreen>
  );
}
