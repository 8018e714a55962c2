import type { AnalysedLeg } from './analysed-leg';
import { MAX_LEG_DAYS } from './clean-samples';
import { climbOf } from './climb';
import type { RecordedLeg } from './recorded-leg';
import type { Samples } from './samples';
import { summarise } from './series';

type Totals = Pick<AnalysedLeg, 'durationSec' | 'elapsedSec' | 'distanceM' | 'elevGainM' | 'elevLossM'>;

const DAY_SEC = 86_400;
const TOP_CLIMB_MPS = 5;

export const within = (value: number | undefined, min: number, max: number): number | undefined =>
  value !== undefined && value >= min && value <= max ? value : undefined;

/** The device's totals where they are plausible, and else those of the samples. */
export function totalsOf({ totals = {}, pool }: RecordedLeg, samples: Samples, topMps: number): Totals {
  const { t } = samples;
  const spanSec = t[t.length - 1] ?? 0;
  let runningSec = 0;
  for (let row = 1; row < t.length; row++) if (t[row] === t[row - 1]! + 1) runningSec++;

  const writtenElapsedSec = within(totals.elapsedSec, spanSec / 2, spanSec + DAY_SEC);
  const longestSec = t.length > 1 ? 1.05 * Math.max(spanSec, writtenElapsedSec ?? 0) + 60 : DAY_SEC;
  const timerSec =
    within(totals.timerSec, Math.max(0.001, runningSec / 50), Math.min(longestSec, MAX_LEG_DAYS * DAY_SEC)) ??
    (runningSec || (within(writtenElapsedSec, 0, DAY_SEC) ?? 0));
  const elapsedSec = Math.max(timerSec, writtenElapsedSec ?? spanSec);

  const measuredM = (pool && pool.lengthM * pool.lengths.length) || (summarise(samples.distanceM)?.max ?? 0);
  const distanceM = within(totals.distanceM, Math.max(0.001, measuredM / 10), topMps * Math.max(timerSec, 60));
  const { gainM, lossM } = climbOf(samples.altM);
  const mostClimbM = TOP_CLIMB_MPS * Math.max(timerSec, 60);
  return {
    durationSec: timerSec > 0 ? Math.max(1, Math.round(timerSec)) : 0,
    elapsedSec: Math.max(1, Math.round(elapsedSec)),
    distanceM: Math.round(distanceM ?? measuredM),
    elevGainM: Math.round(within(totals.ascentM, 0, mostClimbM) ?? gainM),
    elevLossM: Math.round(within(totals.descentM, 0, mostClimbM) ?? lossM),
  };
}
