import type { PlannedSession } from '@club/core/contract/plans';
import type { StoredWorkout } from '@club/core/contract/workouts';
import { create } from 'zustand';

export type Held =
  | { action: 'paste'; workout: StoredWorkout }
  /** `athleteId` is the one in whose calendar it was picked up. */
  | { action: 'move'; workout: PlannedSession; athleteId?: string };

/** What a coach has picked up, to be put on the next day that they tap. */
export const useHand = create<{ held: Held | null }>(() => ({ held: null }));

export const pickUp = (held: Held): void => useHand.setState({ held });
export const putDown = (): void => useHand.setState({ held: null });
