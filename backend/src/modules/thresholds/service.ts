import type { Day } from '@club/core/calendar/days';
import {
  entryOn,
  SINCE_ALWAYS,
  THRESHOLD_KINDS,
  thresholdsOn,
  type DatedThreshold,
  type Thresholds,
} from '@club/core/training/thresholds';
import { conflict, found, invalid } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import { rescoreChangedDays } from './rescore';

export interface ThresholdEntry extends DatedThreshold {
  enteredOn: Day;
  enteredBy: string | null;
}

/** Oldest first, as `thresholdsOn` wants it. */
export function thresholdHistory(db: Db, userId: string): Promise<ThresholdEntry[]> {
  return db
    .selectFrom('thresholds')
    .select(['kind', 'effectiveFrom', 'value', 'enteredOn', 'enteredBy'])
    .where('userId', '=', userId)
    .orderBy('effectiveFrom')
    .execute();
}

/** Makes whatever scores this athlete's sessions in a transaction take turns, so that none uses an outdated threshold. */
export async function lockAthlete(tx: Db, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

export interface ThresholdChange {
  userId: string;
  enteredBy: string;
  today: Day;
  effectiveFrom?: Day;
  values: Partial<Thresholds>;
}

/** Without a picked date, a first value has always held, and a value that was entered today is being corrected. */
function startOf(inForce: ThresholdEntry | undefined, { effectiveFrom, today }: ThresholdChange): Day {
  if (effectiveFrom) return effectiveFrom;
  if (!inForce) return SINCE_ALWAYS;
  return inForce.enteredOn === today ? inForce.effectiveFrom : today;
}

/** Whether resting heart rate reaches max heart rate on any day. */
const restsAtMax = (history: DatedThreshold[]): boolean =>
  history.some(({ effectiveFrom }) => {
    const { maxHr, restingHr } = thresholdsOn(history, effectiveFrom);
    return maxHr !== null && restingHr !== null && restingHr >= maxHr;
  });

/** False when every value was already in force. */
export async function recordThresholds(tx: Db, change: ThresholdChange): Promise<boolean> {
  const { userId, enteredBy, today, values, effectiveFrom: day = today } = change;
  if (day > today) throw invalid('effectiveFrom', 'Choose today or an earlier day');
  await lockAthlete(tx, userId);
  const history = await thresholdHistory(tx, userId);
  const rows = THRESHOLD_KINDS.flatMap((kind) => {
    const [value, inForce] = [values[kind], entryOn(history, kind, day)];
    if (value === undefined || value === (inForce?.value ?? null)) return [];
    return [{ userId, kind, value, enteredBy, enteredOn: today, effectiveFrom: startOf(inForce, change) }];
  });
  if (rows.length === 0) return false;
  await tx
    .insertInto('thresholds')
    .values(rows)
    .onConflict((clash) =>
      clash
        .columns(['userId', 'kind', 'effectiveFrom'])
        .doUpdateSet((row) => ({ value: row.ref('excluded.value'), enteredOn: today, enteredBy })),
    )
    .execute();
  const after = await thresholdHistory(tx, userId);
  if (restsAtMax(after)) throw invalid('restingHr', 'Must be below your max heart rate');
  await rescoreChangedDays(tx, userId, history, after);
  return true;
}

export async function removeThreshold(
  tx: Db,
  userId: string,
  { kind, effectiveFrom }: Omit<DatedThreshold, 'value'>,
): Promise<void> {
  await lockAthlete(tx, userId);
  const history = await thresholdHistory(tx, userId);
  const entry = found(
    history.find((each) => each.kind === kind && each.effectiveFrom === effectiveFrom),
    'value',
  );
  const after = history.filter((each) => each !== entry);
  if (!after.some((each) => each.kind === kind))
    throw conflict('only_value', 'This is the only value. Enter another one first.');
  if (restsAtMax(after))
    throw conflict('heart_rates', 'Without it, resting heart rate would not be below max heart rate.');
  await tx
    .deleteFrom('thresholds')
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('effectiveFrom', '=', effectiveFrom)
    .execute();
  await rescoreChangedDays(tx, userId, history, after);
}
