import { signUpSchema } from '@drug-directory/core/accounts';
import { Button, Card, Screen, SubmitButton } from '@shared/components';
import { router } from 'expo-router';
import { DisplayNameField, LoginField, PasswordField } from './fields';
import { useT } from './translations';
import { useAccountForm } from './useAccountForm';

export function SignUpScreen() {
  const t = useT();
  const form = useAccountForm({
    path: '/auth/sign-up',
    schema: signUpSchema,
    defaultValues: { displayName: '', login: '', password: '' },
    doneMessage: t('signedIn'),
  });
  return (
    <Screen title={t('signUp')}>
      <Card className="gap-4">
        <DisplayNameField form={form} />
        <LoginField form={form} />
        <PasswordField form={form} isNew hint={t('passwordHint')} />
        <SubmitButton form={form} title={t('signUp')} />
      </Card>
      <Button variant="text" title={t('toSignIn')} onPress={() => router.replace('/sign-in')} />
    </Screen>
  );
}
