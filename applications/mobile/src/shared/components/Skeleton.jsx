import { useCommonT } from '@shared/translations';
import { View } from './elements';

export function Skeleton({ rows = 5 }) {
  const t = useCommonT();
  return (
    <View role="progressbar" aria-label={t('loading')} className="gap-2 p-3">
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          className="flex-row items-center gap-3 rounded-2xl bg-card p-3"
          style={{ opacity: 1 - row / (rows + 1) }}
        >
          <View className="h-11 w-11 rounded-xl bg-line" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-3/5 rounded-full bg-line" />
            <View className="h-2.5 w-2/5 rounded-full bg-line" />
          </View>
        </View>
      ))}
    </View>
  );
}
