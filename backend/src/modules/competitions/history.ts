import type { PastResult } from '@club/core/contract/results';
import { compared } from '@club/core/races/history';
import { sessionOfRace } from '@club/core/races/races';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import { inClubsOf } from './starts';

/** Newest first. Athletes keep their results in clubs that they have left; a coach sees those of their own clubs. */
export async function historyOf(db: Db, athleteId: string, viewerId: string): Promise<PastResult[]> {
  const results = await db
    .selectFrom('results as r')
    .innerJoin('competitions as c', 'c.id', 'r.competitionId')
    .leftJoin('registrations as entry', (join) =>
      join
        .onRef('entry.competitionId', '=', 'r.competitionId')
        .onRef('entry.userId', '=', 'r.userId')
        .onRef('entry.distance', '=', 'r.distance'),
    )
    .selectAll('r')
    .select(['c.clubId', 'c.name', 'c.date', 'c.day', 'c.sport', 'entry.targetSec'])
    .where('r.userId', '=', athleteId)
    .$if(viewerId !== athleteId, (query) => query.where(inClubsOf(viewerId)))
    .orderBy('c.date')
    .orderBy('c.id')
    .orderBy('r.distance')
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'date', 'sport', 'startAt'])
    .where('userId', '=', athleteId)
    .where(sql<boolean>`date = any(${results.map((result) => result.day)}::date[])`)
    .execute();
  return compared(results)
    .map((result) => ({ ...result, sessionId: sessionOfRace(result, sessions)?.id ?? null }))
    .reverse();
}
