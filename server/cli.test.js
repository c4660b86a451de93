import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { runCli, spawnServer } from './testing/process.js';
import { createStorage } from './testing/storage.js';

const storage = await createStorage();
let server = await spawnServer(storage.env);
const robin = await server.join('robin', { plan: null });
after(async () => {
  await server.stop();
  await storage.remove();
});

const account = () => server.as(robin).get('/me');

test('a wrong setting stops start-up with a message that names it', async () => {
  const faults = [
    [[], {}, /^SMTP_URL: /m],
    [[], { SMTP_URL: 'smtp://127.0.0.1' }, /^MAIL_FROM: /m],
    [['--local'], { PORT: 'eighty' }, /^PORT: /m],
    [['--local'], { BILLING: 'free' }, /^BILLING: /m],
    [['--local'], { MODERATOR_EMAILS: 'a@example.com, b' }, /^MODERATOR_EMAILS: /m],
    [['--local'], { APPLE_CLIENT_ID: 'app.example' }, /^APPLE_TEAM_ID: /m],
  ];
  for (const [flags, env, message] of faults) {
    const { code, output } = await runCli(['serve', ...flags], { ...storage.env, ...env });
    assert.equal(code, 1);
    assert.match(output, message);
    assert.doesNotMatch(output, /\n\s+at /);
  }
});

test('a busy port is named', async (t) => {
  const other = await createStorage();
  t.after(other.remove);
  const { port } = new URL(server.url);
  const { code, output } = await runCli(['serve', '--local'], { ...other.env, PORT: port });
  assert.equal(code, 1);
  assert.ok(output.includes(`PORT: ${port} is already in use`), output);
});

test('commands work while the server runs, and start-up asks for a moderator until there is one', async () => {
  assert.match(server.printed.join(), /no moderator yet/);
  assert.match((await runCli(['moderator', 'Robin@example.com'], storage.env)).output, /is now a moderator/);
  assert.equal((await account()).gate, 'open');

  assert.equal(await server.stop(), 0);
  server = await spawnServer(storage.env);
  assert.doesNotMatch(server.printed.join(), /no moderator yet/);

  await runCli(['moderator', '--remove', robin.email], storage.env);
  assert.equal((await account()).gate, 'paywall');
  assert.deepEqual(await runCli(['grant', 'robin', 'yearly'], storage.env), {
    code: 1,
    output: '"robin" is not an email address.\n',
  });
});

test('a killed server leaves no lock behind, and commands work without one', async () => {
  await server.stop('SIGKILL');
  assert.match((await runCli(['grant', robin.email, 'lifetime'], storage.env)).output, /lifetime membership/);
  server = await spawnServer({ ...storage.env, MODERATOR_EMAILS: ` ${robin.email.toUpperCase()},` });
  const { membership, role } = await account();
  assert.deepEqual([membership.plan, role], ['lifetime', 'moderator']);
});
