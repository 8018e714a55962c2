import type { Day } from '@club/core/calendar/days';
import type { Group, GroupChanges } from '@club/core/contract/clubs';
import { sql } from 'kysely';
import type { Member } from '../../http/access';
import { createOnce } from '../../http/create-once';
import { forbidden, found } from '../../http/refusal';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { announceAccess } from './announce';

export const listGroups = (db: Db, clubId: string): Promise<Group[]> =>
  db
    .selectFrom('groups')
    .select(['id', 'clubId', 'name'])
    .where('clubId', '=', clubId)
    .where('deleted', '=', false)
    .orderBy('name')
    .orderBy('id')
    .execute();

/** Refuses a group that is not this club's. */
export async function requireGroups(db: Db, clubId: string, groupIds: string[]): Promise<void> {
  const known = new Set((await listGroups(db, clubId)).map((group) => group.id));
  if (!groupIds.every((id) => known.has(id))) throw forbidden('This group is not in this club');
}

const readGroup = async (db: Db, clubId: string, id: string): Promise<Group> =>
  found(
    (await listGroups(db, clubId)).find((group) => group.id === id.toLowerCase()),
    'group',
  );

export async function createGroup(db: Db, admin: Member, group: { id?: string; name: string }): Promise<Group> {
  const { id } = await createOnce(db, 'groups', 'createdBy', {
    ...group,
    clubId: admin.clubId,
    createdBy: admin.userId,
  });
  return readGroup(db, admin.clubId, id);
}

/** Ends each user's stay in each of the groups. Earlier days keep the groups that they had. */
async function endStays(tx: Db, groupIds: string[], userIds: string[], today: Day): Promise<void> {
  await sql`
    update group_members set left_on = greatest(joined_on, ${today})
    where left_on is null and group_id = any(${groupIds}::uuid[]) and user_id = any(${userIds}::uuid[])`.execute(tx);
}

/** Puts each user into each of the groups from today on, unless they are in it. */
async function beginStays(tx: Db, groupIds: string[], userIds: string[], today: Day): Promise<void> {
  await sql`
    insert into group_members (group_id, user_id, joined_on)
    select distinct g, u, ${today}::date from unnest(${groupIds}::uuid[]) g, unnest(${userIds}::uuid[]) u
    where not exists (select from group_members where group_id = g and user_id = u and left_on is null)
    on conflict (group_id, user_id, joined_on) do update set left_on = null`.execute(tx);
}

/** Makes these a member's groups in the club from today on. */
export async function setGroups(tx: Db, clubId: string, userId: string, groupIds: string[], today: Day): Promise<void> {
  await requireGroups(tx, clubId, groupIds);
  const others = (await listGroups(tx, clubId)).map((group) => group.id).filter((id) => !groupIds.includes(id));
  await endStays(tx, others, [userId], today);
  await beginStays(tx, groupIds, [userId], today);
}

export function updateGroup(
  { db, clock }: Services,
  { clubId, clubTimeZone }: Member,
  id: string,
  { name, add = [], remove = [] }: GroupChanges,
): Promise<Group> {
  const today = dayIn(clubTimeZone, clock.now());
  return db.transaction().execute(async (tx) => {
    const members = await tx.selectFrom('currentMembers').select('userId').where('clubId', '=', clubId).execute();
    const known = new Set(members.map((member) => member.userId));
    if (!add.every((userId) => known.has(userId))) throw forbidden('Only members of this club can be in its groups');
    if (name) await tx.updateTable('groups').set({ name }).where('id', '=', id).execute();
    await endStays(tx, [id], remove, today);
    await beginStays(tx, [id], add, today);
    await announceAccess(tx, clubId, [...add, ...remove.filter((userId) => known.has(userId))]);
    return readGroup(tx, clubId, id);
  });
}

export function deleteGroup({ db, clock }: Services, { clubId, clubTimeZone }: Member, id: string): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const stays = await tx
      .selectFrom('groupMembers')
      .select('userId')
      .where('groupId', '=', id)
      .where('leftOn', 'is', null)
      .execute();
    const userIds = stays.map((stay) => stay.userId);
    await endStays(tx, [id], userIds, dayIn(clubTimeZone, clock.now()));
    await tx.updateTable('groups').set({ deleted: true }).where('id', '=', id).execute();
    await announceAccess(tx, clubId, userIds);
  });
}
