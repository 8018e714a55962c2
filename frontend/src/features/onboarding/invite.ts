import { useEffect } from 'react';
import { useOpenedLink } from '@/platform/links';
import { deviceStore } from '@/platform/store';

const KEY = 'device/invite';

/** Keeps the code of an invite link through sign-in, which goes by mail and may end in another tab. */
export function useRememberInvite(): void {
  const opened = useOpenedLink();
  const code = opened?.page === 'join' ? opened.params.code : undefined;
  useEffect(() => void (typeof code === 'string' && deviceStore.set(KEY, code)), [code]);
}

export const rememberedInvite = (): Promise<string | undefined> => deviceStore.get<string>(KEY);
export const forgetInvite = (): Promise<void> => deviceStore.remove(KEY);
