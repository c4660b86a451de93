import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from '../../platform/database/index.js';
import { migrateWithin } from '../../platform/database/migrate.js';
import { startTestServer } from '../../testing/server.js';
import { createStorage } from '../../testing/storage.js';

test('a block stored under schema 11 still holds, both ways', async (t) => {
  const storage = await createStorage();
  const db = await openDatabase({ databaseUrl: storage.env.DATABASE_URL, dataDir: storage.env.DATA_DIR }, console);
  await db.transaction((tx) => migrateWithin(tx, 11));
  await db.query(`
    insert into members (email, username, display_name, status, account_type, birth_date, plan, created_at, joined_at)
    select name || '@example.com', name, name, 'active', 'other', '1985-06-15', 'lifetime', now(), now()
    from unnest('{blocker, blocked, bystander}'::text[]) name;
    insert into blocks select one.id, other.id, now() from members one, members other
    where (one.username, other.username) = ('blocker', 'blocked')`);
  await db.close();

  const server = await startTestServer({ storage });
  t.after(server.stop);
  async function foundBy(name) {
    const member = await server.signIn(`${name}@example.com`);
    const { items } = await member.get('/members?q=block');
    return items.map(({ username }) => username).filter((username) => username !== name);
  }
  assert.deepEqual((await foundBy('bystander')).sort(), ['blocked', 'blocker']);
  assert.deepEqual([await foundBy('blocker'), await foundBy('blocked')], [[], []]);
});
