import type { Sex } from '../contract/account';

export interface Targets {
  kcal: number | null;
  carbsG: number | null;
}

export interface DayOfAthlete {
  weightKg: number | null;
  sex: Sex | null;
  /** The age reached in that calendar year, since only the birth year is known. */
  age: number | null;
  trainingMin: number;
}

/** Schofield's basal rate in kcal a day, as `[per kg, constant]` for each age band. */
const SCHOFIELD = [
  { fromAge: 60, f: [9.082, 658.5], m: [11.711, 587.7] },
  { fromAge: 30, f: [8.126, 845.6], m: [11.472, 873.1] },
  { fromAge: 18, f: [14.818, 486.6], m: [15.057, 692.2] },
] as const;

const DAILY_LIFE_FACTOR = 1.5;
/** What steady endurance work costs beyond rest. */
const TRAINING_KCAL_PER_KG_HOUR = 7;

function carbsPerKg(trainingMin: number): number {
  if (trainingMin >= 240) return 10;
  if (trainingMin >= 90) return 8;
  return trainingMin >= 45 ? 6 : 4;
}

function basalKcal(weightKg: number, sex: Sex | null, age: number): number | null {
  const band = SCHOFIELD.find(({ fromAge }) => age >= fromAge);
  if (!band) return null;
  const rate = ([perKg, constant]: readonly [number, number]): number => perKg * weightKg + constant;
  return sex === 'f' || sex === 'm' ? rate(band[sex]) : (rate(band.f) + rate(band.m)) / 2;
}

export function estimateTargets({ weightKg, sex, age, trainingMin }: DayOfAthlete): Targets {
  if (weightKg === null) return { kcal: null, carbsG: null };
  // Someone who turns 18 this year may still be 17, and minors get no energy target.
  const basal = age !== null && age > 18 ? basalKcal(weightKg, sex, age) : null;
  const trainingKcal = (TRAINING_KCAL_PER_KG_HOUR * weightKg * trainingMin) / 60;
  return {
    kcal: basal && Math.round(DAILY_LIFE_FACTOR * basal + trainingKcal),
    carbsG: Math.round(carbsPerKg(trainingMin) * weightKg),
  };
}
