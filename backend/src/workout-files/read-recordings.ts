import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { WORKOUT_LIMIT } from '@club/core/contract/media';
import type { RecordedLeg } from '@club/core/training/recorded-leg';
import { FileFault, pastWorkoutLimit } from './fault';
import { isFit } from './fit-messages';
import { readFit } from './read-fit';
import { readGpx } from './read-gpx';
import { readTcx } from './read-tcx';
import { xmlFormatOf } from './xml';
import { asZipFault, isNamedAsWorkout, isZip, MAX_ZIP_DEPTH, mayHoldWorkouts, nestedTooDeep, zipEntries } from './zip';

/** The bytes that unpacking may still produce, shared by all the entries of a zip. */
interface Allowance {
  bytes: number;
}

function gunzip(bytes: Buffer, allowance: Allowance): Buffer {
  try {
    const content = gunzipSync(bytes, { maxOutputLength: Math.max(1, allowance.bytes) });
    allowance.bytes -= content.length;
    return content;
  } catch (error) {
    throw error instanceof RangeError
      ? pastWorkoutLimit()
      : new FileFault('damaged', 'its gzip is cut short or damaged');
  }
}

async function readZip(bytes: Buffer, allowance: Allowance, depth: number): Promise<RecordedLeg[][]> {
  if (depth > MAX_ZIP_DEPTH) throw nestedTooDeep();
  const files: RecordedLeg[][] = [];
  const faults: { name: string; fault: FileFault }[] = [];
  for await (const entry of zipEntries(bytes)) {
    if (!mayHoldWorkouts(entry)) continue;
    allowance.bytes -= entry.bytes;
    if (allowance.bytes < 0) throw pastWorkoutLimit();
    try {
      files.push(...(await readAny(await buffer(await entry.open()), allowance, depth + 1)));
    } catch (error) {
      const fault = asZipFault(error);
      if (!(fault instanceof FileFault) || fault.kind === 'tooLarge') throw fault;
      if (isNamedAsWorkout(entry.name)) faults.push({ name: entry.name.slice(-100), fault });
    }
  }
  const first = files.flat()[0];
  if (!first) throw faults[0]?.fault ?? new FileFault('unknownFormat', 'the zip holds no FIT, GPX or TCX file');
  const notes = faults.slice(0, 10).map(({ name, fault }) => `${name} in the same zip was left out: ${fault.message}.`);
  first.notes = [...(first.notes ?? []), ...notes];
  return files;
}

async function readAny(packed: Buffer, allowance: Allowance, depth: number): Promise<RecordedLeg[][]> {
  const bytes = packed[0] === 0x1f && packed[1] === 0x8b ? gunzip(packed, allowance) : packed;
  if (isZip(bytes)) return readZip(bytes, allowance, depth);
  if (isFit(bytes)) return [await readFit(bytes)];
  const format = xmlFormatOf(bytes);
  if (format) return [format === 'GPX' ? readGpx(bytes) : readTcx(bytes)];
  throw new FileFault('unknownFormat', bytes.length === 0 ? 'it is empty' : 'it is not a FIT, GPX or TCX file');
}

/** The legs of each file inside the bytes, whose format is told by their content. */
export const readRecordings = (bytes: Buffer): Promise<RecordedLeg[][]> =>
  readAny(bytes, { bytes: WORKOUT_LIMIT.bytes }, 0);
