import type { Services } from '../services';
import { sha256 } from '../infra/secrets';
import { unauthorized } from './refusal';

export interface Caller {
  id: string;
  email: string;
  timeZone: string;
  deletionRequestedAt: string | null;
  tokenId: string;
  tokenKind: 'signIn' | 'uploadKey';
}

const HOUR_MS = 3_600_000;
export const TOKEN_IDLE_LIMIT_MS = 90 * 24 * HOUR_MS;

/** Whose token this is, or a 401. */
export async function identify({ db, clock }: Services, token: string | undefined): Promise<Caller> {
  if (!token) throw unauthorized('Sign in first');
  const now = clock.now();
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select([
      'users.id',
      'email',
      'timeZone',
      'deletionRequestedAt',
      'tokens.id as tokenId',
      'kind as tokenKind',
      'lastUsedAt',
    ])
    .where('hash', '=', sha256(token))
    .executeTakeFirst();
  const idleMs = row ? now.getTime() - Date.parse(row.lastUsedAt) : Infinity;
  if (!row || idleMs > TOKEN_IDLE_LIMIT_MS) throw unauthorized('Your sign-in has ended. Sign in again.');
  // Once an hour is exact enough for a 90-day limit, and keeps reads from writing.
  if (idleMs > HOUR_MS) await db.updateTable('tokens').set({ lastUsedAt: now }).where('id', '=', row.tokenId).execute();
  return row;
}
