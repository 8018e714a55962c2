import type { Post } from '@club/core/contract/feed';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, counted, Icon, IconTile, RADIUS, Row, SPACE, Text, tint, Touchable } from '@/ui';
import { ANNOUNCEMENT_LOOK, AnnouncementBody } from './AnnouncementBody';
import { Byline } from './Byline';
import { Counter, KudosButton, KudosGivers } from './Kudos';
import { MessageMenu } from './MessageMenu';
import { PhotoGrid } from './PhotoGrid';
import { ReportsNote } from './ReportsNote';
import { SessionFigures } from './SessionFigures';

const LINES_IN_FEED = 8;

function Marks({ post: { type, pinned, hidden, reportedReplies } }: { post: Post }): ReactElement | null {
  if (type !== 'question' && !pinned && !hidden && !reportedReplies) return null;
  return (
    <Row wrap gap="s">
      {type === 'question' && <Badge hue="violet" icon="help-circle-outline" label="Question" />}
      {pinned && <Badge hue="blue" icon="pin-outline" label="Pinned" />}
      {hidden && <Badge hue="amber" icon="eye-off-outline" label="Hidden" />}
      {reportedReplies ? (
        <Badge hue="red" icon="flag-outline" label={`${counted(reportedReplies, 'reply', 'replies')} reported`} />
      ) : null}
    </Row>
  );
}

function OpinionPreview({
  opinion,
  onPress,
}: {
  opinion: NonNullable<Post['opinion']>;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.opinion}>
      <Row gap="xs">
        <Icon name="ribbon-outline" tone="green" size={16} />
        <Text variant="label" tone="green">
          Expert opinion · {opinion.authorName}
        </Text>
      </Row>
      <Text numberOfLines={3}>{opinion.text}</Text>
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  /** At the head of its thread, where nothing is cut short. */
  whole?: boolean;
  onDeleted?: () => void;
}

export const PostCard = memo(function PostCard({ post, whole, onDeleted }: PostCardProps): ReactElement {
  const { id, text, session, announcement, opinion, replyCount, reports } = post;
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('Thread', { id });
  const emblem = announcement && <IconTile icon={ANNOUNCEMENT_LOOK[announcement.kind].icon} hue="amber" size={40} />;
  const replies = replyCount > 0 ? counted(replyCount, 'reply', 'replies') : 'Reply';
  const words = whole ? (
    <Text selectable>{text}</Text>
  ) : (
    <Touchable onPress={open} style={styles.words}>
      <Text numberOfLines={LINES_IN_FEED}>{text}</Text>
    </Touchable>
  );
  return (
    <Card style={styles.card}>
      <Byline {...post} leading={emblem}>
        <MessageMenu message={post} clubId={post.clubId} onDeleted={onDeleted} />
      </Byline>
      <Marks post={post} />
      {announcement ? (
        <AnnouncementBody title={text} announcement={announcement} mostLines={whole ? undefined : LINES_IN_FEED} />
      ) : (
        text !== '' && words
      )}
      {!text && !session && post.photoKeys.length === 0 && (
        <Text tone="muted">This post was removed with its author’s account.</Text>
      )}
      {session && <SessionFigures session={session} />}
      <PhotoGrid photos={post.photoKeys} />
      {opinion && !whole && <OpinionPreview opinion={opinion} onPress={open} />}
      {reports?.length ? <ReportsNote message={post} reports={reports} /> : null}
      {whole && <KudosGivers post={post} />}
      <Row wrap style={styles.foot}>
        <KudosButton post={post} />
        {!whole && <Counter icon="chatbubble-outline" text={replies} onPress={open} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  // One line of text is then a 44 px target without taking more room.
  words: { paddingVertical: SPACE.m, marginVertical: -SPACE.m },
  opinion: { gap: SPACE.xs, padding: SPACE.m, borderRadius: RADIUS.control, backgroundColor: tint('green') },
  foot: { marginTop: -SPACE.s },
});
