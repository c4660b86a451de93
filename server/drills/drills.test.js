import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStorage } from '../testing/storage.js';
import { killDrill, reconnectDrill } from './drills.js';

async function emptyStore(t) {
  const storage = await createStorage();
  t.after(storage.remove);
  return storage.env;
}

test('kill -9 during chat, posting and upload loses and doubles nothing', async (t) => {
  const { acknowledged, ...faults } = await killDrill(await emptyStore(t), { kills: 3 });
  assert.ok(acknowledged > 3);
  assert.deepEqual(faults, { lost: 0, doubled: 0, brokenFiles: 0 });
});

test('a crowd that reconnects at once all get back in and hear the next message', async (t) => {
  assert.deepEqual(await reconnectDrill(await emptyStore(t), { clients: 50 }), {
    clients: 50,
    reconnected: 50,
    heard: 50,
  });
});
