import { Badge, Card, goBack, Text, View } from '@shared/components';
import { useFormat } from '@shared/format';
import { useSession } from '@shared/session';
import { useUiLanguage } from '@shared/settings';
import { joined } from '@shared/translations';
import { Photo } from './photos/Photo';
import { OwnerButtons, ReaderMenu } from './PostActions';
import { useT } from './translations';

const PREVIEW_LINES = 3;
const STATUS_TONES = { open: 'primary', answered: 'success', closed: 'violet', pending: 'warning', rejected: 'danger' };

function Byline({ post }) {
  const format = useFormat();
  return (
    <View className="flex-row gap-2">
      <Text variant="caption" bold tone="muted" numberOfLines={1} className="shrink">
        {post.authorName}
      </Text>
      <Text variant="caption" tone="muted" className="shrink-0">
        {format.age(post.createdAt)}
      </Text>
    </View>
  );
}

/** An approved facility needs no badge. */
function Status({ post }) {
  const t = useT();
  if (post.hidden) return <Badge label={t('status.hidden')} tone="danger" />;
  return post.status in STATUS_TONES && <Badge label={t(`status.${post.status}`)} tone={STATUS_TONES[post.status]} />;
}

/**
 * A post of any section. With `onPress` it is a row of a list, and shows only the start of its text. With `editPath`,
 * the address of its form, it offers what the reader may do to it; `fillsScreen` leaves the screen when the post goes.
 */
export function PostCard({ post, facts = [], onPress, editPath, fillsScreen = false, children }) {
  const own = useSession((session) => session.user?.id === post.userId);
  const title = post.title ?? post.name;
  const text = post.text ?? post.body ?? post.message;
  const detail = joined(facts, useUiLanguage());
  const leave = fillsScreen ? goBack : undefined;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          {Boolean(title) && <Text variant="heading">{title}</Text>}
          <Byline post={post} />
        </View>
        <Status post={post} />
        {editPath && !own && <ReaderMenu post={post} leave={leave} />}
      </View>
      {Boolean(text) && (
        <Text tone="heading" align="script" selectable={!onPress} numberOfLines={onPress && PREVIEW_LINES}>
          {text}
        </Text>
      )}
      {Boolean(detail) && (
        <Text variant="caption" tone="primary">
          {detail}
        </Text>
      )}
      {!onPress && post.photoUrls?.map((url) => <Photo key={url} url={url} />)}
      {children}
      {editPath && own && <OwnerButtons post={post} editPath={editPath} leave={leave} />}
    </Card>
  );
}
