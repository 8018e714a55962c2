import { ambition, competitionsApi, type Competition, type Registration } from '@club/core/contract/competitions';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api';
import {
  Button,
  Card,
  Chips,
  confirm,
  dotted,
  Field,
  FormSheet,
  Row,
  StopwatchField,
  SwitchField,
  Text,
  useSchemaForm,
} from '@/ui';
import { Countdown } from './Countdown';
import { usePhase } from './hooks';

interface EntryProps {
  race: Competition;
  entry: Registration;
}

function GoalSheet({ race, entry, onClose }: EntryProps & { onClose: () => void }): ReactElement {
  const form = useSchemaForm(ambition, { goal: entry.goal, targetSec: entry.targetSec });
  const update = useWrite(competitionsApi.updateRegistration);
  return (
    <FormSheet
      title="Goal and target"
      form={form}
      onClose={onClose}
      onSave={(body) => update({ params: { id: race.id }, body })}
    >
      <SwitchField form={form} name="goal" label="Goal race" hint="The race that your training builds up to" />
      <StopwatchField
        form={form}
        name="targetSec"
        label="Target time"
        placeholder="h:mm:ss"
        hint="Only you and your coaches see these"
      />
    </FormSheet>
  );
}

/** The countdown to a race that the user is registered for, and what they can still change. */
export function MyEntry({ race, entry }: EntryProps): ReactElement {
  const [settingGoal, setSettingGoal] = useState(false);
  const [update, cancel] = [useWrite(competitionsApi.updateRegistration), useWrite(competitionsApi.cancelRegistration)];
  const [params, open] = [{ id: race.id }, usePhase(race) === 'open'];
  const target = entry.targetSec !== null && `Target ${formatStopwatch(entry.targetSec, 2)}`;

  async function leave(): Promise<void> {
    const message = 'You can register again until registration closes.';
    const question = { title: 'Leave the start list?', message, action: 'Leave', cancel: 'Stay', destructive: true };
    if (await confirm(question)) await cancel({ params });
  }

  return (
    <>
      <Card solid="blue">
        <Text variant="caption" tone="onSolid">
          {entry.goal ? 'Your goal race starts in' : 'Starts in'}
        </Text>
        <Countdown large tone="onSolid" to={race.date} />
        <Text variant="strong" tone="onSolid">
          {dotted(entry.distance, target)}
        </Text>
      </Card>
      <Card title="Your start">
        {open && race.distances.length > 1 && (
          <Field label="Distance">
            <Chips
              label="Distance"
              options={race.distances.map((value) => ({ value, label: value }))}
              value={entry.distance}
              onChange={(distance) => update({ params, body: { distance } })}
            />
          </Field>
        )}
        {!open && <Text tone="muted">Registration has closed, so the start list is final.</Text>}
        <Row wrap gap="s">
          <Button grow icon="star-outline" label="Goal and target" onPress={() => setSettingGoal(true)} />
          {open && <Button grow hue="red" label="Cancel registration" onPress={leave} />}
        </Row>
      </Card>
      {settingGoal && <GoalSheet race={race} entry={entry} onClose={() => setSettingGoal(false)} />}
    </>
  );
}
