import { freshnessOf } from '../training/form';
import type { Risk } from '../training/risk';
import { ABSENCE_NAMES, type AbsenceKind, type Compliance, type PlanStatus } from './outcome';

/** After this long without a session, form says more about missing uploads than about the athlete. */
export const SILENT_AFTER_DAYS = 7;

/** From the most pressing down. */
export const ATTENTION_LEVELS = ['act', 'watch', 'noData', 'fine'] as const;
export type AttentionLevel = (typeof ATTENTION_LEVELS)[number];

export type WeekTally = Record<Compliance | 'skipped' | 'planned', number>;

export function tallyWeek(plans: readonly { status: PlanStatus; compliance: Compliance | null }[]): WeekTally {
  const tally = { onTarget: 0, partly: 0, missed: 0, skipped: 0, planned: 0 };
  for (const { status, compliance } of plans) tally[compliance ?? (status === 'skipped' ? status : 'planned')] += 1;
  return tally;
}

export interface Signs {
  /** Null for someone who has no session at all. */
  daysSinceSession: number | null;
  load: { form: number; rampRate: number; rampFlagged: boolean; injuryRisk: Risk | null } | null;
  absence: AbsenceKind | null;
  week: WeekTally;
}

export const isSilent = (daysSinceSession: number | null): boolean =>
  (daysSinceSession ?? Infinity) >= SILENT_AFTER_DAYS;

export const isVeryTired = (form: number): boolean => freshnessOf(form) === 'overreaching';

export interface Attention {
  level: AttentionLevel;
  /** The most pressing first. */
  reasons: string[];
}

export function attentionOf({ daysSinceSession, load, absence, week }: Signs): Attention {
  const stopped = daysSinceSession !== null && isSilent(daysSinceSession);
  const checks: [AttentionLevel, string | false | null][] = [
    ['act', absence !== 'away' && absence && `Marked as ${ABSENCE_NAMES[absence].toLowerCase()}`],
    ['act', load?.injuryRisk === 'high' && 'High injury risk'],
    ['watch', stopped && absence !== 'away' && `No session for ${daysSinceSession} days`],
    ['watch', load?.injuryRisk === 'elevated' && 'Elevated injury risk'],
    ['watch', load && load.rampFlagged && `Fitness up ${load.rampRate.toFixed(1)} in a week`],
    ['watch', load && isVeryTired(load.form) && 'Very tired'],
    ['watch', week.missed > 0 && `Missed ${week.missed} ${week.missed === 1 ? 'session' : 'sessions'} this week`],
    ['noData', stopped && absence === 'away' && `Away, no session for ${daysSinceSession} days`],
    ['noData', daysSinceSession === null && 'No sessions yet'],
  ];
  const found = checks.flatMap(([level, reason]) => (reason ? [{ level, reason }] : []));
  return { level: found[0]?.level ?? 'fine', reasons: found.map(({ reason }) => reason) };
}

export const byUrgency = (a: Attention, b: Attention): number =>
  ATTENTION_LEVELS.indexOf(a.level) - ATTENTION_LEVELS.indexOf(b.level) || b.reasons.length - a.reasons.length;
