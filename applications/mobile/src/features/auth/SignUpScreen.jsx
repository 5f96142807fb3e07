import { signUpSchema } from '@drug-directory/core/accounts';
import { Button, Card, Screen, SubmitButton, TextField } from '@shared/components';
import { router } from 'expo-router';
import { CredentialFields } from './CredentialFields';
import { useT } from './translations';
import { useAccountForm } from './useAccountForm';

export function SignUpScreen() {
  const t = useT();
  const form = useAccountForm({
    path: '/auth/sign-up',
    schema: signUpSchema,
    defaultValues: { displayName: '', login: '', password: '' },
  });
  return (
    <Screen title={t('signUp')}>
      <Card className="gap-4">
        <TextField
          form={form}
          name="displayName"
          label={t('displayName')}
          hint={t('displayNameHint')}
          autoComplete="name"
        />
        <CredentialFields form={form} passwordKind="new-password" />
        <SubmitButton form={form} title={t('signUp')} />
      </Card>
      <Button variant="text" title={t('toSignIn')} onPress={() => router.replace('/sign-in')} />
    </Screen>
  );
}
