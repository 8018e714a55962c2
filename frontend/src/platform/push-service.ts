import type { Reminder } from '@club/core/contract/account';

export interface PushService {
  /** Tells the server about this device. The token is the app's own: no vendor is asked for one. */
  register(token: string): Promise<void>;
  /** Does nothing while notifications are refused. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Asks the user if they were never asked, and tells whether reminders can show. */
  permit(): Promise<boolean>;
}
