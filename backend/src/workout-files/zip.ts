import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { FileFault } from './fault';

export const MAX_ZIP_ENTRIES = 20_000;
export const MAX_ZIP_DEPTH = 2;

export const tooManyEntries = (): FileFault => new FileFault('tooLarge', 'An archive can hold at most 20,000 entries');
export const nestedTooDeep = (): FileFault => new FileFault('tooLarge', 'Zips can be nested at most two deep');

export const isZip = (bytes: Buffer): boolean => ['PK\x03\x04', 'PK\x05\x06'].includes(bytes.toString('latin1', 0, 4));

export interface ZipEntry {
  name: string;
  /** Unpacked. Reading fails where the content is longer than the archive says. */
  bytes: number;
  open(): Promise<Readable>;
}

/** Exports hold photos, tables and the shadow files of macOS too. A name that says nothing gets a look inside. */
export function mayHoldWorkouts({ name, bytes }: ZipEntry): boolean {
  const fileName = name.slice(name.lastIndexOf('/') + 1);
  if (fileName === '' || fileName.startsWith('.') || name.includes('__MACOSX/')) return false;
  return isNamedAsWorkout(name) || (bytes > 0 && /^[^.]+$|\.(zip|gz|xml|bin)$/i.test(fileName));
}

export const isNamedAsWorkout = (name: string): boolean => /\.(fit|gpx|tcx)(\.gz)?$/i.test(name);

/** The entries of a zip in memory or at a path. Names are only ever shown, never used as paths. */
export async function* zipEntries(source: Buffer | string): AsyncGenerator<ZipEntry> {
  const options = { decodeStrings: false, autoClose: false };
  let zip: yauzl.ZipFile | undefined;
  try {
    zip = await (typeof source === 'string'
      ? yauzl.openPromise(source, options)
      : yauzl.fromBufferPromise(source, options));
    if (zip.entryCount > MAX_ZIP_ENTRIES) throw tooManyEntries();
    const opened = zip;
    for await (const entry of zip.eachEntry()) {
      const name = entry.fileNameRaw
        .toString()
        .replaceAll('\\', '/')
        .replace(/\p{Cc}/gu, '');
      yield { name, bytes: entry.uncompressedSize, open: () => opened.openReadStreamPromise(entry) };
    }
  } catch (error) {
    throw asZipFault(error);
  } finally {
    zip?.close();
  }
}

/** A failure of the server's own disk is no fault of the file. */
export const asZipFault = (error: unknown): unknown =>
  error instanceof FileFault || (error as NodeJS.ErrnoException).syscall
    ? error
    : new FileFault('damaged', 'it is not a whole zip archive, or it has a password');
