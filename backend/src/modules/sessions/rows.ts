import { sessionSummary, type SessionSummary } from '@club/core/contract/sessions';
import { defaultTitle } from '@club/core/training/titles';
import type { Selectable } from 'kysely';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/schema';

export type SessionRecord = Selectable<Tables['sessions']>;

export async function readSession(db: Db, id: string): Promise<SessionRecord> {
  return found(await db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst(), 'session');
}

/** The legs of the session's multisport day in order, or the session alone. */
export async function legsOf(db: Db, session: SessionRecord): Promise<SessionRecord[]> {
  if (!session.multisportId) return [session];
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('multisportId', '=', session.multisportId)
    .orderBy('startAt')
    .execute();
}

/** A session dated in the future must not stay at the top of the feed. */
export const postedAt = (startAt: string, now: Date): Date => new Date(Math.min(Date.parse(startAt), now.getTime()));

/** Writes the columns that differ. The session's posts follow its start. */
export async function rewriteSession(
  tx: Db,
  now: Date,
  before: SessionRecord,
  next: SessionRecord,
): Promise<SessionRecord> {
  const changed = Object.entries(next).filter(([name, value]) => before[name as keyof SessionRecord] !== value);
  if (changed.length > 0)
    await tx.updateTable('sessions').set(Object.fromEntries(changed)).where('id', '=', before.id).execute();
  if (next.startAt !== before.startAt) {
    await tx
      .updateTable('posts')
      .set({ createdAt: postedAt(next.startAt, now) })
      .where('sessionId', '=', before.id)
      .execute();
  }
  return next;
}

/** A title that the app made follows the sport and the time of day. One that the athlete chose stays. */
export function followingTitle(before: SessionRecord, next: SessionRecord, typed = before.title): string {
  return typed === '' || typed === defaultTitle(before) ? defaultTitle(next) : typed;
}

export type Relation = 'owner' | 'coach' | 'mate';

const BODY_DATA = { avgHr: null, maxHr: null, zoneSec: null, avgPowerW: null, normPowerW: null };

/** The figures that someone in that relation to the athlete may see, and no other column. */
export function summaryFor(relation: Relation, session: SessionRecord): SessionSummary {
  return sessionSummary.parse({
    ...session,
    ...(relation !== 'owner' && { fileKey: null }),
    ...(relation === 'mate' && BODY_DATA),
  });
}
