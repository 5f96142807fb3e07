import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { countryLabel } from '@drug-directory/core/composition';
import { isStale } from '@drug-directory/core/dates';
import { updateDateOf } from '@drug-directory/core/listing';
import { mdiFactory, mdiTruckOutline } from '@mdi/js';
import { useCatalogue, usePriceOf } from '@shared/catalogue';
import { Icon, Pressable, Text, useOpen, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { joined } from '@shared/translations';
import { memo } from 'react';
import { DrawnPack } from './DrawnPack';
import { DiscontinuedBadge, StaleBadge, useUnitPriceText } from './marks';
import { useT } from './translations';
import { factsOf, substancesOf, unbroken } from './wording';

function Price({ product, given }) {
  const t = useT();
  const format = useFormat();
  const stored = usePriceOf()(product);
  const price = given === undefined ? stored : given;
  const unitPrice = useUnitPriceText(product, price);
  if (price === undefined) return null;
  return (
    <View className="max-w-[45%]">
      <Text variant={price ? 'label' : 'micro'} tone={price ? 'heading' : 'muted'} align="end">
        {price ? format.price(price) : t('priceUnknown')}
      </Text>
      {unitPrice && (
        <Text variant="micro" tone="muted" align="end">
          {unitPrice}
        </Text>
      )}
    </View>
  );
}

const Source = ({ icon, name, aside }) => (
  <View className="flex-row items-center gap-1">
    <Icon path={icon} size={13} tone="outline" />
    <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
      {name}
    </Text>
    {Boolean(aside) && (
      <Text variant="micro" tone="muted" numberOfLines={1} className="max-w-[45%] ps-1">
        {aside}
      </Text>
    )}
  </View>
);

/** Under its own scientific name, a product repeats that name only to add a salt or another substance. */
const addsToName = ({ scientificNameIds, composition }) =>
  scientificNameIds.length > 1 || Boolean(composition?.salts?.[0]);

const HEIGHTS = { least: 61, line: 18, secondLineOfName: 22 };
const LETTERS_IN_A_LINE = 28;

/** About how tall a row is on a small phone. It errs low, since a row too many costs less than a second pass. */
export function likelyRowHeight(product, { brief = false, underName = false }) {
  const lines = [!underName || addsToName(product), product.agencyId, !brief].filter(Boolean).length;
  const wraps = product.tradeNameEn?.length > LETTERS_IN_A_LINE;
  return HEIGHTS.least + lines * HEIGHTS.line + (wraps ? HEIGHTS.secondLineOfName : 0);
}

/**
 * `brief` leaves out the maker and the date. `price` and `onPress` replace the stored price and opening the product.
 * `marked` marks a search's query in the names; `catalogue` holds linked records that the device may lack.
 */
export const ProductRow = memo(function ProductRow({
  product,
  price,
  brief = false,
  underName = false,
  marked,
  catalogue: given,
  onPress,
}) {
  const t = useT();
  const format = useFormat();
  const open = useOpen();
  const onDevice = useCatalogue();
  const catalogue = given ?? onDevice;
  const [language, nameLanguage] = [useUiLanguage(), useNameLanguage()];
  const substances = (!underName || addsToName(product)) && substancesOf(catalogue, product, nameLanguage);
  const facts = factsOf(product, language);
  const agency = catalogue.agencies.get(product.agencyId);
  const maker = catalogue.manufacturers.get(product.manufacturerId);
  const date = updateDateOf(product) && format.date(updateDateOf(product));
  const stale = isStale(product);
  return (
    <Pressable
      role="link"
      onPress={onPress ?? (() => open('products', product.id))}
      className="flex-row gap-3 border-b border-line bg-card px-3 py-2.5 active:bg-tint"
    >
      <DrawnPack product={product} size={36} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Text bold tone={product.active ? 'heading' : 'muted'} marked={marked}>
              {unbroken(tradeNameOf(product, nameLanguage))}
            </Text>
            {facts !== '' && <Text variant="caption">{unbroken(facts)}</Text>}
          </View>
          <Price product={product} given={price} />
        </View>
        {Boolean(substances) && (
          <Text variant="caption" tone="primary" numberOfLines={2} marked={marked}>
            {substances}
          </Text>
        )}
        {agency && <Source icon={mdiTruckOutline} name={nameOf(agency, language)} aside={!brief && date} />}
        {!brief && (
          <Source
            icon={mdiFactory}
            name={maker ? nameOf(maker, language) : t('unknown')}
            aside={joined([countryLabel(product.country, language), !agency && date], language)}
          />
        )}
        {(stale || !product.active) && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {!product.active && <DiscontinuedBadge />}
            {stale && <StaleBadge />}
          </View>
        )}
      </View>
    </Pressable>
  );
});
