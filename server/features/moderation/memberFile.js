import { z } from 'zod';

import { raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';

export const nameSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  username: z.string().nullable(),
  status: z.string(),
});

export const fileSchema = nameSchema.extend({
  accountType: z.string().nullable(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  joinedAt: z.string().nullable(),
  history: z.object({ reports: z.number(), upheld: z.number(), warnings: z.number(), suspensions: z.number() }),
});

// Members as the console shows them, as JSON columns. Blocks and hide rules do not apply. `memberId` is a column.

export const memberName = (memberId) =>
  raw(`(
    select json_build_object('id', id, 'displayName', display_name, 'username', username, 'status', status)
    from members named where named.id = ${memberId})`);

/** Moderators' own history is blank to them, since it would count the reports about them. */
export const memberFile = (memberId) =>
  raw(`(
    select json_build_object(
      'id', filed.id, 'displayName', filed.display_name, 'username', filed.username, 'status', filed.status,
      'accountType', filed.account_type, 'verified', filed.verified, 'joinedAt', filed.joined_at,
      'photoUrl', case when filed.status <> 'deleted' then '/media/' || filed.approved_photo_id end,
      'history', json_build_object(
        'reports', about.reports, 'upheld', about.upheld,
        'warnings', against.warnings, 'suspensions', against.suspensions))
    from members filed,
      lateral (
        select count(*) as reports, count(*) filter (where state = 'actioned') as upheld
        from report_cases where author_id = filed.id and filed.id <> viewer.id) about,
      lateral (
        select count(*) filter (where kind = 'warning') as warnings,
          count(*) filter (where kind = 'suspension') as suspensions
        from sanctions where member_id = filed.id and state <> 'overturned') against
    where filed.id = ${memberId})`);

export const lockMember = ({ db }, memberId) =>
  db.row(sql`select * from members where id = ${memberId} for no key update`);

/** The member that a moderator acts on, who is never the moderator. */
export async function lockOtherMember(context, moderator, memberId) {
  const member = await lockMember(context, memberId);
  return found(member?.id !== moderator.id && member?.status !== 'deleted' && member);
}

/** An SQL condition: no moderator could take this up but the viewer and `exceptId`, a column. */
export const noOtherModerator = (exceptId = 'viewer.id') =>
  raw(`not exists (
    select from members colleague
    where colleague.role = 'moderator' and colleague.status = 'active' and colleague.id not in (viewer.id, ${exceptId}))`);
