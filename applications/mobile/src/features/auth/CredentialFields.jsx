import { submitForm, TextField } from '@shared/components';
import { useT } from './translations';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, dir: 'ltr' };

export function CredentialFields({ form, passwordKind }) {
  const t = useT();
  return (
    <>
      <TextField form={form} name="login" label={t('login')} inputMode="email" autoComplete="username" {...AS_TYPED} />
      <TextField
        form={form}
        name="password"
        label={t('password')}
        secureTextEntry
        autoComplete={passwordKind}
        onSubmitEditing={() => submitForm(form)}
        {...AS_TYPED}
      />
    </>
  );
}
