import { Badge, Card, Text } from '@shared/components';
import { useFormat } from '@shared/format';
import { isolate } from '@shared/translations';
import { View } from 'react-native';
import { useT } from './translations';

const PREVIEW_LINES = 3;
const STATUS_TONES = { open: 'primary', answered: 'success', closed: 'violet', pending: 'warning', rejected: 'danger' };

export const joinFacts = (facts) => facts.filter(Boolean).map(isolate).join(' · ');

/** Who wrote a post and when, and its state. An approved facility needs no badge. */
function Byline({ post }) {
  const t = useT();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="caption" bold tone="muted" numberOfLines={1} className="shrink">
        {post.authorName}
      </Text>
      <Text variant="caption" tone="muted" className="grow">
        {format.age(post.createdAt)}
      </Text>
      {post.status in STATUS_TONES && <Badge label={t(`status.${post.status}`)} tone={STATUS_TONES[post.status]} />}
      {post.hidden && <Badge label={t('status.hidden')} tone="danger" />}
    </View>
  );
}

/** A post of any section. With `onPress` it is a row of a list, and shows only the start of its text. */
export function PostCard({ post, detail, onPress, children }) {
  const title = post.title ?? post.name;
  const text = post.text ?? post.body ?? post.message;
  return (
    <Card onPress={onPress}>
      <Byline post={post} />
      {Boolean(title) && <Text variant="heading">{title}</Text>}
      {Boolean(text) && (
        <Text tone="heading" align="script" selectable={!onPress} numberOfLines={onPress && PREVIEW_LINES}>
          {text}
        </Text>
      )}
      {Boolean(detail) && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
      {children}
    </Card>
  );
}
