import { inClubOf, type Access, type Member } from '../../http/access';
import { forbidden } from '../../http/refusal';

function memberWho(who: string, refusal: string, admits: (proposed: boolean, own: boolean) => boolean) {
  const access: Access<{ id: string }, Member> = {
    who,
    async check(db, caller, params) {
      const member = await inClubOf('competitions', 'member').check(db, caller, params);
      if (member.role === 'admin') return member;
      const race = db.selectFrom('competitions').select(['status', 'createdBy']).where('id', '=', params.id);
      const { status, createdBy } = (await race.executeTakeFirst()) ?? {};
      if (!admits(status === 'proposed', createdBy === caller.id)) throw forbidden(refusal);
      return member;
    },
  };
  return access;
}

export const raceViewer = memberWho(
  'club member; while it is a proposal, admins and who proposed it',
  'This race has not been approved yet',
  (proposed, own) => !proposed || own,
);

export const raceEditor = memberWho(
  'club admin; while it is a proposal, also who proposed it',
  'Only admins can do this',
  (proposed, own) => proposed && own,
);
