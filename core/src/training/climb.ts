import { presentValues, runningSums } from './series';

const THRESHOLD_M = 3;
const SMOOTHING_SEC = 5;

/** From altitude averaged over 11 s. A rise or fall counts, in full, once it passes 3 m. */
export function climbOf(altM: Float64Array | null): { gainM: number; lossM: number } {
  const climb = { gainM: 0, lossM: 0 };
  if (!altM) return climb;
  const sums = runningSums(presentValues(altM));
  const rows = sums.length - 1;
  let level = sums[1]!;
  let direction = 0;
  for (let row = 0; row < rows; row++) {
    const reach = Math.min(SMOOTHING_SEC, row, rows - 1 - row);
    const change = (sums[row + reach + 1]! - sums[row - reach]!) / (2 * reach + 1) - level;
    if (change * direction <= 0 && Math.abs(change) < THRESHOLD_M) continue;
    direction = Math.sign(change);
    level += change;
    if (change > 0) climb.gainM += change;
    else climb.lossM -= change;
  }
  return climb;
}
