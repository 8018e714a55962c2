import type { Pool } from './analysed-leg';
import type { SampleColumn } from './samples';
import type { Sport } from './sports';

/** Records as a device wrote them: in any order, at any rate, with NaN for an absent value. */
export type Records = { timeSec: ArrayLike<number> } & Partial<Record<SampleColumn, ArrayLike<number>>>;

/** What the device itself added up. */
export interface DeviceTotals {
  timerSec?: number;
  elapsedSec?: number;
  distanceM?: number;
  ascentM?: number;
  descentM?: number;
  avgHr?: number;
  maxHr?: number;
  avgPowerW?: number;
}

export interface RecordedLap {
  startSec: number;
  elapsedSec: number;
  timerSec?: number;
  distanceM?: number;
}

/** One leg as read from a file of any format. All times are epoch seconds. */
export interface RecordedLeg {
  /** Null where the file names none. */
  sport: Sport | null;
  indoor?: boolean;
  ebike?: boolean;
  liftServed?: boolean;
  title?: string;
  startSec: number;
  /** The times count from the device's start-up and not from a date. */
  undated?: boolean;
  utcOffsetMin?: number;
  records: Records;
  /** Heart rate that a strap stored by itself, as it does under water. */
  strapHr?: { timeSec: ArrayLike<number>; hr: ArrayLike<number> };
  /** When the timer stood still, in order. */
  stops?: [fromSec: number, toSec: number][];
  totals?: DeviceTotals;
  laps?: RecordedLap[];
  pool?: Pool;
  notes?: string[];
}
