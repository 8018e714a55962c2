import { addDays, mondayOf, type DayRange } from '@club/core/calendar/days';
import type { Assignee, PlanCalendar, PlanMember, PlannedSession } from '@club/core/contract/plans';
import { sql } from 'kysely';
import { requireRank, type Member } from '../../http/access';
import { notFound } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { absencesOf } from './absences';
import { plansOf } from './athlete-plans';
import { phasesOf } from './phases';
import { readPlanRow, requireAssignee, selectAssignments, selectPlans, withoutOutcome, type PlanRow } from './rows';

const seesOutcome = (viewer: Member, athleteId: string): boolean => viewer.coaches || viewer.userId === athleteId;

/** For the athlete and their coaches. */
export async function listPlans(
  { db, clock }: Services,
  viewer: Member,
  { athleteId = viewer.userId, from, to }: DayRange & { athleteId?: string },
): Promise<PlannedSession[]> {
  if (athleteId !== viewer.userId) await requireAssignee(db, requireRank(viewer, 'coach').clubId, { athleteId });
  return plansOf(db, { userIds: [athleteId], clubId: viewer.clubId, from, to, now: clock.now() });
}

async function writtenPlans(db: Db, clubId: string, assignee: Assignee, range: DayRange): Promise<PlannedSession[]> {
  const { athleteId = null, groupId = null } = assignee;
  const assigned = selectAssignments(db)
    .clearSelect()
    .select('a.plannedSessionId')
    .where('a.userId', '=', athleteId)
    .where('s.dropped', 'is not', true);
  const rows = await selectPlans(db)
    .where('p.clubId', '=', clubId)
    .where('p.date', '>=', range.from)
    .where('p.date', '<=', range.to)
    .where((plan) => (groupId ? plan('p.groupId', '=', groupId) : plan('p.id', 'in', assigned)))
    .execute();
  return rows.map((row) => withoutOutcome(row));
}

/** Staff may open anyone's calendar. An admin who does not coach gets what was planned, and nothing of how it went. */
export async function readCalendar(
  { db, clock }: Services,
  viewer: Member,
  { from, to, groupId, athleteId }: DayRange & Assignee,
): Promise<PlanCalendar> {
  const { clubId } = viewer;
  const userId = groupId ? null : (athleteId ?? viewer.userId);
  const [assignee, range] = [
    { groupId, athleteId: userId },
    { from, to },
  ];
  if (userId !== viewer.userId) await requireAssignee(db, requireRank(viewer, 'staff').clubId, assignee);
  const userIds = userId && seesOutcome(viewer, userId) ? [userId] : null;
  const [plans, phases, absences] = await Promise.all([
    userIds ? plansOf(db, { ...range, userIds, clubId, now: clock.now() }) : writtenPlans(db, clubId, assignee, range),
    phasesOf(db, clubId, assignee, { from: mondayOf(from), to: addDays(mondayOf(to), 6) }),
    userIds ? absencesOf(db, userIds, range) : [],
  ]);
  return { plans, phases, absences };
}

const outcomesOf = async ({ db, clock }: Services, row: PlanRow, userIds: string[]): Promise<PlannedSession[]> =>
  (await plansOf(db, { userIds, clubId: row.clubId, from: row.date, to: row.date, now: clock.now() })).filter(
    (plan) => plan.id === row.id,
  );

/** With the outcome of the athlete named, else of the plan's own athlete, else of the viewer if it is for them. */
export async function readPlan(
  services: Services,
  viewer: Member,
  id: string,
  athleteId?: string,
): Promise<PlannedSession> {
  const row = await readPlanRow(services.db, id);
  const userId = athleteId ?? row.athleteId ?? viewer.userId;
  if (userId !== viewer.userId) requireRank(viewer, 'staff');
  const [plan] = seesOutcome(viewer, userId) ? await outcomesOf(services, row, [userId]) : [];
  if (!plan && viewer.role === 'athlete') throw notFound('planned session');
  return plan ?? withoutOutcome(row);
}

export async function listPlanMembers(services: Services, viewer: Member, id: string): Promise<PlanMember[]> {
  const row = await readPlanRow(services.db, id);
  const members = await selectAssignments(services.db)
    .leftJoin('plannedSessions as own', (join) =>
      join.onRef('own.replacesId', '=', 'a.plannedSessionId').onRef('own.athleteId', '=', 'a.userId'),
    )
    .select('own.id as ownVersionId')
    .where('a.plannedSessionId', '=', id)
    .orderBy(sql`lower(m.name)`)
    .execute();
  const userIds = members.map((member) => member.userId).filter((userId) => seesOutcome(viewer, userId));
  const outcomes = new Map((await outcomesOf(services, row, userIds)).map((plan) => [plan.userId, plan]));
  return members.map((member) => {
    const { status, compliance, absence } = outcomes.get(member.userId) ?? withoutOutcome(row);
    return { ...member, status, compliance, absence };
  });
}
