import { addDays } from 'date-fns/addDays';

import { befriend, openChat, say } from '../testing/chat.js';
import { uploadPhoto, write } from '../testing/feed.js';

// Everything of the protected member's contains "secret". What only her friends or guests may see has "inner" too.
export const SECRET = /secret/i;
export const INNER = /secret inner/;
/** Her email address, birth date and geohash, which no other member may ever see. */
export const PRIVATE = /mailbox@|1971-02-03|u33db/;

export function planBody(server, placeId, details) {
  const startsAt = addDays(server.clock.now(), 3);
  return { placeId, title: 'Picnic', description: '', startsAt, endsAt: addDays(startsAt, 1), ...details };
}

/** A member who uses every feature, and her friend, who passes on what she shares in every way there is. */
export async function buildCommunity(server) {
  const moderator = await server.joinAsModerator();
  const friend = await server.join('Friend');
  const secret = await server.join('Secret Name', {
    username: 'secret_handle',
    email: 'mailbox@example.com',
    accountType: 'single_woman',
    birthDate: '1971-02-03',
    bio: 'secret bio',
  });
  await secret.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33db' });
  await befriend(secret, friend);

  const [place] = (await friend.get('/places')).items;
  const community = {
    server,
    moderator,
    friend,
    secret,
    place,
    directId: await openChat(secret, friend, 'secret inner greeting'),
    friendPost: await write(friend, '/posts', { text: 'Good morning' }),
    friendStory: await write(friend, '/posts', { text: 'Sunrise', isStory: true }),
    friendPlan: await friend.post('/plans', planBody(server, place.id)),
  };
  return { ...community, ...(await shareEverything(community)) };
}

/** One round of her activity. It can be repeated while others listen. */
export async function shareEverything({
  server,
  secret,
  friend,
  place,
  directId,
  friendPost,
  friendStory,
  friendPlan,
}) {
  const media = { open: [secret.photoId], inner: [] };
  async function photo(circle) {
    media[circle].push(await uploadPhoto(secret));
    return media[circle].at(-1);
  }

  const post = await write(secret, '/posts', {
    text: 'secret post',
    mediaIds: [await photo('open')],
    placeId: place.id,
  });
  const story = await write(secret, '/posts', { text: 'secret story', mediaIds: [await photo('open')], isStory: true });
  const innerPost = await write(secret, '/posts', {
    text: 'secret inner post',
    mediaIds: [await photo('inner')],
    audience: 'friends',
  });
  const comment = await write(secret, `/posts/${friendPost.id}/comments`, { text: 'secret comment' });
  await write(secret, '/posts', { text: 'secret note', repostOfId: friendPost.id });
  await secret.put(`/posts/${friendPost.id}/reaction`, { kind: 'like' });
  await secret.put(`/stories/${friendStory.id}/view`);

  await secret.put(`/places/${place.id}/drop-in`, { when: 'now' });
  await secret.put(`/places/${place.id}/rating`, { rating: 5, text: 'secret review' });
  const placeComment = await write(secret, `/places/${place.id}/comments`, { text: 'secret tip' });

  const plan = await secret.post(
    '/plans',
    planBody(server, place.id, { title: 'secret plan', meetingPoint: 'secret inner gate' }),
  );
  const innerPlan = await secret.post(
    '/plans',
    planBody(server, place.id, { title: 'secret inner plan', audience: 'friends' }),
  );
  await friend.put(`/plans/${plan.id}/attendance`, {});
  await secret.put(`/plans/${friendPlan.id}/attendance`, {});

  const [hers, his] = [await secret.connect(), await friend.connect()];
  hers.send('typing.start', { conversationId: 'community' });
  const message = await say(hers, 'community', { text: 'secret hello', mediaId: await photo('open') });
  const viewOnce = await say(hers, 'community', { mediaId: await uploadPhoto(secret), viewOnce: true });
  const direct = await say(hers, directId, { text: 'secret inner message', mediaId: await photo('inner') });
  await say(hers, plan.id, 'secret inner directions');
  await say(hers, friendPlan.id, 'secret offer of a lift');

  const reply = await say(his, 'community', { text: 'Hello to you', replyToId: message.id });
  await secret.put(`/messages/${reply.id}/reaction`, { kind: 'like' });
  await write(friend, '/posts', { text: 'Worth a look', repostOfId: post.id });
  await write(friend, `/posts/${friendPost.id}/comments`, { text: 'Agreed', parentId: comment.id });
  for (const { id: planId } of [plan, innerPlan]) {
    await write(friend, '/posts', { text: 'Come along', planId });
    await say(his, 'community', { planId });
  }
  await Promise.all([hers.close(), his.close()]);

  return { media, post, story, innerPost, comment, placeComment, plan, innerPlan, message, viewOnce, direct, reply };
}
