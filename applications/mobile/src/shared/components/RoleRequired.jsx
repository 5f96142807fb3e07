import { mdiShieldLockOutline } from '@mdi/js';
import { useSession } from '@shared/session';
import { useCommonT } from '@shared/translations';
import { EmptyState, SignInRequired } from './States';

export function RoleRequired({ role, children }) {
  const t = useCommonT();
  const hasRole = useSession((session) => session.user?.role === role);
  return (
    <SignInRequired>
      {hasRole ? children : <EmptyState icon={mdiShieldLockOutline} title={t(`roleRequired.${role}`)} />}
    </SignInRequired>
  );
}
