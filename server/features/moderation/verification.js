import { randomInt } from 'node:crypto';

import { z } from 'zod';

import { POSES } from '../../../rules/moderation.js';
import { sql } from '../../platform/database/index.js';
import { conflict, invalid } from '../../platform/errors.js';
import { attachMedia, eraseMedia } from '../media/attachments.js';
import { audit } from './audit.js';
import { fileSchema, lockMember, memberFile, noOtherModerator } from './memberFile.js';
import { photoChanged } from './photos.js';
import { claim } from './queues.js';
import { impose, isSanction } from './sanctions.js';
import { tell } from './tell.js';

const STATES = ['needs_photo', 'none', 'posing', 'pending', 'rejected', 'verified'];

export const verificationSchema = z.object({
  state: z.enum(STATES),
  pose: z.enum(POSES).nullable(),
  rejection: z.string().nullable(),
});

export const readVerification = ({ db }, memberId) =>
  db.row(sql`
    select pose, rejection,
      case when verified then 'verified' when approved_photo_id is null then 'needs_photo' else coalesce(state, 'none') end as state
    from members member left join verifications on member_id = member.id where member.id = ${memberId}`);

/** The pose stays the same until a decision, so that nobody can draw again for one that matches a stolen picture. */
export async function startVerification(context, memberId) {
  const { state } = await readVerification(context, memberId);
  if (state === 'verified') throw conflict('already_verified', 'You are already verified.');
  if (state === 'needs_photo') throw conflict('photo_not_approved', 'Your profile photo has to be approved first.');
  await context.db.rows(sql`
    insert into verifications as known (member_id, state, pose, posed_at)
    values (${memberId}, 'posing', ${POSES[randomInt(POSES.length)]}, ${context.clock.now()})
    on conflict (member_id) do update
    set id = excluded.id, state = 'posing', pose = excluded.pose, posed_at = excluded.posed_at, rejection = null
    where known.state = 'rejected'`);
}

export function submitSelfie(context, memberId, mediaId) {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const request = await db.row(sql`select * from verifications where member_id = ${memberId} for no key update`);
    if (request?.selfieId === mediaId) return;
    if (request?.state !== 'posing') throw conflict('no_pose', 'Ask for a pose first.');

    const subject = { subjectType: 'selfie', subjectId: request.id };
    await attachMedia(context, { ownerId: memberId, mediaIds: [mediaId], ...subject, kind: 'photo', field: 'mediaId' });
    const submitted = await db.row(sql`
      update verifications set state = 'pending', selfie_id = ${mediaId}, submitted_at = ${clock.now()}
      where id = ${request.id} and posed_at <= (select created_at from media where id = ${mediaId}) returning id`);
    if (!submitted) throw invalid({ mediaId: 'Take the selfie after you have been given the pose.' });
  });
}

async function decide(context, moderator, id, decision) {
  const { db } = context;
  const { action, reason, photoId } = decision;
  const { memberId, selfieId } = await claim(context, moderator, verificationQueue, id);
  if ((await lockMember(context, memberId)).approvedPhotoId !== photoId) throw photoChanged();

  const approved = action === 'approve';
  await db.rows(
    approved
      ? sql`with done as (delete from verifications where id = ${id}) update members set verified = true where id = ${memberId}`
      : sql`update verifications set state = 'rejected', selfie_id = null, rejection = ${reason} where id = ${id}`,
  );
  await eraseMedia(context, [selfieId]);
  const outcome = approved ? 'verification_approved' : 'verification_rejected';
  await audit(context, moderator.id, outcome, { memberId, subjectId: id, reason });
  await tell(context, [memberId], outcome, id, 'Verification');
  if (isSanction(action)) await impose(context, moderator, memberId, decision);
}

const approvedPhoto = sql`(select approved_photo_id from members where id = item.member_id and status <> 'deleted')`;

export const verificationQueue = {
  table: 'verifications',
  waiting: sql`item.state = 'pending' and not exists (
      select from members where id = item.member_id and (approved_photo_id is null or status = 'deleted'))
    and (item.member_id <> viewer.id or ${noOtherModerator()})`,
  since: 'submitted_at',
  columns: sql`item.pose, '/media/' || item.selfie_id as selfie_url, ${approvedPhoto} as photo_id,
    ${memberFile('item.member_id')} as member`,
  fields: { pose: z.enum(POSES), selfieUrl: z.string(), photoId: z.string(), member: fileSchema },
  decide,
};

export const showsSelfie = sql`media.subject_type = 'selfie' and exists (
  select from verifications where id = media.subject_id and selfie_id = media.id)`;

export async function dropVerification(context, { memberId }) {
  const selfieIds = await context.db.column(
    sql`delete from verifications where member_id = ${memberId} returning selfie_id`,
  );
  await eraseMedia(context, selfieIds);
}
