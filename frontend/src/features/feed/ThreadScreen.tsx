import { feedApi } from '@club/core/contract/feed';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useRead } from '@/api';
import type { ScreenProps } from '@/navigation';
import { column, DetailScreen, Loaded, Section, SPACE, useGoBack, usePullToRefresh } from '@/ui';
import { PostCard } from './PostCard';
import { Replies } from './Replies';
import { ReplyBox } from './ReplyBox';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { id } = route.params;
  const query = useRead(feedApi.post, { params: { id } });
  const goBack = useGoBack();
  const scroller = useRef<ScrollView>(null);
  /** Set when the user has replied, until the reply has been brought into view. */
  const following = useRef(false);
  function follow(): void {
    if (following.current) scroller.current?.scrollToEnd();
    following.current = false;
  }
  const footer = query.data && (
    <ReplyBox key={id} postId={id} label="Write a reply" onSend={() => (following.current = true)} />
  );
  return (
    <DetailScreen narrow scroll={false} title="Thread" footer={footer}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...usePullToRefresh()} />}
        onContentSizeChange={follow}
        contentContainerStyle={styles.content}
      >
        <Loaded query={query}>
          {(post) => (
            <>
              <PostCard whole post={post} onDeleted={goBack} />
              <Section title="Replies">
                <Replies post={post} empty="No replies yet. Write the first one below." />
              </Section>
            </>
          )}
        </Loaded>
      </ScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ content: { ...column(true), gap: SPACE.m, paddingBottom: SPACE.xl } });
