import { ROLE_NAMES, ROLES, type Role } from '@club/core/club/roles';
import { clubsApi, memberChanges, type MemberChanges, type Membership } from '@club/core/contract/clubs';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useClub, useGroups, useHoldsRank, useMe, useMembers } from '@/account';
import { useWrite } from '@/api';
import type { ScreenProps } from '@/navigation';
import {
  Avatar,
  Button,
  ChoiceField,
  confirm,
  dotted,
  EditorScreen,
  formatDate,
  MultiChoiceField,
  RowCard,
  SwitchField,
  useGoBack,
  useSchemaForm,
} from '@/ui';
import { LeaveClubButton } from './LeaveClubButton';
import { SuccessorSheet, useSuccession } from './SuccessorSheet';
import { Unavailable } from './Unavailable';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));
const ROLE_HINTS: Record<Role, string> = {
  athlete: 'Trains, posts and registers for races.',
  coach: 'Plans training, runs events, marks opinions and sees every athlete’s training data.',
  admin: 'Also manages members, competitions, results and the feed.',
};

function MemberEditor({ member }: { member: Membership }): ReactElement {
  const { clubId, userId, name, email, joinedAt, role, alsoCoaches, groupIds } = member;
  const [club, goBack, isMe, groups] = [useClub(), useGoBack(), useMe().id === userId, useGroups().data ?? []];
  const [update, remove] = [useWrite(clubsApi.updateMember), useWrite(clubsApi.removeMember)];
  const form = useSchemaForm(memberChanges, { role, alsoCoaches, groupIds });
  const chosenRole = useWatch({ control: form.control, name: 'role' }) ?? role;
  const { needsSuccessor } = useSuccession(club);
  const [naming, setNaming] = useState(false);
  const params = { id: clubId, userId };

  async function save(body: MemberChanges): Promise<void> {
    await update({ params, body });
    goBack();
  }
  async function askToRemove(): Promise<void> {
    const message =
      'Their access ends at once, and they cannot join again until an admin allows it. Their training stays theirs.';
    if (!(await confirm({ title: `Remove ${name}?`, message, action: 'Remove', destructive: true }))) return;
    await remove({ params });
    goBack();
  }

  return (
    <EditorScreen
      title="Member"
      form={form}
      onSave={(body) => (isMe && needsSuccessor && body.role !== 'admin' ? setNaming(true) : save(body))}
    >
      <RowCard
        leading={<Avatar name={name} size={52} />}
        title={name}
        meta={dotted(email, `Joined ${formatDate(joinedAt.slice(0, 10))}`)}
      />
      <ChoiceField
        segmented
        form={form}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[chosenRole]}
      />
      {chosenRole === 'admin' && (
        <SwitchField
          form={form}
          name="alsoCoaches"
          label="Also coaches"
          hint="Sees athletes’ heart rate, power, plans and analytics, as a coach does"
        />
      )}
      {groups.length > 0 && (
        <MultiChoiceField
          form={form}
          name="groupIds"
          label="Groups"
          hint="A change holds from today on."
          options={groups.map((group) => ({ value: group.id, label: group.name }))}
        />
      )}
      {isMe ? (
        <LeaveClubButton />
      ) : (
        <Button kind="plain" hue="red" icon="person-remove-outline" label="Remove from club" onPress={askToRemove} />
      )}
      {naming && (
        <SuccessorSheet
          club={club}
          action="Hand over"
          onNamed={() => save(form.getValues())}
          onClose={() => setNaming(false)}
        />
      )}
    </EditorScreen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const [query, isAdmin] = [useMembers(), useHoldsRank('admin')];
  const member = query.data?.find((each) => each.userId === route.params.userId);
  return isAdmin && member ? (
    <MemberEditor key={member.id} member={member} />
  ) : (
    <Unavailable title="Member" query={query} />
  );
}
