import type { MemberChanges, Membership } from '@club/core/contract/clubs';
import { sql } from 'kysely';
import type { Member } from '../../http/access';
import { countAttempt, forgiveAttempt } from '../../http/attempts';
import { conflict, forbidden, found, Refusal } from '../../http/refusal';
import { announce } from '../../infra/bus';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { normalCode } from '../../infra/secrets';
import type { Services } from '../../services';
import { setGroups } from './groups';

function selectMemberships(db: Db, clubId: string, withEmail: boolean) {
  const groupIds = sql<string[]>`array(
    select g.id from group_members gm join groups g on g.id = gm.group_id
    where gm.user_id = m.user_id and gm.left_on is null and g.club_id = m.club_id order by g.name)`;
  return db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select([
      'm.id',
      'm.clubId',
      'm.userId',
      'm.role',
      'm.alsoCoaches',
      'm.status',
      'm.joinedAt',
      groupIds.as('groupIds'),
    ])
    .select(sql<string>`coalesce(u.name, 'New member')`.as('name'))
    .select(sql<string | null>`case when ${withEmail} then u.email end`.as('email'))
    .where('m.clubId', '=', clubId)
    .where('u.deletionRequestedAt', 'is', null);
}

export const listMembers = (db: Db, viewer: Member): Promise<Membership[]> =>
  selectMemberships(db, viewer.clubId, viewer.role === 'admin')
    .where('m.status', '=', 'active')
    .orderBy(sql`lower(u.name)`)
    .orderBy('m.id')
    .execute();

const readMembership = async (db: Db, clubId: string, userId: string): Promise<Membership> =>
  found(await selectMemberships(db, clubId, true).where('m.userId', '=', userId).executeTakeFirst(), 'member');

export async function joinClub(services: Services, userId: string, inviteCode: string): Promise<Membership> {
  const { db, clock } = services;
  const attempts = `invite codes of ${userId}`;
  await countAttempt(services, attempts, 10, 'wrong invite codes');
  const club = await db
    .selectFrom('clubs')
    .select('id')
    .where('inviteCode', '=', normalCode(inviteCode))
    .executeTakeFirst();
  if (!club) throw new Refusal(404, 'not_found', 'No club has this code', 'inviteCode');
  await forgiveAttempt(services, attempts);
  await db
    .insertInto('memberships')
    .values({ clubId: club.id, userId, role: 'athlete', joinedAt: clock.now() })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const membership = await readMembership(db, club.id, userId);
  if (membership.status === 'removed')
    throw forbidden('You were removed from this club. Ask an admin to let you back in.');
  await announce(db, { type: 'access.changed', userId });
  return membership;
}

/** Runs a change to a club's members, and undoes it if it leaves members without an admin. */
export async function keepingAnAdmin<T>(tx: Db, clubId: string, change: () => Promise<T>): Promise<T> {
  // The lock keeps two admins from stepping down at the same moment.
  const club = await tx
    .selectFrom('clubs')
    .select('name')
    .where('id', '=', clubId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const result = await change();
  const roles = await tx.selectFrom('currentMembers').select('role').distinct().where('clubId', '=', clubId).execute();
  if (roles.length > 0 && !roles.some(({ role }) => role === 'admin')) {
    throw conflict('last_admin', `${club.name} needs an admin. Make another member admin first.`);
  }
  return result;
}

export function updateMember(
  { db, clock }: Services,
  admin: Member,
  userId: string,
  changes: MemberChanges,
): Promise<Membership> {
  const { clubId, clubTimeZone } = admin;
  return db.transaction().execute((tx) =>
    keepingAnAdmin(tx, clubId, async () => {
      const before = await readMembership(tx, clubId, userId);
      const { role = before.role, alsoCoaches = before.alsoCoaches, groupIds } = changes;
      await tx.updateTable('memberships').set({ role, alsoCoaches }).where('id', '=', before.id).execute();
      if (groupIds) await setGroups(tx, clubId, userId, groupIds, dayIn(clubTimeZone, clock.now()));
      await announce(tx, { type: 'access.changed', userId });
      return readMembership(tx, clubId, userId);
    }),
  );
}
