import { mdiAccountCancelOutline, mdiEyeOffOutline, mdiEyeOutline, mdiFlagOutline } from '@mdi/js';
import { ActionMenu, Chip, View } from '@shared/components';
import { useSession } from '@shared/session';
import { router } from 'expo-router';
import { usePostChange } from './posts';
import { useT } from './translations';

const CLOSABLE = ['questions', 'jobs'];

function ownerActions(t, post, leave) {
  const url = `/${post.section}/${post.id}`;
  const [name, status] = post.status === 'closed' ? ['reopen', 'open'] : ['closePost', 'closed'];
  const toggle = { label: t(name), request: { method: 'patch', url, data: { status } }, done: t('saved') };
  const remove = {
    label: t('delete'),
    question: { title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('delete'), destructive: true },
    request: { method: 'delete', url },
    done: t('deleted'),
    after: leave,
  };
  return CLOSABLE.includes(post.section) ? [toggle, remove] : [remove];
}

const readerActions = (t, post, leave) => [
  {
    label: t('report'),
    icon: mdiFlagOutline,
    question: { title: t('reportTitle'), message: t('reportMessage'), confirmLabel: t('report') },
    request: { method: 'put', url: `/post-reports/${post.id}` },
    done: t('reported'),
  },
  {
    label: t('block'),
    icon: mdiAccountCancelOutline,
    question: {
      title: t('blockTitle', { name: post.authorName }),
      message: t('blockMessage'),
      confirmLabel: t('block'),
      destructive: true,
    },
    request: { method: 'put', url: `/blocks/${post.userId}` },
    done: t('blocked'),
    after: leave,
  },
];

export const hidingAction = (t, post, hidden) => ({
  label: t(hidden ? 'hide' : 'show'),
  icon: hidden ? mdiEyeOffOutline : mdiEyeOutline,
  request: { method: 'patch', url: `/staff/posts/${post.id}`, data: { hidden } },
  done: t('saved'),
});

/** What the author may do to a post. */
export function OwnerButtons({ post, editPath, leave }) {
  const t = useT();
  const { change, busy } = usePostChange();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip label={t('edit')} onPress={() => router.navigate(`${editPath}?edit=${post.id}`)} />
      {ownerActions(t, post, leave).map((action) => (
        <Chip key={action.label} label={action.label} disabled={busy} onPress={() => change(action)} />
      ))}
    </View>
  );
}

/** What others may do to a post. It is seldom needed, so it stays behind three dots. */
export function ReaderMenu({ post, leave }) {
  const t = useT();
  const { user } = useSession();
  const { change, busy } = usePostChange();
  const offered = user?.role === 'moderator' ? [hidingAction(t, post, !post.hidden)] : readerActions(t, post, leave);
  const actions = offered.map((action) => ({
    title: action.label,
    icon: action.icon,
    onPress: () => (user ? change(action) : router.navigate('/sign-in')),
  }));
  return (
    <View className="-my-3 -me-3">
      <ActionMenu tone="muted" label={t('menu')} title={t('menu')} disabled={busy} actions={actions} />
    </View>
  );
}
