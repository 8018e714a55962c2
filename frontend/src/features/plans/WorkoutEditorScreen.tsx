import { checkedWorkout, workoutsApi, type StoredWorkout, type WorkoutFields } from '@club/core/contract/workouts';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useClub } from '@/account';
import { useWrite } from '@/api';
import type { ScreenProps } from '@/navigation';
import { newId } from '@/platform/device';
import { DetailScreen, EditorScreen, EmptyState, Loaded, useGoBack, useSchemaForm } from '@/ui';
import { workoutOf } from './look';
import { useLibrary } from './workout-library';
import { BLANK_WORKOUT, checkTarget, withoutHidden, WorkoutForm } from './WorkoutForm';

const schema = checkedWorkout.superRefine(checkTarget);

function Editor({ workout }: { workout?: StoredWorkout }): ReactElement {
  const [club, goBack, create, replace] = [
    useClub(),
    useGoBack(),
    useWrite(workoutsApi.create),
    useWrite(workoutsApi.replace),
  ];
  const [id] = useState(newId);
  const form = useSchemaForm(schema, workoutOf(workout ?? BLANK_WORKOUT));
  async function save(values: WorkoutFields): Promise<void> {
    const body = withoutHidden(values);
    await (workout
      ? replace({ params: { id: workout.id }, body })
      : create({ params: { id: club.id }, body: { ...body, id } }));
    goBack();
  }
  return (
    <FormProvider {...form}>
      <EditorScreen title={workout ? 'Edit workout' : 'New workout'} form={form} onSave={save}>
        <WorkoutForm />
      </EditorScreen>
    </FormProvider>
  );
}

export function WorkoutEditorScreen({ route: { params } }: ScreenProps<'WorkoutEditor'>): ReactElement {
  const library = useLibrary();
  const workout = library.data?.find((each) => each.id === params?.id);
  if (workout || !params?.id) return <Editor workout={workout} />;
  return (
    <DetailScreen cross title="Edit workout">
      <Loaded query={library}>
        {() => <EmptyState icon="library-outline" title="This workout is no longer in the library" />}
      </Loaded>
    </DetailScreen>
  );
}
