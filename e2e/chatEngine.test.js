import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { COMMUNITY_ID, MESSAGE_REACTIONS } from '../rules/chat.js';
import { sql } from '../server/platform/database/index.js';
import { openChat } from '../server/testing/chat.js';
import { eventually } from '../server/testing/eventually.js';
import { startTestServer } from '../server/testing/server.js';
import { startChatDevice } from './support/chatDevice.js';

const SEED = Number(process.env.SEED ?? 20270710);
const RUNS = Number(process.env.RUNS ?? 15);

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Three members who all talk to each other, the first on two devices. */
async function gather() {
  await server.db.rows(sql`delete from messages`);
  const members = await Promise.all(['Ann', 'Ben', 'Cat'].map((name) => server.join(name)));
  const chats = [];
  for (const [index, member] of members.entries()) chats.push(await openChat(member, members[(index + 1) % 3]));
  const devices = [0, 0, 1, 2].map((index) =>
    startChatDevice(server, members[index], [COMMUNITY_ID, chats[index], chats[(index + 2) % 3]]),
  );
  return { members, devices, written: [] };
}

const pickFrom = (items, choice) => items[choice % items.length];
const refusalIsFine = (error) => assert.ok(error.status < 500, error);

function write({ written }, device, conversationId, replyTo) {
  const text = `Message ${written.length}`;
  written.push({ device, conversationId, text });
  return device.engine.send(conversationId, { text, replyTo });
}

/** Each takes the world, a device, one of its conversations, a message that it holds there, and a number. */
const MOVES = {
  send: ({ world, device, id }) => write(world, device, id),
  sendThree: ({ world, device, id }) => Promise.all([1, 2, 3].map(() => write(world, device, id))),
  reply: ({ world, device, id, message }) => write(world, device, id, message),
  async loseAcknowledgement({ world, device, id }) {
    await write(world, device, id);
    device.disconnect();
  },
  read: ({ device, message }) => message && device.engine.markRead(message),
  react: ({ device, message, choice }) =>
    message &&
    void device.engine.react(message.id, pickFrom([...MESSAGE_REACTIONS, null], choice)).catch(refusalIsFine),
  deleteOwn({ device, id, choice }) {
    const own = device.thread(id)?.messages.filter(({ senderId }) => senderId === device.member.id);
    return own?.length && device.engine.deleteForEveryone(pickFrom(own, choice).id).catch(refusalIsFine);
  },
  loadOlder: ({ device, id }) => void device.engine.loadOlder(id).catch(() => {}),
  block: ({ world, device, choice }) => device.member.try.put(`/blocks/${pickFrom(world.members, choice).id}`),
  unblockAll: ({ world, device }) =>
    Promise.all(world.members.map(({ id }) => device.member.try.delete(`/blocks/${id}`))),
  retry({ world, device }) {
    for (const { clientId, text, failure } of device.unsent()) {
      if (!failure) continue;
      world.written.find((entry) => entry.text === text).retried = true;
      device.engine.retry(clientId);
    }
  },
  disconnect: ({ device }) => device.disconnect(),
  connect: ({ device }) => device.connect(),
  restartApp: ({ device }) => device.restart(),
};

const step = fc.record({
  move: fc.constantFrom('send', 'read', 'connect', 'connect', ...Object.keys(MOVES)),
  device: fc.nat(3),
  conversation: fc.nat(2),
  choice: fc.nat(41),
  pause: fc.constantFrom(0, 0, 5, 30),
});

async function play(world, { move, choice, pause, ...on }) {
  const device = world.devices[on.device];
  const id = device.conversationIds[on.conversation];
  const message = pickFrom(device.thread(id)?.messages ?? [], choice);
  await MOVES[move]({ world, device, id, message, choice });
  await sleep(pause);
}

async function fetchWhole(member, id) {
  let messages = [];
  for (let older = ''; ;) {
    const page = await member.get(`/conversations/${id}/messages?limit=100${older}`);
    messages = [...page.items, ...messages];
    if (!page.next) return messages;
    older = `&before=${page.next}`;
  }
}

const standingOf = ({ state, readSeq, peerReadSeq }) => ({ state, readSeq, peerReadSeq });
const byKind = (a, b) => a.kind.localeCompare(b.kind);
// A change that only others can see raises a message's version without an event.
const comparable = ({ version, ...message }) => ({ ...message, reactions: message.reactions.toSorted(byKind) });

/** It never asks the engine to catch up: events and reconnection alone must bring it there. */
async function assertEqualsFreshFetch(device, id) {
  const fresh = await device.member.try.get(`/conversations/${id}`);
  assert.equal(Boolean(device.thread(id).gone), fresh.status === 404);
  if (fresh.status === 404) return assert.deepEqual(device.thread(id).messages, []);

  while (device.thread(id).hasOlder && device.thread(id).version !== null) await device.engine.loadOlder(id);
  const { conversation, messages } = device.thread(id);
  assert.deepEqual(standingOf(conversation), standingOf(fresh.body));
  assert.deepEqual(messages.map(comparable), (await fetchWhole(device.member, id)).map(comparable));
}

/** Whatever was written is stored once, in the order of writing, or else shows as failed on its device. */
async function assertNothingLost({ devices, written }) {
  const stored = await server.db.column(sql`select text from messages order by seq`);
  for (const device of devices) {
    const failures = new Map(device.unsent().map(({ text, failure }) => [text, failure.code]));
    for (const id of device.conversationIds) {
      const entries = written.filter((entry) => entry.device === device && entry.conversationId === id);
      for (const { text } of entries) {
        const copies = stored.filter((other) => other === text).length;
        assert.equal(copies, failures.has(text) ? 0 : 1, text);
      }
      const inTurn = entries.filter(({ text, retried }) => !retried && !failures.has(text)).map(({ text }) => text);
      assert.deepEqual(
        stored.filter((text) => inTurn.includes(text)),
        inTurn,
      );
    }
  }
}

async function assertSettles(world) {
  world.devices.forEach((device) => device.connect());
  await eventually(async () => {
    for (const device of world.devices) assert.ok(device.unsent().every(({ failure }) => failure));
    for (const device of world.devices) {
      for (const id of device.conversationIds) await assertEqualsFreshFetch(device, id);
    }
  });
  await assertNothingLost(world);
}

async function inNewWorld(act) {
  const world = await gather();
  try {
    await act(world);
    await assertSettles(world);
  } finally {
    world.devices.forEach((device) => device.stop());
  }
}

test('after any run of sends, reads, deletions, blocks, cuts and retries, each device equals a fresh fetch', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 70, size: 'max' }), (steps) =>
    inNewWorld(async (world) => {
      for (const next of steps) await play(world, next);
    }),
  );
  // Timing is not replayed, so shrinking would only wander.
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});

test('a message whose acknowledgement is lost across a server restart is stored and shown once', () =>
  inNewWorld(async (world) => {
    const [device] = world.devices;
    await assertSettles(world);
    await MOVES.loseAcknowledgement({ world, device, id: COMMUNITY_ID });
    await eventually(async () => assert.equal((await fetchWhole(device.member, COMMUNITY_ID)).length, 1));
    assert.equal(device.unsent().length, 1);
    await server.restart();
    device.restart();
  }));

test('a stored message is not marked as unsent when its acknowledgement is lost and a block follows', () =>
  inNewWorld(async (world) => {
    const [device, , peer] = world.devices;
    const id = device.conversationIds[1];
    await assertSettles(world);
    const before = (await fetchWhole(peer.member, id)).length;
    await MOVES.loseAcknowledgement({ world, device, id });
    await eventually(async () => assert.equal((await fetchWhole(peer.member, id)).length, before + 1));
    assert.equal(device.unsent().length, 1);
    await peer.member.put(`/blocks/${device.member.id}`);
    device.connect();
    await eventually(() => assert.deepEqual(device.unsent(), []));
  }));

for (const missed of [250, 350]) {
  test(`a device that missed ${missed} messages reaches them all, in order, once`, () =>
    inNewWorld(async (world) => {
      const [away, , writer] = world.devices;
      const id = away.conversationIds[1];
      await assertSettles(world);
      away.disconnect();
      for (let count = 0; count < missed; count++) await write(world, writer, id);
      await eventually(() => assert.equal(writer.unsent().length, 0));
    }));
}
