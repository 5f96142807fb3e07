import { api } from '@shared/api';
import { toast, useLeaveWhenSent, useSchemaForm } from '@shared/components';
import { signIn } from '@shared/session';

/** A form that trades its values for a token at `path`, then returns to the screen that opened it. */
export function useAccountForm({ method = 'post', path, schema, defaultValues, doneMessage }) {
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      const { data } = await api[method](path, values);
      await signIn(data.token);
      toast(doneMessage);
    },
  });
  useLeaveWhenSent(form);
  return form;
}
