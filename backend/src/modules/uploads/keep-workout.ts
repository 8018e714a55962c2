import type { SessionSummary } from '@club/core/contract/sessions';
import { createOnce } from '../../http/create-once';
import type { Db } from '../../infra/database/database';
import { sha256 } from '../../infra/secrets';
import type { Services } from '../../services';
import type { PackedLeg } from '../../workout-files';
import { noRoom } from '../media';
import { linkSessionToPlan } from '../plans';
import { storeLegs } from '../sessions';
import { lockAthlete } from '../thresholds';

export interface WorkoutFile {
  key: string;
  userId: string;
  fileName: string;
  bytes: Buffer;
  /** Still being read, so that the file is written to disk meanwhile. */
  reading: Promise<PackedLeg[][]>;
  clubId: string | null;
  share: boolean;
  plannedSessionId?: string;
  /** The bytes that the user may still store. */
  room: number;
}

export interface Kept {
  /** Of the stored file that holds these sessions: this one, or an earlier one that had them all. */
  key: string;
  sessions: SessionSummary[];
  duplicates: string[];
  /** Whether this file was added to the user's files. */
  stored: boolean;
}

export const sessionsOfFile = (db: Db, key: string): Promise<(SessionSummary & { legIndex: number })[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('sessionRecordings', 'sessionId', 'id')
    .selectAll('sessions')
    .select('legIndex')
    .where('fileKey', '=', key)
    .orderBy('startAt')
    .execute();

/** The same bytes are duplicates leg by leg, however their sessions were edited since. A deleted one comes back. */
async function store(tx: Db, now: Date, file: WorkoutFile, hash: string, read: PackedLeg[][]): Promise<Kept> {
  const { userId, fileName, bytes } = file;
  await lockAthlete(tx, userId);
  const earlier = await tx
    .selectFrom('media')
    .select('id')
    .where('userId', '=', userId)
    .where('sha256', '=', hash)
    .where('kind', '=', 'workout')
    .executeTakeFirst();
  const fileKey = earlier?.id ?? file.key;
  const media = {
    id: fileKey,
    userId,
    kind: 'workout' as const,
    fileName,
    bytes: bytes.length,
    sha256: hash,
    createdAt: now,
  };
  const created = !earlier && (await createOnce(tx, 'media', 'userId', media)).created;

  const known = created ? [] : await sessionsOfFile(tx, fileKey);
  const isNew = (leg: PackedLeg): boolean => !known.some(({ legIndex }) => legIndex === leg.legIndex);
  const recordings = read.filter((legs) => legs.some(isNew)).map((legs) => legs.filter(isNew));
  const { sessions, duplicates, fileUsed } = await storeLegs(tx, now, { ...file, fileKey, recordings });
  for (const session of known) await linkSessionToPlan(tx, session, file.plannedSessionId);

  const kept = { key: fileKey, sessions, duplicates: [...new Set([...known.map(({ id }) => id), ...duplicates])] };
  if (!created || fileUsed) return { ...kept, stored: created };
  await tx.deleteFrom('media').where('id', '=', fileKey).execute();
  const twin = await tx.selectFrom('sessions').select('fileKey').where('id', 'in', duplicates).executeTakeFirst();
  return { ...kept, key: twin?.fileKey ?? fileKey, stored: false };
}

/** Saves a file and its sessions, or nothing. `alongside` joins the same transaction. */
export async function keepWorkout(
  services: Services,
  file: WorkoutFile,
  alongside?: (tx: Db, kept: Kept) => Promise<void>,
): Promise<Kept> {
  const { db, files, clock } = services;
  const writing = files.put(file.key, file.bytes);
  const hash = sha256(file.bytes);
  let kept: Kept | undefined;
  try {
    const [recordings] = await Promise.all([file.reading, writing]);
    return (kept = await db.transaction().execute(async (tx) => {
      const outcome = await store(tx, clock.now(), file, hash, recordings);
      if (outcome.stored && file.bytes.length > file.room) throw noRoom(services);
      await alongside?.(tx, outcome);
      return outcome;
    }));
  } finally {
    await writing.catch(() => {});
    // The key may be in use all the same: by this very request, sent twice at once.
    const named =
      kept?.stored || (await db.selectFrom('media').select('id').where('id', '=', file.key).executeTakeFirst());
    if (!named) await files.remove(file.key);
  }
}
