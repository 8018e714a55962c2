import { instantIn } from './clock';

/** The instant that a contract's `moment` means. One without an offset is a wall time in the zone. */
export const instantOfMoment = (timeZone: string, moment: string): Date =>
  /(Z|[+-]\d\d:\d\d)$/.test(moment) ? new Date(moment) : instantIn(timeZone, moment);

/** `Sat, 9 Jan 2027, 09:00`, for notices. */
export const momentInWords = (timeZone: string, instant: Date | string): string =>
  new Date(instant).toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
