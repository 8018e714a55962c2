import { accountApi, DELETION_GRACE_DAYS, type MyClub } from '@club/core/contract/account';
import { useState, type ReactElement } from 'react';
import { useMe, useSignOut } from '@/account';
import { useWrite } from '@/api';
import { SuccessorSheet, useSuccession } from '@/features/members';
import { Button, Card, confirm, DetailScreen, Note, Text, toast } from '@/ui';
import { DownloadButton } from './DownloadButton';

/** Shows only while the user is the one admin of a club that has other members. */
function Successor({ club }: { club: MyClub }): ReactElement | null {
  const [picking, setPicking] = useState(false);
  if (!useSuccession(club).needsSuccessor) return null;
  return (
    <Note hue="amber" text={`You are the only admin of ${club.name}. Name a successor first.`}>
      <Button hue="amber" label="Choose a successor" onPress={() => setPicking(true)} />
      {picking && <SuccessorSheet club={club} action="Make admin" onClose={() => setPicking(false)} />}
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
