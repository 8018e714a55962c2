import { parseDecimal } from '../text/numbers';
import { formatStopwatch, parseStopwatch } from '../text/stopwatch';
import type { Step } from './workout';

export type Length = Pick<Step, 'durationSec' | 'distanceM'>;

const SECONDS = new Map([
  ['', 60],
  ['min', 60],
  ['mins', 60],
  ['minutes', 60],
  ['s', 1],
  ['sec', 1],
  ['h', 3600],
  ['hours', 3600],
]);
const METRES = new Map([
  ['m', 1],
  ['km', 1000],
]);

/** Reads `10 min`, `30 s`, `1.5 h`, `3:30`, `400 m` or `1 km`. A bare number is minutes. Anything else has no length. */
export function parseLength(typed: string): Length {
  if (typed.includes(':')) {
    const seconds = parseStopwatch(typed);
    return { durationSec: seconds && Math.round(seconds), distanceM: null };
  }
  const [, figure = '', unit = ''] = /^([\d.,]+)\s*([a-z]*)$/.exec(typed.trim().toLowerCase()) ?? [];
  const amount = parseDecimal(figure);
  const times = (size: number | undefined): number | null => (amount && size ? Math.round(amount * size) : null);
  return { durationSec: times(SECONDS.get(unit)), distanceM: times(METRES.get(unit)) };
}

export function writeLength({ durationSec, distanceM }: Length): string {
  if (distanceM) return distanceM % 1000 === 0 ? `${distanceM / 1000} km` : `${distanceM} m`;
  if (!durationSec) return '';
  if (durationSec < 60) return `${durationSec} s`;
  return durationSec % 60 === 0 ? `${durationSec / 60} min` : formatStopwatch(durationSec);
}
