import { ROLE_NAMES } from '@club/core/club/roles';
import { clubsApi, type Membership } from '@club/core/contract/clubs';
import type { ReactElement } from 'react';
import { useClub, useMe, useMembers } from '@/account';
import { useWrite } from '@/api';
import { Avatar, confirm, PickSheet } from '@/ui';

function useOtherMembers(): Membership[] | undefined {
  const me = useMe();
  return useMembers().data?.filter((member) => member.userId !== me.id);
}

/** Whether the club would be left empty, or with members but no admin, if the user stepped away. */
export function useSuccession(): { isLastMember: boolean; needsSuccessor: boolean } {
  const [others, { role }] = [useOtherMembers(), useClub()];
  return {
    isLastMember: others?.length === 0,
    needsSuccessor: role === 'admin' && !!others?.length && others.every((member) => member.role !== 'admin'),
  };
}

/** The last admin names the next one, and `onNamed` then does what they came for. */
export function SuccessorSheet({
  action,
  onNamed,
  onClose,
}: {
  action: string;
  onNamed: () => Promise<unknown>;
  onClose: () => void;
}): ReactElement {
  const [club, update] = [useClub(), useWrite(clubsApi.updateMember, { refresh: false })];
  const items = (useOtherMembers() ?? []).map((member) => ({
    value: member,
    title: member.name,
    meta: ROLE_NAMES[member.role],
    leading: <Avatar name={member.name} size={36} />,
  }));
  async function name({ userId, name: successor, role }: Membership): Promise<void> {
    const message = `You are the only admin of ${club.name}, and a club always keeps one.`;
    if (!(await confirm({ title: `Make ${successor} admin?`, message, action }))) return;
    await update({ params: { id: club.id, userId }, body: { role: 'admin', alsoCoaches: role === 'coach' } });
    await onNamed();
  }
  return <PickSheet title="Name the next admin" items={items} onPick={name} onClose={onClose} />;
}
