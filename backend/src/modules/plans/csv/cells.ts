import { parseDecimal } from '@club/core/text/numbers';
import { SPORT_NAMES, TRAINING_SPORTS, type TrainingSport } from '@club/core/training/sports';

/** What is wrong with one row, in words for the coach. */
export class RowError extends Error {}

/** Lower case, with letters and digits only. */
export const bare = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const OTHER_NAMES: Record<TrainingSport, string[]> = {
  swim: ['swimming', 'openwater'],
  bike: ['cycling', 'cycle', 'biking', 'roadbike'],
  run: ['running', 'trailrun'],
  mtb: ['mountainbiking'],
  enduro: [],
  ski: ['skiing', 'xcski', 'crosscountry', 'crosscountryski', 'rollerski'],
  alpine: ['alpineski', 'alpineskiing'],
  strength: ['gym', 'weights', 'core'],
  other: [],
};

export const isRestDay = (cell: string): boolean => ['rest', 'restday', 'off', 'dayoff'].includes(bare(cell));

export function readSport(cell: string): TrainingSport {
  const sport = TRAINING_SPORTS.find((each) =>
    [each, bare(SPORT_NAMES[each]), ...OTHER_NAMES[each]].includes(bare(cell)),
  );
  if (!sport)
    throw new RowError(
      `${cell ? `“${cell}” is not a sport` : 'The sport is missing'}. Use ${TRAINING_SPORTS.join(', ')}.`,
    );
  return sport;
}

const HOURS_AND_MINUTES = /^(\d+)(?:h|hrs?|hours?)(\d{1,2})(?:m|mins?|minutes)?$/;
const AMOUNT = /^([\d.,]+)([a-z]*)$/;
const squeezed = (cell: string): string => cell.toLowerCase().replace(/\s/g, '');

/** A bare number below this, or a clock time from this on, could as well be in the other unit. */
const DOUBTFUL = 10;

function minutesOf(cell: string, columnUnit: string): number | null {
  const text = squeezed(cell);
  const [, hours, minutes, seconds] =
    /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) {
    if (text.includes(':') && !seconds && Number(hours) >= DOUBTFUL) {
      throw new RowError(`The duration “${cell}” could be hours or minutes. Write it with min or h.`);
    }
    return Number(hours) * 60 + Number(minutes) + Number(seconds ?? 0) / 60;
  }
  const [, figure = '', written] = AMOUNT.exec(text) ?? [];
  const [amount, unit] = [parseDecimal(figure), written || columnUnit];
  if (amount === null) return null;
  if (!unit && amount > 0 && amount < DOUBTFUL) {
    throw new RowError(`The duration “${cell}” could be hours or minutes. Write it with min or h.`);
  }
  if (/^(h|hrs?|hours?)$/.test(unit)) return amount * 60;
  return /^(|m|mins?|minutes?)$/.test(unit) ? amount : null;
}

/** Takes `90`, `90 min`, `1,5 h`, `1h30`, `1:30` and `1:30:00`. An empty cell or 0 is no duration. */
export function readDurationMin(cell: string, columnUnit: string): number | null {
  if (!cell) return null;
  const minutes = minutesOf(cell, columnUnit);
  if (minutes === null) throw new RowError(`“${cell}” is not a duration. Write 90 min or 1:30.`);
  return Math.round(minutes) || null;
}

const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Takes `10`, `10,5 km` and `1.500 m`. The unit stands in the cell or in the column's name. */
export function readDistanceM(cell: string, columnUnit: string): number | null {
  if (!cell) return null;
  const [, figure = '', written] = AMOUNT.exec(squeezed(cell)) ?? [];
  const unit = written || columnUnit;
  const amount = unit === 'm' && THOUSANDS.test(figure) ? Number(figure.replace(/\D/, '')) : parseDecimal(figure);
  if (amount === 0) return null;
  if (amount === null || !['', 'm', 'km'].includes(unit))
    throw new RowError(`“${cell}” is not a distance. Write 10 km or 1500 m.`);
  if (!unit)
    throw new RowError(
      `The distance “${cell}” has no unit. Write km or m in the cell, or name the column Distance (km).`,
    );
  return Math.round(unit === 'km' ? amount * 1000 : amount);
}
