import EventEmitter from 'eventemitter3';

import { useSessionStore } from '../stores/sessionStore';
import { openSocket } from './openSocket';
import { refresh } from './QueryService';
import { serverAddress } from './serverAddress';

const events = new EventEmitter();
let current = null;

/** The session's one socket. Beside the server's events it emits `open` and `close`. */
export const SocketService = {
  /** Returns the function that stops listening. */
  on(event, listener) {
    events.on(event, listener);
    return () => events.off(event, listener);
  },

  /** Says whether the frame left. */
  send(event, data) {
    if (current?.readyState !== WebSocket.OPEN) return false;
    current.send(JSON.stringify({ event, data }));
    return true;
  },

  start() {
    let timer;
    let failures = 0;
    function connect() {
      current = openSocket(`${serverAddress.replace(/^http/, 'ws')}/socket`, useSessionStore.getState().token);
      current.onopen = () => {
        failures = 0;
        events.emit('open');
      };
      current.onmessage = ({ data }) => {
        const frame = JSON.parse(data);
        events.emit(frame.event, frame.data);
      };
      current.onclose = () => {
        events.emit('close');
        refresh('me');
        timer = setTimeout(connect, Math.min(500 * 2 ** failures++, 15_000) * (0.5 + Math.random() / 2));
      };
    }
    connect();
    return () => {
      clearTimeout(timer);
      current.onclose = null;
      current.close();
    };
  },
};
