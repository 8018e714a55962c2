import { sql, type RawBuilder } from 'kysely';
import { inClubOf, type Access, type Member } from '../../http/access';
import { forbidden } from '../../http/refusal';

/** Whether the event `e` is meant for the member `m`. Someone who has answered stays invited after leaving its group. */
export const isInvited: RawBuilder<boolean> = sql`(
  e.group_id is null
  or exists (select from group_members g where g.group_id = e.group_id and g.user_id = m.user_id and g.left_on is null)
  or exists (select from rsvps r where r.event_id = e.id and r.user_id = m.user_id))`;

export const isVisibleTo = (userId: string): RawBuilder<boolean> => sql`exists (
  select from current_members m
  where m.club_id = e.club_id and m.user_id = ${userId} and (m.role <> 'athlete' or ${isInvited}))`;

export const eventViewer: Access<{ id: string }, Member> = {
  who: 'club member; for a group’s event, the group, coaches and admins',
  async check(db, caller, { id }) {
    const member = await inClubOf('events', 'member').check(db, caller, { id });
    const visible = db.selectFrom('events as e').select('e.id').where('e.id', '=', id).where(isVisibleTo(caller.id));
    if (!(await visible.executeTakeFirst())) throw forbidden('This event is for a group that you are not in');
    return member;
  },
};
