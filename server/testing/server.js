import { milliseconds } from 'date-fns/milliseconds';

import { startServer } from '../app.js';
import { readConfig } from '../config.js';
import { commands } from '../control.js';
import { sql } from '../platform/database/index.js';
import { createClient, joinCommunity, signIn } from './client.js';
import { plainPhoto } from './pictures.js';
import { createStorage } from './storage.js';

/** Keeps ticking, from wherever it is set. It never repeats a reading, so rows sort in the order they were made. */
function createMovableClock() {
  let offset = 0;
  let last = 0;
  return {
    now: () => new Date((last = Math.max(last + 1, Date.now() + offset))),
    set(time) {
      offset = new Date(time) - Date.now();
      last = 0;
    },
    advance(duration) {
      this.set(this.now().getTime() + milliseconds(duration));
    },
  };
}

/** The real server on a free port and an empty store, with a clock that tests can move. */
export async function startTestServer({ env, local = true, storage } = {}) {
  storage ??= await createStorage();
  const settings = { PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...storage.env, ...env };
  const clock = createMovableClock();
  const printed = [];
  const print = (line) => printed.push(line);
  let running;
  let members = 0;

  async function start() {
    running = await startServer(readConfig(settings, { local }), { print, clock, jobs: false });
    settings.PORT = new URL(running.url).port;
    Object.assign(server, { url: running.url, context: running.context, db: running.context.db });
  }

  const server = {
    settings,
    clock,
    printed,
    sweep: () => running.sweep(),
    command: (name, input) => commands[name].run(running.context, input),
    codeFor: (email) => printed.findLast((line) => line.startsWith(`Sign-in code for ${email}:`)).slice(-6),
    signIn: (email) => signIn(server, email),

    /** A member whose gate is open and whose photo is approved, unless told `plan: null` or `approved: false`. */
    async join(name = 'Member', { approved = true, ...profile } = {}) {
      const username = profile.username ?? `${name.toLowerCase().replace(/\W/g, '').slice(0, 16)}_${++members}`;
      const member = await joinCommunity(server, {
        email: `${username}@example.com`,
        displayName: name,
        username,
        accountType: 'other',
        photo: await plainPhoto(),
        ...profile,
      });
      if (approved) {
        await server.db.rows(sql`
          update members set photo_status = 'approved', approved_photo_id = photo_id where id = ${member.id}`);
      }
      return member;
    },

    joinAll: (...names) => Promise.all(names.map((name) => server.join(name))),

    async joinAsModerator(name = 'Moderator') {
      const member = await server.join(name, { username: `keeper_${++members}` });
      await server.command('moderator', { email: member.email });
      return member;
    },

    /** Stops, runs `whileDown`, and starts again on the same port and data. */
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      await start();
    },

    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
  server.visitor = createClient(server);
  await start();
  return server;
}
