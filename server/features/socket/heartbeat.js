import { connectionsOf, isStillAdmitted } from './connections.js';

export const HEARTBEAT_MS = 30_000;

/** Drops the sockets that have been silent since the last beat, and pings the rest. */
export function beat(context) {
  const now = context.clock.now().getTime();
  for (const connection of connectionsOf(context).all()) {
    if (connection.silent) connection.socket.terminate();
    else if (isStillAdmitted(connection, now)) connection.socket.ping();
    connection.silent = true;
  }
}
