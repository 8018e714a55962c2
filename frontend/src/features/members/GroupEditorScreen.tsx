import { clubsApi, newGroup, type Group, type Membership } from '@club/core/contract/clubs';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useClub, useGroups, useHoldsRank, useMembers } from '@/account';
import { useWrite } from '@/api';
import type { ScreenProps } from '@/navigation';
import { newId } from '@/platform/device';
import { Button, confirm, EditorScreen, TextField, useBinding, useGoBack, useSchemaForm } from '@/ui';
import { MemberChecklist } from './MemberChecklist';
import { Unavailable } from './Unavailable';

const groupForm = z.object({ name: newGroup.shape.name, userIds: z.array(z.string()) });
type GroupForm = z.infer<typeof groupForm>;

function GroupEditor({ group, members }: { group: Group | undefined; members: Membership[] }): ReactElement {
  const [club, goBack] = [useClub(), useGoBack()];
  const create = useWrite(clubsApi.createGroup, { refresh: false });
  const [update, erase] = [useWrite(clubsApi.updateGroup), useWrite(clubsApi.deleteGroup)];
  const [id] = useState(() => group?.id ?? newId());
  const [before] = useState(() =>
    members.filter((member) => member.groupIds.includes(id)).map((member) => member.userId),
  );
  const form = useSchemaForm(groupForm, { name: group?.name ?? '', userIds: before });
  const { value, onChange } = useBinding<string[], GroupForm>({ form, name: 'userIds' });

  /** Sends only what was ticked and unticked here, so that another admin's changes stay. */
  async function save({ name, userIds }: GroupForm): Promise<void> {
    if (!group) await create({ params: { id: club.id }, body: { id, name } });
    const add = userIds.filter((userId) => !before.includes(userId));
    await update({ params: { id }, body: { name, add, remove: before.filter((userId) => !userIds.includes(userId)) } });
    goBack();
  }
  async function askToDelete({ name }: Group): Promise<void> {
    const message =
      'Its members stay in the club and keep their past days. From today on, its plan and its events are no longer theirs.';
    if (!(await confirm({ title: `Delete ${name}?`, message, action: 'Delete', destructive: true }))) return;
    await erase({ params: { id } });
    goBack();
  }

  return (
    <EditorScreen title={group ? 'Edit group' : 'New group'} form={form} onSave={save}>
      <TextField form={form} name="name" label="Name" />
      <MemberChecklist {...{ members, value, onChange }} />
      {group && (
        <Button kind="plain" hue="red" icon="trash-outline" label="Delete group" onPress={() => askToDelete(group)} />
      )}
    </EditorScreen>
  );
}

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const [groups, members, isAdmin] = [useGroups(), useMembers(), useHoldsRank('admin')];
  const id = route.params?.id;
  const group = groups.data?.find((each) => each.id === id);
  if (!isAdmin || !members.data || (id && !group))
    return <Unavailable title="Group" query={members.data ? groups : members} />;
  return <GroupEditor key={id} group={group} members={members.data} />;
}
