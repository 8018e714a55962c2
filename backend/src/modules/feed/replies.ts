import type { NewReply, Reply, ReplyChanges } from '@club/core/contract/feed';
import { createOnce, idTaken } from '../../http/create-once';
import { announce } from '../../infra/bus';
import type { Services } from '../../services';
import { requoteNotices, withdrawNotices } from '../inbox';
import { requireRight, type Target } from './access';
import { applyChange } from './changes';
import { excerpt, pathOf, tellOfOpinion, tellOfReply } from './notices';
import { attachPhotos } from './photos';
import { readReply } from './queries';
import { lockThread, summariseThreads } from './thread-state';

export function createReply(
  { db, clock }: Services,
  target: Target,
  { photoKeys, ...written }: NewReply,
): Promise<Reply> {
  const { member, post } = target;
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    await lockThread(tx, post.id);
    const row = { ...written, postId: post.id, authorId: member.userId, createdAt: now };
    const { id, created } = await createOnce(tx, 'replies', 'authorId', row);
    if (created) await attachPhotos(tx, member.userId, { postId: post.id, replyId: id }, photoKeys);
    const reply = await readReply(tx, member, id);
    if (reply.postId !== post.id) throw idTaken();
    if (!created) return reply;
    await summariseThreads(tx, [post.id]);
    await tellOfReply(tx, now, target, reply);
    if (!post.hidden) await announce(tx, { type: 'reply.created', clubId: member.clubId, id });
    return reply;
  });
}

export function updateReply(services: Services, target: Target, changes: ReplyChanges): Promise<Reply> {
  const { member, post } = target;
  const id = target.replyId!;
  if (changes.isExpertOpinion !== undefined) requireRight(target, 'highlight');
  return applyChange(services, target, {
    changes,
    read: (db) => readReply(db, member, id),
    async finish(tx, before, edited) {
      if (edited) await requoteNotices(tx, pathOf(target), excerpt(changes.text ?? before.text));
      // A mark vouches for the words that the coach read, so it does not outlast them.
      const isExpertOpinion = changes.isExpertOpinion ?? (before.isExpertOpinion && !edited);
      if (isExpertOpinion === before.isExpertOpinion) return;
      await tx.updateTable('replies').set({ isExpertOpinion }).where('id', '=', id).execute();
      await withdrawNotices(tx, pathOf(target), 'opinion');
      const reply = await readReply(tx, member, id);
      if (reply.hidden || post.hidden) return;
      if (isExpertOpinion) await tellOfOpinion(tx, services.clock.now(), target, reply);
      await announce(tx, { type: 'reply.opinion', clubId: member.clubId, id });
    },
  });
}
