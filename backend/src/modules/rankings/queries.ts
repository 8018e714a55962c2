import type { Day, DayRange } from '@club/core/calendar/days';
import type { Metric } from '@club/core/club/rankings';
import type { CountedSession, RankingChoice } from '@club/core/contract/rankings';
import type { TrainingSport } from '@club/core/training/sports';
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
function valueOf({ metric }: Counting, amount: string): RawBuilder<number> {
  if (metric === 'load') return sql.raw(`round(${amount} * 100) / 100`);
  return sql.raw(`${amount}::float8 / ${metric === 'hours' ? 3600 : 1}`);
}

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
  /** Left as JSON text, since only the rows of one page need it read. */
  bySport: string;
}

export const sportsOf = (tally: Pick<Tally, 'bySport'>): Partial<Record<TrainingSport, number>> =>
  JSON.parse(tally.bySport) as Partial<Record<TrainingSport, number>>;

export async function tallies(db: Db, counting: Counting, range: DayRange): Promise<Tally[]> {
  const query = sql<Tally>`
    select user_id, ${valueOf(counting, 'sum(amount)')} as value, sum(sessions)::int as sessions,
      bool_or(by_hand) as by_hand, json_object_agg(sport, ${valueOf(counting, 'amount')})::text as by_sport
    from (
      select user_id, sport, sum(amount) as amount, count(*) as sessions, bool_or(by_hand and amount > 0) as by_hand
      from ${counted(counting, range)} group by user_id, sport
    ) sports group by user_id`;
  return (await query.execute(db)).rows;
}

/** Each athlete's value in each of several ranges, in one pass. The last range ends last, and none starts before the first. */
export async function valuesIn(db: Db, counting: Counting, ranges: DayRange[]): Promise<Map<string, number[]>> {
  const span = { from: ranges[0]!.from, to: ranges.at(-1)!.to };
  const within = (from: Day, to: Day) => sql`coalesce(sum(amount) filter (where day between ${from} and ${to}), 0)`;
  const query = sql<{ userId: string; values: number[] }>`
    select user_id, array(select ${valueOf(counting, 'amount')} from unnest(amounts) amount) as values
    from (
      select user_id, array[${sql.join(ranges.map(({ from, to }) => within(from, to)))}] as amounts
      from ${counted(counting, span)} group by user_id
    ) athletes`;
  return new Map((await query.execute(db)).rows.map((row) => [row.userId, row.values]));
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
      ${valueOf(counting, 'coalesce(counted.amount, 0)')} as value, x.reason as exclusion_reason
    from (select * from ${sharesIn(counting, range)} and ranked_user_id = ${userId}) shares
    join sessions s on s.id = shares.session_id
    left join ${counted(counting, range)} on counted.session_id = s.id and counted.user_id = ${userId}
    left join ranking_exclusions x on x.club_id = shares.club_id and x.session_id = s.id
    order by s.date desc, s.start_at desc, s.id`;
  return (await query.execute(db)).rows;
}
