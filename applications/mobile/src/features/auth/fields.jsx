import { submitForm, TextField } from '@shared/components';
import { useT } from './translations';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, dir: 'ltr' };

export function DisplayNameField(props) {
  const t = useT();
  return (
    <TextField name="displayName" label={t('displayName')} hint={t('displayNameHint')} autoComplete="name" {...props} />
  );
}

export function LoginField({ form }) {
  const t = useT();
  return (
    <TextField form={form} name="login" label={t('login')} inputMode="email" autoComplete="username" {...AS_TYPED} />
  );
}

export function PasswordField({ form, isNew = false, ...props }) {
  const t = useT();
  return (
    <TextField
      form={form}
      name="password"
      label={t('password')}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={() => submitForm(form)}
      {...AS_TYPED}
      {...props}
    />
  );
}
