import { randomUUID } from 'node:crypto';
import { idTaken } from '../../http/create-once';
import { forbidden, tooLarge } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';

/** The key for an upload, and whether this user already stored a file under it. Someone else's key is a 409. */
export async function claimKey(
  db: Db,
  userId: string,
  id: string = randomUUID(),
): Promise<{ key: string; stored: boolean }> {
  const row = await db.selectFrom('media').select('userId').where('id', '=', id).executeTakeFirst();
  if (row && row.userId !== userId) throw idTaken();
  return { key: id.toLowerCase(), stored: row !== undefined };
}

/** The bytes that a user may still store. */
export async function roomLeft({ db, settings }: Services, userId: string): Promise<number> {
  const { used } = await db
    .selectFrom('media')
    .select((row) => row.fn.sum<number | null>('bytes').as('used'))
    .where('userId', '=', userId)
    .where('kind', '!=', 'archive')
    .executeTakeFirstOrThrow();
  return settings.storagePerUserBytes - (used ?? 0);
}

export const noRoom = ({ settings }: Services): Error =>
  tooLarge(`Your files would pass the limit of ${settings.storagePerUserBytes / 1024 ** 3} GB per person`);

export async function requireRoom(services: Services, userId: string, bytes: number): Promise<void> {
  if (bytes > (await roomLeft(services, userId))) throw noRoom(services);
}

/** A photo can be attached only by the person who uploaded it. */
export async function requireOwnPhotos(db: Db, userId: string, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  const own = await db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', keys)
    .where('userId', '=', userId)
    .where('kind', '=', 'photo')
    .execute();
  if (own.length < new Set(keys).size) throw forbidden('You can attach only photos that you uploaded');
}

export const thumbnailName = (key: string): string => `${key}.thumbnail`;

/** Deletes the rows and then the files. Call it after the transaction that stopped using them. */
export async function deleteMedia({ db, files }: Services, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db.deleteFrom('media').where('id', 'in', keys).execute();
  for (const key of keys) await Promise.all([files.remove(key), files.remove(thumbnailName(key))]);
}
