import { renderHook } from '@testing-library/react-native';
import ScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';

import { useCaptureBlock } from '../chat/useCaptureBlock';
import { useSwitcherCover } from '../useSwitcherCover';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
}));

test('the app switcher is covered from the start, and stays so after a view-once closes', () => {
  renderHook(useSwitcherCover);
  const viewOnce = renderHook(() => useCaptureBlock());
  viewOnce.unmount();

  expect({
    blurs: ScreenCapture.enableAppSwitcherProtection.mock.calls,
    releases: ScreenCapture.allowScreenCapture.mock.calls.length,
  }).toEqual(Platform.select({ ios: { blurs: [[1]], releases: 1 }, android: { blurs: [], releases: 0 } }));
});
