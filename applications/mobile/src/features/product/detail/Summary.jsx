import { tradeNameOf } from '@drug-directory/core/catalogue';
import { isStale } from '@drug-directory/core/dates';
import { mdiLockOutline } from '@mdi/js';
import { Button, Card, Icon, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { otherLanguage, useNameLanguage, useUiLanguage } from '@shared/settings';
import { router } from 'expo-router';
import { DrawnPack } from '../DrawnPack';
import { DiscontinuedBadge, StaleBadge, useUnitPriceText } from '../marks';
import { useT } from '../translations';
import { factsOf, unbroken } from '../wording';

const LONG_NAME = 32;

function Lock() {
  const t = useT();
  return (
    <View className="flex-row items-center gap-2">
      <Icon path={mdiLockOutline} tone="primary" />
      <Text variant="label" className="flex-1">
        {t('locked')}
      </Text>
      <Button title={t('upgrade')} onPress={() => router.navigate('/paywall')} />
    </View>
  );
}

function Price({ product, price }) {
  const t = useT();
  const format = useFormat();
  const unitPrice = useUnitPriceText(product, price);
  if (!price)
    return (
      <Text variant="heading" tone="muted">
        {t(price === null ? 'priceUnknown' : 'priceNotHere')}
      </Text>
    );
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="display">{format.price(price)}</Text>
      {unitPrice && (
        <Text variant="label" tone="primary">
          {unitPrice}
        </Text>
      )}
    </View>
  );
}

export function Summary({ product, price }) {
  const t = useT();
  const format = useFormat();
  const paid = useSession((session) => session.paid);
  const nameLanguage = useNameLanguage();
  const [name, otherName] = [nameLanguage, otherLanguage(nameLanguage)].map((each) => tradeNameOf(product, each));
  const facts = factsOf(product, useUiLanguage());
  return (
    <Card flush>
      <View className="flex-row items-center gap-4 p-4">
        <DrawnPack product={product} size={64} />
        <View className="flex-1">
          {!product.active && <DiscontinuedBadge />}
          <Text role="heading" aria-level={2} variant={name.length > LONG_NAME ? 'heading' : 'title'} selectable>
            {name}
          </Text>
          {otherName !== name && (
            <Text tone="muted" selectable>
              {otherName}
            </Text>
          )}
          {facts !== '' && (
            <Text variant="caption" className="mt-0.5">
              {unbroken(facts)}
            </Text>
          )}
        </View>
      </View>
      <View className="gap-1 border-t border-line px-4 py-3">
        {paid ? <Price product={product} price={price} /> : <Lock />}
        <View className="flex-row flex-wrap items-center gap-x-2">
          {product.priceUpdatedAt && (
            <Text variant="caption" tone="muted">
              {t('priceAge', { age: format.age(product.priceUpdatedAt), date: format.date(product.priceUpdatedAt) })}
            </Text>
          )}
          {isStale(product) && <StaleBadge />}
        </View>
      </View>
    </Card>
  );
}
