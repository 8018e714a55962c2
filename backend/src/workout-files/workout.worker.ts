import { analyseFile, type Reading } from './analyse-file';
import type { FileFault } from './fault';
import type { PackedLeg } from './packed-leg';

export interface Task extends Reading {
  bytes: Uint8Array;
}

/** An error loses its class on the way out of a thread, so a fault travels as a value. */
export type Outcome = { recordings: PackedLeg[][] } | { fault: Pick<FileFault, 'kind' | 'message'> };

export default function run({ bytes, ...reading }: Task): Promise<Outcome> {
  return analyseFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), reading).then(
    (recordings) => ({ recordings }),
    ({ kind, message }: FileFault) => ({ fault: { kind, message } }),
  );
}
