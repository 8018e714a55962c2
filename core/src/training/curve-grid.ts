/** The five durations that are always marked and listed. */
export const KEY_DURATIONS_SEC = [5, 60, 300, 1200, 3600] as const;

/** Stored curves name their grid. A change to the durations needs a new version and a migration. */
export const CURVE_GRID_VERSION = 1;

const STEPS: [untilSec: number, stepSec: number][] = [
  [20, 1],
  [30, 2],
  [120, 5],
  [300, 10],
  [600, 30],
  [1800, 60],
  [3600, 120],
  [7200, 300],
  [21_600, 900],
  [43_200, 1800],
  [86_400, 7200],
];

/** The durations at which every power curve is measured, from 1 s to 24 h. */
export const CURVE_DURATIONS_SEC: readonly number[] = STEPS.flatMap(([untilSec, stepSec], index) => {
  const fromSec = STEPS[index - 1]?.[0] ?? 0;
  return Array.from({ length: (untilSec - fromSec) / stepSec }, (_, step) => fromSec + (step + 1) * stepSec);
});

/** Best mean watts by grid position, as two bytes of tenths of a watt each. It ends where the session does. */
export function packCurve(watts: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(watts.length * 2));
  watts.forEach((value, index) => view.setUint16(index * 2, Math.round(value * 10), true));
  return new Uint8Array(view.buffer);
}

export const packedLength = (packed: Uint8Array): number => packed.length >> 1;
export const packedWatts = (packed: Uint8Array, index: number): number =>
  (packed[index * 2]! | (packed[index * 2 + 1]! << 8)) / 10;

export const unpackCurve = (packed: Uint8Array): number[] =>
  Array.from({ length: packedLength(packed) }, (_, index) => packedWatts(packed, index));
