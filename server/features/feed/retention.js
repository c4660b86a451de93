import { milliseconds } from 'date-fns/milliseconds';

import { sql } from '../../platform/database/index.js';
import { eraseMediaOf } from '../media/attachments.js';

// What has gone out of sight is kept this long, for moderators only, so that it can still be reported.
const KEPT_MS = milliseconds({ days: 30 });
const ROWS_PER_SWEEP = 1000;

export const keptUntil = (goneAt) => new Date(goneAt.getTime() + KEPT_MS);
export const keptSince = (now) => new Date(now - KEPT_MS);

export async function purgeOldContent({ db, clock }) {
  const since = keptSince(clock.now());
  // Their files were marked for erasing when they were deleted, or for a story when it was posted.
  await db.rows(sql`
    delete from posts where id = any (array(
      select id from posts where deleted_at <= ${since} or expires_at <= ${since} limit ${ROWS_PER_SWEEP}))`);
  await db.rows(sql`delete from post_comments where deleted_at <= ${since}`);
  await db.rows(sql`delete from post_revisions where replaced_at <= ${since}`);
  await db.rows(sql`delete from ended_friendships where ended_at <= ${since}`);
}

export async function eraseFilesOfMember(context, { memberId }) {
  await eraseMediaOf(context, await context.db.column(sql`select id from posts where author_id = ${memberId}`));
}

export async function rememberFriendship({ db, clock }, { memberIds: [one, other] }) {
  const now = clock.now();
  await db.rows(sql`
    insert into ended_friendships (member_id, friend_id, ended_at) values (${one}, ${other}, ${now}), (${other}, ${one}, ${now})
    on conflict (member_id, friend_id) do update set ended_at = excluded.ended_at`);
}
