import { z } from 'zod';

import { PLAN_STATUSES } from '../../../rules/plans.js';
import { raw, sql } from '../../platform/database/index.js';
import { memberCard, memberSchema } from '../members/card.js';
import { areFriends } from '../members/visibility.js';
import { canSeeGuest, canSeeHost, canSeePlan, joinMine, viewerTakesPart } from './visibility.js';

const FACES = raw('3');

const placeOfPlanSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.string(),
  countryCode: z.string(),
  timeZone: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const planCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  place: placeOfPlanSchema,
  host: memberSchema.nullable(),
  capacity: z.int().nullable(),
  attendeeCount: z.int(),
  full: z.boolean(),
  cancelled: z.boolean(),
  needsApproval: z.boolean(),
  newcomerFriendly: z.boolean(),
  myStatus: z.enum(PLAN_STATUSES),
  invitation: z.enum(['guest', 'cohost']).nullable(),
  friendsGoing: z.object({ count: z.int(), faces: z.array(memberSchema) }),
});

/** Null stands for a plan that the viewer may not see. */
export const sharedPlanSchema = planCardSchema.nullable();

const isoInstant = (column) => raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/**
 * The viewer's friends who are going and have not kept their names off the list.
 * Friendship is asked of the seat, so that the rows of all the other guests are never read.
 */
export const fromFriendsGoing = sql`
  from plan_members seat cross join lateral (select seat.member_id as id) seated join members guest using (id)
  where seat.plan_id = plan.id and seat.status in ('going', 'host')
    and ${areFriends('viewer', 'seated')} and ${canSeeGuest}`;

const friendsGoing = (now) => sql`(
  select jsonb_build_object('count', total, 'faces', array(
    select (select ${memberCard('face', now)} from members face where face.id = face_id)
    from unnest(ids[:${FACES}]) with ordinality faces (face_id, place) order by place))
  from (select count(*) as total, array_agg(guest.id order by seat.turn) as ids ${fromFriendsGoing}) friends)`;

/** What and where a plan is, and where the viewer stands with it. It names no member. */
export const planOutline = sql`jsonb_build_object(
  'id', plan.id, 'title', plan.title,
  'startsAt', ${isoInstant('plan.starts_at')}, 'endsAt', ${isoInstant('plan.ends_at')},
  'place', (
    select jsonb_build_object(
      'id', id, 'name', name, 'type', type, 'countryCode', country_code, 'timeZone', time_zone, 'lat', lat, 'lng', lng)
    from places where id = plan.place_id),
  'cancelled', plan.cancelled_at is not null,
  'myStatus', case when ${viewerTakesPart} then mine.status else 'none' end)`;

/** `plan` as a JSON column. The query must have `mine`, and must check `canSeePlan`. */
export const planCard = (now) => sql`(${planOutline} || jsonb_build_object(
  'host', (select ${memberCard('host', now)} from members host where host.id = plan.host_id and ${canSeeHost}),
  'capacity', plan.capacity, 'attendeeCount', plan.attendee_count,
  'full', plan.attendee_count >= plan.capacity is true,
  'needsApproval', plan.needs_approval, 'newcomerFriendly', plan.newcomer_friendly, 'invitation', mine.invitation,
  'friendsGoing', ${friendsGoing(now)}))`;

/** The card of a plan that a post or a message points at, or null unless `viewer` may see that plan. */
export const sharedPlanCard = (planId, now) =>
  sql`(select ${planCard(now)} from plans plan ${joinMine} where plan.id = ${planId} and ${canSeePlan})`;

/** How many plans that took place a member hosted and attended, as a JSON column. */
export const planCounts = (member, now) => sql`(
  select json_build_object(
    'hosted', count(*) filter (where seat.status = 'host'), 'attended', count(*) filter (where seat.status = 'going'))
  from plan_members seat join plans plan on plan.id = seat.plan_id
  where seat.member_id = ${raw(member)}.id and seat.status in ('going', 'host')
    and plan.ends_at <= ${now} and plan.cancelled_at is null and not plan.withheld)`;
