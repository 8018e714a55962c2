import type { DistanceRecord, RecordEffort } from '@club/core/contract/bests';
import { recordDistancesM } from '@club/core/training/distance-bests';
import { rankEfforts } from '@club/core/training/records';
import type { Sport } from '@club/core/training/sports';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';

export const selectEfforts = (db: Db, userId: string, sport: Sport) =>
  db
    .selectFrom('sessions')
    .innerJoin('sessionRecords', 'sessionId', 'id')
    .where('userId', '=', userId)
    .where('sport', '=', sport);

export async function recordsOf(
  db: Db,
  userId: string,
  sport: Sport,
): Promise<{ items: DistanceRecord[]; excluded: RecordEffort[] }> {
  const efforts = await selectEfforts(db, userId, sport)
    .select([
      'sessionRecords.distanceM',
      'bestSec',
      'startSec',
      'sessionId',
      'startAt as setAt',
      'date',
      'indoor',
      'excluded',
    ])
    .orderBy('startAt')
    .execute();
  const items = recordDistancesM(sport).flatMap((distanceM) => {
    const { top, progression } = rankEfforts(
      efforts.filter((effort) => effort.distanceM === distanceM && !effort.excluded),
    );
    return top[0] ? [{ ...top[0], userId, top, progression }] : [];
  });
  return { items, excluded: efforts.filter((effort) => effort.excluded) };
}

export async function excludeRecord(db: Db, sessionId: string, distanceM: number, excluded: boolean): Promise<void> {
  const update = db
    .updateTable('sessionRecords')
    .set({ excluded })
    .where('sessionId', '=', sessionId)
    .where('distanceM', '=', distanceM);
  found(await update.returning('sessionId').executeTakeFirst(), 'record');
}
