import { Sender } from 'ws';

import { SOCKET_CLOSE } from '../../../rules/chat.js';
import { perServer } from '../../platform/live.js';

// A reader this far behind is dropped; it catches up from the database when it reconnects.
const MOST_BUFFERED_BYTES = 1024 * 1024;
export const MOST_SOCKETS_EACH = 20;
const WHOLE_TEXT = { fin: true, opcode: 1, mask: false };

/** A frame as it goes on the wire. `socket.send` would make it anew for each reader, and write it in two parts. */
export const encode = (json) => Buffer.concat(Sender.frame(Buffer.from(json), WHOLE_TEXT));

/** Closes a socket for good: unlike one that its client closed, nothing that it had sent is handled any more. */
export function dismiss(connection, code) {
  connection.dismissed = true;
  connection.socket.resume();
  connection.socket.close(code);
}

/** A membership runs out with no event to say so, so each use of a socket looks at the time. */
export function isStillAdmitted(connection, now) {
  if (!connection.dismissed && now >= connection.openUntil) dismiss(connection, SOCKET_CLOSE.gateClosed);
  return !connection.dismissed;
}

/** Writing past `ws` keeps the order, as it holds nothing back while compression is off. */
export function deliver(connection, encoded, now) {
  const { socket, stream, held } = connection;
  if (held) held.push(encoded);
  else if (stream.writableLength > MOST_BUFFERED_BYTES) socket.terminate();
  else if (isStillAdmitted(connection, now) && socket.readyState === socket.OPEN) stream.write(encoded);
}

/** The sockets that this process holds, by member. */
export const connectionsOf = perServer(({ clock }) => {
  const byMember = new Map();
  const of = (memberId) => byMember.get(memberId) ?? [];
  const all = () => [...byMember.values()].flat();

  return {
    of,
    all,
    memberIds: () => [...byMember.keys()],

    add(connection) {
      const { id } = connection.viewer;
      byMember.set(id, [...of(id), connection]);
      // The oldest gives way, as it is the likeliest to be dead.
      of(id)
        .at(-1 - MOST_SOCKETS_EACH)
        ?.socket.terminate();
      connection.socket.once('close', () => {
        const others = of(id).filter((other) => other !== connection);
        if (others.length > 0) byMember.set(id, others);
        else byMember.delete(id);
      });
    },

    /** To `memberIds`, or else to everyone but `exceptIds`. */
    fanOut({ memberIds, exceptIds, frame }) {
      const now = clock.now().getTime();
      const except = exceptIds && new Set(exceptIds);
      let encoded;
      for (const memberId of memberIds ?? byMember.keys()) {
        if (except?.has(memberId)) continue;
        for (const connection of of(memberId)) deliver(connection, (encoded ??= encode(frame)), now);
      }
    },

    /** For when events may have been lost: clients reconnect and read what they missed from the database. */
    askToCatchUp: () => all().forEach((connection) => dismiss(connection, SOCKET_CLOSE.catchUp)),
  };
});
