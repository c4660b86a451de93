import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';

import { addDays } from 'date-fns/addDays';
import PgBoss from 'pg-boss';

import { ALLOWANCES } from '../../rules/allowances.js';
import { startJobs, SWEEPS_QUEUE } from '../platform/jobs.js';
import { plainClip } from '../testing/clips.js';
import { plainPhoto } from '../testing/pictures.js';
import { BERLIN_LAKE, guestNames } from '../testing/plans.js';
import { spawnServer } from '../testing/process.js';
import { startTestServer } from '../testing/server.js';
import { createStorage } from '../testing/storage.js';

// Chat across processes is in features/chat/processes.test.js. The embedded store allows one, which then plays both.
const storage = await createStorage();
const env = { ...storage.env, MODERATOR_EMAILS: 'keeper@example.com', RATE_LIMITS: 'on' };
const first = await spawnServer(env);
const second = env.DATABASE_URL ? await spawnServer(env) : first;
after(() => Promise.all([first.stop(), second.stop()]).then(storage.remove));

const keeper = await first.join('keeper');
const inTurn = (index) => (index % 2 === 0 ? first : second);

test('a plan gives out no more seats than it has, whichever process is asked', async () => {
  const place = await keeper.post('/places', BERLIN_LAKE);
  const { id } = await keeper.post('/plans', {
    placeId: place.id,
    title: 'Morning swim',
    description: 'A slow start by the water.',
    startsAt: addDays(new Date(), 3),
    endsAt: addDays(new Date(), 4),
    capacity: 3,
  });
  const plan = { path: `/plans/${id}` };
  const crowd = await Promise.all(Array.from({ length: 10 }, (_, index) => inTurn(index).join(`guest_${index}`)));

  const answers = await Promise.all(crowd.map((guest) => guest.try.put(`${plan.path}/attendance`)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [...Array(3).fill(200), ...Array(7).fill(409)]);
  assert.equal((await guestNames(second.as(keeper), plan)).length, 3);
});

test('what is uploaded through one process is served by the other', async () => {
  for (const bytes of [await plainPhoto(), await plainClip()]) {
    const { url } = await keeper.upload(bytes);
    assert.deepEqual(await second.as(keeper).get(url), await keeper.get(url));
  }
});

test('a rate limit is counted once for all processes', async () => {
  const { uses } = ALLOWANCES.codesPerAddress;
  const answers = await Promise.all(
    Array.from({ length: 2 * uses }, (_, index) =>
      inTurn(index).visitor.try.post('/auth/email-code', { email: 'eager@example.com' }),
    ),
  );
  assert.equal(answers.filter(({ status }) => status < 400).length, uses);
  assert.equal(answers.filter(({ status }) => status === 429).length, uses);
});

test('while one worker sweeps no other can start, and the next round follows', async (t) => {
  const server = await startTestServer();
  const rounds = new EventEmitter();
  const sweep = () => new Promise((finish) => rounds.emit('begun', finish) || finish());
  const begun = once(rounds, 'begun');
  const workers = [await startJobs(server.context, [sweep]), await startJobs(server.context, [sweep])];
  const rival = await new PgBoss({ db: { executeSql: server.db.query }, supervise: false, schedule: false }).start();
  t.after(() => Promise.all([rival, ...workers].map((worker) => worker.stop())).then(server.stop));

  assert.deepEqual(
    (await rival.getSchedules()).map(({ name, cron }) => [name, cron]),
    [[SWEEPS_QUEUE, '* * * * *']],
  );
  await rival.send(SWEEPS_QUEUE);
  const [finish] = await begun;
  await rival.send(SWEEPS_QUEUE);
  assert.deepEqual(await rival.fetch(SWEEPS_QUEUE), []);

  const begunAgain = once(rounds, 'begun');
  finish();
  const [finishAgain] = await begunAgain;
  finishAgain();
});
