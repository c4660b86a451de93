import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';

import { createStorage } from '../../testing/storage.js';
import { openDatabase, sql } from './index.js';
import { migrate } from './migrate.js';

const storage = await createStorage('');
const config = { dataDir: storage.env.DATA_DIR };
const db = await openDatabase(config, console);
await db.query('create table notes (id integer primary key)');
after(async () => {
  await db.close();
  await storage.remove();
});

test('every commit is flushed to disk', async (t) => {
  const fsync = t.mock.method(fs, 'fsyncSync');
  for (let id = 0; id < 50; id++) await db.rows(sql`insert into notes values (${id})`);
  assert.ok(fsync.mock.callCount() >= 50, `${fsync.mock.callCount()} flushes`);
});

test('a failed query spoils neither its neighbours nor the next', async () => {
  const outcomes = await Promise.allSettled(
    [100, 100, 101].map((id) => db.rows(sql`insert into notes values (${id})`)),
  );
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
});

test('a failed transaction leaves nothing', async () => {
  const twice = db.transaction(async (tx) => {
    for (const id of [200, 200]) await tx.rows(sql`insert into notes values (${id})`);
  });
  await assert.rejects(twice, { code: '23505' });
  assert.deepEqual(await db.rows(sql`select id from notes where id = 200`), []);
});

test('the folder cannot be opened twice', async () => {
  await assert.rejects(openDatabase(config, console), /another process is using/);
});

test('data from a newer release is refused, not migrated down', async () => {
  await migrate(db);
  await db.query('insert into schema_version (version) values (999)');
  await assert.rejects(migrate(db), /newer release/);
});
