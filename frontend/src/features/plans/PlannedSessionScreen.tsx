import type { PlannedSession } from '@club/core/contract/plans';
import { NO_GAUGE } from '@club/core/planning/targets';
import { targetText } from '@club/core/planning/workout';
import { SPORT_NAMES } from '@club/core/training/sports';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHoldsRank, useMe, useMembers } from '@/account';
import type { ScreenProps } from '@/navigation';
import {
  Button,
  Card,
  DetailScreen,
  distanceOf,
  Divider,
  dotted,
  formatDuration,
  formatLongDay,
  Loaded,
  Metric,
  MetricGrid,
  Note,
  Panes,
  Row,
  SportTile,
  Stack,
  Text,
} from '@/ui';
import { GroupMembers } from './GroupMembers';
import { OwnActions } from './OwnActions';
import { PlanBadges, PlanTools } from './PlanCard';
import { AgainstPlan } from './PlanComparison';
import { StepList } from './StepList';
import { usePlan } from './use-plan';

const ABOUT_LOAD =
  'How demanding the session should be: an hour at your threshold on the bike is 100. It is worked out from the steps, or else from the duration and the target, with your own thresholds.';

function Summary({ plan, athleteId }: { plan: PlannedSession; athleteId?: string }): ReactElement {
  const target = targetText(plan, plan.gauge ?? NO_GAUGE);
  const timed =
    !plan.durationDerived ||
    (plan.blocks.length > 0 && plan.blocks.every(({ steps }) => steps.every((step) => step.durationSec)));
  return (
    <Card>
      <Row>
        <SportTile sport={plan.sport} size={52} />
        <Stack grow gap="none">
          <Text variant="title">{plan.title}</Text>
          <Text tone="muted">{dotted(SPORT_NAMES[plan.sport], formatLongDay(plan.date))}</Text>
        </Stack>
      </Row>
      <PlanBadges plan={plan} athleteId={athleteId} />
      <Divider />
      <MetricGrid
        metrics={[
          { label: timed ? 'Duration' : 'Takes about', value: formatDuration(plan.durationMin * 60) },
          plan.distanceM !== null && { label: 'Distance', ...distanceOf(plan.distanceM, plan.sport) },
          { label: 'Load (TSS)', value: String(plan.plannedLoad), explanation: ABOUT_LOAD },
        ]}
      />
      {target !== '' && <Metric label="Target" value={target} />}
      {plan.notes !== '' && (
        <Stack gap="xs">
          <Text variant="caption">Coach’s notes</Text>
          <Text selectable>{plan.notes}</Text>
        </Stack>
      )}
    </Card>
  );
}

/** Tells a coach whom their tools act on. */
function Scope({ plan, athleteId }: { plan: PlannedSession; athleteId?: string }): ReactElement {
  const name = useMembers().data?.find((member) => member.userId === athleteId)?.name ?? 'this athlete';
  const text = !plan.groupId
    ? `Planned for ${plan.assigneeName}.`
    : athleteId
      ? `Changes here are for ${name} alone, not for the rest of ${plan.assigneeName}.`
      : `Changes here are for everyone in ${plan.assigneeName}.`;
  return <Text variant="meta">{text}</Text>;
}

function Plan({ plan, athleteId }: { plan: PlannedSession; athleteId?: string }): ReactElement {
  const [navigation, me, staff] = [useNavigation(), useMe(), useHoldsRank('staff')];
  const { completedSessionId, skipReason } = plan;
  const toCalendar = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Training', params: { date: plan.date } }));
  const steps = plan.blocks.length > 0 && <StepList plan={plan} />;
  return (
    <Panes
      first={
        <>
          <Summary plan={plan} athleteId={staff ? athleteId : me.id} />
          {plan.status === 'skipped' && skipReason ? (
            <Note hue="slate" icon="chatbubble-outline" text={`Skipped: ${skipReason}`} />
          ) : null}
          {completedSessionId && (
            <Card title="Planned against done">
              <AgainstPlan plan={plan} />
              <Button
                label="Open the session"
                onPress={() => navigation.navigate('Session', { id: completedSessionId })}
              />
            </Card>
          )}
          {plan.userId === me.id && <OwnActions plan={plan} />}
          {staff && (
            <Card>
              <Scope plan={plan} athleteId={athleteId} />
              <PlanTools plan={plan} athleteId={athleteId} onLeave={toCalendar} />
            </Card>
          )}
        </>
      }
      second={
        <>
          {steps}
          {staff && plan.groupId && <GroupMembers planId={plan.id} />}
        </>
      }
    />
  );
}

export function PlannedSessionScreen({ route }: ScreenProps<'PlannedSession'>): ReactElement {
  const { id, athleteId } = route.params;
  return (
    <DetailScreen title="Planned session">
      <Loaded query={usePlan(id, athleteId)}>{(plan) => <Plan plan={plan} athleteId={athleteId} />}</Loaded>
    </DetailScreen>
  );
}
