import { describeIssue } from '@drug-directory/core/validation';
import { useSettings } from '@shared/settings';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useLeaveWhen } from '../navigation';
import { errorMessage } from '../States';

function fieldErrors(schema, values) {
  const { error } = schema.safeParse(values);
  if (!error) return undefined;
  const { uiLanguage } = useSettings.getState();
  const firstIssues = [...error.issues].reverse();
  return { fields: Object.fromEntries(firstIssues.map((issue) => [issue.path[0], describeIssue(issue, uiLanguage)])) };
}

/**
 * A form that is checked by `schema` on submit, and on each change after that.
 * `onSubmit` gets the parsed values; what it throws is shown above the submit button, and the typed text stays.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => fieldErrors(schema, value) },
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
  });
}

export const useLeaveWhenSent = (form) => useLeaveWhen(useStore(form.store, (state) => state.isSubmitted));

/** Submits, and keeps a refusal in the form's own state. */
export async function submitForm(form) {
  if (form.state.isSubmitting) return;
  form.setErrorMap({ onServer: undefined });
  try {
    await form.handleSubmit();
  } catch (error) {
    form.setErrorMap({ onServer: errorMessage(error) });
  }
}
