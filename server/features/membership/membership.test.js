import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const buy = (member, plan, receipt = `sim_${randomUUID()}`) => member.try.post('/me/membership', { plan, receipt });
const standing = async (member) => {
  const { gate, membership } = await member.get('/me');
  return [gate, membership.state];
};

test('a purchase is active for its period, then in grace for 3 days, then expired', async () => {
  const member = await server.join('Wren', { plan: null });
  assert.deepEqual(await standing(member), ['paywall', 'none']);
  await buy(member, 'weekly');
  const socket = await member.connect();

  server.clock.advance({ days: 6, hours: 23 });
  assert.deepEqual(await standing(member), ['open', 'active']);
  server.clock.advance({ days: 3 });
  assert.deepEqual(await standing(member), ['open', 'grace']);
  server.clock.advance({ hours: 1 });
  assert.deepEqual(await standing(member), ['paywall', 'expired']);
  socket.send('ping', {});
  assert.equal(await socket.closed, 4403);

  await buy(member, 'yearly');
  assert.deepEqual(await standing(member), ['open', 'active']);
});

test('a renewal adds to what is left, and a receipt counts once and for one account', async () => {
  const [member, other] = [await server.join('Wren', { plan: 'weekly' }), await server.join('Kit', { plan: null })];
  const endOf = ({ membership }) => Date.parse(membership.periodEnd);
  const before = endOf(await member.get('/me'));

  await Promise.all([1, 2, 3].map(() => buy(member, 'weekly', 'sim_renewal')));
  assert.equal(endOf(await member.get('/me')) - before, 7 * 24 * 3600 * 1000);
  assert.equal((await buy(other, 'lifetime', 'sim_renewal')).body.code, 'receipt_used');
  assert.ok((await buy(other, 'lifetime', 'made_up')).body.fields.receipt);
  assert.deepEqual(await standing(other), ['paywall', 'none']);
});

test('a simulated failed renewal gives grace, and then ends the membership', async () => {
  const member = await server.join();
  await member.post('/me/membership/simulated-lapse', { state: 'grace' });
  assert.deepEqual(await standing(member), ['open', 'grace']);
  await member.post('/me/membership/simulated-lapse', { state: 'expired' });
  await member.post('/me/membership/simulated-lapse', { state: 'grace' });
  assert.deepEqual(await standing(member), ['paywall', 'expired']);
});

test('lifetime never expires and is never downgraded', async () => {
  const member = await server.join('Wren', { plan: 'lifetime' });
  await buy(member, 'weekly');
  await member.post('/me/membership/simulated-lapse', { state: 'expired' });
  server.clock.advance({ years: 40 });
  const { membership } = await (await server.signIn(member.email)).get('/me');
  assert.deepEqual([membership.plan, membership.state, membership.periodEnd], ['lifetime', 'active', null]);
});

test('with billing off no receipt is accepted, and the operator can grant a membership', async () => {
  const member = await server.join('Wren', { plan: null });
  await server.restart(() => (server.settings.BILLING = 'off'));
  assert.equal((await buy(member, 'yearly')).body.code, 'billing_off');
  await server.command('grant', { email: ` ${member.email.toUpperCase()}`, plan: 'yearly' });
  assert.deepEqual(await standing(member), ['open', 'active']);
});
