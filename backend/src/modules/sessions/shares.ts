import { randomUUID } from 'node:crypto';
import { forbidden } from '../../http/refusal';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';
import type { SessionRecord } from './rows';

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
  const rows = await db.selectFrom('sessionShares').select('clubId').where('sessionId', '=', sessionId).execute();
  return rows.map((row) => row.clubId);
}

export const announceChange = (tx: Db, clubIds: string[]): Promise<void> =>
  announce(tx, ...clubIds.map((clubId) => ({ type: 'sessions.changed' as const, clubId })));

/** A session dated in the future must not stay at the top of the feed. */
export const postedAt = (startAt: string, now: Date): Date => new Date(Math.min(Date.parse(startAt), now.getTime()));

/** Shares the legs, and gives their day its one post in each club where none of them has it yet. */
export async function share(tx: Db, now: Date, legs: Leg[], clubIds: string[]): Promise<void> {
  const lead = legs.find((leg) => leg.sport !== 'transition') ?? legs[0];
  if (!lead || clubIds.length === 0) return;
  await tx
    .insertInto('sessionShares')
    .values(legs.flatMap((leg) => clubIds.map((clubId) => ({ sessionId: leg.id, clubId }))))
    .onConflict((clash) => clash.doNothing())
    .execute();
  const legIds = legs.map((leg) => leg.id);
  const existing = await tx.selectFrom('posts').select('clubId').where('sessionId', 'in', legIds).execute();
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
