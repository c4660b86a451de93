import { share } from './feed.js';
import { plainPhoto } from './pictures.js';
import { readAll } from './reading.js';

export const report = (reporter, targetType, targetId, reason = 'other', more = {}) =>
  reporter.post('/reports', { targetType, targetId, reason, ...more });

/** What waits for a moderator about one member, in one queue. */
export const waitingAbout = async (moderator, queue, member) =>
  (await readAll(moderator, `/moderation/${queue}`)).find((item) => item.member?.id === member.id);

/** Never throws, so that refusals can be asserted. */
export const decide = (moderator, queue, item, action, more = {}) =>
  moderator.try.post(`/moderation/${queue}/${item.id}/decision`, {
    action,
    reason: 'See the guidelines.',
    ...(item.photoId && { photoId: item.photoId }),
    ...more,
  });

export const sanction = (moderator, member, action, more = {}) =>
  moderator.post(`/moderation/members/${member.id}/sanctions`, { action, reason: 'See the guidelines.', ...more });

export async function requestVerification(member, selfie) {
  await member.post('/me/verification');
  const { id: mediaId } = await member.upload(selfie ?? (await plainPhoto()));
  await member.put('/me/verification/selfie', { mediaId });
  return mediaId;
}

export const notificationKinds = async (member) => (await member.get('/notifications')).items.map(({ kind }) => kind);

export const publish = (author, text, more) => share(author, { text, ...more });
