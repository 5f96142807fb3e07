import { Chip, goBack } from '@shared/components';
import { useSession } from '@shared/session';
import { router } from 'expo-router';
import { View } from 'react-native';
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
    question: { title: t('reportTitle'), message: t('reportMessage'), confirmLabel: t('report') },
    request: { method: 'put', url: `/post-reports/${post.id}` },
    done: t('reported'),
  },
  {
    label: t('block'),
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
  request: { method: 'patch', url: `/staff/posts/${post.id}`, data: { hidden } },
  done: t('saved'),
});

function actionsFor(t, user, post, leave) {
  if (user?.id === post.userId) return ownerActions(t, post, leave);
  return user?.role === 'moderator' ? [hidingAction(t, post, !post.hidden)] : readerActions(t, post, leave);
}

/** What the reader may do to a post. `editPath` is its form; `fillsScreen` leaves the screen when the post goes. */
export function PostActions({ post, editPath, fillsScreen = false }) {
  const t = useT();
  const { user } = useSession();
  const { change, busy } = usePostChange();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {user?.id === post.userId && (
        <Chip label={t('edit')} onPress={() => router.push(`${editPath}?edit=${post.id}`)} />
      )}
      {actionsFor(t, user, post, fillsScreen ? goBack : undefined).map((action) => (
        <Chip
          key={action.label}
          label={action.label}
          disabled={busy}
          onPress={() => (user ? change(action) : router.push('/sign-in'))}
        />
      ))}
    </View>
  );
}
