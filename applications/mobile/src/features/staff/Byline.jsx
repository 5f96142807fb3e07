import { Badge, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';

/** A card's first line: what it is, who made it, and when. */
export function Byline({ badge, name, date }) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-2">
      <Badge label={badge} />
      <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="caption" tone="muted">
        {format.date(date)}
      </Text>
    </View>
  );
}
