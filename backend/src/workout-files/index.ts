export { packLeg, type PackedLeg } from './packed-leg';
export { unpackSamples } from './samples-codec';
