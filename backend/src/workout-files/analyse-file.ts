import { analyseLeg, type LegChoice } from '@club/core/training/analyse-leg';
import { LegTooLong, MAX_LEG_DAYS } from '@club/core/training/clean-samples';
import type { Sport } from '@club/core/training/sports';
import { FileFault } from './fault';
import { packLeg, type PackedLeg } from './packed-leg';
import { readRecordings } from './read-recordings';

export interface Reading {
  /** For legs whose file names no sport. */
  fallbackSport?: Sport | null;
  /** Gives this leg alone, as what the athlete says it was. */
  only?: { legIndex: number; choice: LegChoice };
}

const MAX_WORKOUTS = 500;
const LONGEST_CHANGEOVER_MS = 30 * 60_000;
const LAST_START_MS = Date.UTC(2200, 0);

/** Legs of one file that follow each other closely are one multisport day. */
function grouped(legs: PackedLeg[]): PackedLeg[][] {
  const groups: PackedLeg[][] = [];
  let endMs = -Infinity;
  for (const leg of legs.sort((a, b) => (a.startMs ?? 0) - (b.startMs ?? 0))) {
    if ((leg.startMs ?? 0) - endMs > LONGEST_CHANGEOVER_MS) groups.push([]);
    groups.at(-1)!.push(leg);
    endMs = (leg.startMs ?? 0) + leg.elapsedSec * 1000;
  }
  return groups;
}

async function analyse(bytes: Buffer, { fallbackSport = null, only }: Reading): Promise<PackedLeg[][]> {
  const files = await readRecordings(bytes);
  const all = files.flat();
  if (all.length > MAX_WORKOUTS) {
    throw new FileFault('tooLarge', `One upload can hold at most ${MAX_WORKOUTS} workouts. Import it as a history.`);
  }
  const recordings = files.flatMap((legs) =>
    grouped(
      legs
        .filter((leg) => !only || leg === all[only.legIndex])
        .map((leg) =>
          packLeg(analyseLeg({ ...leg, sport: leg.sport ?? fallbackSport }, only?.choice), all.indexOf(leg)),
        )
        .filter(
          (leg) => leg.durationSec > 0 && (leg.startMs === null || (leg.startMs > 0 && leg.startMs < LAST_START_MS)),
        ),
    ),
  );
  if (recordings.length === 0) throw new FileFault('notWorkout', 'it holds no recorded workout');
  return recordings;
}

/** Each recording in a file, as its legs in order. Whatever the bytes are, it fails only with a `FileFault`. */
export async function analyseFile(bytes: Buffer, reading: Reading = {}): Promise<PackedLeg[][]> {
  try {
    return await analyse(bytes, reading);
  } catch (error) {
    if (error instanceof FileFault) throw error;
    if (error instanceof LegTooLong) {
      throw new FileFault('tooLarge', `One workout can hold at most ${MAX_LEG_DAYS} days on the timer`);
    }
    throw Object.assign(new FileFault('damaged', 'its content is malformed'), { cause: error });
  }
}
