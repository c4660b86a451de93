import { randomUUID } from 'node:crypto';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { befriend, joinConnected, messagesOf, received, say, textsOf, trySay } from '../../testing/chat.js';
import { report } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';
import { createGroup, renameGroup, setGroupMembers } from './groups.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const seat = (id, host, guests) =>
  server.context.transaction((context) =>
    setGroupMembers(context, id, [
      { memberId: host.id, host: true },
      ...guests.map((guest) => ({ memberId: guest.id })),
    ]),
  );

async function groupOf(host, guests) {
  const id = randomUUID();
  await createGroup(server.context, { id, title: 'Picnic' });
  await seat(id, host, guests);
  return id;
}

test('joining a plan’s group opens its history, and leaving ends access but not the right to report', async () => {
  const [host, guest] = [await joinConnected(server, 'Host'), await joinConnected(server, 'Guest')];
  const id = await groupOf(host, []);
  const early = await say(host.socket, id, 'Bring water');
  assert.equal((await trySay(guest.socket, id, 'Hi')).code, 'not_found');

  await seat(id, host, [guest]);
  await renameGroup(server.context, id, 'Lake picnic');
  const { kind, title, unread } = await guest.get(`/conversations/${id}`);
  assert.deepEqual([kind, title, unread, await textsOf(guest, id)], ['plan', 'Lake picnic', 0, ['Bring water']]);
  await say(guest.socket, id, 'Will do');

  await seat(id, host, []);
  const late = await say(host.socket, id, 'Meet at the pier');
  assert.deepEqual(
    (await received(guest.socket, 'message.new')).map(({ text }) => text),
    ['Will do'],
  );
  assert.equal((await guest.try.get(`/conversations/${id}/messages`)).status, 404);
  await assert.rejects(report(guest, 'message', late.id), /404/);
  await report(guest, 'message', early.id);
});

test('hide rules give way between host and attendee, but not between attendees', async () => {
  const [host, couple] = await Promise.all(
    ['Host', 'Pair'].map((name) => joinConnected(server, name, { accountType: 'couple' })),
  );
  const woman = await joinConnected(server, 'Wanda', { hideFromCouples: true });
  const id = await groupOf(host, [couple, woman]);
  await say(woman.socket, id, 'Running late');

  const seenBy = async (member) => [(await received(member.socket, 'message.new')).length, await textsOf(member, id)];
  assert.deepEqual(await seenBy(host), [1, ['Running late']]);
  assert.deepEqual(await seenBy(couple), [0, []]);
});

test('a shared plan shows its card only to those who may see the plan', async () => {
  const [host, friend, stranger] = await Promise.all(
    ['Host', 'Friend', 'Stranger'].map((name) => joinConnected(server, name)),
  );
  await befriend(host, friend);
  const place = await (
    await server.joinAsModerator()
  ).post('/places', { name: 'Test Lake', type: 'beach', description: 'A lake.', lat: 52.4, lng: 13.2 });
  const inHours = (hours) => new Date(server.clock.now().getTime() + hours * 3_600_000);
  const { id: planId } = await host.post('/plans', {
    placeId: place.id,
    title: 'Friends only',
    description: '',
    startsAt: inHours(24),
    endsAt: inHours(26),
    audience: 'friends',
  });

  await say(host.socket, 'community', { planId });
  for (const [member, title] of [
    [friend, 'Friends only'],
    [stranger, undefined],
  ]) {
    const live = await member.socket.next('message.new');
    assert.equal(live.plan?.title, title);
    assert.deepEqual((await messagesOf(member, 'community')).at(-1), live);
  }
  assert.equal((await trySay(stranger.socket, 'community', { planId })).code, 'invalid');
});
