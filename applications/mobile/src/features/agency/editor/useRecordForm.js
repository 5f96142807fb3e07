import { isTenfoldChange } from '@drug-directory/core/edits';
import { api } from '@shared/api';
import { syncNow } from '@shared/catalogue';
import { confirm, toast, useSchemaForm } from '@shared/components';
import { useFormat } from '@shared/format';
import { useState } from 'react';
import { useT } from '../translations';
import { changedFields, formSchemaOf, formValuesOf, toFormValue } from './formValues';

/** The question that an edit's price calls for, if any. */
function doubtAbout(record, edit) {
  if (isTenfoldChange(record.price, edit.price)) return 'tenfold';
  return record.price && !('price' in edit) && ('pack' in edit || 'size' in edit) ? 'newPack' : null;
}

/** A form over a record. `newer` holds `[before, after]` for each field that someone else changed meanwhile. */
export function useRecordForm({ url, fields, opened }) {
  const t = useT();
  const format = useFormat();
  const [record, setRecord] = useState(opened);
  const [newer, setNewer] = useState(null);

  /** Takes the other person's values where the user typed none, so that the next save undoes nothing. */
  function adopt(current) {
    const changed = changedFields(fields, record, current);
    const untouched = changed.filter((field) => form.getFieldValue(field) === toFormValue(field, record[field]));
    for (const field of untouched) form.setFieldValue(field, toFormValue(field, current[field]));
    setNewer(Object.fromEntries(changed.map((field) => [field, [record[field], current[field]]])));
    setRecord(current);
  }

  async function save(edit) {
    try {
      await api.patch(url, { ...edit, version: record.version });
    } catch (error) {
      if (error.code === 'changed_meanwhile') adopt(error.details.current);
      throw error;
    }
    syncNow();
    toast(t('saved'));
  }

  async function confirmPrice(doubt, price) {
    const agreed = await confirm({
      title: t(`${doubt}.title`),
      message: t(`${doubt}.message`, { before: format.price(record.price), after: format.price(price) }),
      confirmLabel: t('priceIsRight'),
      cancelLabel: t('changePrice'),
    });
    if (!agreed) throw new Error(t('checkPrice'));
    return { price };
  }

  const form = useSchemaForm({
    schema: formSchemaOf(fields, record),
    defaultValues: formValuesOf(fields, record),
    async onSubmit(values) {
      const changed = changedFields(fields, record, values);
      if (changed.length === 0) throw new Error(t('unchanged'));
      const edit = Object.fromEntries(changed.map((field) => [field, values[field]]));
      const doubt = doubtAbout(record, edit);
      await save({ ...edit, ...(doubt && (await confirmPrice(doubt, values.price))) });
    },
  });

  return { form, record, newer, save };
}
