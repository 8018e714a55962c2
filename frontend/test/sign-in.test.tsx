import { fireEvent, screen } from '@testing-library/react-native';
import { getGenericPassword } from 'react-native-keychain';
import { openApp, serverUrl } from './app';

test('a phone asks for the server, signs in, and keeps the token in the keychain', async () => {
  await openApp(null);
  fireEvent.changeText(await screen.findByLabelText('Server address'), `${serverUrl}/app/join?code=ABCD2345`);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Athlete' }));
  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  expect(JSON.parse((await getGenericPassword()).password)).toMatchObject({ serverUrl, token: expect.any(String) });
});
