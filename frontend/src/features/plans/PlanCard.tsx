import type { PlannedSession } from '@club/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHoldsRank } from '@/account';
import { Badge, Button, Card, IconButton, ListRow, Row, SportTile } from '@/ui';
import { pickUp, type Held } from './hand';
import { outcomeLook, planMeta } from './look';
import { usePlanning } from './planning';
import { StepProfile } from './StepProfile';

interface PlanProps {
  plan: PlannedSession;
  /** Whose calendar it is seen in. Left out for a group's. */
  athleteId?: string;
}

/** `onLeave` is called when the plan has gone, or has been picked up for the calendar. */
export function PlanTools({ plan, athleteId, onLeave }: PlanProps & { onLeave?: () => void }): ReactElement {
  const [navigation, planning] = [useNavigation(), usePlanning()];
  const tool = (label: string, onPress: () => void): ReactElement => (
    <Button grow label={label} spokenLabel={`${label} ${plan.title}`} onPress={onPress} />
  );
  function hold(held: Held): void {
    pickUp(held);
    onLeave?.();
  }
  return (
    <Row wrap gap="xs">
      {tool('Edit', () => navigation.navigate('ScheduleEditor', { id: plan.id, athleteId }))}
      {tool('Duplicate', () => hold({ action: 'paste', workout: plan }))}
      {tool('Move', () => hold({ action: 'move', workout: plan, athleteId }))}
      <IconButton
        icon="trash-outline"
        hue="red"
        label={`Delete ${plan.title}`}
        onPress={async () => (await planning.remove(plan, athleteId)) && onLeave?.()}
      />
    </Row>
  );
}

export function PlanBadges({ plan, athleteId }: PlanProps): ReactElement | null {
  const outcome = outcomeLook(plan);
  const group = plan.groupId && athleteId;
  if (!outcome && !group) return null;
  return (
    <Row wrap gap="xs">
      {outcome && <Badge {...outcome} />}
      {group && <Badge label={plan.assigneeName} icon="people-outline" />}
      {plan.replacesId && <Badge label="Own version" icon="person-outline" />}
    </Row>
  );
}

/** A planned session under the calendar, with a coach's tools for it. */
export function PlanCard({ plan, athleteId }: PlanProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<SportTile sport={plan.sport} />}
        title={plan.title}
        meta={planMeta(plan)}
        onPress={() => navigation.navigate('PlannedSession', { id: plan.id, athleteId })}
      >
        <PlanBadges plan={plan} athleteId={athleteId} />
      </ListRow>
      <StepProfile workout={plan} height={28} />
      {useHoldsRank('staff') && <PlanTools plan={plan} athleteId={athleteId} />}
    </Card>
  );
}
