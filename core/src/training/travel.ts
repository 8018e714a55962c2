import type { Track } from './merge-records';
import { absentColumn } from './series';
import type { Sport } from './sports';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export function metresBetween(latA: number, lonA: number, latB: number, lonB: number): number {
  const north = Math.sin(((latB - latA) * RADIANS) / 2);
  const east = Math.sin(((lonB - lonA) * RADIANS) / 2);
  const haversine = north * north + Math.cos(latA * RADIANS) * Math.cos(latB * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const TOP_SPEEDS_MPS: Partial<Record<Sport, number>> = {
  run: 12.5,
  swim: 5,
  ski: 30,
  bike: 40,
  mtb: 40,
  enduro: 40,
  alpine: 45,
};

/** A step faster than this is a jump. */
export const topSpeedMps = (sport: Sport | null): number => (sport && TOP_SPEEDS_MPS[sport]) ?? 50;

export interface Travel {
  /** Metres covered so far, at the rows that can tell. */
  distanceM: Float64Array;
  /** The steps that were left out as jumps. */
  jumps: [fromSec: number, toSec: number][];
}

/** Some devices repeat a value for a few seconds and then catch up, which is no jump. */
const STALE_SEC = 10;

/** Adds up the steps between the rows where `marks` has a value. */
function addUp(
  { timeSec }: Track,
  marks: Float64Array,
  topMps: number,
  metres: (from: number, to: number) => number,
): Travel {
  const travel: Travel = { distanceM: absentColumn(timeSec.length), jumps: [] };
  let total = 0;
  let stillSec = 0;
  for (let row = 0, last = -1; row < timeSec.length; row++) {
    if (Number.isNaN(marks[row])) continue;
    if (last >= 0) {
      const step = metres(last, row);
      const stepSec = timeSec[row]! - timeSec[last]!;
      if (step > topMps * (stepSec + stillSec)) travel.jumps.push([timeSec[last]!, timeSec[row]!]);
      else total += step;
      stillSec = step === 0 ? Math.min(STALE_SEC, stillSec + stepSec) : 0;
    }
    travel.distanceM[row] = total;
    last = row;
  }
  return travel;
}

type IsPause = (fromSec: number, toSec: number) => boolean;

/** The way covered during a pause does not count, since its time does not. */
export function travelByPosition(track: Track, topMps: number, isPause: IsPause): Travel | null {
  const { timeSec, lat, lon } = track;
  if (!lat || !lon) return null;
  const paused = new Uint32Array(timeSec.length);
  for (let row = 1; row < paused.length; row++) {
    paused[row] = paused[row - 1]! + Number(isPause(timeSec[row - 1]!, timeSec[row]!));
  }
  return addUp(track, lat, topMps, (from, to) =>
    paused[from] === paused[to] ? metresBetween(lat[from]!, lon[from]!, lat[to]!, lon[to]!) : 0,
  );
}

const LONGEST_SLIP_M = 200;

/** The device's own count may run on from an earlier leg, slip back a little, or start again from zero. */
export function travelByOdometer(track: Track, topMps: number): Travel | null {
  const { distanceM } = track;
  if (!distanceM) return null;
  let highest = NaN;
  const travel = addUp(track, distanceM, topMps, (from, to) => {
    const reading = distanceM[to]!;
    if (Number.isNaN(highest)) highest = distanceM[from]!;
    if (reading < Math.max(highest / 2, highest - LONGEST_SLIP_M)) highest = reading;
    const step = Math.max(0, reading - highest);
    highest += step;
    return step;
  });
  return travel.distanceM.some((metres) => metres > 0) ? travel : null;
}

export function travelBySpeed(track: Track, topMps: number, isPause: IsPause): Travel | null {
  const { timeSec, speedMps } = track;
  if (!speedMps) return null;
  return addUp(track, speedMps, topMps, (from, to) =>
    isPause(timeSec[from]!, timeSec[to]!) ? 0 : speedMps[to]! * (timeSec[to]! - timeSec[from]!),
  );
}
