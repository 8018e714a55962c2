import type { DayRange } from '@club/core/calendar/days';
import type { Start } from '@club/core/contract/competitions';
import { sql, type RawBuilder } from 'kysely';
import { wallTimeIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';

/** Whether the competition `c` is of a club that the user is in. */
export const inClubsOf = (userId: string): RawBuilder<boolean> =>
  sql<boolean>`c.club_id in (select club_id from current_members where user_id = ${userId})`;

/**
 * The races that these athletes are registered for or have a result in, by date, in the clubs that they are in.
 * Pass `viewerId` whenever someone else will see them: it leaves out the clubs that the viewer is not in.
 */
export async function startsOf(
  db: Db,
  userIds: string[],
  { from, to }: Partial<DayRange>,
  viewerId?: string,
): Promise<Start[]> {
  const entries = sql<Pick<Start, 'competitionId' | 'userId' | 'distance' | 'goal' | 'targetSec'>>`(
    select distinct on (competition_id, user_id) * from (
      select competition_id, user_id, distance, goal, target_sec, 0 as rank from registrations
      where user_id = any(${userIds}::uuid[]) and status = 'registered'
      union all
      select competition_id, user_id, distance, false, null, 1 from results where user_id = any(${userIds}::uuid[])
    ) entries order by competition_id, user_id, rank, distance)`;
  let query = db
    .selectFrom(entries.as('e'))
    .innerJoin('competitions as c', 'c.id', 'e.competitionId')
    .innerJoin('currentMembers as m', (join) =>
      join.onRef('m.clubId', '=', 'c.clubId').onRef('m.userId', '=', 'e.userId'),
    )
    .select(['e.competitionId', 'e.userId', 'e.distance', 'e.goal', 'e.targetSec'])
    .select(['c.clubId', 'c.name', 'c.date', 'c.day', 'c.timeZone', 'c.place', 'c.sport'])
    .where('c.status', '=', 'scheduled');
  if (from) query = query.where('c.day', '>=', from);
  if (to) query = query.where('c.day', '<=', to);
  if (viewerId) query = query.where(inClubsOf(viewerId));
  const rows = await query.orderBy('c.date').orderBy('c.id').execute();
  return rows.map(({ timeZone, ...row }) => ({ ...row, startWallTime: wallTimeIn(timeZone, new Date(row.date)) }));
}
