import type { PlannedSession } from '@club/core/contract/plans';
import { writeLength } from '@club/core/planning/lengths';
import { NO_GAUGE, parseTarget, writeTarget } from '@club/core/planning/targets';
import { STEP_NAMES, type Step } from '@club/core/planning/workout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, RADIUS, Row, SPACE, Stack, Text, useTheme } from '@/ui';
import { StepProfile } from './StepProfile';

function StepLine({ step, plan }: { step: Step; plan: PlannedSession }): ReactElement {
  const target = parseTarget(step.target, plan.sport);
  return (
    <Row between>
      <Stack grow gap="none">
        <Text variant="strong">{STEP_NAMES[step.kind]}</Text>
        {target && <Text variant="meta">{writeTarget(target, plan.sport, plan.gauge ?? NO_GAUGE)}</Text>}
      </Stack>
      <Text variant="heading">{writeLength(step)}</Text>
    </Row>
  );
}

export function StepList({ plan }: { plan: PlannedSession }): ReactElement {
  const { inset } = useTheme();
  return (
    <Card title="Steps">
      <StepProfile workout={plan} height={88} />
      {plan.blocks.map(({ repeat, steps }, blockIndex) => (
        <Stack
          key={blockIndex}
          gap="s"
          style={[styles.block, repeat > 1 && [styles.repeat, { backgroundColor: inset }]]}
        >
          {repeat > 1 && <Text variant="caption">{repeat} times</Text>}
          {steps.map((step, index) => (
            <StepLine key={index} step={step} plan={plan} />
          ))}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACE.m },
  repeat: { paddingVertical: SPACE.m, borderRadius: RADIUS.control },
});
