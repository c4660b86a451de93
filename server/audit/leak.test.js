import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { unzipSync } from 'fflate';
import WebSocket from 'ws';

import { befriend, openChat } from '../testing/chat.js';
import { write } from '../testing/feed.js';
import { startTestServer } from '../testing/server.js';
import { listRoutes, settle } from './calls.js';
import { buildCommunity, INNER, PRIVATE, SECRET, shareEverything } from './community.js';
import { listSocketEvents } from './socketCalls.js';

const server = await startTestServer();
after(server.stop);
const community = await buildCommunity(server);
const { secret, friend, moderator, friendPost, friendPlan, plan, media } = community;
const routes = await listRoutes(community);
const steadyRoutes = routes.filter(({ changesStanding }) => !changesStanding);

/** A connected member who lives near her and takes part in the same things. */
async function neighbour(name, profile) {
  const member = await server.join(name, profile);
  await member.patch('/me/profile', { showInNearby: true, approxGeohash: 'u33dc' });
  await befriend(member, friend);
  await write(member, `/posts/${friendPost.id}/comments`, { text: 'Morning' });
  await member.put(`/plans/${friendPlan.id}/attendance`, {});
  return Object.assign(member, { socket: await member.connect() });
}

/** One who also was her friend, chatted with her and joined her plan, until `fallOut`. */
async function formerFriend(name, fallOut) {
  const member = await neighbour(name);
  await befriend(secret, member);
  await openChat(secret, member, 'secret first words');
  await member.put(`/plans/${plan.id}/attendance`, {});
  await member.socket.drain();
  member.socket.frames.length = 0;
  await fallOut(member);
  return member;
}

const viewers = {
  'signed out': server.visitor,
  'without a photo': await server.signIn('new@example.com'),
  lapsed: await formerFriend('Lapsed', (member) => member.post('/me/membership/simulated-lapse', { state: 'expired' })),
  suspended: await formerFriend('Suspended', ({ id }) =>
    moderator.post(`/moderation/members/${id}/sanctions`, { action: 'suspend', reason: 'Spam' }),
  ),
  'blocked by her': await formerFriend('Blocked', ({ id }) => secret.put(`/blocks/${id}`)),
  'who blocked her': await formerFriend('Blocker', (member) => member.put(`/blocks/${secret.id}`)),
  'hidden from': await secret
    .patch('/me/profile', { hideFromCouples: true })
    .then(() => neighbour('Couple', { accountType: 'couple' })),
};
const stranger = await neighbour('Stranger');
await shareEverything(community);

function readable({ headers, body }) {
  if (headers.get('content-type') === 'application/zip')
    return Object.values(unzipSync(body))
      .map((file) => Buffer.from(file))
      .join();
  return Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
}

/** Everything that a viewer can get from every route and socket event, as `{source, path, text, isFile}`. */
async function everythingSeenBy(viewer) {
  const seen = [];
  if (viewer.socket?.raw.readyState === WebSocket.OPEN) {
    for (const { event, inputs } of listSocketEvents(community)) {
      for (const input of inputs) viewer.socket.send(event, settle(input));
    }
    await viewer.socket.drain();
  }
  for (const { name, paths, inputs, call } of steadyRoutes) {
    for (const path of paths) {
      for (const input of inputs) {
        const answer = await call(viewer, path, input);
        assert.ok(answer.status < 500, `${name} answered ${answer.status}`);
        const isFile = /^(image|video)/.test(answer.headers.get('content-type'));
        seen.push({ source: name, path, isFile, text: isFile ? '' : readable(answer) });
      }
    }
  }
  for (const frame of viewer.socket?.frames ?? []) seen.push({ source: frame.event, text: JSON.stringify(frame) });
  return seen;
}

function leaks(seen, words, mediaIds) {
  const shows = ({ text, path, isFile }) =>
    words.test(text) || PRIVATE.test(text) || mediaIds.some((id) => text.includes(id) || (isFile && path.includes(id)));
  return [...new Set(seen.filter(shows).map(({ source }) => source))];
}

const allMedia = [...media.open, ...media.inner, community.viewOnce.id];

test('what is hidden answers exactly like what does not exist', async () => {
  const hers = [
    'secret',
    'post',
    'story',
    'innerPost',
    'comment',
    'placeComment',
    'plan',
    'innerPlan',
    'message',
    'direct',
  ];
  const ids = new RegExp([...hers.map((name) => community[name].id), community.directId, ...allMedia].join('|'), 'g');
  for (const { name, paths, inputs, call } of steadyRoutes) {
    for (const path of paths.filter((path) => path.match(ids))) {
      const hidden = await call(viewers['hidden from'], path, inputs[0]);
      const unknown = await call(
        viewers['hidden from'],
        path.replace(ids, () => randomUUID()),
        inputs[0],
      );
      assert.deepEqual([hidden.status, hidden.body], [unknown.status, unknown.body], name);
    }
  }
});

for (const [kind, viewer] of Object.entries(viewers)) {
  test(`a viewer ${kind} gets nothing of hers`, async () => {
    // A blocker needs the name in order to unblock.
    const expected = viewer === viewers['who blocked her'] ? ['GET /blocks', 'GET /me/export'] : [];
    assert.deepEqual(leaks(await everythingSeenBy(viewer), SECRET, allMedia), expected);
  });
}

test('a member who is not her friend gets only what she shares with all members', async () => {
  const seen = await everythingSeenBy(stranger);
  // The walk joins her open plan, and a confirmed guest is told the meeting point.
  const beforeJoining = seen.filter(({ source }) => source.startsWith('GET'));
  assert.deepEqual(leaks(beforeJoining, INNER, media.inner), []);
  assert.deepEqual(leaks(seen, /inner (post|plan|message|greeting)/, media.inner), []);
});

test('the same walk as her friend finds everything, so the refusals above mean something', async () => {
  const seen = await everythingSeenBy(friend);
  const all = seen.map(({ text }) => text).join();
  const shared = ['bio', 'post', 'story', 'comment', 'note', 'review', 'tip', 'plan', 'hello', 'offer of a lift'];
  const inner = ['post', 'plan', 'gate', 'greeting', 'message', 'directions'].map((what) => `inner ${what}`);
  for (const what of [...shared, ...inner]) assert.ok(all.includes(`secret ${what}`), what);
  for (const id of allMedia)
    assert.ok(
      seen.some(({ isFile, path }) => isFile && path.includes(id)),
      id,
    );
  assert.doesNotMatch(all, PRIVATE);
});

test('no answer tells a member who has blocked them, not even by an id', async () => {
  const [avoided, blocker] = [await server.join('Avoided'), await server.join('Wary')];
  await blocker.put(`/blocks/${avoided.id}`);
  assert.deepEqual(leaks(await everythingSeenBy(avoided), new RegExp(`${blocker.id}|blocked_?with`, 'i'), []), []);
});

test('the routes that change a viewer’s standing give nothing of hers either', async () => {
  for (const { name, paths, inputs, call } of routes.filter(({ changesStanding }) => changesStanding)) {
    const viewer = await server.join('Passer-by', { accountType: 'couple' });
    assert.doesNotMatch(readable(await call(viewer, paths[0], inputs[0])), SECRET, name);
    assert.doesNotMatch(readable(await viewer.try.get('/blocks')), SECRET, name);
  }
});

test('only the routes named here are open without a membership', async () => {
  const named = (access) =>
    routes
      .filter((route) => route.access === access)
      .map(({ name }) => name)
      .sort();
  assert.deepEqual(named('public'), [
    'GET /about/{page}',
    'GET /health',
    'GET /openapi.json',
    'GET /policies/{page}',
    'GET /server',
    'POST /auth/apple',
    'POST /auth/email-code',
    'POST /auth/revoke',
    'POST /auth/verify',
  ]);
  assert.deepEqual(
    named('account').filter((name) => !/ \/(me|blocks|media)\b/.test(name)),
    ['DELETE /plans/{id}/attendance', 'POST /auth/sign-out', 'POST /plans/{id}/cancel', 'POST /reports'],
  );
  assert.deepEqual(
    routes.filter(({ name, access }) => name.includes('/moderation/') && access !== 'moderator'),
    [],
  );
});
