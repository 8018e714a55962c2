import type { Day } from '@club/core/calendar/days';
import { day, type Page } from '@club/core/contract/fields';
import type { CheckIn, HealthEntry } from '@club/core/contract/health';
import type { Caller } from '../../http/caller';
import { keysetPage, readCursor, type PageRequest } from '../../http/paging';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { recordThresholds } from '../thresholds';

export function recordHealth(
  { db, clock }: Services,
  caller: Caller,
  date: Day,
  checkIn: CheckIn,
): Promise<HealthEntry> {
  const { useAsProfileWeight, ...values } = checkIn;
  const row = { ...values, userId: caller.id, date };
  return db.transaction().execute(async (tx) => {
    const entry = await tx
      .insertInto('healthEntries')
      .values(row)
      .onConflict((clash) => clash.columns(['userId', 'date']).doUpdateSet(row))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (useAsProfileWeight && entry.weightKg !== null) {
      await recordThresholds(tx, {
        userId: caller.id,
        enteredBy: caller.id,
        today: dayIn(caller.timeZone, clock.now()),
        effectiveFrom: date,
        values: { weightKg: entry.weightKg },
      });
    }
    return entry;
  });
}

export async function listHealth(db: Db, userId: string, { cursor, limit }: PageRequest): Promise<Page<HealthEntry>> {
  const before = readCursor(day, cursor);
  const rows = await db
    .selectFrom('healthEntries')
    .selectAll()
    .where('userId', '=', userId)
    .$if(before !== undefined, (query) => query.where('date', '<', before!))
    .orderBy('date', 'desc')
    .limit(limit + 1)
    .execute();
  return keysetPage(rows, limit, (row) => row.date);
}
