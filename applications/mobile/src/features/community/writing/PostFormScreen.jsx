import { queryClient } from '@shared/api';
import { Screen, SignInRequired } from '@shared/components';
import { useSession } from '@shared/session';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { PostQueryState } from '../posts';
import { useT } from '../translations';
import { draftOf } from './drafts';
import { PostForm } from './PostForm';
import { loadStartValues } from './startValues';
import { TermsQuestion, useTermsAccepted } from './TermsQuestion';

function DraftLoader({ userId, editId, blank, parentKey, ...form }) {
  const { title, section } = form;
  const parentId = useLocalSearchParams()[parentKey];
  const name = `${section}/${editId ?? parentId ?? 'new'}`;
  const draft = useMemo(() => draftOf(userId, name), [userId, name]);
  const queryKey = [draft.key];
  const start = useQuery({
    queryKey,
    queryFn: () => loadStartValues({ draft, section, editId, blank }),
    staleTime: Infinity,
    gcTime: 0,
  });

  async function discard() {
    await draft.remove();
    queryClient.resetQueries({ queryKey });
  }

  if (!start.data) {
    return (
      <Screen title={title}>
        <PostQueryState query={start} />
      </Screen>
    );
  }
  const parent = parentId && { [parentKey]: parentId };
  return (
    <PostForm
      key={start.dataUpdatedAt}
      {...form}
      isNew={!editId}
      parent={parent}
      draft={draft}
      start={start.data}
      onDiscard={discard}
    />
  );
}

/**
 * Writes a post of `section`, or edits the one that the address names as `edit`. `blank` holds the empty fields,
 * and `children(form)` draws them. A reply's address names its post as `parentKey`, and `below` may show it.
 */
export function PostFormScreen({ title, ...form }) {
  const t = useT();
  const { edit } = useLocalSearchParams();
  const userId = useSession((session) => session.user?.id);
  const accepted = useTermsAccepted(userId);
  if (accepted)
    return <DraftLoader key={userId} title={edit ? t('edit') : title} userId={userId} editId={edit} {...form} />;
  return (
    <Screen title={title}>
      <SignInRequired message={t('signInToPost')}>
        <TermsQuestion userId={userId} />
      </SignInRequired>
    </Screen>
  );
}
