import type { ResponseOf } from '@club/core/contract/endpoint';
import type { uploadKeyApi } from '@club/core/contract/upload-key';
import { TOKEN_IDLE_LIMIT_MS } from '../../http/caller';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { issueToken } from '../auth';
import { lockAthlete } from '../thresholds';

export async function readUploadKey(
  { db, clock }: Services,
  userId: string,
): Promise<ResponseOf<typeof uploadKeyApi.read>> {
  const key = await db
    .selectFrom('tokens')
    .select(['createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .where('kind', '=', 'uploadKey')
    .where('lastUsedAt', '>=', new Date(clock.now().getTime() - TOKEN_IDLE_LIMIT_MS).toISOString())
    .executeTakeFirst();
  return { key: key ?? null };
}

export async function revokeUploadKey(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('tokens').where('userId', '=', userId).where('kind', '=', 'uploadKey').execute();
}

export function makeUploadKey({ db, clock }: Services, userId: string): Promise<{ token: string }> {
  return db.transaction().execute(async (tx) => {
    await lockAthlete(tx, userId);
    await revokeUploadKey(tx, userId);
    return { token: await issueToken(tx, userId, 'uploadKey', clock.now()) };
  });
}
