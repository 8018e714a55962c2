import { isWithin, monthGridOf, type Day, type DayRange } from '@club/core/calendar/days';
import { competitionsApi, type Start } from '@club/core/contract/competitions';
import { eventsApi, type ClubEvent } from '@club/core/contract/events';
import { plansApi, type PlanCalendar } from '@club/core/contract/plans';
import { sessionsApi, type SessionSummary } from '@club/core/contract/sessions';
import { useClub, useMe } from '@/account';
import { useRead, useReadAll } from '@/api';
import { assigneeParams, type Whose } from '@/features/plans';
import type { Loadable } from '@/ui';

/** All that a calendar holds on some days. */
export interface Entries extends PlanCalendar {
  sessions: SessionSummary[];
  starts: Start[];
  events: ClubEvent[];
}

export const NO_ENTRIES: Entries = { plans: [], phases: [], absences: [], sessions: [], starts: [], events: [] };

/** Whether the viewer may see how this calendar's training went: their own, or as a coach. */
export function useSeesTraining(whose: Whose): boolean {
  const [me, club] = [useMe(), useClub()];
  return whose.kind === 'athleteId' && (whose.id === me.id || club.coaches);
}

/** The whole grid of the day's month, so that its weeks and days show without a further read. */
export function useMonthEntries(whose: Whose, day: Day): Loadable<Entries> {
  const range = monthGridOf(day);
  const calendar = useRead(plansApi.calendar, {
    params: { id: useClub().id },
    query: { ...assigneeParams(whose), ...range },
  });
  const athlete = useSeesTraining(whose) ? { params: { id: whose.id }, query: range } : null;
  const sessions = useReadAll(sessionsApi.list, athlete).data ?? [];
  const starts = useReadAll(competitionsApi.starts, athlete).data ?? [];
  const events = useReadAll(eventsApi.attended, athlete).data ?? [];
  const { data, error, refetch } = calendar;
  return { data: data && { ...data, sessions: [...sessions].reverse(), starts, events }, error, refetch };
}

export function entriesIn(all: Entries, range: DayRange): Entries {
  const overlaps = (from: Day, to: Day): boolean => from <= range.to && range.from <= to;
  return {
    plans: all.plans.filter((plan) => isWithin(plan.date, range)),
    phases: all.phases.filter((phase) => isWithin(phase.monday, range)),
    absences: all.absences.filter((absence) => overlaps(absence.from, absence.to)),
    sessions: all.sessions.filter((session) => isWithin(session.date, range)),
    starts: all.starts.filter((start) => isWithin(start.day, range)),
    events: all.events.filter((event) => overlaps(event.firstDay, event.lastDay)),
  };
}

/** One day's entries. Its sessions are only those that no plan of that day already stands for. */
export function entriesOn(all: Entries, day: Day): Entries {
  const entries = entriesIn(all, { from: day, to: day });
  const isUnplanned = ({ id, sport }: SessionSummary): boolean =>
    sport !== 'transition' && !entries.plans.some((plan) => plan.completedSessionId === id);
  return { ...entries, sessions: entries.sessions.filter(isUnplanned) };
}
