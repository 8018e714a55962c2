import { dayNumber, lastDays, type Day, type DayRange } from '@club/core/calendar/days';
import type { CurveFilter, CurvePeriod } from '@club/core/contract/bests';
import type { RideCurve } from '@club/core/training/power-curve';
import { firstRowFrom } from '@club/core/training/series';
import { CYCLING_SPORTS, type Sport } from '@club/core/training/sports';
import { SINCE_ALWAYS } from '@club/core/training/thresholds';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';

export interface Ride extends RideCurve {
  sessionId: string;
  date: Day;
}

const SPORTS_OF: Record<CurveFilter['kind'], readonly Sport[]> = {
  cycling: CYCLING_SPORTS,
  road: ['bike'],
  offroad: ['mtb', 'enduro'],
  run: ['run'],
};

export function rangeOf(period: CurvePeriod, today: Day): DayRange {
  return period === 'all' ? { from: SINCE_ALWAYS, to: '9999-12-31' } : lastDays(period === '42d' ? 42 : 365, today);
}

/** One athlete's rides as columns, since thousands of rows take far longer to read than one. */
interface RideColumns {
  userId: string;
  ids: string[] | null;
  dates: Day[];
  sizes: number[];
  /** The packed curves, end to end, in base64. */
  curves: string | null;
  weightDays: Day[] | null;
  weights: (number | null)[] | null;
}

function ridesIn({ ids, dates, sizes, curves, weightDays, weights }: RideColumns): Ride[] {
  const bytes = new Uint8Array(Buffer.from(curves ?? '', 'base64'));
  const changes = (weightDays ?? []).slice(1).map(dayNumber);
  let end = 0;
  return (ids ?? []).map((sessionId, index) => ({
    sessionId,
    date: dates[index]!,
    watts: bytes.subarray(end, (end += sizes[index]!)),
    weightKg: weights?.[firstRowFrom(changes, dayNumber(dates[index]!) + 1)] ?? null,
  }));
}

/** Each athlete's sessions whose power counts for a curve, oldest first, in one query. */
export async function ridesOf(
  db: Db,
  userIds: string[],
  { from, to }: DayRange,
  { kind = 'cycling', place }: Partial<CurveFilter> = {},
): Promise<Map<string, Ride[]>> {
  const { rows } = await sql<RideColumns>`
    select u.user_id, r.*, w.* from unnest(${userIds}::uuid[]) u (user_id), lateral (
      select json_agg(id) as ids, json_agg(date) as dates, json_agg(length(watts)) as sizes,
        encode(string_agg(watts, ''), 'base64') as curves
      from (
        select id, date, watts from sessions join session_curves on session_id = id
        where user_id = u.user_id and date between ${from} and ${to} and sport = any(${SPORTS_OF[kind]})
          and not ebike and not power_excluded ${place ? sql`and indoor = ${place === 'indoor'}` : sql``}
        order by start_at
      ) oldest_first
    ) r, lateral (
      select json_agg(effective_from order by effective_from) as weight_days, json_agg(value order by effective_from) as weights
      from thresholds where user_id = u.user_id and kind = 'weightKg'
    ) w`.execute(db);
  return new Map(rows.map((row) => [row.userId, ridesIn(row)]));
}

export const ownRides = async (
  db: Db,
  userId: string,
  range: DayRange,
  filter?: Partial<CurveFilter>,
): Promise<Ride[]> => (await ridesOf(db, [userId], range, filter)).get(userId)!;
