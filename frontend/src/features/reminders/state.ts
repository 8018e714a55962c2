import { accountApi } from '@club/core/contract/account';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useApi } from '@/api';
import { localPushService } from '@/platform/push';
import type { PushService } from '@/platform/push-service';
import { deviceStore } from '@/platform/store';

const KEY = 'device/reminders';

/** `wanted` is the profile's switch, and null until it has been read. */
export const useReminderState = create<{ wanted: boolean | null; refused: boolean }>(() => ({
  wanted: null,
  refused: false,
}));

export async function restoreWanted(): Promise<void> {
  useReminderState.setState({ wanted: (await deviceStore.get<boolean>(KEY)) ?? true });
}

export function setWanted(wanted: boolean): Promise<void> {
  useReminderState.setState({ wanted });
  return deviceStore.set(KEY, wanted);
}

export function usePushService(): PushService | null {
  const api = useApi();
  return useMemo(() => localPushService((body) => api.call(accountApi.registerDevice, { body })), [api]);
}
