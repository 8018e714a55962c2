import type { Day } from '@club/core/calendar/days';
import type { Group } from '@club/core/contract/clubs';
import { sql } from 'kysely';
import type { Member } from '../../http/access';
import { createOnce } from '../../http/create-once';
import { forbidden } from '../../http/refusal';
import type { Db } from '../../infra/database/database';

export const listGroups = (db: Db, clubId: string): Promise<Group[]> =>
  db
    .selectFrom('groups')
    .select(['id', 'clubId', 'name'])
    .where('clubId', '=', clubId)
    .orderBy('name')
    .orderBy('id')
    .execute();

/** Refuses a group that is not this club's. */
export async function requireGroups(db: Db, clubId: string, groupIds: string[]): Promise<void> {
  const known = new Set((await listGroups(db, clubId)).map((group) => group.id));
  if (!groupIds.every((id) => known.has(id))) throw forbidden('This group is not in this club');
}

export async function createGroup(db: Db, admin: Member, group: { id?: string; name: string }): Promise<Group> {
  const { id } = await createOnce(db, 'groups', 'createdBy', {
    ...group,
    clubId: admin.clubId,
    createdBy: admin.userId,
  });
  return db.selectFrom('groups').select(['id', 'clubId', 'name']).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Makes these a member's groups in the club from today on. Earlier days keep the groups that they had. */
export async function setGroups(tx: Db, clubId: string, userId: string, groupIds: string[], today: Day): Promise<void> {
  await requireGroups(tx, clubId, groupIds);
  await tx
    .updateTable('groupMembers')
    .set({ leftOn: today })
    .where('userId', '=', userId)
    .where('leftOn', 'is', null)
    .where('groupId', 'in', tx.selectFrom('groups').select('id').where('clubId', '=', clubId))
    .where(sql<boolean>`group_id != all(${groupIds}::uuid[])`)
    .execute();
  const stays = await tx
    .selectFrom('groupMembers')
    .select('groupId')
    .where('userId', '=', userId)
    .where('leftOn', 'is', null)
    .execute();
  const joining = [...new Set(groupIds)].filter((id) => !stays.some((stay) => stay.groupId === id));
  if (joining.length === 0) return;
  await tx
    .insertInto('groupMembers')
    .values(joining.map((groupId) => ({ groupId, userId, joinedOn: today })))
    .onConflict((clash) => clash.columns(['groupId', 'userId', 'joinedOn']).doUpdateSet({ leftOn: null }))
    .execute();
}
