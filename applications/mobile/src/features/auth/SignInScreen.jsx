import { signInSchema } from '@drug-directory/core/accounts';
import { Button, Card, Screen, SubmitButton, Text } from '@shared/components';
import { router } from 'expo-router';
import { CredentialFields } from './CredentialFields';
import { useT } from './translations';
import { useAccountForm } from './useAccountForm';

export function SignInScreen() {
  const t = useT();
  const form = useAccountForm({
    path: '/auth/sign-in',
    schema: signInSchema,
    defaultValues: { login: '', password: '' },
  });
  return (
    <Screen title={t('signIn')}>
      <Card className="gap-4">
        <CredentialFields form={form} passwordKind="current-password" />
        <SubmitButton form={form} title={t('signIn')} />
      </Card>
      <Button variant="text" title={t('toSignUp')} onPress={() => router.replace('/sign-up')} />
      <Text variant="caption" tone="muted" align="center">
        {t('forgotten')}
      </Text>
    </Screen>
  );
}
