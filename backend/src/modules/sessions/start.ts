import { dayAt, type Day } from '@club/core/calendar/days';
import { instantIn, utcOffsetMin } from '../../infra/clock';

export interface Start {
  startAt: string;
  utcOffsetMin: number;
  date: Day;
}

export const startOf = (epochMs: number, offsetMin: number): Start => ({
  startAt: new Date(epochMs).toISOString(),
  utcOffsetMin: Math.round(offsetMin),
  date: dayAt(epochMs, offsetMin),
});

export const startIn = (timeZone: string, instant: Date): Start =>
  startOf(instant.getTime(), utcOffsetMin(timeZone, instant));

const isWallTime = (typed: string): boolean => !/Z$|[+-]\d\d:\d\d$/.test(typed);

export const typedStart = (timeZone: string, typed: string): Start =>
  startIn(timeZone, isWallTime(typed) ? instantIn(timeZone, typed) : new Date(typed));

/** A session that was recorded in another zone keeps its own clock when the athlete corrects the time on it. */
export function correctedStart(timeZone: string, before: Start, typed: string): Start {
  const atHome = startIn(timeZone, new Date(before.startAt)).utcOffsetMin === before.utcOffsetMin;
  if (atHome) return typedStart(timeZone, typed);
  const epochMs = isWallTime(typed) ? Date.parse(`${typed}Z`) - before.utcOffsetMin * 60_000 : Date.parse(typed);
  return startOf(epochMs, before.utcOffsetMin);
}
