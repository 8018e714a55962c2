import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from './push-service';

const CHANNEL = 'reminders';

async function permit(): Promise<boolean> {
  // Android shows its question only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted, status } = await Notifications.getPermissionsAsync();
  return granted || (status === 'undetermined' && (await Notifications.requestPermissionsAsync()).granted);
}

/** Reminders that the device schedules by itself. Null where it cannot. */
export function localPushService(
  keepToken: (device: { token: string; platform: 'ios' | 'android' }) => Promise<void>,
): PushService | null {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    permit,
    register: (token) => keepToken({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
    async schedule({ id, at, title, body }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: Date.parse(at), channelId: CHANNEL },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    scheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier),
  };
}
