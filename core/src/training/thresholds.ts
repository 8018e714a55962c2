import type { Day } from '../calendar/days';

export const THRESHOLD_KINDS = [
  'weightKg',
  'maxHr',
  'restingHr',
  'ftpW',
  'thresholdPaceSecPerKm',
  'swimThresholdSecPer100m',
] as const;
export type ThresholdKind = (typeof THRESHOLD_KINDS)[number];
export type Thresholds = Record<ThresholdKind, number | null>;

/** The date of a first value that was entered without one. */
export const SINCE_ALWAYS: Day = '1900-01-01';

export interface DatedThreshold {
  kind: ThresholdKind;
  effectiveFrom: Day;
  value: number | null;
}

/** The entry in force on a day, from a history sorted by date. The first one covers all earlier time. */
export function entryOn<T extends DatedThreshold>(history: readonly T[], kind: ThresholdKind, day: Day): T | undefined {
  const entries = history.filter((entry) => entry.kind === kind);
  return entries.findLast((entry) => entry.effectiveFrom <= day) ?? entries[0];
}

export function thresholdsOn(history: readonly DatedThreshold[], day: Day): Thresholds {
  const pairs = THRESHOLD_KINDS.map((kind) => [kind, entryOn(history, kind, day)?.value ?? null]);
  return Object.fromEntries(pairs) as Thresholds;
}
