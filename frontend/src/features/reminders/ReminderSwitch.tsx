import type { ReactElement } from 'react';
import { Stack, SwitchRow, Text } from '@/ui';
import { setWanted, usePushService, useReminderState } from './state';

export function ReminderSwitch(): ReactElement {
  const { wanted, refused } = useReminderState();
  if (!usePushService()) {
    return (
      <Stack gap="none">
        <Text variant="strong">Reminders</Text>
        <Text variant="meta">The phone app reminds you of planned sessions and races. A browser cannot.</Text>
      </Stack>
    );
  }
  const hint =
    wanted && refused
      ? 'Notifications are off for this app. Allow them in the phone’s settings.'
      : 'On the morning of a planned session, and as a race comes close.';
  return <SwitchRow label="Reminders" hint={hint} value={wanted ?? true} onChange={setWanted} />;
}
