import type { Assignee, PlannedSession } from '@club/core/contract/plans';
import type { WorkoutFields } from '@club/core/contract/workouts';
import { NO_GAUGE, type Gauge } from '@club/core/planning/targets';
import { estimate } from '@club/core/planning/workout';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import { forbidden, found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/schema';

export type PlanRow = Selectable<Tables['plannedSessions']> & { assigneeName: string };

/** One array parameter, however many ids there are. */
export const isAnyOf = (column: string, ids: readonly string[]): RawBuilder<boolean> =>
  sql`${sql.ref(column)} = any(${ids}::uuid[])`;

export const isForAny = (assignees: readonly Assignee[]): RawBuilder<boolean> => {
  const idsOf = (key: keyof Assignee): string[] => assignees.flatMap((assignee) => assignee[key] ?? []);
  return sql`(${isAnyOf('athleteId', idsOf('athleteId'))} or ${isAnyOf('groupId', idsOf('groupId'))})`;
};

/** In calendar order. */
export const selectPlans = (db: Db) =>
  db
    .selectFrom('plannedSessions as p')
    .leftJoin('groups as g', 'g.id', 'p.groupId')
    .leftJoin('users as u', 'u.id', 'p.athleteId')
    .selectAll('p')
    .select(sql<string>`coalesce(g.name, u.name, 'New member')`.as('assigneeName'))
    .orderBy('p.date')
    .orderBy('p.createdAt')
    .orderBy('p.position')
    .orderBy('p.id');

export const readPlanRow = async (db: Db, id: string): Promise<PlanRow> =>
  found(await selectPlans(db).where('p.id', '=', id).executeTakeFirst(), 'planned session');

/** A plan as the coach wrote it, without any athlete's outcome. */
export const withoutOutcome = (row: PlanRow, gauge: Gauge | null = null): PlannedSession => ({
  ...row,
  ...estimate(row, gauge ?? NO_GAUGE),
  durationDerived: row.durationMin === null || row.blocks.length > 0,
  gauge,
  userId: null,
  status: null,
  compliance: null,
  skipReason: null,
  absence: null,
  completedSessionId: null,
  done: null,
});

export function workoutColumns(
  workout: WorkoutFields,
): Omit<Insertable<Tables['workouts']>, 'id' | 'clubId' | 'createdBy'> {
  const { sport, title, durationMin, distanceM, targetType, targetValue, notes, blocks } = workout;
  return { sport, title, durationMin, distanceM, targetType, targetValue, notes, blocks: JSON.stringify(blocks) };
}

export interface NamedAssignee {
  athleteId: string | null;
  groupId: string | null;
  assigneeName: string;
}

/** Refuses an athlete or a group that is not this club's. */
export async function requireAssignee(db: Db, clubId: string, assignee: Assignee): Promise<NamedAssignee> {
  const [athleteId = null, groupId = null] = [assignee.athleteId?.toLowerCase(), assignee.groupId?.toLowerCase()];
  const query = groupId
    ? db
        .selectFrom('groups')
        .select('name')
        .where('id', '=', groupId)
        .where('deleted', '=', false)
        .where('clubId', '=', clubId)
    : db.selectFrom('currentMembers').select('name').where('userId', '=', athleteId).where('clubId', '=', clubId);
  const known = await query.executeTakeFirst();
  if (!known) throw forbidden(`This ${groupId ? 'group' : 'athlete'} is not in this club`);
  return { athleteId, groupId, assigneeName: known.name };
}

/** Who each plan is for: current members only, with what they or their coach decided about it. */
export const selectAssignments = (db: Db) =>
  db
    .selectFrom('planAthletes as a')
    .innerJoin('currentMembers as m', (join) =>
      join.onRef('m.clubId', '=', 'a.clubId').onRef('m.userId', '=', 'a.userId'),
    )
    .leftJoin('planStates as s', (join) =>
      join.onRef('s.plannedSessionId', '=', 'a.plannedSessionId').onRef('s.userId', '=', 'a.userId'),
    )
    .select(['a.plannedSessionId', 'a.userId', 'm.name', 'm.timeZone', 's.skipReason'])
    .select(sql<boolean>`coalesce(s.dropped, false)`.as('dropped'));

export const findAssignment = (db: Db, planId: string, userId: string): Promise<{ dropped: boolean } | undefined> =>
  selectAssignments(db).where('a.plannedSessionId', '=', planId).where('a.userId', '=', userId).executeTakeFirst();

export async function setState(
  db: Db,
  plannedSessionId: string,
  userId: string,
  state: { dropped: boolean } | { skipReason: string | null },
): Promise<void> {
  await db
    .insertInto('planStates')
    .values({ plannedSessionId, userId, ...state })
    .onConflict((clash) => clash.columns(['plannedSessionId', 'userId']).doUpdateSet(state))
    .execute();
}

export function groupedBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    (groups.get(key) ?? groups.set(key, []).get(key)!).push(item);
  }
  return groups;
}
