import { useApiQuery } from '@shared/api';
import { ModeratorScreen, QueryState } from '@shared/components';
import { useLocalSearchParams } from 'expo-router';
import { useT } from './translations';
import { AgencyCard, PaidPeriodCard, PasswordCard } from './UserActions';
import { UserCard } from './UserCard';

function User() {
  const { id } = useLocalSearchParams();
  const query = useApiQuery(`/staff/users/${encodeURIComponent(id)}`, { gcTime: 0 });
  return (
    <QueryState query={query}>
      {(user) => (
        <>
          <UserCard user={user} />
          {user.role !== 'moderator' && <AgencyCard user={user} />}
          <PaidPeriodCard user={user} />
          <PasswordCard user={user} />
        </>
      )}
    </QueryState>
  );
}

export function UserScreen() {
  return (
    <ModeratorScreen title={useT()('users.one')}>
      <User />
    </ModeratorScreen>
  );
}
