import { z } from 'zod';
import { MEALS } from '../nutrition/food';
import { endpoint } from './endpoint';
import { byId, clientMadeId, day, decimal, id, listOf, paging, requiredText, text } from './fields';

const meal = z.enum(MEALS, 'Choose a meal');
const source = z.enum(['voice', 'photo', 'manual']);

export const MAX_TRANSCRIPT_LENGTH = 1000;

/** What a person fills in. */
export const foodFields = z.object({
  date: day,
  meal,
  name: requiredText(120),
  grams: decimal(1, 5000),
  kcalPer100: decimal(0, 900),
  carbsPer100: decimal(0, 100),
});
export type FoodFields = z.infer<typeof foodFields>;

const newFoodEntry = foodFields.extend({
  ...clientMadeId,
  source: source.optional(),
  photoKey: id.nullish(),
  transcript: text(MAX_TRANSCRIPT_LENGTH).nullish(),
});
export type NewFoodEntry = z.infer<typeof newFoodEntry>;

const intake = z.object({ kcal: z.number(), carbsG: z.number() });

const foodEntry = foodFields.extend({
  ...intake.shape,
  id,
  userId: id,
  source,
  photoKey: id.nullable(),
  transcript: z.string().nullable(),
});
export type FoodEntry = z.infer<typeof foodEntry>;

const recentFood = foodFields.omit({ date: true, meal: true });
export type RecentFood = z.infer<typeof recentFood>;

const targets = z.object({ kcal: z.number().nullable(), carbsG: z.number().nullable() });

/** Null brings the estimate back. */
export const ownTargets = z.object({ kcal: decimal(800, 15_000).nullable(), carbsG: decimal(20, 2500).nullable() });

const dayTargets = z.object({
  /** The athlete's own where they set one, else the estimate. */
  targets,
  ownTargets: targets,
  estimates: targets,
  training: z.object({ minutes: z.number(), planned: z.boolean() }),
});
export type DayTargets = z.infer<typeof dayTargets>;

export const nutritionApi = {
  day: endpoint('GET /food-entries', "A day's food, with its totals and targets", {
    query: z.object({ ...paging, date: day.optional() }),
    response: listOf(foodEntry).extend({ ...dayTargets.shape, totals: intake }),
  }),
  add: endpoint('POST /food-entries', 'Log food', { body: newFoodEntry, response: foodEntry }),
  update: endpoint('PATCH /food-entries/:id', 'Change a food entry', {
    params: byId,
    body: foodFields.partial(),
    response: foodEntry,
  }),
  remove: endpoint('DELETE /food-entries/:id', 'Delete a food entry and its photo', { params: byId }),
  recent: endpoint('GET /recent-foods', 'The foods logged last, with their values', {
    query: z.object(paging),
    response: listOf(recentFood),
  }),
  setTargets: endpoint('PUT /nutrition-targets/:date', 'Set own targets from a day on', {
    params: z.object({ date: day }),
    body: ownTargets,
    response: dayTargets,
  }),
};
