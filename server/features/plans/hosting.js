import { PLAN_DEFAULTS, repeatTimes, timeProblem } from '../../../rules/plans.js';
import { spend } from '../../platform/allowances.js';
import { sql } from '../../platform/database/index.js';
import { conflict, found, invalid, notFound } from '../../platform/errors.js';
import { createGroup, renameGroup } from '../chat/groups.js';
import { tell } from './notices.js';
import { nextNoticeTime } from './reminders.js';
import { keepWording } from './reporting.js';
import {
  changeAsHost,
  changePlan,
  findPlan,
  holdMember,
  membersWith,
  refreshPlansOf,
  requireHost,
  requireNotOver,
  seatOf,
  TAKING_PART,
} from './roster.js';

function requireGoodTimes(times, now, currentStart) {
  const problem = timeProblem(times, now, currentStart);
  if (problem) throw invalid(problem);
}

/** Returns the plan's id, which is the earlier one if `clientId` has been used before. */
export function createPlan(context, viewer, body) {
  const plan = { ...PLAN_DEFAULTS, clientId: null, ...body };
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const now = clock.now();
    requireGoodTimes(plan, now);
    await holdMember(context, viewer.id);
    found(await db.row(sql`select id from places where id = ${plan.placeId} and status = 'published'`));

    const created = await db.row(sql`
      insert into plans (
        client_id, place_id, host_id, title, description, starts_at, ends_at, capacity, audience, needs_approval,
        newcomer_friendly, bring, photo_rule, meeting_point, notice_due_at, created_at)
      values (
        ${plan.clientId}, ${plan.placeId}, ${viewer.id}, ${plan.title}, ${plan.description}, ${new Date(plan.startsAt)},
        ${new Date(plan.endsAt)}, ${plan.capacity}, ${plan.audience}, ${plan.needsApproval}, ${plan.newcomerFriendly},
        ${plan.bring}, ${plan.photoRule}, ${plan.meetingPoint}, ${nextNoticeTime(plan, now)}, ${now})
      on conflict (host_id, client_id) do nothing returning id`);
    if (!created) {
      return (await db.row(sql`select id from plans where host_id = ${viewer.id} and client_id = ${plan.clientId}`)).id;
    }

    await spend(context, 'newPlans', viewer.id);
    await createGroup(context, { id: created.id, title: plan.title });
    await changePlan(context, created.id, ({ db }) =>
      db.rows(sql`insert into plan_members (plan_id, member_id, status) values (${created.id}, ${viewer.id}, 'host')`),
    );
    return created.id;
  });
}

/** Copies a plan, without its guests, to each date. Either all are made or none. */
export const repeatPlan = (context, viewer, planId, { clientId, dates }) =>
  context.transaction(async (context) => {
    const plan = await findPlan(context, viewer, planId);
    requireHost(plan);
    const ids = [];
    for (const date of [...new Set(dates)].sort()) {
      const { times, problem } = repeatTimes(plan, plan.timeZone, date, context.clock.now());
      if (problem) throw invalid({ dates: Object.values(problem)[0] });
      ids.push(
        await createPlan(context, viewer, { ...plan, ...times, clientId: clientId ? `${clientId} ${date}` : null }),
      );
    }
    return ids;
  });

async function announceEdit(context, viewer, plan, { timeChanged, meetingPointChanged }) {
  const othersWith = async (statuses) => (await membersWith(context, plan, statuses)).filter((id) => id !== viewer.id);
  const everyone = await othersWith(TAKING_PART);
  if (timeChanged) await tell(context, plan, 'plan_time_changed', everyone);
  if (meetingPointChanged) await tell(context, plan, 'plan_meeting_point_changed', await othersWith(['going', 'host']));
  refreshPlansOf(context, everyone);
}

export const editPlan = (context, viewer, planId, changes) =>
  changeAsHost(context, viewer, planId, async (context, before) => {
    const { db, clock } = context;
    const now = clock.now();
    const plan = { ...before, ...changes };
    const [startsAt, endsAt] = [new Date(plan.startsAt), new Date(plan.endsAt)];
    const startChanged = +startsAt !== +before.startsAt;
    requireGoodTimes(plan, now, before.startsAt);
    if (plan.capacity !== null && plan.capacity < before.attendeeCount) {
      const problem = 'More than this are already going. Remove someone first, or choose a higher number.';
      throw conflict('capacity_too_low', problem, { capacity: problem });
    }

    // A reminder that is due but not yet sent survives any edit that leaves the start alone.
    const keepsNotice = !startChanged && before.noticeDueAt < before.startsAt;
    await keepWording(context, before, plan);
    await db.rows(sql`
      update plans set title = ${plan.title}, description = ${plan.description}, starts_at = ${startsAt},
        ends_at = ${endsAt}, capacity = ${plan.capacity}, audience = ${plan.audience},
        needs_approval = ${plan.needsApproval}, newcomer_friendly = ${plan.newcomerFriendly}, bring = ${plan.bring},
        photo_rule = ${plan.photoRule}, meeting_point = ${plan.meetingPoint}, revision = revision + 1,
        notice_due_at = ${keepsNotice ? before.noticeDueAt : nextNoticeTime(plan, now)}
      where id = ${planId}`);
    if (!plan.needsApproval) {
      await db.rows(sql`update plan_members set status = 'waiting' where plan_id = ${planId} and status = 'requested'`);
    }
    await renameGroup(context, planId, plan.title);
    await announceEdit(context, viewer, plan, {
      timeChanged: startChanged || +endsAt !== +before.endsAt,
      meetingPointChanged: plan.meetingPoint !== before.meetingPoint,
    });
  });

/** Needs the plan's lock. Everyone in the plan but `byId` is told. */
export async function callOff(context, plan, { byId, reason }) {
  await context.db.rows(sql`
    update plans set cancelled_at = ${context.clock.now()}, cancel_reason = ${reason || null}, notice_due_at = null,
      revision = revision + 1
    where id = ${plan.id}`);
  const others = (await membersWith(context, plan, TAKING_PART)).filter((id) => id !== byId);
  await tell(context, plan, 'plan_cancelled', others);
  refreshPlansOf(context, others);
}

/** Works at every gate. */
export const cancelPlan = (context, viewer, planId, { reason }) =>
  changePlan(context, planId, async (context, plan) => {
    if ((await seatOf(context, plan, viewer.id)).status !== 'host') {
      if (viewer.gate !== 'open') throw notFound();
      requireHost(await findPlan(context, viewer, planId));
    }
    if (plan.cancelled) return;
    requireNotOver(context, plan);
    await callOff(context, plan, { byId: viewer.id, reason });
  });
