import { addDays, dayNumber, eachDay, lastDays, mondayOf, weekOf, type Day } from '@club/core/calendar/days';
import type { Analytics, FormSpan, RaceDayForm, WeekVolume } from '@club/core/contract/analytics';
import { CURVE_DURATIONS_SEC } from '@club/core/training/curve-grid';
import { formOf, type Form } from '@club/core/training/form';
import { mergeCurves, vo2maxOf } from '@club/core/training/power-curve';
import { sql } from 'kysely';
import type { Athlete, Member } from '../../http/access';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { startsOf } from '../competitions';
import { plansOf, type AthletePlan } from '../plans';
import { loadsOf, type AthleteLoads } from './loads';
import { ownRides } from './rides';

const SPAN_DAYS = { '90d': 90, '6m': 183, '1y': 365 };
const DAYS_AHEAD = 42;

const openPlans = (plans: AthletePlan[], { userId, today }: AthleteLoads): AthletePlan[] =>
  plans.filter((plan) => plan.userId === userId && plan.status === 'planned' && plan.date >= today);

/** Form as it would go on if each open plan were trained as written, with rest on all other days. */
function projected(own: AthleteLoads, plans: AthletePlan[], until: Day): Form {
  const days = [...own.days, ...plans.map((plan) => dayNumber(plan.date))];
  return formOf({ days, tss: [...own.tss, ...plans.map((plan) => plan.plannedLoad)] }, until, own.firstDay);
}

export async function analyticsOf(
  db: Db,
  athlete: Athlete,
  viewerId: string,
  span: FormSpan,
  now: Date,
): Promise<Analytics> {
  const [userIds, today] = [[athlete.id], dayIn(athlete.timeZone, now)];
  const horizon = addDays(today, DAYS_AHEAD);
  const [loads, plans, starts, rides] = await Promise.all([
    loadsOf(db, userIds, now, true),
    plansOf(db, { userIds, from: today, to: horizon, now }),
    startsOf(db, userIds, { to: horizon }, viewerId),
    ownRides(db, athlete.id, lastDays(90, today)),
  ]);
  const own = loads[0]!;
  const form = formOf(own, today);
  const shown = lastDays(SPAN_DAYS[span === 'all' ? '90d' : span], today);
  if (span === 'all' && own.firstDay && own.firstDay < shown.from) shown.from = own.firstDay;

  const open = openPlans(plans, own);
  const lastAhead = [...open.map((plan) => weekOf(plan.date).to), ...starts.map((start) => start.day)]
    .filter((day) => day >= today)
    .sort()
    .at(-1);
  const future = projected(own, open, lastAhead ?? today);
  const fiveMinutes = mergeCurves(rides)[CURVE_DURATIONS_SEC.indexOf(300)];
  return {
    ...form.stateOn(today),
    today: form.on(today),
    days: eachDay(shown).map(form.on),
    firstDay: own.firstDay,
    vo2max: fiveMinutes?.ride.weightKg ? vo2maxOf(fiveMinutes.watts, fiveMinutes.ride.weightKg) : null,
    vo2maxSource: fiveMinutes ? { ...fiveMinutes.ride, watts: fiveMinutes.watts } : null,
    ahead: lastAhead ? eachDay({ from: today, to: lastAhead }).map(future.stateOn) : [],
    races: starts.filter((start) => start.day >= shown.from),
  };
}

/** Empty once the race has started. */
export async function raceDayForms(db: Db, viewer: Member, competitionId: string, now: Date): Promise<RaceDayForm[]> {
  const entrants = await db
    .selectFrom('registrations as r')
    .innerJoin('competitions as c', 'c.id', 'r.competitionId')
    .innerJoin('currentMembers as m', (join) =>
      join.onRef('m.userId', '=', 'r.userId').onRef('m.clubId', '=', 'c.clubId'),
    )
    .select(['m.userId', 'm.name', 'c.day'])
    .where('c.id', '=', competitionId)
    .where('c.date', '>', now.toISOString())
    .where('r.status', '=', 'registered')
    .$if(!viewer.coaches, (all) => all.where('m.userId', '=', viewer.userId))
    .orderBy('m.name')
    .execute();
  if (!entrants[0]) return [];
  const [userIds, day] = [entrants.map(({ userId }) => userId), entrants[0].day];
  const [loads, plans] = await Promise.all([
    loadsOf(db, userIds, now),
    plansOf(db, { userIds, from: addDays(dayIn('UTC', now), -1), to: day, now }),
  ]);
  return entrants.map(({ userId, name }) => {
    const own = loads.find((each) => each.userId === userId)!;
    const open = openPlans(plans, own);
    return { ...projected(own, open, day).on(day), userId, name, plannedUntil: open.at(-1)?.date ?? null };
  });
}

export async function volumeOf(
  db: Db,
  userId: string,
  today: Day,
  weeks: number,
): Promise<{ mondays: Day[]; totals: WeekVolume[] }> {
  const mondays = Array.from({ length: weeks }, (_, index) => addDays(mondayOf(today), 7 * (index + 1 - weeks)));
  const zones = sql.join([1, 2, 3, 4, 5].map((zone) => sql`coalesce(sum(zone_sec[${sql.lit(zone)}]), 0)::int`));
  const { rows } = await sql<WeekVolume>`
    select date_trunc('week', date::timestamp)::date as monday, sport, sum(duration_sec) as duration_sec,
      sum(distance_m) as distance_m, sum(tss) as tss, array[${zones}] as zone_sec
    from sessions where user_id = ${userId} and date between ${mondays[0]} and ${weekOf(today).to}
    group by 1, 2 order by 1, 2`.execute(db);
  return { mondays, totals: rows };
}
