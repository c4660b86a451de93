import { z } from 'zod';

import { ALLOWANCES } from '../../../rules/allowances.js';
import { SOCKET_CLOSE } from '../../../rules/chat.js';
import { fieldsOf, toRefusal } from '../../http/errors.js';
import { invalid, Refusal } from '../../platform/errors.js';
import { deliver, dismiss, encode, isStillAdmitted } from './connections.js';
import { readmit } from './gate.js';

// With this many frames waiting, the socket is not read until they are done.
const MOST_WAITING = 32;
// Facing the gate also notes that the session is in use and the member active.
const RECHECK_MS = 10 * 60_000;

const ping = { schema: z.unknown(), handle: (context, viewer, data, reply) => reply('pong', {}) };

function parse(bytes) {
  try {
    const { event, data } = JSON.parse(bytes);
    return typeof event === 'string' ? { event, data } : {};
  } catch {
    return {};
  }
}

/** How much of its allowance a socket has used, where 1 is all of it. */
function countFrame(connection, now) {
  const { uses, per } = ALLOWANCES.framesPerSocket;
  if (!(now < connection.countResetsAt)) Object.assign(connection, { count: 0, countResetsAt: now + per });
  return ++connection.count / uses;
}

/**
 * Gives the function that takes a socket's frames and has them handled one after another. A feature's `socketEvents`
 * maps an event to `{schema, handle(context, viewer, data, reply), refuse?(data, refusal, reply)}`.
 */
export function createFrameReader(context) {
  const handlers = new Map(context.features.flatMap((feature) => Object.entries(feature.socketEvents ?? {})));
  handlers.set('ping', ping);
  const now = () => context.clock.now().getTime();

  async function answer(connection, { bytes, overLimit }) {
    const reply = (event, data) => deliver(connection, encode(JSON.stringify({ event, data })), now());
    const { event, data } = parse(bytes);
    const handler = handlers.get(event);
    try {
      if (overLimit) throw new Refusal(429, 'rate_limited', 'That was a lot at once. Please wait a little.');
      if (!handler) throw invalid({ event: 'Send JSON of the form {event, data}, with a known event.' });
      const parsed = handler.schema.safeParse(data);
      if (parsed.error) throw invalid(fieldsOf(parsed.error.issues));
      await handler.handle(context, connection.viewer, parsed.data, reply);
    } catch (error) {
      const refusal = toRefusal(error, context.log);
      if (handler?.refuse) handler.refuse(data, refusal, reply);
      else reply('error', { event: handler ? event : null, code: refusal.code, message: refusal.message });
    }
  }

  async function work(connection) {
    const { waiting, socket } = connection;
    while (waiting.length > 0) {
      if (!connection.check && now() - connection.checkedAt > RECHECK_MS) readmit(context, connection);
      while (connection.check) await connection.check;
      if (isStillAdmitted(connection, now())) await answer(connection, waiting[0]);
      waiting.shift();
    }
    if (socket.isPaused) socket.resume();
  }

  return function take(connection, bytes) {
    if (connection.dismissed) return;
    const used = context.config.rateLimits ? countFrame(connection, now()) : 0;
    if (used > 2) return dismiss(connection, SOCKET_CLOSE.flooding);
    const length = connection.waiting.push({ bytes, overLimit: used > 1 });
    if (length === 1) work(connection);
    else if (length >= MOST_WAITING) connection.socket.pause();
  };
}
