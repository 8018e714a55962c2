import type { Samples } from './samples';
import { firstRowFrom, presentValues, summarise } from './series';

export interface StretchFigures {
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

const changeIn = (values?: Float64Array | null): number | null =>
  values && values.length > 1 ? values.at(-1)! - values[0]! : null;

/** The figures of the elapsed seconds from `fromSec` up to `toSec`. */
export function figuresBetween(samples: Samples, fromSec: number, toSec: number): StretchFigures {
  const [first, end] = [firstRowFrom(samples.t, fromSec), firstRowFrom(samples.t, toSec)];
  const [hr, powerW, speedMps] = [samples.hr, samples.powerW, samples.speedMps].map((column) =>
    summarise(column?.subarray(first, end)),
  );
  // Distance and altitude are readings at the start of a second, so the last second ends at the next row.
  const [distances, heights] = [samples.distanceM, samples.altM].map(
    (column) => column && presentValues(column.subarray(first, end + 1)),
  );
  const distanceM = changeIn(distances);
  return {
    durationSec: Math.max(0, end - first),
    distanceM,
    speedMps: distances && distanceM !== null ? distanceM / (distances.length - 1) : (speedMps?.mean ?? null),
    avgHr: hr?.mean ?? null,
    maxHr: hr?.max ?? null,
    avgPowerW: powerW?.mean ?? null,
    maxPowerW: powerW?.max ?? null,
    avgCadence: summarise(samples.cadence?.subarray(first, end), 0)?.mean ?? null,
    altChangeM: changeIn(heights),
  };
}
