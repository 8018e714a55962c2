import { isOnBike, type Sport, type TrainingSport } from '../training/sports';
import { paceMetres, parseTarget, thresholdSpeed, writeTarget } from './targets';
import type { Gauge, Target, TargetType } from './targets';

export const STEP_KINDS = ['warmup', 'work', 'recovery', 'cooldown'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const STEP_NAMES: Record<StepKind, string> = {
  warmup: 'Warm-up',
  work: 'Work',
  recovery: 'Recovery',
  cooldown: 'Cool-down',
};

/** It has either a duration or a distance. */
export interface Step {
  kind: StepKind;
  durationSec: number | null;
  distanceM: number | null;
  /** As `parseTarget` reads it, or empty. */
  target: string;
}

export interface Block {
  repeat: number;
  steps: Step[];
}

/** What to train, without when or for whom. */
export interface Workout {
  sport: TrainingSport;
  durationMin: number | null;
  distanceM: number | null;
  targetType: TargetType;
  targetValue: string;
  blocks: Block[];
}

/** Stand-ins for what an athlete has not entered, so that every workout has a duration and a load. */
const TYPICAL = { maxHr: 190, restingHr: 55, ftpW: 220 };
const TYPICAL_THRESHOLD_MPS: Record<TrainingSport, number> = {
  swim: 0.9,
  bike: 9.5,
  run: 3.4,
  mtb: 5.5,
  enduro: 4.5,
  ski: 4.5,
  alpine: 8,
  strength: 1.5,
  other: 2.5,
};

/** The share of threshold power, and of threshold speed, in the middle of each heart-rate zone. */
const ZONE_POWER = [0.5, 0.68, 0.82, 0.95, 1.12];
const ZONE_SPEED = [0.7, 0.8, 0.88, 0.96, 1.06];

/** Threshold lies near 90% of max HR, which is about this much of the heart-rate reserve. */
const RESERVE_AT_THRESHOLD = 0.86;

/** What a step without a target counts as. */
const OPEN_ZONE: Record<StepKind, number> = { warmup: 2, work: 2, recovery: 1, cooldown: 1 };

const speedAtThreshold = (sport: TrainingSport, gauge: Gauge): number =>
  thresholdSpeed(sport, gauge) ?? TYPICAL_THRESHOLD_MPS[sport];

/** 1 at threshold. */
function intensityOf({ unit, low, high }: Target, sport: TrainingSport, gauge: Gauge): number {
  const middle = (low + high) / 2;
  const byZone = isOnBike(sport) ? ZONE_POWER : ZONE_SPEED;
  if (unit === 'zone') return (byZone[low - 1]! + byZone[high - 1]!) / 2;
  if (unit === 'watts') return middle / (gauge.ftpW ?? TYPICAL.ftpW);
  if (unit === 'paceSec') return paceMetres(sport) / middle / speedAtThreshold(sport, gauge);
  return middle / 100;
}

/** Follows the formula that will score the session, so that planned and done loads compare. */
function loadPerHour(target: Target, intensity: number, sport: Sport, gauge: Gauge): number {
  if (isOnBike(sport) && (gauge.ftpW || target.unit !== 'zone')) return intensity ** 2 * 100;
  if (target.unit !== 'zone') return Math.min(1, RESERVE_AT_THRESHOLD * intensity ** 2) * 100;
  const [maxHr, restingHr] = [gauge.maxHr ?? TYPICAL.maxHr, gauge.restingHr ?? TYPICAL.restingHr];
  const bpm = maxHr * (0.45 + (target.low + target.high) / 20);
  return Math.max(0, (bpm - restingHr) / Math.max(1, maxHr - restingHr)) * 100;
}

export interface Stretch {
  durationSec: number;
  intensity: number;
  load: number;
}

function stretchOf(step: Omit<Step, 'target'>, set: Target | null, sport: TrainingSport, gauge: Gauge): Stretch {
  const target = set ?? { unit: 'zone', low: OPEN_ZONE[step.kind], high: OPEN_ZONE[step.kind] };
  const intensity = intensityOf(target, sport, gauge);
  // Against the air, speed grows with about the cube root of power.
  const speedShare = isOnBike(sport) && target.unit !== 'paceSec' ? Math.cbrt(intensity) : intensity;
  const durationSec = step.durationSec ?? (step.distanceM ?? 0) / (speedAtThreshold(sport, gauge) * speedShare);
  return { durationSec, intensity, load: (durationSec / 3600) * loadPerHour(target, intensity, sport, gauge) };
}

export const targetOf = ({ sport, targetType, targetValue }: Workout): Target | null =>
  targetType === 'none' ? null : parseTarget(targetValue, sport, targetType);

/** The workout's target in the athlete's numbers. One that cannot be read is shown as the coach wrote it. */
export function targetText(workout: Workout, gauge: Gauge): string {
  const target = targetOf(workout);
  return target ? writeTarget(target, workout.sport, gauge) : workout.targetValue;
}

/** The target of the first work step that has one, which stands for a workout with steps where there is little room. */
export function mainTargetText(workout: Workout, gauge: Gauge): string {
  const main = workout.blocks.flatMap(({ steps }) => steps).find((step) => step.kind === 'work' && step.target);
  const target = main && parseTarget(main.target, workout.sport);
  return target ? writeTarget(target, workout.sport, gauge) : targetText(workout, gauge);
}

/** The workout from start to finish, with its repeats written out. Without steps it is one stretch. */
export function stretchesOf(workout: Workout, gauge: Gauge): Stretch[] {
  const { sport, blocks, durationMin, distanceM } = workout;
  if (blocks.length === 0) {
    const whole = { kind: 'work' as const, durationSec: durationMin && durationMin * 60, distanceM };
    return [stretchOf(whole, targetOf(workout), sport, gauge)];
  }
  return blocks.flatMap(({ repeat, steps }) => {
    const once = steps.map((step) => stretchOf(step, parseTarget(step.target, sport), sport, gauge));
    return Array.from({ length: repeat }, () => once).flat();
  });
}

/** How long the workout takes this athlete, and its load. */
export function estimate(workout: Workout, gauge: Gauge): { durationMin: number; plannedLoad: number } {
  const stretches = stretchesOf(workout, gauge);
  const total = (key: keyof Stretch): number => stretches.reduce((sum, stretch) => sum + stretch[key], 0);
  return { durationMin: Math.max(1, Math.round(total('durationSec') / 60)), plannedLoad: Math.round(total('load')) };
}
