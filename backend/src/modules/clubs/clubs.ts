import { holdsRank } from '@club/core/club/roles';
import type { Club, ClubChanges, NewClub } from '@club/core/contract/clubs';
import { findMember, requireRank, type Member } from '../../http/access';
import type { Caller } from '../../http/caller';
import { createOnce } from '../../http/create-once';
import { forbidden } from '../../http/refusal';
import { checkedTimeZone } from '../../http/validation';
import { announce } from '../../infra/bus';
import { newCode } from '../../infra/secrets';
import type { Services } from '../../services';

const INVITE_CODE_LENGTH = 8;

export async function readClub({ db, settings }: Pick<Services, 'db' | 'settings'>, viewer: Member): Promise<Club> {
  const club = await db.selectFrom('clubs').selectAll().where('id', '=', viewer.clubId).executeTakeFirstOrThrow();
  return holdsRank(viewer, 'staff')
    ? { ...club, inviteLink: `${settings.publicUrl}/app/join?code=${club.inviteCode}` }
    : { ...club, inviteCode: null, inviteLink: null };
}

export function foundClub({ db, clock, settings }: Services, caller: Caller, club: NewClub): Promise<Club> {
  if (settings.clubFounders?.includes(caller.email) === false) {
    throw forbidden('On this server only certain people can create a club. Ask your club for its invite code.');
  }
  const [now, timeZone] = [clock.now(), checkedTimeZone(club.timeZone ?? caller.timeZone)];
  return db.transaction().execute(async (tx) => {
    const row = {
      ...club,
      sports: [...new Set(club.sports)],
      timeZone,
      inviteCode: newCode(INVITE_CODE_LENGTH),
      createdBy: caller.id,
      createdAt: now,
    };
    const { id, created } = await createOnce(tx, 'clubs', 'createdBy', row);
    if (created) {
      await tx
        .insertInto('memberships')
        .values({ clubId: id, userId: caller.id, role: 'admin', alsoCoaches: true, joinedAt: now })
        .execute();
      await announce(tx, { type: 'access.changed', userId: caller.id });
    }
    return readClub({ db: tx, settings }, requireRank(await findMember(tx, id, caller.id), 'member'));
  });
}

export async function updateClub(services: Services, admin: Member, changes: ClubChanges): Promise<Club> {
  const sports = changes.sports && [...new Set(changes.sports)];
  const timeZone = checkedTimeZone(changes.timeZone ?? admin.clubTimeZone);
  await services.db
    .updateTable('clubs')
    .set({ ...changes, sports, timeZone })
    .where('id', '=', admin.clubId)
    .execute();
  return readClub(services, admin);
}

export async function rotateInvite(services: Services, admin: Member): Promise<Club> {
  const inviteCode = newCode(INVITE_CODE_LENGTH);
  await services.db.updateTable('clubs').set({ inviteCode }).where('id', '=', admin.clubId).execute();
  return readClub(services, admin);
}
