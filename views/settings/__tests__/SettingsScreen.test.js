import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { answerWith, renderScreen } from '../../../jest/render';
import { DEFAULT_NOTIFICATION_CHOICES } from '../../../rules/notifications';
import { storeAccount } from '../../../services/SessionService';
import { SettingsScreen } from '../SettingsScreen';

jest.mock('expo-location');

const account = (profile) => ({ gate: 'open', email: 'robin@example.com', membership: { state: 'none' }, profile });
const toggle = (name) => screen.getByRole('switch', { name });

function renderSettings(save) {
  storeAccount(account({}));
  const calls = answerWith({ 'GET /me/notification-choices': DEFAULT_NOTIFICATION_CHOICES, 'PATCH /me/profile': save });
  renderScreen(SettingsScreen);
  return () => calls.filter(({ route }) => route === 'PATCH /me/profile').map(({ body }) => body);
}

beforeEach(() => Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true }));

test('quick choices show at once and save in order, and only the refused one springs back', async () => {
  const answers = [];
  const saves = renderSettings(() => new Promise((resolve) => answers.push(resolve)));
  fireEvent.press(toggle('Hide from couples'));
  fireEvent.press(toggle('Hide from single men'));
  await waitFor(() => expect(toggle('Hide from single men')).toBeChecked());
  expect(toggle('Hide from couples')).toBeChecked();
  expect(saves()).toEqual([{ hideFromCouples: true }]);

  answers[0]({ status: 503, code: 'unavailable' });
  await waitFor(() => expect(toggle('Hide from couples')).not.toBeChecked());
  await waitFor(() => expect(answers).toHaveLength(2));
  answers[1](account({ hideFromSingleMen: true, readReceipts: true }));
  await waitFor(() => expect(toggle('Read receipts')).toBeChecked());
  expect(toggle('Hide from single men')).toBeChecked();
});

test('Nearby stays off when the phone refuses its location, and otherwise sends only the cell', async () => {
  const saves = renderSettings(account);
  async function switchOn(granted) {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    fireEvent.press(toggle('Show me in Nearby'));
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
    await waitFor(() => expect(toggle('Show me in Nearby')).toBeEnabled());
  }
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 42.605, longitude: -5.603 } });

  await switchOn(false);
  expect(toggle('Show me in Nearby')).not.toBeChecked();
  await switchOn(true);
  await waitFor(() => expect(saves()).toEqual([{ showInNearby: true, approxGeohash: 'ezs42' }]));
  await waitFor(() => expect(toggle('Show me in Nearby')).toBeChecked());
});
