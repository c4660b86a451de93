import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { clientId } from './fields.js';

export const MEMBERSHIP_PLANS = ['weekly', 'yearly', 'lifetime'];
export const GRACE_MS = milliseconds({ days: 3 });

export const purchaseBody = z.strictObject({ plan: z.enum(MEMBERSHIP_PLANS), receipt: clientId });

/** The time, in milliseconds, at which a membership stops letting its owner in. */
export function paidUntil({ plan, periodEnd }) {
  if (plan === 'lifetime') return Infinity;
  return plan ? new Date(periodEnd).getTime() + GRACE_MS : 0;
}

export function membershipState(membership, now) {
  if (!membership.plan) return 'none';
  if (now >= paidUntil(membership)) return 'expired';
  return membership.periodEnd && now >= new Date(membership.periodEnd) ? 'grace' : 'active';
}

export const simulatedLapseBody = z.strictObject({ state: z.enum(['grace', 'expired']) });
