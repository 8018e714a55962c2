import type { Records } from './recorded-leg';
import { SAMPLE_COLUMNS, type SampleColumn } from './samples';
import { absentColumn, summarise } from './series';

/** Records in time order, one for each whole second that has any. */
export type Track = { timeSec: Float64Array } & Record<SampleColumn, Float64Array | null>;

export const MAX_POWER_W = 2500;
export const MAX_HR = 250;

/** What a working sensor can report, both ends included. */
const RANGES: Record<SampleColumn, [min: number, max: number]> = {
  hr: [1, MAX_HR],
  powerW: [0, MAX_POWER_W],
  cadence: [0, 254],
  speedMps: [0, 50],
  distanceM: [0, 1e8],
  altM: [-499, 9000],
  lat: [-90, 90],
  lon: [-180, 180],
};

const DAY_SEC = 86_400;
const FEW_RECORDS = 10;

function rowsInTimeOrder(timeSec: ArrayLike<number>): number[] {
  const rows: number[] = [];
  for (let row = 0; row < timeSec.length; row++) if (Number.isFinite(timeSec[row])) rows.push(row);
  return rows.sort((a, b) => timeSec[a]! - timeSec[b]!);
}

/** The rows without those whose clock was wrong: a few that lie a day from the rest, or any a year away. */
function trustedRows(timeSec: ArrayLike<number>, rows: number[], knownStartSec = NaN): number[] {
  const runs: number[][] = [];
  let lastSec = -Infinity;
  for (const row of rows) {
    if (timeSec[row]! - lastSec > DAY_SEC) runs.push([]);
    runs[runs.length - 1]!.push(row);
    lastSec = timeSec[row]!;
  }
  if (runs.length < 2) return rows;
  const main = runs.reduce((longest, run) => (run.length > longest.length ? run : longest));
  const belongs = (run: number[]): boolean =>
    (run.length >= FEW_RECORDS || Math.abs(timeSec[run[0]!]! - knownStartSec) < DAY_SEC) &&
    Math.abs(timeSec[run[0]!]! - timeSec[main[0]!]!) < 365 * DAY_SEC;
  return runs.filter((run) => run === main || belongs(run)).flat();
}

function dropHalfPositions({ lat, lon }: Track): void {
  if (!lat || !lon) return;
  for (let row = 0; row < lat.length; row++) {
    if (Number.isNaN(lat[row]! + lon[row]!) || (lat[row] === 0 && lon[row] === 0)) lat[row] = lon[row] = NaN;
  }
}

export interface MergedRecords {
  track: Track;
  powerSpikes: number;
  strayRecords: number;
}

/** Sorts and merges the records, and drops what no sensor can have measured. A sensor that only says 0 is absent. */
export function mergeRecords(records: Records, knownStartSec?: number): MergedRecords {
  const timed = rowsInTimeOrder(records.timeSec);
  const rows = trustedRows(records.timeSec, timed, knownStartSec);
  const seconds: number[] = [];
  const targets = rows.map((row) => {
    const second = Math.round(records.timeSec[row]!);
    if (second !== seconds[seconds.length - 1]) seconds.push(second);
    return seconds.length - 1;
  });
  let powerSpikes = 0;

  function mergeColumn(name: SampleColumn): Float64Array | null {
    const values = records[name];
    if (!values) return null;
    const [min, max] = RANGES[name];
    const merged = absentColumn(seconds.length);
    let measured = name === 'lat' || name === 'lon';
    for (let index = 0; index < rows.length; index++) {
      const value = values[rows[index]!]!;
      if (value >= min && value <= max) {
        merged[targets[index]!] = value;
        measured ||= value !== 0;
      } else if (name === 'powerW' && value > max) powerSpikes++;
    }
    return measured ? merged : null;
  }

  const columns = Object.fromEntries(SAMPLE_COLUMNS.map((name) => [name, mergeColumn(name)]));
  const track = { timeSec: new Float64Array(seconds), ...columns } as Track;
  dropHalfPositions(track);
  if (!track.lon || !summarise(track.lat)) track.lat = track.lon = null;
  return { track, powerSpikes, strayRecords: timed.length - rows.length };
}
