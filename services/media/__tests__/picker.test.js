import { launchImageLibraryAsync } from 'expo-image-picker';

import { MEDIA_REFUSALS } from '../../../rules/media';
import { useOverlayStore } from '../../../stores/overlayStore';
import { pickMedia } from '../picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const clip = (duration) => ({ uri: `file:///${duration}.mov`, type: 'video', width: 9, height: 16, duration });
const toast = () => useOverlayStore.getState().toast?.message;

beforeEach(() => useOverlayStore.setState({ toast: null }));

test('a phone’s milliseconds become seconds, and only the clip over a minute is left out', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [clip(60_100), clip(61_000)] });
  expect(await pickMedia({ kinds: ['video'], limit: 2 })).toMatchObject([{ kind: 'video', durationSec: 60.1 }]);
  expect(toast()).toBe(MEDIA_REFUSALS.length);
});

test('a picker that ignores the limit is cut to it, with a word', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [clip(1000), clip(2000), clip(3000)] });
  expect(await pickMedia({ kinds: ['video'], limit: 2 })).toHaveLength(2);
  expect(toast()).toMatch('only the first 2');
});

test('a file of unknown type, which Android does not copy, is turned down', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'content://documents/original', type: null }] });
  expect(await pickMedia()).toEqual([]);
  expect(toast()).toBe(MEDIA_REFUSALS.type);
});

test('cancelling gives nothing and says nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickMedia()).toEqual([]);
  expect(toast()).toBeUndefined();
});
