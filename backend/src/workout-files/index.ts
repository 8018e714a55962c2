export { FileFault, pastWorkoutLimit, refusalOf, WORKOUT_LIMIT } from './fault';
export { packLeg, type PackedLeg } from './packed-leg';
export { READER_THREADS, readWorkoutFile, rereadLeg } from './pool';
export { unpackSamples } from './samples-codec';
