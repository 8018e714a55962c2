import type { Membership } from '@club/core/contract/clubs';
import { inClub, type Access, type Member } from '../../http/access';
import { countAttempt, forgiveAttempt } from '../../http/attempts';
import { conflict, forbidden, Refusal } from '../../http/refusal';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { normalCode } from '../../infra/secrets';
import type { Services } from '../../services';
import { notify } from '../inbox';
import { announceAccess } from './announce';
import { setGroups } from './groups';
import { findMembership, keepingAnAdmin, lockClub, readMembership } from './members';

async function adminIdsOf(db: Db, clubId: string): Promise<string[]> {
  const admins = db
    .selectFrom('currentMembers')
    .select('userId')
    .where('clubId', '=', clubId)
    .where('role', '=', 'admin');
  return (await admins.execute()).map((admin) => admin.userId);
}

async function clubWithCode(services: Services, userId: string, inviteCode: string): Promise<string> {
  const attempts = `invite codes of ${userId}`;
  await countAttempt(services, attempts, 10, 'wrong invite codes');
  const club = await services.db
    .selectFrom('clubs')
    .select('id')
    .where('inviteCode', '=', normalCode(inviteCode))
    .executeTakeFirst();
  if (!club) throw new Refusal(404, 'not_found', 'No club has this code', 'inviteCode');
  await forgiveAttempt(services, attempts);
  return club.id;
}

export async function joinClub(services: Services, userId: string, inviteCode: string): Promise<Membership> {
  const [clubId, now] = [await clubWithCode(services, userId, inviteCode), services.clock.now()];
  return services.db.transaction().execute(async (tx) => {
    const club = await lockClub(tx, clubId);
    const status = club.requiresApproval ? 'pending' : 'active';
    const before = await findMembership(tx, clubId, userId);
    if (before?.status === 'removed')
      throw forbidden('You were removed from this club. Ask an admin to let you back in.');
    if (before?.status === 'active' || before?.status === status) return before;
    const adminIds = await adminIdsOf(tx, clubId);
    if (adminIds.length === 0) throw new Refusal(404, 'not_found', 'This club has closed', 'inviteCode');
    await tx
      .insertInto('memberships')
      .values({ clubId, userId, role: 'athlete', status, joinedAt: now })
      .onConflict((clash) => clash.columns(['clubId', 'userId']).doUpdateSet({ status, joinedAt: now }))
      .execute();
    const membership = await readMembership(tx, clubId, userId);
    if (status === 'pending') {
      await notify(tx, now, {
        clubId,
        userIds: adminIds,
        actorId: userId,
        kind: 'member',
        title: `${membership.name} asks to join`,
        body: `Approve or decline their request to join ${club.name}.`,
        path: '/club/members',
      });
    }
    await announceAccess(tx, clubId, [userId]);
    return membership;
  });
}

export function approveRequest({ db, clock }: Services, admin: Member, userId: string): Promise<Membership> {
  const [{ clubId }, now] = [admin, clock.now()];
  return db.transaction().execute(async (tx) => {
    const club = await lockClub(tx, clubId);
    const before = await readMembership(tx, clubId, userId);
    if (before.status === 'active') return before;
    if (before.status === 'removed') throw conflict('no_request', `${before.name} is not waiting to join`);
    await tx.updateTable('memberships').set({ status: 'active', joinedAt: now }).where('id', '=', before.id).execute();
    await notify(tx, now, {
      clubId,
      userIds: [userId],
      actorId: admin.userId,
      kind: 'member',
      title: `Welcome to ${club.name}`,
      body: 'An admin approved your request to join.',
      path: '/club/feed',
      // Someone who is waiting has no reason to open the app.
      urgent: true,
    });
    await announceAccess(tx, clubId, [userId]);
    return readMembership(tx, clubId, userId);
  });
}

/** Lifts a removal. It does not put them back in: what a club's coaches see takes the member's own consent. */
export async function readmit(db: Db, { clubId }: Member, userId: string): Promise<void> {
  const { id, name, status } = await readMembership(db, clubId, userId);
  if (status !== 'removed') throw conflict('not_removed', `${name} was not removed`);
  await db.deleteFrom('memberships').where('id', '=', id).execute();
}

/** A removed member has no say over their own row, or they could lift the removal by leaving. */
export const adminOrSelf: Access<{ id: string; userId: string }, void> = {
  who: 'club admin, or that member',
  async check(db, caller, { id, userId }) {
    const own = userId === caller.id && (await findMembership(db, id, userId));
    if (!own || own.status === 'removed') await inClub('admin').check(db, caller, { id });
  },
};

/** Someone who leaves can join again by the code. Someone whom an admin removes or declines cannot. */
export function endMembership(
  { db, clock }: Services,
  actorId: string,
  clubId: string,
  userId: string,
): Promise<Membership> {
  const ended = { status: 'removed', role: 'athlete', alsoCoaches: false } as const;
  return db.transaction().execute((tx) =>
    keepingAnAdmin(tx, clubId, async () => {
      const [club, before] = [await lockClub(tx, clubId), await readMembership(tx, clubId, userId)];
      await setGroups(tx, clubId, userId, [], dayIn(club.timeZone, clock.now()));
      if (actorId !== userId) await tx.updateTable('memberships').set(ended).where('id', '=', before.id).execute();
      else await tx.deleteFrom('memberships').where('id', '=', before.id).where('status', '!=', 'removed').execute();
      if (before.status === 'pending') {
        await notify(tx, clock.now(), {
          clubId,
          userIds: [userId],
          actorId,
          kind: 'member',
          title: `${club.name} declined your request`,
          body: 'If that is a mistake, ask one of its admins to allow you to join.',
          path: '/profile',
          urgent: true,
        });
      }
      await announceAccess(tx, clubId, [userId]);
      return { ...before, ...ended, groupIds: [] };
    }),
  );
}
