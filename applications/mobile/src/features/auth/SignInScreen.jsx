import { signInSchema } from '@drug-directory/core/accounts';
import { Button, Card, Screen, SubmitButton } from '@shared/components';
import { router } from 'expo-router';
import { LoginField, PasswordField } from './fields';
import { useT } from './translations';
import { useAccountForm } from './useAccountForm';

export function SignInScreen() {
  const t = useT();
  const form = useAccountForm({
    path: '/auth/sign-in',
    schema: signInSchema,
    defaultValues: { login: '', password: '' },
    doneMessage: t('signedIn'),
  });
  return (
    <Screen title={t('signIn')}>
      <Card className="gap-4">
        <LoginField form={form} />
        <PasswordField form={form} />
        <SubmitButton form={form} title={t('signIn')} />
      </Card>
      <Button variant="text" title={t('toSignUp')} onPress={() => router.replace('/sign-up')} />
      <Button variant="text" title={t('forgotten')} onPress={() => router.navigate('/settings/contact')} />
    </Screen>
  );
}
