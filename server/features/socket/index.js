import websocket from '@fastify/websocket';

import { openUntil } from '../../../rules/gate.js';
import { admit, tokenOf } from '../auth/admission.js';
import { CLOSE, createConnections } from './connections.js';

function routes(app, context) {
  const connections = createConnections(context.clock);

  /** Nothing is delivered while the gate is being asked. */
  async function readmit(connection) {
    const check = (connection.check = Symbol());
    connection.held ??= [];
    try {
      const viewer = await admit(context, connection.token, 'member');
      if (connection.check !== check) return;
      const { held } = connection;
      Object.assign(connection, { viewer, openUntil: openUntil(viewer), held: null });
      for (const frame of held) connections.deliver(connection, frame);
    } catch (error) {
      connection.socket.close({ 401: CLOSE.signedOut, 403: CLOSE.gateClosed }[error.status] ?? CLOSE.catchUp);
    }
  }

  context.bus.on('frame', connections.fanOut);
  context.bus.on('access', ({ memberId }) => connections.of(memberId).forEach(readmit));
  context.bus.on('gap', () => connections.all().forEach(({ socket }) => socket.close(CLOSE.catchUp)));

  app.get('/socket', { websocket: true, schema: { summary: 'The live connection' } }, (socket, request) => {
    const connection = {
      socket,
      token: tokenOf(request),
      viewer: request.viewer,
      openUntil: openUntil(request.viewer),
    };
    connections.add(connection);
    socket.on('message', () => connections.deliver(connection, JSON.stringify({ event: 'pong', data: {} })));
  });
}

export const socket = { routes, plugins: (app) => app.register(websocket, { options: { maxPayload: 128 * 1024 } }) };
