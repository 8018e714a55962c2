import type { DistanceRecord, RecordEffort } from '@club/core/contract/bests';
import { recordDistancesM } from '@club/core/training/distance-bests';
import type { Sport } from '@club/core/training/sports';
import { sql, type RawBuilder } from 'kysely';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';

export const selectEfforts = (db: Db, userId: string, sport: Sport) =>
  db
    .selectFrom('sessions')
    .innerJoin('sessionRecords', 'sessionId', 'id')
    .where('userId', '=', userId)
    .where('sport', '=', sport);

const EFFORT = [
  'sessionRecords.distanceM',
  'bestSec',
  'startSec',
  'sessionId',
  'startAt as setAt',
  'date',
  'indoor',
] as const;

/** Ten years hold tens of thousands of efforts, so the database picks the few that are shown. Of equals, the older leads. */
export async function recordsOf(
  db: Db,
  userId: string,
  sport: Sport,
): Promise<{ items: DistanceRecord[]; excluded: RecordEffort[] }> {
  const efforts = selectEfforts(db, userId, sport).select(EFFORT);
  const countedWhere = (test: RawBuilder<boolean>): Promise<(RecordEffort & { shown: boolean })[]> =>
    db
      .selectFrom(efforts.select(test.as('shown')).where('excluded', '=', false).as('effort'))
      .selectAll()
      .where('shown', '=', true)
      .orderBy('bestSec')
      .orderBy('setAt')
      .execute();
  const [fastest, recordsWhenSet, excluded] = await Promise.all([
    countedWhere(sql`row_number() over (partition by session_records.distance_m order by best_sec, start_at) <= 3`),
    countedWhere(sql`best_sec < coalesce(min(best_sec) over (partition by session_records.distance_m order by start_at
      rows between unbounded preceding and 1 preceding), 'infinity')`),
    efforts.where('excluded', '=', true).orderBy('startAt').execute(),
  ]);
  const items = recordDistancesM(sport).flatMap((distanceM) => {
    const over = (list: RecordEffort[]): RecordEffort[] => list.filter((effort) => effort.distanceM === distanceM);
    const top = over(fastest);
    return top[0] ? [{ ...top[0], userId, top, progression: over(recordsWhenSet).reverse() }] : [];
  });
  return { items, excluded };
}

export async function excludeRecord(db: Db, sessionId: string, distanceM: number, excluded: boolean): Promise<void> {
  const update = db
    .updateTable('sessionRecords')
    .set({ excluded })
    .where('sessionId', '=', sessionId)
    .where('distanceM', '=', distanceM);
  found(await update.returning('sessionId').executeTakeFirst(), 'record');
}
