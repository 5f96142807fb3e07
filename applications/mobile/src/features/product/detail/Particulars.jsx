import {
  formLabel,
  packLabel,
  releaseLabel,
  routeLabel,
  strengthLabel,
  unitLabel,
} from '@drug-directory/core/composition';
import { Card, SectionTitle, Text } from '@shared/components';
import { useFormat } from '@shared/format';
import { useUiLanguage } from '@shared/settings';
import { View } from 'react-native';
import { useT } from '../translations';
import { factsOf } from '../wording';

export function Particulars({ product }) {
  const t = useT();
  const format = useFormat();
  const language = useUiLanguage();
  const { composition, strength, priceUpdatedAt, modifiedAt } = product;
  const values = {
    [strength && !composition?.amounts ? 'strengthAsWritten' : 'strength']: strengthLabel(product, language),
    form: factsOf(product, language, [formLabel, releaseLabel]),
    unit: unitLabel(product, language),
    pack: packLabel(product, language),
    route: routeLabel(product, language),
    code: product.code,
    priceDate: priceUpdatedAt && format.date(priceUpdatedAt),
    modified: modifiedAt && format.date(modifiedAt),
  };
  return (
    <>
      <SectionTitle title={t('particulars')} />
      <Card flush className="flex-row flex-wrap p-2">
        {Object.entries(values).map(([key, value]) => (
          <View key={key} className="w-1/2 p-2">
            <Text variant="micro" tone="muted">
              {t(key)}
            </Text>
            <Text tone={value ? 'heading' : 'muted'} selectable>
              {value || t('unknown')}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
