import type { PlannedSession } from '@club/core/contract/plans';
import type { WorkoutFields } from '@club/core/contract/workouts';
import { ABSENCE_NAMES, type AbsenceKind, type PhaseKind } from '@club/core/planning/outcome';
import { NO_GAUGE, type Gauge } from '@club/core/planning/targets';
import { estimate, mainTargetText } from '@club/core/planning/workout';
import { dotted, formatDistance, formatDuration, type Hue, type IconName } from '@/ui';

interface Look {
  label: string;
  hue: Hue;
  icon: IconName;
}

export const PHASE_LOOK: Record<PhaseKind, Omit<Look, 'icon'>> = {
  base: { label: 'Base', hue: 'green' },
  build: { label: 'Build', hue: 'violet' },
  taper: { label: 'Taper', hue: 'amber' },
  recovery: { label: 'Recovery', hue: 'sky' },
};

export const ABSENCE_LOOK: Record<AbsenceKind, Look> = {
  ill: { label: ABSENCE_NAMES.ill, hue: 'amber', icon: 'thermometer-outline' },
  injured: { label: ABSENCE_NAMES.injured, hue: 'red', icon: 'bandage-outline' },
  away: { label: ABSENCE_NAMES.away, hue: 'slate', icon: 'airplane-outline' },
};

/** A plan's outcome in a word, a colour and a sign. A group's plan has none. */
export function outcomeLook(plan: Pick<PlannedSession, 'status' | 'compliance' | 'absence'>): Look | null {
  switch (plan.status) {
    case 'done':
      return plan.compliance === 'onTarget'
        ? { label: 'Done, on target', hue: 'green', icon: 'checkmark-circle' }
        : { label: 'Partly done', hue: 'amber', icon: 'contrast' };
    case 'missed':
      return { label: 'Missed', hue: 'red', icon: 'close-circle' };
    case 'skipped':
      return {
        label: dotted('Skipped', plan.absence && ABSENCE_NAMES[plan.absence]),
        hue: 'slate',
        icon: 'remove-circle',
      };
    case 'planned':
      return { label: 'Planned', hue: 'blue', icon: 'time-outline' };
    case null:
      return null;
  }
}

/** `1 h · Z2 · 114–132 bpm · Load 46` */
export function planMeta(workout: WorkoutFields & { gauge?: Gauge | null }): string {
  const gauge = workout.gauge ?? NO_GAUGE;
  const { durationMin, plannedLoad } = estimate(workoutOf(workout), gauge);
  return dotted(
    formatDuration(durationMin * 60),
    workout.distanceM !== null && formatDistance(workout.distanceM, workout.sport),
    mainTargetText(workout, gauge),
    `Load ${plannedLoad}`,
  );
}

/** What the coach set, to be edited or planned again. A duration that was worked out is left to be worked out anew. */
export function workoutOf(source: WorkoutFields & { durationDerived?: boolean }): WorkoutFields {
  const { sport, title, durationMin, distanceM, targetType, targetValue, notes, blocks } = source;
  const set = source.durationDerived ? null : durationMin;
  return { sport, title, durationMin: set, distanceM, targetType, targetValue, notes, blocks };
}
