import { accountApi, profile, type ProfileChanges } from '@club/core/contract/account';
import type { ReactElement } from 'react';
import { useMe } from '@/account';
import { useWrite } from '@/api';
import { ProfileFields } from '@/features/onboarding';
import { EditorScreen, Note, useGoBack, useSchemaForm } from '@/ui';

export function EditProfileScreen(): ReactElement {
  const [me, update, goBack] = [useMe(), useWrite(accountApi.update), useGoBack()];
  const form = useSchemaForm(profile, Object.fromEntries(profile.keyof().options.map((name) => [name, me[name]])));

  async function save(values: ProfileChanges): Promise<void> {
    // An untouched field may be stale, and must not undo what a coach has set since.
    const shown: Record<string, unknown> = form.formState.defaultValues ?? {};
    await update({ body: Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== shown[name])) });
    goBack();
  }

  return (
    <EditorScreen title="Edit profile" form={form} onSave={save}>
      <Note text="A new weight, heart rate or threshold holds from today. Earlier sessions keep the values that they had." />
      <ProfileFields form={form} />
    </EditorScreen>
  );
}
