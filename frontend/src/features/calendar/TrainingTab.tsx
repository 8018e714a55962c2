import type { Day } from '@club/core/calendar/days';
import { day as daySchema } from '@club/core/contract/fields';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AthletePicker, TabScreen, useAthlete, useClub, useGroups, useHoldsRank, useToday } from '@/account';
import { NextRaceCard } from '@/features/competitions';
import { putDown, useHand, usePlanning, assigneeParams, type Whose } from '@/features/plans';
import type { TabParams, TabProps } from '@/navigation';
import { Button, Chips, IconButton, Loaded, Panes, Row, Stack, toastFailure, useWide, type Option } from '@/ui';
import { Calendar, type Span } from './Calendar';
import { ChosenDay } from './ChosenDay';
import { entriesOn, NO_ENTRIES, useMonthEntries, useSeesTraining } from './entries';
import { marksOf } from './marks';
import { TodayCard } from './TodayCard';
import { HandBar, PlanningTools, SessionLinks } from './tools';
import { WeekAgenda, WeekTotals } from './WeekSummary';

/** Whose calendar is open: the picked athlete's, or a group's until another athlete is picked. */
function useWhose(): { whose: Whose; options: Option<string>[]; choose(id: string): void } {
  const [athlete, staff, groups = []] = [useAthlete(), useHoldsRank('staff'), useGroups().data];
  const [choice, setChoice] = useState({ id: '', overAthleteId: '' });
  const group = staff && choice.overAthleteId === athlete.id && groups.find(({ id }) => id === choice.id);
  return {
    whose: group
      ? { kind: 'groupId', id: group.id, name: group.name }
      : { kind: 'athleteId', id: athlete.id, name: athlete.name },
    options: [
      { value: athlete.id, label: athlete.isMe ? 'Mine' : athlete.name, icon: 'person-outline' },
      ...groups.map(({ id, name }): Option<string> => ({ value: id, label: name, icon: 'people-outline' })),
    ],
    choose: (id) => setChoice({ id, overAthleteId: athlete.id }),
  };
}

export function TrainingTab({ route }: TabProps<'Training'>): ReactElement {
  const [navigation, tab] = [useNavigation(), useNavigation<NavigationProp<TabParams, 'Training'>>()];
  const [club, athlete, today, wide, staff] = [useClub(), useAthlete(), useToday(), useWide(), useHoldsRank('staff')];
  const [{ whose, options, choose }, planning, { held }] = [useWhose(), usePlanning(), useHand()];
  const [span = wide ? 'month' : 'week', setSpan] = useState<Span>();
  const day = daySchema.safeParse(route.params?.date).data ?? today;
  const [month, seesTraining] = [useMonthEntries(whose, day), useSeesTraining(whose)];
  const all = month.data ?? NO_ENTRIES;
  const { athleteId } = assigneeParams(whose);
  const mine = athlete.isMe && athleteId !== undefined;
  // What is held belongs to one club and one account.
  useEffect(() => putDown, [club.id]);

  const chooseDay = (date: Day): void => tab.setParams({ date: date === today ? undefined : date });

  function pressDay(date: Day): unknown {
    chooseDay(date);
    if (held?.action === 'paste') return planning.paste(held.workout, date, whose);
    if (held) return planning.move(held.workout, date, held.athleteId).then(putDown);
    const [only, ...more] = marksOf(entriesOn(all, date));
    // Those who plan need a day's tools more often than its one session, so for them a second tap opens it.
    const opens = only?.plan && more.length === 0 && (!staff || date === day);
    return opens && navigation.navigate('PlannedSession', { id: only.id, athleteId });
  }

  const week = { all, day, whose };
  const lead = athleteId && <TodayCard whose={whose} />;
  const calendar = (
    <Calendar
      entries={all}
      chosen={day}
      span={span}
      onSpan={setSpan}
      onChoose={chooseDay}
      onPressDay={pressDay}
      onMove={staff ? (plan, date) => void planning.move(plan, date, athleteId).catch(toastFailure) : undefined}
    />
  );
  const details = (
    <>
      <Loaded query={month}>{() => <ChosenDay {...week} />}</Loaded>
      {staff && <PlanningTools whose={whose} day={day} phases={all.phases} />}
      {!wide && span === 'week' && <WeekAgenda {...week} />}
      <WeekTotals {...week} />
      {seesTraining && <NextRaceCard />}
      {seesTraining && <SessionLinks whose={whose} day={day} />}
    </>
  );
  const upload = (
    <IconButton
      icon="cloud-upload-outline"
      hue="blue"
      label="Upload a file"
      onPress={() => navigation.navigate('Upload')}
    />
  );

  return (
    <TabScreen
      caption={club.name}
      title={mine ? 'Training' : whose.name}
      actions={staff ? <AthletePicker /> : upload}
      footer={held && <HandBar />}
    >
      {staff && (
        <Row gap="s">
          <Stack grow>
            <Chips scroll label="Whose calendar" options={options} value={whose.id} onChange={choose} />
          </Stack>
          {club.coaches && (
            <Button
              icon="pulse-outline"
              label="Squad"
              spokenLabel="Squad board"
              onPress={() => navigation.navigate('Squad')}
            />
          )}
        </Row>
      )}
      {wide ? (
        <Panes
          share={0.66}
          first={calendar}
          second={
            <>
              {lead}
              {details}
            </>
          }
        />
      ) : (
        <>
          {lead}
          {calendar}
          {details}
        </>
      )}
    </TabScreen>
  );
}
