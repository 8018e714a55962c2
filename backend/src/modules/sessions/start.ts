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

export const isWallTime = (typed: string): boolean => !/Z$|[+-]\d\d:\d\d$/.test(typed);

export const typedStart = (timeZone: string, typed: string): Start =>
  startIn(timeZone, isWallTime(typed) ? instantIn(timeZone, typed) : new Date(typed));
