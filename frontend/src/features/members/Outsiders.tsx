import { clubsApi, type Membership } from '@club/core/contract/clubs';
import type { ReactElement } from 'react';
import { useClub, useHoldsRank } from '@/account';
import { useReadAll, useWrite } from '@/api';
import { Avatar, Button, Card, confirm, ListRow, Row, RowCard, Stack, toast } from '@/ui';

/** For an admin, those who wait for approval or those who were removed. For anyone else, nobody. */
export function useOutsiders(status: 'pending' | 'removed'): Membership[] {
  const [club, isAdmin] = [useClub(), useHoldsRank('admin')];
  const query = useReadAll(clubsApi.outsiders, isAdmin ? { params: { id: club.id }, query: {} } : null);
  return (isAdmin && query.data?.filter((each) => each.status === status)) || [];
}

function Request({ member: { clubId, userId, name, email } }: { member: Membership }): ReactElement {
  const [approve, remove] = [useWrite(clubsApi.approve), useWrite(clubsApi.removeMember)];
  const params = { id: clubId, userId };
  async function decline(): Promise<void> {
    const message = 'They are told, and cannot ask again until an admin allows it.';
    if (await confirm({ title: `Decline ${name}?`, message, action: 'Decline', destructive: true }))
      await remove({ params });
  }
  return (
    <Stack gap="s">
      <ListRow leading={<Avatar name={name} />} title={name} meta={email ?? undefined} />
      <Row gap="s" wrap>
        <Button grow hue="red" label="Decline" spokenLabel={`Decline ${name}`} onPress={decline} />
        <Button grow hue="green" label="Approve" spokenLabel={`Approve ${name}`} onPress={() => approve({ params })} />
      </Row>
    </Stack>
  );
}

export function RequestsCard(): ReactElement | null {
  const requests = useOutsiders('pending');
  if (requests.length === 0) return null;
  return (
    <Card title="Asking to join">
      {requests.map((member) => (
        <Request key={member.id} member={member} />
      ))}
    </Card>
  );
}

export function RemovedRow({ member: { clubId, userId, name, email } }: { member: Membership }): ReactElement {
  const readmit = useWrite(clubsApi.readmit);
  async function allow(): Promise<void> {
    await readmit({ params: { id: clubId, userId } });
    toast(`${name} can join again with the invite code`);
  }
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={name}
      meta={email ?? undefined}
      action={<Button label="Allow back" spokenLabel={`Allow back: ${name}`} onPress={allow} />}
    />
  );
}
