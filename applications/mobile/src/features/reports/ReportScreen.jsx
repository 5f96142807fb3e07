import { nameOf, tradeNameOf } from '@drug-directory/core/catalogue';
import { REPORT_FIELDS, reportSchema } from '@drug-directory/core/reports';
import { useProductDetails } from '@shared/catalogue';
import { Card, ChoiceField, FormScreen, QueryState, Screen, TextField, toast, useSchemaForm } from '@shared/components';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { submitReport } from './outbox';
import { useT } from './translations';

function useReportForm(defaultValues) {
  const t = useT();
  return useSchemaForm({
    schema: reportSchema,
    defaultValues: { ...defaultValues, comment: '' },
    async onSubmit(report) {
      toast(t((await submitReport(report)) ? 'sent' : 'queued'));
    },
  });
}

function ReportForm({ form, hint, children, ...heading }) {
  const t = useT();
  return (
    <FormScreen form={form} submitLabel={t('send')} {...heading}>
      <Card className="gap-4">
        {children}
        <TextField form={form} name="comment" label={t('comment')} hint={hint} multiline />
      </Card>
    </FormScreen>
  );
}

function MissingProductForm({ missingName }) {
  const t = useT();
  const form = useReportForm({ targetType: 'missing', missingName });
  return (
    <ReportForm form={form} title={t('missingTitle')} hint={t('missingHint')}>
      <TextField form={form} name="missingName" label={t('missingName')} />
    </ReportForm>
  );
}

function ProductErrorForm({ product, catalogue }) {
  const t = useT();
  const [language, nameLanguage] = [useUiLanguage(), useNameLanguage()];
  const form = useReportForm({ targetType: 'product', targetId: product.id, field: '' });
  const targetType = useStore(form.store, (state) => state.values.targetType);
  const targets = {
    product,
    agency: catalogue.agencies.get(product.agencyId),
    manufacturer: catalogue.manufacturers.get(product.manufacturerId),
  };
  const types = Object.keys(targets).filter((type) => targets[type]);
  const tradeName = tradeNameOf(product, nameLanguage);

  function chooseTarget(type) {
    form.setFieldValue('targetType', type);
    form.setFieldValue('targetId', targets[type].id);
    if (type !== targetType) form.setFieldValue('field', '');
  }

  return (
    <ReportForm form={form} title={t('title')} subtitle={tradeName} hint={t('commentHint')}>
      <ChoiceField
        form={form}
        name="targetType"
        label={t('target')}
        hint={targetType === 'product' ? tradeName : nameOf(targets[targetType], language)}
        options={types.map((value) => ({ value, label: t(`targets.${value}`) }))}
        onChange={chooseTarget}
      />
      <ChoiceField
        form={form}
        name="field"
        label={t('whatIsWrong')}
        options={REPORT_FIELDS[targetType].map((value) => ({ value, label: t(`field.${value}`) }))}
      />
    </ReportForm>
  );
}

function ProductError({ id }) {
  const t = useT();
  const { product, catalogue, query } = useProductDetails(id);
  if (product) return <ProductErrorForm product={product} catalogue={catalogue} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

export function ReportScreen() {
  const { productId, missing = '' } = useLocalSearchParams();
  return productId ? <ProductError id={productId} /> : <MissingProductForm missingName={String(missing)} />;
}
