import { addDays, type Day } from '@club/core/calendar/days';
import { format, parseISO } from 'date-fns';
import type { Member } from '../../http/access';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { notify } from '../inbox';
import { isAnyOf, selectAssignments } from './rows';

export const dayInWords = (day: Day): string => format(parseISO(day), 'EEE d MMM');

/** The athletes who have these plans on their calendar. */
export async function athletesOf(tx: Db, planIds: string[]): Promise<string[]> {
  const rows = await selectAssignments(tx)
    .clearSelect()
    .select('a.userId')
    .distinct()
    .where(isAnyOf('a.plannedSessionId', planIds))
    .where('s.dropped', 'is not', true)
    .execute();
  return rows.map((row) => row.userId);
}

export interface PlanNews {
  userIds: string[];
  title: string;
  body: string;
  /** The days that it touches. The notice opens the first, and none is sent when all are past. */
  days: [Day, ...Day[]];
}

export async function tellAthletes(tx: Db, now: Date, planner: Member, { days, ...news }: PlanNews): Promise<void> {
  const today = dayIn(planner.clubTimeZone, now);
  if (days.every((day) => day < today)) return;
  const [clubId, actorId] = [planner.clubId, planner.userId];
  await notify(tx, now, { ...news, clubId, actorId, kind: 'plan', path: `/training?date=${days[0]}` });
}

/** A coach adds a week session by session, so only an addition for today or tomorrow is worth a notice of its own. */
export const isShortNotice = (day: Day, planner: Member, now: Date): boolean =>
  day <= addDays(dayIn(planner.clubTimeZone, now), 1);
