import { addDays, daysBetween, type Day } from '@club/core/calendar/days';
import { invalid } from '../../http/refusal';
import { dayIn, instantIn, wallTimeIn } from '../../infra/clock';
import { instantOfMoment } from '../../infra/moments';

export interface Span {
  startAt: string;
  endAt: string;
}

const MAX_WEEKS = 105;
const MAX_DAYS = 92;

export function spanOf(timeZone: string, startAt: string, endAt: string): Span {
  const [start, end] = [instantOfMoment(timeZone, startAt), instantOfMoment(timeZone, endAt)];
  if (end <= start) throw invalid('endAt', 'Must be after the start');
  if (daysBetween(dayIn(timeZone, start), dayIn(timeZone, end)) > MAX_DAYS)
    throw invalid('endAt', `An event can last at most ${MAX_DAYS} days`);
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}

export const daysApart = (timeZone: string, from: Span, to: Span): number =>
  daysBetween(dayIn(timeZone, new Date(from.startAt)), dayIn(timeZone, new Date(to.startAt)));

/** The same times on the zone's clocks, some days later. */
export function daysLater(timeZone: string, span: Span, days: number): Span {
  if (days === 0) return span;
  const [start, end] = [span.startAt, span.endAt].map((instant) => {
    const wallTime = wallTimeIn(timeZone, new Date(instant));
    return instantIn(timeZone, addDays(wallTime.slice(0, 10), days) + wallTime.slice(10)).getTime();
  }) as [number, number];
  // A start in the hour that a clock change skips moves on, and could pass its end.
  const lastingEnd = end > start ? end : start + Date.parse(span.endAt) - Date.parse(span.startAt);
  return { startAt: new Date(start).toISOString(), endAt: new Date(lastingEnd).toISOString() };
}

/** The weeks after the first, up to and including a day. */
export function laterWeeks(timeZone: string, first: Span, until: Day): Span[] {
  const weeks = Math.floor(daysBetween(dayIn(timeZone, new Date(first.startAt)), until) / 7);
  if (weeks < 1) throw invalid('repeatWeeklyUntil', 'Choose a day at least a week after the start');
  if (weeks >= MAX_WEEKS) throw invalid('repeatWeeklyUntil', 'An event can repeat for at most two years');
  return Array.from({ length: weeks }, (_, week) => daysLater(timeZone, first, 7 * (week + 1)));
}
