import { clubsApi } from '@club/core/contract/clubs';
import { useState, type ReactElement } from 'react';
import { useClub, useMe } from '@/account';
import { useWrite } from '@/api';
import { Button, confirm, toast } from '@/ui';
import { SuccessorSheet, useSuccession } from './SuccessorSheet';

/** Leaves the active club. Its last admin names a successor on the way. */
export function LeaveClubButton(): ReactElement {
  const [club, me, end] = [useClub(), useMe(), useWrite(clubsApi.removeMember)];
  const { known, isLastMember, needsSuccessor } = useSuccession(club);
  const [naming, setNaming] = useState(false);

  async function leave(): Promise<void> {
    await end({ params: { id: club.id, userId: me.id } });
    toast(`You left ${club.name}`);
  }
  async function ask(): Promise<void> {
    if (needsSuccessor) return setNaming(true);
    const message = isLastMember
      ? 'You are its last member, so the club closes for good. Your training stays yours.'
      : 'Your training stays yours. It goes from the club’s feed and rankings, and its coaches no longer see it. You can join again with the invite code.';
    if (await confirm({ title: `Leave ${club.name}?`, message, action: 'Leave', destructive: true })) await leave();
  }

  return (
    <>
      <Button kind="plain" hue="red" icon="exit-outline" label="Leave club" disabled={!known} onPress={ask} />
      {naming && (
        <SuccessorSheet club={club} action="Hand over and leave" onNamed={leave} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
