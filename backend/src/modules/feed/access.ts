import { rightsOver, type PostType, type Rights } from '@club/core/club/posts';
import { sql } from 'kysely';
import { findMember, requireRank, type Access, type Member } from '../../http/access';
import { forbidden, found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';

/**
 * Whether the post `p` is in its club's feed: a session's is while a current member shares it there. As a scalar
 * subquery it is looked up for each row of a page, where `exists` would have the planner read all of a club's shares.
 */
export const inFeed = sql<boolean>`(p.type <> 'sessionShare' or coalesce((
  select true from session_shares s join current_members m on m.club_id = s.club_id and m.user_id = p.author_id
  where s.session_id = p.session_id and s.club_id = p.club_id), false))`;

/** A post or a reply, and the member who is acting on it. */
export interface Target {
  member: Member;
  rights: Rights;
  post: { id: string; authorId: string | null; type: PostType; hidden: boolean };
  replyId: string | null;
}

const REFUSALS: Record<keyof Rights, string> = {
  edit: 'Only its author can edit this',
  remove: 'Only its author can delete this. A session leaves the feed when it is made private or deleted.',
  report: 'You wrote this yourself, so edit or delete it',
  moderate: 'Only admins can do this',
  highlight: 'Only coaches and admins can do this',
};

export function requireRight({ rights }: Target, right: keyof Rights): void {
  if (!rights[right]) throw forbidden(REFUSALS[right]);
}

const HIDDEN = 'An admin has hidden this';

export async function reachPost(db: Db, userId: string, id: string): Promise<Target> {
  const row = await db
    .selectFrom('posts as p')
    .select(['id', 'clubId', 'authorId', 'type', 'hidden', inFeed.as('inFeed')])
    .where('id', '=', id)
    .executeTakeFirst();
  const post = found(row, 'post');
  const member = requireRank(await findMember(db, post.clubId, userId), 'member');
  const rights = rightsOver(post, member);
  if (!post.inFeed) throw forbidden('This session is no longer shared with the club');
  if (post.hidden && !rights.moderate) throw forbidden(HIDDEN);
  return { member, rights, post, replyId: null };
}

export async function reachReply(db: Db, userId: string, id: string): Promise<Target> {
  const reply = found(await db.selectFrom('replies').selectAll().where('id', '=', id).executeTakeFirst(), 'reply');
  const { member, post } = await reachPost(db, userId, reply.postId);
  const rights = rightsOver(reply, member);
  if (reply.hidden && !rights.moderate) throw forbidden(HIDDEN);
  return { member, rights, post, replyId: reply.id };
}

const WHO = { see: 'club member', remove: 'its author', report: 'club member, not its author', moderate: 'club admin' };

const accessBy =
  (reach: typeof reachPost) =>
  (right: keyof typeof WHO): Access<{ id: string }, Target> => ({
    who: WHO[right],
    async check(db, caller, { id }) {
      const target = await reach(db, caller.id, id);
      if (right !== 'see') requireRight(target, right);
      return target;
    },
  });

/** `:id` is a post, or a reply, that the caller sees and has the right over. */
export const onPost = accessBy(reachPost);
export const onReply = accessBy(reachReply);
