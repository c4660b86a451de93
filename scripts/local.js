import path from 'node:path';

import { ROOT } from './run.js';

/** Runs the server's command line in this process, on the checkout's own data folder unless told another. */
export async function runLocally(args) {
  process.env.DATA_DIR ||= path.join(ROOT, '.data/local');
  process.argv.splice(2, Infinity, ...args);
  await import('../server/cli.js');
}
