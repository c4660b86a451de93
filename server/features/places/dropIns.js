import { z } from 'zod';

import { DROP_IN_TIMES, dropInExpiry } from '../../../rules/dropIns.js';
import { empty, sql } from '../../platform/database/index.js';
import { readCursor, toPage } from '../../platform/paging.js';
import { memberCard, memberSchema } from '../members/card.js';
import { canSee, joinViewer } from '../members/visibility.js';
import { requirePlace } from './visibility.js';

export const dropInSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  userId: z.string(),
  when: z.enum(DROP_IN_TIMES),
  expiresAt: z.string(),
  member: memberSchema,
});

const columns = (now) => sql`drop_in.id, place_id, member_id as user_id, timing as "when", expires_at,
  ${memberCard('member', now)} as member`;

export async function dropIn(context, viewer, placeId, { when }) {
  const { timeZone } = await requirePlace(context, viewer, placeId);
  const now = context.clock.now();
  return context.db.row(sql`
    with drop_in as (
      insert into drop_ins (place_id, member_id, timing, expires_at, created_at)
      values (${placeId}, ${viewer.id}, ${when}, ${dropInExpiry(when, now, timeZone)}, ${now})
      on conflict (member_id, place_id) do update
        set timing = excluded.timing, expires_at = excluded.expires_at, created_at = excluded.created_at
      returning *)
    select ${columns(now)} from drop_in join members member on member.id = member_id`);
}

export const removeDropIn = ({ db }, viewer, placeId) =>
  db.rows(sql`delete from drop_ins where member_id = ${viewer.id} and place_id = ${placeId}`);

/** Those that end soonest come first. When one was made is not shown, so it stays out of the cursor too. */
export async function listDropIns(context, viewer, placeId, { cursor, limit }) {
  await requirePlace(context, viewer, placeId);
  const after = readCursor(cursor);
  const now = context.clock.now();
  const rows = await context.db.rows(sql`
    select ${columns(now)} from drop_ins drop_in join members member on member.id = member_id ${joinViewer(viewer.id)}
    where place_id = ${placeId} and expires_at > ${now} and ${canSee('member')}
      ${after ? sql`and (expires_at, drop_in.id) > (${after[0]}, ${after[1]})` : empty}
    order by expires_at, drop_in.id limit ${limit + 1}`);
  return toPage(rows, limit, (row) => [row.expiresAt, row.id]);
}

/** Where a member has been is not kept. */
export const forgetExpiredDropIns = ({ db, clock }) =>
  db.rows(sql`delete from drop_ins where expires_at <= ${clock.now()}`);
