import type { DayRange } from '@club/core/calendar/days';
import type { Page } from '@club/core/contract/fields';
import type { SessionSummary } from '@club/core/contract/sessions';
import type { Sport } from '@club/core/training/sports';
import { sql } from 'kysely';
import { instantAndId, keysetPage, readCursor, type PageRequest } from '../../http/paging';
import type { Db } from '../../infra/database/database';
import { summaryFor, type Relation } from './rows';

type Filter = PageRequest & Partial<DayRange> & { sport?: Sport };

export async function listSessions(
  db: Db,
  athleteId: string,
  relation: Relation,
  { from, to, sport, cursor, limit }: Filter,
): Promise<Page<SessionSummary>> {
  const after = readCursor(instantAndId, cursor);
  let query = db.selectFrom('sessions').selectAll().where('userId', '=', athleteId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  if (sport) query = query.where('sport', '=', sport);
  if (after) query = query.where(sql<boolean>`(start_at, id) < (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return keysetPage(
    rows.map((row) => summaryFor(relation, row)),
    limit,
    (row) => [row.startAt, row.id],
  );
}
