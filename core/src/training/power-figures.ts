import { roundTo } from '../text/numbers';
import { CURVE_DURATIONS_SEC } from './curve-grid';
import { presentValues, runningSums } from './series';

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

/**
 * Best mean power on the elapsed clock, with pauses as 0 W. Some best window always begins on a row, so the rows are
 * walked and not the clock, and a pause of weeks costs nothing.
 */
export function bestMeanPowers(t: Uint32Array, powerW: Float64Array, elapsedSec: number): number[] {
  const sums = runningSums(powerW);
  const rows = t.length;
  return CURVE_DURATIONS_SEC.filter((durationSec) => durationSec <= elapsedSec).map((durationSec) => {
    let best = 0;
    for (let from = 0, to = 0; to < rows; from++) {
      const endSec = t[from]! + durationSec;
      while (to < rows && t[to]! < endSec) to++;
      const work = sums[to]! - sums[from]!;
      if (work > best) best = work;
    }
    return roundTo(best / durationSec, 1);
  });
}
