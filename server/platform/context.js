import fs from 'node:fs/promises';

import { openBus } from './bus.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { OperatorError } from './errors.js';
import { openFileStore } from './files.js';
import { createLive } from './live.js';
import { createMailer } from './mail.js';

const systemClock = { now: () => new Date() };

/** Opens everything that features work with. Their functions take the result as their first argument. */
export async function openContext({ config, features, log, print, clock = systemClock }) {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new OperatorError(`DATA_DIR: cannot create ${config.dataDir} (${error.code}).`);
  });
  const db = await openDatabase(config, log);
  await migrate(db).catch(async (error) => {
    await db.close();
    throw error;
  });
  const bus = await openBus(config, db, log);

  const context = {
    config,
    features,
    log,
    print,
    clock,
    db,
    bus,
    files: await openFileStore(config),
    mailer: createMailer(config, log),
    live: createLive(bus.publish),
    transaction: (work) => inTransaction(context, work),
    async close() {
      await bus.close();
      await db.close();
    },
  };
  return context;
}

/**
 * Gives `work` a context whose queries share one transaction and whose announcements wait for the commit.
 * Name it `context` too: using the outer one would deadlock the embedded store.
 */
async function inTransaction(outer, work) {
  const announcements = [];
  const result = await outer.db.transaction((db) => {
    const live = createLive((...announcement) => announcements.push(announcement));
    const inner = { ...outer, db, live, transaction: (nested) => nested(inner) };
    return work(inner);
  });
  for (const announcement of announcements) outer.bus.publish(...announcement);
  return result;
}

/** Lets every feature do its part of a change, such as a block, in the caller's transaction. */
export async function raise(context, hook, detail) {
  for (const feature of context.features) await feature.on?.[hook]?.(context, detail);
}
