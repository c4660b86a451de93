import { milliseconds } from 'date-fns/milliseconds';

import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';

// As late as "within 30 days" allows, since what a member sent stays reportable until then.
const PURGE_AFTER_MS = milliseconds({ days: 29, hours: 23 });

/** The member vanishes now, and their address is free to start again. */
export function deleteAccount(context, memberId) {
  return context.transaction(async (context) => {
    const { db, clock, live } = context;
    const member = await db.row(sql`
      select email from members where id = ${memberId} and status <> 'deleted' for no key update`);
    if (!member) return;

    await raise(context, 'deleted', { memberId });
    await db.rows(sql`
      update members set status = 'deleted', deleted_at = ${clock.now()}, email = null, apple_subject = null,
        approx_geohash = null, appointed_moderator = false, configured_moderator = false
      where id = ${memberId}`);
    await db.rows(sql`delete from sessions where member_id = ${memberId}`);
    await db.rows(sql`delete from sign_in_codes where email = ${member.email}`);
    await raise(context, 'visibilityChanged', { memberId });
    live.accessChanged(memberId);
  });
}

export async function purgeDeletedAccounts(context) {
  const due = await context.db.column(sql`
    select id from members where deleted_at <= ${new Date(context.clock.now() - PURGE_AFTER_MS)}`);
  for (const memberId of due) {
    await context.transaction(async (context) => {
      await raise(context, 'purged', { memberId });
      await context.db.rows(sql`delete from members where id = ${memberId}`);
    });
  }
}
