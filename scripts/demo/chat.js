import { subMinutes } from 'date-fns/subMinutes';

import { askToChat, befriend, openChat, say } from '../../server/testing/chat.js';
import { drawLandscape } from './drawings.js';

const HOUR = 60;
const DAY = 24 * HOUR;

// Members are named by their place in the cast, where 0 is whom people sign in as.
const FRIENDSHIPS = [
  [0, 1],
  [0, 2],
  [0, 6],
  [0, 9],
  [0, 13],
  [1, 2],
  [1, 4],
  [1, 8],
  [2, 7],
  [6, 3],
  [6, 13],
  [6, 15],
  [9, 15],
];

// A line is [who, what]. The first is the request, and the first member has read all but the last `unread`.
const CHATS = [
  {
    with: 1,
    minutesAgo: 3 * DAY,
    lines: [
      [0, 'Hello! I saw that you camp a lot. Is there a site you would suggest for a first weekend?'],
      [1, 'Pick a small one with a lake. People say hello, and nobody minds if you keep a sarong on.'],
      [0, 'That is reassuring. Anything I should pack?'],
      [1, 'A towel to sit on, twice the sunscreen you think you need, and warm socks for the evening.'],
      [0, 'Socks! Noted.', { reaction: 'laugh' }],
    ],
  },
  {
    with: 9,
    minutesAgo: DAY,
    lines: [
      [9, 'Hi Juniper, we met on the dune walk. I finished that sketch.'],
      [0, 'Oh, do show me.'],
      [9, 'Be kind.', { picture: 'beach', reaction: 'love' }],
      [0, 'You caught the light exactly.', { replies: true }],
    ],
  },
  {
    with: 6,
    minutesAgo: 2 * HOUR,
    unread: 2,
    lines: [
      [6, 'Welcome! I often keep first-timers company, if that would help.'],
      [0, 'It really would. I am fine once I am in the water. It is the walk there that worries me.'],
      [6, 'Everyone says that. It lasts about four minutes.', { reaction: 'sun' }],
      [0, 'I can do four minutes.'],
      [6, 'Saturday looks warm. Shall we go early, while it is quiet?'],
      [6, 'I will bring a flask of tea.'],
    ],
  },
];

const COMMUNITY = [
  [13, 'Good morning, all. Who is getting outside this weekend?'],
  [8, 'We are taking the van to the coast, if the wind drops.'],
  [3, 'A beginner’s question: is it all right to stay dressed at first?'],
  [
    13,
    'At most beaches, yes. Some clubs and saunas have their own rules, so ask ahead.',
    { replies: true, reaction: 'like' },
  ],
  [10, 'The view from the sauna porch this morning.', { picture: 'sauna', reaction: 'love' }],
  [5, 'Found a new spot. One look each!', { picture: 'hot_spring', viewOnce: true }],
  [22, 'The lake is 14 degrees, and I have never felt more awake.'],
];

export async function seedChat({ server, members }) {
  const today = new Date();
  const goBack = (minutes) => server.clock.set(subMinutes(today, minutes));
  const sockets = new Map();
  const socketOf = async (who) => sockets.get(who) ?? sockets.set(who, await members[who].connect()).get(who);

  async function markRead(who, { conversationId, id }) {
    const socket = await socketOf(who);
    socket.send('message.read', { conversationId, messageId: id });
    await socket.drain();
  }

  async function play(conversationId, lines, { unread, reactorFor }) {
    const said = [];
    for (const [who, text, { picture, viewOnce, replies, reaction } = {}] of lines) {
      server.clock.advance({ minutes: 4 });
      const media =
        picture && (await members[who].upload(await drawLandscape(who, { type: picture, width: 1200, height: 900 })));
      const content = { text, mediaId: media?.id, viewOnce, replyToId: replies && said.at(-1).id };
      said.push(await say(await socketOf(who), conversationId, content));
      if (reaction) await members[reactorFor(who)].put(`/messages/${said.at(-1).id}/reaction`, { kind: reaction });
    }
    await markRead(0, said.at(-1 - unread));
    return said.at(-1);
  }

  goBack(4 * DAY);
  for (const [one, other] of FRIENDSHIPS) await befriend(members[one], members[other]);

  for (const { with: peer, minutesAgo, unread = 0, lines } of CHATS) {
    goBack(minutesAgo);
    const otherThan = (who) => (who === 0 ? peer : 0);
    const [[asker, firstMessage], ...rest] = lines;
    const id = await openChat(members[asker], members[otherThan(asker)], firstMessage);
    await markRead(peer, await play(id, rest, { unread, reactorFor: otherThan }));
  }

  goBack(HOUR);
  await play('community', COMMUNITY, { unread: 2, reactorFor: () => 6 });
  await askToChat(members[3], members[0], 'Hi! I am new too, and would love to hear how your first visit went.');
  await members[15].post('/requests', { kind: 'friend', toId: members[0].id });
  await askToChat(members[0], members[7], 'Hello! Which of those quiet lakes do you like best?');
  for (const socket of sockets.values()) await socket.close();
}
