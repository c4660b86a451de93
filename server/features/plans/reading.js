import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { LONGEST_PLAN_MS, PHOTO_RULES, PLAN_AUDIENCES } from '../../../rules/plans.js';
import { join, raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { firstRows, readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { joinViewer } from '../members/visibility.js';
import { fromFriendsGoing, planCard, planCardSchema, planOutline } from './card.js';
import {
  canSeeHost,
  canSeePlan,
  fromHosts,
  joinMine,
  viewerHosts,
  viewerIsConfirmed,
  viewerTakesPart,
} from './visibility.js';

const forHosts = z.int().nullable();

export const planSchema = planCardSchema.extend({
  placeId: z.string(),
  hostId: z.string().nullable(),
  hosts: z.array(memberSchema),
  description: z.string(),
  audience: z.enum(PLAN_AUDIENCES),
  bring: z.string(),
  photoRule: z.enum(PHOTO_RULES),
  cancelReason: z.string().nullable(),
  hasMeetingPoint: z.boolean(),
  meetingPoint: z.string().nullable(),
  conversationId: z.string().nullable(),
  barred: z.boolean(),
  unlisted: z.boolean(),
  waitlistPosition: z.int().nullable(),
  blockedMemberGoing: z.boolean(),
  allWell: z.boolean().nullable(),
  headCount: forHosts,
  requestCount: forHosts,
  waitlistCount: forHosts,
});

export const planOutlineSchema = planCardSchema
  .pick({ id: true, title: true, startsAt: true, endsAt: true, place: true, cancelled: true, myStatus: true })
  .extend({ canLeave: z.boolean() });

const countOf = (status) =>
  sql`select count(*) from plan_members where plan_id = plan.id and status = '${raw(status)}'`;

/** The only query that gives the meeting point to anyone but its host. */
const planInFull = (now) => sql`(${planCard(now)} || jsonb_build_object(
  'placeId', plan.place_id, 'hostId', (select id from members host where id = plan.host_id and ${canSeeHost}),
  'hosts', (
    select coalesce(json_agg(${memberCard('host', now)} order by host.id <> plan.host_id, hosting.turn), '[]')
    ${fromHosts} and ${canSeeHost}),
  'description', plan.description, 'audience', plan.audience, 'bring', plan.bring, 'photoRule', plan.photo_rule,
  'cancelReason', plan.cancel_reason, 'hasMeetingPoint', plan.meeting_point <> '',
  'meetingPoint', case
    when ${viewerHosts} or (mine.status = 'going' and plan.cancelled_at is null and plan.ends_at > ${now})
    then nullif(plan.meeting_point, '') end,
  'conversationId', case when ${viewerIsConfirmed} then plan.id end,
  'barred', mine.status in ('declined', 'removed') is true, 'unlisted', mine.unlisted is true,
  'waitlistPosition', case when mine.status = 'waiting' then (${countOf('waiting')} and turn <= mine.turn) end,
  'blockedMemberGoing', mine.warned_of_block is true, 'allWell', mine.all_well,
  'headCount', case when ${viewerHosts} then (
    select sum(case when account_type = 'couple' then 2 else 1 end)
    from plan_members seat join members on members.id = seat.member_id
    where seat.plan_id = plan.id and seat.status in ('going', 'host')) end,
  'requestCount', case when ${viewerHosts} then (${countOf('requested')}) end,
  'waitlistCount', case when ${viewerHosts} then (${countOf('waiting')}) end))`;

// A title is its host's words, which need a membership; to anyone else the plan goes by its place.
const outlineWithExit = sql`(${planOutline} || jsonb_build_object(
  'title', case when ${viewerHosts} then plan.title else (select name from places where id = plan.place_id) end,
  'canLeave', not ${viewerHosts} or (${countOf('host')}) > 1))`;

export async function readPlan({ db, clock }, viewer, planId) {
  const row = await db.row(sql`
    select ${planInFull(clock.now())} as plan from plans plan ${joinViewer(viewer.id)} ${joinMine}
    where plan.id = ${planId} and ${canSeePlan}`);
  return found(row).plan;
}

const allOf = (conditions) => join(conditions.filter(Boolean), ' and ');

/**
 * Plans still to come are soonest first, and past ones latest first. `among` holds conditions on `plan` alone, which
 * an index can serve. Those in `shown` need the viewer, and are asked in order of only as many plans as fill the page.
 */
async function listWhere({ db }, viewer, now, { when, cursor, limit }, { column, among, shown }) {
  const [direction, beyond] = when === 'past' ? [raw('desc'), raw('<')] : [raw('asc'), raw('>')];
  const order = sql`order by plan.starts_at ${direction}, plan.id ${direction}`;
  const after = readCursor(cursor);
  const candidates = allOf([
    ...among,
    when === 'past'
      ? sql`plan.starts_at < ${now} and plan.ends_at <= ${now} and plan.cancelled_at is null`
      : sql`plan.starts_at > ${new Date(now - LONGEST_PLAN_MS)} and plan.ends_at > ${now}`,
    after && sql`(plan.starts_at, plan.id) ${beyond} (${new Date(after[0])}, ${after[1]})`,
  ]);
  const chosen = sql`
    select * from (select * from plans plan where ${candidates} ${order} offset 0) plan
    where exists (select from members viewer ${joinMine} where viewer.id = ${viewer.id} and ${allOf(shown)} offset 0)`;
  const plans = await db.column(sql`
    select ${column} from (${firstRows(chosen, limit + 1)}) plan ${joinViewer(viewer.id)} ${joinMine} ${order}`);
  return toPage(plans, limit, (plan) => [plan.startsAt, plan.id]);
}

// Clocks run from 12 hours behind UTC to 14 ahead, so Saturday first comes on Friday at 10:00 UTC.
const earliestSaturday = (now) =>
  sql`(select date_trunc('week', ${now}::timestamptz - interval '12 hours') + interval '4 days 10 hours')`;

/** Any part of the plan falls on this week's Saturday or Sunday, by the place's clocks. The bounds spare looking it up. */
const isThisWeekend = (now) => sql`plan.starts_at < ${new Date(+now + milliseconds({ days: 8 }))}
  and plan.ends_at > ${earliestSaturday(now)} and exists (
  select from places, date_trunc('week', ${now}::timestamptz at time zone time_zone) monday
  where places.id = plan.place_id
    and plan.starts_at at time zone time_zone < monday + interval '7 days'
    and plan.ends_at at time zone time_zone > monday + interval '5 days')`;

const hasFriendsRow = (viewer) => sql`plan.id in (
  select seat.plan_id from friendships, lateral (select plan_id from plan_members where member_id = friend_id offset 0) seat
  where member_id = ${viewer.id})`;

export function listPlans(context, viewer, query) {
  const now = context.clock.now();
  return listWhere(context, viewer, now, query, {
    column: planCard(now),
    among: [
      sql`plan.cancelled_at is null`,
      query.placeId && sql`plan.place_id = ${query.placeId}`,
      query.weekend && isThisWeekend(now),
      query.newcomerFriendly && sql`plan.newcomer_friendly`,
      query.friendsGoing && hasFriendsRow(viewer),
    ],
    shown: [canSeePlan, query.friendsGoing && sql`exists (select ${fromFriendsGoing})`],
  });
}

const hasRow = (viewer) => sql`plan.id in (select plan_id from plan_members where member_id = ${viewer.id})`;

/** In full, so that the app can keep them for reading offline. */
export function listOwnPlans(context, viewer, query) {
  const now = context.clock.now();
  const isOwn =
    query.when === 'past'
      ? viewerIsConfirmed
      : sql`(${viewerTakesPart} or (mine.invitation is not null and plan.cancelled_at is null))`;
  return listWhere(context, viewer, now, query, {
    column: planInFull(now),
    among: [hasRow(viewer)],
    shown: [isOwn, canSeePlan],
  });
}

/** What a member is still expected at. It names nobody, so it is safe at every gate. */
export const listCommitments = (context, viewer, query) =>
  listWhere(context, viewer, context.clock.now(), query, {
    column: outlineWithExit,
    among: [hasRow(viewer)],
    shown: [viewerTakesPart, sql`not plan.withheld`],
  });

/** A plan that no longer shows has no time here, or a blocked guest could learn where its host has moved it. */
export const exportPlans = async ({ db }, memberId) => ({
  plansHosted: await db.rows(sql`
    select plan.id, title, places.name as place, starts_at, ends_at, plan.description, capacity, audience,
      needs_approval, newcomer_friendly, bring, photo_rule, meeting_point, cancelled_at, cancel_reason, plan.created_at
    from plans plan join places on places.id = place_id where host_id = ${memberId} order by starts_at`),
  planAttendance: await db.rows(sql`
    select plan_id, places.name as place, case when ${viewerTakesPart} or ${canSeePlan} then starts_at end as starts_at,
      mine.status, invitation, note, unlisted, all_well
    from plan_members mine join plans plan on plan.id = plan_id join places on places.id = place_id ${joinViewer(memberId)}
    where member_id = viewer.id order by mine.turn`),
});
