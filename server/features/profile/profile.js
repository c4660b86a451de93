import { addMinutes } from 'date-fns/addMinutes';

import { ADULT_AGE, isAdultOn } from '../../../rules/age.js';
import { HIDE_TOGGLES, privacyFields } from '../../../rules/profile.js';
import { raise } from '../../platform/context.js';
import { sql, violates } from '../../platform/database/index.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { requireOpenGate } from '../auth/admission.js';
import { attachMedia, eraseMedia } from '../media/attachments.js';

const TAKEN = 'This username is taken.';

const lockMember = ({ db }, memberId) => db.row(sql`select * from members where id = ${memberId} for no key update`);

export function requireAdult({ clock }, birthDate, utcOffsetMinutes = 0) {
  const today = addMinutes(clock.now(), utcOffsetMinutes).toISOString().slice(0, 10);
  if (isAdultOn(birthDate, today)) return;
  throw invalid({ birthDate: `You must be ${ADULT_AGE} or older to join.` });
}

async function submitPhoto(context, member, photoId) {
  if (photoId === member.photoId && member.photoStatus !== 'rejected') return;
  const subject = { subjectType: 'profile_photo', subjectId: member.id };
  await attachMedia(context, { ownerId: member.id, mediaIds: [photoId], ...subject, field: 'photoId', kind: 'photo' });
  if (member.photoId && member.photoId !== member.approvedPhotoId) await eraseMedia(context, [member.photoId]);
  await context.db.rows(sql`
    update members set photo_id = ${photoId}, photo_status = 'pending', photo_rejection = null,
      photo_submitted_at = ${context.clock.now()}, status = 'active'
    where id = ${member.id} and status in ('active', 'pending_photo')`);
}

async function saveProfile(context, member, changes) {
  const next = { ...member, ...changes };
  const hiddenFrom = Object.entries(HIDE_TOGGLES)
    .filter(([toggle, type]) => changes[toggle] ?? member.hiddenFrom.includes(type))
    .map(([, type]) => type);

  try {
    await context.db.rows(sql`
      update members set display_name = ${next.displayName}, username = ${next.username}, bio = ${next.bio},
        account_type = ${next.accountType}, birth_date = ${next.birthDate}, joined_at = ${next.joinedAt},
        experience = ${next.experience}, hidden_from = ${hiddenFrom}, show_in_nearby = ${next.showInNearby},
        approx_geohash = ${next.showInNearby ? next.approxGeohash : null}, show_activity = ${next.showActivity},
        read_receipts = ${next.readReceipts}, requests_from = ${next.requestsFrom}
      where id = ${member.id}`);
  } catch (error) {
    throw violates(error, 'members_username_key') ? conflict('username_taken', TAKEN, { username: TAKEN }) : error;
  }
  if (changes.photoId) await submitPhoto(context, member, changes.photoId);
  if (String(hiddenFrom) !== String(member.hiddenFrom)) {
    await raise(context, 'visibilityChanged', { memberId: member.id });
  }
}

export function completeSetup(context, viewer, setup) {
  if (viewer.gate === 'suspended') throw forbidden('Your account is suspended.', 'suspended');
  requireAdult(context, setup.birthDate, setup.utcOffsetMinutes);
  return context.transaction(async (context) => {
    const member = await lockMember(context, viewer.id);
    // Changing these would defeat the hide rules.
    const changed = ['accountType', 'birthDate'].find((field) => member.joinedAt && setup[field] !== member[field]);
    if (changed) throw invalid({ [changed]: 'Only a moderator can change this.' });
    await saveProfile(context, member, { ...setup, joinedAt: member.joinedAt ?? context.clock.now() });
  });
}

export function editProfile(context, viewer, changes) {
  if (!viewer.joinedAt || Object.keys(changes).some((field) => !(field in privacyFields))) requireOpenGate(viewer);
  return context.transaction(async (context) => saveProfile(context, await lockMember(context, viewer.id), changes));
}

export async function isUsernameFree({ db }, viewer, username) {
  return !(await db.row(sql`select id from members where username = ${username} and id <> ${viewer.id}`));
}
