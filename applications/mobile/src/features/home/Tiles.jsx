import { useCatalogue } from '@shared/catalogue';
import { Card, IconTile, Pressable, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { router } from 'expo-router';
import { MAIN_TILES, OTHER_TILES } from './destinations';
import { useT } from './translations';

function MainTile({ name, href, icon, tone, table }) {
  const t = useT();
  const format = useFormat();
  const { size } = useCatalogue()[table];
  const title = t(`tiles.${name}`);
  return (
    <Pressable
      role="link"
      aria-label={title}
      onPress={() => router.navigate(href)}
      className="flex-1 gap-2 rounded-2xl bg-card p-3 active:opacity-70"
    >
      <View className="flex-row items-center justify-between">
        <IconTile path={icon} tone={tone} size={44} />
        {size > 0 && (
          <Text variant="title" tone={tone}>
            {format.count(size)}
          </Text>
        )}
      </View>
      <Text variant="heading">{title}</Text>
    </Pressable>
  );
}

function Tile({ name, href, icon, tone }) {
  const t = useT();
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(href)}
      className="w-1/3 items-center gap-1 rounded-xl px-0.5 py-2 active:bg-tint"
    >
      <IconTile path={icon} tone={tone} size={44} />
      <Text variant="caption" tone="heading" align="center">
        {t(`tiles.${name}`)}
      </Text>
    </Pressable>
  );
}

export function Tiles() {
  return (
    <View role="navigation" className="gap-3">
      <View className="flex-row gap-3">
        {MAIN_TILES.map((tile) => (
          <MainTile key={tile.name} {...tile} />
        ))}
      </View>
      <Card flush className="flex-row flex-wrap p-1.5">
        {OTHER_TILES.map((tile) => (
          <Tile key={tile.name} {...tile} />
        ))}
      </Card>
    </View>
  );
}
