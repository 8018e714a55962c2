import type { Day } from '@club/core/calendar/days';
import { MOST_PHASE_WEEKS, phaseChange, plansApi, type PhaseWeek } from '@club/core/contract/plans';
import { PHASE_KINDS } from '@club/core/planning/outcome';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useClub } from '@/account';
import { useWrite } from '@/api';
import { ChoiceField, FormSheet, TextField, useSchemaForm } from '@/ui';
import { assigneeParams, type Whose } from './assignees';
import { PHASE_LOOK } from './look';
import { WeekCount } from './WeekCount';

const KINDS = [
  ...PHASE_KINDS.map((value) => ({ value, label: PHASE_LOOK[value].label })),
  { value: null, label: 'None' },
];

export function PhaseSheet({
  whose,
  monday,
  phase,
  onClose,
}: {
  whose: Whose;
  monday: Day;
  phase?: PhaseWeek;
  onClose: () => void;
}): ReactElement {
  const [params, save] = [{ id: useClub().id }, useWrite(plansApi.setPhase)];
  const { kind = 'base', name = '' } = phase ?? {};
  const form = useSchemaForm(phaseChange, { ...assigneeParams(whose), fromMonday: monday, weeks: 1, kind, name });
  const { value, onChange } = useController({ control: form.control, name: 'weeks' }).field;
  return (
    <FormSheet
      title={`Phase for ${whose.name}`}
      form={form}
      onSave={(body) => save({ params, body })}
      onClose={onClose}
    >
      <ChoiceField form={form} name="kind" label="Phase" options={KINDS} />
      <TextField form={form} name="name" label="Name" hint="Optional, such as Winter base." />
      <WeekCount from={monday} weeks={value} most={MOST_PHASE_WEEKS} onChange={onChange} />
    </FormSheet>
  );
}
