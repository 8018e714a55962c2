import type { WorkoutFields } from '@club/core/contract/workouts';
import { parseLength, writeLength } from '@club/core/planning/lengths';
import { STEP_KINDS, STEP_NAMES, type Block, type Step, type StepKind } from '@club/core/planning/workout';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DECIMAL,
  Icon,
  IconButton,
  Input,
  NumericInput,
  PickSheet,
  Row,
  SPACE,
  Stack,
  Text,
  TOUCH,
  Touchable,
} from '@/ui';

const newStep = (kind: StepKind, minutes: number): Step => ({
  kind,
  durationSec: minutes * 60,
  distanceM: null,
  target: '',
});

/** The list with the item at `index` replaced by none, one or several. */
const replaced = <T,>(list: T[], index: number, ...items: T[]): T[] => [
  ...list.slice(0, index),
  ...items,
  ...list.slice(index + 1),
];

const KINDS = STEP_KINDS.map((value) => ({ value, title: STEP_NAMES[value] }));

interface StepRowProps {
  name: string;
  step: Step;
  errors?: FieldErrors<Step>;
  /** Without a step, it is removed. */
  onChange: (...step: Step[]) => void;
  onRaise?: () => void;
}

function StepRow({ name, step, errors, onChange, onRaise }: StepRowProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [choosing, setChoosing] = useState(false);
  const written = writeLength(step);
  function type(text: string): void {
    setTyped(text);
    onChange({ ...step, ...parseLength(text) });
  }
  return (
    <Stack gap="none">
      <Row gap="none">
        <Touchable
          aria-label={`${name} kind: ${STEP_NAMES[step.kind]}`}
          onPress={() => setChoosing(true)}
          style={styles.kind}
        >
          <Text variant="strong" tone="blue">
            {STEP_NAMES[step.kind]}
          </Text>
          <Icon name="chevron-down" tone="blue" size={16} />
        </Touchable>
        {onRaise && <IconButton icon="arrow-up" label={`Move ${name} up`} onPress={onRaise} />}
        <IconButton icon="close" label={`Remove ${name}`} onPress={() => onChange()} />
      </Row>
      <Row gap="s" align="flex-start">
        <Input
          grow
          hideLabel
          label={`${name} length`}
          placeholder="10 min, 400 m"
          autoCapitalize="none"
          autoCorrect={false}
          value={writeLength(parseLength(typed)) === written ? typed : written}
          onChangeText={type}
          error={(errors?.durationSec ?? errors?.distanceM)?.message}
        />
        <Input
          grow
          hideLabel
          label={`${name} target`}
          placeholder="Target"
          autoCorrect={false}
          value={step.target}
          onChangeText={(target) => onChange({ ...step, target })}
          error={errors?.target?.message}
        />
      </Row>
      {choosing && (
        <PickSheet
          title="Kind of step"
          items={KINDS}
          chosen={step.kind}
          onPick={(kind) => onChange({ ...step, kind })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

interface BlockProps {
  number: number;
  block: Block;
  errors?: FieldErrors<Block>;
  onChange: (...block: Block[]) => void;
  onRaise?: () => void;
}

function BlockCard({ number, block, errors, onChange, onRaise }: BlockProps): ReactElement {
  const { repeat, steps } = block;
  const repeats = repeat !== 1 || steps.length > 1;
  const setSteps = (next: Step[]): void => (next.length > 0 ? onChange({ ...block, steps: next }) : onChange());
  return (
    <Card style={styles.block}>
      {repeats && (
        <Row gap="s" style={styles.repeat}>
          <View style={styles.count}>
            <NumericInput
              hideLabel
              label={`Step ${number} repeats`}
              keyboardType="number-pad"
              notation={DECIMAL}
              value={repeat}
              onChange={(next) => onChange({ ...block, repeat: next ?? NaN })}
            />
          </View>
          <Stack grow>
            <Text variant="strong" tone={errors?.repeat ? 'red' : 'text'}>
              {errors?.repeat?.message ?? 'times'}
            </Text>
          </Stack>
          <IconButton
            icon="add"
            label={`Add to step ${number}`}
            disabled={steps.length >= 10}
            onPress={() => setSteps([...steps, newStep('work', 1)])}
          />
          {onRaise && <IconButton icon="arrow-up" label={`Move step ${number} up`} onPress={onRaise} />}
        </Row>
      )}
      {steps.map((step, index) => (
        <StepRow
          key={index}
          name={repeats ? `Step ${number}.${index + 1}` : `Step ${number}`}
          step={step}
          errors={errors?.steps?.[index]}
          onChange={(...next) => setSteps(replaced(steps, index, ...next))}
          onRaise={repeats ? undefined : onRaise}
        />
      ))}
    </Card>
  );
}

/** The `blocks` of the surrounding form. */
export function StepsEditor(): ReactElement {
  const { value: blocks, onChange } = useController<WorkoutFields, 'blocks'>({ name: 'blocks' }).field;
  const errors = useFormState<WorkoutFields>().errors.blocks;
  const add = (repeat: number, ...steps: Step[]): void => onChange([...blocks, { repeat, steps }]);
  const raise = (index: number): void =>
    onChange(replaced(replaced(blocks, index), index - 1, blocks[index]!, blocks[index - 1]!));
  const nextKind = blocks.length === 0 ? 'warmup' : blocks.at(-1)!.repeat > 1 ? 'cooldown' : 'work';
  const full = blocks.length >= 20;
  return (
    <Stack gap="s">
      {blocks.map((block, index) => (
        <BlockCard
          key={index}
          number={index + 1}
          block={block}
          errors={errors?.[index]}
          onChange={(...next) => onChange(replaced(blocks, index, ...next))}
          onRaise={index > 0 ? () => raise(index) : undefined}
        />
      ))}
      <Row wrap gap="s">
        <Button grow icon="add" label="Add step" disabled={full} onPress={() => add(1, newStep(nextKind, 10))} />
        <Button
          grow
          icon="repeat"
          label="Add repeat"
          disabled={full}
          onPress={() => add(5, newStep('work', 3), newStep('recovery', 2))}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.m, gap: SPACE.xs },
  repeat: { paddingTop: SPACE.s },
  count: { width: 64 },
  kind: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
