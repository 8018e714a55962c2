import { WORKOUT_LIMIT } from '@club/core/contract/media';
import { tooLarge, unreadable } from '../http/refusal';

/** Why a file gave no workout. An archive passes over the first two kinds, and reports the others as failures. */
export type FaultKind = 'unknownFormat' | 'notWorkout' | 'damaged' | 'tooLarge';

/** Its message completes "Could not read this file: …", or for `tooLarge` names the limit. */
export class FileFault extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
  ) {
    super(message);
  }
}

export const pastWorkoutLimit = (): FileFault => new FileFault('tooLarge', WORKOUT_LIMIT.message);

/** A fault as the API's 413 or 422. Any other error stays what it is. */
export function refusalOf<T>(error: T): T | Error {
  if (!(error instanceof FileFault)) return error;
  return error.kind === 'tooLarge' ? tooLarge(error.message) : unreadable(error.message);
}
