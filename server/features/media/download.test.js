import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { chattingPair, say, trySay } from '../../testing/chat.js';
import { plainClip } from '../../testing/clips.js';
import { plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(() => server.stop());
const { ana, ben, id: conversationId } = await chattingPair(server);
const outsider = await server.join('Cleo');

const statusesOf = (url, ...viewers) => Promise.all(viewers.map(async (viewer) => (await viewer.try.get(url)).status));

test('an upload is its owner’s alone until it is sent, and then its recipient’s too', async () => {
  const { id, url } = await ana.upload(await plainPhoto());
  assert.deepEqual(await statusesOf(url, server.visitor, outsider, ben, ana), [401, 404, 404, 200]);
  assert.equal((await trySay(ben.socket, conversationId, { mediaId: id })).code, 'invalid');

  await say(ana.socket, conversationId, { mediaId: id });
  for (const size of ['', '?size=thumb', '?size=small']) {
    assert.deepEqual(await statusesOf(url + size, server.visitor, outsider, ben, ana), [401, 404, 200, 200]);
  }
});

test('no cache may keep a photo or a clip', async () => {
  for (const [file, type] of [
    [await plainPhoto(), 'image/webp'],
    [await plainClip(), 'video/mp4'],
  ]) {
    const { headers, body } = await ana.try.get((await ana.upload(file)).url);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('content-type'), type);
    assert.equal(Number(headers.get('content-length')), body.length);
  }
});

test('a clip is served in the range asked for', async () => {
  const { url } = await ana.upload(await plainClip());
  const whole = await ana.get(url);
  const { length } = whole;
  const ask = (range) => ana.try.get(url, undefined, { range });

  const ranges = [
    ['0-1', 0, 1],
    ['100-', 100, length - 1],
    ['-10', length - 10, length - 1],
    ['5-99999999', 5, length - 1],
  ];
  for (const [range, start, end] of ranges) {
    const { status, headers, body } = await ask(`bytes=${range}`);
    assert.deepEqual([status, headers.get('content-range')], [206, `bytes ${start}-${end}/${length}`]);
    assert.deepEqual(body, whole.subarray(start, end + 1));
  }
  const beyond = await ask(`bytes=${length}-`);
  assert.deepEqual([beyond.status, beyond.headers.get('content-range')], [416, `bytes */${length}`]);
  for (const range of ['junk', 'bytes=0-1,5-6', 'lines=0-1']) assert.deepEqual((await ask(range)).body, whole);
});

test('a view-once clip comes whole, since there is no second request', async () => {
  const { id, url } = await ana.upload(await plainClip());
  const whole = await ana.get(url);
  await say(ana.socket, 'community', { mediaId: id, viewOnce: true });
  assert.deepEqual(await ben.get(url, undefined, { range: 'bytes=0-1' }), whole);
  assert.deepEqual(await statusesOf(url, ben), [410]);
});

test('an unknown size is invalid, and a file that has vanished is not found', async () => {
  const { id, url } = await ana.upload(await plainPhoto());
  assert.deepEqual(await statusesOf(`${url}?size=../x`, ana), [400]);
  await server.context.files.remove(id);
  assert.deepEqual(await statusesOf(url, ana), [404]);
});
