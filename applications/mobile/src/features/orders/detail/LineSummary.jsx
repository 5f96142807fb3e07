import { amountOf } from '@drug-directory/core/orders';
import { DiscontinuedBadge, factsOf, StaleBadge } from '@features/product';
import { Badge, Pressable, Text, useOpen, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { useUiLanguage } from '@shared/settings';
import { useT } from '../translations';

const PRIORITY_TONES = { urgent: 'danger', normal: 'primary', low: 'teal' };

function Cost({ line }) {
  const t = useT();
  const format = useFormat();
  if (!line.price) {
    return (
      <Text variant="caption" tone="muted" align="end">
        {t('noPrice')}
      </Text>
    );
  }
  return (
    <View className="max-w-[45%]">
      <Text variant="label" tone="heading" align="end">
        {format.price(amountOf(line))}
      </Text>
      {line.qty > 1 && (
        <Text variant="micro" tone="muted" align="end">
          {t('each', { price: format.price(line.price) })}
        </Text>
      )}
    </View>
  );
}

export function LineSummary({ line, name }) {
  const open = useOpen();
  const t = useT();
  const language = useUiLanguage();
  const paid = useSession((session) => session.paid);
  const { product, priority, ordered } = line;
  return (
    <Pressable
      role="link"
      className="gap-1 px-4 pt-3 active:opacity-60"
      onPress={() => open('products', line.productId)}
    >
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Text bold tone={ordered ? 'muted' : 'heading'}>
            {name}
          </Text>
          {product && <Text variant="caption">{factsOf(product, language)}</Text>}
        </View>
        {paid && <Cost line={line} />}
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Badge tone={PRIORITY_TONES[priority]} label={t(`priorities.${priority}`)} />
        {ordered && <Badge tone="success" label={t('ordered')} />}
        {product?.active === false && <DiscontinuedBadge />}
        {line.stale && <StaleBadge />}
      </View>
    </Pressable>
  );
}
