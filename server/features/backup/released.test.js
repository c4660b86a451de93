import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { textsOf } from '../../testing/chat.js';
import { runCli } from '../../testing/process.js';
import { startTestServer } from '../../testing/server.js';
import { createStorage } from '../../testing/storage.js';

// Each archive was written by a release, with `node scripts/saveRelease.js`, and is never rewritten.
const RELEASED = path.join(import.meta.dirname, '../../testing/released');

for (const release of await fs.readdir(RELEASED)) {
  test(`the data of ${release} opens whole`, async (t) => {
    const storage = await createStorage();
    assert.match((await runCli(['restore', path.join(RELEASED, release)], storage.env)).output, /^Restored/);
    const server = await startTestServer({ storage });
    t.after(server.stop);
    server.clock.set('2027-01-06T13:00:00Z');

    const member = await server.signIn('mailbox@example.com');
    const { gate, profile } = await member.get('/me');
    assert.deepEqual([gate, profile.bio, profile.birthDate], ['open', 'secret bio', '1971-02-03']);
    assert.equal((await member.get('/friends')).items[0].displayName, 'Friend');

    const post = (await member.get('/feed')).items.find(({ text }) => text === 'secret post');
    assert.equal((await member.try.get(post.media[0].url)).status, 200);
    assert.equal((await member.get(`/places/${post.place.id}`)).ratingAvg, 5);

    const direct = (await member.get('/conversations')).items.find(({ kind }) => kind === 'direct');
    assert.deepEqual(await textsOf(member, direct.id), ['secret inner greeting', 'secret inner message']);

    const { id } = (await member.get('/me/plans')).items.find(({ title }) => title === 'secret plan');
    const plan = await member.get(`/plans/${id}`);
    assert.deepEqual([plan.meetingPoint, plan.attendeeCount], ['secret inner gate', 1]);
  });
}

test('the embedded engine is the one that released folders were written by', async () => {
  const { dependencies } = JSON.parse(await fs.readFile(new URL('../../../package.json', import.meta.url)));
  assert.equal(
    dependencies['@electric-sql/pglite'],
    '0.6.4',
    'Another version needs a tested way to open old folders.',
  );
});
