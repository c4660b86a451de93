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

test('when the log cannot be written the store refuses, and with room again it recovers whole', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  await db.rows(sql`insert into notes values (300)`);
  const full = [
    t.mock.method(fs, 'statfsSync', () => ({ bavail: 0, bsize: 4096 })),
    t.mock.method(fs, 'writeSync', () => {
      throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
    }),
  ];
  const failure = (work) => work.then(assert.fail, (error) => error);
  const during = [
    await failure(db.transaction((tx) => tx.rows(sql`insert into notes values (301)`))),
    await failure(db.rows(sql`select 1`)),
  ];
  for (const { mock } of full) mock.restore();

  assert.match(logged.mock.calls[0].arguments[0].err.message, /could not write to log file/);
  // Inside a transaction, the rollback fails last.
  assert.match(during[0].message, /connection error/);
  assert.match(during[1].message, /the disk is full/);
  await db.rows(sql`insert into notes values (302)`);
  assert.deepEqual(await db.column(sql`select id from notes where id between 300 and 302 order by id`), [300, 302]);
});

test('the folder cannot be opened twice', async () => {
  await assert.rejects(openDatabase(config, console), /another process is using/);
});

test('data from a newer release is refused, not migrated down', async () => {
  await migrate(db);
  await db.query('insert into schema_version (version) values (999)');
  await assert.rejects(migrate(db), /newer release/);
});
