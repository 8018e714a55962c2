import type { Feedback } from '@club/core/contract/session-detail';
import type { Access } from '../../http/access';
import { createOnce, idTaken } from '../../http/create-once';
import { forbidden } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { notify } from '../inbox';
import { readSession, type SessionRecord } from './rows';

interface Coaching {
  session: SessionRecord;
  clubId: string;
  coachName: string;
}

export const sessionCoach: Access<{ id: string }, Coaching> = {
  who: 'the athlete’s coaches',
  async check(db, caller, { id }) {
    const session = await readSession(db, id);
    const club = await db
      .selectFrom('currentMembers as coach')
      .innerJoin('currentMembers as athlete', 'athlete.clubId', 'coach.clubId')
      .select(['coach.clubId', 'coach.name as coachName'])
      .where('coach.userId', '=', caller.id)
      .where('coach.coaches', '=', true)
      .where('athlete.userId', '=', session.userId)
      .executeTakeFirst();
    if (!club || session.userId === caller.id) throw forbidden('Only the athlete’s coaches can give feedback');
    return { session, ...club };
  },
};

/** The athlete reads all of it, and a coach what they wrote themselves. */
export function feedbackOn(db: Db, session: SessionRecord, viewerId: string): Promise<Feedback[]> {
  return db
    .selectFrom('sessionFeedback as feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .select(['feedback.id', 'userId as authorId', 'text', 'feedback.createdAt'])
    .select((row) => row.fn.coalesce('name', row.val('Coach')).as('authorName'))
    .where('sessionId', '=', session.id)
    .where('deletionRequestedAt', 'is', null)
    .$if(viewerId !== session.userId, (query) => query.where('userId', '=', viewerId))
    .orderBy('feedback.createdAt')
    .execute();
}

export function giveFeedback(
  { db, clock }: Services,
  userId: string,
  { session, clubId, coachName }: Coaching,
  body: { id?: string; text: string },
): Promise<Feedback> {
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    const { id, created } = await createOnce(tx, 'sessionFeedback', 'userId', {
      ...body,
      userId,
      sessionId: session.id,
      createdAt: now,
    });
    if (created) {
      await notify(tx, now, {
        clubId,
        userIds: [session.userId],
        actorId: userId,
        kind: 'feedback',
        title: `Feedback from ${coachName}`,
        body: `On your session “${session.title}”`,
        path: `/sessions/${session.id}`,
      });
    }
    const feedback = (await feedbackOn(tx, session, userId)).find((each) => each.id === id);
    if (!feedback) throw idTaken();
    return feedback;
  });
}
