import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { demoUser, openApp } from './app';

test('a question is asked, and the coach’s reply arrives in its open thread', async () => {
  const [athlete, coach] = [await demoUser('athlete'), await demoUser('coach')];
  const text = `Which tyres for the ${Platform.OS} test?`;
  await openApp(athlete, 'club/feed');
  fireEvent.press(await screen.findByRole('button', { name: 'Compose' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Question' }));
  fireEvent.changeText(screen.getByLabelText('Text'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(await screen.findByRole('button', { name: text }));
  await screen.findByText('No replies yet. Write the first one below.');

  const { clubs } = await coach.get('/me');
  const { items } = await coach.get(`/clubs/${clubs[0].id}/feed/unanswered`);
  await coach.post(`/posts/${items.find((post) => post.text === text).id}/replies`, { text: '28 mm, tubeless' });
  expect(await screen.findByText('28 mm, tubeless')).toBeOnTheScreen();
});
