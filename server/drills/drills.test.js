import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SOCKET_CLOSE } from '../../rules/chat.js';
import { createStorage } from '../testing/storage.js';
import { droppedLinkDrill, killDrill, reconnectDrill } from './drills.js';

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

// Only on PostgreSQL is there a link to drop.
if (process.env.TEST_DATABASE_URL) {
  test('when the link between processes drops, sockets are asked to catch up and nothing is lost', async (t) => {
    const { acknowledged, ...rest } = await droppedLinkDrill(await emptyStore(t));
    assert.ok(acknowledged >= 3);
    assert.deepEqual(rest, {
      statusDuring: 200,
      closedWith: SOCKET_CLOSE.catchUp,
      lost: 0,
      doubled: 0,
      brokenFiles: 0,
    });
  });
}

test('a crowd that reconnects at once all get back in and hear the next message', async (t) => {
  assert.deepEqual(await reconnectDrill(await emptyStore(t), { clients: 50 }), {
    clients: 50,
    reconnected: 50,
    heard: 50,
  });
});
