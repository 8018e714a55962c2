import { lastDays, type Day, type DayRange } from '@club/core/calendar/days';
import type { CurveFilter, CurvePeriod } from '@club/core/contract/bests';
import type { RideCurve } from '@club/core/training/power-curve';
import { CYCLING_SPORTS, type Sport } from '@club/core/training/sports';
import { entryOn, SINCE_ALWAYS } from '@club/core/training/thresholds';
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

/** Each athlete's sessions whose power counts for a curve, oldest first, in two queries. */
export async function ridesOf(
  db: Db,
  userIds: string[],
  { from, to }: DayRange,
  { kind = 'cycling', place }: Partial<CurveFilter> = {},
): Promise<Map<string, Ride[]>> {
  const [rows, weights] = await Promise.all([
    db
      .selectFrom('sessions')
      .innerJoin('sessionCurves', 'sessionId', 'id')
      .select(['userId', 'id', 'date', 'watts'])
      .where('userId', 'in', userIds)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where('sport', 'in', SPORTS_OF[kind])
      .where('ebike', '=', false)
      .where('powerExcluded', '=', false)
      .$if(place !== undefined, (all) => all.where('indoor', '=', place === 'indoor'))
      .orderBy('startAt')
      .execute(),
    db
      .selectFrom('thresholds')
      .select(['userId', 'kind', 'effectiveFrom', 'value'])
      .where('userId', 'in', userIds)
      .where('kind', '=', 'weightKg')
      .orderBy('effectiveFrom')
      .execute(),
  ]);
  const rides = new Map(userIds.map((userId) => [userId, [] as Ride[]]));
  const histories = new Map(userIds.map((userId) => [userId, weights.filter((entry) => entry.userId === userId)]));
  for (const { userId, id, date, watts } of rows) {
    rides.get(userId)?.push({
      sessionId: id,
      date,
      watts,
      weightKg: entryOn(histories.get(userId)!, 'weightKg', date)?.value ?? null,
    });
  }
  return rides;
}

export const ownRides = async (
  db: Db,
  userId: string,
  range: DayRange,
  filter?: Partial<CurveFilter>,
): Promise<Ride[]> => (await ridesOf(db, [userId], range, filter)).get(userId)!;
