import type { Reminder } from '@club/core/contract/account';
import type { PushService } from '@/platform/push-service';

async function apply(push: PushService, reminders: Reminder[]): Promise<void> {
  const wanted = reminders.filter(({ at }) => Date.parse(at) > Date.now());
  const scheduled = await push.scheduledIds();
  for (const id of scheduled) if (!wanted.some((reminder) => reminder.id === id)) await push.cancel(id);
  for (const reminder of wanted) if (!scheduled.includes(reminder.id)) await push.schedule(reminder);
}

let last = Promise.resolve();

/**
 * Makes the device's reminders exactly these. Calls take turns, so that a sign-out clears what an earlier call is
 * still scheduling. A failure must disturb nothing else, and the next call makes up for it.
 */
export const reconcile = (push: PushService, reminders: Reminder[]): Promise<void> =>
  (last = last.then(() => apply(push, reminders)).catch(() => {}));
