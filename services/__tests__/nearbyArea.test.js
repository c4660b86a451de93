import { AppState } from 'react-native';

import { answerWith } from '../../jest/render';
import { keepAreaFresh } from '../nearbyArea';
import { readPosition } from '../places/devicePosition';
import { storeAccount } from '../SessionService';

jest.mock('../places/devicePosition', () => ({ readPosition: jest.fn() }));

const LEON = { lat: 42.605, lng: -5.603 };
const BERLIN = { lat: 52.5163, lng: 13.3777 };
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function start(profile) {
  storeAccount({ id: 'robin', profile });
  readPosition.mockReset().mockResolvedValue(LEON);
  const listen = jest.spyOn(AppState, 'addEventListener');
  const calls = answerWith({ 'PATCH /me/profile': (body) => ({ id: 'robin', profile: { ...profile, ...body } }) });
  keepAreaFresh();
  await settle();
  async function comeToFront() {
    listen.mock.lastCall[1]('active');
    await settle();
  }
  return { comeToFront, sent: () => calls.map(({ body }) => body) };
}

test('the cell is sent on coming to the front, and only when it has changed', async () => {
  const { comeToFront, sent } = await start({ showInNearby: true, approxGeohash: 'ezs42' });
  expect(sent()).toEqual([]);
  readPosition.mockResolvedValue(BERLIN);
  await comeToFront();
  await comeToFront();
  expect(sent()).toEqual([{ approxGeohash: 'u33db' }]);
});

test('with Nearby off the position is not even read', async () => {
  const { comeToFront } = await start({ showInNearby: false, approxGeohash: null });
  await comeToFront();
  expect(readPosition).not.toHaveBeenCalled();
});

test('a fix that arrives after someone else has signed in is dropped', async () => {
  const { comeToFront, sent } = await start({ showInNearby: true, approxGeohash: 'ezs42' });
  readPosition.mockImplementation(async () => (storeAccount({ id: 'wren', profile: {} }), BERLIN));
  await comeToFront();
  expect(sent()).toEqual([]);
});
