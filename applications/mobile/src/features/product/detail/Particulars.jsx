import {
  formLabel,
  packLabel,
  releaseLabel,
  routeLabel,
  strengthLabel,
  unitLabel,
} from '@drug-directory/core/composition';
import { Card, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useUiLanguage } from '@shared/settings';
import { useT } from '../translations';
import { factsOf } from '../wording';

export function Particulars({ product }) {
  const t = useT();
  const format = useFormat();
  const language = useUiLanguage();
  const { composition, strength, priceUpdatedAt, modifiedAt } = product;
  const strengthKey = strength && !composition?.amounts ? 'strengthAsWritten' : 'field.strength';
  const values = {
    'field.form': factsOf(product, language, [formLabel, releaseLabel]),
    'field.unit': unitLabel(product, language),
    'field.pack': packLabel(product, language),
    'field.route': routeLabel(product, language),
    [strengthKey]: strengthLabel(product, language),
    'field.code': product.code,
    'field.priceUpdatedAt': priceUpdatedAt && format.date(priceUpdatedAt),
    modified: modifiedAt && format.date(modifiedAt),
  };
  return (
    <Card flush role="group" aria-label={t('particulars')} className="flex-row flex-wrap px-2.5 py-2">
      {Object.entries(values).map(([key, value]) => (
        <View key={key} className={`p-1.5 ${key === strengthKey ? 'w-2/3' : 'w-1/3'}`}>
          <Text variant="micro" tone="muted">
            {t(key)}
          </Text>
          <Text variant="caption" tone={value ? 'heading' : 'muted'} bold={Boolean(value)} selectable>
            {value || t('unknown')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
