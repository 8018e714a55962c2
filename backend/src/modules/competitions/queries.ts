import type { Competition, CompetitionFilter, Registration } from '@club/core/contract/competitions';
import type { Page } from '@club/core/contract/fields';
import { sql, type InferResult, type Selectable } from 'kysely';
import type { Member } from '../../http/access';
import { instantAndId, keysetPage, readCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { wallTimeIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/schema';

export type Race = Selectable<Tables['competitions']>;

/** Makes changes to a race, its start list and its results take turns. */
export async function lockRace(tx: Db, id: string): Promise<Race> {
  const race = tx.selectFrom('competitions').selectAll().where('id', '=', id).forNoKeyUpdate();
  return found(await race.executeTakeFirst(), 'competition');
}

function selectCompetitions(db: Db, viewerId: string) {
  const registration = sql<Registration | null>`(
    select json_build_object(
      'competitionId', r.competition_id, 'userId', r.user_id, 'distance', r.distance, 'goal', r.goal,
      'targetSec', r.target_sec, 'status', coalesce((
        select x.status from results x where x.competition_id = c.id and x.user_id = r.user_id
        order by x.distance = r.distance desc limit 1), r.status))
    from registrations r where r.competition_id = c.id and r.user_id = ${viewerId})`;
  const entrantCount = sql<number>`(
    select count(*) from registrations r join current_members m on m.user_id = r.user_id and m.club_id = c.club_id
    where r.competition_id = c.id and r.status = 'registered')`;
  return db
    .selectFrom('competitions as c')
    .selectAll('c')
    .select([
      registration.as('registration'),
      entrantCount.as('entrantCount'),
      sql<number>`(select count(*) from results x where x.competition_id = c.id)`.as('resultCount'),
      sql<string | null>`(
        select m.name from current_members m where m.club_id = c.club_id and m.user_id = c.created_by)`.as(
        'createdByName',
      ),
    ]);
}

const withWallTimes = (row: InferResult<ReturnType<typeof selectCompetitions>>[number]): Competition => ({
  ...row,
  startWallTime: wallTimeIn(row.timeZone, new Date(row.date)),
  closesWallTime: wallTimeIn(row.timeZone, new Date(row.registrationCloses)),
});

export const readCompetition = async (db: Db, viewerId: string, id: string): Promise<Competition> =>
  withWallTimes(found(await selectCompetitions(db, viewerId).where('c.id', '=', id).executeTakeFirst(), 'competition'));

export async function listCompetitions(
  db: Db,
  now: Date,
  { clubId, userId }: Member,
  { when, from, to, sport, mine, cursor, limit }: CompetitionFilter,
): Promise<Page<Competition>> {
  const [after, direction] = [readCursor(instantAndId, cursor), when === 'past' ? 'desc' : 'asc'] as const;
  let query = selectCompetitions(db, userId).where('c.clubId', '=', clubId).where('c.status', '!=', 'proposed');
  if (when) query = query.where('c.date', when === 'past' ? '<=' : '>', now.toISOString());
  if (from) query = query.where('c.day', '>=', from);
  if (to) query = query.where('c.day', '<=', to);
  if (sport) query = query.where('c.sport', '=', sport);
  if (mine) {
    query = query.where(sql<boolean>`c.id in (
      select competition_id from registrations where user_id = ${userId} and status = 'registered'
      union select competition_id from results where user_id = ${userId})`);
  }
  if (after) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(c.date, c.id) ${beyond} (${after[0]}, ${after[1]})`);
  }
  const rows = await query
    .orderBy('c.date', direction)
    .orderBy('c.id', direction)
    .limit(limit + 1)
    .execute();
  return keysetPage(rows.map(withWallTimes), limit, (row) => [row.date, row.id]);
}

export async function listProposals(db: Db, { clubId, userId, role }: Member): Promise<Competition[]> {
  const rows = await selectCompetitions(db, userId)
    .where('c.clubId', '=', clubId)
    .where('c.status', '=', 'proposed')
    .$if(role !== 'admin', (query) => query.where('c.createdBy', '=', userId))
    .orderBy('c.date')
    .orderBy('c.id')
    .execute();
  return rows.map(withWallTimes);
}

/** With what an organiser asks for, which only the admins' export may show. */
export function startListOf(db: Db, competitionId: string) {
  return db
    .selectFrom('registrations as r')
    .innerJoin('competitions as c', 'c.id', 'r.competitionId')
    .innerJoin('currentMembers as m', (join) =>
      join.onRef('m.clubId', '=', 'c.clubId').onRef('m.userId', '=', 'r.userId'),
    )
    .select(['r.userId', 'm.name', 'm.sex', 'm.birthYear', 'r.distance', 'r.registeredAt'])
    .where('r.competitionId', '=', competitionId)
    .where('r.status', '=', 'registered')
    .orderBy(sql`lower(m.name)`)
    .orderBy('r.userId')
    .execute();
}
