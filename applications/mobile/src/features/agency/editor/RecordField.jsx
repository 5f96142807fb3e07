import { mdiCheck } from '@mdi/js';
import { Button, ChoiceField, PickerField, TextField, toastError, useLeaveWhen } from '@shared/components';
import { useFormat } from '@shared/format';
import { useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useT } from '../translations';
import { LINKED_TABLES } from './formValues';
import { useCompanyOptions } from './useCompanyOptions';

function CompanyField(props) {
  const t = useT();
  const companies = useCompanyOptions(LINKED_TABLES[props.name]);
  const options = useMemo(() => [{ value: '', label: t('unknown') }, ...companies], [companies, t]);
  return <PickerField options={options} {...props} />;
}

function PriceField({ record: { price, priceUpdatedAt }, save, ...props }) {
  const t = useT();
  const format = useFormat();
  const untouched = useStore(props.form.store, (state) => state.isDefaultValue);
  const confirming = useMutation({ mutationFn: () => save({ price }), onError: toastError });
  useLeaveWhen(confirming.isSuccess);
  return (
    <>
      <TextField
        {...props}
        label={t('priceInRials')}
        inputMode="decimal"
        hint={priceUpdatedAt && t('priceDate', { age: format.age(priceUpdatedAt), date: format.date(priceUpdatedAt) })}
        invalid={t('invalidPrice')}
      />
      {price !== null && (
        <Button
          variant="secondary"
          icon={mdiCheck}
          title={t('stillCorrect')}
          disabled={!untouched}
          loading={confirming.isPending}
          onPress={() => confirming.mutate()}
        />
      )}
    </>
  );
}

export function RecordField({ name, form, record, save }) {
  const t = useT();
  const field = { form, name, label: t(`field.${name}`) };
  if (name === 'price') return <PriceField {...field} record={record} save={save} />;
  if (name in LINKED_TABLES) return <CompanyField {...field} />;
  if (name === 'active') {
    const options = [
      { value: true, label: t('onSale') },
      { value: false, label: t('discontinued') },
    ];
    return <ChoiceField {...field} options={options} />;
  }
  if (name === 'leafletText') return <TextField {...field} multiline rows={10} />;
  return <TextField {...field} inputMode={name === 'phone' ? 'tel' : 'text'} />;
}
