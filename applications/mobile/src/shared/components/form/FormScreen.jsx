import { mdiAlertCircleOutline } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { useStore } from '@tanstack/react-form';
import { Button } from '../Button';
import { Notice } from '../Card';
import { Screen } from '../Screen';
import { useDiscardQuestion } from './useDiscardQuestion';
import { submitForm, useLeaveWhenSent } from './useSchemaForm';

export function SubmitButton({ form, ...props }) {
  const submitting = useStore(form.store, (state) => state.isSubmitting);
  const refusal = useStore(form.store, (state) => state.errorMap.onServer);
  return (
    <>
      {refusal && <Notice role="alert" icon={mdiAlertCircleOutline} tone="danger" message={refusal} />}
      <Button loading={submitting} onPress={() => submitForm(form)} {...props} />
    </>
  );
}

/** For a screen's footer, where the field that holds the form up may be scrolled out of sight. */
export function FormFooter({ form, title }) {
  const t = useCommonT();
  const invalid = useStore(form.store, (state) => !state.isFieldsValid);
  return (
    <>
      {invalid && <Notice icon={mdiAlertCircleOutline} tone="danger" message={t('checkFields')} />}
      <SubmitButton form={form} title={title} />
    </>
  );
}

/** A screen whose submit button stays above the keyboard. It asks before typed text is lost, and leaves once it is sent. */
export function FormScreen({ form, submitLabel, ...props }) {
  useDiscardQuestion(form);
  useLeaveWhenSent(form);
  return <Screen footer={<FormFooter form={form} title={submitLabel} />} {...props} />;
}
