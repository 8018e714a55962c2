import { weekOf, type Day } from '@club/core/calendar/days';
import { plansApi, type Absence } from '@club/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHoldsRank, useMe, useToday } from '@/account';
import { useWrite } from '@/api';
import { ABSENCE_LOOK, assigneeParams, PlanCard, type Whose } from '@/features/plans';
import {
  Badge,
  Button,
  Card,
  dotted,
  EmptyState,
  formatLongDay,
  formatRange,
  formatShortDay,
  IconButton,
  IconTile,
  Row,
  RowCard,
  Section,
  SessionRow,
  Text,
  toast,
} from '@/ui';
import { entriesIn, entriesOn, type Entries } from './entries';
import { marksOf } from './marks';

function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const [me, add, remove] = [useMe(), useWrite(plansApi.addAbsence), useWrite(plansApi.removeAbsence)];
  const { label, icon, hue } = ABSENCE_LOOK[absence.kind];
  async function takeBack(): Promise<void> {
    await remove({ params: { id: absence.id } });
    toast('The days are training days again', { label: 'Undo', onPress: () => add({ body: absence }) });
  }
  return (
    <RowCard
      leading={<IconTile icon={icon} hue={hue} />}
      title={label}
      meta={dotted(absence.from === absence.to ? formatShortDay(absence.from) : formatRange(absence), absence.note)}
      action={
        absence.userId === me.id && (
          <IconButton icon="trash-outline" label={`Remove the mark ${label}`} onPress={takeBack} />
        )
      }
    />
  );
}

function EmptyWeek({ whose }: { whose: Whose }): ReactElement {
  const [me, staff] = [useMe(), useHoldsRank('staff')];
  return (
    <Card>
      {whose.id === me.id ? (
        <EmptyState
          icon="calendar-outline"
          title="Your coach hasn't planned this week"
          message={
            staff
              ? 'Plan a session here, or choose an athlete or a group to plan for.'
              : 'Train as you like: whatever you upload shows here.'
          }
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="Nothing planned this week"
          message={`Plan a session for ${whose.name}, or copy an earlier week.`}
        />
      )}
    </Card>
  );
}

/** The cards of the day that is chosen in the calendar. */
export function ChosenDay({ all, day, whose }: { all: Entries; day: Day; whose: Whose }): ReactElement {
  const [navigation, today, staff] = [useNavigation(), useToday(), useHoldsRank('staff')];
  const entries = entriesOn(all, day);
  const athleteId = assigneeParams(whose).athleteId;
  const weekIsEmpty = entriesIn(all, weekOf(day)).plans.length === 0;
  const plan = (): void => navigation.navigate('ScheduleEditor', { date: day, ...assigneeParams(whose) });
  return (
    <Section title={formatLongDay(day) + (day.slice(0, 4) === today.slice(0, 4) ? '' : ` ${day.slice(0, 4)}`)}>
      {entries.absences.map((absence) => (
        <AbsenceRow key={absence.id} absence={absence} />
      ))}
      {entries.starts.map(({ competitionId: id, name, startWallTime, distance, place }) => (
        <RowCard
          key={id}
          leading={<IconTile icon="flag" hue="red" />}
          title={name}
          meta={dotted('Race', startWallTime.slice(11), distance, place)}
          onPress={() => navigation.navigate('Competition', { id })}
        />
      ))}
      {entries.plans.map((each) => (
        <PlanCard key={each.id} plan={each} athleteId={athleteId} />
      ))}
      {entries.sessions.map((session) => (
        <SessionRow key={session.id} session={session}>
          <Row>
            <Badge
              icon="checkmark-circle"
              label={
                all.plans.some((each) => each.completedSessionId === session.id)
                  ? 'For another day’s plan'
                  : 'Unplanned'
              }
            />
          </Row>
        </SessionRow>
      ))}
      {entries.events.map(({ id, title, type, startWallTime, firstDay, place }) => (
        <RowCard
          key={id}
          leading={<IconTile icon="people" />}
          title={title}
          meta={dotted(type === 'camp' ? 'Camp' : 'Meeting', firstDay === day && startWallTime.slice(11), place)}
          onPress={() => navigation.navigate('Event', { id })}
        />
      ))}
      {weekIsEmpty ? (
        <EmptyWeek whose={whose} />
      ) : (
        marksOf(entries).length === 0 && <Text tone="muted">Nothing planned on this day.</Text>
      )}
      {staff && <Button kind="solid" icon="add" label="Plan a session" onPress={plan} />}
    </Section>
  );
}
