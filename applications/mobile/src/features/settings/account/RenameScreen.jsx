import { renameSchema } from '@drug-directory/core/accounts';
import { DisplayNameField, useAccountForm } from '@features/auth';
import { Card, Screen, SignInRequired, SubmitButton, submitForm } from '@shared/components';
import { useSession } from '@shared/session';
import { useT } from '../translations';

function RenameForm() {
  const t = useT();
  const displayName = useSession((session) => session.user?.displayName);
  const form = useAccountForm({
    method: 'patch',
    path: '/account',
    schema: renameSchema,
    defaultValues: { displayName },
    doneMessage: t('account.renamed'),
  });
  return (
    <Card className="gap-4">
      <DisplayNameField form={form} onSubmitEditing={() => submitForm(form)} />
      <SubmitButton form={form} title={t('save')} />
    </Card>
  );
}

export function RenameScreen() {
  const t = useT();
  return (
    <Screen title={t('account.name')}>
      <SignInRequired>
        <RenameForm />
      </SignInRequired>
    </Screen>
  );
}
