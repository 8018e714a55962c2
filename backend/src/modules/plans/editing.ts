import { randomUUID } from 'node:crypto';
import type { NewPlannedSession, PlanChanges } from '@club/core/contract/plans';
import { checkedWorkout } from '@club/core/contract/workouts';
import type { Member } from '../../http/access';
import { createOnce } from '../../http/create-once';
import { conflict, found } from '../../http/refusal';
import { validated } from '../../http/validation';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { athletesOf, dayInWords, isShortNotice, tellAthletes } from './notices';
import { findAssignment, readPlanRow, requireAssignee, setState, workoutColumns, type PlanRow } from './rows';

const inWords = ({ title, date }: Pick<PlanRow, 'title' | 'date'>): string => `${title}, ${dayInWords(date)}`;

async function tell(
  tx: Db,
  now: Date,
  planner: Member,
  title: string,
  plan: PlanRow,
  userIds?: string[],
): Promise<void> {
  userIds ??= await athletesOf(tx, [plan.id]);
  await tellAthletes(tx, now, planner, { userIds, title, body: inWords(plan), days: [plan.date] });
}

/** Runs an edit in a transaction that holds the plan, so that two coaches' edits take turns. */
function editing<T>(db: Db, id: string, edit: (tx: Db, plan: PlanRow) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx.selectFrom('plannedSessions').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    return edit(tx, await readPlanRow(tx, id));
  });
}

export function createPlan({ db, clock }: Services, planner: Member, plan: NewPlannedSession): Promise<string> {
  const [now, { clubId, userId: createdBy }] = [clock.now(), planner];
  return db.transaction().execute(async (tx) => {
    const { athleteId, groupId } = await requireAssignee(tx, clubId, plan);
    const row = { ...workoutColumns(plan), id: plan.id, date: plan.date, clubId, athleteId, groupId, createdBy };
    const { id, created } = await createOnce(tx, 'plannedSessions', 'createdBy', { ...row, createdAt: now });
    if (created && isShortNotice(plan.date, planner, now)) {
      await tell(tx, now, planner, 'New in your plan', await readPlanRow(tx, id));
    }
    return id;
  });
}

async function applyChanges(tx: Db, now: Date, planner: Member, plan: PlanRow, changes: PlanChanges): Promise<void> {
  const { date = plan.date } = changes;
  const columns = workoutColumns(validated(checkedWorkout, { ...plan, ...changes }));
  const before = workoutColumns(validated(checkedWorkout, plan));
  if (date === plan.date && JSON.stringify(columns) === JSON.stringify(before)) return;
  await tx
    .updateTable('plannedSessions')
    .set({ ...columns, date })
    .where('id', '=', plan.id)
    .execute();
  const moved = date !== plan.date;
  // A skip was said of the old day.
  if (moved)
    await tx.updateTable('planStates').set({ skipReason: null }).where('plannedSessionId', '=', plan.id).execute();
  await tellAthletes(tx, now, planner, {
    userIds: await athletesOf(tx, [plan.id]),
    title: moved ? 'A session was moved' : 'Your plan changed',
    body: inWords({ title: columns.title, date }) + (moved ? ` (was ${dayInWords(plan.date)})` : ''),
    days: [date, plan.date],
  });
}

export const updatePlan = ({ db, clock }: Services, planner: Member, id: string, changes: PlanChanges): Promise<void> =>
  editing(db, id, (tx, plan) => applyChanges(tx, clock.now(), planner, plan, changes));

export const deletePlan = ({ db, clock }: Services, planner: Member, id: string): Promise<void> =>
  editing(db, id, async (tx, plan) => {
    await tell(tx, clock.now(), planner, 'A session was cancelled', plan);
    await tx.deleteFrom('plannedSessions').where('id', '=', id).execute();
  });

export interface OneOfGroup {
  /** The group's session. */
  id: string;
  userId: string;
}

/** Like `editing`, and also gives the id of the athlete's own version if they have one. */
function editingFor<T>(
  db: Db,
  { id, userId }: OneOfGroup,
  edit: (tx: Db, plan: PlanRow, ownId: string | undefined) => Promise<T>,
): Promise<T> {
  return editing(db, id, async (tx, plan) => {
    if (!plan.groupId) throw conflict('not_a_group_session', 'This session is planned for one athlete');
    found(await findAssignment(tx, id, userId), 'member of the group');
    const own = tx
      .selectFrom('plannedSessions')
      .select('id')
      .where('replacesId', '=', id)
      .where('athleteId', '=', userId);
    return edit(tx, plan, (await own.executeTakeFirst())?.id);
  });
}

const linkOf = (tx: Db, planId: string, userId: string) =>
  tx.updateTable('planLinks').where('plannedSessionId', '=', planId).where('userId', '=', userId);

/** Gives the athlete a version of their own in place of the group's, and answers with its id. */
export function changeFor(
  { db, clock }: Services,
  planner: Member,
  one: OneOfGroup,
  changes: PlanChanges,
): Promise<string> {
  return editingFor(db, one, async (tx, plan, ownId) => {
    const id = ownId ?? randomUUID();
    if (!ownId) {
      const { clubId, date, createdAt, position } = plan;
      const own = { id, clubId, date, createdAt, position, athleteId: one.userId, replacesId: plan.id };
      await tx
        .insertInto('plannedSessions')
        .values({ ...workoutColumns(plan), ...own, createdBy: planner.userId })
        .execute();
      await setState(tx, plan.id, one.userId, { dropped: true });
      await linkOf(tx, plan.id, one.userId).set({ plannedSessionId: id }).execute();
    }
    await applyChanges(tx, clock.now(), planner, await readPlanRow(tx, id), changes);
    return id;
  });
}

/** Takes the group's session off one athlete's calendar, or puts it back. Either way their own version goes. */
export function setDropped({ db, clock }: Services, planner: Member, one: OneOfGroup, dropped: boolean): Promise<void> {
  return editingFor(db, one, async (tx, plan, ownId) => {
    const wasDropped = (await findAssignment(tx, plan.id, one.userId))?.dropped;
    if (!ownId && wasDropped === dropped) return;
    if (ownId) {
      await linkOf(tx, ownId, one.userId).set({ plannedSessionId: plan.id }).execute();
      await tx.deleteFrom('plannedSessions').where('id', '=', ownId).execute();
    }
    if (dropped) {
      await tx
        .deleteFrom('planLinks')
        .where('plannedSessionId', '=', plan.id)
        .where('userId', '=', one.userId)
        .execute();
    }
    await setState(tx, plan.id, one.userId, { dropped });
    await tell(tx, clock.now(), planner, dropped ? 'A session was cancelled' : 'Your plan changed', plan, [one.userId]);
  });
}
