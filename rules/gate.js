import { paidUntil } from './membership.js';

export const GATES = ['setup', 'paywall', 'suspended', 'open'];

/** The time, in milliseconds, at which the paywall closes on an account. */
export const openUntil = (account) => (account.role === 'moderator' ? Infinity : paidUntil(account));

/** Where an account stands: the app routes by this, and the server refuses by it. */
export function gateOf(account, now) {
  if (account.status === 'suspended') return 'suspended';
  if (account.status !== 'active') return 'setup';
  return now < openUntil(account) ? 'open' : 'paywall';
}
