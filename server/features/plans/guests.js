import { z } from 'zod';

import { pageQuery } from '../../../rules/fields.js';
import { PLAN_STATUSES } from '../../../rules/plans.js';
import { line } from '../../../rules/text.js';
import { sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { joinViewer } from '../members/visibility.js';
import { relationSchema, relationTo } from '../requests/relation.js';
import { isInvitable } from './hosts.js';
import { findAttendedPlan } from './reporting.js';
import { findPlan, requireHost } from './roster.js';
import { canSeeGuest, joinMine, viewerHosts } from './visibility.js';

export const guestsQuery = pageQuery.extend({ status: z.enum(['going', 'requested', 'waiting']).default('going') });
export const inviteesQuery = pageQuery.extend({ q: line({ max: 50 }).default('') });

const invitation = z.enum(['guest', 'cohost']).nullable();
export const guestSchema = memberSchema.extend({ unlisted: z.boolean(), note: z.string().nullable(), invitation });
export const companionSchema = memberSchema.extend({ relation: relationSchema });
export const inviteeSchema = memberSchema.extend({
  status: z.enum([...PLAN_STATUSES, 'declined', 'removed']),
  invitation,
});

const flatten = ({ member, ...rest }) => ({ ...member, ...rest });

async function listSeats({ db, clock }, viewer, planId, { cursor, limit }, columns, condition) {
  const after = readCursor(cursor, z.int()) ?? 0;
  const rows = await db.rows(sql`
    select ${memberCard('guest', clock.now())} as member, seat.turn, ${columns}
    from plans plan ${joinViewer(viewer.id)} ${joinMine}
    join plan_members seat on seat.plan_id = plan.id join members guest on guest.id = seat.member_id
    where plan.id = ${planId} and ${condition} and ${canSeeGuest} and seat.turn > ${after}
    order by seat.turn limit ${limit + 1}`);
  return toPage(rows.map(flatten), limit, (guest) => guest.turn);
}

export async function listGuests(context, viewer, planId, query) {
  const plan = await findPlan(context, viewer, planId);
  if (query.status !== 'going') requireHost(plan);
  const columns = sql`seat.unlisted, case when ${viewerHosts} then nullif(seat.note, '') end as note,
    case when ${viewerHosts} then seat.invitation end as invitation`;
  return listSeats(context, viewer, planId, query, columns, sql`seat.status = ${query.status}`);
}

/** The others who went, hosts included. */
export async function listCompanions(context, viewer, planId, query) {
  await findAttendedPlan(context, viewer, planId);
  const wentToo = sql`seat.status in ('going', 'host') and guest.id <> viewer.id`;
  return listSeats(context, viewer, planId, query, sql`${relationTo('guest')} as relation`, wentToo);
}

/** A host's friends, each with where they stand with the plan. */
export async function listInvitees(context, viewer, planId, { q, cursor, limit }) {
  requireHost(await findPlan(context, viewer, planId));
  const after = readCursor(cursor, z.string().regex(/^\w+$/)) ?? '';
  const isNamed = sql`strpos(lower(unaccent(guest.display_name || ' ' || guest.username)), lower(unaccent(${q}))) > 0`;
  // The friends are sorted first, so that only as many as fill the page are matched and checked.
  const rows = await context.db.rows(sql`
    select ${memberCard('guest', context.clock.now())} as member, coalesce(seat.status, 'none') as status, seat.invitation
    from (
      select * from (
        select members.* from friendships join members on members.id = friend_id
        where member_id = ${viewer.id} and username > ${after} order by username offset 0) guest
      where ${isNamed} and exists (select from members viewer where viewer.id = ${viewer.id} and ${isInvitable} offset 0)
      limit ${limit + 1}) guest
    left join plan_members seat on seat.plan_id = ${planId} and seat.member_id = guest.id
    order by guest.username`);
  return toPage(rows.map(flatten), limit, (friend) => friend.username);
}
