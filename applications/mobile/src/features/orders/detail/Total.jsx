import { Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useT } from '../translations';

/** A sum of no known price is unknown, not 0. */
export const sumText = ({ total }, t, format) => (total === 0 ? t('unknown') : format.price(total));

export const caveatsOf = ({ unpricedLines, staleLines }, t) =>
  [unpricedLines > 0 && t('unpriced', { count: unpricedLines }), staleLines > 0 && t('stale', { count: staleLines })]
    .filter(Boolean)
    .join(' · ');

export function Total({ totals }) {
  const t = useT();
  const format = useFormat();
  const caveats = caveatsOf(totals, t);
  return (
    <View role="group" aria-label={t('total')} className="px-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text bold>{t('total')}</Text>
        <Text variant="title">{sumText(totals, t, format)}</Text>
      </View>
      {caveats !== '' && (
        <Text variant="caption" tone="warning" align="end">
          {caveats}
        </Text>
      )}
    </View>
  );
}
