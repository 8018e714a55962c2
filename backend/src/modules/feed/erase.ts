import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import { summariseThreads } from './thread-state';

/**
 * Removes all that a user wrote. A post that others replied to stays as an empty shell, so that their replies do.
 * Call it before the user's sessions are deleted, which would take their threads along. Photos go with the media rows.
 */
export async function eraseAuthorship(tx: Db, userId: string): Promise<void> {
  const replies = await tx.deleteFrom('replies').where('authorId', '=', userId).returning('postId').execute();
  await summariseThreads(
    tx,
    replies.map((reply) => reply.postId),
  );
  await sql`
    delete from posts p where author_id = ${userId} and not exists (select from replies where post_id = p.id)
  `.execute(tx);
  // Comments on a session that was no longer shared must not come back into view.
  await sql`
    update posts p set
      author_id = null, text = '', session_id = null, pinned = false, edited_at = null,
      type = case type when 'sessionShare' then 'post' else type end,
      hidden = hidden or (type = 'sessionShare' and not exists (
        select from session_shares s join memberships m using (club_id)
        where s.session_id = p.session_id and s.club_id = p.club_id and m.user_id = p.author_id and m.status = 'active'))
    where author_id = ${userId}
  `.execute(tx);
}
