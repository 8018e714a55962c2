import { accountApi } from '@club/core/contract/account';
import type { ReactElement } from 'react';
import { useMe } from '@/account';
import { useWrite } from '@/api';
import { ReminderSwitch } from '@/features/reminders';
import { Card, chooseTheme, Field, Segmented, SwitchRow, useThemeChoice } from '@/ui';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SWITCHES = [
  {
    name: 'urgentMail',
    label: 'E-mail for urgent notices',
    hint: 'What cannot wait, such as a cancelled event, also comes by mail.',
  },
  {
    name: 'shareToAllClubs',
    label: 'Share sessions to all my clubs',
    hint: 'Otherwise a new session goes to the active club only.',
  },
  {
    name: 'shareHealthWithCoaches',
    label: 'Share health with my coaches',
    hint: 'Daily weight, resting HR, sleep and wellbeing, past entries too. Never the food diary.',
  },
] as const;

export function PreferencesCard(): ReactElement {
  const [me, update, theme] = [useMe(), useWrite(accountApi.update), useThemeChoice()];
  return (
    <Card title="Settings">
      <Field label="Theme">
        <Segmented label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
      </Field>
      <ReminderSwitch />
      {SWITCHES.map(({ name, ...row }) => (
        <SwitchRow key={name} {...row} value={me[name]} onChange={(on) => update({ body: { [name]: on } })} />
      ))}
    </Card>
  );
}
