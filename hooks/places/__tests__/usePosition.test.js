import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';

import { Button } from '../../../components/Button';
import { renderScreen } from '../../../jest/render';
import { usePosition } from '../usePosition';

jest.mock('expo-location');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

function Locator() {
  const { position, status, enable } = usePosition();
  return <Button label={position ? `${position.lat}, ${position.lng}` : status} onPress={enable} />;
}

async function tap(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function enableWith(permission) {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  renderScreen(Locator);
  await tap('off');
}

test('the system is asked only after our explanation, and for a rough position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 52.5, longitude: 13.4 } });
  await enableWith({ granted: false, canAskAgain: true });
  await screen.findByText('Use your rough location?');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('Continue');
  await screen.findByRole('button', { name: '52.5, 13.4' });
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.Low);
});

test('when the system will not ask again, it leads to Settings', async () => {
  await enableWith({ granted: false, canAskAgain: false });
  await tap('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('with location switched off for the whole phone, it says so', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await enableWith({ granted: true });
  await screen.findByText(/Your location is not available/);
});
