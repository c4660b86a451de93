import { sql } from '../../platform/database/index.js';
import { renameGroup } from '../chat/groups.js';
import { callOff } from './hosting.js';
import { stepDown } from './hosts.js';
import { changePlan, membersWith, release, seatOf } from './roster.js';
import { eitherHides } from './visibility.js';

// What blocks, hide rules, suspension and deletion do to plans that are still to come.

/** Locks all the plans at once, in one order, and then runs `work(context, plan)` on those where `concerns` holds. */
async function changeComingPlans(context, memberIds, concerns, work) {
  const { db, clock } = context;
  const lockedIds = await db.column(sql`
    select id from plans
    where cancelled_at is null and ends_at > ${clock.now()} and id in (
      select plan_id from plan_members
      where member_id = any (${memberIds}::uuid[]) and (status <> 'none' or invitation is not null))
    order by id for no key update`);
  if (lockedIds.length === 0) return;
  // Asked afterwards, so that it sees a join that held one of the locks.
  const planIds = await db.column(sql`select id from plans plan where id = any (${lockedIds}::uuid[]) and ${concerns}`);
  for (const planId of planIds) await changePlan(context, planId, work);
}

/** The one who is not a host leaves. Between two hosts the lead stays, or failing that the one who blocked. */
export function partBlocked(context, { blockerId, blockedId }) {
  const pair = [blockerId, blockedId];
  const isHostAndOther = sql`(
    select count(*) = 2 and bool_or(status = 'host') from plan_members
    where plan_id = plan.id and member_id = any (${pair}::uuid[]))`;
  return changeComingPlans(context, pair, isHostAndOther, async (context, plan) => {
    const blockerHosts = (await seatOf(context, plan, blockerId)).status === 'host';
    await release(context, plan, [blockerHosts && plan.hostId !== blockedId ? blockedId : blockerId]);
  });
}

const hiddenAskers = (planId) => sql`
  select seat.member_id from plan_members seat join members guest on guest.id = seat.member_id
  join plan_members hosting on hosting.plan_id = seat.plan_id and hosting.status = 'host'
  join members host on host.id = hosting.member_id
  where seat.plan_id = ${planId} and seat.status in ('requested', 'waiting') and ${eitherHides('host', 'guest')}`;

/** A confirmed seat outlasts a new hide rule. A request or a turn in the queue does not. */
export const dropHiddenAskers = (context, { memberId }) =>
  changeComingPlans(context, [memberId], sql`exists (${hiddenAskers(sql`plan.id`)})`, async (context, plan) =>
    release(context, plan, await context.db.column(hiddenAskers(plan.id))),
  );

/** A suspended or deleted member loses their seats. What they host passes to a co-host, or is cancelled. */
export async function withdrawMember(context, { memberId }) {
  // The other side of `holdMember`.
  await context.db.rows(sql`select from members where id = ${memberId} for no key update`);
  await changeComingPlans(context, [memberId], sql`true`, async (context, plan) => {
    const hostIds = await membersWith(context, plan, ['host']);
    if (!hostIds.includes(memberId)) return release(context, plan, [memberId]);
    return hostIds.length > 1 ? stepDown(context, plan, memberId) : callOff(context, plan, { byId: memberId });
  });
}

/** The plans go with their lead host's row. What guests wrote stays theirs, in a chat named after the place. */
export async function untitleGroupsOf(context, { memberId }) {
  const plans = await context.db.rows(sql`
    select plans.id, places.name from plans join places on places.id = place_id where host_id = ${memberId}`);
  for (const { id, name } of plans) await renameGroup(context, id, name);
}
