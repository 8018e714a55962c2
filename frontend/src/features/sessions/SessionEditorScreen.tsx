import { wallTimeAt, type Day } from '@club/core/calendar/days';
import { sessionApi, type SessionChanges, type SessionDetail } from '@club/core/contract/session-detail';
import { handEntry, sessionsApi } from '@club/core/contract/sessions';
import { isOnBike } from '@club/core/training/sports';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useClock, useClub, useMe, useWallTime } from '@/account';
import { useRead, useWrite } from '@/api';
import type { ScreenProps } from '@/navigation';
import { newId } from '@/platform/device';
import { DetailScreen, EditorScreen, EmptyState, Loaded, useGoBack, useSchemaForm } from '@/ui';
import { mayUseLift, SessionFields, sessionForm } from './SessionFields';

const HOUR_MS = 3_600_000;

/** A switch that the chosen sport does not show is off. */
function withFittingFlags(values: SessionChanges): SessionChanges {
  const { sport = 'transition', ebike, liftServed } = values;
  return { ...values, ebike: ebike && isOnBike(sport), liftServed: liftServed && mayUseLift(sport) };
}

function NewSession({ date }: { date?: Day }): ReactElement {
  const [navigation, me, club, create, wallTimeOf] = [
    useNavigation(),
    useMe(),
    useClub(),
    useWrite(sessionsApi.create),
    useWallTime(),
  ];
  const [id] = useState(newId);
  const hourAgo = useClock((nowMs) => wallTimeOf(nowMs - HOUR_MS));
  const form = useSchemaForm(sessionForm, {
    sport: 'run',
    title: '',
    startAt: (date ?? hourAgo.slice(0, 10)) + hourAgo.slice(10),
    durationSec: NaN,
    effort: null,
    notes: '',
    clubIds: me.shareToAllClubs ? me.clubs.filter((each) => !each.awaitingApproval).map((each) => each.id) : [club.id],
  });
  async function save(values: SessionChanges): Promise<void> {
    const session = await create({ body: handEntry.parse({ ...withFittingFlags(values), id, clubId: club.id }) });
    if (session.duplicate)
      throw new Error(`You already have “${session.title}” at that time. Change the start if this is another session.`);
    navigation.dispatch(StackActions.replace('Session', { id: session.id }));
  }
  return (
    <EditorScreen title="Add session" form={form} onSave={save}>
      <SessionFields form={form} />
    </EditorScreen>
  );
}

function EditSession({ session }: { session: SessionDetail }): ReactElement {
  const { id, sport, title, effort, indoor, ebike, liftServed, durationSec, distanceM, elevGainM, avgHr } = session;
  const [update, goBack] = [useWrite(sessionApi.update), useGoBack()];
  const form = useSchemaForm(sessionForm, {
    ...{ title, effort, indoor, ebike },
    ...(session.source === 'manual' && { durationSec, distanceM: distanceM || null, elevGainM: elevGainM || null }),
    ...(!session.zoneSec && { avgHr }),
    sport: sport === 'transition' ? undefined : sport,
    liftServed: liftServed && sport !== 'alpine',
    startAt: wallTimeAt(Date.parse(session.startAt), session.utcOffsetMin),
    notes: session.notes ?? '',
    clubIds: session.clubIds ?? [],
    routeHidden: session.routeHidden ?? false,
  });
  async function save({ clubIds, routeHidden, ...values }: SessionChanges): Promise<void> {
    // These two spread to the day's other legs, so they are sent only when the athlete changed them.
    const sharing = {
      ...(String(clubIds) !== String(session.clubIds) && { clubIds }),
      ...(routeHidden !== session.routeHidden && { routeHidden }),
    };
    await update({ params: { id }, body: { ...withFittingFlags(values), ...sharing } });
    goBack();
  }
  return (
    <EditorScreen title="Edit session" form={form} onSave={save}>
      <SessionFields form={form} session={session} />
    </EditorScreen>
  );
}

export function SessionEditorScreen({
  route: { params: { id, date } = {} },
}: ScreenProps<'SessionEditor'>): ReactElement {
  const query = useRead(sessionApi.read, id ? { params: { id } } : null);
  if (!id) return <NewSession date={date} />;
  if (query.data?.viewer === 'owner') return <EditSession session={query.data} />;
  return (
    <DetailScreen cross narrow title="Edit session">
      <Loaded query={query}>
        {() => <EmptyState icon="lock-closed-outline" title="Only the athlete can edit this session" />}
      </Loaded>
    </DetailScreen>
  );
}
