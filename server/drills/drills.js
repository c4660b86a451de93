import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { openChat, say } from '../testing/chat.js';
import { eventually } from '../testing/eventually.js';
import { spawnServer } from '../testing/process.js';
import { administer } from '../testing/storage.js';
import { createLedger } from './ledger.js';

async function setUp(server, writing) {
  const [ana, ben] = [await server.join('ana'), await server.join('ben')];
  const conversationId = await openChat(ana, ben);
  return { ana, ben, conversationId, ledger: createLedger(ana, conversationId, writing) };
}

/** `kill -9` at seeded moments during chat, posting and upload. */
export async function killDrill(env, { kills, seed = 1 }) {
  let server = await spawnServer(env);
  try {
    const { ledger } = await setUp(server);
    for (const delay of fc.sample(fc.noBias(fc.integer({ min: 100, max: 700 })), { seed, numRuns: kills })) {
      const writing = ledger.write(server, () => false);
      await sleep(delay);
      await server.stop('SIGKILL');
      await writing;
      server = await spawnServer(env);
    }
    return await ledger.audit(server);
  } finally {
    await server.stop();
  }
}

/**
 * Two processes share a database, and `outage(during)` takes something away from them for a while.
 * Neither is restarted, and afterwards a message must cross from one to the other.
 */
export async function outageDrill(env, outage) {
  const quiet = { ...env, LOG_LEVEL: 'silent' };
  const [first, second] = [await spawnServer(quiet), await spawnServer(quiet)];
  try {
    const { ana, ben, conversationId, ledger } = await setUp(first);
    const listening = await second.as(ben).connect();
    let over = false;
    const writing = ledger.write(first, () => over);
    await sleep(300);

    let statusDuring;
    await outage(async () => (statusDuring = (await ana.try.get('/feed')).status));
    const closedWith = await listening.closed;
    over = true;
    await writing;

    await eventually(async () => {
      const [speaker, listener] = [await ana.connect(), await second.as(ben).connect()];
      await listener.drain();
      const { id } = await say(speaker, conversationId, randomUUID());
      await listener.next('message.new', (message) => message.id === id);
    });
    return { statusDuring, closedWith, ...(await eventually(() => ledger.audit(second))) };
  } finally {
    await Promise.all([first.stop(), second.stop()]);
  }
}

/** The connections on which the processes hear each other are cut. */
export const droppedLinkDrill = (env) =>
  outageDrill(env, async (during) => {
    await administer(
      env.DATABASE_URL,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );
    await during();
  });

/** All of `clients` sockets are cut by a restart and come back at the same moment. */
export async function reconnectDrill(env, { clients }) {
  let server = await spawnServer(env);
  try {
    const members = [];
    for (let count = 0; count < Math.ceil(clients / 5); count++) members.push(await server.join(`member_${count}`));
    const connectAll = () =>
      Promise.allSettled(
        Array.from({ length: clients }, async (_, index) => {
          const socket = await server.as(members[index % members.length]).connect();
          await socket.drain();
          return socket;
        }),
      );

    await connectAll();
    await server.stop();
    server = await spawnServer(env);
    const sockets = (await connectAll()).flatMap(({ value }) => value ?? []);
    await say(sockets[0], 'community', 'All back?');
    const heard = await Promise.allSettled(sockets.map((socket) => socket.next('message.new')));
    return { clients, reconnected: sockets.length, heard: heard.filter(({ value }) => value).length };
  } finally {
    await server.stop();
  }
}

/**
 * Writing goes on into a disk that `fill` has left too small until it is refused, and again after `free`, with no
 * restart. `causes` is what the server logged, and so shows which of its writes failed.
 */
export async function fullDiskDrill(env, { fill, free, seconds }) {
  const server = await spawnServer({ ...env, LOG_LEVEL: 'error' });
  try {
    const { ana, ledger } = await setUp(server, { padding: 1900 });
    fill();
    const deadline = Date.now() + seconds * 1000;
    const outcomes = await ledger.write(server, () => Date.now() > deadline);
    const refusals = outcomes.flatMap(
      ({ reason }) => reason?.message.match(/"code":"(\w+)"/)?.[1] ?? reason?.message ?? [],
    );
    const readDuring = (await ana.try.get('/feed')).status;
    free();
    const audit = await eventually(() => ledger.audit(server));
    const logged = server.printed.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line).err.message);
    const causes = [...new Set(logged.map((message) => message.replace(/ (["'].*["']|in \/.*)/, '')))];
    return { refusals, readDuring, causes, ...audit };
  } finally {
    await server.stop();
  }
}
