import { mdiCartPlus, mdiFlagOutline, mdiHeart, mdiHeartOutline, mdiPillOff, mdiShareVariantOutline } from '@mdi/js';
import { syncNow, useProductDetails } from '@shared/catalogue';
import {
  Button,
  EmptyState,
  ErrorState,
  HeaderButton,
  HomeButton,
  SampleNotice,
  Screen,
  Skeleton,
  useSettled,
  View,
} from '@shared/components';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { shareText } from '@shared/sharing';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { rememberOpened, toggleFavourite, useIsFavourite } from '../savedProducts';
import { useT } from '../translations';
import { Alternatives } from './Alternatives';
import { Composition } from './Composition';
import { Leaflet } from './Leaflet';
import { Particulars } from './Particulars';
import { PriceHistory } from './PriceHistory';
import { sharedTextOf } from './sharedText';
import { Summary } from './Summary';
import { Supply } from './Supply';

function HeaderActions({ product, catalogue }) {
  const t = useT();
  const languages = { language: useUiLanguage(), nameLanguage: useNameLanguage() };
  const favourite = useIsFavourite(product.id);
  return (
    <>
      <HeaderButton
        icon={favourite ? mdiHeart : mdiHeartOutline}
        label={t(favourite ? 'unfavourite' : 'favourite')}
        onPress={() => toggleFavourite(product.id)}
      />
      <HeaderButton
        icon={mdiShareVariantOutline}
        label={t('share')}
        onPress={() => shareText(sharedTextOf(catalogue, product, { t, ...languages }), `/products/${product.id}`)}
      />
      <HomeButton />
    </>
  );
}

function Footer({ id }) {
  const t = useT();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon={mdiFlagOutline}
        title={t('report')}
        className="grow !px-2"
        onPress={() => router.navigate(`/report?productId=${id}`)}
      />
      <Button
        icon={mdiCartPlus}
        title={t('addToOrder')}
        className="grow !px-2"
        onPress={() => router.navigate(`/orders/add?productId=${id}`)}
      />
    </View>
  );
}

function BelowTheFold({ details }) {
  const { id } = details.product;
  useEffect(() => {
    rememberOpened(id);
  }, [id]);
  return (
    <>
      <Alternatives {...details} />
      <PriceHistory {...details} />
      <Leaflet {...details} />
      <SampleNotice />
    </>
  );
}

function Missing({ query }) {
  const t = useT();
  if (!query.isError) return <Skeleton />;
  if ([404, 422].includes(query.error.status)) return <EmptyState icon={mdiPillOff} title={t('missing')} />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

export function ProductScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  // What the first screenful holds is drawn first, and the rest a moment later.
  const [settled] = useSettled(id);
  const details = useProductDetails(id, { mayAsk: settled });
  if (!details.product) {
    return (
      <Screen title={t('title')}>
        <Missing query={details.query} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} actions={<HeaderActions {...details} />} footer={<Footer id={id} />} onRefresh={syncNow}>
      <Summary {...details} />
      <Composition {...details} />
      <Supply {...details} />
      <Particulars {...details} />
      {settled && <BelowTheFold details={details} />}
    </Screen>
  );
}
