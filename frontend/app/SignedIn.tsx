import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AccountProvider, setCredentials, useMe, type Credentials } from '@/account';
import { ApiContext, createApi, createQueryClient } from '@/api';
import { ProfileSetupScreen } from '@/features/onboarding';
import { DeletionPending } from '@/features/profile';
import { Navigator } from './Navigator';

function Content(): ReactElement {
  const me = useMe();
  if (me.deletionRequestedAt) return <DeletionPending />;
  return me.name === null ? <ProfileSetupScreen /> : <Navigator />;
}

/** Everything that belongs to one account. It is built anew for each sign-in. */
export function SignedIn({ serverUrl, token, userId }: Credentials): ReactElement {
  const [queries] = useState(createQueryClient);
  const [api] = useState(() => createApi(serverUrl, token, () => void setCredentials(null)));
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queries}>
        <AccountProvider userId={userId}>
          <Content />
        </AccountProvider>
      </QueryClientProvider>
    </ApiContext>
  );
}
