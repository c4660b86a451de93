import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { AppState } from 'react-native';

import { moveApp } from '../../../jest/device';
import { renderScreen } from '../../../jest/render';
import { queryClient } from '../../../services/QueryService';
import { ViewOnceScreen } from '../ViewOnceScreen';

const mockClose = jest.fn();
jest.mock('../../../hooks/useGoBack', () => ({ useGoBack: () => mockClose }));
jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));

const download = jest.spyOn(File, 'downloadFileAsync');
const open = () => renderScreen(ViewOnceScreen, { messageId: 'message', kind: 'photo' });

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  queryClient.setQueryData(['me'], { id: 'me', profile: { username: 'ann' } });
});

test("it blocks capture, bears the viewer's name, caches nothing and erases the file on closing", async () => {
  const { unmount } = open();
  const { cachePolicy, source } = (await screen.findByLabelText('View-once photo')).props;
  expect([cachePolicy, new File(source.uri).exists]).toEqual(['none', true]);
  expect(screen.getAllByText(/@ann/, { includeHiddenElements: true }).length).toBeGreaterThan(5);
  expect(usePreventScreenCapture).toHaveBeenCalled();
  expect(download).toHaveBeenCalledTimes(1);

  unmount();
  await waitFor(() => expect(new File(source.uri).exists).toBe(false));
});

test('it goes blank and closes as soon as the app switcher opens', async () => {
  open();
  await screen.findByLabelText('View-once photo');
  await moveApp('inactive');

  expect(screen.queryByLabelText('View-once photo')).toBeNull();
  expect(mockClose).toHaveBeenCalledTimes(1);
});

test('a view that another device has used closes with the reason', async () => {
  download.mockRejectedValueOnce(new Error('Unable to download a file: response has status: 410'));
  open();
  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(mockClose).toHaveBeenCalledTimes(1);
});
