import { subMinutes } from 'date-fns/subMinutes';

import { REACTIONS } from '../../rules/feed.js';
import { commentOn, share } from '../../server/testing/feed.js';
import { drawClip, drawLandscape } from './drawings.js';

// Members go by their place in the cast. `hours` is how long ago; a comment is `[by, text, the author's reply]`.
const POSTS = [
  {
    by: 0,
    hours: 70,
    text: 'New here, and a little nervous. Thank you all for such a warm welcome.',
    reactions: 9,
    comments: [
      [1, 'Everyone is nervous at first. Ask us anything.', 'I will, thank you!'],
      [4, 'Welcome!'],
    ],
  },
  {
    by: 6,
    hours: 52,
    text: 'For a first visit: a big towel, more sun cream than you think, and a good book.',
    reactions: 12,
    comments: [
      [0, 'Just the list I needed.'],
      [3, 'And a hat. Trust me.'],
    ],
  },
  {
    by: 2,
    hours: 44,
    text: 'Three slow days in the tent. I did not look at a clock once.',
    photos: 3,
    type: 'campground',
    reactions: 7,
  },
  {
    by: 0,
    hours: 30,
    text: 'I did it: my first afternoon at the beach. After ten minutes it felt entirely ordinary.',
    photos: 1,
    type: 'beach',
    reactions: 14,
    comments: [
      [2, 'That is how it went for me too.'],
      [7, 'So pleased for you.', 'Thank you!'],
    ],
  },
  {
    by: 1,
    hours: 26,
    text: 'Just for friends: the quiet end is past the second dune.',
    audience: 'friends',
    photos: 1,
    type: 'beach',
  },
  { by: 7, hours: 20, text: 'Worth passing on to anyone who is planning a first trip.', repostOf: 1, reactions: 2 },
  {
    by: 9,
    hours: 9,
    text: 'Steam, cold air and nobody in a hurry.',
    photos: 2,
    type: 'hot_spring',
    nudity: true,
    reactions: 5,
  },
  { by: 4, hours: 6, text: 'Two seconds of this morning’s sea.', clip: true, type: 'beach', reactions: 4 },
  {
    by: 3,
    hours: 3,
    text: 'This looks lovely. Who else is coming?',
    plan: true,
    reactions: 3,
    comments: [[1, 'We are!']],
  },
  {
    by: 1,
    hours: 1,
    text: 'First swim of the year. Cold, and completely worth it.',
    photos: 4,
    type: 'beach',
    reactions: 6,
    comments: [[6, 'Braver than me.', 'It is all in the first step.']],
  },
  { by: 0, hours: 0.8, text: 'Packing for the weekend does not take long.', isStory: true },
  { by: 2, hours: 0.6, text: 'Coffee with a view', photos: 2, type: 'campground', isStory: true },
  { by: 4, hours: 0.4, text: 'Sauna night', photos: 1, type: 'sauna', isStory: true },
  { by: 6, hours: 0.2, text: '', clip: true, type: 'beach', isStory: true },
];

async function uploadDrawings(author, seed, { photos = 0, clip, type }) {
  const drawings = clip
    ? [drawClip(seed, { type })]
    : Array.from({ length: photos }, (_, index) => drawLandscape(`${seed} ${index}`, { type }));
  return Promise.all(drawings.map(async (drawing) => (await author.upload(await drawing)).id));
}

async function respond(members, author, post, { reactions = 0, comments = [] }) {
  const readers = members.filter((member) => member !== author).slice(0, reactions);
  for (const [index, reader] of readers.entries()) {
    await reader.put(`/posts/${post.id}/reaction`, { kind: REACTIONS[(index * index) % REACTIONS.length] });
  }
  for (const [by, text, reply] of comments) {
    const comment = await commentOn(members[by], post, { text });
    if (reply) await commentOn(author, post, { text: reply, parentId: comment.id });
  }
}

export async function seedFeed({ server, members, places, plans }) {
  const now = new Date();
  const shared = [];
  for (const [index, entry] of POSTS.entries()) {
    const { by, hours, text, type, audience, nudity, isStory, plan, repostOf } = entry;
    const author = members[by];
    server.clock.set(subMinutes(now, hours * 60));
    const post = await share(author, {
      text,
      audience,
      nudity,
      isStory,
      mediaIds: await uploadDrawings(author, `post ${index}`, entry),
      placeId: places.find((place) => place.type === type)?.id,
      planId: plan && plans[0]?.id,
      repostOfId: shared[repostOf]?.id,
    });
    shared.push(post);
    await respond(members, author, post, entry);
  }
}
