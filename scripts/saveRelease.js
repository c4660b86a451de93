// Saves a small community as this release stores it. A test opens every saved release.
import path from 'node:path';

import { buildCommunity } from '../server/audit/community.js';
import { startTestServer } from '../server/testing/server.js';
import { version } from '../server/version.js';
import { ROOT } from './run.js';

const server = await startTestServer();
try {
  server.clock.set('2027-01-06T12:00:00Z');
  await buildCommunity(server);
  await server.command('backup', { file: path.join(ROOT, `server/testing/released/${version}.backup`) });
  console.log(server.printed.at(-1));
} finally {
  await server.stop();
}
