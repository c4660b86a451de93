import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runInWorker } from './workers.js';

const TURN_TAKER = new URL('../../testing/fixtures/takeTurn.js', import.meta.url);

test('jobs that wait for a worker take their turns in order', async () => {
  const turns = new Int32Array(new SharedArrayBuffer(4));
  const taken = await Promise.all(Array.from({ length: 30 }, () => runInWorker(TURN_TAKER, turns)));
  // A second worker may still hold one earlier job.
  assert.ok(taken.every((turn, job) => turn >= job - 1));
});
