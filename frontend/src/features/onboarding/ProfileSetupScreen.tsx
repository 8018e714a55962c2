import { accountApi, profile } from '@club/core/contract/account';
import type { ReactElement } from 'react';
import { useSignOut } from '@/account';
import { useWrite } from '@/api';
import { deviceTimeZone } from '@/platform/device';
import { Button, FormError, Screen, SPACE, Stack, submit, Text, useSchemaForm } from '@/ui';
import { ProfileFields } from './ProfileFields';

export function ProfileSetupScreen(): ReactElement {
  const [update, signOut] = [useWrite(accountApi.update), useSignOut()];
  const form = useSchemaForm(profile, {
    name: '',
    ftpW: null,
    thresholdPaceSecPerKm: null,
    swimThresholdSecPer100m: null,
    timeZone: deviceTimeZone(),
  });
  return (
    <Screen narrow>
      <Stack gap="xl" style={{ paddingTop: SPACE.xl }}>
        <Stack gap="xs">
          <Text variant="caption">Step 1 of 2</Text>
          <Text variant="title">Set up your profile</Text>
          <Text tone="muted">
            Your zones and training load are worked out from these. You can change them at any time.
          </Text>
        </Stack>
        <ProfileFields form={form} />
        <FormError form={form} />
        <Button kind="solid" label="Continue" onPress={() => submit(form, (body) => update({ body }))} />
        <Button kind="plain" label="Sign out" onPress={() => signOut()} />
      </Stack>
    </Screen>
  );
}
