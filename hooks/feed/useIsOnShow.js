import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const inForeground = () => focusManager.isFocused();

/** The app is in the foreground and this screen is the one on show. */
export function useIsOnShow() {
  const foreground = useSyncExternalStore(focusManager.subscribe, inForeground);
  return useIsFocused() && foreground;
}
