import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { WORKOUT_LIMIT } from '@club/core/contract/media';
import { FileFault, pastWorkoutLimit } from './fault';
import * as zip from './zip';

const MAX_UNPACKED_BYTES = 10 * 1024 ** 3;

export interface ArchivedFile {
  /** Its path, through any zips that it lies in. */
  name: string;
  namedAsWorkout: boolean;
  /** Call it before asking for the next file. Fails with a `FileFault`. */
  read(): Promise<Buffer>;
}

interface Walk {
  archivePath: string;
  entries: number;
  bytes: number;
}

async function readWhole(entry: zip.ZipEntry): Promise<Buffer> {
  if (entry.bytes > WORKOUT_LIMIT.bytes) throw pastWorkoutLimit();
  try {
    return await buffer(await entry.open());
  } catch (error) {
    throw zip.asZipFault(error);
  }
}

/** A zip is read from its end, so an inner one goes to disk first. One that is damaged counts as one failed file. */
async function* innerFiles(walk: Walk, entry: zip.ZipEntry, name: string, depth: number): AsyncGenerator<ArchivedFile> {
  if (depth > zip.MAX_ZIP_DEPTH) throw zip.nestedTooDeep();
  const path = `${walk.archivePath}.${randomUUID()}.partial`;
  try {
    await pipeline(await entry.open(), createWriteStream(path));
    yield* filesIn(walk, path, `${name}/`, depth);
  } catch (error) {
    const fault = zip.asZipFault(error);
    if (!(fault instanceof FileFault) || fault.kind === 'tooLarge') throw fault;
    yield { name, namedAsWorkout: true, read: () => Promise.reject(fault) };
  } finally {
    await rm(path, { force: true });
  }
}

async function* filesIn(walk: Walk, path: string, folder: string, depth: number): AsyncGenerator<ArchivedFile> {
  for await (const entry of zip.zipEntries(path)) {
    if (++walk.entries > zip.MAX_ZIP_ENTRIES) throw zip.tooManyEntries();
    walk.bytes += entry.bytes;
    if (walk.bytes > MAX_UNPACKED_BYTES) throw new FileFault('tooLarge', 'An archive can be at most 10 GB unpacked');
    if (!zip.mayHoldWorkouts(entry)) continue;
    const name = (folder + entry.name).slice(-300).toWellFormed();
    if (/\.zip$/i.test(name)) yield* innerFiles(walk, entry, name, depth + 1);
    else yield { name, namedAsWorkout: zip.isNamedAsWorkout(name), read: () => readWhole(entry) };
  }
}

/** The files of an archive on disk that may be workouts, one at a time and always in the same order. */
export const archivedFiles = (archivePath: string): AsyncGenerator<ArchivedFile> =>
  filesIn({ archivePath, entries: 0, bytes: 0 }, archivePath, '', 0);
