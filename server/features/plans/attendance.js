import { isOver, mustAsk } from '../../../rules/plans.js';
import { sql } from '../../platform/database/index.js';
import { conflict, forbidden, found, notFound } from '../../platform/errors.js';
import { hidesFrom, joinViewer } from '../members/visibility.js';
import { retract } from '../notifications/notify.js';
import { stepDown } from './hosts.js';
import { tell } from './notices.js';
import {
  changeAsHost,
  changeAsViewer,
  changePlan,
  fillSeats,
  findPlan,
  membersWith,
  refreshPlansOf,
  release,
  seatOf,
  TAKING_PART,
} from './roster.js';
import { fromHosts } from './visibility.js';

const retractRequest = (context, plan, actorId) =>
  retract(context, { kind: 'plan_request', subjectId: plan.id, actorId });

async function requireShownToHosts({ db }, viewer, plan) {
  const { hides } = await db.row(sql`
    select exists (select ${fromHosts} and ${hidesFrom('viewer', 'host')}) as hides
    from plans plan ${joinViewer(viewer.id)} where plan.id = ${plan.id}`);
  if (!hides) return;
  throw forbidden(
    'Your profile is hidden from a host of this plan. Change that in Settings to join.',
    'hidden_from_them',
  );
}

/** Takes a seat, or asks for one. Only with `mayWait` does a full plan put the member in its queue. */
export const joinPlan = (context, viewer, planId, { note = '', unlisted = false }, { mayWait }) =>
  changeAsViewer(context, viewer, planId, async (context, plan) => {
    const isFull = plan.capacity !== null && plan.attendeeCount >= plan.capacity;
    const refuseAsFull = () => conflict('plan_full', 'This plan is full. You can join its waitlist.');
    if (plan.myStatus === 'waiting' && !mayWait) throw refuseAsFull();
    if (TAKING_PART.includes(plan.myStatus)) return;
    if (plan.myStatus !== 'none') throw forbidden('The hosts cannot offer you a seat at this plan.');
    await requireShownToHosts(context, viewer, plan);
    if (isFull && !mayWait) throw refuseAsFull();

    const status = mustAsk(plan) ? 'requested' : 'waiting';
    await context.db.rows(sql`
      insert into plan_members as seat (plan_id, member_id, status, note, unlisted)
      values (${planId}, ${viewer.id}, ${status}, ${note}, ${unlisted})
      on conflict (plan_id, member_id) do update set
        status = excluded.status, note = excluded.note, unlisted = excluded.unlisted, turn = excluded.turn,
        invitation = nullif(seat.invitation, 'guest')`);
    const seatedIds = await fillSeats(context, plan, viewer.id);
    refreshPlansOf(context, [viewer.id]);

    const hostIds = await membersWith(context, plan, ['host']);
    if (status === 'requested') await tell(context, plan, 'plan_request', hostIds, viewer.id);
    if (seatedIds.includes(viewer.id)) await tell(context, plan, 'plan_joined', hostIds, viewer.id);
  });

/** Gives up a seat, a request, a turn in the queue or an invitation. It works even if the plan no longer shows. */
export const leavePlan = (context, viewer, planId) =>
  changePlan(context, planId, async (context, plan) => {
    const seat = await seatOf(context, plan, viewer.id);
    if (!seat.memberId) {
      if (viewer.gate !== 'open') throw notFound();
      return findPlan(context, viewer, planId);
    }
    if (seat.status === 'host') {
      const othersHost = (await membersWith(context, plan, ['host'])).length > 1;
      if (othersHost) return stepDown(context, plan, viewer.id);
      const advice = isOver(plan, context.clock.now()) ? '' : ' Cancel it, or add a co-host first.';
      throw conflict('only_host', `You are the only host of this plan.${advice}`);
    }
    await release(context, plan, [viewer.id]);
    await retractRequest(context, plan, viewer.id);
    await retract(context, { kind: 'plan_joined', subjectId: planId, actorId: viewer.id });
  });

export async function setUnlisted({ db }, viewer, planId, { unlisted }) {
  found(
    await db.row(sql`
      update plan_members set unlisted = ${unlisted}
      where plan_id = ${planId} and member_id = ${viewer.id} and status in ('requested', 'waiting', 'going')
      returning member_id`),
  );
}

/** An approved member keeps the turn at which they asked. */
export const approveRequest = (context, viewer, planId, memberId) =>
  changeAsHost(context, viewer, planId, async (context, plan) => {
    const { status } = await seatOf(context, plan, memberId);
    if (status === 'going' || status === 'waiting') return;
    if (status !== 'requested') throw notFound();
    await context.db.rows(sql`
      update plan_members set status = 'waiting' where plan_id = ${planId} and member_id = ${memberId}`);
    const seatedIds = await fillSeats(context, plan, memberId);
    await tell(context, plan, seatedIds.includes(memberId) ? 'plan_approved' : 'plan_waitlisted', [memberId]);
    await retractRequest(context, plan, memberId);
    refreshPlansOf(context, [memberId]);
  });

/** A declined member cannot ask again, but a host can still invite them. */
export const declineRequest = (context, viewer, planId, memberId) =>
  changeAsHost(context, viewer, planId, async (context, plan) => {
    const { status } = await seatOf(context, plan, memberId);
    if (status === 'declined') return;
    if (status !== 'requested') throw notFound();
    await release(context, plan, [memberId], 'declined');
    await tell(context, plan, 'plan_declined', [memberId]);
    await retractRequest(context, plan, memberId);
  });

export const removeAttendee = (context, viewer, planId, memberId) =>
  changeAsHost(context, viewer, planId, async (context, plan) => {
    const { status } = await seatOf(context, plan, memberId);
    if (status === 'removed') return;
    if (status !== 'going' && status !== 'waiting') throw notFound();
    await release(context, plan, [memberId], 'removed');
    await tell(context, plan, 'plan_removed', [memberId]);
  });
