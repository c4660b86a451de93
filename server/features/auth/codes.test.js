import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { sql } from '../../platform/database/index.js';
import { createClient } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';

const inbox = [];
const mailServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounce') ? new Error('Mailbox is full') : null),
  onData: (stream, _session, done) => text(stream).then((mail) => done(null, String(inbox.push(mail)))),
});
await once(mailServer.listen(0, '127.0.0.1'), 'listening');

const env = {
  SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}`,
  MAIL_FROM: 'hello@example.org',
  LOG_LEVEL: 'silent',
};
const server = await startTestServer({ local: false, env });
after(async () => {
  await server.stop();
  mailServer.close();
});
beforeEach(() => server.clock.advance({ days: 2 }));

const ask = (email, headers) => server.visitor.try.post('/auth/email-code', { email }, headers);
const verify = (email, code) => server.visitor.try.post('/auth/verify', { email, code });
const lastCode = () => inbox.at(-1).match(/code is (\d{6})/)[1];
const wrongCode = () => (lastCode() === '000000' ? '000001' : '000000');

async function signIn(email) {
  await ask(email);
  return createClient(server, (await verify(email, lastCode())).body.token);
}

test('a code arrives by discreet email only, and works once', async () => {
  assert.deepEqual((await ask(' Robin@Example.COM ')).body, {});
  assert.match(inbox.at(-1), /^To: robin@example.com/m);
  assert.doesNotMatch(inbox.at(-1), /natur|nud/i);
  assert.ok(!server.printed.join().includes(lastCode()));

  const attempts = await Promise.all([1, 2, 3].map(() => verify('ROBIN@example.com', lastCode())));
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('a code allows 5 tries and lasts 10 minutes', async () => {
  async function statusAfter(wrongTries, minutes) {
    await ask('sam@example.com');
    for (let tries = 0; tries < wrongTries; tries++) await verify('sam@example.com', wrongCode());
    server.clock.advance({ minutes });
    return (await verify('sam@example.com', lastCode())).status;
  }
  assert.equal(await statusAfter(4, 9), 200);
  assert.equal(await statusAfter(5, 0), 400);
  assert.equal(await statusAfter(0, 10), 400);
});

test('nothing tells whether an address has an account', async () => {
  await signIn('known@example.com');
  const answersFor = async (email) => [(await ask(email)).body, (await verify(email, wrongCode())).body];
  assert.deepEqual(await answersFor('known@example.com'), await answersFor('unknown@example.com'));
});

test('codes are limited by address and by IP, whatever RATE_LIMITS or a forwarding header says', async () => {
  const statuses = [];
  for (let count = 0; count < 6; count++) statuses.push((await ask('eager@example.com')).status);
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);

  const crowd = await Promise.all(
    Array.from({ length: 25 }, (_, count) =>
      ask(`crowd${count}@example.com`, { 'x-forwarded-for': `127.0.1.${count}` }),
    ),
  );
  assert.equal(crowd.filter(({ status }) => status === 429).length, 1);
});

test('a mail server that refuses gives a clear error', async () => {
  const { status, body } = await ask('bounce@example.com');
  assert.deepEqual([status, body.code], [503, 'unavailable']);
});

test('with the mail server down, asking for a code says so, the rest works, and it recovers', async () => {
  const member = await signIn('present@example.com');
  const { port } = mailServer.server.address();
  await once(mailServer.server.close(), 'close');

  const { status, body } = await ask('patient@example.com');
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  assert.match(body.message, /could not send the email.*try again/);
  assert.equal((await server.visitor.try.get('/health')).status, 200);
  assert.equal((await member.get('/me')).email, 'present@example.com');

  await once(mailServer.listen(port, '127.0.0.1'), 'listening');
  assert.equal((await (await signIn('patient@example.com')).get('/me')).email, 'patient@example.com');
});

test('a token is stored hashed and lasts 90 days from its last use', async () => {
  const member = await signIn('lasting@example.com');
  const stored = await server.db.column(sql`select sessions::text || encode(token_hash, 'escape') from sessions`);
  assert.ok(!stored.join().includes(member.token));

  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    server.clock.advance({ days });
    assert.equal((await member.try.get('/me')).status, status);
  }
});

test('without --local a test purchase is refused', async () => {
  const member = await signIn('buyer@example.com');
  assert.equal(
    (await member.try.post('/me/membership', { plan: 'yearly', receipt: 'sim_1' })).body.code,
    'billing_off',
  );
});
