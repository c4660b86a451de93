import { SOCKET_CLOSE } from '../../../rules/chat.js';
import { openUntil } from '../../../rules/gate.js';
import { admit } from '../auth/admission.js';
import { deliver, dismiss } from './connections.js';

const CLOSE_BY_STATUS = { 401: SOCKET_CLOSE.signedOut, 403: SOCKET_CLOSE.gateClosed };

/** Makes a socket face the gate again. Until `connection.check` settles, nothing is delivered to it or taken from it. */
export function readmit(context, connection) {
  connection.held ??= [];
  const check = admit(context, connection.token, 'member').then(
    (viewer) => {
      if (connection.check !== check) return;
      const { held } = connection;
      const now = context.clock.now().getTime();
      Object.assign(connection, { viewer, openUntil: openUntil(viewer), checkedAt: now, held: null, check: null });
      for (const frame of held) deliver(connection, frame, now);
    },
    (error) => {
      dismiss(connection, CLOSE_BY_STATUS[error.status] ?? SOCKET_CLOSE.catchUp);
      connection.check = null;
    },
  );
  connection.check = check;
}
