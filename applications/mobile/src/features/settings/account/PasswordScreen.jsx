import { passwordChangeSchema } from '@drug-directory/core/accounts';
import { PasswordField, useAccountForm } from '@features/auth';
import { Card, Screen, SignInRequired, SubmitButton } from '@shared/components';
import { useT } from '../translations';

function PasswordForm() {
  const t = useT();
  const form = useAccountForm({
    path: '/account/password',
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    doneMessage: t('password.changed'),
  });
  return (
    <Card className="gap-4">
      <PasswordField form={form} name="currentPassword" label={t('password.current')} />
      <PasswordField form={form} isNew label={t('password.new')} hint={t('password.hint')} />
      <SubmitButton form={form} title={t('save')} />
    </Card>
  );
}

export function PasswordScreen() {
  const t = useT();
  return (
    <Screen title={t('password.title')}>
      <SignInRequired>
        <PasswordForm />
      </SignInRequired>
    </Screen>
  );
}
