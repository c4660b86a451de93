import { randomUUID } from 'node:crypto';

import { plainPhoto } from './pictures.js';

/** Posts to a route that wants a `clientId`. */
export const write = (member, path, body) => member.post(path, { clientId: randomUUID(), ...body });

export const share = (member, post) => write(member, '/posts', { text: 'Hello', ...post });

export const tryToShare = (member, post) => share(member.try, post);

export const commentOn = (member, post, comment) =>
  write(member, `/posts/${post.id}/comments`, { text: 'Lovely', ...comment });

export const uploadPhoto = async (member) => (await member.upload(await plainPhoto())).id;
