import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { messagesOf, openChat, trySay } from '../../testing/chat.js';
import { startTestServer } from '../../testing/server.js';

/** A client that follows "Catching up" in docs/chat.md to the letter, and otherwise knows only its socket. */
function createDevice(member, conversationIds) {
  const held = new Map();
  const device = { member, socket: null, held };

  function keep(message) {
    const messages = held.get(message.conversationId)?.messages;
    if (messages && !(messages.get(message.id)?.version > message.version)) messages.set(message.id, message);
  }

  async function catchUp(id) {
    const known = held.get(id);
    const path = known ? `changes?limit=2&since=${known.version}` : 'messages?limit=100';
    const { status, body } = await member.try.get(`/conversations/${id}/${path}`);
    if (status === 404) return held.delete(id);
    if (known && known.epoch !== body.epoch) return (held.delete(id), catchUp(id));
    held.set(id, { messages: known?.messages ?? new Map(), version: body.version, epoch: body.epoch });
    body.items.forEach(keep);
    if (body.more) await catchUp(id);
  }

  device.settle = async () => {
    if (!device.socket) return;
    await device.socket.drain();
    for (const { event, data } of device.socket.frames.splice(0)) {
      if (event === 'message.new' || event === 'message.update') keep(data);
      if (event === 'chat.resync') await Promise.all(conversationIds.map(catchUp));
    }
  };
  device.connect = async () => {
    if (device.socket) return;
    device.socket = await member.connect();
    await Promise.all(conversationIds.map(catchUp));
  };
  device.disconnect = async () => {
    await device.socket?.close();
    device.socket = null;
  };
  return device;
}

const ACTIONS = {
  send: ({ device, id, step }) =>
    device.socket && trySay(device.socket, id, { clientId: `c${step}`, text: `Text ${step}` }),
  reply: ({ device, id, message }) =>
    device.socket && trySay(device.socket, id, { text: 'Reply', replyToId: message?.id }),
  retry: ({ device, id, message }) =>
    device.socket && trySay(device.socket, id, { clientId: message?.clientId ?? 'c', text: 'Retry' }),
  read: ({ device, id, message }) =>
    device.socket?.send('message.read', { conversationId: id, messageId: message?.id }),
  remove: ({ device, message }) => device.member.try.delete(`/messages/${message?.id}`),
  react: ({ device, message, step }) =>
    device.member.try.put(`/messages/${message?.id}/reaction`, { kind: step % 2 ? 'sun' : 'like' }),
  unreact: ({ device, message }) => device.member.try.delete(`/messages/${message?.id}/reaction`),
  block: ({ device, other }) => device.member.try.put(`/blocks/${other.id}`),
  unblock: ({ device, other }) => device.member.try.delete(`/blocks/${other.id}`),
  hide: ({ device, step }) => device.member.patch('/me/profile', { hideFromCouples: step % 2 === 0 }),
  disconnect: ({ device }) => device.disconnect(),
  connect: ({ device }) => device.connect(),
};
const COMMON = ['send', 'send', 'send', 'reply', 'reply', 'react', 'react', 'remove', 'connect', 'unblock'];
const action = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), ...COMMON), fc.nat(3), fc.nat(1), fc.nat(50));

// Whoever cannot see a reaction gets no event for it, so their copy's version may lag.
const comparable = (messages) =>
  messages.map((message) => ({ ...message, version: 0 })).sort((one, other) => one.seq - other.seq);

test('after any mix of actions, what each device holds equals a fresh fetch', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());

  async function holdsAfter(actions) {
    await server.db.query('delete from messages');
    const members = await Promise.all(
      ['single_woman', 'couple', 'other'].map((accountType) => server.join('Member', { accountType })),
    );
    const ids = ['community', await openChat(members[0], members[1])];
    const devices = [...members, members[0]].map((member) => createDevice(member, ids));
    for (const device of devices) await device.connect();

    for (const [step, [name, who, where, pick]] of actions.entries()) {
      const [device, id] = [devices[who], ids[where]];
      const messages = [...(device.held.get(id)?.messages.values() ?? [])];
      const answer = await ACTIONS[name]({
        device,
        id,
        step,
        message: messages[pick % messages.length],
        other: members[pick % 3],
      });
      assert.ok(!(answer?.status >= 500) && answer?.code !== 'internal');
      for (const each of devices) await each.settle();
    }

    for (const device of devices) {
      await device.connect();
      await device.settle();
      const { items } = await device.member.get('/conversations');
      assert.deepEqual([...device.held.keys()].sort(), items.map(({ id }) => id).sort());
      for (const { id, unread, readSeq } of items) {
        const held = comparable([...device.held.get(id).messages.values()]);
        assert.deepEqual(held, comparable(await messagesOf(device.member, id)));
        assert.equal(
          unread,
          held.filter(({ seq, senderId, deleted }) => seq > readSeq && senderId !== device.member.id && !deleted)
            .length,
        );
      }
      await device.disconnect();
    }
  }

  const scripts = fc.array(action, { minLength: 60, maxLength: 90 });
  await fc.assert(fc.asyncProperty(scripts, holdsAfter), { seed: 27, numRuns: 8, endOnFailure: true });
});
