import { holdsRank, type Standing } from '@club/core/club/roles';
import type { Club, NewClub } from '@club/core/contract/clubs';
import type { Caller } from '../../http/caller';
import { createOnce } from '../../http/create-once';
import { forbidden } from '../../http/refusal';
import { checkedTimeZone } from '../../http/validation';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';
import { newCode } from '../../infra/secrets';
import type { Services } from '../../services';
import { findMember, requireRank } from '../../http/access';

export async function readClub(db: Db, id: string, viewer: Standing): Promise<Club> {
  const club = await db.selectFrom('clubs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { ...club, inviteCode: holdsRank(viewer, 'staff') ? club.inviteCode : null };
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
      inviteCode: newCode(8),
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
    return readClub(tx, id, requireRank(await findMember(tx, id, caller.id), 'member'));
  });
}
