import type { Day } from '@club/core/calendar/days';
import type { DateOrder, PlanImport } from '@club/core/contract/plans';
import { checkedWorkout, UNREADABLE_TARGET, type WorkoutFields } from '@club/core/contract/workouts';
import { parseTarget, typeOfTarget } from '@club/core/planning/targets';
import { SPORT_NAMES } from '@club/core/training/sports';
import { unreadable } from '../../../http/refusal';
import { isRestDay, readDistanceM, readDurationMin, readSport, RowError } from './cells';
import { provenOrder, readDate } from './dates';
import { readTable, type Row, type Table } from './table';

export interface CsvPlan extends Pick<PlanImport, 'errors' | 'ambiguousDate' | 'ignoredColumns'> {
  sessions: (WorkoutFields & { date: Day })[];
}

const COLUMN_NAMES: Record<string, string> = {
  durationMin: 'Duration',
  distanceM: 'Distance in metres',
  title: 'Title',
  targetValue: 'Target',
  notes: 'Notes',
};

function readWorkout({ cells }: Row, units: Table['units']): WorkoutFields {
  const sport = readSport(cells.sport);
  const target = parseTarget(cells.target, sport);
  if (cells.target && !target) throw new RowError(`“${cells.target}” is not a target. ${UNREADABLE_TARGET}.`);
  const { data, error } = checkedWorkout.safeParse({
    sport,
    title: cells.title || SPORT_NAMES[sport],
    durationMin: readDurationMin(cells.duration, units.duration),
    distanceM: readDistanceM(cells.distance, units.distance),
    targetType: target ? typeOfTarget(target) : 'none',
    targetValue: cells.target,
    notes: cells.notes,
  });
  if (data) return data;
  const { path, message } = error.issues[0]!;
  throw new RowError(`${COLUMN_NAMES[String(path[0])]}: ${message}.`);
}

/** A rest day, or a date or a heading such as “Week 2” with nothing beside it. A row in another separator is not. */
const isFree = ({ cells: { date, ...rest }, fault }: Row): boolean =>
  !fault &&
  (isRestDay(rest.sport) || (Object.values(rest).every((cell) => cell === '') && !/[,;\t|].*[,;\t|]/.test(date)));

/** The sessions of a CSV plan, and what is wrong with the rows that give none. A file with no table is refused. */
export function readPlanCsv(bytes: Uint8Array, chosenOrder?: DateOrder): CsvPlan {
  const { rows: all, units, ignoredColumns } = readTable(bytes);
  const dated = all.map((row) => ({ row, readings: readDate(row.cells.date) }));
  const rows = dated.filter(({ row }) => !isFree(row));
  if (rows.length === 0) throw unreadable('it has no sessions below its header');
  const order = chosenOrder ?? provenOrder(dated.map(({ readings }) => readings));
  const plan: CsvPlan = { sessions: [], errors: [], ambiguousDate: null, ignoredColumns };

  for (const { row, readings } of rows) {
    const { dayFirst, monthFirst } = readings;
    const text = row.cells.date;
    if (!order && dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { ...plan, sessions: [], errors: [], ambiguousDate: { row: row.number, text, dayFirst, monthFirst } };
    }
    try {
      if (row.fault) throw new RowError(row.fault);
      const date = order ? readings[order] : (dayFirst ?? monthFirst);
      if (!date)
        throw new RowError(`${text ? `“${text}” is not a date` : 'The date is missing'}. Write it as 2027-03-25.`);
      plan.sessions.push({ ...readWorkout(row, units), date });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      plan.errors.push({ row: row.number, message: error.message });
    }
  }
  return plan;
}
