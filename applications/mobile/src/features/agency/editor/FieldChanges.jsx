import { nameOf } from '@drug-directory/core/catalogue';
import { useCatalogue } from '@shared/catalogue';
import { Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useUiLanguage } from '@shared/settings';
import { useT } from '../translations';
import { LINKED_TABLES } from './formValues';

/** `changes` holds `[before, after]` by field. */
export function FieldChanges({ changes }) {
  const t = useT();
  const format = useFormat();
  const catalogue = useCatalogue();
  const language = useUiLanguage();

  function textOf(field, value) {
    if (value === null) return t('unknown');
    if (field === 'price') return format.price(value);
    if (field === 'priceUpdatedAt') return format.date(value);
    if (field === 'active') return t(value ? 'onSale' : 'discontinued');
    const company = catalogue[field === 'codeScope' ? 'agencies' : LINKED_TABLES[field]]?.get(value);
    return company ? nameOf(company, language) : value;
  }

  return Object.entries(changes).map(([field, [before, after]]) => (
    <View key={field}>
      <Text variant="label">{t(`field.${field}`)}</Text>
      <Text selectable>{textOf(field, after)}</Text>
      <Text selectable variant="caption" tone="muted">
        {t('was', { value: textOf(field, before) })}
      </Text>
    </View>
  ));
}
