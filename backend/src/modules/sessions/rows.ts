import type { SessionSummary } from '@club/core/contract/sessions';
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

export type Relation = 'owner' | 'coach' | 'mate';

const BODY_DATA = { avgHr: null, maxHr: null, zoneSec: null, avgPowerW: null, normPowerW: null };

/** The figures that someone in that relation to the athlete may see. */
export function summaryFor(relation: Relation, session: SessionRecord): SessionSummary {
  if (relation === 'owner') return session;
  return { ...session, fileKey: null, ...(relation === 'mate' && BODY_DATA) };
}
