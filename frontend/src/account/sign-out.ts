import { authApi } from '@club/core/contract/auth';
import { useApi } from '@/api';
import { useOffline } from '@/offline';
import { resetAddress } from '@/platform/links';
import { deviceStore } from '@/platform/store';
import { confirm, counted } from '@/ui';
import { useMe } from './hooks';
import { setCredentials } from './sign-in-state';

interface SignOutOptions {
  everywhere?: boolean;
  /** The server has ended the token already, so there is nothing left to ask or to send. */
  revoked?: boolean;
}

/** Signing out on purpose: warns of writes that still wait, revokes the token and wipes this device. */
export function useSignOut(): (options?: SignOutOptions) => Promise<void> {
  const [api, offline, me] = [useApi(), useOffline(), useMe()];

  async function mayLoseWaiting(): Promise<boolean> {
    const waiting = offline.outbox.state.getState().writes.length;
    const message = `${counted(waiting, 'item has', 'items have')} not reached the server yet, and will be lost.`;
    return waiting === 0 || confirm({ title: 'Sign out now?', message, action: 'Sign out anyway', destructive: true });
  }

  return async ({ everywhere = false, revoked = false } = {}) => {
    if (!revoked) {
      if (!(await mayLoseWaiting())) return;
      // This device can be wiped without a connection, but the others cannot be signed out without one.
      await api.call(authApi.signOut, { body: { everywhere } }).catch((error: unknown) => {
        if (everywhere) throw error;
      });
    }
    offline.stop();
    await offline.outbox.wipe();
    await deviceStore.clear(`${me.id}/`);
    await setCredentials(null);
    resetAddress();
  };
}
