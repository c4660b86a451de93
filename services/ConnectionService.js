import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectionStore } from '../stores/connectionStore';
import { api } from './ApiService';

const PROBE_INTERVAL_MS = 3000;

// NetInfo would otherwise ask a third party whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Any call updates the connection store, whatever its outcome.
const probe = () => api.get('/health').catch(() => {});

/** Calls `listener` each time the server comes back within reach. */
export const onBackOnline = (listener) =>
  useConnectionStore.subscribe((state, before) => state.online && !before.online && listener());

export function watchConnection() {
  const timer = setInterval(() => useConnectionStore.getState().online || probe(), PROBE_INTERVAL_MS);
  const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const stopFollowing = useConnectionStore.subscribe(({ online }) => onlineManager.setOnline(online));
  const stopListening = NetInfo.addEventListener(probe);
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopFollowing();
    stopListening();
  };
}
