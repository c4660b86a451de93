import { once } from 'node:events';

import WebSocket from 'ws';

const PATIENCE_MS = 10_000;

/** A real socket that keeps every frame it receives. */
export async function connectSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  const frames = [];
  const taken = new WeakSet();
  socket.on('message', (text) => frames.push(JSON.parse(text)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  const open = new AbortController();
  closed.then(() => open.abort());
  await once(socket, 'open');

  /** The data of the earliest matching frame that has not been taken yet, waiting for it if need be. */
  async function next(event, matches = () => true) {
    const isNamed = (frame) => (event instanceof RegExp ? event.test(frame.event) : frame.event === event);
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
    const signal = AbortSignal.any([patience.signal, open.signal]);
    for (;;) {
      const frame = frames.find((frame) => isNamed(frame) && !taken.has(frame) && matches(frame.data));
      if (frame) {
        clearTimeout(timer);
        taken.add(frame);
        return frame.data;
      }
      await once(socket, 'message', { signal }).catch(() => {
        clearTimeout(timer);
        throw new Error(`No ${event} arrived. Received: ${JSON.stringify(frames.slice(-10))}`);
      });
    }
  }

  const send = (event, data) => socket.send(JSON.stringify({ event, data }));
  return {
    raw: socket,
    frames,
    closed,
    next,
    send,
    /** Resolves once everything that the server has already sent is in `frames`, so absence can be asserted. */
    async drain() {
      send('ping', {});
      await next('pong');
    },
    close: () => (socket.close(), closed),
  };
}
