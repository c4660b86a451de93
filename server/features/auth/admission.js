import { gateOf } from '../../../rules/gate.js';
import { forbidden, unauthorized } from '../../platform/errors.js';
import { endServedSuspensions } from '../moderation/sanctions.js';
import { findViewer } from './sessions.js';

const CLOSED_GATES = {
  setup: () => forbidden('Finish your profile first.', 'setup_required'),
  paywall: () => forbidden('This needs a membership.', 'membership_required'),
  suspended: () => forbidden('Your account is suspended.', 'suspended'),
};

export function tokenOf({ headers }) {
  // A browser cannot set headers on a WebSocket, so it sends the token as the subprotocol.
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? headers['sec-websocket-protocol'];
}

export function requireOpenGate(viewer) {
  if (viewer.gate !== 'open') throw CLOSED_GATES[viewer.gate]();
}

/** The viewer behind a token, if they have the access asked for: `account`, `member` or `moderator`. */
export async function admit(context, token, access) {
  const viewer = token && (await findViewer(context, token));
  if (!viewer) throw unauthorized();
  // A suspension ends by the clock, so the member does not wait for the sweep.
  if (viewer.status === 'suspended' && (await endServedSuspensions(context, viewer.id)))
    return admit(context, token, access);
  viewer.gate = gateOf(viewer, context.clock.now());
  if (access !== 'account') requireOpenGate(viewer);
  if (access === 'moderator' && viewer.role !== 'moderator') throw forbidden('This is for moderators.');
  return viewer;
}
