import { subHours } from 'date-fns/subHours';

import { raise } from '../../server/platform/context.js';
import {
  decide,
  publish,
  report,
  requestVerification,
  sanction,
  waitingAbout,
} from '../../server/testing/moderation.js';
import { drawAvatar } from './drawings.js';

const VERIFIED = [0, 1, 2, 5, 6, 8, 13, 16, 20];

/** Some verified members, and something waiting in each queue. The troublemakers join here, so nobody else is missed. */
export async function seedModeration({ server, members, moderator }) {
  const today = new Date();
  const hoursAgo = (hours) => server.clock.set(subHours(today, hours));
  const newcomer = async (name, bio, more) =>
    server.join(`${name} Demo`, {
      username: name.toLowerCase(),
      bio,
      photo: await drawAvatar(100 + name.length),
      ...more,
    });
  const selfieOf = async (index) => drawAvatar(index + 1, (await members[index].get('/me')).profile);

  hoursAgo(72);
  for (const index of VERIFIED) {
    await requestVerification(members[index], await selfieOf(index));
    await decide(
      moderator,
      'verifications',
      await waitingAbout(moderator, 'verifications', members[index]),
      'approve',
      { reason: '' },
    );
  }

  hoursAgo(50);
  const thistle = await newcomer('Thistle', 'Ask me about my discount codes.');
  const removed = await report(members[6], 'post', (await publish(thistle, 'Cheap sun hats, message me!')).id, 'spam');
  await decide(moderator, 'reports', removed, 'warn', { reason: 'Advertising is against the guidelines.' });

  hoursAgo(30);
  const nettle = await newcomer('Nettle', 'I say what I think.');
  await sanction(moderator, nettle, 'suspend', { days: 30, reason: 'Remarks about other members’ bodies.' });
  const [suspension] = (await nettle.get('/me/sanctions')).items;
  await nettle.post(`/me/sanctions/${suspension.id}/appeal`, {
    text: 'I have read the guidelines now, and I am sorry.',
  });

  hoursAgo(20);
  const advert = await publish(thistle, 'Last chance: two sun hats for the price of one.');
  await report(members[6], 'post', advert.id, 'spam', { note: 'The same account as the other day.' });
  await report(members[13], 'post', advert.id, 'spam');
  // Seeding runs with the daily caps lifted, so none can really be reached.
  await raise(server.context, 'capReached', { memberId: thistle.id, allowance: 'requestsDailyWhenNew' });

  hoursAgo(5);
  await report(members[3], 'user', thistle.id, 'fake_profile', { note: 'This looks like a shop, not a person.' });
  await requestVerification(members[7], await selfieOf(7));
  await newcomer('Yarrow', 'Just arrived.', { approved: false });
  await members[10].post('/places', {
    name: 'Heron Lake (fictional)',
    type: 'beach',
    countryCode: 'DE',
    description: 'A made-up lake for the demo. Follow the path behind the boathouse for ten minutes.',
  });
}
