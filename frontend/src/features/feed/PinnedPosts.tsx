import type { Post } from '@club/core/contract/feed';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, counted, dotted, IconTile, ListRow, SPACE } from '@/ui';
import { useItems } from '@/ui/PagedList';
import { useFeed } from './filters';

const headlineOf = ({ text, session }: Post): string => text.split('\n')[0] || session?.title || 'Photos';

export function PinnedPosts(): ReactElement | null {
  const navigation = useNavigation();
  const posts = useItems(useFeed('pinned'));
  if (posts.length === 0) return null;
  return (
    <Card style={{ marginBottom: SPACE.m }}>
      {posts.map((post) => (
        <ListRow
          key={post.id}
          leading={<IconTile icon="pin-outline" size={40} />}
          title={headlineOf(post)}
          meta={dotted('Pinned', post.authorName, post.replyCount > 0 && counted(post.replyCount, 'reply', 'replies'))}
          onPress={() => navigation.navigate('Thread', { id: post.id })}
        />
      ))}
    </Card>
  );
}
