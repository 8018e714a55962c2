import { roundTo } from '../text/numbers';
import { coursesDiffer, distanceKey, type RaceSport } from './races';
import type { Finish } from './results';

interface Raced extends Finish {
  competitionId: string;
  name: string;
  day: string;
  sport: RaceSport;
  splits: { name: string; sec: number }[];
}

interface Earlier {
  competitionId: string;
  name: string;
  day: string;
}

export interface Compared {
  /** Results with the same key can be compared with each other. */
  series: string;
  measure: 'time' | 'field';
  /** Seconds, or the place as a percentage of the field. Lower is better. */
  score: number | null;
  /** The change of score since the series' previous race. */
  trend: (Earlier & { change: number }) | null;
  personalBest: boolean;
  /** The race whose splits are in `previousSec`. */
  splitsAgainst: Earlier | null;
  splits: { name: string; sec: number; previousSec: number | null }[];
}

const courseOf = ({ sport, distance }: Raced): string => `${sport} ${distanceKey(distance)}`;

/** Where courses differ, splits compare only with an earlier year of the same race. */
const splitKeyOf = (result: Raced): string =>
  coursesDiffer(result.sport)
    ? `${courseOf(result)} ${result.name.toLowerCase().replace(/\b\d{4}\b|\s/g, '')}`
    : courseOf(result);

function scoreOf({ sport, status, finishSec, place, fieldSize }: Raced): number | null {
  if (status !== 'finished') return null;
  if (!coursesDiffer(sport)) return finishSec;
  return place && fieldSize ? (100 * place) / fieldSize : null;
}

const earlier = ({ competitionId, name, day }: Raced): Earlier => ({ competitionId, name, day });

/** Adds to each of an athlete's results, given oldest first, how it compares with the others. */
export function compared<T extends Raced>(results: readonly T[]): (Omit<T, 'splits'> & Compared)[] {
  const latest = new Map<string, { result: T; score: number }>();
  const best = new Map<string, { result: T; score: number }>();
  const latestSplits = new Map<string, T>();
  const rows = results.map((result) => {
    const byField = coursesDiffer(result.sport);
    const [series, score] = [byField ? result.sport : courseOf(result), scoreOf(result)];
    const [before, splitsBefore] = [latest.get(series), latestSplits.get(splitKeyOf(result))];
    if (score !== null) {
      latest.set(series, { result, score });
      if (score < (best.get(series)?.score ?? Infinity)) best.set(series, { result, score });
    }
    if (result.splits.length > 0) latestSplits.set(splitKeyOf(result), result);
    const splits = result.splits.map((split) => ({
      ...split,
      previousSec:
        splitsBefore?.splits.find(({ name }) => name.toLowerCase() === split.name.toLowerCase())?.sec ?? null,
    }));
    return {
      ...result,
      series,
      measure: byField ? ('field' as const) : ('time' as const),
      score,
      trend: before && score !== null ? { ...earlier(before.result), change: roundTo(score - before.score, 2) } : null,
      splitsAgainst: splitsBefore && splits.some((split) => split.previousSec !== null) ? earlier(splitsBefore) : null,
      splits,
    };
  });
  return rows.map((row, index) => ({ ...row, personalBest: best.get(row.series)?.result === results[index] }));
}
