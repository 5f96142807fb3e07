import { mdiAccountCancelOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, Card, ListRow, PagedList, Screen, SignInRequired } from '@shared/components';
import { usePostChange } from './posts';
import { useT } from './translations';

function BlockedUser({ user }) {
  const t = useT();
  const { change, busy } = usePostChange();
  const unblock = () => change({ request: { method: 'delete', url: `/blocks/${user.id}` }, done: t('saved') });
  return (
    <Card flush>
      <ListRow
        title={user.displayName}
        end={<Button variant="secondary" title={t('unblock')} loading={busy} onPress={unblock} />}
      />
    </Card>
  );
}

function BlockedUsers() {
  const t = useT();
  const empty = { icon: mdiAccountCancelOutline, title: t('noneBlocked'), message: t('noneBlockedHint') };
  return (
    <PagedList query={usePagedQuery('/blocks')} empty={empty} renderItem={(user) => <BlockedUser user={user} />} />
  );
}

export function BlockedScreen() {
  const t = useT();
  return (
    <Screen title={t('blockedUsers')} scroll={false}>
      <SignInRequired>
        <BlockedUsers />
      </SignInRequired>
    </Screen>
  );
}
