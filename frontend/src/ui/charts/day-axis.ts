import {
  dayFromNumber,
  dayNumber,
  daysBetween,
  eachDay,
  weekdayOf,
  type Day,
  type DayRange,
} from '@club/core/calendar/days';
import { formatShortDay, formatShortMonth } from '../format';
import type { Axis } from './plot';

const firstOfMonth = (day: Day): boolean => day.endsWith('-01');
const monthOrYear = (day: Day): string => (day.endsWith('-01-01') ? day.slice(0, 4) : formatShortMonth(day));

const STEPS: { upToDays: number; isTick: (day: Day) => boolean; label: (day: Day) => string }[] = [
  { upToDays: 14, isTick: () => true, label: formatShortDay },
  { upToDays: 70, isTick: (day) => weekdayOf(day) === 0, label: formatShortDay },
  { upToDays: 800, isTick: firstOfMonth, label: monthOrYear },
  { upToDays: Infinity, isTick: (day) => day.endsWith('-01-01'), label: monthOrYear },
];

/** An x axis over days, whose values are `dayNumber`s. `padDays` leaves room at both ends, as bars need. */
export function dayAxis(range: DayRange, padDays = 0): Axis {
  const { isTick, label } = STEPS.find((step) => daysBetween(range.from, range.to) <= step.upToDays)!;
  return {
    domain: [dayNumber(range.from) - padDays, dayNumber(range.to) + padDays],
    ticks: eachDay(range).filter(isTick).map(dayNumber),
    format: (value) => label(dayFromNumber(value)),
  };
}
