import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

function useBlur() {
  useEffect(() => {
    enableAppSwitcherProtectionAsync(FULL_BLUR);
  }, []);
}

// One flag stops both previews and screenshots. Under its own key it outlasts a view-once, which sets it too.
const useSecureWindow = () => usePreventScreenCapture('app-switcher');

/** Whoever flips through a member's open apps must not see the last screen. */
export const useSwitcherCover = Platform.select({ ios: useBlur, android: useSecureWindow });
