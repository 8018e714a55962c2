import type { Samples } from './samples';
import type { Sport } from './sports';

export interface DistanceBest {
  distanceM: number;
  bestSec: number;
  /** Where the fastest stretch begins, in seconds from the leg's start. */
  startSec: number;
}

export interface Lap {
  startSec: number;
  durationSec: number;
  distanceM: number;
  avgHr: number | null;
  avgPowerW: number | null;
}

/** One length swum. Rests are the time between lengths. */
export interface PoolLength {
  startSec: number;
  durationSec: number;
  stroke: string | null;
  strokes: number | null;
}

export interface Pool {
  lengthM: number;
  lengths: PoolLength[];
}

/** All that a file says about one leg, with nothing that depends on the athlete's thresholds. */
export interface AnalysedLeg {
  sport: Sport;
  /** A guessed sport has no distance bests until the athlete confirms it. */
  sportGuessed: boolean;
  indoor: boolean;
  ebike: boolean;
  liftServed: boolean;
  /** The name that the file gives the workout. */
  title: string | null;
  /** Epoch milliseconds, or null for a file without a date. `notes` then already says so. */
  startMs: number | null;
  /** The file's own offset, where it has one within 14 hours. */
  utcOffsetMin: number | null;
  /** Whole numbers, from here to `avgCadence`, except `normPowerW`. */
  durationSec: number;
  elapsedSec: number;
  distanceM: number;
  elevGainM: number;
  elevLossM: number;
  avgHr: number | null;
  maxHr: number | null;
  avgPowerW: number | null;
  maxPowerW: number | null;
  normPowerW: number | null;
  avgCadence: number | null;
  /** Sentences for the athlete about what was dropped or is missing. */
  notes: string[];
  /** Whole seconds at each heart rate, where the index is the bpm. Null where heart rate covers under half the leg. */
  secondsByBpm: number[] | null;
  /** Best mean watts at each of `CURVE_DURATIONS_SEC`, ending where the leg does. */
  curve: number[] | null;
  distanceBests: DistanceBest[];
  laps: Lap[];
  pool: Pool | null;
  /** The stretches between long pauses, in seconds from the start: what duplicates are judged on. */
  activeSpans: [fromSec: number, toSec: number][];
  /** At most 200 points of the whole, untrimmed route, for thumbnails. Null without GPS. */
  outline: [lat: number, lon: number][] | null;
  samples: Samples;
}
