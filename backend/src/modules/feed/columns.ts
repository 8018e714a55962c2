import { DELETED_USER } from '@club/core/club/posts';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../../http/access';

const liveUser = (idColumn: string): RawBuilder<unknown> =>
  sql`users where id = ${sql.ref(idColumn)} and deletion_requested_at is null`;

/** From the moment that an account asks to be deleted, nothing names it. */
export const nameOf = (idColumn: string): RawBuilder<string> =>
  sql`coalesce((select coalesce(name, 'New member') from ${liveUser(idColumn)}), ${sql.lit(DELETED_USER)})`;

export const moderates = (viewer: Member): boolean => viewer.role === 'admin';

/** Whether the viewer sees the post `p` or the reply `r`, as far as hiding goes. */
export const notHiddenFrom = (viewer: Member, row: 'p' | 'r'): RawBuilder<boolean> =>
  moderates(viewer) ? sql`true` : sql`not ${sql.ref(`${row}.hidden`)}`;

/** What posts and replies have in common, for the post `p` or the reply `r`. */
export function writtenColumns(viewer: Member, row: 'p' | 'r') {
  const own = row === 'p' ? sql`post_id = p.id and reply_id is null` : sql`post_id = r.post_id and reply_id = r.id`;
  const reports = moderates(viewer) ? sql`array(select reason from reports where ${own} order by reason)` : sql`null`;
  return [
    sql<string | null>`(select id from ${liveUser(`${row}.authorId`)})`.as('authorId'),
    nameOf(`${row}.authorId`).as('authorName'),
    sql<string[]>`array(select photo_key from post_photos where ${own} order by position)`.as('photoKeys'),
    sql<string[] | null>`${reports}`.as('reports'),
  ] as const;
}
