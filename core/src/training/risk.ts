export const RISKS = ['low', 'optimal', 'elevated', 'high'] as const;
export type Risk = (typeof RISKS)[number];

export const RISK_NAMES: Record<Risk, string> = { low: 'Low', optimal: 'Optimal', elevated: 'Elevated', high: 'High' };

export const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;

/** The mean load of the last 7 days over that of the last 28. Null when the 28 hold none. */
export function loadRatioOf(acuteLoad: number, chronicLoad: number): number | null {
  if (chronicLoad <= 0) return null;
  // Rounded far below what a load can tell apart, so that a ratio exactly on a bound stays on it.
  return Math.round((acuteLoad / ACUTE_DAYS / (chronicLoad / CHRONIC_DAYS)) * 1e9) / 1e9;
}

export function riskOf(ratio: number): Risk {
  if (ratio < 0.8) return 'low';
  if (ratio <= 1.3) return 'optimal';
  return ratio <= 1.5 ? 'elevated' : 'high';
}
