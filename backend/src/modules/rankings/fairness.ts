import type { Member } from '../../http/access';
import { found } from '../../http/refusal';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { notify } from '../inbox';

export async function setStayingOut(db: Db, { clubId, userId }: Member, stayingOut: boolean): Promise<void> {
  const change = stayingOut
    ? db
        .insertInto('rankingOptOuts')
        .values({ clubId, userId })
        .onConflict((clash) => clash.doNothing())
    : db.deleteFrom('rankingOptOuts').where('clubId', '=', clubId).where('userId', '=', userId);
  await change.execute();
  await announce(db, { type: 'sessions.changed', clubId });
}

/** Takes a shared session out of the club's rankings, or with a null reason counts it again. Its owner is told. */
export function setExclusion(
  { db, clock }: Services,
  { clubId, userId: adminId }: Member,
  sessionId: string,
  reason: string | null,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const shared = await tx
      .selectFrom('sessions as s')
      .innerJoin('sessionShares as share', 'share.sessionId', 's.id')
      .innerJoin('currentMembers as m', (join) => join.onRef('m.userId', '=', 's.userId').on('m.clubId', '=', clubId))
      .select(['s.userId', 's.title', 's.date'])
      .where('s.id', '=', sessionId)
      .where('share.clubId', '=', clubId)
      .executeTakeFirst();
    const { userId, title, date } = found(shared, 'shared session');
    const now = clock.now();
    const before = await tx
      .deleteFrom('rankingExclusions')
      .where('clubId', '=', clubId)
      .where('sessionId', '=', sessionId)
      .returning('reason')
      .executeTakeFirst();
    if (reason !== null) {
      await tx
        .insertInto('rankingExclusions')
        .values({ clubId, sessionId, reason, excludedBy: adminId, createdAt: now })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
    if ((before?.reason ?? null) === reason) return;
    await notify(tx, now, {
      clubId,
      userIds: [userId],
      actorId: adminId,
      kind: 'ranking',
      title: reason === null ? `${title} counts in the rankings again` : `${title} was taken out of the rankings`,
      body: reason ?? 'An admin has put it back.',
      path: `/rankings/${userId}?date=${date}`,
    });
    await announce(tx, { type: 'sessions.changed', clubId });
  });
}
