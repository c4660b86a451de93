import { daysAfter, fromWallClock, toWallClock } from '../../rules/wallClock.js';
import { say } from '../../server/testing/chat.js';

/** `host` and the guests are places in the cast; `day` counts from today, and `saturday` is the coming one. */
const schedule = (saturday) => [
  {
    host: 1,
    day: -12,
    hours: ['11:00', '16:00'],
    going: [0, 2, 6, 8],
    title: 'Lazy day with board games',
    chat: [
      [1, 'We are bringing the big blanket and three games.'],
      [2, 'I want a rematch.'],
    ],
  },
  {
    host: 0,
    day: -20,
    hours: ['10:00', '13:00'],
    going: [1, 5, 7],
    title: 'Swim and a long breakfast',
    chat: [
      [5, 'I can bring rolls and jam.'],
      [0, 'Lovely. I will see to the coffee.'],
    ],
  },
  {
    host: 6,
    day: saturday,
    hours: ['11:00', '15:00'],
    going: [0, 1, 3, 9],
    capacity: 8,
    newcomerFriendly: true,
    title: 'First-timers’ picnic',
    description:
      'A small, unhurried afternoon. We meet dressed, walk in together, and everyone goes at their own pace.',
    meetingPoint: 'By the noticeboard in the car park. Look for the yellow parasol.',
    bring: 'A towel, water and something to share',
    chat: [
      [6, 'Welcome, all. No question is too small for this chat.'],
      [3, 'May I keep a sarong on at first?'],
      [6, 'Of course. Keep it on all day if you like.'],
      [1, 'We have two free seats in the van, from the station.'],
      [0, 'I would love one of those.'],
    ],
  },
  {
    host: 0,
    day: saturday + 1,
    hours: ['09:00', '12:00'],
    going: [2, 5],
    asking: [11, 12],
    capacity: 5,
    needsApproval: true,
    title: 'Morning swim and coffee',
    description: 'In the water by half past nine, then coffee from a flask for as long as it lasts.',
    meetingPoint: 'The bench at the end of the main path.',
    chat: [
      [0, 'The forecast says calm water.'],
      [2, 'I will be at the bench a little early.'],
    ],
  },
  {
    host: 10,
    day: saturday + 4,
    hours: ['18:00', '21:00'],
    going: [4, 7, 13, 14],
    capacity: 3,
    title: 'Quiet evening, good company',
  },
  {
    host: 2,
    day: saturday + 7,
    hours: ['13:00', '17:00'],
    going: [1, 5, 8, 17, 18],
    title: 'Volleyball for all levels',
    newcomerFriendly: true,
  },
  {
    host: 15,
    day: saturday + 15,
    hours: ['07:30', '09:30'],
    going: [6, 9],
    capacity: 10,
    title: 'Sunrise yoga',
    bring: 'A mat and a large towel',
  },
];

export async function seedPlans({ server, members, places, plans }) {
  const today = new Date();
  for (const [index, entry] of schedule(6 - today.getDay() || 7).entries()) {
    const { host, day, hours, going, asking = [], chat = [], ...details } = entry;
    const { id: placeId, timeZone } = places[index % places.length];
    const date = daysAfter(toWallClock(today, timeZone).date, day);
    const [startsAt, endsAt] = hours.map((time) => fromWallClock({ date, time }, timeZone));
    server.clock.set(today);
    server.clock.advance({ days: Math.min(day, 0) - 2 });

    const plan = await members[host].post('/plans', {
      description: 'Everyone is welcome. Come for an hour or stay to the end.',
      placeId,
      startsAt,
      endsAt,
      ...details,
    });
    for (const guest of going) {
      await members[guest].put(`/plans/${plan.id}/waitlist`);
      if (plan.needsApproval) await members[host].post(`/plans/${plan.id}/attendees/${members[guest].id}/approve`);
    }
    for (const guest of asking) {
      await members[guest].put(`/plans/${plan.id}/attendance`, {
        note: 'This would be my first time. May I come along?',
      });
    }
    for (const [who, words] of chat) {
      server.clock.advance({ minutes: 7 });
      const socket = await members[who].connect();
      await say(socket, plan.id, words);
      await socket.close();
    }
    if (day > 0) plans.push(plan);
  }
}
