import { mdiAccountSearchOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { FilterChips, ModeratorScreen, PagedList, SearchBox } from '@shared/components';
import { router } from 'expo-router';
import { useState } from 'react';
import { useT } from './translations';
import { UserCard } from './UserCard';

const GROUPS = ['all', 'official', 'moderator'];

function Users({ q }) {
  const t = useT();
  const [group, setGroup] = useState('all');
  const query = usePagedQuery('/staff/users', { q, role: group === 'all' ? undefined : group });
  const groups = GROUPS.map((value) => ({ value, label: t(`users.groups.${value}`) }));
  return (
    <>
      <FilterChips options={groups} value={group} onChange={setGroup} />
      <PagedList
        query={query}
        renderItem={(user) => <UserCard user={user} onPress={() => router.navigate(`/staff/users/${user.id}`)} />}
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
      header={<SearchBox value={q} onChangeText={setQ} placeholder={t('users.search')} maxLength={100} />}
    >
      <Users q={q} />
    </ModeratorScreen>
  );
}
