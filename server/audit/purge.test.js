import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { unzipSync } from 'fflate';

import { listTables } from '../features/backup/catalogue.js';
import { sql } from '../platform/database/index.js';
import { messagesOf } from '../testing/chat.js';
import { uploadPhoto, write } from '../testing/feed.js';
import { startTestServer } from '../testing/server.js';
import { buildCommunity, PRIVATE, SECRET } from './community.js';

const server = await startTestServer();
after(server.stop);
const { secret, friend, moderator, directId, friendPost, place, post, media } = await buildCommunity(server);

const other = await server.join('Other');
await uploadPhoto(secret);
await secret.post('/requests', { kind: 'chat', toId: other.id, firstMessage: 'secret unanswered request' });
await secret.put(`/blocks/${(await server.join('Pest')).id}`);
await secret.post('/places', {
  name: 'Quiet cove',
  type: 'beach',
  countryCode: 'FR',
  description: 'secret suggestion',
});
await secret.post(`/places/${place.id}/gallery`, { mediaId: post.media[0].id });
await secret.patch('/me/notification-choices', { reactions: false });
await secret.post('/me/verification');
await secret.put('/me/verification/selfie', { mediaId: await uploadPhoto(secret) });
await moderator.post(`/moderation/members/${secret.id}/sanctions`, { action: 'warn', reason: 'secret warning' });
await secret.post(`/me/sanctions/${(await secret.get('/me/sanctions')).items[0].id}/appeal`, { text: 'secret appeal' });

const reported = await write(secret, '/posts', { text: 'secret evidence', mediaIds: [await uploadPhoto(secret)] });
await other.post('/reports', { targetType: 'post', targetId: reported.id, reason: 'spam' });
const herFiles = await server.db.column(sql`select id from media where owner_id = ${secret.id}`);

test('her export holds her account, her words and her files, and none of her friend’s words', async () => {
  const files = unzipSync(await secret.get('/me/export'));
  const words = Object.keys(files)
    .filter((name) => name.endsWith('.json'))
    .map((name) => Buffer.from(files[name]))
    .join();
  for (const what of [
    'mailbox@',
    'secret bio',
    'secret post',
    'secret comment',
    'secret review',
    'secret plan',
    'secret inner message',
    'secret warning',
  ]) {
    assert.ok(words.includes(what), what);
  }
  assert.doesNotMatch(words, /Hello to you|Good morning|friend_\d+@/);
  assert.ok(Object.keys(files).some((name) => name.startsWith(`media/${media.inner[0]}`)));
});

test('deleting ends her tokens and sockets, and she vanishes at once', async () => {
  const socket = await secret.connect();
  await secret.delete('/me');
  assert.equal(await socket.closed, 4401);
  assert.equal((await secret.try.get('/me')).status, 401);
  for (const path of [`/members/${secret.id}`, `/posts/${post.id}`, ...herFiles.map((id) => `/media/${id}`)]) {
    assert.ok([404, 410].includes((await friend.try.get(path)).status), path);
  }
  assert.doesNotMatch(JSON.stringify(await friend.get(`/posts/${friendPost.id}/comments`)), SECRET);
});

test('30 days on, only the text of her messages and a report’s evidence are left', async () => {
  server.clock.advance({ days: 30 });
  await server.sweep();

  const traces = {};
  for (const { name } of await listTables(server.db)) {
    for (const { row } of (await server.db.query(`select to_jsonb(kept) as row from ${name} kept`)).rows) {
      const columns = Object.keys(row).filter((column) => {
        const text = JSON.stringify(row[column]);
        return SECRET.test(text) || PRIVATE.test(text) || text.includes(secret.id);
      });
      if (columns.length > 0) traces[name] = [...new Set([...(traces[name] ?? []), ...columns])];
    }
  }
  assert.deepEqual(traces, { messages: ['text'], reports: ['snapshot'] });

  const keys = await server.context.files.keys();
  assert.deepEqual(
    herFiles.filter((id) => keys.some((key) => key.includes(id))),
    [reported.media[0].id],
  );
  const [first] = await messagesOf(friend, directId);
  assert.deepEqual([first.text, first.sender], ['secret inner greeting', null]);
});
