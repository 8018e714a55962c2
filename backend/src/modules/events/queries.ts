import type { ClubEvent, EventFilter, EventScope, MemberRsvp, Rsvp } from '@club/core/contract/events';
import type { Page } from '@club/core/contract/fields';
import { sql, type InferResult, type RawBuilder, type Selectable } from 'kysely';
import { instantAndId, keysetPage, readCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { dayIn, wallTimeIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/schema';
import { isVisibleTo } from './access';

export type EventRow = Selectable<Tables['events']>;

/** The event `e` is the one with this id or, in the wider scope, a later week of its series. */
export const inScope = (id: string, scope: EventScope = 'one'): RawBuilder<boolean> =>
  scope === 'one'
    ? sql`e.id = ${id}`
    : sql`e.id in (
        select ${id}::uuid union all
        select later.id from events own join events later using (series_id)
        where own.id = ${id} and later.start_at > own.start_at)`;

/** Makes answers and changes to the events take turns. The one with this id comes first. */
export async function lockEvents(tx: Db, id: string, scope?: EventScope): Promise<[EventRow, ...EventRow[]]> {
  const locked = tx.selectFrom('events as e').selectAll().where(inScope(id, scope)).orderBy('e.id').forNoKeyUpdate();
  const [first, ...later] = (await locked.execute()).sort((a, b) => a.startAt.localeCompare(b.startAt));
  return [found(first, 'event'), ...later];
}

/** How many current members have said yes to the event `e` and meet the condition on their answer `r`. */
const countOfYes = (condition: RawBuilder<unknown>): RawBuilder<number> => sql`(
  select count(*) from rsvps r join current_members m on m.user_id = r.user_id and m.club_id = e.club_id
  where r.event_id = e.id and r.status = 'yes' and ${condition})`;

function selectEvents(db: Db, userId: string) {
  const rsvp = sql<Rsvp | null>`(
    select json_build_object('status', own.status, 'waitlisted', own.waitlisted, 'waitlistPlace',
      case when own.waitlisted then ${countOfYes(sql`r.waitlisted and r.turn <= own.turn`)} end)
    from rsvps own where own.event_id = e.id and own.user_id = ${userId})`;
  return db
    .selectFrom('events as e')
    .innerJoin('clubs', 'clubs.id', 'e.clubId')
    .leftJoin('groups', 'groups.id', 'e.groupId')
    .selectAll('e')
    .select([
      'clubs.timeZone',
      'groups.name as groupName',
      countOfYes(sql`not r.waitlisted`).as('goingCount'),
      countOfYes(sql`r.waitlisted`).as('waitlistCount'),
      rsvp.as('rsvp'),
    ]);
}

function withWallTimes(row: InferResult<ReturnType<typeof selectEvents>>[number]): ClubEvent {
  const [start, end] = [new Date(row.startAt), new Date(row.endAt)];
  return {
    ...row,
    startWallTime: wallTimeIn(row.timeZone, start),
    endWallTime: wallTimeIn(row.timeZone, end),
    firstDay: dayIn(row.timeZone, start),
    // An event that ends at midnight does not touch the next day.
    lastDay: dayIn(row.timeZone, new Date(end.getTime() - 1)),
  };
}

export const readEvent = async (db: Db, userId: string, id: string): Promise<ClubEvent> =>
  withWallTimes(found(await selectEvents(db, userId).where('e.id', '=', id).executeTakeFirst(), 'event'));

/** The club's events as the viewer sees them, or those at which an athlete has a place and that the viewer may see. */
export async function listEvents(
  db: Db,
  now: Date,
  viewerId: string,
  of: { clubId: string } | { athleteId: string },
  { from, to, upcoming, cursor, limit }: EventFilter,
): Promise<Page<ClubEvent>> {
  const after = readCursor(instantAndId, cursor);
  let query = selectEvents(db, 'athleteId' in of ? of.athleteId : viewerId).where(isVisibleTo(viewerId));
  if ('clubId' in of) query = query.where('e.clubId', '=', of.clubId);
  else {
    query = query.where('e.cancelled', '=', false).where(sql<boolean>`(e.id, e.club_id) in (
      select r.event_id, m.club_id from rsvps r join current_members m using (user_id)
      where r.user_id = ${of.athleteId} and r.status = 'yes' and not r.waitlisted)`);
  }
  if (from) query = query.where(sql<boolean>`e.end_at > ${from}::timestamp at time zone clubs.time_zone`);
  if (to) query = query.where(sql<boolean>`e.start_at < (${to}::date + 1)::timestamp at time zone clubs.time_zone`);
  if (upcoming) query = query.where('e.endAt', '>', now.toISOString());
  if (after) query = query.where(sql<boolean>`(e.start_at, e.id) > (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy('e.startAt')
    .orderBy('e.id')
    .limit(limit + 1)
    .execute();
  return keysetPage(rows.map(withWallTimes), limit, (row) => [row.startAt, row.id]);
}

/** The answers of current members, in the order given. */
export async function listRsvps(db: Db, eventId: string): Promise<MemberRsvp[]> {
  const rows = await db
    .selectFrom('rsvps as r')
    .innerJoin('events as e', 'e.id', 'r.eventId')
    .innerJoin('currentMembers as m', (join) =>
      join.onRef('m.clubId', '=', 'e.clubId').onRef('m.userId', '=', 'r.userId'),
    )
    .select(['r.eventId', 'r.userId', 'm.name', 'r.status', 'r.waitlisted'])
    .where('r.eventId', '=', eventId)
    .orderBy('r.turn')
    .orderBy('r.userId')
    .execute();
  let waiting = 0;
  return rows.map((row) => ({ ...row, waitlistPlace: row.waitlisted ? ++waiting : null }));
}
