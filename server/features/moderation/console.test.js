import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { decide, report, sanction, waitingAbout } from '../../testing/moderation.js';
import { readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);
const [moderator, colleague] = [await server.joinAsModerator(), await server.joinAsModerator()];

const auditAbout = (member, reader = moderator) => readAll(reader, `/moderation/audit?memberId=${member.id}`, 2);
const act = (member, action, body) =>
  moderator.try.post(`/moderation/members/${member.id}/${action}`, { reason: 'Asked by email.', ...body });

test('every console route refuses a member', async () => {
  const member = await server.join();
  const { paths } = await server.visitor.get('/openapi.json');
  const consolePaths = Object.keys(paths).filter((path) => path.startsWith('/moderation/'));
  assert.ok(consolePaths.length > 20);
  for (const path of consolePaths) {
    for (const verb of Object.keys(paths[path])) {
      const { body } = await member.try[verb](path.replace(/{\w+}/g, moderator.id));
      assert.equal(body.code, 'forbidden', `${verb} ${path}`);
    }
  }
});

test('search finds a member who blocks and hides, by name, username or whole address', async () => {
  const member = await server.join('Quill 100%', { hideFromOthers: true });
  await member.put(`/blocks/${moderator.id}`);
  const search = async (q) =>
    (await moderator.get(`/moderation/members?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
  for (const q of ['quILL', '%', `@${member.username}`, member.email.toUpperCase()])
    assert.deepEqual(await search(q), [member.id], q);
  assert.deepEqual(await search('example.com'), []);

  assert.deepEqual(await search(''), []);
  await sanction(moderator, member, 'suspend');
  assert.deepEqual(await search(''), [member.id]);
});

test('a corrected account type changes whom the member sees, and a birth date under 18 is refused', async () => {
  const [member, hiding] = [await server.join(), await server.join('Hal', { hideFromCouples: true })];
  const sees = async () => (await member.try.get(`/media/${hiding.photoId}`)).status === 200;
  assert.equal(await sees(), true);
  await act(member, 'correction', { accountType: 'couple', birthDate: '1970-02-03' });
  assert.equal(await sees(), false);

  assert.match((await act(member, 'correction', { birthDate: '2020-01-01' })).body.fields.birthDate, /18/);
  assert.equal((await member.get('/me')).profile.birthDate, '1970-02-03');
  assert.ok(
    !JSON.stringify([await moderator.get(`/moderation/members/${member.id}`), await auditAbout(member)]).includes(
      '1970',
    ),
  );
});

test('a granted membership opens the gate, and each action is in the log, newest first', async () => {
  const member = await server.join('Gale', { plan: null });
  await act(member, 'membership', { plan: 'weekly' });
  assert.equal((await member.get('/me')).gate, 'open');
  await sanction(moderator, member, 'suspend', { days: 3 });
  await act(member, 'lift');

  const entries = await auditAbout(member, colleague);
  assert.deepEqual(
    entries.map(({ action, detail }) => [action, detail]),
    [
      ['suspension_lifted', {}],
      ['member_suspended', { days: 3 }],
      ['membership_granted', { plan: 'weekly' }],
    ],
  );
  assert.ok(entries.every((entry) => entry.moderator.id === moderator.id && entry.reason));
});

test('the database refuses to change the log, but lets a purged member drop out of it', async () => {
  const member = await server.join('Wren');
  await sanction(moderator, member, 'warn', { reason: 'Wren was rude.' });
  const [{ id }] = await auditAbout(member);
  for (const change of [
    sql`update audit_log set reason = 'Nothing happened.' where id = ${id}`,
    sql`update audit_log set moderator_id = null where id = ${id}`,
    sql`update audit_log set member_id = null where id = ${id}`,
    sql`delete from audit_log where id = ${id}`,
    sql`truncate audit_log`,
  ]) {
    await assert.rejects(server.db.rows(change), /cannot be changed/);
  }

  await member.delete('/me');
  server.clock.advance({ days: 30 });
  await server.sweep();
  const entry = (await readAll(moderator, '/moderation/audit')).find((entry) => entry.id === id);
  assert.deepEqual(
    [entry.action, entry.moderator.id, entry.member, entry.reason],
    ['member_warned', moderator.id, null, ''],
  );
});

test('an account that keeps hitting caps is flagged once, and can be warned from the queue', async () => {
  const member = await server.join();
  for (const allowance of ['one', 'two', 'one'])
    await raise(server.context, 'capReached', { memberId: member.id, allowance });
  const flag = await waitingAbout(moderator, 'flags', member);
  assert.deepEqual([flag.times, flag.allowances], [3, ['two', 'one']]);
  assert.equal((await moderator.get('/moderation/queues')).flags, 1);

  assert.equal((await decide(moderator, 'flags', flag, 'warn')).status, 200);
  assert.equal((await decide(colleague, 'flags', flag, 'suspend')).status, 409);
  assert.deepEqual(
    (await member.get('/me/sanctions')).items.map(({ kind }) => kind),
    ['warning'],
  );
});

test('the queue pages oldest first, with reports about minors on top', async () => {
  const reporter = await server.join();
  const filed = [];
  for (const reason of ['spam', 'minor', 'other', 'minor', 'spam'])
    filed.push((await report(reporter, 'user', (await server.join()).id, reason)).id);
  const queue = await readAll(moderator, '/moderation/reports', 1);
  assert.deepEqual(
    queue.map(({ id }) => filed.indexOf(id)),
    [1, 3, 0, 2, 4],
  );
  assert.equal((await moderator.get('/moderation/queues')).reports, 5);
});

test('a long queue is counted up to 100', async (t) => {
  const { db } = server.context;
  const moderator = await server.joinAsModerator();
  await db.query(`
    with crowd as (insert into members (created_at) select now() from generate_series(1, 150) returning id)
    insert into account_flags (member_id, allowances, created_at) select id, '{posts}', now() from crowd`);
  t.after(() => db.query('delete from account_flags'));
  assert.equal((await moderator.get('/moderation/queues')).flags, 100);
});

test('nothing in the console tells moderators of a report about them, or who sent it', async () => {
  const [reported, reporter] = [await server.joinAsModerator(), await server.join()];
  const paths = ['queues', 'reports', 'decided-reports', 'audit', `members/${reporter.id}`];
  const view = async () => {
    const [queues, reports, decided, audit, { filed }] = await Promise.all(
      paths.map((path) => reported.get(`/moderation/${path}`)),
    );
    return { queues, reports, decided, audit, filed };
  };
  const before = await view();

  const filed = await report(reporter, 'user', reported.id, 'harassment');
  assert.deepEqual(await view(), before);
  assert.equal((await decide(reported, 'reports', filed, 'reject')).status, 404);
  assert.equal((await reported.try.get(`/moderation/members/${reported.id}`)).status, 404);

  assert.equal((await decide(moderator, 'reports', filed, 'warn')).status, 200);
  await act(reporter, 'quarantine-power', { allowed: false });
  assert.deepEqual(await view(), before);
});
