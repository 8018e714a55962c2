import type { Page } from '@club/core/contract/fields';
import type { ReceivedNotice } from '@club/core/contract/inbox';
import { sql } from 'kysely';
import { instantAndId, keysetPage, readCursor, type PageRequest } from '../../http/paging';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';

/** Someone who is out of a club still learns of that, but of nothing else in it. A deleted user's name is not shown. */
export const shownNotices = (db: Db) =>
  db
    .selectFrom('notices as n')
    .innerJoin('clubs as c', 'c.id', 'n.clubId')
    .where(
      sql<boolean>`(n.kind = 'member'
        or (select true from current_members where club_id = n.club_id and user_id = n.user_id))
        and (select deletion_requested_at from users where id = n.actor_id) is null`,
    );

export async function listNotices(
  db: Db,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<ReceivedNotice>> {
  const before = readCursor(instantAndId, cursor);
  const rows = await shownNotices(db)
    .selectAll('n')
    .select('c.name as clubName')
    .where('n.userId', '=', userId)
    .$if(before !== undefined, (all) => all.where(sql<boolean>`(n.created_at, n.id) < (${sql.join(before!)})`))
    .orderBy('n.createdAt', 'desc')
    .orderBy('n.id', 'desc')
    .limit(limit + 1)
    .execute();
  return keysetPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export const countUnread = (db: Db, userId: string): Promise<{ count: number }> =>
  shownNotices(db)
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('n.userId', '=', userId)
    .where('n.readAt', 'is', null)
    .executeTakeFirstOrThrow();

/** Marks one of a user's notices, or all of them. */
export async function markRead({ db, clock }: Services, userId: string, id?: string): Promise<void> {
  const unread = db
    .updateTable('notices')
    .set({ readAt: clock.now() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (id ? unread.where('id', '=', id) : unread).execute();
}
