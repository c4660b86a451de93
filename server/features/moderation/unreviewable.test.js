import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { report, waitingAbout } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const warnings = () => server.printed.filter((line) => line.includes('no moderator may decide'));

test('the operator learns of a report about the only moderator, and a second moderator then gets it', async () => {
  const [only, ana, ben] = [await server.joinAsModerator(), await server.join(), await server.join()];
  await report(ana, 'user', ben.id);
  await server.command('check-reports');
  assert.deepEqual(warnings(), []);

  await report(ana, 'user', only.id, 'minor', { note: 'Private words' });
  const message =
    'Reports that no moderator may decide: 1 (1 may involve a minor). Appoint another with the "moderator" command.';
  assert.deepEqual(warnings(), [message]);
  await assert.rejects(server.command('check-reports'), { message });
  await server.restart();
  assert.deepEqual(warnings(), [message, message]);

  const second = await server.joinAsModerator();
  await server.command('check-reports');
  assert.equal((await waitingAbout(second, 'reports', only)).note, 'Private words');
});
