import { sql } from '../../platform/database/index.js';
import { blockBetween, canSee, hidesFrom, notReported } from '../members/visibility.js';

// SQL conditions over `plan`, `viewer` and `mine`, the viewer's row of `plan_members` if they have one.

export const joinMine = sql`left join plan_members mine on mine.plan_id = plan.id and mine.member_id = viewer.id`;

export const viewerHosts = sql`(mine.status is not distinct from 'host')`;
export const viewerIsConfirmed = sql`(mine.status in ('going', 'host') is true)`;
export const viewerTakesPart = sql`(mine.status in ('requested', 'waiting', 'going', 'host') is true)`;

/** The plan's hosts, each as `host`. It ends in a `where`, so more conditions may follow. */
export const fromHosts = sql`
  from plan_members hosting join members host on host.id = hosting.member_id
  where hosting.plan_id = plan.id and hosting.status = 'host'`;

export const canSeeHost = canSee('host', { agreed: viewerIsConfirmed });

export const viewerInAudience = sql`(plan.audience = 'members'
  or (plan.audience = 'verified' and viewer.verified)
  or (plan.audience = 'friends' and exists (
    select ${fromHosts} and exists (select from friendships where member_id = host.id and friend_id = viewer.id))))`;

// Those who were to come must still be able to learn what became of the plan.
const hostHasGone = sql`(
  ${viewerTakesPart} and host.status in ('suspended', 'deleted') and not ${blockBetween('host', 'viewer')})`;

/** A plan shows only to those who can see every one of its hosts. */
export const canSeePlan = sql`(not plan.withheld and ${notReported('plan.id')} and (${viewerHosts} or (
  (${viewerTakesPart} or ${viewerInAudience})
  and not exists (select ${fromHosts} and not (${canSeeHost} or ${hostHasGone})))))`;

/** `planId` is an SQL expression, and only `viewer` need be in the query. */
export const planIsVisible = (planId) =>
  sql`exists (select from plans plan ${joinMine} where plan.id = ${planId} and ${canSeePlan})`;

/** Whether the viewer may know that `guest`, whose row of `plan_members` is `seat`, takes part. */
export const canSeeGuest = sql`(
  ${canSee('guest', {
    agreed: sql`((${viewerHosts} and seat.status in ('going', 'host')) or (${viewerIsConfirmed} and seat.status = 'host'))`,
  })}
  and (${viewerHosts} or guest.id = viewer.id or (not seat.unlisted and ${notReported('guest.id')})))`;

export const eitherHides = (one, other) => sql`(${hidesFrom(one, other)} or ${hidesFrom(other, one)})`;
