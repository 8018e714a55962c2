import type { DayRange } from '@club/core/calendar/days';
import type { Metric } from '@club/core/club/rankings';
import type { CountedSession, RankingChoice } from '@club/core/contract/rankings';
import { roundTo } from '@club/core/text/numbers';
import { TRAINING_SPORTS, type TrainingSport } from '@club/core/training/sports';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../infra/database/database';

/** What decides how much a session adds. */
export interface Counting extends Pick<RankingChoice, 'metric' | 'sport' | 'recordedOnly'> {
  clubId: string;
}

function amountOf({ metric, sport }: Counting): RawBuilder<number> {
  const unassisted = (column: string): string => `case when ranked_assisted then 0 else ${column} end`;
  const amounts: Record<Metric, string> = {
    hours: 'ranked_sec',
    distance: sport ? 'ranked_distance_m' : unassisted('ranked_distance_m'),
    load: 'ranked_load',
    climb: unassisted('ranked_climb_m'),
    descent: 'ranked_descent_m',
    // A day goes to its longest session, so that sessions and sports add up to the days.
    days: '(row_number() over (partition by ranked_on, ranked_user_id order by ranked_sec desc, session_id) = 1)::int',
  };
  return sql.raw(amounts[metric]);
}

/** Amounts are summed as stored and only then turned into the API's unit, so that no error builds up. */
const valueOf = (metric: Metric, amount: number | null): number =>
  metric === 'hours' ? (amount ?? 0) / 3600 : roundTo(amount ?? 0, 2);

/** One sum for each condition, as a JSON array. */
const sumsWhere = (conditions: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql`json_build_array(${sql.join(conditions.map((condition) => sql`sum(amount) filter (where ${condition})`))})`;

function sharesIn({ clubId, sport, recordedOnly }: Counting, { from, to }: DayRange): RawBuilder<unknown> {
  return sql`session_shares
    where club_id = ${clubId} and ranked_on between ${from} and ${to} and ranked_sport != 'transition'
    ${sport ? sql`and ranked_sport = ${sport}` : sql``} ${recordedOnly ? sql`and not ranked_by_hand` : sql``}`;
}

/** The one definition of which sessions count, and for how much. */
function counted(counting: Counting, range: DayRange): RawBuilder<unknown> {
  return sql`(
    select session_id, ranked_user_id as user_id, ranked_on as day, ranked_sport as sport,
      ranked_by_hand as by_hand, ${amountOf(counting)} as amount
    from ${sharesIn(counting, range)}
      and session_id not in (select session_id from ranking_exclusions where club_id = ${counting.clubId})
  ) counted`;
}

export interface Tally {
  userId: string;
  value: number;
  sessions: number;
  byHand: boolean;
  /** Null for a sport without sessions. Read it with `sportsOf`. */
  sportAmounts: (number | null)[];
}

/** A tally's value in each of the sports, in their usual order. */
export const sportsOf = (metric: Metric, { sportAmounts }: Tally): { sport: TrainingSport; value: number }[] =>
  TRAINING_SPORTS.map((sport, index) => ({ sport, value: valueOf(metric, sportAmounts[index] ?? null) }));

export async function tallies(db: Db, counting: Counting, range: DayRange): Promise<Tally[]> {
  const query = sql<Tally>`
    select user_id, sum(amount) as value, count(*) as sessions, bool_or(by_hand and amount > 0) as by_hand,
      ${sumsWhere(TRAINING_SPORTS.map((sport) => sql`sport = ${sport}`))} as sport_amounts
    from ${counted(counting, range)} group by user_id`;
  return (await query.execute(db)).rows.map((row) => ({ ...row, value: valueOf(counting.metric, row.value) }));
}

/** Reads several ranges, in the order of time, in one pass. Gives an athlete's value in the range at an index. */
export async function valuesIn(
  db: Db,
  counting: Counting,
  ranges: DayRange[],
): Promise<(userId: string, index: number) => number> {
  const query = sql<{ userId: string; amounts: (number | null)[] }>`
    select user_id, ${sumsWhere(ranges.map(({ from, to }) => sql`day between ${from} and ${to}`))} as amounts
    from ${counted(counting, { from: ranges[0]!.from, to: ranges.at(-1)!.to })} group by user_id`;
  const amounts = new Map((await query.execute(db)).rows.map((row) => [row.userId, row.amounts]));
  return (userId, index) => valueOf(counting.metric, amounts.get(userId)?.[index] ?? null);
}

/** One athlete's sessions in a range, newest first. Those that an admin took out are among them, at 0. */
export async function sessionsOf(
  db: Db,
  counting: Counting,
  range: DayRange,
  userId: string,
): Promise<Omit<CountedSession, 'shownValue'>[]> {
  const query = sql<Omit<CountedSession, 'shownValue'>>`
    select s.id, s.sport, s.title, s.date, shares.ranked_by_hand as by_hand, shares.ranked_assisted as assisted,
      counted.amount as value, x.reason as exclusion_reason
    from (select * from ${sharesIn(counting, range)} and ranked_user_id = ${userId}) shares
    join sessions s on s.id = shares.session_id
    left join ${counted(counting, range)} on counted.session_id = s.id and counted.user_id = ${userId}
    left join ranking_exclusions x on x.club_id = shares.club_id and x.session_id = s.id
    order by s.date desc, s.start_at desc, s.id`;
  return (await query.execute(db)).rows.map((row) => ({ ...row, value: valueOf(counting.metric, row.value) }));
}
