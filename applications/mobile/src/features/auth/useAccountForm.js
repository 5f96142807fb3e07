import { api } from '@shared/api';
import { goBack, toast, useSchemaForm } from '@shared/components';
import { signIn } from '@shared/session';
import { useT } from './translations';

/** A form that trades its values for a token at `path`, then returns to the screen that asked for an account. */
export function useAccountForm({ path, schema, defaultValues }) {
  const t = useT();
  return useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(values) {
      const { data } = await api.post(path, values);
      await signIn(data.token);
      toast(t('signedIn'));
      goBack();
    },
  });
}
