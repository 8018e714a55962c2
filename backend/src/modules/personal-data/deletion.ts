import { DELETION_GRACE_DAYS, type User } from '@club/core/contract/account';
import { conflict } from '../../http/refusal';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { readUser } from '../account';
import { revokeTokens } from '../auth';
import { keepingAnAdmin } from '../clubs';

/** A deletion that was asked for before this instant can no longer be cancelled. */
export const pointOfNoReturn = (now: Date): string =>
  new Date(now.getTime() - DELETION_GRACE_DAYS * 24 * 3_600_000).toISOString();

/** In the order of their ids, so that two people who leave at once lock the clubs in the same order. */
export function membershipsOf(db: Db, userId: string): Promise<{ clubId: string; role: string }[]> {
  return db
    .selectFrom('memberships')
    .select(['clubId', 'role'])
    .where('userId', '=', userId)
    .orderBy('clubId')
    .execute();
}

/** A club's last admin may go while nobody else is in it. If someone then is, the member of longest standing takes over. */
export async function fillAdminVacancy(tx: Db, clubId: string): Promise<void> {
  const members = await tx
    .selectFrom('currentMembers')
    .select(['userId', 'role'])
    .where('clubId', '=', clubId)
    .orderBy('joinedAt')
    .execute();
  if (!members[0] || members.some(({ role }) => role === 'admin')) return;
  await tx
    .updateTable('memberships')
    .set({ role: 'admin', alsoCoaches: members[0].role === 'coach' })
    .where('clubId', '=', clubId)
    .where('userId', '=', members[0].userId)
    .execute();
}

const announceToClubs = (tx: Db, clubs: { clubId: string }[]): Promise<void> =>
  announce(tx, ...clubs.map(({ clubId }) => ({ type: 'sessions.changed' as const, clubId })));

/** The mark alone takes the account out of `currentMembers`, and with that out of everything that others see. */
export function requestDeletion({ db, clock }: Services, userId: string): Promise<User> {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    const clubs = await membershipsOf(tx, userId);
    await tx.updateTable('users').set({ deletionRequestedAt: now }).where('id', '=', userId).execute();
    for (const { clubId, role } of clubs) if (role === 'admin') await keepingAnAdmin(tx, clubId, async () => {});
    await revokeTokens(tx, userId);
    await announceToClubs(tx, clubs);
    return readUser(tx, userId, now);
  });
}

export function cancelDeletion({ db, clock }: Services, userId: string): Promise<User> {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    const kept = await tx
      .updateTable('users')
      .set({ deletionRequestedAt: null })
      .where('id', '=', userId)
      .where((row) => row('deletionRequestedAt', 'is', null).or('deletionRequestedAt', '>', pointOfNoReturn(now)))
      .returning('id')
      .executeTakeFirst();
    if (!kept) throw conflict('too_late', `The ${DELETION_GRACE_DAYS} days are over, and the account is being deleted`);
    const clubs = await membershipsOf(tx, userId);
    for (const { clubId } of clubs) await fillAdminVacancy(tx, clubId);
    await announceToClubs(tx, clubs);
    await announce(tx, { type: 'access.changed', userId });
    return readUser(tx, userId, now);
  });
}
