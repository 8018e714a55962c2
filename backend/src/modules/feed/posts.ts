import type { NewPost, Post, PostChanges } from '@club/core/contract/feed';
import type { Member } from '../../http/access';
import { createOnce } from '../../http/create-once';
import { announce } from '../../infra/bus';
import type { Services } from '../../services';
import { requireRight, type Target } from './access';
import { applyChange } from './changes';
import { attachPhotos } from './photos';
import { readPost } from './queries';

export function createPost({ db, clock }: Services, author: Member, { photoKeys, ...post }: NewPost): Promise<Post> {
  const { clubId, userId } = author;
  return db.transaction().execute(async (tx) => {
    const { id, created } = await createOnce(tx, 'posts', 'authorId', {
      ...post,
      clubId,
      authorId: userId,
      createdAt: clock.now(),
    });
    if (created) {
      await attachPhotos(tx, userId, { postId: id, replyId: null }, photoKeys);
      await announce(tx, { type: 'post.created', clubId, id });
    }
    return readPost({ db: tx, clock }, author, id);
  });
}

export function updatePost(services: Services, target: Target, changes: PostChanges): Promise<Post> {
  const { pinned } = changes;
  const { member, post } = target;
  if (pinned !== undefined) requireRight(target, 'highlight');
  return applyChange(services, target, {
    changes,
    read: (db) => readPost({ ...services, db }, member, post.id),
    async finish(tx) {
      if (pinned !== undefined) await tx.updateTable('posts').set({ pinned }).where('id', '=', post.id).execute();
    },
  });
}
