export { archivedFiles, type ArchivedFile } from './archive';
export { FileFault, refusalOf } from './fault';
export { packLeg, type PackedLeg } from './packed-leg';
export { READER_THREADS, readWorkoutFile, rereadLeg } from './pool';
export { unpackSamples } from './samples-codec';
