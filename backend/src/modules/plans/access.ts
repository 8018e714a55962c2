import { holdsRank } from '@club/core/club/roles';
import { athleteOrCoach, inClubOf, type Access, type Member } from '../../http/access';
import { found } from '../../http/refusal';
import { notYourPlan } from './links';
import { findAssignment } from './rows';

function planAccess(who: string, admitsStaff: boolean): Access<{ id: string }, Member> {
  return {
    who,
    async check(db, caller, params) {
      const member = await inClubOf('plannedSessions', 'member').check(db, caller, params);
      if (admitsStaff && holdsRank(member, 'staff')) return member;
      if (!(await findAssignment(db, params.id, caller.id))) throw notYourPlan();
      return member;
    },
  };
}

/** `:id` is a session that is planned for the caller. */
export const plannedAthlete = planAccess('the athlete', false);
export const plannedAthleteOrStaff = planAccess('the athlete or club staff', true);

/** `:id` is a completed session of the caller, or of an athlete whom the caller coaches. */
export const sessionAthleteOrCoach: Access<{ id: string }, unknown> = {
  who: athleteOrCoach.who,
  async check(db, caller, { id }) {
    const session = await db.selectFrom('sessions').select('userId').where('id', '=', id).executeTakeFirst();
    return athleteOrCoach.check(db, caller, { id: found(session, 'session').userId });
  },
};
