import { addDays, type DayRange } from '@club/core/calendar/days';
import type { Assignee, PhaseChange, PhaseWeek } from '@club/core/contract/plans';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import { isForAny, requireAssignee } from './rows';

/** An athlete's own phase goes before that of a group which they were in during the week. */
export function phasesOf(db: Db, clubId: string, assignee: Assignee, { from, to }: DayRange): Promise<PhaseWeek[]> {
  const throughGroup = sql<boolean>`exists (
    select from group_members gm where gm.group_id = w.group_id and gm.user_id = ${assignee.athleteId ?? null}
      and gm.joined_on < w.monday + 7 and (gm.left_on is null or w.monday < gm.left_on))`;
  return db
    .selectFrom('phaseWeeks as w')
    .distinctOn('monday')
    .select(['monday', 'kind', 'name'])
    .where('clubId', '=', clubId)
    .where('monday', '>=', from)
    .where('monday', '<=', to)
    .where((week) => week.or([isForAny([assignee]), throughGroup]))
    .orderBy('monday')
    .orderBy('athleteId')
    .orderBy('groupId')
    .execute();
}

export function setPhase(db: Db, clubId: string, change: PhaseChange): Promise<void> {
  const { fromMonday, weeks, kind, name } = change;
  const mondays = Array.from({ length: weeks }, (_, week) => addDays(fromMonday, week * 7));
  return db.transaction().execute(async (tx) => {
    const { athleteId, groupId } = await requireAssignee(tx, clubId, change);
    await tx
      .deleteFrom('phaseWeeks')
      .where('clubId', '=', clubId)
      .where('monday', 'in', mondays)
      .where(isForAny([change]))
      .execute();
    if (!kind) return;
    await tx
      .insertInto('phaseWeeks')
      .values(mondays.map((monday) => ({ clubId, athleteId, groupId, monday, kind, name })))
      .execute();
  });
}
