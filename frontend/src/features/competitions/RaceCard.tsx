import { competitionsApi, type Competition } from '@club/core/contract/competitions';
import { OUTCOME_NAMES } from '@club/core/races/results';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '@/account';
import { useWrite } from '@/api';
import {
  Badge,
  Button,
  Card,
  counted,
  dotted,
  formatDay,
  formatWallTime,
  ListRow,
  Row,
  SportTile,
  Text,
  toast,
} from '@/ui';
import { Countdown } from './Countdown';
import { entryIn, useIsAdminOf, usePhase } from './hooks';
import { RegisterButtons } from './RegisterButtons';

export function RaceBadges({ race }: { race: Competition }): ReactElement {
  const [phase, entry, today] = [usePhase(race), entryIn(race), useToday()];
  const standing = entry && phase !== 'cancelled' && entry.status !== 'cancelled' && entry.status;
  return (
    <Row wrap gap="xs">
      {phase === 'cancelled' && <Badge dot hue="red" label="Cancelled" />}
      {phase === 'proposed' && <Badge dot hue="amber" label="Awaiting approval" />}
      {standing === 'registered' && <Badge dot hue="green" label={dotted('Registered', entry?.distance)} />}
      {standing && standing !== 'registered' && <Badge dot hue="blue" label={OUTCOME_NAMES[standing]} />}
      {standing && entry.goal && <Badge hue="amber" icon="star" label="Goal race" />}
      {phase === 'open' && !entry && <Badge label={`Closes ${formatDay(race.closesWallTime.slice(0, 10), today)}`} />}
      {phase === 'closed' && !entry && <Badge label="Registration closed" />}
      {phase === 'started' && (
        <Badge label={race.resultCount ? counted(race.resultCount, 'result') : 'No results yet'} />
      )}
      {(phase === 'open' || phase === 'closed') && race.entrantCount > 0 && (
        <Badge icon="people" label={`${race.entrantCount} going`} />
      )}
    </Row>
  );
}

export function ApproveButton({ race }: { race: Competition }): ReactElement {
  const approve = useWrite(competitionsApi.approve);
  return (
    <Button
      hue="green"
      icon="checkmark"
      label="Approve"
      spokenLabel={`Approve ${race.name}`}
      onPress={() => approve({ params: { id: race.id } }).then(() => toast(`${race.name} is on the club’s calendar`))}
    />
  );
}

export function RaceCard({ race }: { race: Competition }): ReactElement {
  const [navigation, today] = [useNavigation(), useToday()];
  const [phase, entry, admin] = [usePhase(race), entryIn(race), useIsAdminOf(race)];
  return (
    <Card>
      <ListRow
        leading={<SportTile sport={race.sport} />}
        title={race.name}
        meta={dotted(
          formatWallTime(race.startWallTime, today),
          race.place,
          race.distances.length === 1 && race.distances[0],
        )}
        onPress={() => navigation.navigate('Competition', { id: race.id })}
      />
      <RaceBadges race={race} />
      {entry && phase !== 'cancelled' && <Countdown to={race.date} />}
      {!entry && phase === 'open' && <RegisterButtons race={race} />}
      {phase === 'proposed' && admin && (
        <>
          {race.createdByName && <Text variant="meta">Proposed by {race.createdByName}</Text>}
          <ApproveButton race={race} />
        </>
      )}
    </Card>
  );
}
