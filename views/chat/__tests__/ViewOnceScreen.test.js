import { act, screen, waitFor } from '@testing-library/react-native';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { AppState } from 'react-native';

import { renderScreen } from '../../../jest/render';
import { deviceFiles } from '../../../services/media/deviceFiles';
import { queryClient } from '../../../services/QueryService';
import { ViewOnceScreen } from '../ViewOnceScreen';

const mockClose = jest.fn();
jest.mock('../../../hooks/useGoBack', () => ({ useGoBack: () => mockClose }));
jest.mock('../../../services/media/deviceFiles', () => ({ deviceFiles: { download: jest.fn() } }));
jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));

const release = jest.fn();
const PHOTO = { ok: true };

function open(response) {
  global.fetch = jest.fn(async () => response);
  return renderScreen(ViewOnceScreen, { messageId: 'message', kind: 'photo' });
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  deviceFiles.download.mockResolvedValue({ uri: 'file:///once.jpeg', release });
  queryClient.setQueryData(['me'], { id: 'me', profile: { username: 'ann' } });
});

test("it blocks capture, bears the viewer's name, caches nothing and erases the file on closing", async () => {
  const { unmount } = open(PHOTO);
  expect((await screen.findByLabelText('View-once photo')).props.cachePolicy).toBe('none');
  expect(screen.getAllByText(/@ann/, { includeHiddenElements: true }).length).toBeGreaterThan(5);
  expect(usePreventScreenCapture).toHaveBeenCalled();
  expect(fetch).toHaveBeenCalledTimes(1);

  unmount();
  await waitFor(() => expect(release).toHaveBeenCalled());
});

test('it goes blank and closes as soon as the app switcher opens', async () => {
  open(PHOTO);
  await screen.findByLabelText('View-once photo');
  AppState.currentState = 'inactive';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')));

  expect(screen.queryByLabelText('View-once photo')).toBeNull();
  expect(mockClose).toHaveBeenCalledTimes(1);
});

test('a view that another device has used closes with the reason', async () => {
  open({ ok: false, status: 410, text: async () => JSON.stringify({ code: 'gone', message: 'Already opened.' }) });
  expect(await screen.findByText('Already opened.')).toBeOnTheScreen();
  expect(mockClose).toHaveBeenCalledTimes(1);
});
