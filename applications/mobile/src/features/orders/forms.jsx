import { lineChangeSchema, newOrderSchema, PRIORITIES } from '@drug-directory/core/orders';
import { Button, ChoiceField, Dialog, SubmitButton, submitForm, TextField, useSchemaForm } from '@shared/components';
import { useFormat } from '@shared/format';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useT } from './translations';

export const titleSchema = newOrderSchema.pick({ title: true });
export const lineFieldsSchema = lineChangeSchema.pick({ qty: true, priority: true });

/** One id for all of a form's tries, so that they count once. */
export const useRequestId = () => useState(randomUUID)[0];

export function useOfferedTitle() {
  const format = useFormat();
  return useT()('offeredName', { date: format.date(useState(Date.now)[0]) });
}

export function TitleField({ form, ...props }) {
  const t = useT();
  return (
    <TextField form={form} name="title" label={t('orderName')} onSubmitEditing={() => submitForm(form)} {...props} />
  );
}

export function LineFields({ form }) {
  const t = useT();
  const options = PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) }));
  return (
    <>
      <TextField
        form={form}
        name="qty"
        label={t('quantity')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submitForm(form)}
      />
      <ChoiceField form={form} name="priority" label={t('priority')} options={options} />
    </>
  );
}

/** Stays open, with what was typed, until `onSave(values, requestId)` succeeds. */
export function FormDialog({ title, submitLabel, schema, defaultValues, onSave, onClose, children }) {
  const t = useT();
  const requestId = useRequestId();
  const onSubmit = (values) => onSave(values, requestId).then(onClose);
  const form = useSchemaForm({ schema, defaultValues, onSubmit });
  return (
    <Dialog visible title={title} onClose={onClose}>
      {children(form)}
      <SubmitButton form={form} title={submitLabel ?? t('save')} />
      <Button variant="text" title={t('cancel')} onPress={onClose} />
    </Dialog>
  );
}

export const TitleDialog = ({ initial, ...props }) => (
  <FormDialog schema={titleSchema} defaultValues={{ title: initial }} {...props}>
    {(form) => <TitleField form={form} autoFocus selectTextOnFocus />}
  </FormDialog>
);
