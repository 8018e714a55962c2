import type { PastResult } from '@club/core/contract/results';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { SPORT_NAMES } from '@club/core/training/sports';
import { counted, formatNumber, type Hue } from '@/ui';

export const seriesName = ({ measure, sport, distance }: PastResult): string =>
  measure === 'field' ? SPORT_NAMES[sport] : `${SPORT_NAMES[sport]} ${distance}`;

export const topShare = (percent: number): string => `Top ${Math.ceil(percent)}%`;

/** For a change in which less is better. */
export const hueOf = (change: number): Hue => (change < 0 ? 'green' : change > 0 ? 'amber' : 'slate');

/** `−1:20`, `+0:00.35` */
export const signedTime = (changeSec: number): string =>
  `${changeSec < 0 ? '−' : changeSec > 0 ? '+' : '±'}${formatStopwatch(Math.abs(changeSec), 2)}`;

export function trendInWords(measure: PastResult['measure'], change: number): string {
  if (measure === 'time') {
    return change === 0 ? 'Same time' : `${formatStopwatch(Math.abs(change), 2)} ${change < 0 ? 'faster' : 'slower'}`;
  }
  const points =
    Math.abs(change) < 1
      ? `${formatNumber(Math.abs(change), 1)} points`
      : counted(Math.round(Math.abs(change)), 'point');
  return change === 0 ? 'Same place in the field' : `${points} ${change < 0 ? 'up' : 'down'} the field`;
}
