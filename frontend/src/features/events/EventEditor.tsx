import { addDays, wallTimeAt, type Day } from '@club/core/calendar/days';
import { clubsApi } from '@club/core/contract/clubs';
import { eventsApi, newEvent, type ClubEvent, type EventScope, type NewEvent } from '@club/core/contract/events';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useClub, useToday } from '@/account';
import { useRead, useReadAll, useWrite } from '@/api';
import type { ScreenProps } from '@/navigation';
import { newId } from '@/platform/device';
import {
  ChoiceField,
  DateField,
  DetailScreen,
  EditorScreen,
  Field,
  Loaded,
  NumberField,
  Segmented,
  SwitchRow,
  TextField,
  useGoBack,
  useSchemaForm,
  WallTimeField,
  type Form,
} from '@/ui';
import { EVENT_LOOK, SCOPES } from './look';

const TYPES = (['meeting', 'camp'] as const).map((value) => ({ value, ...EVENT_LOOK[value] }));

const blankOn = (day: Day): NewEvent => ({
  ...{ type: 'meeting', title: '', place: '', notes: '', capacity: null, groupId: null, repeatWeeklyUntil: null },
  ...{ startAt: `${day}T18:00`, endAt: `${day}T19:30` },
});

const valuesOf = (event: ClubEvent): NewEvent => ({
  ...event,
  startAt: event.startWallTime,
  endAt: event.endWallTime,
});

/** Moves the end along with the start, as calendar apps do. */
function useEndFollowsStart(form: Form<NewEvent>): void {
  useEffect(() => {
    const msOf = (name: 'startAt' | 'endAt'): number => Date.parse(`${form.getValues(name)}Z`);
    let startMs = msOf('startAt');
    return form.subscribe({
      name: 'startAt',
      formState: { values: true },
      callback() {
        const movedMs = msOf('startAt') - startMs;
        if (!movedMs) return;
        startMs += movedMs;
        if (msOf('endAt')) form.setValue('endAt', wallTimeAt(msOf('endAt') + movedMs, 0));
      },
    });
  }, [form]);
}

function Editor({ event, day }: { event?: ClubEvent; day: Day }): ReactElement {
  const [club, goBack, [id]] = [useClub(), useGoBack(), useState(() => event?.id ?? newId())];
  const [scope, setScope] = useState<EventScope>('one');
  const form = useSchemaForm(newEvent, event ? valuesOf(event) : blankOn(day));
  const repeats = typeof useWatch({ control: form.control, name: 'repeatWeeklyUntil' }) === 'string';
  const groups = useReadAll(clubsApi.groups, { params: { id: event?.clubId ?? club.id }, query: {} }).data ?? [];
  const audiences = [
    { value: null, label: 'Whole club' },
    ...groups.map((group) => ({ value: group.id, label: group.name })),
  ];
  const [create, update] = [useWrite(eventsApi.create), useWrite(eventsApi.update)];
  useEndFollowsStart(form);

  function repeat(weekly: boolean): void {
    const firstDay = /^[\d-]{10}/.exec(form.getValues('startAt'))?.[0] ?? day;
    form.setValue('repeatWeeklyUntil', weekly ? addDays(firstDay, 12 * 7) : null, { shouldDirty: true });
  }

  async function save(values: NewEvent): Promise<void> {
    if (event) await update({ params: { id }, body: { ...values, scope } });
    else await create({ params: { id: club.id }, body: { ...values, id } });
    goBack();
  }

  return (
    <EditorScreen title={event ? 'Edit event' : 'New event'} form={form} onSave={save}>
      {event?.seriesId && (
        <Field label="Change">
          <Segmented label="Change" options={SCOPES} value={scope} onChange={setScope} />
        </Field>
      )}
      <ChoiceField form={form} name="type" label="Type" options={TYPES} />
      <TextField form={form} name="title" label="Title" />
      <WallTimeField form={form} name="startAt" label="Start" />
      <WallTimeField
        form={form}
        name="endAt"
        label="End"
        hint={`Local time in ${(event ?? club).timeZone.replaceAll('_', ' ')}`}
      />
      {!event && (
        <SwitchRow
          label="Repeat weekly"
          hint="At the same local time, also after a clock change"
          value={repeats}
          onChange={repeat}
        />
      )}
      {repeats && <DateField form={form} name="repeatWeeklyUntil" label="Until" />}
      <TextField form={form} name="place" label="Place" />
      {groups.length > 0 && <ChoiceField form={form} name="groupId" label="For" options={audiences} />}
      <NumberField
        form={form}
        name="capacity"
        label="Number of places"
        keyboardType="number-pad"
        hint="Leave it empty for no limit. Once it is full, others join a waitlist."
      />
      <TextField form={form} name="notes" label="Notes" multiline />
    </EditorScreen>
  );
}

export function EventEditor({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const [{ id, date } = {}, today] = [route.params, useToday()];
  const query = useRead(eventsApi.get, id ? { params: { id } } : null);
  if (!id || query.data) return <Editor event={query.data} day={date ?? today} />;
  return (
    <DetailScreen cross narrow title="Edit event">
      <Loaded query={query}>{() => null}</Loaded>
    </DetailScreen>
  );
}
