import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';

import { connectToBucket } from '../../platform/s3.js';
import { chattingPair, say } from '../../testing/chat.js';
import { plainClip } from '../../testing/clips.js';
import { plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';
import { storeMedia } from './store.js';

const server = await startTestServer();
after(() => server.stop());
const photo = await plainPhoto();

/** Everything that the store holds, half-written files included. */
async function storedNames() {
  const { S3_URL, DATA_DIR } = server.settings;
  if (!S3_URL) return fs.readdir(path.join(DATA_DIR, 'media'));
  const { client, bucket } = connectToBucket(S3_URL);
  const unfinished = await client.listIncompleteUploads(bucket, '', true).toArray();
  return [...(await server.context.files.keys()), ...unfinished.map(({ key }) => key)];
}

const countFiles = async (...ids) => {
  const names = await storedNames();
  return ids.map((id) => names.filter((name) => name.startsWith(id)).length);
};

async function wait(duration) {
  server.clock.advance(duration);
  await server.sweep();
}

test('an upload that is never attached goes after two days, and an attached one stays', async () => {
  const ana = await server.join('Ana');
  const { id, url } = await ana.upload(photo);
  await wait({ hours: 47 });
  assert.deepEqual(await countFiles(id, ana.photoId), [3, 3]);
  await wait({ hours: 2 });
  assert.deepEqual(await countFiles(id, ana.photoId), [0, 3]);
  assert.equal((await ana.try.get(url)).status, 404);
});

test('30 days after a deletion no file is left but the evidence that a report holds', async () => {
  const { ana, ben, id: conversationId } = await chattingPair(server);
  const [sent, reported, unattached] = [
    await ana.upload(photo),
    await ana.upload(photo),
    await ana.upload(await plainClip()),
  ];
  await say(ana.socket, conversationId, { mediaId: sent.id });
  const message = await say(ana.socket, conversationId, { mediaId: reported.id });
  await ana.delete('/me');
  await wait({ minutes: 1 });
  assert.deepEqual(await countFiles(unattached.id), [0]);

  await ben.post('/reports', { targetType: 'message', targetId: message.id, reason: 'other' });
  await wait({ days: 30 });
  assert.deepEqual(await countFiles(ana.photoId, sent.id, reported.id, ben.photoId), [0, 0, 3, 3]);
});

test('files written by an upload that then failed are erased, half-written ones too', async () => {
  const { files } = server.context;
  const written = [];
  async function write(key, content) {
    written.push(key);
    if (written.length === 1) return files.write(key, content);
    function* cutShort() {
      yield content;
      throw new Error('The power went');
    }
    await files.write(key, Readable.from(cutShort()));
  }
  await assert.rejects(storeMedia({ ...server.context, files: { write } }, { ownerId: null, bytes: photo }), /power/);
  assert.deepEqual(await countFiles(written[0]), [2]);
  await wait({ hours: 2 });
  assert.deepEqual(await countFiles(written[0]), [0]);
});
