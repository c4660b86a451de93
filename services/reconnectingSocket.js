import EventEmitter from 'eventemitter3';

import { waitAfter } from '../utils/backOff.js';

const OPEN = 1;
const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;
const WAITS = { firstMs: 500, longestMs: 15_000 };

// Half of each wait is random, so that a restarted server is not met by everyone at once.
const scatteredWaitAfter = (failures) => waitAfter(failures, WAITS) * (0.5 + Math.random() / 2);

/**
 * A socket that keeps itself connected. `connect` returns a new WebSocket.
 * Beside the server's events it emits `open`, and `close` with `{code, wasOpen}`.
 */
export function createReconnectingSocket(connect) {
  const events = new EventEmitter();
  let current = null;
  let opened = false;
  let running = false;
  let failures = 0;
  let timer;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function send(event, data) {
    if (current?.readyState !== OPEN) return false;
    current.send(JSON.stringify({ event, data }));
    return true;
  }

  // A dead connection can take minutes to say so, hence no waiting for its close event.
  function abandon(code) {
    const wasOpen = opened;
    Object.assign(current, { onopen: null, onmessage: null, onclose: null }).close();
    current = null;
    opened = false;
    if (running) after(scatteredWaitAfter(failures++), dial);
    events.emit('close', { code, wasOpen });
  }

  function probe() {
    send('ping', {});
    after(ANSWER_MS, abandon);
  }

  function dial() {
    current = connect();
    after(ANSWER_MS, abandon);
    current.onerror = () => {};
    current.onclose = ({ code }) => abandon(code);
    current.onopen = () => {
      opened = true;
      probe();
      events.emit('open');
    };
    current.onmessage = ({ data }) => {
      failures = 0;
      after(QUIET_MS, probe);
      const frame = JSON.parse(data);
      events.emit(frame.event, frame.data);
    };
  }

  return {
    /** Returns the function that stops listening. */
    on(event, listener) {
      events.on(event, listener);
      return () => events.off(event, listener);
    },

    /** Says whether the frame left. */
    send,

    /** Skips the wait before the next attempt, or checks that an open connection is still alive. */
    wake() {
      if (opened) probe();
      else if (running && !current) dial();
    },

    start() {
      running = true;
      failures = 0;
      dial();
      return () => {
        running = false;
        clearTimeout(timer);
        if (current) abandon();
      };
    },
  };
}
