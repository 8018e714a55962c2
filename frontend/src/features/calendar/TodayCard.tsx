import { isWithin, weekOf } from '@club/core/calendar/days';
import type { PlannedSession } from '@club/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe, useToday } from '@/account';
import { outcomeLook, planMeta, StepProfile, useCompletion, type Whose } from '@/features/plans';
import {
  Card,
  dotted,
  formatDay,
  Icon,
  IconTile,
  ON_SOLID,
  RADIUS,
  Row,
  RowCard,
  SPACE,
  SportIcon,
  Stack,
  Text,
  TOUCH,
  Touchable,
  type Action,
  type IconName,
} from '@/ui';
import { useMonthEntries } from './entries';

function HeroButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: Action }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone="onSolid" size={18} />
      <Text variant="strong" tone="onSolid">
        {label}
      </Text>
    </Touchable>
  );
}

function Hero({ plan, others, whose }: { plan: PlannedSession; others: PlannedSession[]; whose: Whose }): ReactElement {
  const [navigation, me, { upload, tick }] = [useNavigation(), useMe(), useCompletion(plan)];
  const open = plan.status === 'planned';
  return (
    <Card solid={plan.status === 'done' ? 'green' : 'blue'}>
      <Touchable
        onPress={() => navigation.navigate('PlannedSession', { id: plan.id, athleteId: whose.id })}
        style={styles.summary}
      >
        <Row>
          <Stack grow gap="xs">
            <Text variant="caption" tone="onSolid">
              {dotted('Today', !open && outcomeLook(plan)?.label)}
            </Text>
            <Text variant="figure" tone="onSolid" numberOfLines={2}>
              {plan.title}
            </Text>
            <Text tone="onSolid">{planMeta(plan)}</Text>
          </Stack>
          <SportIcon sport={plan.sport} tone="onSolid" size={40} />
        </Row>
        <StepProfile onSolid workout={plan} height={36} />
        {others.length > 0 && (
          <Text variant="label" tone="onSolid">
            Also today: {others.map((other) => other.title + (other.status === 'done' ? ' (done)' : '')).join(', ')}
          </Text>
        )}
      </Touchable>
      {open && plan.userId === me.id && (
        <Row wrap gap="s">
          <HeroButton icon="cloud-upload-outline" label="Upload" onPress={upload} />
          <HeroButton icon="checkmark" label="Done as planned" onPress={tick} />
        </Row>
      )}
    </Card>
  );
}

/** Today's next open session. On a day without one it names the next, and in a week without any it leaves room. */
export function TodayCard({ whose }: { whose: Whose }): ReactElement | null {
  const [navigation, today] = [useNavigation(), useToday()];
  const plans = useMonthEntries(whose, today).data?.plans ?? [];
  const ofToday = plans.filter((plan) => plan.date === today);
  const first =
    ofToday.find((plan) => plan.status === 'planned') ?? ofToday.find((plan) => plan.status === 'done') ?? ofToday[0];
  if (first) return <Hero plan={first} others={ofToday.filter((plan) => plan !== first)} whose={whose} />;
  if (!plans.some((plan) => isWithin(plan.date, weekOf(today)))) return null;
  const next = plans.find((plan) => plan.date > today);
  return (
    <RowCard
      leading={<IconTile icon="cafe-outline" hue="green" />}
      title="Rest day today"
      meta={next && `Next: ${next.title}, ${formatDay(next.date, today)}`}
      onPress={next && (() => navigation.navigate('PlannedSession', { id: next.id, athleteId: whose.id }))}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.m },
  button: {
    flexGrow: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: ON_SOLID,
  },
});
