import type { Day } from '../calendar/days';

export const AGE_GROUPS = ['u18', '18-29', '30-39', '40-49', '50-59', '60plus'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

const FIRST_AGES = [18, 30, 40, 50, 60];

export const AGE_GROUP_NAMES: Record<AgeGroup, string> = {
  u18: 'Under 18',
  '18-29': '18–29',
  '30-39': '30–39',
  '40-49': '40–49',
  '50-59': '50–59',
  '60plus': '60 and over',
};

/** As in racing, the age that counts is the one reached by 31 December of the day's year. */
export function ageGroupOn(birthYear: number, day: Day): AgeGroup {
  const age = Number(day.slice(0, 4)) - birthYear;
  return AGE_GROUPS[FIRST_AGES.filter((first) => age >= first).length]!;
}
