import { roundTo } from '../text/numbers';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** The meal that someone is most likely logging at an hour of the day. */
export function mealAt(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}

export interface Portion {
  grams: number;
  kcalPer100: number;
  carbsPer100: number;
}

export interface Intake {
  kcal: number;
  carbsG: number;
}

export const intakeOf = ({ grams, kcalPer100, carbsPer100 }: Portion): Intake => ({
  kcal: roundTo((grams * kcalPer100) / 100, 2),
  carbsG: roundTo((grams * carbsPer100) / 100, 2),
});

export function totalOf(intakes: readonly Intake[]): Intake {
  const sum = (part: keyof Intake): number => intakes.reduce((total, intake) => total + intake[part], 0);
  return { kcal: roundTo(sum('kcal'), 2), carbsG: roundTo(sum('carbsG'), 2) };
}
