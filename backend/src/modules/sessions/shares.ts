import { randomUUID } from 'node:crypto';
import { forbidden } from '../../http/refusal';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';
import { postedAt, type SessionRecord } from './rows';

type Leg = Pick<SessionRecord, 'id' | 'userId' | 'sport' | 'startAt'>;

export async function clubIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('currentMembers').select('clubId').where('userId', '=', userId).execute();
  return rows.map((row) => row.clubId);
}

export function requireOwnClubs(own: string[], chosen: string[]): string[] {
  const clubIds = [...new Set(chosen.map((id) => id.toLowerCase()))];
  if (clubIds.some((id) => !own.includes(id))) throw forbidden('You can share a session only with your own clubs');
  return clubIds;
}

export async function sharedClubIds(db: Db, sessionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('sessionShares as share')
    .innerJoin('sessions', 'sessions.id', 'share.sessionId')
    .innerJoin('currentMembers as member', (join) =>
      join.onRef('member.clubId', '=', 'share.clubId').onRef('member.userId', '=', 'sessions.userId'),
    )
    .select('share.clubId')
    .where('sessionId', '=', sessionId)
    .execute();
  return rows.map((row) => row.clubId);
}

export const announceChange = (tx: Db, clubIds: string[]): Promise<void> =>
  announce(tx, ...clubIds.map((clubId) => ({ type: 'sessions.changed' as const, clubId })));

/** The leg that holds the day's post. */
export const leadOf = (legs: Leg[]): Leg | undefined => legs.find((leg) => leg.sport !== 'transition') ?? legs[0];

/** Shares the legs, and gives their day its one post in each club where no shared leg of the day has it yet. */
export async function share(tx: Db, now: Date, legs: Leg[], clubIds: string[], day = legs): Promise<void> {
  const lead = leadOf(legs);
  if (!lead || clubIds.length === 0) return;
  await tx
    .insertInto('sessionShares')
    .values(legs.flatMap((leg) => clubIds.map((clubId) => ({ sessionId: leg.id, clubId }))))
    .onConflict((clash) => clash.doNothing())
    .execute();
  const existing = await tx
    .selectFrom('posts')
    .innerJoin('sessionShares as share', (join) =>
      join.onRef('share.sessionId', '=', 'posts.sessionId').onRef('share.clubId', '=', 'posts.clubId'),
    )
    .select('posts.clubId')
    .where(
      'posts.sessionId',
      'in',
      day.map((leg) => leg.id),
    )
    .execute();
  const posts = clubIds
    .filter((clubId) => !existing.some((post) => post.clubId === clubId))
    .map((clubId) => ({
      id: randomUUID(),
      clubId,
      authorId: lead.userId,
      type: 'sessionShare' as const,
      sessionId: lead.id,
      createdAt: postedAt(lead.startAt, now),
    }));
  if (posts.length === 0) return;
  await tx.insertInto('posts').values(posts).execute();
  await announce(tx, ...posts.map(({ id, clubId }) => ({ type: 'post.created' as const, clubId, id })));
}

/** A post outlives unsharing, since it holds the comments. The feed shows it only while the session is shared. */
export async function setShares(tx: Db, now: Date, legs: Leg[], clubIds: string[]): Promise<void> {
  await tx
    .deleteFrom('sessionShares')
    .where(
      'sessionId',
      'in',
      legs.map((leg) => leg.id),
    )
    .$if(clubIds.length > 0, (query) => query.where('clubId', 'not in', clubIds))
    .execute();
  await share(tx, now, legs, clubIds);
}
