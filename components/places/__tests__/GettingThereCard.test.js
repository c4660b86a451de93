import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { renderScreen } from '../../../jest/render';
import { GettingThereCard } from '../GettingThereCard';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const place = { name: 'Lindensee Lawn', lat: 52.49, lng: 13.23, confirmed: true };

async function showCard({ hasMapKey = false } = {}) {
  Constants.expoConfig.extra = { hasMapKey };
  renderScreen(() => <GettingThereCard place={place} />);
  await screen.findByText('Directions');
  return screen.UNSAFE_queryByType('MapView');
}

test('without a key there is no map, only the name of the place', async () => {
  expect(await showCard()).toBeNull();
  expect(screen.getByText(place.name)).toBeTruthy();
});

test('with a key the name covers the map until its tiles have loaded', async () => {
  const map = await showCard({ hasMapKey: true });
  expect(map.props).toMatchObject({ provider: 'google', initialRegion: { latitude: 52.49, longitude: 13.23 } });
  expect(screen.getByText(place.name)).toBeTruthy();
  fireEvent(map, 'mapLoaded');
  expect(screen.queryByText(place.name)).toBeNull();
});

test('Directions hands the map app the point and no name, and says so if there is no such app', async () => {
  Linking.openURL.mockRejectedValue(new Error('No app can open this'));
  await showCard();
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  expect(Linking.openURL).toHaveBeenCalledWith(
    { ios: 'maps://?daddr=52.49,13.23', android: 'geo:52.49,13.23?q=52.49,13.23' }[Platform.OS],
  );
  await screen.findByText(/map app/i);
});
