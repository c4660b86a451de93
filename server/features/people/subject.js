import { subDays } from 'date-fns/subDays';

import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { haveAgreed } from '../members/agreements.js';
import { canSee, hidesFrom, joinViewer } from '../members/visibility.js';

const REPORTABLE_DAYS = 30;

/** Remembers when a member began to hide, so that hiding is no escape from a report. */
export function noteHiding({ db, clock }, { memberId }) {
  // Before their first membership nobody has been shown them.
  return db.rows(sql`
    update members set hidden_since = (
      select coalesce(jsonb_object_agg(type, coalesce(hidden_since -> type, to_jsonb(
        case when plan is null and role = 'member' then '-infinity' else ${clock.now()}::timestamptz end))), '{}')
      from unnest(hidden_from) type)
    where id = ${memberId}`);
}

async function evidence({ db, clock }, reporter, memberId) {
  const since = subDays(clock.now(), REPORTABLE_DAYS);
  const member = await db.row(sql`
    select member.display_name, member.username, member.bio, member.approved_photo_id
    from members member ${joinViewer(reporter.id)}
    where member.id = ${memberId} and member.joined_at is not null
      and (not ${hidesFrom('member', 'viewer')} or ${haveAgreed('member')}
        or (member.hidden_since ->> viewer.account_type)::timestamptz > ${since})
      and not exists (
        select from blocks where created_at <= ${since}
          and (blocker_id, blocked_id) in ((member.id, viewer.id), (viewer.id, member.id)))`);
  return (
    member && {
      authorId: memberId,
      text: `${member.displayName} (@${member.username})\n${member.bio}`.trim(),
      mediaIds: member.approvedPhotoId ? [member.approvedPhotoId] : [],
      surrounding: [],
    }
  );
}

async function withhold(context, memberId, withheld) {
  await context.db.rows(sql`update members set profile_withheld = ${withheld} where id = ${memberId}`);
  await raise(context, 'visibilityChanged', { memberId });
}

export const userSubject = {
  visible: (id) => sql`exists (
    select from members subject_member where subject_member.id = ${id} and ${canSee('subject_member')})`,
  evidence,
  withhold,
};
