import { roundTo } from '../text/numbers';
import { CURVE_DURATIONS_SEC, KEY_DURATIONS_SEC, packedLength, packedWatts } from './curve-grid';

/** Where the five key durations lie on the grid. */
export const KEY_INDEXES = KEY_DURATIONS_SEC.map((durationSec) => CURVE_DURATIONS_SEC.indexOf(durationSec));

/** One session's packed curve, with the athlete's weight on its day. */
export interface RideCurve {
  watts: Uint8Array;
  weightKg: number | null;
}

export interface CurveBest<Ride> {
  durationSec: number;
  watts: number;
  wattsPerKg: number | null;
  ride: Ride;
}

/** The best of the rides at each duration, by watts or by watts per kilogram. Of equals, the first in the list holds it. */
export function mergeCurves<Ride extends RideCurve>(rides: readonly Ride[], perKg = false): CurveBest<Ride>[] {
  const scores = new Float64Array(CURVE_DURATIONS_SEC.length).fill(-1);
  const holders: Ride[] = [];
  for (const ride of rides) {
    const divisor = perKg ? ride.weightKg : 1;
    if (!divisor) continue;
    for (let index = 0, { watts } = ride, length = packedLength(watts); index < length; index++) {
      const score = packedWatts(watts, index) / divisor;
      if (score > scores[index]!) [scores[index], holders[index]] = [score, ride];
    }
  }
  return holders.map((ride, index) => {
    const watts = packedWatts(ride.watts, index);
    return {
      durationSec: CURVE_DURATIONS_SEC[index]!,
      watts,
      wattsPerKg: ride.weightKg && roundTo(watts / ride.weightKg, 2),
      ride,
    };
  });
}

/** In ml/kg/min, from the best five minutes of cycling. */
export const vo2maxOf = (fiveMinuteWatts: number, weightKg: number): number =>
  roundTo((10.8 * fiveMinuteWatts) / weightKg + 7, 1);
