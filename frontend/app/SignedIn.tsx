import { useState, type ReactElement } from 'react';
import { AccountProvider, endSignIn, useMe, type Credentials } from '@/account';
import { ApiContext, createApi } from '@/api';
import { ProfileSetupScreen } from '@/features/onboarding';
import { DeletionPending } from '@/features/profile';
import { SyncLine } from '@/features/sync';
import { OfflineProvider } from '@/offline';
import { ScreenBannerContext } from '@/ui';
import { Navigator } from './Navigator';

const BANNER = <SyncLine />;

function Content(): ReactElement {
  const me = useMe();
  if (me.deletionRequestedAt) return <DeletionPending />;
  return me.name === null ? <ProfileSetupScreen /> : <Navigator />;
}

/** Everything that belongs to one account. It is built anew for each sign-in. */
export function SignedIn({ serverUrl, token, userId }: Credentials): ReactElement {
  const [api] = useState(() => createApi(serverUrl, token, () => endSignIn(token)));
  return (
    <ApiContext value={api}>
      <OfflineProvider userId={userId}>
        <AccountProvider userId={userId}>
          <ScreenBannerContext value={BANNER}>
            <Content />
          </ScreenBannerContext>
        </AccountProvider>
      </OfflineProvider>
    </ApiContext>
  );
}
