import type { AnalysedLeg } from '@club/core/training/analysed-leg';
import { packSamples } from './samples-codec';

/** A leg ready to be stored. */
export interface PackedLeg extends Omit<AnalysedLeg, 'samples'> {
  packedSamples: Uint8Array;
  /** Its place among all the legs of its file, by which `rereadLeg` finds it again. */
  legIndex: number;
}

export const packLeg = ({ samples, ...leg }: AnalysedLeg, legIndex = 0): PackedLeg => ({
  ...leg,
  packedSamples: packSamples(samples),
  legIndex,
});
