import { mdiFlagOutline } from '@mdi/js';
import { usePagedQuery } from '@shared/api';
import { Button, PagedList, RoleRequired, Screen } from '@shared/components';
import { useState } from 'react';
import { View } from 'react-native';
import { FilterChips } from './FilterChips';
import { Photo } from './photos/Photo';
import { hidingAction } from './PostActions';
import { joinFacts, PostCard } from './PostCard';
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
    <PostCard post={post} detail={joinFacts(facts)}>
      {post.photoUrls?.map((url) => (
        <Photo key={url} url={url} />
      ))}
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
    <PagedList
      query={usePagedQuery('/staff/posts', { state })}
      header={<FilterChips options={states} value={state} onChange={setState} />}
      empty={{ icon: mdiFlagOutline, title: t('nothingToReview') }}
      renderItem={(post) => <FlaggedPost post={post} />}
    />
  );
}

export function FlaggedPostsScreen() {
  const t = useT();
  return (
    <Screen title={t('flagged.title')} scroll={false}>
      <RoleRequired role="moderator">
        <FlaggedPosts />
      </RoleRequired>
    </Screen>
  );
}
