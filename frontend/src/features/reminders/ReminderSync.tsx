import { accountApi } from '@club/core/contract/account';
import { useEffect, type ReactElement } from 'react';
import { useCredentials, useMe } from '@/account';
import { useRead } from '@/api';
import { newId } from '@/platform/device';
import type { PushService } from '@/platform/push-service';
import { reconcile } from './reconcile';
import { restoreWanted, usePushService, useReminderState } from './state';

/** iOS keeps only 64 scheduled notifications. */
const SOONEST = { query: { limit: 60 } };

function Sync({ push }: { push: PushService }): null {
  const [userId, { wanted }] = [useMe().id, useReminderState()];
  const { data, dataUpdatedAt } = useRead(accountApi.reminders, wanted ? SOONEST : null);

  useEffect(() => {
    void restoreWanted();
    // The server only keeps the token, so reminders work without this having arrived.
    push.register(newId()).catch(() => {});
    // Android also unmounts the app when it is merely closed, and then the reminders must stay.
    return () => {
      if (useCredentials.getState().credentials?.userId !== userId) void reconcile(push, []);
    };
  }, [push, userId]);

  useEffect(() => {
    if (wanted === false) void reconcile(push, []);
    if (!wanted || !data) return;
    let current = true;
    // The system's question comes when there is first something to be reminded of.
    const permitted = data.items.length > 0 ? push.permit().catch(() => false) : Promise.resolve(true);
    void permitted.then((allowed) => {
      useReminderState.setState({ refused: !allowed });
      if (current) void reconcile(push, data.items);
    });
    return () => void (current = false);
  }, [push, wanted, data, dataUpdatedAt]);

  return null;
}

/** Keeps the device's reminders in step with the plan and the races. */
export function ReminderSync(): ReactElement | null {
  const push = usePushService();
  return push && <Sync push={push} />;
}
