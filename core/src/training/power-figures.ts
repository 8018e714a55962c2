import { roundTo } from '../text/numbers';
import { CURVE_DURATIONS_SEC } from './curve-grid';
import { firstRowFrom, presentValues, runningSums } from './series';

const WINDOW_SEC = 30;

/** Normalized power of one value a second. Absent seconds are cut out, and only full windows count. */
export function normalizedPower(powerW: Float64Array): number | null {
  const sums = runningSums(presentValues(powerW));
  const windows = sums.length - WINDOW_SEC;
  if (windows < 1) return null;
  let total = 0;
  for (let row = 0; row < windows; row++) {
    const mean = (sums[row + WINDOW_SEC]! - sums[row]!) / WINDOW_SEC;
    total += mean * mean * mean * mean;
  }
  return roundTo((total / windows) ** 0.25, 2);
}

const BLOCK_ROWS = 12;

/** The most work in any window. A block of starts is passed over when all its windows together cannot beat the best. */
function mostWork(t: Uint32Array, sums: Float64Array, durationSec: number): number {
  function workUntilEndOf(row: number): number {
    const endSec = t[row]! + durationSec;
    const unpaused = row + durationSec;
    return sums[unpaused < t.length && t[unpaused] === endSec ? unpaused : firstRowFrom(t, endSec)]!;
  }
  let best = 0;
  for (let block = 0; block < t.length; block += BLOCK_ROWS) {
    const last = Math.min(block + BLOCK_ROWS, t.length) - 1;
    const reach = workUntilEndOf(last);
    for (let row = block; row <= last && reach - sums[row]! > best; row++) {
      best = Math.max(best, workUntilEndOf(row) - sums[row]!);
    }
    if (reach === sums[t.length]) break;
  }
  return best;
}

/**
 * Best mean power on the elapsed clock, with pauses as 0 W. Some best window always begins on a row, so the rows are
 * walked and not the clock, and a pause of weeks costs nothing.
 */
export function bestMeanPowers(t: Uint32Array, powerW: Float64Array, elapsedSec: number): number[] {
  const sums = runningSums(powerW);
  const durations = CURVE_DURATIONS_SEC.filter((durationSec) => durationSec <= elapsedSec);
  return durations.map((durationSec) => roundTo(mostWork(t, sums, durationSec) / durationSec, 1));
}

/** The elapsed second at which the best effort of that length begins. */
export function bestEffortStart(t: Uint32Array, powerW: Float64Array, durationSec: number): number {
  const sums = runningSums(powerW);
  let [most, startSec] = [-1, 0];
  for (let row = 0, end = 0; row < t.length; row++) {
    while (end < t.length && t[end]! < t[row]! + durationSec) end++;
    if (sums[end]! - sums[row]! > most) [most, startSec] = [sums[end]! - sums[row]!, t[row]!];
  }
  return startSec;
}
