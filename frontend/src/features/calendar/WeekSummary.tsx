import { weekOf, type Day } from '@club/core/calendar/days';
import { totalsBySport, totalsOf, type Totals } from '@club/core/planning/totals';
import { SPORT_NAMES } from '@club/core/training/sports';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '@/account';
import { assigneeParams, outcomeLook, type Whose } from '@/features/plans';
import {
  Badge,
  Bar,
  Card,
  Divider,
  dotted,
  formatDay,
  formatDuration,
  formatNumber,
  formatRange,
  ListRow,
  Row,
  SPORT_LOOK,
  SportIcon,
  SportTile,
  Stack,
  Text,
} from '@/ui';
import { entriesIn, useSeesTraining, type Entries } from './entries';

interface WeekProps {
  all: Entries;
  day: Day;
  whose: Whose;
}

/** `done of planned`, or whichever of the two there is. */
function Against({ done, planned }: { done: string | false; planned: string | false }): ReactElement {
  return (
    <Text variant="strong">
      {done}
      {planned && <Text tone={done ? 'muted' : 'text'}>{done ? ` of ${planned}` : `${planned} planned`}</Text>}
    </Text>
  );
}

/** The week's time by sport and its load, planned against done. */
export function WeekTotals({ all, day, whose }: WeekProps): ReactElement | null {
  const [today, seesTraining, week] = [useToday(), useSeesTraining(whose), weekOf(day)];
  const { plans, sessions } = entriesIn(all, week);
  const lines = totalsBySport(plans, sessions);
  if (lines.length === 0) return null;
  const begun = seesTraining && week.from <= today;
  const total = totalsOf(plans, sessions);
  const time = ({ doneSec, plannedSec }: Totals): ReactElement => (
    <Against done={begun && formatDuration(doneSec)} planned={plannedSec > 0 && formatDuration(plannedSec)} />
  );
  return (
    <Card title="Week totals" action={<Text variant="meta">{formatRange(week)}</Text>}>
      {lines.map((line) => (
        <Stack key={line.sport} gap="xs">
          <Row between wrap gap="xs">
            <Row gap="s">
              <SportIcon sport={line.sport} size={18} />
              <Text>{SPORT_NAMES[line.sport]}</Text>
            </Row>
            {time(line)}
          </Row>
          <Bar
            height={6}
            parts={[
              {
                share: begun ? line.doneSec / line.plannedSec : line.plannedSec / total.plannedSec,
                hue: SPORT_LOOK[line.sport].hue,
              },
            ]}
          />
        </Stack>
      ))}
      <Divider />
      <Row between wrap gap="xs">
        <Text>All sports</Text>
        {time(total)}
      </Row>
      <Row between wrap gap="xs">
        <Text>Load (TSS)</Text>
        <Against
          done={begun && formatNumber(total.doneLoad)}
          planned={plans.length > 0 && formatNumber(total.plannedLoad)}
        />
      </Row>
    </Card>
  );
}

/** The plans of the week's other days by name, for a phone's calendar, whose cells have no room for names. */
export function WeekAgenda({ all, day, whose }: WeekProps): ReactElement | null {
  const [navigation, today] = [useNavigation(), useToday()];
  const plans = entriesIn(all, weekOf(day)).plans.filter((plan) => plan.date !== day);
  if (plans.length === 0) return null;
  return (
    <Card title="Other days this week">
      {plans.map((plan) => {
        const outcome = plan.status !== 'planned' && outcomeLook(plan);
        return (
          <ListRow
            key={plan.id}
            leading={<SportTile sport={plan.sport} size={40} />}
            title={plan.title}
            onPress={() =>
              navigation.navigate('PlannedSession', { id: plan.id, athleteId: assigneeParams(whose).athleteId })
            }
          >
            <Row wrap gap="s" style={{ rowGap: 2 }}>
              <Text variant="meta">{dotted(formatDay(plan.date, today), formatDuration(plan.durationMin * 60))}</Text>
              {outcome && <Badge {...outcome} />}
            </Row>
          </ListRow>
        );
      })}
    </Card>
  );
}
