import { randomUUID } from 'node:crypto';

import { plainPhoto } from './pictures.js';

/** Every item of a paged list. */
export async function readAll(client, path, limit = 100) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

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

export const publish = (author, text, more) => author.post('/posts', { clientId: randomUUID(), text, ...more });
