import { tradeNameOf } from '@drug-directory/core/catalogue';
import { DrawnPack, factsOf, useSavedProducts } from '@features/product';
import { Pressable, Text, useOpen, View } from '@shared/components';
import { useLanguages } from '@shared/settings';
import { FlatList } from 'react-native';
import { useT } from './translations';

function ShelfItem({ product }) {
  const open = useOpen();
  const { uiLanguage, nameLanguage } = useLanguages();
  return (
    <Pressable
      role="link"
      onPress={() => open('products', product.id)}
      className="mx-1 max-w-60 flex-row items-center gap-2 rounded-2xl bg-card py-2 pe-3 ps-2.5 active:opacity-70"
    >
      <DrawnPack product={product} size={28} />
      <View className="shrink">
        <Text variant="label" numberOfLines={1}>
          {tradeNameOf(product, nameLanguage)}
        </Text>
        <Text variant="micro" tone="muted" numberOfLines={1}>
          {factsOf(product, uiLanguage)}
        </Text>
      </View>
    </Pressable>
  );
}

/** The `favourites` or the `recent` products, in one line. Nothing shows until there are some. */
export function Shelf({ kind }) {
  const t = useT();
  const products = useSavedProducts(kind);
  if (products.length === 0) return null;
  return (
    <View role="group" aria-label={t(kind)} className="-mx-3 gap-1">
      <Text role="heading" aria-level={2} variant="label" className="px-4">
        {t(kind)}
      </Text>
      <FlatList
        horizontal
        data={products}
        renderItem={({ item }) => <ShelfItem product={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 8 }}
      />
    </View>
  );
}
