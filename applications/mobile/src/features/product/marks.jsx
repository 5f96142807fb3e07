import { perLabel, unitPriceOf } from '@drug-directory/core/composition';
import { formatRials } from '@drug-directory/core/money';
import { Badge } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { useT } from './translations';

export function StaleBadge() {
  return <Badge tone="warning" label={useT()('stale')} />;
}

export function DiscontinuedBadge() {
  return <Badge tone="danger" label={useT()('discontinued')} />;
}

/** "16.25 / tablet", or null where the pack's contents are not known. */
export function useUnitPriceText(product, price) {
  const t = useT();
  const language = useUiLanguage();
  const unit = unitPriceOf(product, price);
  return (
    unit &&
    t('perUnit', { amount: formatRials(Math.max(1, Math.round(unit.price))), unit: perLabel(unit.per, language) })
  );
}
