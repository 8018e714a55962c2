/** A date without a time or zone, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;

const DAY_MS = 86_400_000;

/** Days since 1970-01-01. The count is taken in UTC, where no day is shortened by a clock change. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
export const dayFromNumber = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** 0 on Monday, 6 on Sunday. */
export const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;
export const mondayOf = (day: Day): Day => addDays(day, -weekdayOf(day));

/** The first of the month that lies `months` after the day's own. */
export function monthStart(day: Day, months = 0): Day {
  const date = new Date(`${day.slice(0, 7)}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 10);
}

/** Both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const weekOf = (day: Day): DayRange => ({ from: mondayOf(day), to: addDays(mondayOf(day), 6) });
export const monthOf = (day: Day): DayRange => ({ from: monthStart(day), to: addDays(monthStart(day, 1), -1) });

/** The whole weeks that a calendar shows for the day's month. */
export const monthGridOf = (day: Day): DayRange => ({
  from: mondayOf(monthStart(day)),
  to: weekOf(monthOf(day).to).to,
});

/** The `count` days that end on `to` and include it. */
export const lastDays = (count: number, to: Day): DayRange => ({ from: addDays(to, 1 - count), to });

export const isWithin = (day: Day, { from, to }: DayRange): boolean => from <= day && day <= to;

export function eachDay({ from, to }: DayRange): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: Math.max(0, dayNumber(to) - first + 1) }, (_, index) => dayFromNumber(first + index));
}

/** What a wall clock at that offset from UTC shows, as `YYYY-MM-DDTHH:mm`. */
export const wallTimeAt = (epochMs: number, utcOffsetMin: number): string =>
  new Date(epochMs + utcOffsetMin * 60_000).toISOString().slice(0, 16);

export const dayAt = (epochMs: number, utcOffsetMin: number): Day => wallTimeAt(epochMs, utcOffsetMin).slice(0, 10);
