import { accountApi, DELETION_GRACE_DAYS, type MyClub } from '@club/core/contract/account';
import { clubsApi } from '@club/core/contract/clubs';
import { useState, type ReactElement } from 'react';
import { useMe, useSignOut } from '@/account';
import { useReadAll, useWrite } from '@/api';
import { Avatar, Button, Card, confirm, DetailScreen, Note, PickSheet, Text, toast } from '@/ui';
import { DownloadButton } from './DownloadButton';

/** Shows only while the user is the one admin of a club that has other members. */
function Successor({ club }: { club: MyClub }): ReactElement | null {
  const [me, updateMember] = [useMe(), useWrite(clubsApi.updateMember)];
  const [picking, setPicking] = useState(false);
  const members = useReadAll(clubsApi.members, { params: { id: club.id }, query: {} }).data ?? [];
  const others = members.filter((member) => member.userId !== me.id);
  if (others.length === 0 || others.some((member) => member.role === 'admin')) return null;

  async function appoint({ userId, name, role }: (typeof others)[number]): Promise<void> {
    await updateMember({ params: { id: club.id, userId }, body: { role: 'admin', alsoCoaches: role === 'coach' } });
    toast(`${name} is now an admin of ${club.name}`);
  }

  const items = others.map((member) => ({
    value: member,
    title: member.name,
    leading: <Avatar name={member.name} size={36} />,
  }));
  return (
    <Note hue="amber" text={`You are the only admin of ${club.name}. Name a successor first.`}>
      <Button hue="amber" label="Choose a successor" onPress={() => setPicking(true)} />
      {picking && <PickSheet title="Make admin" items={items} onPick={appoint} onClose={() => setPicking(false)} />}
    </Note>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const [me, signOut] = [useMe(), useSignOut()];
  const requestDeletion = useWrite(accountApi.requestDeletion, { refresh: false });

  async function leave(): Promise<void> {
    const message = `After ${DELETION_GRACE_DAYS} days this cannot be undone.`;
    if (!(await confirm({ title: 'Delete your account?', message, action: 'Delete', destructive: true }))) return;
    await requestDeletion({});
    await signOut({ revoked: true });
    toast(`Your account will be deleted in ${DELETION_GRACE_DAYS} days. Sign in before then to keep it.`);
  }

  return (
    <DetailScreen narrow title="Delete account">
      <Card title="At once">
        <Text>
          You are signed out everywhere. Your posts show “deleted user”, your sessions and routes are hidden, and you
          leave rankings, groups and start lists.
        </Text>
      </Card>
      <Card title={`After ${DELETION_GRACE_DAYS} days`}>
        <Text>
          All your records and files are removed for good. Other people’s replies and the plans that you wrote for
          others stay. Until then you can sign in and keep the account.
        </Text>
      </Card>
      {me.clubs.map((club) => club.role === 'admin' && <Successor key={club.id} club={club} />)}
      <DownloadButton />
      <Button kind="solid" hue="red" label="Delete my account" onPress={leave} />
    </DetailScreen>
  );
}
