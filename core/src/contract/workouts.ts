import { z } from 'zod';
import { NO_GAUGE, parseTarget, TARGET_TYPES } from '../planning/targets';
import { estimate, STEP_KINDS, type Workout } from '../planning/workout';
import { TRAINING_SPORTS } from '../training/sports';
import { endpoint } from './endpoint';
import { byId, clientMadeId, id, listOf, paging, requiredText, text, whole } from './fields';

const LONGEST_MIN = 2880;
const MOST_STEPS = 300;
const distanceM = whole(1, 1_000_000);

const step = z.object({
  kind: z.enum(STEP_KINDS).default('work'),
  durationSec: z
    .int('Enter whole seconds')
    .min(5, 'At least 5 seconds')
    .max(86_400, 'At most 24 hours')
    .nullable()
    .default(null),
  distanceM: distanceM.nullable().default(null),
  target: text(40).default(''),
});

const block = z.object({ repeat: whole(1, 99).default(1), steps: z.array(step).min(1).max(10) });

/** Without defaults, so that a change can leave any of them out. */
export const workoutShape = {
  sport: z.enum(TRAINING_SPORTS, 'Choose a sport'),
  title: requiredText(120),
  durationMin: whole(1, LONGEST_MIN).nullable(),
  distanceM: distanceM.nullable(),
  targetType: z.enum(TARGET_TYPES),
  targetValue: text(40),
  notes: text(2000),
  blocks: z.array(block).max(20, 'Use at most 20 steps and repeats'),
};

export const workoutFields = z.object({
  ...workoutShape,
  durationMin: workoutShape.durationMin.default(null),
  distanceM: workoutShape.distanceM.default(null),
  targetType: workoutShape.targetType.default('none'),
  targetValue: workoutShape.targetValue.nullish().transform((value) => value ?? ''),
  notes: workoutShape.notes.nullish().transform((value) => value ?? ''),
  blocks: workoutShape.blocks.default([]),
});
export type WorkoutFields = z.infer<typeof workoutFields>;

export const UNREADABLE_TARGET = 'Write a target such as Z2, 90%, 220 W or 4:30';

/** The rules that span a workout's fields. */
export function checkWorkout(workout: Workout, context: z.RefinementCtx): void {
  const { sport, durationMin, distanceM, blocks } = workout;
  const refuse = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path });
  if (blocks.length === 0 && !durationMin && !distanceM) refuse('Enter a duration or a distance', 'durationMin');
  const stepCount = blocks.reduce((count, { repeat, steps }) => count + repeat * steps.length, 0);
  if (stepCount > MOST_STEPS) refuse(`With its repeats a session can have at most ${MOST_STEPS} steps`, 'blocks');
  else if (context.issues.length === 0 && estimate(workout, NO_GAUGE).durationMin > LONGEST_MIN) {
    refuse('This would take more than 48 hours', blocks.length > 0 ? 'blocks' : 'distanceM');
  }
  blocks.forEach(({ steps }, blockIndex) =>
    steps.forEach((each, index) => {
      const at = ['blocks', blockIndex, 'steps', index];
      if (!each.durationSec === !each.distanceM)
        refuse('Write a length such as 10 min, 30 s or 400 m', ...at, 'durationSec');
      if (each.target && !parseTarget(each.target, sport)) refuse(UNREADABLE_TARGET, ...at, 'target');
    }),
  );
}

export const checkedWorkout = workoutFields.superRefine(checkWorkout);

export const storedWorkout = z.object({ ...workoutShape, id, clubId: id });

export const workoutsApi = {
  list: endpoint('GET /clubs/:id/workouts', "The club's library of workouts, by title", {
    params: byId,
    query: z.object(paging),
    response: listOf(storedWorkout),
  }),
  create: endpoint('POST /clubs/:id/workouts', 'Add a workout to the library', {
    params: byId,
    body: workoutFields.extend(clientMadeId).superRefine(checkWorkout),
    response: storedWorkout,
  }),
  replace: endpoint('PUT /workouts/:id', 'Change a workout of the library', {
    params: byId,
    body: checkedWorkout,
    response: storedWorkout,
  }),
  remove: endpoint('DELETE /workouts/:id', 'Delete a workout from the library', { params: byId }),
};
export type StoredWorkout = z.infer<typeof storedWorkout>;
