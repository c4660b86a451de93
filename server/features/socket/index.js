import websocket from '@fastify/websocket';

import { tokenOf } from '../auth/admission.js';
import { connectionsOf } from './connections.js';
import { createFrameReader } from './frames.js';
import { readmit } from './gate.js';
import { beat, HEARTBEAT_MS } from './heartbeat.js';

const MOST_FRAME_BYTES = 128 * 1024;

function plugins(app) {
  // `ws` has already closed a socket that broke the protocol, with a code that says why.
  const errorHandler = (error, socket) => socket.close();
  return app.register(websocket, { errorHandler, options: { maxPayload: MOST_FRAME_BYTES } });
}

function routes(app, context) {
  const connections = connectionsOf(context);
  const take = createFrameReader(context);

  context.bus.on('frame', connections.fanOut);
  context.bus.on('gap', connections.askToCatchUp);
  context.bus.on('access', ({ memberId }) => {
    for (const connection of connections.of(memberId)) readmit(context, connection);
  });

  const heartbeat = setInterval(beat, HEARTBEAT_MS, context).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));

  app.get('/socket', { websocket: true, schema: { summary: 'The live connection' } }, (socket, request) => {
    const connection = { socket, stream: request.socket, token: tokenOf(request), viewer: request.viewer, waiting: [] };
    connections.add(connection);
    // A sign-out between the handshake's check and this line would have found no socket to close.
    readmit(context, connection);
    socket.on('pong', () => (connection.silent = false));
    socket.on('message', (bytes) => {
      connection.silent = false;
      take(connection, bytes);
    });
  });
}

export const socket = { plugins, routes };
