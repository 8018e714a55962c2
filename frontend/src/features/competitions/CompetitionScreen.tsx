import { competitionsApi, type Competition } from '@club/core/contract/competitions';
import { SPORT_NAMES } from '@club/core/training/sports';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useMe, useToday } from '@/account';
import { useRead } from '@/api';
import { RaceDayForm } from '@/features/analytics';
import type { ScreenProps } from '@/navigation';
import {
  Button,
  Card,
  DetailScreen,
  dotted,
  formatWallTime,
  IconButton,
  Loaded,
  Note,
  Panes,
  Row,
  SportTile,
  Stack,
  Text,
} from '@/ui';
import { Facts } from '@/ui/Facts';
import { entryIn, useIsAdminOf, usePhase } from './hooks';
import { MyEntry } from './MyEntry';
import { RaceActions } from './RaceActions';
import { RaceBadges } from './RaceCard';
import { RegisterButtons } from './RegisterButtons';
import { ResultsTable } from './ResultsTable';
import { StartList } from './StartList';

function About({ race }: { race: Competition }): ReactElement {
  const [today, phase] = [useToday(), usePhase(race)];
  const zone = useMe().timeZone !== race.timeZone && `Local time in ${race.timeZone.replaceAll('_', ' ')}`;
  return (
    <Card>
      <Row>
        <SportTile sport={race.sport} size={52} />
        <Stack grow gap="none">
          <Text variant="caption">{race.sport === 'bike' ? 'Cycling' : SPORT_NAMES[race.sport]}</Text>
          <Text variant="title">{race.name}</Text>
        </Stack>
      </Row>
      <RaceBadges race={race} />
      <Facts
        facts={[
          { icon: 'calendar-outline', text: formatWallTime(race.startWallTime, today), hint: zone },
          { icon: 'location-outline', text: race.place },
          { icon: 'trail-sign-outline', text: dotted(...race.distances) },
          phase === 'open' && {
            icon: 'time-outline',
            text: `Registration closes ${formatWallTime(race.closesWallTime, today)}`,
          },
          { icon: 'document-text-outline', text: race.notes },
        ]}
      />
      {race.url !== '' && (
        <Button icon="open-outline" label="Organiser’s page" onPress={() => Linking.openURL(race.url)} />
      )}
      {phase === 'open' && !entryIn(race) && <RegisterButtons main race={race} />}
    </Card>
  );
}

function Race({ race }: { race: Competition }): ReactElement {
  const [phase, entry] = [usePhase(race), entryIn(race)];
  const toCome = phase === 'open' || phase === 'closed';
  return (
    <Panes
      first={
        <>
          <About race={race} />
          {toCome && (
            <Note text="This is the club’s start list. It does not enter you with the organiser or pay the fee." />
          )}
        </>
      }
      second={
        <>
          {toCome && entry && <MyEntry race={race} entry={entry} />}
          {toCome && <RaceDayForm competitionId={race.id} />}
          {phase === 'started' && <ResultsTable race={race} />}
          {phase !== 'proposed' && (phase !== 'started' || race.entrantCount > 0) && <StartList race={race} />}
          <RaceActions race={race} />
        </>
      }
    />
  );
}

function EditButton({ race }: { race: Competition }): ReactElement | null {
  const navigation = useNavigation();
  if (!useIsAdminOf(race) && race.status !== 'proposed') return null;
  return (
    <IconButton
      icon="create-outline"
      label="Edit"
      onPress={() => navigation.navigate('CompetitionEditor', { id: race.id })}
    />
  );
}

export function CompetitionScreen({ route }: ScreenProps<'Competition'>): ReactElement {
  const query = useRead(competitionsApi.get, { params: { id: route.params.id } });
  return (
    <DetailScreen title="Competition" action={query.data && <EditButton race={query.data} />}>
      <Loaded query={query}>{(race) => <Race race={race} />}</Loaded>
    </DetailScreen>
  );
}
