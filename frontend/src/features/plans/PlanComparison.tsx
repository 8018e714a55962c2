import { plansApi, type PlannedSession } from '@club/core/contract/plans';
import { percentDone } from '@club/core/planning/outcome';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useMe, useToday } from '@/account';
import { useReadAll, useWrite } from '@/api';
import {
  Bar,
  Button,
  Card,
  dotted,
  formatDay,
  formatDistance,
  formatDuration,
  formatNumber,
  IconTile,
  ListRow,
  PickSheet,
  Row,
  SportTile,
  Stack,
  Text,
} from '@/ui';
import { outcomeLook } from './look';
import { PlanBadges } from './PlanCard';

/** Planned against done, for a plan that a session completes. */
export function AgainstPlan({ plan }: { plan: PlannedSession }): ReactElement | null {
  const { done, distanceM, sport } = plan;
  if (!done) return null;
  const percent = percentDone(plan.durationMin, done.durationSec);
  const line = (name: string, did: string, planned: string): ReactElement => (
    <Row between wrap>
      <Text tone="muted">{name}</Text>
      <Text variant="strong">
        {did} <Text tone="muted">of {planned}</Text>
      </Text>
    </Row>
  );
  return (
    <Stack gap="s">
      <Bar parts={[{ share: percent / 100, hue: outcomeLook(plan)!.hue }]} />
      {line(`Duration, ${percent}%`, formatDuration(done.durationSec), formatDuration(plan.durationMin * 60))}
      {distanceM !== null && line('Distance', formatDistance(done.distanceM, sport), formatDistance(distanceM, sport))}
      {line('Load (TSS)', formatNumber(done.tss), formatNumber(plan.plannedLoad))}
    </Stack>
  );
}

/** On Session detail: the plan that the session completes, which its athlete can change. Others get nothing. */
export function PlanComparison({ sessionId }: { sessionId: string }): ReactElement | null {
  const [navigation, me, today, link] = [useNavigation(), useMe(), useToday(), useWrite(plansApi.link)];
  const [choosing, setChoosing] = useState(false);
  const params = { id: sessionId };
  const plans = useReadAll(plansApi.near, { params, query: {} }).data ?? [];
  const plan = plans.find((each) => each.completedSessionId === sessionId);
  const mine = plans[0]?.userId === me.id;
  if (!plan && !mine) return null;
  const when = (each: PlannedSession): string =>
    dotted(formatDay(each.date, today), formatDuration(each.durationMin * 60));
  const choices = plans.map((each) => ({
    value: each.id as string | null,
    title: each.title,
    meta: dotted(when(each), outcomeLook(each)?.label),
    leading: <SportTile sport={each.sport} size={36} />,
  }));
  const none = {
    value: null,
    title: 'No plan',
    leading: <IconTile icon="remove-circle-outline" hue="slate" size={36} />,
  };
  return (
    <Card
      title="Planned against done"
      action={mine && <Button kind="plain" label={plan ? 'Relink' : 'Link'} onPress={() => setChoosing(true)} />}
    >
      {plan ? (
        <>
          <ListRow
            leading={<SportTile sport={plan.sport} />}
            title={plan.title}
            meta={when(plan)}
            onPress={() => navigation.navigate('PlannedSession', { id: plan.id, athleteId: plan.userId ?? undefined })}
          >
            <PlanBadges plan={plan} />
          </ListRow>
          <AgainstPlan plan={plan} />
        </>
      ) : (
        <Text tone="muted">This session completes no plan.</Text>
      )}
      {choosing && (
        <PickSheet
          title="Which plan was this?"
          items={[none, ...choices]}
          chosen={plan?.id ?? null}
          onPick={(plannedSessionId) => link({ params, body: { plannedSessionId } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
