import { perServer } from '../../platform/live.js';
import { storeMessages } from './store.js';

const MOST_IN_BATCH = 200;

function settle(batch, rows, createdAt) {
  const stored = new Map(rows.map((row) => [row.id, Object.assign(row, { createdAt })]));
  for (const { draft, resolve } of batch) resolve(stored.get(draft.id));
}

/**
 * Gives the function that stores a draft. Those that arrive during one commit share the next.
 * It resolves to the stored row, or to nothing if the draft has to be tried alone.
 */
export const batcherOf = perServer((context) => {
  const waiting = [];
  let working = false;

  async function work() {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MOST_IN_BATCH);
      const createdAt = context.clock.now();
      const drafts = batch.map((entry) => entry.draft);
      const rows = await storeMessages(context, drafts, createdAt).catch((error) => {
        context.log.warn({ err: error }, 'a batch of messages failed');
        return [];
      });
      // The next batch leaves first, so that the database works on it while this one is delivered.
      setImmediate(settle, batch, rows, createdAt.toISOString());
    }
    working = false;
  }

  return (draft) =>
    new Promise((resolve) => {
      waiting.push({ draft, resolve });
      if (!working) setImmediate(work);
      working = true;
    });
});
