import { mdiAccountOutline, mdiCardAccountDetailsOutline, mdiDeleteOutline, mdiKeyOutline } from '@mdi/js';
import { Rows, Screen, SignInRequired } from '@shared/components';
import { useSession } from '@shared/session';
import { useT } from '../translations';
import { PlanCard } from './PlanCard';
import { useAccount } from './useAccount';

export function AccountScreen() {
  const t = useT();
  const { user } = useSession();
  const { data: account, isError } = useAccount();
  const login = account?.login ?? t(isError ? 'unreachable' : 'loading');
  return (
    <Screen title={t('account.title')}>
      <SignInRequired>
        <Rows
          rows={[
            { title: t('account.login'), subtitle: login, icon: mdiCardAccountDetailsOutline },
            { title: t('account.name'), subtitle: user?.displayName, icon: mdiAccountOutline, href: '/settings/name' },
            { title: t('password.title'), icon: mdiKeyOutline, href: '/settings/password' },
          ]}
        />
        <PlanCard href="/paywall" />
        <Rows
          rows={[
            { title: t('deletion.title'), icon: mdiDeleteOutline, tone: 'danger', href: '/settings/delete-account' },
          ]}
        />
      </SignInRequired>
    </Screen>
  );
}
