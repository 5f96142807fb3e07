import { isPaid, passwordSchema } from '@drug-directory/core/accounts';
import { dayOf } from '@drug-directory/core/days';
import { useCompanyOptions } from '@features/agency';
import { api, queryClient } from '@shared/api';
import {
  Button,
  Card,
  Chip,
  confirm,
  Labelled,
  Picker,
  SubmitButton,
  TextField,
  toast,
  toastError,
  useSchemaForm,
  View,
} from '@shared/components';
import { useFormat } from '@shared/format';
import moment from 'moment';
import { z } from 'zod';
import { useT } from './translations';

const GRANTED_MONTHS = [1, 3, 6, 12];
const newPasswordSchema = z.object({ password: passwordSchema });

/** A function that asks the question of `action`, then sets `part` of the user. It resolves to whether it did. */
function useUserChange(user, part) {
  const t = useT();
  return async (action, body, values) => {
    const words = (key) => t(`users.${action}.${key}`, { name: user.displayName, ...values });
    if (!(await confirm({ title: words('question'), confirmLabel: words('action') }))) return false;
    const { data } = await api.put(`/staff/users/${user.id}/${part}`, body);
    queryClient.setQueryData([`/staff/users/${user.id}`], data);
    queryClient.invalidateQueries({ queryKey: ['/staff/users'] });
    toast(words('done'));
    return true;
  };
}

export function AgencyCard({ user }) {
  const t = useT();
  const agencies = useCompanyOptions('agencies');
  const change = useUserChange(user, 'agency');
  const labelOf = (agencyId) => agencies.find(({ value }) => value === agencyId).label;
  return (
    <Card>
      <Picker
        label={t('users.officialOf')}
        hint={t('users.verifyHint')}
        options={agencies}
        value={user.agencyId}
        onChange={(agencyId) => change('verify', { agencyId }, { agency: labelOf(agencyId) }).catch(toastError)}
      />
      {user.role === 'official' && (
        <Button
          variant="danger"
          title={t('users.revoke.action')}
          onPress={() => change('revoke', { agencyId: null }).catch(toastError)}
        />
      )}
    </Card>
  );
}

export function PaidPeriodCard({ user }) {
  const t = useT();
  const format = useFormat();
  const change = useUserChange(user, 'paid-period');
  const paid = isPaid(user.paidUntil);

  function grant(months) {
    const end = moment(paid ? user.paidUntil : undefined)
      .add(months, 'months')
      .toISOString();
    return change('grant', { lastDay: dayOf(end) }, { date: format.date(end) }).catch(toastError);
  }

  return (
    <Card>
      <Labelled label={t('users.addPaidTime')} hint={t('users.paidHint')}>
        <View className="flex-row flex-wrap gap-x-2">
          {GRANTED_MONTHS.map((count) => (
            <Chip key={count} label={t('users.months', { count })} onPress={() => grant(count)} />
          ))}
        </View>
      </Labelled>
      {paid && (
        <Button
          variant="danger"
          title={t('users.end.action')}
          onPress={() => change('end', { lastDay: null }).catch(toastError)}
        />
      )}
    </Card>
  );
}

export function PasswordCard({ user }) {
  const t = useT();
  const change = useUserChange(user, 'password');
  const form = useSchemaForm({
    schema: newPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit(body) {
      if (await change('reset', body)) form.reset();
    },
  });
  return (
    <Card>
      <TextField
        form={form}
        name="password"
        label={t('users.newPassword')}
        hint={t('users.passwordHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SubmitButton form={form} variant="secondary" title={t('users.reset.action')} />
    </Card>
  );
}
