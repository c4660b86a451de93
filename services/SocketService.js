import { AppState } from 'react-native';

import { useSessionStore } from '../stores/sessionStore';
import { onBackOnline } from './ConnectionService';
import { openSocket } from './openSocket';
import { refresh } from './QueryService';
import { createReconnectingSocket } from './reconnectingSocket';
import { serverAddress } from './serverAddress';

const socket = createReconnectingSocket(() =>
  openSocket(`${serverAddress.replace(/^http/, 'ws')}/socket`, useSessionStore.getState().token),
);

/** The session's one socket. Beside the server's events it emits `open` and `close`. */
export const SocketService = {
  on: socket.on,
  send: socket.send,

  start() {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && socket.wake());
    const stops = [
      // A refused handshake hides its reason, so whatever the close code, the account says whether the member
      // was signed out, stopped at the gate or is just offline.
      socket.on('close', () => refresh('me')),
      onBackOnline(socket.wake),
      () => foreground.remove(),
      socket.start(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
