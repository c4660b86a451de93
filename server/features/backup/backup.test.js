import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { buildCommunity } from '../../audit/community.js';
import { readConfig } from '../../config.js';
import { say, textsOf } from '../../testing/chat.js';
import { createClient } from '../../testing/client.js';
import { runCli } from '../../testing/process.js';
import { startTestServer } from '../../testing/server.js';
import { createStorage } from '../../testing/storage.js';
import { listSequences, listTables } from './catalogue.js';
import { restore } from './restore.js';

async function contentsOf({ db, context: { files } }) {
  const contents = { sequences: (await listSequences(db)).map(Object.values).sort() };
  for (const { name } of await listTables(db)) {
    contents[name] = (await db.query(`select kept::text from ${name} kept`)).rows.map(({ kept }) => kept).sort();
  }
  for (const key of await files.keys()) contents[key] = hash('sha256', await buffer(await files.read(key)));
  return contents;
}

// The source is always embedded, so on PostgreSQL these tests move the data between engines.
const source = await startTestServer({ storage: await createStorage('') });
after(source.stop);
const { friend } = await buildCommunity(source);
const file = path.join(source.settings.DATA_DIR, 'backup.tgz');
const backedUp = await runCli(['backup', file], source.settings);

test('a backup taken while the server runs restores whole, and the copy goes on working', async (t) => {
  assert.match(backedUp.output, /^Saved \d+ rows and \d+ files/);
  const storage = await createStorage();
  assert.equal((await runCli(['restore', file], storage.env)).code, 0);
  const copy = await startTestServer({ storage });
  t.after(copy.stop);
  assert.deepEqual(await contentsOf(copy), await contentsOf(source));

  copy.clock.set(source.clock.now());
  const member = createClient(copy, friend.token);
  await say(await member.connect(), 'community', 'Still here');
  assert.equal((await textsOf(member, 'community')).at(-1), 'Still here');
});

// The timeout turns a restore that waits for ever into a failure.
test('a database that is slow to begin misses nothing of the archive', { timeout: 120_000 }, async (t) => {
  const { query } = pg.Client.prototype;
  t.mock.method(pg.Client.prototype, 'query', function (...call) {
    return call[0] === 'begin' ? sleep(300).then(() => query.apply(this, call)) : query.apply(this, call);
  });
  const storage = await createStorage();
  await restore(readConfig(storage.env), file, console);
  t.mock.restoreAll();

  const copy = await startTestServer({ storage });
  t.after(copy.stop);
  assert.deepEqual((await contentsOf(copy)).posts, (await contentsOf(source)).posts);
});

test('a damaged archive leaves nothing, and nothing is ever overwritten', async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const damaged = `${file}.cut`;
  await fs.writeFile(damaged, (await fs.readFile(file)).subarray(0, -300));

  assert.match((await runCli(['restore', damaged], storage.env)).output, /is damaged/);
  assert.match((await runCli(['restore', file], storage.env)).output, /^Restored/);
  assert.match((await runCli(['restore', file], storage.env)).output, /There is data here already/);
  assert.match((await runCli(['backup', file], storage.env)).output, /already exists/);
});
