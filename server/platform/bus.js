import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import pg from 'pg';

import { sql } from './database/index.js';
import { hasCompany, joinRoster, leaveRoster, reportDeaths } from './roster.js';

const CHANNEL = 'bus';
// A NOTIFY payload holds under 8,000 bytes, and a character takes at most four.
const PIECES = /.{1,1900}/gsu;
const RETRY_MS = 500;
const ROLL_CALL_MS = 2000;
const GAP_FOR_ALL = `roster 0 ${JSON.stringify([['gap']])}`;

/**
 * Tells every server process, this one included. Messages are JSON.
 * The `gap` topic fires when some may have been missed.
 */
export async function openBus({ databaseUrl }, db, log) {
  const topics = new EventEmitter();
  const link = databaseUrl ? await linkProcesses(databaseUrl, db, topics, log) : null;
  return {
    on: (topic, listener) => topics.on(topic, listener),
    publish(topic, message) {
      topics.emit(topic, message);
      link?.forward([topic, message]);
    },
    close: async () => link?.close(),
  };
}

async function linkProcesses(databaseUrl, db, topics, log) {
  const self = randomUUID();
  let listener;
  let rosterId;
  let retry;
  let closed = false;
  let waiting = [];
  let sending = null;
  const callRoll = () => reportDeaths(db, CHANNEL, GAP_FOR_ALL);
  const noteFailure = (error) => log.warn({ err: error }, 'could not reach the other processes');

  async function listen() {
    let received = '';
    listener = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    listener.on('error', (error) => log.warn({ err: error }, 'lost the link between processes'));
    listener.once('end', listenAgain);
    listener.on('notification', ({ payload }) => {
      if (payload.startsWith(self)) return;
      // The pieces of one batch share a transaction, so they arrive together and in order.
      const [header, remaining] = payload.match(/^\S+ (\d+) /);
      received += payload.slice(header.length);
      if (remaining !== '0') return;
      const batch = JSON.parse(received);
      received = '';
      for (const [topic, message] of batch) topics.emit(topic, message);
    });
    await listener.connect();
    rosterId = await joinRoster(listener);
    // Before listening, as earlier deaths cost this process's sockets nothing.
    await callRoll();
    await listener.query(`listen ${CHANNEL}`);
  }

  function listenAgain() {
    if (closed) return;
    topics.emit('gap');
    retry = setTimeout(() => {
      listen().then(
        () => topics.emit('gap'),
        () => listener.end(),
      );
    }, RETRY_MS);
  }

  async function sendWaiting() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      const pieces = JSON.stringify(waiting).match(PIECES);
      waiting = [];
      const payloads = pieces.map((piece, index) => `${self} ${pieces.length - 1 - index} ${piece}`);
      try {
        // JSON holds no line break, and an array parameter would have every quote in it escaped.
        await db.rows(sql`
          select pg_notify(${CHANNEL}, payload) from string_to_table(${payloads.join('\n')}, chr(10)) payload
          where ${hasCompany(rosterId)}`);
      } catch (error) {
        noteFailure(error);
        if (closed) break;
        waiting = [['gap']];
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
    sending = null;
  }

  await listen();
  const rollCall = setInterval(() => callRoll().catch(noteFailure), ROLL_CALL_MS);
  return {
    forward(entry) {
      waiting.push(entry);
      sending ??= sendWaiting();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      clearInterval(rollCall);
      await sending;
      await leaveRoster(db, rosterId).catch(noteFailure);
      await listener.end();
    },
  };
}
