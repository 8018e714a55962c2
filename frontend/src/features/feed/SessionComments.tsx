import { feedApi } from '@club/core/contract/feed';
import type { ReactElement } from 'react';
import { useClub } from '@/account';
import { useRead } from '@/api';
import { Badge, Loaded, Row, Section, Text } from '@/ui';
import { KudosButton, KudosGivers } from './Kudos';
import { PhotoGrid } from './PhotoGrid';
import { Replies } from './Replies';
import { ReplyBox } from './ReplyBox';

/** The thread of the session's feed card in the active club. */
export function SessionComments({ sessionId }: { sessionId: string }): ReactElement {
  const club = useClub();
  const query = useRead(feedApi.sessionPost, { params: { id: club.id }, query: { sessionId } });
  const shown = query.data?.post;
  return (
    <Section title="Comments" action={shown && <KudosButton key={shown.id} post={shown} />}>
      <Loaded query={query}>
        {({ post }) =>
          post ? (
            <>
              {post.hidden && (
                <Row>
                  <Badge hue="amber" icon="eye-off-outline" label="Hidden" />
                </Row>
              )}
              {post.text !== '' && <Text selectable>{`${post.authorName}: ${post.text}`}</Text>}
              <PhotoGrid small photos={post.photoKeys} />
              <KudosGivers post={post} />
              <Replies post={post} empty={`No comments yet. Everyone in ${club.name} sees what you write here.`} />
              <ReplyBox key={post.id} postId={post.id} label="Write a comment" />
            </>
          ) : (
            <Text tone="muted">This session is not in the feed of {club.name}, so it takes no comments.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
