import type { FeedFilter, Post, Reply } from '@club/core/contract/feed';
import type { Page } from '@club/core/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../../http/access';
import { instantAndId, keysetPage, readCursor, type PageRequest } from '../../http/paging';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { sessionCards } from '../sessions';
import { inFeed } from './access';
import { moderates, nameOf, notHiddenFrom, writtenColumns } from './columns';

const FILTERS: Record<FeedFilter, RawBuilder<boolean>> = {
  all: sql`true`,
  posts: sql`p.type = 'post'`,
  questions: sql`p.type = 'question'`,
  opinions: sql`p.has_opinion`,
  pinned: sql`p.pinned and not p.hidden`,
  unanswered: sql`p.type = 'question' and not p.hidden and not p.answered`,
  reported: sql`exists (select from reports where post_id = p.id)`,
};

const firstOpinion = sql<Post['opinion']>`(
  select json_build_object('id', r.id, 'authorName', ${nameOf('r.authorId')}, 'text', r.text)
  from replies r where r.post_id = p.id and r.is_expert_opinion and not r.hidden order by r.created_at, r.id limit 1)`;

const announcement = sql<(NonNullable<Post['announcement']> & { clubName: string }) | null>`(
  select json_build_object('kind', a.kind, 'path', a.path, 'clubName', (select name from clubs where id = a.club_id),
    'lines', array(
      select json_build_object('place', l.place, 'text', l.text,
        'name', case when l.user_id is not null then ${nameOf('l.userId')} end)
      from announcement_lines l where l.post_id = a.post_id order by l.position))
  from announcements a where a.post_id = p.id)`;

const kudosOfMembers = sql`kudos k where k.post_id = p.id
  and (select true from current_members where club_id = p.club_id and user_id = k.user_id)`;

const reportedReplies = sql<number>`(select count(distinct reply_id) from reports where post_id = p.id)`;

type Source = Pick<Services, 'db' | 'clock'>;

/** The newest posts of the viewer's club that meet a condition on `p`. */
async function findPosts(
  { db, clock }: Source,
  viewer: Member,
  condition: RawBuilder<boolean>,
  limit = 1,
): Promise<Post[]> {
  const page = db
    .selectFrom('posts as p')
    .selectAll()
    .where('p.clubId', '=', viewer.clubId)
    .where(condition)
    .orderBy('p.createdAt', 'desc')
    .orderBy('p.id', 'desc')
    .limit(limit);
  const rows = await db
    .selectFrom(page.as('p'))
    .select(['id', 'clubId', 'type', 'text', 'sessionId', 'hidden', 'pinned', 'createdAt', 'editedAt'])
    .select(writtenColumns(viewer, 'p'))
    .select([
      sql<number>`(select count(*) from replies r where r.post_id = p.id and not r.hidden)`.as('replyCount'),
      sql<number>`(select count(*) from ${kudosOfMembers})`.as('kudosCount'),
      sql<boolean>`(select true from kudos where post_id = p.id and user_id = ${viewer.userId}) is not null`.as(
        'gaveKudos',
      ),
      (moderates(viewer) ? reportedReplies : sql<number | null>`null`).as('reportedReplies'),
      firstOpinion.as('opinion'),
      announcement.as('announcement'),
    ])
    .orderBy('p.createdAt', 'desc')
    .orderBy('p.id', 'desc')
    .execute();
  const sessionIds = rows.flatMap((row) => row.sessionId ?? []);
  const cards = await sessionCards(db, viewer.userId, sessionIds, clock.now());
  return rows.map((row) => ({
    ...row,
    authorName: row.announcement?.clubName ?? row.authorName,
    session: cards.get(row.sessionId ?? '') ?? null,
  }));
}

const seenBy = (viewer: Member): RawBuilder<boolean> => sql`${notHiddenFrom(viewer, 'p')} and ${inFeed}`;
const positionOf = ({ createdAt, id }: Post | Reply): string[] => [createdAt, id];

export async function listFeed(
  source: Source,
  viewer: Member,
  filter: FeedFilter,
  { cursor, limit }: PageRequest,
): Promise<Page<Post>> {
  const before = readCursor(instantAndId, cursor);
  const older = before ? sql`(p.created_at, p.id) < (${sql.join(before)})` : sql`true`;
  const posts = await findPosts(source, viewer, sql`${FILTERS[filter]} and ${older} and ${seenBy(viewer)}`, limit + 1);
  return keysetPage(posts, limit, positionOf);
}

/** For a caller whose access to the post has been checked. */
export const readPost = async (source: Source, viewer: Member, id: string): Promise<Post> =>
  found((await findPosts(source, viewer, sql`p.id = ${id}`))[0], 'post');

/** All legs of a multisport day have the one post. */
export async function findSessionPost(source: Source, viewer: Member, sessionId: string): Promise<Post | null> {
  const legIds = sql`array(
    select leg.id from sessions s join sessions leg on leg.id = s.id or leg.multisport_id = s.multisport_id
    where s.id = ${sessionId})`;
  return (await findPosts(source, viewer, sql`p.session_id = any(${legIds}) and ${seenBy(viewer)}`))[0] ?? null;
}

const selectReplies = (db: Db, viewer: Member) =>
  db
    .selectFrom('replies as r')
    .select(['id', 'postId', 'text', 'isExpertOpinion', 'hidden', 'createdAt', 'editedAt'])
    .select(writtenColumns(viewer, 'r'));

export async function listReplies(
  db: Db,
  viewer: Member,
  postId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Reply>> {
  const after = readCursor(instantAndId, cursor);
  const replies = await selectReplies(db, viewer)
    .where('postId', '=', postId)
    .where(notHiddenFrom(viewer, 'r'))
    .where(after ? sql<boolean>`(r.created_at, r.id) > (${sql.join(after)})` : sql<boolean>`true`)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return keysetPage(replies, limit, positionOf);
}

export const readReply = async (db: Db, viewer: Member, id: string): Promise<Reply> =>
  found(await selectReplies(db, viewer).where('id', '=', id).executeTakeFirst(), 'reply');
