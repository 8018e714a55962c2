import { ROLE_NAMES } from '@club/core/club/roles';
import type { User } from '@club/core/contract/account';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccount, useSignOut } from '@/account';
import { LeaveClubButton } from '@/features/members';
import {
  Avatar,
  Badge,
  Button,
  Card,
  confirm,
  DetailScreen,
  dotted,
  IconTile,
  ListRow,
  MetricGrid,
  Panes,
  Row,
  toast,
  type MetricProps,
} from '@/ui';
import { ScreenLinks } from '@/ui/ScreenLinks';
import { DownloadButton } from './DownloadButton';
import { PreferencesCard } from './PreferencesCard';

function physiologyOf(me: User): MetricProps[] {
  const metric = (
    label: string,
    value: number | null,
    unit: string,
    format: (value: number) => string = String,
  ): MetricProps => (value === null ? { label, value: '–' } : { label, value: format(value), unit });
  return [
    metric('Weight', me.weightKg, 'kg'),
    metric('Max HR', me.maxHr, 'bpm'),
    metric('Rest HR', me.restingHr, 'bpm'),
    metric('FTP', me.ftpW, 'W'),
    metric('Run', me.thresholdPaceSecPerKm, '/km', formatStopwatch),
    metric('Swim', me.swimThresholdSecPer100m, '/100 m', formatStopwatch),
  ];
}

function ClubsCard(): ReactElement {
  const [navigation, { me, club: active, switchClub }] = [useNavigation(), useAccount()];
  return (
    <Card title="Clubs">
      {me.clubs.map(({ id, name, role, awaitingApproval }) => {
        const isActive = id === active?.id;
        function choose(): void {
          switchClub(id);
          toast(`Switched to ${name}`);
        }
        return (
          <ListRow
            key={id}
            leading={<IconTile icon="people-outline" hue={isActive ? 'green' : 'slate'} />}
            title={name}
            meta={awaitingApproval ? 'Waiting for an admin to let you in' : ROLE_NAMES[role]}
            trailing={isActive && <Badge dot label="Active" hue="green" />}
            action={
              !isActive &&
              !awaitingApproval && <Button label="Switch" spokenLabel={`Switch to ${name}`} onPress={choose} />
            }
          />
        );
      })}
      <Row wrap>
        <Button grow label="Join club" onPress={() => navigation.navigate('JoinClub')} />
        <Button grow label="Create club" onPress={() => navigation.navigate('CreateClub')} />
      </Row>
      {active && <LeaveClubButton />}
    </Card>
  );
}

const TRAINING_LINKS = [
  {
    screen: 'Thresholds',
    icon: 'speedometer-outline',
    title: 'Thresholds and zones',
    meta: 'Each value with the day it holds from',
  },
  {
    screen: 'ImportHistory',
    icon: 'archive-outline',
    title: 'Import history',
    meta: 'An archive from another service',
  },
  { screen: 'UploadKey', icon: 'key-outline', title: 'Upload key', meta: 'Lets a script send your workouts' },
] as const;

function AccountCard(): ReactElement {
  const [navigation, signOut] = [useNavigation(), useSignOut()];
  async function signOutEverywhere(): Promise<void> {
    const message = 'Every phone and browser is signed out, and your upload key stops working.';
    if (await confirm({ title: 'Sign out everywhere?', message, action: 'Sign out all', destructive: true }))
      await signOut({ everywhere: true });
  }
  return (
    <Card title="Account">
      <DownloadButton />
      <Row wrap>
        <Button grow label="Sign out" onPress={() => signOut()} />
        <Button grow label="Sign out everywhere" onPress={signOutEverywhere} />
      </Row>
      <Button kind="plain" hue="red" label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const [navigation, { me, club }] = [useNavigation(), useAccount()];
  const first = (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={me.name ?? ''} size={56} />}
          title={me.name ?? ''}
          meta={dotted(me.email, me.timeZone.replaceAll('_', ' '))}
        />
        <MetricGrid columns={3} metrics={physiologyOf(me)} />
        <Button icon="create-outline" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
      </Card>
      <ClubsCard />
      {club && (
        <Card title="Training">
          <ScreenLinks links={TRAINING_LINKS} />
        </Card>
      )}
    </>
  );
  return (
    <DetailScreen title="Profile">
      <Panes
        first={first}
        second={
          <>
            <PreferencesCard />
            <AccountCard />
          </>
        }
      />
    </DetailScreen>
  );
}
