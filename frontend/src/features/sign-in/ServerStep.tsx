import { authApi } from '@club/core/contract/auth';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createApi } from '@/api';
import { Button, FormError, submit, Text, TextField, useSchemaForm } from '@/ui';

const withScheme = (typed: string): string => (typed.includes('://') ? typed : `https://${typed}`);

/** Takes an address as people have it: bare, or copied from the web app with its path. */
const serverForm = z.object({
  address: z
    .string()
    .trim()
    .transform(withScheme)
    .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as club.example.org' }))
    .transform((url) => url.split('/', 3).join('/')),
});

/** On a phone build that was not made for one club. */
export function ServerStep({ onChoose }: { onChoose: (serverUrl: string) => void }): ReactElement {
  const form = useSchemaForm(serverForm, { address: '' });
  const check = (): Promise<void> =>
    submit(form, async ({ address }) => {
      await createApi(address)
        .call(authApi.options, {})
        .catch(() => {
          throw new Error('No Club Training server answers at this address.');
        });
      onChoose(address);
    });
  return (
    <>
      <Text variant="section">Your club’s server</Text>
      <TextField
        form={form}
        name="address"
        label="Server address"
        hint="Your club’s admin has it. It is the start of any invite link."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={check}
      />
      <FormError form={form} />
      <Button kind="solid" label="Continue" onPress={check} />
    </>
  );
}
