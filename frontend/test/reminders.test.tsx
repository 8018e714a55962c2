import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { demoUser, openApp } from './app';

const scheduled = new Map();

function answerPermission(granted) {
  const answer = { granted, status: granted ? 'granted' : 'denied' };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(answer);
    return answer;
  });
}

beforeEach(() => {
  scheduled.clear();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...scheduled.values()]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
});

test('reminders match the server’s, follow the switch, and are cleared on sign-out', async () => {
  answerPermission(true);
  scheduled.set('outdated', { identifier: 'outdated' });
  const user = await demoUser('athlete');
  const { id, at, title, body } = (await user.get('/me/reminders')).items[1];
  await openApp(user, 'profile');
  await waitFor(() =>
    expect(scheduled.get(id)).toMatchObject({ content: { title, body }, trigger: { date: Date.parse(at) } }),
  );
  expect(scheduled.has('outdated')).toBe(false);

  fireEvent.press(screen.getByRole('switch', { name: 'Reminders' }));
  await waitFor(() => expect(scheduled.size).toBe(0));
  fireEvent.press(
    await screen.findByRole('switch', { name: 'Reminders', checked: false, disabled: false, busy: false }),
  );
  await waitFor(() => expect(scheduled.has(id)).toBe(true));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('refused notifications schedule nothing, and the profile says why', async () => {
  answerPermission(false);
  await openApp(await demoUser('athlete'), 'profile');
  expect(await screen.findByText(/Notifications are off for this app/)).toBeOnTheScreen();
  expect(scheduled.size).toBe(0);
});
