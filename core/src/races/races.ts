import type { Day } from '../calendar/days';
import { isSameKind, type Sport } from '../training/sports';

export const RACE_SPORTS = ['triathlon', 'swim', 'bike', 'run', 'mtb', 'enduro', 'ski', 'alpine', 'other'] as const;
export type RaceSport = (typeof RACE_SPORTS)[number];

/** Where one course says nothing about the time on another, so that the place within the field is compared. */
export const coursesDiffer = (sport: RaceSport): boolean => ['mtb', 'enduro', 'ski', 'alpine'].includes(sport);

/** `10 km`, `10KM` and `10,0 km` are one distance, and so are `1,500 m` and `1.5 km`. */
export const distanceKey = (distance: string): string =>
  distance
    .toLowerCase()
    .replace(/(\d),(?=\d{3}\s*m\b)/g, '$1')
    .replace(/(\d+(?:[.,]\d+)?)\s*km?\b/g, (_, km: string) => `${Math.round(Number(km.replace(',', '.')) * 1000)}m`)
    .replace(/[\s-]+/g, '');

export const usualSplits = (sport: RaceSport): string[] =>
  ({ triathlon: ['Swim', 'T1', 'Bike', 'T2', 'Run'], enduro: ['Stage 1', 'Stage 2', 'Stage 3', 'Stage 4'] })[
    sport as string
  ] ?? [];

export type Phase = 'proposed' | 'cancelled' | 'open' | 'closed' | 'started';

interface Scheduled {
  status: 'proposed' | 'scheduled' | 'cancelled';
  date: string;
  registrationCloses: string;
}

export function phaseOf({ status, date, registrationCloses }: Scheduled, nowMs: number): Phase {
  if (status !== 'scheduled') return status;
  if (nowMs >= Date.parse(date)) return 'started';
  return nowMs >= Date.parse(registrationCloses) ? 'closed' : 'open';
}

/** Rounded up, so that the last minute reads 1 and the countdown ends at the start. Null from then on. */
export function minutesUntil(instant: string, nowMs: number): number | null {
  const leftMs = Date.parse(instant) - nowMs;
  return leftMs > 0 ? Math.ceil(leftMs / 60_000) : null;
}

export const countdownOf = (minutes: number): { days: number; hours: number; minutes: number } => ({
  days: Math.floor(minutes / 1440),
  hours: Math.floor(minutes / 60) % 24,
  minutes: minutes % 60,
});

const TRIATHLON_LEGS: Sport[] = ['swim', 'bike', 'run'];

/** The session that most likely is the race: of its day and sport, and begun nearest to its start. */
export function sessionOfRace<S extends { date: Day; sport: Sport; startAt: string }>(
  race: { day: Day; sport: RaceSport; date: string },
  sessions: readonly S[],
): S | undefined {
  const sports = race.sport === 'triathlon' ? TRIATHLON_LEGS : [race.sport];
  const fits = ({ sport }: S): boolean => race.sport === 'other' || sports.some((each) => isSameKind(each, sport));
  const apartMs = ({ startAt }: S): number => Math.abs(Date.parse(startAt) - Date.parse(race.date));
  return sessions.filter((each) => each.date === race.day && fits(each)).sort((a, b) => apartMs(a) - apartMs(b))[0];
}
