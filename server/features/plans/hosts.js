import { PLAN_LIMITS } from '../../../rules/plans.js';
import { sql } from '../../platform/database/index.js';
import { conflict, forbidden, notFound } from '../../platform/errors.js';
import { blockBetween, canSee, hidesFrom, joinViewer } from '../members/visibility.js';
import { retract } from '../notifications/notify.js';
import { tell } from './notices.js';
import { changeAsHost, changeAsViewer, membersWith, refreshPlansOf, release, seatOf } from './roster.js';
import { eitherHides } from './visibility.js';

function requireLead(viewer, plan) {
  if (plan.hostId !== viewer.id) throw forbidden('Only the lead host can choose co-hosts.');
}

/**
 * A host sees everyone in the plan and everyone sees them, so a newcomer to the role must not undo anybody's block or
 * hide rule. The refusal does not say whose.
 */
async function requireFitToHost({ db }, plan, memberId) {
  const clash = await db.row(sql`
    select from plan_members seat join members guest on guest.id = seat.member_id ${joinViewer(memberId)}
    where seat.plan_id = ${plan.id} and seat.status in ('requested', 'waiting', 'going', 'host') and guest.id <> viewer.id
      and (${blockBetween('guest', 'viewer')} or ${eitherHides('guest', 'viewer')})
    limit 1`);
  if (clash) throw conflict('cannot_cohost', 'The privacy choices of those in this plan do not allow this co-host.');
}

async function requireRoomForHost({ db }, plan) {
  const { hosts } = await db.row(sql`
    select count(*) as hosts from plan_members where plan_id = ${plan.id} and (status = 'host' or invitation = 'cohost')`);
  if (hosts >= PLAN_LIMITS.hosts) throw conflict('too_many_hosts', `A plan can have ${PLAN_LIMITS.hosts} hosts.`);
}

/** `guest` is a friend whom the viewer may invite. It rests only on what the viewer already knows of them. */
export const isInvitable = sql`(${canSee('guest')} and not ${hidesFrom('viewer', 'guest')})`;

/** Invites a friend, or asks a friend or an attendee to co-host. It shows only to someone who may see the plan. */
export const invite = (context, viewer, planId, memberId, { role }) =>
  changeAsHost(context, viewer, planId, async (context, plan) => {
    const { db } = context;
    const asCohost = role === 'cohost';
    if (asCohost) requireLead(viewer, plan);
    const seat = await seatOf(context, plan, memberId);
    const friend = await db.row(sql`
      select guest.verified from friendships join members guest on guest.id = friend_id ${joinViewer(viewer.id)}
      where member_id = viewer.id and friend_id = ${memberId} and ${isInvitable}`);
    if (!friend && !(asCohost && seat.status === 'going')) throw notFound();
    if (seat.status === 'removed') throw conflict('removed', 'This member was removed from the plan.');

    const isOutside = seat.status === 'none' || seat.status === 'declined';
    if (seat.status === 'host' || seat.invitation === role || (!asCohost && (!isOutside || seat.invitation))) return;
    if (isOutside && plan.audience === 'verified' && !friend.verified) {
      throw conflict('not_verified', 'This plan is for verified members.');
    }
    if (asCohost) {
      await requireRoomForHost(context, plan);
      await requireFitToHost(context, plan, memberId);
    }

    await db.rows(sql`
      insert into plan_members as seat (plan_id, member_id, invitation) values (${planId}, ${memberId}, ${role})
      on conflict (plan_id, member_id) do update set
        invitation = excluded.invitation, status = case when ${isOutside} then 'none' else seat.status end`);
    await tell(context, plan, asCohost ? 'plan_cohost_invitation' : 'plan_invitation', [memberId], viewer.id);
    refreshPlansOf(context, [memberId]);
  });

async function dropInvitation(context, plan, memberId) {
  await context.db.rows(sql`
    update plan_members set invitation = null where plan_id = ${plan.id} and member_id = ${memberId}`);
  refreshPlansOf(context, [memberId]);
}

export const declineInvitation = (context, viewer, planId) =>
  changeAsViewer(context, viewer, planId, (context, plan) => dropInvitation(context, plan, viewer.id));

/** An attendee who accepts gives up their seat, since hosts are not counted. */
export const acceptHosting = (context, viewer, planId) =>
  changeAsViewer(context, viewer, planId, async (context, plan) => {
    if (plan.myStatus === 'host') return;
    if (plan.invitation !== 'cohost') throw forbidden('You have not been asked to co-host this plan.');
    await requireFitToHost(context, plan, viewer.id);
    await context.db.rows(sql`
      update plan_members set status = 'host', invitation = null, unlisted = false, note = '', turn = default
      where plan_id = ${planId} and member_id = ${viewer.id}`);
    await retract(context, { kind: 'plan_request', subjectId: planId, actorId: viewer.id });
    await tell(context, plan, 'plan_cohost_accepted', [plan.hostId], viewer.id);
  });

/** Ends a member's hosting. The plan must have another host: the longest-serving one takes a lead host's place. */
export async function stepDown(context, plan, memberId) {
  await release(context, plan, [memberId]);
  if (plan.hostId !== memberId) return;
  const [heirId] = await membersWith(context, plan, ['host']);
  await context.db.rows(sql`update plans set host_id = ${heirId}, client_id = null where id = ${plan.id}`);
  await tell(context, plan, 'plan_taken_over', [heirId]);
  await tell(context, plan, 'plan_host_changed', await membersWith(context, plan, ['going']));
}

/** Removes a co-host, or takes back the invitation to be one. */
export const removeCohost = (context, viewer, planId, memberId) =>
  changeAsHost(context, viewer, planId, async (context, plan) => {
    requireLead(viewer, plan);
    const seat = await seatOf(context, plan, memberId);
    if (seat.invitation === 'cohost') return dropInvitation(context, plan, memberId);
    if (seat.status !== 'host' || memberId === viewer.id) throw notFound();
    await stepDown(context, plan, memberId);
    await tell(context, plan, 'plan_cohost_removed', [memberId]);
  });
