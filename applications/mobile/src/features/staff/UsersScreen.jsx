import { mdiAccountSearchOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { PagedList, SearchBox } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { FilterChips } from './FilterChips';
import { ModeratorScreen } from './ModeratorScreen';
import { useT } from './translations';
import { UserCard } from './UserCard';

const GROUPS = ['all', 'official', 'moderator'];

function Users({ q }) {
  const t = useT();
  const [group, setGroup] = useState('all');
  const query = usePagedQuery('/staff/users', { q, role: group === 'all' ? undefined : group });
  return (
    <>
      <FilterChips values={GROUPS} labels="users.groups" value={group} onChange={setGroup} />
      <PagedList
        query={query}
        renderItem={(user) => <UserCard user={user} onPress={() => router.push(`/staff/users/${user.id}`)} />}
        empty={{ icon: mdiAccountSearchOutline, title: t('noMatches') }}
      />
    </>
  );
}

export function UsersScreen() {
  const t = useT();
  const [q, setQ] = useState('');
  return (
    <ModeratorScreen
      scroll={false}
      title={t('users.title')}
      header={<SearchBox value={q} onChangeText={setQ} placeholder={t('users.search')} />}
    >
      <Users q={q} />
    </ModeratorScreen>
  );
}
