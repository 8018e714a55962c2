import { roundTo } from '../text/numbers';
import type { Samples } from './samples';

const DECIMALS = { hr: 0, powerW: 0, cadence: 0, speedMps: 2, altM: 1, lat: 6, lon: 6 };
type ChartColumn = keyof typeof DECIMALS;

export type ThinnedSamples = { t: number[] } & Record<ChartColumn, (number | null)[] | null>;

const BUCKETS = 500;
const SHORTEST_DRAWN_PAUSE_SEC = 30;

/** Rows `first` to `last`, which become at most two points. */
interface Bucket {
  first: number;
  last: number;
  beforePause: boolean;
}

/** A pause ends a bucket only if it is wide enough to be seen, which bounds the number of buckets. */
function bucketsOf(t: Uint32Array): Bucket[] {
  const size = Math.max(2, Math.ceil(t.length / BUCKETS));
  const pauseSec = Math.max(SHORTEST_DRAWN_PAUSE_SEC, (t.at(-1) ?? 0) / BUCKETS);
  const buckets: Bucket[] = [];
  for (let row = 0, first = 0; row < t.length; row++) {
    const beforePause = row + 1 < t.length && t[row + 1]! - t[row]! > pauseSec;
    if (beforePause || row - first + 1 === size || row + 1 === t.length) {
      buckets.push({ first, last: row, beforePause });
      first = row + 1;
    }
  }
  return buckets;
}

/** The bucket's lowest and highest value, in the order in which they came. */
function extremes(values: Float64Array, { first, last }: Bucket): [number, number] {
  let [low, high] = [first, first];
  for (let row = first; row <= last; row++) {
    if (values[row]! < values[low]! || Number.isNaN(values[low])) low = row;
    if (values[row]! > values[high]! || Number.isNaN(values[high])) high = row;
  }
  return [values[Math.min(low, high)]!, values[Math.max(low, high)]!];
}

/** About 1,000 rows for charts. Every sensor keeps its peaks and troughs, and a row of nulls marks a pause. */
export function thinSamples(samples: Samples): ThinnedSamples {
  const buckets = bucketsOf(samples.t);
  // The second point lies mid-bucket, so that points are evenly spaced, except where the line ends.
  const secondRow = ({ first, last, beforePause }: Bucket): number =>
    beforePause || last + 1 === samples.t.length ? last : Math.ceil((first + last) / 2);
  const spread = (pair: (bucket: Bucket) => [number, number], inPause: (last: number) => number): number[] =>
    buckets.flatMap((bucket) => [
      ...pair(bucket).slice(0, bucket.first === bucket.last ? 1 : 2),
      ...(bucket.beforePause ? [inPause(bucket.last)] : []),
    ]);
  const picked = (values: ArrayLike<number>, inPause: (last: number) => number): number[] =>
    spread((bucket) => [values[bucket.first]!, values[secondRow(bucket)]!], inPause);

  function column(name: ChartColumn): (number | null)[] | null {
    const values = samples[name];
    if (!values) return null;
    const thinned =
      name === 'lat' || name === 'lon'
        ? picked(values, (last) => values[last]!)
        : spread(
            (bucket) => extremes(values, bucket),
            () => NaN,
          );
    return thinned.every(Number.isNaN)
      ? null
      : thinned.map((value) => (Number.isNaN(value) ? null : roundTo(value, DECIMALS[name])));
  }
  const columns = (Object.keys(DECIMALS) as ChartColumn[]).map((name) => [name, column(name)]);
  return { t: picked(samples.t, (last) => samples.t[last]! + 1), ...Object.fromEntries(columns) } as ThinnedSamples;
}
