import { randomUUID } from 'node:crypto';

import { plainPhoto } from '../../testing/pictures.js';

export const share = (member, post) => member.post('/posts', { clientId: randomUUID(), text: 'Hello', ...post });

export const tryToShare = (member, post) =>
  member.try.post('/posts', { clientId: randomUUID(), text: 'Hello', ...post });

export const commentOn = (member, post, comment) =>
  member.post(`/posts/${post.id}/comments`, { clientId: randomUUID(), text: 'Lovely', ...comment });

export const uploadPhoto = async (member) => (await member.upload(await plainPhoto())).id;

export async function befriend(one, other) {
  const request = await one.post('/requests', { kind: 'friend', toId: other.id });
  await other.post(`/requests/${request.id}/accept`);
}

/** Every item of a list, read a few at a time. */
export async function readAll(member, path, limit = 100) {
  const items = [];
  let cursor = '';
  do {
    const page = await member.get(`${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

export const idsIn = async (...list) => (await readAll(...list)).map(({ id }) => id);

export const statusOf = async (member, path) => (await member.try.get(path)).status;
