import fs from 'node:fs';
import path from 'node:path';

import { startTestServer } from '../../server/testing/server.js';
import { runLocally } from '../local.js';
import { ROOT } from '../run.js';
import { seedChat } from './chat.js';
import { seedFeed } from './feed.js';
import { DEMO_EMAILS, seedMembers } from './members.js';
import { seedModeration } from './moderation.js';
import { seedPeople } from './people.js';
import { seedPlaces } from './places.js';
import { seedPlans } from './plans.js';

const DATA_DIR = path.join(ROOT, '.data/demo');
const SEEDED = path.join(DATA_DIR, 'seeded');

const SEEDS = [seedMembers, seedPlaces, seedPeople, seedChat, seedPlans, seedFeed, seedModeration];

/** Fills `server` with fictional members and what they did, all through the API. */
export async function seedDemo(server) {
  const demo = { server, members: [], moderator: null, places: [], plans: [] };
  for (const seed of SEEDS) {
    await seed(demo);
    server.clock.set(new Date());
  }
  return demo;
}

export async function runDemo({ serve, fresh }) {
  // The demo never touches a real database, mail server or file store.
  for (const name of Object.keys(process.env).filter((name) => /^(DATABASE_URL|SMTP_URL|S3_)/.test(name))) {
    delete process.env[name];
  }
  process.env.DATA_DIR = DATA_DIR;

  if (fresh || !fs.existsSync(SEEDED)) {
    console.log('Making the demo community…');
    fs.rmSync(DATA_DIR, { recursive: true, force: true });
    const server = await startTestServer({ storage: { env: { DATA_DIR }, remove() {} } });
    await seedDemo(server).finally(server.stop);
    fs.writeFileSync(SEEDED, '');
  }
  if (!serve) return;
  await runLocally(['serve', '--local']);
  console.log(`
Everyone here is fictional. Sign in as one of these; the code is printed below.
  ${DEMO_EMAILS.member}  a member with friends, chats and plans
  ${DEMO_EMAILS.moderator}  the moderator
Start over with: npm run demo -- --fresh`);
}
