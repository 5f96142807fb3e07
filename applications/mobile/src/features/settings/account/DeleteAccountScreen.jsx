import { accountDeletionSchema } from '@drug-directory/core/accounts';
import { PasswordField } from '@features/auth';
import { forgetDrafts } from '@features/community';
import { mdiAlertOutline } from '@mdi/js';
import { api } from '@shared/api';
import {
  Card,
  confirm,
  goHome,
  Notice,
  Screen,
  SignInRequired,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
} from '@shared/components';
import { signOut, useSession } from '@shared/session';
import { useT } from '../translations';
import { PlanCard } from './PlanCard';

function DeletionForm() {
  const t = useT();
  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaultValues: { currentPassword: '' },
    async onSubmit(values) {
      if (!(await confirm({ title: t('deletion.question'), confirmLabel: t('delete'), destructive: true }))) return;
      await api.post('/account/deletion', values);
      await Promise.all([forgetDrafts(useSession.getState().user.id), signOut()]);
      toast(t('deletion.done'));
      goHome();
    },
  });
  return (
    <Card className="gap-4">
      <PasswordField form={form} name="currentPassword" label={t('password.current')} />
      <SubmitButton form={form} variant="danger" title={t('deletion.submit')} />
    </Card>
  );
}

/** Its web address is the page for deletion that Google Play asks for, so it explains itself before sign-in. */
export function DeleteAccountScreen() {
  const t = useT();
  const paid = useSession((session) => session.paid);
  return (
    <Screen title={t('deletion.title')}>
      <Card>
        <Text>{t('deletion.what')}</Text>
        <Notice icon={mdiAlertOutline} tone="warning" message={t('deletion.billing')} />
      </Card>
      <SignInRequired>
        {paid && <PlanCard />}
        <DeletionForm />
      </SignInRequired>
    </Screen>
  );
}
