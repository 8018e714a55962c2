import { addDays } from '@club/core/calendar/days';
import { competitionsApi, type Start } from '@club/core/contract/competitions';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAthlete, useClock, useToday } from '@/account';
import { useReadAll } from '@/api';
import { RaceDayBadge } from '@/features/analytics';
import { Card, dotted, formatWallTime, ListRow, SportTile, Text } from '@/ui';
import { Countdown } from './Countdown';

/** The next race of the athlete on screen, with its countdown. Nothing shows without one. */
export function NextRaceCard(): ReactElement | null {
  const [navigation, today, athlete] = [useNavigation(), useToday(), useAthlete()];
  // A race further west can still be to come on a day that is over here.
  const query = { from: addDays(today, -1) };
  const starts: Start[] = useReadAll(competitionsApi.starts, { params: { id: athlete.id }, query }).data ?? [];
  const next = starts[useClock((nowMs) => starts.findIndex((start) => Date.parse(start.date) > nowMs))];
  if (!next) return null;
  const target = next.targetSec !== null && `Target ${formatStopwatch(next.targetSec, 2)}`;
  return (
    <Card onPress={() => navigation.navigate('Competition', { id: next.competitionId })}>
      <Text variant="caption">{dotted(!athlete.isMe && athlete.name, 'Next race', next.goal && 'Goal race')}</Text>
      <ListRow
        leading={<SportTile sport={next.sport} />}
        title={next.name}
        meta={dotted(formatWallTime(next.startWallTime, today), next.distance, target)}
      />
      <Countdown to={next.date} tone="blue" />
      <RaceDayBadge competitionId={next.competitionId} userId={next.userId} />
    </Card>
  );
}
