import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';
import { createStore } from 'zustand/vanilla';

import { createChatEngine } from '../../services/chat/engine/index.js';
import { createReconnectingSocket } from '../../services/reconnectingSocket.js';

const storeOf = (state) => createStore(() => state);

/** The app's own chat engine and socket, on a network that a test can cut. Small pages make it page often. */
export function startChatDevice(server, member, conversationIds) {
  const stores = {
    outbox: storeOf({ pending: [] }),
    history: storeOf({ threads: {} }),
    passing: storeOf({ typing: [], progress: {}, wishedReactions: {} }),
  };
  const address = `${server.url.replace('http', 'ws')}/socket`;
  const socket = createReconnectingSocket(
    () => new WebSocket(address, { headers: { authorization: `Bearer ${member.token}` } }),
  );
  let stopSocket = null;
  let stopEngine;

  async function call(verb, path, body) {
    const answer = stopSocket && (await member.try[verb](path, body).catch(() => null));
    // A cut connection also loses the answers that were on their way.
    if (!answer || !stopSocket) throw Object.assign(new Error('Offline'), { status: 0 });
    if (answer.status >= 400) throw Object.assign(new Error(answer.body.message), { status: answer.status });
    return answer.body;
  }

  const api = {
    get: (path, query = {}) => {
      const given = Object.entries(query).filter(([, value]) => value !== undefined);
      return call('get', `${path}?${new URLSearchParams(given)}`);
    },
    put: (path, body) => call('put', path, body),
    delete: (path) => call('delete', path),
  };

  function launch() {
    const engine = createChatEngine({ socket, api, stores, memberId: () => member.id, newId: randomUUID, pageSize: 3 });
    const stops = [engine.start(), ...conversationIds.map(engine.watch)];
    stopEngine = () => stops.forEach((stop) => stop());
    device.engine = engine;
    device.connect();
  }

  const device = {
    member,
    conversationIds,
    thread: (id) => stores.history.getState().threads[id],
    unsent: () => stores.outbox.getState().pending,

    connect() {
      stopSocket ??= socket.start();
      socket.wake();
    },

    disconnect() {
      stopSocket?.();
      stopSocket = null;
    },

    stop() {
      stopEngine();
      device.disconnect();
    },

    /** Only the stores outlive it, as when the app is killed and opened again. */
    restart() {
      device.stop();
      launch();
    },
  };
  launch();
  return device;
}
