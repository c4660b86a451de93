import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALLOWANCES } from '../../../rules/allowances.js';
import { waitingAbout } from '../../testing/moderation.js';
import { startTestServer } from '../../testing/server.js';

test('the daily cap is lower in the first week, spares answers, and flags the account', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const cap = ALLOWANCES.requestsDailyWhenNew.uses;
  const [eager, moderator, admirer] = [await server.join('Eager'), await server.joinAsModerator(), await server.join()];
  const others = await Promise.all(Array.from({ length: cap + 1 }, () => server.join()));
  await admirer.post('/requests', { kind: 'friend', toId: eager.id });
  server.context.config.rateLimits = true;

  async function askAll(body) {
    const answers = await Promise.all(others.map((other) => eager.try.post('/requests', { ...body, toId: other.id })));
    return answers.filter(({ status }) => status !== 200).map(({ status, body }) => [status, body.code]);
  }
  assert.deepEqual(await askAll({ kind: 'friend' }), [[429, 'daily_cap']]);
  assert.equal((await eager.post('/requests', { kind: 'friend', toId: admirer.id })).state, 'accepted');
  assert.deepEqual((await waitingAbout(moderator, 'flags', eager)).allowances, ['requestsDailyWhenNew']);

  server.clock.advance({ days: 7 });
  assert.deepEqual(await askAll({ kind: 'chat', firstMessage: 'Hello' }), []);
});
