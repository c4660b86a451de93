import { createStore } from 'zustand/vanilla';

import { ME, sampleConversation, sampleMessage } from '../../../jest/chatSamples';
import { createMemorySocket } from '../../memorySocket';
import { createChatEngine } from '../engine/index.js';

const PHOTO = { uri: 'file:///picked.jpg', kind: 'photo' };

let engine, server, stores, api, uploads, stored, epoch, stop;
const settle = () => jest.advanceTimersByTimeAsync(0);
const shown = () => stores.history.getState().threads.chat.messages.map(({ seq }) => seq);
const unsent = () => stores.outbox.getState().pending;
const sent = () => server.received('message.send');
const sentTexts = () => sent().map(({ text }) => text);
const refuse = (code) => server.emit('message.rejected', { clientId: sent().at(-1).clientId, code, message: 'No.' });

function acknowledge() {
  const { clientId, text } = sent().at(-1);
  stored.push(sampleMessage(stored.length + 1, { sender: ME, clientId, text }));
  server.emit('message.new', stored.at(-1));
}

function answer(path, query) {
  const facts = { epoch, version: Math.max(0, ...stored.map(({ version }) => version)) };
  if (path.endsWith('/messages')) return { ...facts, items: [...stored], next: null };
  if (path.endsWith('/changes')) return { ...facts, items: stored.filter(({ version }) => version > query.since) };
  return sampleConversation(facts);
}

async function launch() {
  const socket = createMemorySocket();
  let ids = unsent().length;
  server = socket.server;
  engine = createChatEngine({ socket, api, uploads, stores, memberId: () => ME.id, newId: () => `new-${++ids}` });
  stop = engine.start();
  engine.watch('chat');
  server.open();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  stored = [sampleMessage(1)];
  epoch = 0;
  stores = {
    outbox: createStore(() => ({ pending: [] })),
    history: createStore(() => ({ threads: {} })),
    passing: createStore(() => ({ typing: [], progress: {}, wishedReactions: {} })),
  };
  api = { get: jest.fn(async (path, query) => answer(path, query)), put: jest.fn(), delete: jest.fn() };
  uploads = { keep: async (local) => ({ ...local, uri: 'file:///kept.jpg' }), upload: jest.fn(), discard: jest.fn() };
  await launch();
});

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  test('messages written offline outlive a restart and go one at a time, in order', async () => {
    server.close();
    for (const text of ['1', '2', '3']) await engine.send('chat', { text });
    stop();
    await launch();

    expect(sentTexts()).toEqual(['1']);
    [1, 2, 3].forEach(acknowledge);
    expect(sentTexts()).toEqual(['1', '2', '3']);
    expect(unsent()).toEqual([]);
  });

  test('silence and passing refusals lead to a repeat under the same clientId', async () => {
    await engine.send('chat', { text: 'Hello' });
    await jest.advanceTimersByTimeAsync(15_000);
    refuse('rate_limited');
    await jest.advanceTimersByTimeAsync(1000);

    expect(sent().map(({ clientId }) => clientId)).toEqual(['new-1', 'new-1', 'new-1']);
    expect(unsent()[0].failure).toBeUndefined();
  });

  test('a refused message keeps its reason, holds up no other, and waits for Retry', async () => {
    await engine.send('chat', { text: 'First' });
    await engine.send('chat', { text: 'Second' });
    refuse('conversation_ended');
    acknowledge();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(unsent()).toMatchObject([{ text: 'First', failure: { code: 'conversation_ended', message: 'No.' } }]);

    engine.retry('new-1');
    expect(sentTexts()).toEqual(['First', 'Second', 'First']);
  });

  test("another member's message with the same clientId is no acknowledgement", async () => {
    await engine.send('chat', { text: 'Mine' });
    server.emit('message.new', sampleMessage(2, { clientId: 'new-1' }));
    expect(unsent()).toHaveLength(1);
  });

  test('a photo reports progress, survives a failed upload, and is uploaded only once', async () => {
    let finish;
    uploads.upload.mockRejectedValueOnce({ temporary: true }).mockImplementationOnce((_local, { onProgress }) => {
      onProgress(0.4);
      return new Promise((resolve) => (finish = resolve));
    });
    await engine.send('chat', { local: PHOTO, nudity: true });
    await engine.send('chat', { text: 'After the photo' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(stores.passing.getState().progress).toEqual({ 'new-1': 0.4 });
    expect(sent()).toEqual([]);

    finish({ id: 'media' });
    await settle();
    server.close();
    server.open();
    expect(sent()).toMatchObject([{ mediaId: 'media', nudity: true }, { mediaId: 'media' }]);
    expect(uploads.upload).toHaveBeenCalledTimes(2);

    acknowledge();
    expect(uploads.discard).toHaveBeenCalledWith({ ...PHOTO, uri: 'file:///kept.jpg' });
  });

  test('cancelling a photo stops its upload and lets the next message go', async () => {
    uploads.upload.mockReturnValue(new Promise(() => {}));
    await engine.send('chat', { local: PHOTO });
    await engine.send('chat', { text: 'Next' });
    engine.discard('new-1');

    expect(uploads.upload.mock.calls[0][1].signal.aborted).toBe(true);
    expect(sentTexts()).toEqual(['Next']);
  });
});

describe('catching up', () => {
  test('a live message that overtakes two missed ones leaves no gap', async () => {
    server.close();
    stored.push(...[2, 3, 4].map((seq) => sampleMessage(seq)));
    server.open();
    server.emit('message.new', stored[3]);
    await settle();
    expect(shown()).toEqual([1, 2, 3, 4]);
  });

  test('a missed deletion is learnt, and a late event does not undo it', async () => {
    server.close();
    stored[0] = sampleMessage(1, { version: 2, deleted: true, text: '' });
    server.open();
    await settle();
    server.emit('message.new', sampleMessage(1));
    expect(stores.history.getState().threads.chat.messages).toEqual(stored);
  });

  test('after a block, hidden messages go and closed threads are forgotten', async () => {
    server.emit('message.new', sampleMessage(1, { conversationId: 'other' }));
    const [hidden] = stored.splice(0, 1, sampleMessage(2));
    epoch = 1;
    server.emit('chat.resync');
    await settle();
    server.emit('message.new', hidden);

    expect(shown()).toEqual([2]);
    expect(Object.keys(stores.history.getState().threads)).toEqual(['chat']);
  });

  test('an answer that arrives after sign-out is not stored', async () => {
    engine.sync('private');
    await Promise.resolve();
    stop();
    await settle();
    expect(stores.history.getState().threads.private).toBeUndefined();
  });
});

test('quick changes of reaction send only the latest, and a refusal takes it back', async () => {
  api.put.mockRejectedValue(new Error('Refused'));
  const outcomes = ['like', 'love', 'sun'].map((kind) => engine.react('message-1', kind));
  expect(stores.passing.getState().wishedReactions).toEqual({ 'message-1': 'sun' });

  await expect(Promise.all(outcomes)).rejects.toThrow('Refused');
  expect(api.put.mock.calls).toEqual([['/messages/message-1/reaction', { kind: 'sun' }]]);
  expect(stores.passing.getState().wishedReactions).toEqual({});
});

test('typing is announced sparingly, and a sign that is never withdrawn lapses', async () => {
  [true, true, true, false, false].forEach((typing) => engine.announceTyping('chat', typing));
  expect([server.received('typing.start').length, server.received('typing.stop').length]).toEqual([1, 1]);

  server.emit('typing', { conversationId: 'chat', memberId: 'ben', displayName: 'Ben', typing: true });
  expect(stores.passing.getState().typing).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(6000);
  expect(stores.passing.getState().typing).toEqual([]);
});
