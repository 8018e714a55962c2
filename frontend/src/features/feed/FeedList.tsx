import { feedApi, type Post } from '@club/core/contract/feed';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useClub } from '@/account';
import { useQueue } from '@/offline';
import { Button, counted, EmptyState, SPACE } from '@/ui';
import { PagedList, useItems } from '@/ui/PagedList';
import { useHeldArrivals } from './arrivals';
import { notYetListed } from './drafts';
import { useFeed, type Filter } from './filters';
import { PendingMessage } from './PendingMessage';
import { PostCard } from './PostCard';

/** Scrolled further than this, the user is reading and not watching the top. */
const READING_FROM_PX = 8;

function NextStep({ filter }: { filter: Filter['value'] }): ReactElement | null {
  const navigation = useNavigation();
  if (filter === 'all')
    return (
      <Button
        kind="solid"
        icon="cloud-upload-outline"
        label="Upload a session"
        onPress={() => navigation.navigate('Upload')}
      />
    );
  if (filter === 'unanswered' || filter === 'reported') return null;
  const type = filter === 'posts' ? 'post' : 'question';
  return (
    <Button
      kind="solid"
      label={type === 'post' ? 'Write a post' : 'Ask a question'}
      onPress={() => navigation.navigate('Compose', { type })}
    />
  );
}

export function FeedList({ filter, header }: { filter: Filter; header?: ReactNode }): ReactElement {
  const query = useFeed(filter.value);
  const queue = useQueue(feedApi.createPost);
  const list = useRef<FlatList<Post>>(null);
  const [reading, setReading] = useState(false);
  const fresh = useItems(query);
  const { items, held } = useHeldArrivals(fresh, reading);
  const pending = notYetListed(queue.pending, useClub().id, fresh);

  function showNewest(): void {
    setReading(false);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const above = (
    <>
      {header}
      {pending.map((write) => (
        <View key={write.id} style={styles.pending}>
          <PendingMessage noun="Post" write={write} queue={queue} />
        </View>
      ))}
    </>
  );
  const empty = pending.length === 0 && (
    <EmptyState {...filter.empty}>
      <NextStep filter={filter.value} />
    </EmptyState>
  );
  return (
    <View style={styles.fill}>
      <PagedList
        ref={list}
        {...{ query, items, empty }}
        header={above}
        maintainVisibleContentPosition={reading ? { minIndexForVisible: 0 } : undefined}
        onScroll={({ nativeEvent }) => setReading(nativeEvent.contentOffset.y > READING_FROM_PX)}
      >
        {(post) => <PostCard post={post} />}
      </PagedList>
      {held > 0 && (
        <View style={styles.arrivals}>
          <Button kind="solid" icon="arrow-up" label={counted(held, 'new post')} onPress={showNewest} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pending: { paddingBottom: SPACE.m },
  arrivals: { position: 'absolute', top: SPACE.s, alignSelf: 'center' },
});
