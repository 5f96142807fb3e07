import { api } from '@shared/api';
import { goBack, toast, useSchemaForm } from '@shared/components';
import { signIn } from '@shared/session';

/** A form that trades its values for a token at `path`, then returns to the screen that opened it. */
export const useAccountForm = ({ method = 'post', path, schema, defaultValues, doneMessage }) =>
  useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      const { data } = await api[method](path, values);
      await signIn(data.token);
      toast(doneMessage);
      goBack();
    },
  });
