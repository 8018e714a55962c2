import type { SessionDetail } from '@club/core/contract/session-detail';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Access } from '../../http/access';
import { forbidden, notFound } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Relation, SessionRecord } from './rows';

/** A session, and how one viewer stands to it. */
export interface View {
  session: SessionRecord;
  relation: Relation;
  athlete: { name: string | null; birthYear: number | null; routeSecret: string };
  /** It is shared to a club that both are in. */
  shared: boolean;
  /** The viewer coaches in one of those clubs. */
  sharedWithCoach: boolean;
}

/** One entry for each session that matches: its view, or null where the viewer may not see it. */
async function look(db: Db, viewerId: string, which: Expression<SqlBool>): Promise<(View | null)[]> {
  const ties = sql<{ coached: boolean | null; shared: boolean | null; sharedWithCoach: boolean | null }>`(
    select bool_or(viewer.coaches) as coached, bool_or(share.club_id is not null) as shared,
      bool_or(viewer.coaches and share.club_id is not null) as shared_with_coach
    from current_members viewer
    join current_members athlete on athlete.club_id = viewer.club_id and athlete.user_id = sessions.user_id
    left join session_shares share on share.session_id = sessions.id and share.club_id = viewer.club_id
    where viewer.user_id = ${viewerId})`;
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .crossJoinLateral(ties.as('ties'))
    .selectAll(['sessions', 'ties'])
    .select(['name', 'birthYear', 'routeSecret'])
    .where(which)
    .orderBy('startAt')
    .execute();
  return rows.map(({ name, birthYear, routeSecret, coached, shared, sharedWithCoach, ...session }) => {
    const relation = session.userId === viewerId ? 'owner' : coached ? 'coach' : shared ? 'mate' : null;
    const athlete = { name, birthYear, routeSecret };
    return (
      relation && { session, relation, athlete, shared: shared === true, sharedWithCoach: sharedWithCoach === true }
    );
  });
}

/** Those of the sessions that the viewer may see, with the other legs of their multisport days, by start. */
export async function viewsWithLegs(db: Db, viewerId: string, ids: string[]): Promise<View[]> {
  const which = sql<boolean>`sessions.id = any(${ids}::uuid[] || array(
    select leg.id from sessions own join sessions leg using (multisport_id) where own.id = any(${ids}::uuid[])))`;
  return (await look(db, viewerId, which)).filter((view) => view !== null);
}

export async function viewOf(db: Db, viewerId: string, id: string): Promise<View> {
  const [view] = await look(db, viewerId, sql`sessions.id = ${id}`);
  if (view === undefined) throw notFound('session');
  if (view === null) throw forbidden('This session is not shared with you');
  return view;
}

export const sessionViewer: Access<{ id: string }, View> = {
  who: 'the athlete, their coaches, and members of a club that it is shared to',
  check: (db, caller, { id }) => viewOf(db, caller.id, id),
};

/** Only the year of birth is known, so someone counts as a minor to the end of the year in which they turn 18. */
const mayBeMinor = (birthYear: number | null, now: Date): boolean =>
  birthYear === null || now.getUTCFullYear() - birthYear <= 18;

export const matesSeeRoute = ({ session, athlete }: View, now: Date): boolean =>
  !session.routeHidden && !mayBeMinor(athlete.birthYear, now);

export function routeFor(view: View, now: Date): SessionDetail['route'] {
  if (!view.session.hasRoute) return 'none';
  if (view.relation === 'owner') return 'whole';
  return view.sharedWithCoach || (view.shared && matesSeeRoute(view, now)) ? 'trimmed' : 'none';
}
