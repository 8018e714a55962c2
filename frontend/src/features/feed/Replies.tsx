import { feedApi, type Post, type Reply } from '@club/core/contract/feed';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useReadAll } from '@/api';
import { useQueue } from '@/offline';
import { Badge, Card, HUES, Loaded, Row, Stack, Text } from '@/ui';
import { Byline } from './Byline';
import { notYetListed } from './drafts';
import { MessageMenu } from './MessageMenu';
import { PendingMessage } from './PendingMessage';
import { PhotoGrid } from './PhotoGrid';
import { ReportsNote } from './ReportsNote';

function ReplyCard({ reply, clubId }: { reply: Reply; clubId: string }): ReactElement {
  const { text, isExpertOpinion, hidden, reports } = reply;
  return (
    <Card style={isExpertOpinion && { borderColor: HUES.green }}>
      <Byline {...reply}>
        <MessageMenu message={reply} clubId={clubId} />
      </Byline>
      {(isExpertOpinion || hidden) && (
        <Row wrap gap="s">
          {isExpertOpinion && <Badge hue="green" icon="ribbon-outline" label="Expert opinion" />}
          {hidden && <Badge hue="amber" icon="eye-off-outline" label="Hidden" />}
        </Row>
      )}
      {text !== '' && <Text selectable>{text}</Text>}
      <PhotoGrid small photos={reply.photoKeys} />
      {reports?.length ? <ReportsNote message={reply} reports={reports} /> : null}
    </Card>
  );
}

interface RepliesProps {
  post: Post;
  empty: string;
  /** A reply that the screen wants to scroll to. */
  sought?: { id?: string; ref: Ref<View> };
}

/** A post's replies, oldest first, and below them the user's own that are still to be sent. */
export function Replies({ post, empty, sought }: RepliesProps): ReactElement {
  const query = useReadAll(feedApi.replies, { params: { id: post.id }, query: {} });
  const queue = useQueue(feedApi.createReply);
  const pending = notYetListed(queue.pending, post.id, query.data ?? []);
  return (
    <Stack>
      <Loaded query={query}>
        {(replies) =>
          replies.length + pending.length === 0 ? (
            <Text tone="muted">{empty}</Text>
          ) : (
            replies.map((reply) => (
              <View key={reply.id} ref={reply.id === sought?.id ? sought.ref : undefined}>
                <ReplyCard reply={reply} clubId={post.clubId} />
              </View>
            ))
          )
        }
      </Loaded>
      {pending.map((write) => (
        <PendingMessage key={write.id} noun="Reply" write={write} queue={queue} />
      ))}
    </Stack>
  );
}
