import type { Samples } from './samples';

export interface Stretch {
  /** Timer time: pauses inside the stretch count for nothing. */
  durationSec: number;
  distanceM: number | null;
  speedMps: number | null;
  avgHr: number | null;
  maxHr: number | null;
  avgPowerW: number | null;
  maxPowerW: number | null;
  avgCadence: number | null;
  /** From the first second to the last, negative downhill. */
  altChangeM: number | null;
}

const mean = (values: Float64Array): number | null =>
  values.length ? values.reduce((a, b) => a + b) / values.length : null;
const max = (values: Float64Array): number | null => (values.length ? values.reduce((a, b) => Math.max(a, b)) : null);
const change = (values: Float64Array): number | null => (values.length > 1 ? values.at(-1)! - values[0]! : null);

/** The figures of the elapsed seconds from `fromSec` up to `toSec`. */
export function stretchOf(samples: Samples, fromSec: number, toSec: number): Stretch {
  const rowAt = (sec: number): number => samples.t.findLastIndex((t) => t < sec) + 1;
  const [first, end] = [rowAt(fromSec), rowAt(toSec)];
  const known = (column: Float64Array | null, until = end): Float64Array =>
    column?.subarray(first, until).filter((value) => !Number.isNaN(value)) ?? new Float64Array();
  // A distance is a reading at the start of a second, so the stretch's last second ends at the next row.
  const distances = known(samples.distanceM, end + 1);
  const [hr, powerW, distanceM] = [known(samples.hr), known(samples.powerW), change(distances)];
  return {
    durationSec: Math.max(0, end - first),
    distanceM,
    speedMps: distanceM === null ? mean(known(samples.speedMps)) : distanceM / (distances.length - 1),
    avgHr: mean(hr),
    maxHr: max(hr),
    avgPowerW: mean(powerW),
    maxPowerW: max(powerW),
    avgCadence: mean(known(samples.cadence).filter((rpm) => rpm > 0)),
    altChangeM: change(known(samples.altM, end + 1)),
  };
}
