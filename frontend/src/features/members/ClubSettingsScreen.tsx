import { clubsApi, clubSettings, type Club, type ClubChanges } from '@club/core/contract/clubs';
import { CLUB_SPORTS } from '@club/core/training/sports';
import type { ReactElement } from 'react';
import { TimeZoneField, useClub, useHoldsRank } from '@/account';
import { useRead, useWrite } from '@/api';
import { EditorScreen, MultiChoiceField, sportOptions, SwitchField, TextField, useGoBack, useSchemaForm } from '@/ui';
import { LeaveClubButton } from './LeaveClubButton';
import { Unavailable } from './Unavailable';

function SettingsEditor({ club: { id, name, sports, timeZone, requiresApproval } }: { club: Club }): ReactElement {
  const [update, goBack] = [useWrite(clubsApi.update), useGoBack()];
  const form = useSchemaForm(clubSettings, { name, sports, timeZone, requiresApproval });
  async function save(body: ClubChanges): Promise<void> {
    await update({ params: { id }, body });
    goBack();
  }
  return (
    <EditorScreen title="Club settings" form={form} onSave={save}>
      <TextField form={form} name="name" label="Club name" />
      <MultiChoiceField form={form} name="sports" label="Sports" options={sportOptions(CLUB_SPORTS)} />
      <TimeZoneField form={form} name="timeZone" hint="Decides when the club’s week and month begin." />
      <SwitchField
        form={form}
        name="requiresApproval"
        label="Approve new members"
        hint="Whoever enters the invite code waits until an admin lets them in"
      />
      <LeaveClubButton />
    </EditorScreen>
  );
}

export function ClubSettingsScreen(): ReactElement {
  const [query, isAdmin] = [useRead(clubsApi.get, { params: { id: useClub().id } }), useHoldsRank('admin')];
  return isAdmin && query.data ? (
    <SettingsEditor key={query.data.id} club={query.data} />
  ) : (
    <Unavailable title="Club settings" query={query} />
  );
}
