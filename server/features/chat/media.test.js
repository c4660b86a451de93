import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { chattingPair, joinConnected, messagesOf, say, trySay } from '../../testing/chat.js';
import { plainClip } from '../../testing/clips.js';
import { uploadPhoto } from '../../testing/feed.js';
import { report } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const statusOf = async (member, path) => (await member.try.get(path)).status;

async function sendViewOnce() {
  const [sender, viewer] = [await joinConnected(server, 'Sender'), await joinConnected(server, 'Viewer')];
  const mediaId = await uploadPhoto(sender);
  const { id } = await say(sender.socket, 'community', { mediaId, viewOnce: true });
  return { sender, viewer, mediaId, id, paths: [`/messages/${id}/view-once`, `/media/${mediaId}`] };
}

const stateFor = async (member, id) =>
  (await messagesOf(member, 'community')).find((message) => message.id === id).viewOnce.state;

test('a chat photo is for the participants, and only until it is deleted', async () => {
  const { ana, ben, id } = await chattingPair(server);
  const sent = await say(ana.socket, id, { mediaId: await uploadPhoto(ana), nudity: true });
  assert.deepEqual(await ben.socket.next('message.new'), sent);
  assert.equal(sent.nudity, true);
  const askers = [server.visitor, await server.join(), ben];
  assert.deepEqual(await Promise.all(askers.map((asker) => statusOf(asker, sent.media.url))), [401, 404, 200]);

  await ana.delete(`/messages/${sent.id}`);
  assert.equal(await statusOf(ben, sent.media.url), 404);
});

test('an upload is sent once, by its owner, and is not used up by a refusal', async () => {
  const { ana, ben, id } = await chattingPair(server);
  const mediaId = await uploadPhoto(ana);
  assert.equal((await trySay(ben.socket, id, { mediaId })).code, 'invalid');
  assert.equal((await trySay(ana.socket, id, { mediaId, viewOnce: true })).code, 'invalid');
  const sent = await say(ana.socket, id, { clientId: 'photo', mediaId });
  assert.deepEqual(await say(ana.socket, id, { clientId: 'photo', mediaId }), sent);
  assert.equal((await trySay(ana.socket, id, { mediaId })).code, 'invalid');
});

test('a GIF comes from the library', async () => {
  const { ana, id } = await chattingPair(server);
  const [gif] = (await ana.get('/gifs')).items;
  assert.deepEqual((await say(ana.socket, id, { gifId: gif.id })).gif, gif);
  assert.equal((await trySay(ana.socket, id, { gifId: 'unknown' })).code, 'invalid');
});

test('view-once media is in no list, preview, quote or thumbnail, and cannot be attached elsewhere', async () => {
  const { sender, viewer, mediaId, id, paths } = await sendViewOnce();
  await say(viewer.socket, 'community', { text: 'Ooh', replyToId: id });
  const everything = [await viewer.get('/conversations'), await messagesOf(viewer, 'community'), viewer.socket.frames];
  assert.doesNotMatch(JSON.stringify(everything), new RegExp(mediaId));

  for (const member of [sender, viewer]) {
    for (const path of paths) {
      assert.equal(await statusOf(member, `${path}?size=thumb`), 404);
      await fetch(server.url + path, { method: 'HEAD', headers: { authorization: `Bearer ${member.token}` } });
    }
    assert.equal((await trySay(member.socket, 'community', { mediaId })).code, 'invalid');
    assert.equal(
      (await member.try.post('/posts', { clientId: 'again', text: 'Look', mediaIds: [mediaId] })).status,
      400,
    );
    assert.equal(await stateFor(member, id), 'ready');
  }
});

test('of several devices that open view-once media at once one gets it, and others still get their turn', async () => {
  const { viewer, id, paths } = await sendViewOnce();
  const answers = await Promise.all([...paths, ...paths].map((path) => viewer.try.get(path)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 410, 410, 410]);
  assert.match(answers.find(({ status }) => status === 200).headers.get('cache-control'), /no-store/);
  assert.equal((await viewer.socket.next('message.update')).viewOnce.state, 'opened');

  const third = await server.join();
  assert.equal(await stateFor(third, id), 'ready');
  assert.deepEqual([await statusOf(third, paths[1]), await statusOf(third, paths[0])], [200, 410]);
});

test('a view-once clip plays once', async () => {
  const sender = await joinConnected(server, 'Sender');
  const { id: mediaId } = await sender.upload(await plainClip({ seconds: 1 }));
  const { id, viewOnce } = await say(sender.socket, 'community', { mediaId, viewOnce: true });
  assert.deepEqual(viewOnce, { kind: 'video', state: 'ready' });

  const viewer = await server.join();
  const { status, headers } = await viewer.try.get(`/messages/${id}/view-once`);
  assert.deepEqual([status, headers.get('content-type')], [200, 'video/mp4']);
  assert.equal(await statusOf(viewer, `/messages/${id}/view-once`), 410);
});

test('view-once media is unknown to someone its sender has blocked', async () => {
  const { sender, viewer, paths } = await sendViewOnce();
  await sender.put(`/blocks/${viewer.id}`);
  for (const path of paths) assert.equal(await statusOf(viewer, path), 404);
  await sender.delete(`/blocks/${viewer.id}`);
  assert.equal(await statusOf(viewer, paths[0]), 200);
});

test('view-once media is erased after 24 hours, unless a report holds it for moderators', async () => {
  const [plain, held] = [await sendViewOnce(), await sendViewOnce()];
  const moderator = await server.joinAsModerator();
  await held.viewer.get(held.paths[0]);
  await report(held.viewer, 'message', held.id);
  server.clock.advance({ hours: 24 });
  await server.sweep();

  for (const path of [...plain.paths, ...held.paths]) assert.equal(await statusOf(plain.viewer, path), 410);
  assert.equal(await stateFor(plain.viewer, plain.id), 'expired');
  const { rows } = await server.db.query('select id from media where id = any ($1)', [[plain.mediaId, held.mediaId]]);
  assert.deepEqual(rows, [{ id: held.mediaId }]);
  assert.deepEqual([await statusOf(moderator, held.paths[1]), await statusOf(moderator, held.paths[1])], [200, 200]);
  await assert.rejects(report(plain.viewer, 'message', plain.id), /404/);
});
