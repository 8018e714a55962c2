import { addDays, type Day } from '@club/core/calendar/days';
import { day } from '@club/core/contract/fields';
import type { DateOrder } from '@club/core/contract/plans';

/** The day that a cell means in each order. They differ only for dates such as 03/04/2027. */
export type Readings = Record<DateOrder, Day | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s*/;
const CLOCK = /[t\s,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|z|[+-]\d\d:?\d\d)?$/;

/** Spreadsheets count days from here, and save the bare count from a cell that has lost its format. */
const SHEET_EPOCH = '1899-12-30';

function dayOf(year: string, month: string | number, date: string): Day | null {
  const two = (part: string | number): string => String(part).padStart(2, '0');
  return day.safeParse(`${year.length === 2 ? `20${year}` : year}-${two(month)}-${two(date)}`).data ?? null;
}

const monthNumber = (name: string): number =>
  name.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(name)) + 1;

export function readDate(cell: string): Readings {
  const plain = (only: Day | null): Readings => ({ dayFirst: only, monthFirst: only });
  const text = cell
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(CLOCK, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  if (/^[45]\d{4}$/.test(text)) return plain(addDays(SHEET_EPOCH, Number(text)));
  const parts = /^(20\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.split(/[\s./,-]+/).filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return plain(null);
  if (/^\d{4}$/.test(first)) return plain(dayOf(first, monthNumber(second) || second, third));
  if (monthNumber(second)) return plain(dayOf(third, monthNumber(second), first));
  if (monthNumber(first)) return plain(dayOf(third, monthNumber(first), second));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

/** The order that the file's own dates prove, such as 25/03/2027 does. Null when none does, or they disagree. */
export function provenOrder(dates: Readings[]): DateOrder | null {
  const dayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const monthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  return dayFirst === monthFirst ? null : dayFirst ? 'dayFirst' : 'monthFirst';
}
