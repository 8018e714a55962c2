import type { ResponseOf } from '@club/core/contract/endpoint';
import type { sessionApi, SessionDetail } from '@club/core/contract/session-detail';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { isOnBike, type Sport } from '@club/core/training/sports';
import { distanceOf, formatNumber, paceOf, type MetricProps, type Quantity } from '@/ui';

export type Columns = ResponseOf<typeof sessionApi.samples> & { t: number[] };

export const readsSpeed = (sport: Sport): boolean => isOnBike(sport) || sport === 'alpine';
export const paceName = (sport: Sport): string => (readsSpeed(sport) ? 'Speed' : 'Pace');

/** Devices count a runner's strides, and runners count steps. */
export const cadenceScale = (sport: Sport): number => (sport === 'run' ? 2 : 1);
export const cadenceUnit = (sport: Sport): string => (isOnBike(sport) ? 'rpm' : 'spm');

export const whole = (value: number, unit: string): Quantity => ({ value: formatNumber(value), unit });

const NORMALIZED_POWER =
  'The steady power that would have cost as much as this session did. Surges count for more than they do in the average.';

/** The session's figures, without those that it lacks or the viewer may not see. */
export function figuresOf(session: SessionDetail): (MetricProps | false)[] {
  const { sport, distanceM, durationSec, elapsedSec, elevGainM, elevLossM } = session;
  const figure = (label: string, value: number | null, unit: string): MetricProps | false =>
    value !== null && value > 0 && { label, ...whole(value, unit) };
  const normalized = figure('Normalized', session.normPowerW, 'W');
  return [
    distanceM > 0 && { label: 'Distance', ...distanceOf(distanceM, sport) },
    { label: 'Time', value: formatStopwatch(durationSec) },
    elapsedSec > durationSec + 1 && { label: 'Elapsed', value: formatStopwatch(elapsedSec) },
    distanceM > 0 && durationSec > 0 && { label: paceName(sport), ...paceOf(distanceM / durationSec, sport) },
    !session.liftServed && figure('Climb', elevGainM, 'm'),
    figure('Descent', elevLossM, 'm'),
    figure(session.hrTyped ? 'Typed HR' : 'Avg HR', session.avgHr, 'bpm'),
    figure('Max HR', session.maxHr, 'bpm'),
    figure('Avg power', session.avgPowerW, 'W'),
    normalized && { ...normalized, explanation: NORMALIZED_POWER },
    figure('Max power', session.maxPowerW, 'W'),
    figure('Cadence', session.avgCadence && session.avgCadence * cadenceScale(sport), cadenceUnit(sport)),
  ];
}
