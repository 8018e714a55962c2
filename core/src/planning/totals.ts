import type { PlannedSession } from '../contract/plans';
import type { SessionSummary } from '../contract/sessions';
import { SPORTS, type Sport } from '../training/sports';

export interface Totals {
  plannedSec: number;
  plannedLoad: number;
  doneSec: number;
  doneLoad: number;
}

type Planned = Pick<PlannedSession, 'sport' | 'durationMin' | 'plannedLoad' | 'completedSessionId'>;
type Done = Pick<SessionSummary, 'id' | 'sport' | 'durationSec' | 'tss'>;

const sum = <T>(items: T[], amountOf: (item: T) => number): number =>
  items.reduce((total, item) => total + amountOf(item), 0);

export const totalsOf = (plans: Planned[], sessions: Done[]): Totals => ({
  plannedSec: sum(plans, (plan) => plan.durationMin * 60),
  plannedLoad: sum(plans, (plan) => plan.plannedLoad),
  doneSec: sum(sessions, (session) => session.durationSec),
  doneLoad: sum(sessions, (session) => session.tss),
});

/** A session counts under the sport of the plan that it completes, so a planned ride done off road stays on one line. */
export function totalsBySport(plans: Planned[], sessions: Done[]): (Totals & { sport: Sport })[] {
  const sportOf = (session: Done): Sport =>
    (plans.find((plan) => plan.completedSessionId === session.id) ?? session).sport;
  return SPORTS.map((sport) => ({
    sport,
    ...totalsOf(
      plans.filter((plan) => plan.sport === sport),
      sessions.filter((session) => sportOf(session) === sport),
    ),
  })).filter((line) => line.plannedSec + line.doneSec > 0);
}
