import { z } from 'zod';

import { sql } from '../../platform/database/index.js';
import { conflict } from '../../platform/errors.js';
import { eraseMedia } from '../media/attachments.js';
import { audit } from './audit.js';
import { fileSchema, lockMember, memberFile, noOtherModerator } from './memberFile.js';
import { claim } from './queues.js';
import { impose, isSanction } from './sanctions.js';
import { tell } from './tell.js';

export const photoChanged = () => conflict('photo_changed', 'The member has changed their photo. Look at the new one.');

async function approvePhoto(context, member, samePerson) {
  const { id, photoId, approvedPhotoId, verified } = member;
  await context.db.rows(sql`
    with passed as (update media set moderation = 'ok' where id = ${photoId})
    update members set photo_status = 'approved', approved_photo_id = photo_id, verified = verified and ${samePerson}
    where id = ${id}`);
  if (approvedPhotoId) await eraseMedia(context, [approvedPhotoId]);
  await tell(context, [id], verified && !samePerson ? 'badge_lost' : 'photo_approved', photoId, 'MyProfile');
}

/** Sends the member back to Setup, which shows them the reason. */
async function rejectPhoto(context, { id, photoId }, reason) {
  await context.db.rows(sql`
    update members set photo_status = 'rejected', photo_rejection = ${reason},
      status = case when status = 'active' then 'pending_photo' else status end
    where id = ${id}`);
  await eraseMedia(context, [photoId]);
  context.live.accessChanged(id);
}

/** What an upheld report about a profile can remove: both photos, the badge that rested on them, and the bio. */
export async function takeDownProfile(context, memberId, reason) {
  const member = await lockMember(context, memberId);
  if (member.status === 'deleted') return;
  await context.db.rows(
    sql`update members set approved_photo_id = null, verified = false, bio = '' where id = ${memberId}`,
  );
  await eraseMedia(context, [member.approvedPhotoId]);
  await rejectPhoto(context, member, reason);
}

async function decide(context, moderator, memberId, decision) {
  const { action, reason, photoId, samePerson = false } = decision;
  const member = await claim(context, moderator, photoQueue, memberId);
  if (member.photoId !== photoId) throw photoChanged();

  const approved = action === 'approve';
  await (approved ? approvePhoto(context, member, samePerson) : rejectPhoto(context, member, reason));
  await audit(context, moderator.id, approved ? 'photo_approved' : 'photo_rejected', {
    memberId,
    subjectId: photoId,
    reason,
  });
  if (isSanction(action)) await impose(context, moderator, memberId, decision);
}

export const photoQueue = {
  table: 'members',
  waiting: sql`item.photo_status = 'pending' and item.status = 'active'
    and (item.id <> viewer.id or ${noOtherModerator()})`,
  since: 'photo_submitted_at',
  columns: sql`item.photo_id, '/media/' || item.photo_id as photo_url, ${memberFile('item.id')} as member`,
  fields: { photoId: z.string(), photoUrl: z.string(), member: fileSchema },
  decide,
};

export const showsProfilePhoto = sql`media.subject_type = 'profile_photo' and exists (
  select from members owner
  where owner.id = media.subject_id and owner.status <> 'deleted'
    and (media.id = owner.approved_photo_id or (media.id = owner.photo_id and owner.photo_status = 'pending')))`;
