import { mdiFlagOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, FilterChips, ModeratorScreen, PagedList, View } from '@shared/components';
import { useState } from 'react';
import { hidingAction } from './PostActions';
import { PostCard } from './PostCard';
import { usePostChange } from './posts';
import { useT } from './translations';

function FlaggedPost({ post }) {
  const t = useT();
  const { change, busy } = usePostChange();
  const reports = post.reportCount > 0 && t('reports', { count: post.reportCount });
  const facts = [t(`section.${post.section}`), reports, post.city, post.phone ?? post.contact];
  const decision = (hidden, variant) => {
    const action = hidingAction(t, post, hidden);
    const title = hidden || post.hidden ? action.label : t('keep');
    return <Button title={title} variant={variant} disabled={busy} className="flex-1" onPress={() => change(action)} />;
  };
  return (
    <PostCard post={post} facts={facts}>
      <View className="flex-row gap-2">
        {decision(false, 'secondary')}
        {!post.hidden && decision(true, 'danger')}
      </View>
    </PostCard>
  );
}

function FlaggedPosts() {
  const t = useT();
  const [state, setState] = useState('reported');
  const states = ['reported', 'hidden'].map((value) => ({ value, label: t(`flagged.${value}`) }));
  return (
    <>
      <FilterChips options={states} value={state} onChange={setState} />
      <PagedList
        query={usePagedQuery('/staff/posts', { state })}
        empty={{ icon: mdiFlagOutline, title: t('nothingToReview') }}
        renderItem={(post) => <FlaggedPost post={post} />}
      />
    </>
  );
}

export function FlaggedPostsScreen() {
  const t = useT();
  return (
    <ModeratorScreen title={t('flagged.title')} scroll={false}>
      <FlaggedPosts />
    </ModeratorScreen>
  );
}
