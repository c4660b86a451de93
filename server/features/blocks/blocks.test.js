import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { openChat } from '../../testing/chat.js';
import { idsOf, walk } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.stop);

async function blockAndRead(blocker, { id }) {
  await blocker.put(`/blocks/${id}`);
  const { displayName, username } = (await blocker.get('/blocks')).items.find((item) => item.id === id);
  return { displayName, username };
}

test('the list keeps the name as it was at the block', async () => {
  const [blocker, robin] = [await server.join('Blocker'), await server.join('Robin')];
  const named = { displayName: 'Robin', username: robin.username };
  assert.deepEqual(await blockAndRead(blocker, robin), named);
  await robin.patch('/me/profile', { displayName: 'Wren', username: 'wren' });
  assert.deepEqual(await blockAndRead(blocker, robin), named);
});

test('blocking someone out of sight reads back exactly like blocking an unknown id', async () => {
  const blocker = await server.join('Blocker', { accountType: 'couple' });
  const [hider, earlier] = [await server.join('Hider', { hideFromCouples: true }), await server.join('Earlier')];
  await earlier.put(`/blocks/${blocker.id}`);
  const nameless = { displayName: null, username: null };
  for (const target of [hider, earlier, { id: randomUUID() }]) {
    assert.deepEqual(await blockAndRead(blocker, target), nameless);
  }
  assert.deepEqual(await blockAndRead(await server.join('Unpaid', { plan: null }), earlier), nameless);
});

test('a chat partner who has since hidden is still named', async () => {
  const [blocker, robin] = [await server.join('Blocker', { accountType: 'couple' }), await server.join('Robin')];
  await openChat(blocker, robin);
  await robin.patch('/me/profile', { hideFromCouples: true });
  assert.equal((await blockAndRead(blocker, robin)).displayName, 'Robin');
});

test('a block holds until each side that made one lifts it', async () => {
  const [one, other] = [await server.join('One'), await server.join('Other')];
  const status = async () => (await one.try.get(`/members/${other.id}`)).status;
  await Promise.all([one.put(`/blocks/${other.id}`), one.put(`/blocks/${other.id}`), other.put(`/blocks/${one.id}`)]);
  await one.delete(`/blocks/${other.id}`);
  assert.deepEqual([await status(), idsOf(await one.get('/blocks'))], [404, []]);
  await other.delete(`/blocks/${one.id}`);
  assert.equal(await status(), 200);
  assert.equal((await one.try.put(`/blocks/${one.id}`)).status, 400);
});

test('the list pages newest first, also behind the paywall', async () => {
  const unpaid = await server.join('Unpaid', { plan: null });
  const ids = Array.from({ length: 5 }, () => randomUUID());
  for (const id of ids) await unpaid.put(`/blocks/${id}`);
  assert.deepEqual(idsOf(await walk(unpaid, '/blocks')), ids.reverse());
});

test('a block and an unblock at once leave the list telling the truth', async () => {
  const [one, other] = [await server.join('One'), await server.join('Other')];
  for (let round = 0; round < 20; round++) {
    await Promise.all([one.put(`/blocks/${other.id}`), one.delete(`/blocks/${other.id}`)]);
    const listed = idsOf(await one.get('/blocks')).includes(other.id);
    assert.equal((await other.try.get(`/members/${one.id}`)).status, listed ? 404 : 200);
  }
});

test('a deleted member’s name leaves the list', async () => {
  const [blocker, robin] = [await server.join('Blocker'), await server.join('Robin')];
  assert.equal((await blockAndRead(blocker, robin)).displayName, 'Robin');
  await robin.delete('/me');
  assert.deepEqual(idsOf(await blocker.get('/blocks')), []);
});

test('one side lifting a block while the other makes one leaves them apart', async () => {
  const [one, other] = [await server.join('One'), await server.join('Other')];
  await one.put(`/blocks/${other.id}`);
  for (let round = 0; round < 20; round++) {
    const [lifter, blocker] = round % 2 ? [other, one] : [one, other];
    await Promise.all([lifter.delete(`/blocks/${blocker.id}`), blocker.put(`/blocks/${lifter.id}`)]);
    assert.equal((await lifter.try.get(`/members/${blocker.id}`)).status, 404);
    assert.equal((await blocker.try.get(`/members/${lifter.id}`)).status, 404);
  }
});

test('a member can delete their account while others block and unblock them', async () => {
  const [lifter, blocker] = [await server.join('Lifter'), await server.join('Blocker')];
  for (let round = 0; round < 5; round++) {
    const leaver = await server.join('Leaver');
    const path = `/blocks/${leaver.id}`;
    await lifter.put(path);
    await Promise.all([leaver.delete('/me'), lifter.delete(path), blocker.put(path)]);
  }
  assert.deepEqual(idsOf(await lifter.get('/blocks')), []);
  assert.doesNotMatch(JSON.stringify(await blocker.get('/blocks')), /Leaver/);
});

test('two members who have each blocked hundreds are still kept apart', async () => {
  const [one, other] = [await server.join('One'), await server.join('Other')];
  await server.context.db.query(
    `with crowd as (insert into members (created_at) select now() from generate_series(1, 300) returning id)
    insert into blocks select blocker, id, now() from crowd, unnest($1::uuid[]) blocker`,
    [[one.id, other.id]],
  );
  const status = async () => (await other.try.get(`/members/${one.id}`)).status;
  assert.equal(await status(), 200);
  await one.put(`/blocks/${other.id}`);
  assert.equal(await status(), 404);
});

test('two members can report each other as minors, and block, at the same moment', async () => {
  const report = (reporter, { id }) =>
    reporter.try.post('/reports', { targetType: 'user', targetId: id, reason: 'minor', alsoBlock: true });
  for (let round = 0; round < 3; round++) {
    const [one, other] = await server.joinAll('One', 'Other');
    const answers = await Promise.all([report(one, other), report(other, one)]);
    // The second may find its target already out of sight.
    for (const { status } of answers) assert.ok([200, 404].includes(status), `answered ${status}`);
    assert.equal((await one.try.get(`/members/${other.id}`)).status, 404);
  }
});
