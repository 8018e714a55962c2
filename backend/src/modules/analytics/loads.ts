import { addDays, type Day } from '@club/core/calendar/days';
import { FORM_MEMORY_DAYS, formOf, type FormState, type Loads } from '@club/core/training/form';
import { sql } from 'kysely';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';

export interface AthleteLoads extends Loads {
  userId: string;
  /** In the athlete's own zone. */
  today: Day;
  firstDay: Day | null;
}

/** In one query. Without `wholeHistory`, only the loads that still bear on today's form. */
export async function loadsOf(db: Db, userIds: string[], now: Date, wholeHistory = false): Promise<AthleteLoads[]> {
  const since = wholeHistory ? '-infinity' : addDays(dayIn('UTC', now), -FORM_MEMORY_DAYS);
  const { rows } = await sql<Omit<AthleteLoads, 'today'> & { timeZone: string }>`
    select u.id as user_id, u.time_zone, l.days, l.tss,
      (select min(date) from sessions where user_id = u.id) as first_day
    from users u, lateral (
      select to_json(coalesce(array_agg(date - date '1970-01-01'), '{}')) as days,
        to_json(coalesce(array_agg(round(tss * 100)::int), '{}')) as tss
      from sessions where user_id = u.id and date >= ${since}::date
    ) l
    where u.id = any(${userIds}::uuid[])`.execute(db);
  // Loads are stored to two decimals, and travel far faster as whole hundredths.
  return rows.map(({ timeZone, tss, ...row }) => ({
    ...row,
    tss: tss.map((hundredths) => hundredths / 100),
    today: dayIn(timeZone, now),
  }));
}

/** Each athlete's form, ramp and risk on their own today, by user id, in one query. */
export async function formsToday(db: Db, userIds: string[], now: Date): Promise<Map<string, FormState>> {
  const athletes = await loadsOf(db, userIds, now);
  return new Map(athletes.map((own) => [own.userId, formOf(own, own.today, own.firstDay).stateOn(own.today)]));
}
