import { useIsFocused } from '@react-navigation/native';

import { useForeground } from './useForeground';

/** The app is in the foreground and this screen is the one on show. */
export function useIsOnShow() {
  const foreground = useForeground();
  return useIsFocused() && foreground;
}
