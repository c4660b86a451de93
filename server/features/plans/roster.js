import { hasEnded } from '../../../rules/plans.js';
import { sql } from '../../platform/database/index.js';
import { conflict, forbidden, found } from '../../platform/errors.js';
import { setGroupMembers } from '../chat/groups.js';
import { joinViewer } from '../members/visibility.js';
import { tell } from './notices.js';
import { canSeePlan, joinMine } from './visibility.js';

// Whatever changes a plan or who is in it goes through `changePlan`, so changes to one plan happen one at a time.

export const CONFIRMED = ['going', 'host'];
export const TAKING_PART = ['requested', 'waiting', ...CONFIRMED];

export const planColumns = sql`
  plan.*, plan.cancelled_at is not null as cancelled, (select time_zone from places where id = plan.place_id)`;

export const membersWith = ({ db }, plan, statuses) =>
  db.column(sql`
    select member_id from plan_members where plan_id = ${plan.id} and status = any (${statuses}) order by turn`);

export const seatOf = async ({ db }, plan, memberId) =>
  (await db.row(sql`select * from plan_members where plan_id = ${plan.id} and member_id = ${memberId}`)) ?? {
    status: 'none',
  };

/** Tells members' devices to fetch their plans again. */
export const refreshPlansOf = ({ live }, memberIds) => live.send(memberIds, 'plans.update', {});

/** Takes members out of the plan, with any invitation that they held. */
export async function release(context, plan, memberIds, status = 'none') {
  await context.db.rows(sql`
    update plan_members set status = ${status}, invitation = null, note = '', warned_of_block = false
    where plan_id = ${plan.id} and member_id = any (${memberIds}::uuid[]) and status not in ('declined', 'removed')`);
  refreshPlansOf(context, memberIds);
}

/** Tells those who blocked an arrival, and arrivals who blocked someone there, unless that would let them track. */
async function warnOfBlocked(context, plan, arrivalIds) {
  const warnedIds = await context.db.column(sql`
    update plan_members mine set warned_of_block = true
    from members viewer
    where mine.plan_id = ${plan.id} and mine.status = 'going' and not mine.warned_of_block
      and viewer.id = mine.member_id and exists (
        select from blocks block
        join plan_members seat on seat.plan_id = mine.plan_id and seat.member_id = block.blocked_id
        join members guest on guest.id = block.blocked_id
        where block.blocker_id = viewer.id and seat.status = 'going'
          and array[viewer.id, guest.id] && ${arrivalIds}::uuid[]
          and viewer.account_type <> all (guest.hidden_from)
          and not exists (
            select from blocks where blocker_id = guest.id and blocked_id = viewer.id and created_at <= block.created_at))
    returning viewer.id`);
  await tell(context, plan, 'plan_blocked_going', warnedIds);
  refreshPlansOf(context, warnedIds);
}

/** Gives free seats to those who wait, in turn. `arrivingId` has only now joined the queue, and so is not "promoted". */
export async function fillSeats(context, plan, arrivingId) {
  const seatedIds = await context.db.column(sql`
    update plan_members set status = 'going'
    where plan_id = ${plan.id} and member_id in (
      select member_id from plan_members where plan_id = ${plan.id} and status = 'waiting' order by turn
      limit (
        select greatest(0, coalesce(capacity, 2147483647) - (
          select count(*) from plan_members where plan_id = plans.id and status = 'going'))
        from plans where id = ${plan.id}))
    returning member_id`);
  if (seatedIds.length === 0) return seatedIds;

  await tell(
    context,
    plan,
    'plan_promoted',
    seatedIds.filter((id) => id !== arrivingId),
  );
  await warnOfBlocked(context, plan, seatedIds);
  refreshPlansOf(context, seatedIds);
  return seatedIds;
}

/** Brings the seats, the count and the group chat into line. `within_capacity` guards the count. */
async function settle(context, planId) {
  const { db, clock } = context;
  const plan = await db.row(sql`select ${planColumns} from plans plan where id = ${planId}`);
  if (!plan.cancelled && !hasEnded(plan, clock.now())) await fillSeats(context, plan);

  const confirmed = await db.rows(sql`
    select member_id, status = 'host' as host from plan_members
    where plan_id = ${planId} and status in ('going', 'host')`);
  const hostIds = confirmed.filter(({ host }) => host).map(({ memberId }) => memberId);
  await db.rows(sql`update plans set attendee_count = ${confirmed.length - hostIds.length} where id = ${planId}`);
  await setGroupMembers(context, planId, plan.withheld ? [] : confirmed);
  refreshPlansOf(context, hostIds);
}

/** Runs `work(context, plan)` under the plan's lock. */
export function changePlan(context, planId, work) {
  return context.transaction(async (context) => {
    const plan = found(
      await context.db.row(sql`select ${planColumns} from plans plan where id = ${planId} for no key update`),
    );
    const result = await work(context, plan);
    await settle(context, planId);
    return result;
  });
}

/** Holds off the member's suspension or deletion until the commit, so that those find what is being added. */
export async function holdMember({ db }, memberId) {
  found(await db.row(sql`select id from members where id = ${memberId} and status = 'active' for share`));
}

/** The plan's row with the viewer's `myStatus` and `invitation`, or a 404 unless they may see it. */
export const findPlan = async ({ db }, viewer, planId) =>
  found(
    await db.row(sql`
      select ${planColumns}, coalesce(mine.status, 'none') as my_status, mine.invitation
      from plans plan ${joinViewer(viewer.id)} ${joinMine} where plan.id = ${planId} and ${canSeePlan}`),
  );

export function requireNotOver({ clock }, plan) {
  if (plan.cancelled) throw conflict('plan_cancelled', 'This plan was cancelled.');
  if (hasEnded(plan, clock.now())) throw conflict('plan_ended', 'This plan is over.');
}

export function requireHost(plan) {
  if (plan.myStatus !== 'host') throw forbidden('Only a host of this plan can do that.');
}

/** `changePlan` for a plan that the viewer can see and that is not over. */
export const changeAsViewer = (context, viewer, planId, work) =>
  context.transaction(async (context) => {
    await holdMember(context, viewer.id);
    return changePlan(context, planId, async (context) => {
      // Read after the lock is won, so that a block that came first is seen.
      const plan = await findPlan(context, viewer, planId);
      requireNotOver(context, plan);
      return work(context, plan);
    });
  });

export const changeAsHost = (context, viewer, planId, work) =>
  changeAsViewer(context, viewer, planId, (context, plan) => {
    requireHost(plan);
    return work(context, plan);
  });
