import { formatStopwatch } from '../text/stopwatch';

export const OUTCOMES = ['finished', 'dnf', 'dns'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const OUTCOME_NAMES: Record<Outcome, string> = { finished: 'Finished', dnf: 'DNF', dns: 'DNS' };

export interface Finish {
  distance: string;
  status: Outcome;
  finishSec: number | null;
  place: number | null;
  fieldSize: number | null;
}

/** `2:31:10`, `1:02.35`, `DNF` */
export const formatFinish = ({ status, finishSec }: Pick<Finish, 'status' | 'finishSec'>): string =>
  finishSec === null ? OUTCOME_NAMES[status] : formatStopwatch(finishSec, 2);

/** `Place 12 of 140` */
export const formatPlace = ({ place, fieldSize }: Pick<Finish, 'place' | 'fieldSize'>): string | null =>
  place === null ? null : `Place ${place}${fieldSize === null ? '' : ` of ${fieldSize}`}`;

const LAST = Number.MAX_SAFE_INTEGER;

/** By distance as the race lists them, then finishers by time and place, then DNF and DNS. */
export const inTableOrder = <T extends Finish>(results: readonly T[], distances: readonly string[]): T[] =>
  [...results].sort(
    (a, b) =>
      distances.indexOf(a.distance) - distances.indexOf(b.distance) ||
      OUTCOMES.indexOf(a.status) - OUTCOMES.indexOf(b.status) ||
      (a.finishSec ?? LAST) - (b.finishSec ?? LAST) ||
      (a.place ?? LAST) - (b.place ?? LAST),
  );
