import { sql } from 'kysely';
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

const idsOf = (legs: Leg[]): string[] => legs.map((leg) => leg.id);

/** Shares the legs, and gives their day its one post in each club where no shared leg of the day has it yet. */
export async function share(tx: Db, now: Date, legs: Leg[], clubIds: string[], day = legs): Promise<void> {
  const lead = leadOf(legs);
  if (!lead || clubIds.length === 0) return;
  const { rows } = await sql<{ id: string; clubId: string }>`
    with shares as (
      insert into session_shares (session_id, club_id)
      select leg, club from unnest(${idsOf(legs)}::uuid[]) as leg, unnest(${clubIds}::uuid[]) as club
      on conflict do nothing
    )
    insert into posts (id, club_id, author_id, type, session_id, created_at)
    select gen_random_uuid(), club, ${lead.userId}, 'sessionShare', ${lead.id}, ${postedAt(lead.startAt, now)}
    from unnest(${clubIds}::uuid[]) as club
    where club not in (
      select club_id from posts left join session_shares share using (session_id, club_id)
      where session_id = any(${idsOf(day)}) and (session_id = any(${idsOf(legs)}) or share.club_id is not null)
    )
    returning id, club_id`.execute(tx);
  await announce(tx, ...rows.map(({ id, clubId }) => ({ type: 'post.created' as const, clubId, id })));
}

/** A post outlives unsharing, since it holds the comments. The feed shows it only while the session is shared. */
export async function setShares(tx: Db, now: Date, legs: Leg[], clubIds: string[]): Promise<void> {
  await tx
    .deleteFrom('sessionShares')
    .where('sessionId', 'in', idsOf(legs))
    .$if(clubIds.length > 0, (query) => query.where('clubId', 'not in', clubIds))
    .execute();
  await share(tx, now, legs, clubIds);
}
