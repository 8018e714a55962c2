import { roundTo } from '../text/numbers';
import type { DistanceBest, Pool } from './analysed-leg';
import { firstRowFrom } from './series';
import { isOnBike, type Sport } from './sports';
import { topSpeedMps } from './travel';

const COMMON_M = [400, 1000, 5000, 10_000, 21_098, 42_195];
const SWIM_M = [50, 100, 200, 1500, 1900, 3800];
const CYCLING_M = [20_000, 40_000, 90_000, 180_000];
const SHORTEST_IN_OPEN_WATER_M = 1500;

/** The distances over which a sport keeps records, shortest first. */
export function recordDistancesM(sport: Sport): number[] {
  if (sport === 'alpine' || sport === 'transition' || sport === 'strength') return [];
  return [...COMMON_M, ...(sport === 'swim' ? SWIM_M : []), ...(isOnBike(sport) ? CYCLING_M : [])].sort(
    (a, b) => a - b,
  );
}

/** Metres covered by each time, with no jump inside. */
interface Stretch {
  t: ArrayLike<number>;
  metres: ArrayLike<number>;
}

/** Rounding must not cost a run of exactly 5 km its record. */
const SLACK_M = 0.01;

/** The fastest window has one end on a row. The other end is interpolated. */
function fastest(stretches: Stretch[], distanceM: number): DistanceBest | null {
  const reach = distanceM - SLACK_M;
  let bestSec = Infinity;
  let startSec = 0;
  function consider(fromSec: number, toSec: number): void {
    if (!(toSec - fromSec < bestSec)) return;
    bestSec = toSec - fromSec;
    startSec = fromSec;
  }
  for (const { t, metres } of stretches) {
    const timeAt = (row: number, target: number): number =>
      t[row]! + ((t[row + 1]! - t[row]!) * (target - metres[row]!)) / (metres[row + 1]! - metres[row]!);
    for (let to = 1, from = 0; to < t.length; to++) {
      for (; metres[to]! - metres[from]! >= reach; from++) consider(t[from]!, timeAt(to - 1, metres[from]! + reach));
      if (from > 0) consider(timeAt(from - 1, metres[to]! - reach), t[to]!);
    }
  }
  return bestSec < Infinity ? { distanceM, bestSec: roundTo(bestSec, 1), startSec: roundTo(startSec, 1) } : null;
}

const bestsOver = (stretches: Stretch[], distancesM: number[]): DistanceBest[] =>
  distancesM.flatMap((distanceM) => fastest(stretches, distanceM) ?? []);

export function bestsFromSamples(
  sport: Sport,
  t: Uint32Array,
  distanceM: Float64Array,
  jumps: [fromSec: number, toSec: number][],
): DistanceBest[] {
  const edges = [t[distanceM.findIndex(Number.isFinite)]!, ...jumps.flat(), Infinity];
  const stretches = Array.from({ length: jumps.length + 1 }, (_, index) => {
    const [from, to] = [firstRowFrom(t, edges[2 * index]!), firstRowFrom(t, edges[2 * index + 1]! + 1)];
    return { t: t.subarray(from, to), metres: distanceM.subarray(from, to) };
  });
  const shortestM = sport === 'swim' ? SHORTEST_IN_OPEN_WATER_M : 0;
  const distancesM = recordDistancesM(sport).filter((metres) => metres >= shortestM);
  return bestsOver(stretches, distancesM);
}

/** Rests at the wall count. A length that nobody can swim is a miscount, and no record spans it. */
export function bestsFromLengths({ lengthM, lengths }: Pool): DistanceBest[] {
  const stretches = [{ t: [] as number[], metres: [] as number[] }];
  let endSec = 0;
  for (const { startSec, durationSec } of lengths) {
    if (lengthM > durationSec * topSpeedMps('swim')) {
      stretches.push({ t: [], metres: [] });
      continue;
    }
    const { t, metres } = stretches[stretches.length - 1]!;
    // Starts are written in whole seconds, so a length may seem to begin up to a second off the end of the last.
    const fromSec = t.length > 0 && startSec < endSec + 1.5 ? endSec : startSec;
    const covered = metres[metres.length - 1] ?? 0;
    endSec = fromSec + durationSec;
    t.push(fromSec, endSec);
    metres.push(covered, covered + lengthM);
  }
  return bestsOver(stretches, recordDistancesM('swim'));
}
