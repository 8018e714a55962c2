import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { ARCHIVE_LIMIT, type ImportFields } from '@club/core/contract/imports';
import { findMember, requireRank } from '../../http/access';
import { createOnce, idTaken } from '../../http/create-once';
import { conflict, unreadable } from '../../http/refusal';
import type { Upload } from '../../http/upload';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { archivedFiles, refusalOf } from '../../workout-files';
import { lockAthlete } from '../thresholds';

/** Whether this very import was sent before. Any other one that still runs is a 409. */
async function isRepeat(db: Db, userId: string, id: string): Promise<boolean> {
  const rows = await db
    .selectFrom('imports')
    .select(['id', 'userId'])
    .where((row) => row.or([row('id', '=', id), row.and({ userId, status: 'running' })]))
    .execute();
  const same = rows.find((row) => row.id === id);
  if (same && same.userId !== userId) throw idTaken();
  if (!same && rows.length > 0) throw conflict('import_running', 'One import at a time: wait until yours is done');
  return same !== undefined;
}

/** Walks the whole archive, so that one past a limit is refused before anything of it is kept. */
async function countFiles(path: string): Promise<number> {
  const walk = archivedFiles(path);
  let count = 0;
  while (!(await walk.next()).done) count++;
  if (count === 0) throw unreadable('the archive holds no FIT, GPX or TCX file');
  return count;
}

export async function startImport(services: Services, userId: string, upload: Upload<ImportFields>): Promise<string> {
  const { db, files, clock } = services;
  const { fileName, fields } = upload;
  const { clubId = null, share } = fields;
  const id = fields.id?.toLowerCase() ?? randomUUID();
  if (clubId) requireRank(await findMember(db, clubId, userId), 'member');
  await isRepeat(db, userId, id);

  const hash = createHash('sha256');
  let bytes = 0;
  const content = Readable.from(upload.chunks(ARCHIVE_LIMIT)).map((chunk: Buffer) => {
    bytes += chunk.length;
    hash.update(chunk);
    return chunk;
  });
  const archiveKey = randomUUID();
  let started = false;
  try {
    await files.put(archiveKey, content);
    const fileCount = await countFiles(files.pathOf(archiveKey));
    const common = { userId, fileName, createdAt: clock.now() };
    started = await db.transaction().execute(async (tx) => {
      await lockAthlete(tx, userId);
      if (await isRepeat(tx, userId, id)) return false;
      const media = { ...common, id: archiveKey, kind: 'archive' as const, bytes, sha256: hash.digest('hex') };
      await tx.insertInto('media').values(media).execute();
      await createOnce(tx, 'imports', 'userId', {
        ...common,
        id,
        archiveKey,
        clubId,
        share,
        fileCount,
        status: 'running',
      });
      return true;
    });
    return id;
  } catch (error) {
    throw refusalOf(error);
  } finally {
    if (!started) await files.remove(archiveKey);
  }
}
