import { MAX_POWER_W, mergeRecords, type Track } from './merge-records';
import type { RecordedLeg } from './recorded-leg';
import type { Samples } from './samples';
import { absentColumn, firstRowFrom, median, summarise } from './series';
import { travelByOdometer, travelByPosition, travelBySpeed, type Travel } from './travel';

type Span = [fromSec: number, toSec: number];

/** The most timer time that one leg may hold. It bounds the memory that filling takes. */
export const MAX_LEG_DAYS = 14;

export class LegTooLong extends Error {}

const MIN_GAP_SEC = 30;
const ALWAYS_GAP_SEC = 6 * 3600;
const OUTLIER_SEC = 30;

/** The longest step that is filled. */
function longestStepSec(timeSec: Float64Array): number {
  const steps = timeSec.subarray(1).map((second, row) => second - timeSec[row]!);
  return Math.min(ALWAYS_GAP_SEC, Math.max(MIN_GAP_SEC, 4 * (median(steps) ?? 0)));
}

/** Whether a stopped timer, of ascending stops, lies between two times. */
function stopFinder(stops: Span[]): (fromSec: number, toSec: number) => boolean {
  const ends = stops.map(([, toSec]) => toSec);
  return (fromSec, toSec) => (stops[firstRowFrom(ends, fromSec + 0.5)]?.[0] ?? Infinity) < toSec;
}

/** Every second with the timer running. */
function runningSeconds(timeSec: Float64Array, stepSec: number, stops: Span[]): Float64Array {
  const isStopped = stopFinder(stops);
  const seconds: number[] = [];
  for (let row = 0; row < timeSec.length; row++) {
    const toSec = timeSec[row]!;
    const fromSec = row > 0 && toSec - timeSec[row - 1]! <= stepSec ? timeSec[row - 1]! + 1 : toSec;
    for (let second = fromSec; second <= toSec; second++) if (!isStopped(second, second)) seconds.push(second);
    if (seconds.length > MAX_LEG_DAYS * 86_400) throw new LegTooLong();
  }
  return new Float64Array(seconds);
}

type Between = (from: number, to: number, share: number) => number;
const linear: Between = (from, to, share) => from + (to - from) * share;
const held: Between = (from) => from;
const aroundTheGlobe: Between = (from, to, share) => (Math.abs(to - from) > 180 ? from : linear(from, to, share));

/** A sensor's value at each of the seconds, filled across its own steps of at most `stepSec`. */
function fill(
  timeSec: Float64Array,
  values: Float64Array | null | undefined,
  seconds: Float64Array,
  stepSec: number,
  between: Between,
): Float64Array | null {
  if (!values) return null;
  const filled = absentColumn(seconds.length);
  for (let row = 0, last = -1, target = 0; row < timeSec.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    const spanSec = last < 0 ? Infinity : timeSec[row]! - timeSec[last]!;
    for (; target < seconds.length && seconds[target]! <= timeSec[row]!; target++) {
      if (seconds[target] === timeSec[row]) filled[target] = value;
      else if (last >= 0 && spanSec <= stepSec) {
        filled[target] = between(values[last]!, value, (seconds[target]! - timeSec[last]!) / spanSec);
      }
    }
    last = row;
  }
  return summarise(filled) && filled;
}

/** Takes the short stretches that lie between jumps, or between a jump and an end, off the route. */
function dropOutliers({ timeSec, lat, lon }: Track, jumps: Span[]): void {
  if (!lat || !lon || jumps.length === 0) return;
  const edges = [timeSec[lat.findIndex(Number.isFinite)]!, ...jumps.flat(), timeSec[timeSec.length - 1]!];
  for (let index = 0; index < edges.length; index += 2) {
    const [fromSec, toSec] = [edges[index]!, edges[index + 1]!];
    if (toSec - fromSec > OUTLIER_SEC) continue;
    for (const column of [lat, lon]) column.fill(NaN, firstRowFrom(timeSec, fromSec), firstRowFrom(timeSec, toSec + 1));
  }
}

/** Over the five seconds around each row, which evens out the noise of GPS. */
function speedFrom(seconds: Float64Array, distanceM: Float64Array): Float64Array {
  return distanceM.map((_, row) => {
    const from = seconds[row - 2] === seconds[row]! - 2 ? row - 2 : row;
    const to = seconds[row + 2] === seconds[row]! + 2 ? row + 2 : row;
    return (distanceM[to]! - distanceM[from]!) / (to - from);
  });
}

const counted = (count: number, what: string): string => `${count} ${what}${count === 1 ? '' : 's'}`;

export interface CleanedSamples {
  /** Epoch seconds at which `samples.t` is 0. */
  startSec: number;
  samples: Samples;
  /** In seconds from the start. No record may span one. */
  jumps: Span[];
  notes: string[];
}

export function cleanSamples(leg: RecordedLeg, topMps: number): CleanedSamples {
  const { track, powerSpikes, strayRecords } = mergeRecords(
    leg.records,
    leg.totals?.timerSec ? leg.startSec : undefined,
  );
  const { timeSec } = track;
  const stops = leg.stops ?? [];
  const stepSec = longestStepSec(timeSec);
  const isStopped = stopFinder(stops);
  const isPause = (fromSec: number, toSec: number): boolean => toSec - fromSec > stepSec || isStopped(fromSec, toSec);

  const byPosition = travelByPosition(track, topMps, isPause);
  // In a pool the count rises by a whole length at once.
  const travel: Travel | null =
    travelByOdometer(track, leg.pool ? Infinity : topMps) ?? byPosition ?? travelBySpeed(track, topMps, isPause);
  dropOutliers(track, byPosition?.jumps ?? []);

  let seconds = runningSeconds(timeSec, stepSec, stops);
  let hr = fill(timeSec, track.hr, seconds, stepSec, linear);
  if (leg.strapHr && (summarise(hr)?.count ?? 0) < (leg.totals?.timerSec ?? seconds.length) / 2) {
    const strap = mergeRecords(leg.strapHr).track;
    seconds = runningSeconds(Float64Array.from(new Set([...timeSec, ...strap.timeSec])).sort(), stepSec, stops);
    hr = fill(strap.timeSec, strap.hr, seconds, stepSec, linear) ?? fill(timeSec, track.hr, seconds, stepSec, linear);
  }

  const filled = (values: Float64Array | null | undefined, between = linear, reachSec = stepSec): Float64Array | null =>
    fill(timeSec, values, seconds, reachSec, between);
  const distanceM = filled(travel?.distanceM, linear, Infinity);
  const firstSec = seconds[0] ?? Math.round(leg.startSec);
  const leadSec = firstSec - Math.round(leg.startSec);
  const startSec = leadSec > 0 && leadSec < ALWAYS_GAP_SEC ? firstSec - leadSec : firstSec;
  const samples: Samples = {
    t: new Uint32Array(seconds.map((second) => second - startSec)),
    hr,
    powerW: filled(track.powerW, held),
    cadence: filled(track.cadence, held),
    speedMps:
      filled(track.speedMps?.map((speed) => (speed > topMps ? NaN : speed))) ??
      (distanceM && speedFrom(seconds, distanceM)),
    distanceM,
    altM: filled(track.altM),
    lat: filled(track.lat),
    lon: filled(track.lon, aroundTheGlobe),
  };

  const jumps = travel?.jumps ?? [];
  const gpsJumps = byPosition?.jumps.length ?? 0;
  const notes = [
    powerSpikes > 0 && `Dropped ${counted(powerSpikes, 'power reading')} above ${MAX_POWER_W} W.`,
    gpsJumps > 0 && `Dropped ${counted(gpsJumps, 'GPS jump')}.`,
    gpsJumps === 0 && jumps.length > 0 && `Dropped ${counted(jumps.length, 'jump')} in distance.`,
    strayRecords > 0 && `Dropped ${counted(strayRecords, 'record')} with an impossible time.`,
  ];
  return {
    startSec,
    samples,
    jumps: jumps.map(([fromSec, toSec]) => [fromSec - startSec, toSec - startSec]),
    notes: notes.filter((note) => note !== false),
  };
}
