import type { Reply } from '@club/core/contract/feed';
import type { Db } from '../../infra/database/database';
import { notify } from '../inbox';
import type { Target } from './access';

/** A reply's path starts with its post's, so that withdrawing a post's notices covers the whole thread. */
export const pathOf = ({ post, replyId }: Target): string => `/threads/${post.id}${replyId ? `?reply=${replyId}` : ''}`;

const QUOTED_CHARACTERS = 140;

export function excerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length === 0) return 'A photo';
  return characters.slice(0, QUOTED_CHARACTERS).join('') + (characters.length > QUOTED_CHARACTERS ? '…' : '');
}

/** Those of the users who are in the club and may see the thread. */
async function readersAmong(tx: Db, { member, post }: Target, userIds: (string | null)[]): Promise<string[]> {
  const members = await tx
    .selectFrom('currentMembers')
    .select(['userId', 'role'])
    .where('clubId', '=', member.clubId)
    .where((row) => row('userId', '=', row.fn.any(row.val(userIds))))
    .execute();
  return members.filter(({ role }) => !post.hidden || role === 'admin').map(({ userId }) => userId);
}

const noticeOf = (target: Target, reply: Reply) => ({
  clubId: target.member.clubId,
  actorId: reply.authorId,
  body: excerpt(reply.text),
  path: pathOf({ ...target, replyId: reply.id }),
});

const REPLIED = {
  post: 'replied to your post',
  question: 'answered your question',
  sessionShare: 'commented on your session',
};

/** Tells the post's author, and everyone who replied before. */
export async function tellOfReply(tx: Db, now: Date, target: Target, reply: Reply): Promise<void> {
  const { post, member } = target;
  const earlier = await tx.selectFrom('replies').select('authorId').distinct().where('postId', '=', post.id).execute();
  const readers = await readersAmong(tx, target, [post.authorId, ...earlier.map((row) => row.authorId)]);
  await notify(tx, now, {
    ...noticeOf(target, reply),
    userIds: readers.filter((userId) => userId === post.authorId),
    kind: post.type === 'sessionShare' && member.coaches ? 'feedback' : 'reply',
    title: `${reply.authorName} ${REPLIED[post.type]}`,
  });
  await notify(tx, now, {
    ...noticeOf(target, reply),
    userIds: readers.filter((userId) => userId !== post.authorId),
    kind: 'reply',
    title: `${reply.authorName} also replied`,
  });
}

/** Tells the post's author and the reply's, unless they set the mark themselves. */
export async function tellOfOpinion(tx: Db, now: Date, target: Target, reply: Reply): Promise<void> {
  const { post, member } = target;
  const readers = await readersAmong(tx, target, [post.authorId, reply.authorId]);
  for (const userId of readers.filter((each) => each !== member.userId && reply.authorId !== null)) {
    const own = userId === reply.authorId;
    await notify(tx, now, {
      ...noticeOf(target, reply),
      ...(own && { actorId: null }),
      userIds: [userId],
      kind: 'opinion',
      title: own ? 'Your reply is now an expert opinion' : `Expert opinion from ${reply.authorName}`,
    });
  }
}
