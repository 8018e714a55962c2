import { addDays, weekOf, type Day } from '@club/core/calendar/days';
import { MOST_COPIED_WEEKS, plansApi } from '@club/core/contract/plans';
import { useState, type ReactElement } from 'react';
import { useClub } from '@/account';
import { useRead, useWrite } from '@/api';
import {
  Button,
  Chip,
  Field,
  formatRange,
  formatShortDay,
  Loaded,
  messageOf,
  Note,
  Row,
  Sheet,
  Stepper,
  Text,
} from '@/ui';
import { AssigneeButton, assigneeParams, type Whose } from './assignees';
import { BatchPreview } from './BatchPreview';
import { useBatchToast } from './planning';
import { WeekCount } from './WeekCount';

export function CopyWeekSheet({
  whose,
  monday,
  onClose,
}: {
  whose: Whose;
  monday: Day;
  onClose: () => void;
}): ReactElement {
  const [toMonday, setToMonday] = useState(addDays(monday, 7));
  const [weeks, setWeeks] = useState(1);
  const [targets, setTargets] = useState([whose]);
  const [failure, setFailure] = useState('');
  const [params, copy, announce] = [{ id: useClub().id }, useWrite(plansApi.copyWeek), useBatchToast()];
  const body = { ...assigneeParams(whose), fromMonday: monday, toMonday, weeks, to: targets.map(assigneeParams) };
  const preview = useRead(plansApi.copyWeek, targets.length > 0 ? { params, body: { ...body, preview: true } } : null, {
    keepPrevious: true,
  });
  const without = (target: Whose): Whose[] => targets.filter((each) => each.id !== target.id);

  async function save(): Promise<void> {
    announce(await copy({ params, body }));
    onClose();
  }

  return (
    <Sheet title={`Copy ${formatRange(weekOf(monday))}`} onClose={onClose}>
      <Field label="To">
        <Stepper
          title={`Week of ${formatShortDay(toMonday)}`}
          unit="target week"
          onStep={(by) => setToMonday(addDays(toMonday, by * 7))}
        />
      </Field>
      <WeekCount from={toMonday} weeks={weeks} most={MOST_COPIED_WEEKS} onChange={setWeeks} />
      <Field label="For whom">
        <Row wrap gap="s">
          {targets.map((target) => (
            <Chip key={target.id} chosen icon="close" label={target.name} onPress={() => setTargets(without(target))} />
          ))}
          <AssigneeButton prompt="Add" onPick={(target) => setTargets([...without(target), target])} />
        </Row>
      </Field>
      {whose.kind === 'athleteId' && (
        <Text variant="meta">
          This copies what was planned for {whose.name} alone. A group’s sessions are copied from the group’s calendar.
        </Text>
      )}
      {targets.length > 0 && <Loaded query={preview}>{(batch) => <BatchPreview batch={batch} most={4} />}</Loaded>}
      {failure !== '' && <Note hue="red" icon="alert-circle-outline" text={failure} />}
      <Button
        kind="solid"
        label="Copy"
        disabled={targets.length === 0 || !preview.data?.added || preview.isPlaceholderData}
        onPress={() => save().catch((error) => setFailure(messageOf(error)))}
      />
    </Sheet>
  );
}
