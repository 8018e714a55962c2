import { instantIn } from './clock';

/** The instant that a contract's `moment` means. One without an offset is a wall time in the zone. */
export const instantOfMoment = (timeZone: string, moment: string): Date =>
  /(Z|[+-]\d\d:\d\d)$/.test(moment) ? new Date(moment) : instantIn(timeZone, moment);

/** `9 Jan 2027, 09:00` or `9 Jan 2027, 09:00–10:30`, for notices. */
export const momentInWords = (timeZone: string, start: string, end = start): string =>
  new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' }).formatRange(
    new Date(start),
    new Date(end),
  );
