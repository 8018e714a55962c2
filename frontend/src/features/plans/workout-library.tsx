import { workoutsApi, type StoredWorkout } from '@club/core/contract/workouts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useClub } from '@/account';
import { useReadAll } from '@/api';
import { Button, PickSheet, SportTile } from '@/ui';
import { planMeta } from './look';

export const useLibrary = (): UseQueryResult<StoredWorkout[]> =>
  useReadAll(workoutsApi.list, { params: { id: useClub().id }, query: {} });

/** Shows once the library holds something. */
export function LibraryButton({ onPick }: { onPick: (workout: StoredWorkout) => void }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const items = (useLibrary().data ?? []).map((workout) => ({
    value: workout,
    title: workout.title,
    meta: planMeta(workout),
    leading: <SportTile sport={workout.sport} size={36} />,
  }));
  if (items.length === 0) return null;
  return (
    <>
      <Button icon="library-outline" label="Fill in from the library" onPress={() => setOpen(true)} />
      {open && <PickSheet title="Workout library" items={items} onPick={onPick} onClose={() => setOpen(false)} />}
    </>
  );
}
