import { clubsApi, newClub } from '@club/core/contract/clubs';
import { CLUB_SPORTS } from '@club/core/training/sports';
import { useState, type ReactElement } from 'react';
import { TimeZoneField, useMe } from '@/account';
import { useWrite } from '@/api';
import { newId } from '@/platform/device';
import { EditorScreen, MultiChoiceField, sportOptions, TextField, useSchemaForm } from '@/ui';
import { useOpenClub } from './open-club';

export function CreateClubScreen(): ReactElement {
  const [create, openClub] = [useWrite(clubsApi.create), useOpenClub()];
  const [id] = useState(newId);
  const form = useSchemaForm(newClub, { id, name: '', sports: [], timeZone: useMe().timeZone });
  return (
    <EditorScreen
      title="Create club"
      saveLabel="Create"
      form={form}
      onSave={async (body) => openClub((await create({ body })).id, 'members')}
    >
      <TextField form={form} name="name" label="Club name" />
      <MultiChoiceField form={form} name="sports" label="Sports" options={sportOptions(CLUB_SPORTS)} />
      <TimeZoneField form={form} name="timeZone" hint="Rankings and events follow the club’s clock." />
    </EditorScreen>
  );
}
