import { useSettings } from '@shared/settings';
import { commonT } from '@shared/translations';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { z } from 'zod';
import { errorMessage } from '../States';

const ZOD_WORDING = { en: z.locales.en().localeError, ar: z.locales.ar().localeError };

function describeIssue(issue) {
  const { code, origin, input, minimum, maximum, inclusive } = issue;
  if (input === '' || input === null || input === undefined) return commonT('invalid.required');
  if (code === 'too_small' && origin === 'string') return commonT('invalid.tooShort', { count: minimum });
  if (code === 'too_big' && origin === 'string') return commonT('invalid.tooLong', { count: maximum });
  if (origin === 'array') return ZOD_WORDING[useSettings.getState().uiLanguage](issue);
  if (code === 'too_small') return commonT(inclusive ? 'invalid.atLeast' : 'invalid.above', { limit: minimum });
  if (code === 'too_big') return commonT('invalid.atMost', { limit: maximum });
  return commonT('invalid.value');
}

function fieldErrors(schema, values) {
  const { error } = schema.safeParse(values, { error: describeIssue });
  if (!error) return undefined;
  const firstIssues = [...error.issues].reverse();
  return { fields: Object.fromEntries(firstIssues.map(({ path, message }) => [path[0], message])) };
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
