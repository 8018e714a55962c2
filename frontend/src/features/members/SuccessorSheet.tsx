import { ROLE_NAMES } from '@club/core/club/roles';
import type { MyClub } from '@club/core/contract/account';
import { clubsApi, type Membership } from '@club/core/contract/clubs';
import type { ReactElement } from 'react';
import { useMe } from '@/account';
import { useReadAll, useWrite } from '@/api';
import { Avatar, confirm, PickSheet } from '@/ui';

function useOtherMembers(club: MyClub): Membership[] | undefined {
  const me = useMe();
  const members = useReadAll(clubsApi.members, { params: { id: club.id }, query: {} }).data;
  return members?.filter((member) => member.userId !== me.id);
}

/** Whether the club would be left empty, or with members but no admin, if the user stepped away. */
export function useSuccession(club: MyClub): { known: boolean; isLastMember: boolean; needsSuccessor: boolean } {
  const others = useOtherMembers(club);
  return {
    known: others !== undefined,
    isLastMember: others?.length === 0,
    needsSuccessor: club.role === 'admin' && !!others?.length && others.every((member) => member.role !== 'admin'),
  };
}

interface SuccessorSheetProps {
  club: MyClub;
  /** The button that confirms. */
  action: string;
  /** Does what the admin came for, once the club has another. */
  onNamed?: () => unknown;
  onClose: () => void;
}

export function SuccessorSheet({ club, action, onNamed, onClose }: SuccessorSheetProps): ReactElement {
  const update = useWrite(clubsApi.updateMember);
  const items = (useOtherMembers(club) ?? []).map((member) => ({
    value: member,
    title: member.name,
    meta: ROLE_NAMES[member.role],
    leading: <Avatar name={member.name} size={36} />,
  }));
  async function name({ userId, name: successor, role }: Membership): Promise<void> {
    const message = `You are the only admin of ${club.name}, and a club always keeps one.`;
    if (!(await confirm({ title: `Make ${successor} admin?`, message, action }))) return;
    await update({ params: { id: club.id, userId }, body: { role: 'admin', alsoCoaches: role === 'coach' } });
    await onNamed?.();
  }
  return <PickSheet title="Name the next admin" items={items} onPick={name} onClose={onClose} />;
}
