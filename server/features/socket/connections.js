// A reader this far behind is dropped; it catches up from the database when it reconnects.
const MOST_BUFFERED_BYTES = 1024 * 1024;

export const CLOSE = { signedOut: 4401, gateClosed: 4403, catchUp: 4409 };

/** The sockets that this process holds, by member. */
export function createConnections(clock) {
  const byMember = new Map();

  function deliver(connection, frame, now) {
    const { socket } = connection;
    if (connection.held) connection.held.push(frame);
    else if (now >= connection.openUntil) socket.close(CLOSE.gateClosed);
    else if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
    else socket.send(frame);
  }

  const of = (memberId) => byMember.get(memberId) ?? [];
  return {
    of,
    all: () => [...byMember.values()].flat(),
    deliver: (connection, frame) => deliver(connection, frame, clock.now()),

    add(connection) {
      const { id } = connection.viewer;
      byMember.set(id, [...of(id), connection]);
      connection.socket.once('close', () => {
        const others = of(id).filter((other) => other !== connection);
        if (others.length > 0) byMember.set(id, others);
        else byMember.delete(id);
      });
    },

    /** To `memberIds`, or else to everyone but `exceptIds`. */
    fanOut({ memberIds, exceptIds, frame }) {
      const now = clock.now();
      const except = exceptIds && new Set(exceptIds);
      for (const memberId of memberIds ?? byMember.keys()) {
        if (except?.has(memberId)) continue;
        for (const connection of of(memberId)) deliver(connection, frame, now);
      }
    },
  };
}
