import type { Day } from '../calendar/days';
import { isSameKind, type Sport } from '../training/sports';

export const PLAN_STATUSES = ['planned', 'done', 'missed', 'skipped'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const COMPLIANCES = ['onTarget', 'partly', 'missed'] as const;
export type Compliance = (typeof COMPLIANCES)[number];

export const ABSENCE_KINDS = ['ill', 'injured', 'away'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];
export const ABSENCE_NAMES: Record<AbsenceKind, string> = { ill: 'Ill', injured: 'Injured', away: 'Away' };

export const PHASE_KINDS = ['base', 'build', 'taper', 'recovery'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

export interface Timed {
  id: string;
  sport: Sport;
  durationSec: number;
}

/**
 * Pairs one day's open plans with its free sessions, by plan id. The pair nearest in duration goes first, so the
 * order in which sessions arrived decides only a tie.
 */
export function pairUp<S extends Timed>(plans: readonly Timed[], sessions: readonly S[]): Map<string, S> {
  const candidates = plans
    .flatMap((plan) =>
      sessions
        .filter((session) => isSameKind(plan.sport, session.sport))
        .map((session) => ({ plan, session, apartSec: Math.abs(plan.durationSec - session.durationSec) })),
    )
    .sort((a, b) => a.apartSec - b.apartSec);
  const [pairs, taken] = [new Map<string, S>(), new Set<S>()];
  for (const { plan, session } of candidates) {
    if (pairs.has(plan.id) || taken.has(session)) continue;
    pairs.set(plan.id, session);
    taken.add(session);
  }
  return pairs;
}

/** The done duration in whole per cent of the planned one. Compliance is judged on this figure, as it is shown. */
export const percentDone = (plannedMin: number, doneSec: number): number =>
  Math.round((doneSec / (plannedMin * 60)) * 100);

export function outcomeOf(
  plan: { date: Day; durationMin: number },
  { doneSec, excused, today }: { doneSec: number | null; excused: boolean; today: Day },
): { status: PlanStatus; compliance: Compliance | null } {
  if (doneSec !== null) {
    const percent = percentDone(plan.durationMin, doneSec);
    return { status: 'done', compliance: percent >= 80 && percent <= 120 ? 'onTarget' : 'partly' };
  }
  if (excused) return { status: 'skipped', compliance: null };
  return plan.date < today ? { status: 'missed', compliance: 'missed' } : { status: 'planned', compliance: null };
}
