import { mdiAlertCircleOutline } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Button } from '../Button';
import { Notice } from '../Card';
import { confirm } from '../Dialog';
import { Screen } from '../Screen';
import { submitForm } from './useSchemaForm';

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

function useDiscardQuestion(form) {
  const t = useCommonT();
  const navigation = useNavigation();
  const unsaved = useStore(form.store, (state) => !state.isDefaultValue && !state.isSubmitted);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    // A form that leaves from inside its own `onSubmit` has been saved.
    if (form.state.isSubmitting || (await confirm(question))) navigation.dispatch(data.action);
  });
}

/** A screen whose submit button stays above the keyboard, and which asks before typed text is lost. */
export function FormScreen({ form, submitLabel, ...props }) {
  useDiscardQuestion(form);
  return <Screen footer={<SubmitButton form={form} title={submitLabel} />} {...props} />;
}
