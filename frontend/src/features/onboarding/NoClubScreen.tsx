import { accountApi } from '@club/core/contract/account';
import { clubsApi } from '@club/core/contract/clubs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabScreen, useMe } from '@/account';
import { useRead, useWrite } from '@/api';
import { Button, IconTile, Note, RowCard, Text } from '@/ui';

const APPROVAL_CHECK_MS = 15_000;

export function NoClubScreen(): ReactElement {
  const navigation = useNavigation();
  const [me, withdraw] = [useMe(), useWrite(clubsApi.removeMember)];
  const asked = me.clubs.filter((club) => club.awaitingApproval);
  useRead(accountApi.me, {}, { refetchMs: asked.length > 0 && APPROVAL_CHECK_MS });
  return (
    <TabScreen narrow caption="Welcome" title="Find your club">
      {asked.map((club) => (
        <Note
          key={club.id}
          hue="amber"
          icon="hourglass-outline"
          text={`You asked to join ${club.name}. It opens here once an admin has let you in.`}
        >
          <Button
            kind="plain"
            hue="amber"
            label="Withdraw the request"
            onPress={() => withdraw({ params: { id: club.id, userId: me.id } })}
          />
        </Note>
      ))}
      <Text tone="muted">Plans, the feed, rankings and races all belong to a club. Join yours, or start one.</Text>
      <RowCard
        leading={<IconTile icon="enter-outline" />}
        title="Join club"
        meta="With the 8-character code from your coach or admin"
        onPress={() => navigation.navigate('JoinClub')}
      />
      <RowCard
        leading={<IconTile icon="add" hue="green" />}
        title="Create club"
        meta="You become its admin, and get a code to invite the others"
        onPress={() => navigation.navigate('CreateClub')}
      />
    </TabScreen>
  );
}
