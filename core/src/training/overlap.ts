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
