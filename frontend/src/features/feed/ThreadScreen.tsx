import { feedApi, type Post } from '@club/core/contract/feed';
import type { Page } from '@club/core/contract/fields';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useRead } from '@/api';
import type { ScreenProps } from '@/navigation';
import { column, DetailScreen, Loaded, Section, SPACE, useGoBack, usePullToRefresh, type Loadable } from '@/ui';
import { PostCard } from './PostCard';
import { Replies } from './Replies';
import { ReplyBox } from './ReplyBox';

/** Until the server answers, the feed's copy stands in. So a thread opens at once, and takes a reply offline. */
function usePost(id: string): Loadable<Post> {
  const { data, error, refetch } = useRead(feedApi.post, { params: { id } });
  const queries = useQueryClient();
  const inFeed = (): Post | undefined =>
    queries
      .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: [feedApi.feed.path, 'pages'] })
      .flatMap(([, feed]) => feed?.pages.flatMap((page) => page.items) ?? [])
      .find((post) => post.id === id);
  return { data: data ?? inFeed(), error, refetch };
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  // A notice's address also names its reply.
  const { id, reply }: { id: string; reply?: string } = route.params;
  const query = usePost(id);
  const goBack = useGoBack();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sought = useRef<View>(null);
  /** What to bring into view as soon as it is on the page. */
  const goal = useRef<'sought' | 'end' | null>('sought');

  function follow(): void {
    if (goal.current === 'end') scroller.current?.scrollToEnd();
    else if (goal.current && sought.current && content.current)
      sought.current.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - SPACE.xxl }));
    else return;
    goal.current = null;
  }

  const footer = query.data && (
    <ReplyBox key={id} postId={id} label="Write a reply" onSend={() => (goal.current = 'end')} />
  );
  return (
    <DetailScreen narrow scroll={false} title="Thread" footer={footer}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...usePullToRefresh()} />}
        onContentSizeChange={follow}
      >
        <View ref={content} style={styles.content}>
          <Loaded query={query}>
            {(post) => (
              <>
                <PostCard key={id} whole post={post} onDeleted={goBack} />
                <Section title="Replies">
                  <Replies
                    post={post}
                    sought={{ id: reply, ref: sought }}
                    empty="No replies yet. Write the first one below."
                  />
                </Section>
              </>
            )}
          </Loaded>
        </View>
      </ScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ content: { ...column(true), gap: SPACE.m, paddingBottom: SPACE.xl } });
