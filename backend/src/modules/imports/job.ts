import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { Insertable, Selectable } from 'kysely';
import { findMember } from '../../http/access';
import { Refusal } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Tables } from '../../infra/database/schema';
import type { Job } from '../../infra/jobs';
import type { Services } from '../../services';
import { archivedFiles, FileFault, READER_THREADS, readWorkoutFile, type PackedLeg } from '../../workout-files';
import { roomLeft } from '../media';
import { tendDatabaseJob } from '../operations';
import { keepWorkout } from '../uploads';

type Import = Selectable<Tables['imports']>;
type FileRow = Insertable<Tables['importFiles']>;

interface Run extends Pick<Import, 'id' | 'userId' | 'clubId' | 'share'> {
  services: Services;
  room: number;
}

/** A file on its way through a worker. */
interface Reading {
  position: number;
  name: string;
  namedAsWorkout: boolean;
  content: Promise<{ bytes: Buffer; recordings: PackedLeg[][] }>;
}

/** The embedded database plans its queries by statistics that only tending brings up to date. */
const TEND_EVERY_FILES = 1000;

async function report(db: Db, row: FileRow): Promise<void> {
  await db.insertInto('importFiles').values(row).execute();
}

/** Fails only for what is not the file's fault, such as a full disk. The import then goes on from here later. */
async function settle(run: Run, { position, name, namedAsWorkout, content }: Reading): Promise<void> {
  const row = { importId: run.id, position, name };
  try {
    const { bytes, recordings } = await content;
    const reading = Promise.resolve(recordings);
    const file = { ...run, bytes, reading, key: randomUUID(), fileName: name.slice(name.lastIndexOf('/') + 1) };
    const { stored } = await keepWorkout(run.services, file, (tx, { sessions: [session], duplicates: [duplicate] }) =>
      report(tx, { ...row, outcome: session ? 'imported' : 'duplicate', sessionId: session?.id ?? duplicate }),
    );
    if (stored) run.room -= bytes.length;
  } catch (error) {
    if (!(error instanceof FileFault || error instanceof Refusal)) throw error;
    const kind = error instanceof FileFault && error.kind;
    const unrelated = kind === 'notWorkout' || (kind === 'unknownFormat' && !namedAsWorkout);
    const reason = error.message[0]!.toUpperCase() + error.message.slice(1);
    await report(run.services.db, { ...row, outcome: unrelated ? 'skipped' : 'failed', reason });
  }
}

/** Workers read a few files ahead while one is stored. Gives false when it was stopped before the end. */
async function importFiles(run: Run, path: string, from: number, stopping: AbortSignal): Promise<boolean> {
  const ahead: Reading[] = [];
  let position = -1;
  for await (const { name, namedAsWorkout, read } of archivedFiles(path)) {
    if (++position < from) continue;
    if (stopping.aborted) return false;
    const unpacking = read();
    const content = unpacking.then(async (bytes) => ({ bytes, recordings: await readWorkoutFile(bytes) }));
    // Any failure is reported when the file's turn comes.
    content.catch(() => {});
    await unpacking.catch(() => {});
    ahead.push({ position, name, namedAsWorkout, content });
    if (ahead.length > READER_THREADS) await settle(run, ahead.shift()!);
    if ((position + 1) % TEND_EVERY_FILES === 0) await run.services.jobs.wake(tendDatabaseJob);
  }
  for (const reading of ahead) await settle(run, reading);
  return true;
}

async function resume(services: Services, record: Import, stopping: AbortSignal): Promise<void> {
  const { db, files, jobs } = services;
  const { id, userId, archiveKey } = record;
  const { done } = await db
    .selectFrom('importFiles')
    .select((row) => row.fn.countAll<number>().as('done'))
    .where('importId', '=', id)
    .executeTakeFirstOrThrow();
  if (archiveKey && existsSync(files.pathOf(archiveKey))) {
    const clubId = record.clubId && (await findMember(db, record.clubId, userId)) ? record.clubId : null;
    const run = { ...record, clubId, services, room: await roomLeft(services, userId) };
    if (!(await importFiles(run, files.pathOf(archiveKey), done, stopping))) return;
  } else {
    const reason = 'The server lost the archive before the end. Import it again.';
    await report(db, { importId: id, position: done, name: record.fileName, outcome: 'failed', reason });
  }
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('imports').set({ status: 'done' }).where('id', '=', id).execute();
    await tx.deleteFrom('media').where('id', '=', archiveKey).execute();
  });
  if (archiveKey) await files.remove(archiveKey);
  if (record.fileCount >= TEND_EVERY_FILES / 10) await jobs.wake(tendDatabaseJob);
}

export const importJob: Job = {
  name: 'import-history',
  everySec: 10,
  async run(services, stopping) {
    const { db, log } = services;
    const running = await db
      .selectFrom('imports')
      .selectAll()
      .where('status', '=', 'running')
      .orderBy('createdAt')
      .execute();
    for (const record of running) {
      await resume(services, record, stopping).catch((error: unknown) =>
        log.error({ err: error }, 'import interrupted'),
      );
    }
  },
};
