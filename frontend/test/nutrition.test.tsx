import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { demoUser, openApp } from './app';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('acceptance 7: 200 g of rice shows 260 kcal and 56 g carbs, and the day totals update', async () => {
  // Both presets share one server, so each has an empty day of its own.
  const date = Platform.OS === 'ios' ? '2020-05-01' : '2020-05-02';
  const user = await demoUser('athlete');
  await openApp(user, `nutrition?date=${date}`);
  await press('button', 'Add food');
  for (const [label, value] of Object.entries({
    Name: 'Rice',
    Grams: '200',
    'kcal per 100 g': '130',
    'Carbs per 100 g': '28',
  }))
    fireEvent.changeText(await screen.findByLabelText(label), value);
  await press('button', 'Save');

  expect(await screen.findByText('200 g · 260 kcal · 56 g carbs')).toBeOnTheScreen();
  await waitFor(async () => expect((await user.get(`/food-entries?date=${date}`)).items).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  const totals = within(screen.getByLabelText('Day totals'));
  expect(await totals.findByText('260 kcal')).toBeOnTheScreen();
  expect(totals.getByText('56 g')).toBeOnTheScreen();
});

test('acceptance 8: with the microphone denied, Voice shows a message and opens Manual', async () => {
  ExpoSpeechRecognitionModule.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp(await demoUser('athlete'), 'add-food');
  await press('radio', 'Voice');
  expect(await screen.findByText(/microphone is not allowed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
});
