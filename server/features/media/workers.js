import os from 'node:os';

import { Piscina } from 'piscina';
import sharp from 'sharp';

// One core for each job. sharp must also stay loaded in this thread, or a worker that ends would unload it.
sharp.concurrency(1);
sharp.cache(false);

// Most cores are left to requests, and half of the four threads that sharp shares with file reads.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: os.availableParallelism() >= 6 ? 2 : 1,
  idleTimeout: 60_000,
  // Otherwise a job that finds every worker busy goes to the back of the queue.
  stricterFIFO: true,
});

/** Runs the default export of a module off the event loop, in turn with other picture work. */
export const runInWorker = (moduleUrl, task) => pool.run(task, { filename: moduleUrl.href });
