import type { Db } from '../../infra/database/database';
import { announce } from '../../infra/bus';
import { newSecret, sha256 } from '../../infra/secrets';
import type { Caller } from '../../http/caller';

/** Makes a token. Only its hash is stored, so this is the one time that it can be read. */
export async function issueToken(db: Db, userId: string, kind: Caller['tokenKind'], now: Date): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({ userId, kind, hash: sha256(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** Revokes one of a user's tokens, or all of them with their upload keys. */
export async function revokeTokens(db: Db, userId: string, tokenId?: string): Promise<void> {
  const all = db.deleteFrom('tokens').where('userId', '=', userId);
  await (tokenId ? all.where('id', '=', tokenId) : all).execute();
  await announce(db, { type: 'access.changed', userId });
}
