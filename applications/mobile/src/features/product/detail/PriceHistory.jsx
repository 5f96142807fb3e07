import { formatRials } from '@drug-directory/core/money';
import { Card, SectionTitle, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useT } from '../translations';

const MOST_BARS = 6;

/** Bars from zero, newest first, each with its date and figure, so that the chart also reads as a table. */
export function PriceHistory({ product, price, priceHistory }) {
  const t = useT();
  const format = useFormat();
  if (priceHistory.length === 0) return null;
  const present = price ? [{ price, date: product.priceUpdatedAt, present: true }] : [];
  const bars = [...priceHistory, ...present].reverse().slice(0, MOST_BARS);
  const highest = Math.max(...bars.map((bar) => bar.price));
  return (
    <>
      <SectionTitle title={t('priceHistory')} />
      <Card role="list" aria-label={t('priceHistory')}>
        {bars.map((bar, index) => (
          <View key={index} role="listitem" className="flex-row items-center gap-2">
            <Text variant="caption" tone="muted" className="w-[34%]">
              {bar.date ? format.date(bar.date) : t('unknown')}
            </Text>
            <View className="flex-1">
              <View
                className={`h-2.5 rounded-e-full ${bar.present ? 'bg-primary' : 'bg-sky'}`}
                style={{ width: `${(bar.price / highest) * 100}%` }}
              />
            </View>
            <Text variant="label" bold={Boolean(bar.present)} align="end" className="w-[27%]">
              {formatRials(bar.price)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
