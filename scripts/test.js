import fs from 'node:fs';
import path from 'node:path';

import { chromiumOnPath } from './chromium.js';
import { findPostgres, startPostgres } from './postgres.js';
import { findProgram, ROOT, run } from './run.js';
import { buildWebApp, installDependencies } from './setup.js';

const testsIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('__tests__'))
    .map((file) => path.join(folder, file));
const runNodeTests = (env, folders = ['rules', 'server', 'e2e']) =>
  run('node', ['--test', '--test-reporter=spec', '--test-timeout=900000', ...folders.flatMap(testsIn)], { env });

/** Each suite throws if it fails, and returns the reason if it cannot run here. */
const SUITES = {
  async lint() {
    await run('npm', ['run', '--silent', 'lint']);
  },

  embedded: () => runNodeTests({ TEST_DATABASE_URL: '' }),

  async postgres() {
    if (!findPostgres()) return 'PostgreSQL is not installed';
    const postgres = await startPostgres();
    await runNodeTests({ TEST_DATABASE_URL: postgres.url }).finally(postgres.remove);
  },

  async s3() {
    if (!findProgram('weed')) return 'SeaweedFS is not installed';
    // It needs packages, which a fresh clone has only by now.
    const { startSeaweed } = await import('./seaweed.js');
    const seaweed = await startSeaweed();
    const folders = ['media', 'gifs', 'backup'].map((feature) => `server/features/${feature}`);
    await runNodeTests({ TEST_DATABASE_URL: '', TEST_S3_URL: seaweed.url }, folders).finally(seaweed.remove);
  },

  components: () => run('jest', []),

  async browser() {
    if (!chromiumOnPath()) await run('playwright', ['install', 'chromium']);
    await buildWebApp();
    await run('playwright', ['test']);
  },

  phones: () => run('expo', ['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', 'dist/phones']),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = chosen.find((name) => !SUITES[name]);
if (unknown) throw new Error(`No suite is named ${unknown}. There are: ${Object.keys(SUITES).join(', ')}.`);

await installDependencies();
const outcomes = [];
for (const name of chosen) {
  console.log(`\n── ${name} ──`);
  try {
    const reason = await SUITES[name]();
    outcomes.push(reason ? `${name}: SKIPPED, ${reason}` : `${name}: passed`);
    if (reason && process.env.CI && name !== process.env.CI_MAY_SKIP) process.exitCode = 1;
  } catch (error) {
    outcomes.push(`${name}: FAILED, ${error.message}`);
    process.exitCode = 1;
  }
}
console.log(`\n${outcomes.join('\n')}`);
