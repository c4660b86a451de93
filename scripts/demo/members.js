import { subDays } from 'date-fns/subDays';

import { drawAvatar } from './drawings.js';

// Named after plants and weather, so that nobody takes them for real people.
const CAST = [
  ['Juniper Demo', 'single_woman', 'newcomer', 'First summer as a naturist. Sea swimmer, slow reader.'],
  ['Rowan & Sage Demo', 'couple', 'long_time', 'Twenty years of camping without laundry.'],
  ['Alder Demo', 'single_man', 'long_time', 'Volleyball, saunas and very long walks.'],
  ['Clover Demo', 'single_woman', 'curious', 'Still reading and asking questions. Be gentle!'],
  ['Ash & Fern Demo', 'couple', 'newcomer', 'Tried it on holiday and never looked back.'],
  ['Breeze Demo', 'other', 'long_time', 'I bring the spare sunscreen.'],
  ['Hazel Demo', 'single_woman', 'long_time', 'Happy to keep a first-timer company.'],
  ['Birch Demo', 'single_man', 'newcomer', 'Cyclist looking for quiet lakes.'],
  ['Willow & Reed Demo', 'couple', 'long_time', 'Two folding chairs and one small van.'],
  ['Marigold Demo', 'single_woman', 'newcomer', 'Paints dunes, badly and often.'],
  ['Cedar Demo', 'single_man', 'long_time', 'Sauna master on Sundays.'],
  ['Rain Demo', 'other', 'curious', 'Here for the body acceptance.'],
  ['Ivy & Moss Demo', 'couple', 'curious', 'Planning our first visit this year.'],
  ['Poppy Demo', 'single_woman', 'long_time', 'Third-generation naturist. Ask me anything.'],
  ['Flint Demo', 'single_man', 'curious', 'Hot springs first, beaches later.'],
  ['Laurel Demo', 'single_woman', 'newcomer', 'Yoga at sunrise, coffee right after.'],
  ['Heath & Briar Demo', 'couple', 'long_time', 'We look after the club garden.'],
  ['Linden Demo', 'single_man', 'newcomer', 'New in town and keen on picnics.'],
  ['Sky Demo', 'other', 'newcomer', 'Board games in the shade.'],
  ['Dahlia Demo', 'single_woman', 'curious', 'Looking for a friendly group to go with.'],
  ['Oak & Olive Demo', 'couple', 'long_time', 'Retired, and outdoors from May to October.'],
  ['Basil Demo', 'single_man', 'long_time', 'Cooks for twelve on one burner.'],
  ['Tansy Demo', 'single_woman', 'newcomer', 'Cold-water convert.'],
  ['Sorrel Demo', 'other', 'curious', 'Mostly listening, for now.'],
  ['Larch Demo', 'single_man', 'newcomer', 'Birdwatcher. The binoculars stay at home.'],
];
const MODERATOR = ['Meadow Demo', 'other', 'long_time', 'I help keep this a kind place.'];

export const DEMO_EMAILS = { member: 'juniper@example.com', moderator: 'meadow@example.com' };

export async function seedMembers(demo) {
  const { server } = demo;
  const today = new Date();

  async function join([name, accountType, experience, bio], index) {
    server.clock.set(subDays(today, 80 - 3 * index));
    const username = name.toLowerCase().replace(' demo', '').replace(' & ', '_');
    return server.join(name, {
      username,
      accountType,
      experience,
      bio,
      photo: await drawAvatar(index + 1, { accountType }),
    });
  }

  demo.moderator = await join(MODERATOR, -1);
  await server.command('moderator', { email: demo.moderator.email });
  for (const [index, member] of CAST.entries()) demo.members.push(await join(member, index));
}
