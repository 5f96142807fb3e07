import { formLabel, releaseLabel, strengthLabel } from '@drug-directory/core/composition';
import { factsOf, substancesOf } from '@features/product';
import { useCatalogue } from '@shared/catalogue';
import { Text, View } from '@shared/components';
import { useLanguages } from '@shared/settings';
import { useT } from '../translations';

export function SectionHeading({ section: { kind, count } }) {
  const t = useT();
  return (
    <View role="heading" aria-level={2} className="flex-row items-baseline justify-between gap-2 px-3 pb-1.5 pt-2">
      <Text variant="heading">{t(`sections.${kind}`)}</Text>
      <Text variant="caption" tone="muted">
        {t('counts.products', { count })}
      </Text>
    </View>
  );
}

/** Names what a group's prices per unit have in common. */
export function GroupHeading({ group: { kind, products }, named }) {
  const t = useT();
  const catalogue = useCatalogue();
  const { uiLanguage, nameLanguage } = useLanguages();
  const [example] = products;
  const like = kind === 'like';
  return (
    <View role="heading" aria-level={3} className="border-b border-line bg-tint px-3 py-1.5">
      <Text variant="label" tone={like ? 'primary' : 'muted'}>
        {like ? factsOf(example, uiLanguage, [strengthLabel, formLabel, releaseLabel]) : t('unranked')}
      </Text>
      {like && named && (
        <Text variant="caption" numberOfLines={2}>
          {substancesOf(catalogue, example, nameLanguage)}
        </Text>
      )}
    </View>
  );
}
