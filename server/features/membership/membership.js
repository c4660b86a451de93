import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';
import { tz } from '@date-fns/tz';

import { GRACE_MS } from '../../../rules/membership.js';
import { sql } from '../../platform/database/index.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';

const PERIODS = { weekly: addWeeks, yearly: addYears };

/** Adds one period of a plan to whatever is left. Lifetime is never downgraded. */
export function extendMembership(context, memberId, plan, providerRef) {
  return context.transaction(async ({ db, clock, live }) => {
    const held = await db.row(sql`select plan, period_end from members where id = ${memberId} for no key update`);
    if (held.plan === 'lifetime') return;
    const end = PERIODS[plan]?.(max([held.periodEnd ?? 0, clock.now()]), 1, { in: tz('UTC') });
    await db.rows(sql`
      update members set plan = ${plan}, period_end = ${end ? new Date(end) : null}, provider_ref = ${providerRef}
      where id = ${memberId}`);
    live.accessChanged(memberId);
  });
}

function requireSimulatedBilling({ config }) {
  if (config.billing === 'off') throw forbidden('Memberships are not sold in the app.', 'billing_off');
}

/** Acts out a renewal that did not come, by ending the period now or a whole grace ago. */
export async function simulateLapse(context, viewer, { state }) {
  requireSimulatedBilling(context);
  const end = new Date(context.clock.now() - (state === 'expired' ? GRACE_MS : 0));
  await context.db.rows(sql`update members set period_end = ${end} where id = ${viewer.id} and period_end > ${end}`);
  context.live.accessChanged(viewer.id);
}

export function redeemReceipt(context, viewer, { plan, receipt }) {
  requireSimulatedBilling(context);
  if (!receipt.startsWith('sim_')) throw invalid({ receipt: 'This receipt was not accepted.' });

  return context.transaction(async (context) => {
    const { db, clock } = context;
    const fresh = await db.row(sql`
      insert into receipts (receipt, member_id, created_at) values (${receipt}, ${viewer.id}, ${clock.now()})
      on conflict do nothing returning receipt`);
    if (fresh) return extendMembership(context, viewer.id, plan, receipt);
    const own = await db.row(sql`select receipt from receipts where receipt = ${receipt} and member_id = ${viewer.id}`);
    if (!own) throw conflict('receipt_used', 'This receipt belongs to another account.');
  });
}
