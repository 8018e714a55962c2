import { isSameKind, type Sport } from './sports';

export interface Timed {
  sport: Sport;
  sportGuessed: boolean;
  startAt: string;
  /** The stretches between long pauses, in seconds from the start. */
  activeSpans: readonly (readonly [number, number])[];
}

const activeSec = ({ activeSpans }: Timed): number => activeSpans.reduce((sum, [from, to]) => sum + to - from, 0);

/** Whether the two are of one kind and run together for more than half of the shorter one's active time. */
export function isSameSession(a: Timed, b: Timed): boolean {
  if (!a.sportGuessed && !b.sportGuessed && !isSameKind(a.sport, b.sport)) return false;
  const shiftSec = (Date.parse(b.startAt) - Date.parse(a.startAt)) / 1000;
  let togetherSec = 0;
  for (const [from, to] of a.activeSpans) {
    for (const [otherFrom, otherTo] of b.activeSpans) {
      togetherSec += Math.max(0, Math.min(to, otherTo + shiftSec) - Math.max(from, otherFrom + shiftSec));
    }
  }
  return togetherSec > Math.min(activeSec(a), activeSec(b)) / 2;
}

export interface Source {
  source: 'file' | 'manual';
  durationSec: number;
  elapsedSec: number;
  avgPowerW: number | null;
  avgHr: number | null;
  hrTyped: boolean;
}

const richnessOf = ({ avgPowerW, avgHr, hrTyped }: Source): number =>
  (avgPowerW === null ? 0 : 2) + (avgHr === null || hrTyped ? 0 : 1);

const isFragmentOf = (part: Source, whole: Source): boolean => part.durationSec * 4 < whole.durationSec;

/**
 * Whether a file should supply the data of a session that is already there. Power beats heart rate, but ten minutes
 * from a device that died must not cost the athlete the other three hours. Between equals, a clearly longer one wins.
 */
export function supersedes(file: Source, present: Source): boolean {
  if (present.source === 'manual' || isFragmentOf(present, file)) return true;
  if (isFragmentOf(file, present)) return false;
  const lead = richnessOf(file) - richnessOf(present);
  return lead === 0 ? file.elapsedSec > 1.1 * present.elapsedSec && file.durationSec > present.durationSec : lead > 0;
}
