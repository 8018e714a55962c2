import { wallTimeAt } from '../calendar/days';
import { SPORT_NAMES, type Sport } from './sports';

const PARTS_OF_DAY: [untilHour: number, name: string][] = [
  [4, 'Night'],
  [11, 'Morning'],
  [14, 'Midday'],
  [17, 'Afternoon'],
  [22, 'Evening'],
  [24, 'Night'],
];

/** `Morning ride`, for a session that nobody has named. */
export function defaultTitle({
  sport,
  startAt,
  utcOffsetMin,
}: {
  sport: Sport;
  startAt: string;
  utcOffsetMin: number;
}): string {
  if (sport === 'transition') return SPORT_NAMES.transition;
  const hour = Number(wallTimeAt(Date.parse(startAt), utcOffsetMin).slice(11, 13));
  const [, part] = PARTS_OF_DAY.find(([untilHour]) => hour < untilHour)!;
  return `${part} ${sport === 'other' ? 'session' : SPORT_NAMES[sport].toLowerCase()}`;
}
