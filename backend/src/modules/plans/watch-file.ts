import type { PlannedSession } from '@club/core/contract/plans';
import { measureTarget, NO_GAUGE, parseTarget, type Target } from '@club/core/planning/targets';
import { STEP_NAMES, targetOf, type Step, type StepKind } from '@club/core/planning/workout';
import type { TrainingSport } from '@club/core/training/sports';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

// The numbers in this file are those of the FIT profile.
const MESSAGE = { fileId: 0, workout: 26, step: 27 };
const SPORT: Record<TrainingSport, [sport: number, subSport: number]> = {
  swim: [5, 0],
  bike: [2, 0],
  run: [1, 0],
  mtb: [2, 8],
  enduro: [2, 8],
  ski: [12, 0],
  alpine: [13, 0],
  strength: [10, 20],
  other: [0, 0],
};
const INTENSITY: Record<StepKind, number> = { work: 0, recovery: 1, warmup: 2, cooldown: 3 };
const ENDS_BY = { time: 0, distance: 1, repeats: 6 };
const OPEN_TARGET = 2;

/** Heart rates up to 100 and powers up to 1,000 would mean per cent, so absolute ones are written above those. */
const TARGETS = {
  speedMps: { type: 0, write: (speedMps: number) => speedMps * 1000 },
  bpm: { type: 1, write: (bpm: number) => bpm + 100 },
  watts: { type: 4, write: (watts: number) => watts + 1000 },
};

/** A watch warns whenever the athlete is outside the target, so a single value is widened by this share each way. */
const LEEWAY = 0.03;
const NAME_LETTERS = 40;

const sized =
  (baseType: FitBaseType, size: number) =>
  (number: number, value: number): FitEncoderField => ({ number, size, baseType, value: Math.round(value) });
const [choice, short, long] = [sized(FitBaseType.Enum, 1), sized(FitBaseType.Uint16, 2), sized(FitBaseType.Uint32, 4)];

function words(number: number, text: string): FitEncoderField {
  const value = FitEncoder.string([...text].slice(0, NAME_LETTERS).join(''));
  return { number, size: value.length, baseType: FitBaseType.String, value };
}

function targetFields(target: Target | null, { sport, gauge }: PlannedSession): FitEncoderField[] {
  const measured = target && measureTarget(target, sport, gauge ?? NO_GAUGE);
  if (!measured) return [choice(3, OPEN_TARGET), long(4, 0)];
  const { type, write } = TARGETS[measured.quantity];
  const leeway = measured.low === measured.high ? LEEWAY : 0;
  return [
    choice(3, type),
    long(4, 0),
    long(5, write(measured.low * (1 - leeway))),
    long(6, write(measured.high * (1 + leeway))),
  ];
}

function stepFields(step: Step, target: Target | null, plan: PlannedSession): FitEncoderField[] {
  const length = step.durationSec
    ? [choice(1, ENDS_BY.time), long(2, step.durationSec * 1000)]
    : [choice(1, ENDS_BY.distance), long(2, (step.distanceM ?? 0) * 100)];
  const name = `${STEP_NAMES[step.kind]} ${step.target}`.trim();
  return [words(0, name), ...length, ...targetFields(target, plan), choice(7, INTENSITY[step.kind])];
}

function stepsOf(plan: PlannedSession): FitEncoderField[][] {
  if (plan.blocks.length === 0) {
    const { distanceM, targetValue, durationDerived, durationMin } = plan;
    const whole: Step = {
      kind: 'work',
      durationSec: durationDerived ? null : durationMin * 60,
      distanceM,
      target: targetValue,
    };
    return [stepFields(whole, targetOf(plan), plan)];
  }
  const all: FitEncoderField[][] = [];
  for (const { repeat, steps } of plan.blocks) {
    const first = all.length;
    all.push(...steps.map((step) => stepFields(step, parseTarget(step.target, plan.sport), plan)));
    // A repeat is a step of its own, which points back at the first of those that it repeats.
    if (repeat > 1) all.push([choice(1, ENDS_BY.repeats), long(2, first), choice(3, OPEN_TARGET), long(4, repeat)]);
  }
  return all;
}

const [WORKOUT_FILE, DEVELOPMENT_MAKER] = [5, 255];

/** The plan as a FIT workout, with its targets in the athlete's own bpm, watts or speed. */
export function watchFile(plan: PlannedSession, now: Date): Uint8Array {
  const [steps, [sport, subSport]] = [stepsOf(plan), SPORT[plan.sport]];
  // Watches tell files apart by serial number and time, so two plans saved in one second still differ.
  const serial = sized(FitBaseType.Uint32z, 4)(3, parseInt(plan.id.slice(0, 7), 16) + 1);
  const file = new FitEncoder()
    .writeMessage(MESSAGE.fileId, [
      choice(0, WORKOUT_FILE),
      short(1, DEVELOPMENT_MAKER),
      short(2, 0),
      serial,
      long(4, FitEncoder.toFitTimestamp(now)),
    ])
    .writeMessage(MESSAGE.workout, [
      choice(4, sport),
      choice(11, subSport),
      short(6, steps.length),
      words(8, plan.title),
    ]);
  steps.forEach((fields, index) => file.writeMessage(MESSAGE.step, [short(254, index), ...fields]));
  return file.close();
}
