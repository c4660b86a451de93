import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { startTestServer } from '../testing/server.js';
import { listRoutes, settle } from './calls.js';
import { buildCommunity } from './community.js';
import { listSocketEvents } from './socketCalls.js';

const server = await startTestServer();
after(server.stop);
const community = await buildCommunity(server);
const routes = await listRoutes(community);

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const JUNK = [
  ...[null, true, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], {}, [NIL, NIL], NIL],
  ...['', 'a\0b', 'a\ud800b', "'; --", '%_\\', 'x'.repeat(5000), 'constructor'],
  ...['0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-01-01T00:00:00+23:59', ['9999-12-31']],
  ...[['0000-01-01T00:00:00Z', NIL], ['2027-01-01T00:00:00+23:59', NIL], [1e308], ['a\0', NIL], [2 ** 53 - 1, NIL]].map(
    cursorOf,
  ),
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 8, numRuns: 3 }),
];
const JUNK_BODIES = [
  '{',
  'null',
  '[]',
  '{"__proto__":{}}',
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  `"${'x'.repeat(200_000)}"`,
];
const JUNK_IDS = ['0', '%00', '%ED%A0%80', '%', '..%2F..%2Fpackage.json', 'x'.repeat(300), NIL];

async function freshCaller({ access, changesStanding }) {
  if (changesStanding) return server.join();
  return access === 'moderator' ? community.moderator : community.secret;
}

test('no route answers junk with a fault of its own', async () => {
  const faults = new Set();
  for (const route of routes) {
    const { name, fields, paths, inputs, call, hasBody } = route;
    const caller = await freshCaller(route);
    const note = (what, { status }) => status >= 500 && faults.add(`${name}: ${what}`);

    for (const field of fields) {
      const answers = await Promise.all(JUNK.map((junk) => call(caller, paths[0], { ...inputs[0], [field]: junk })));
      answers.forEach((answer, index) => note(`${field} = ${JSON.stringify(JUNK[index]).slice(0, 60)}`, answer));
    }
    const [method, template] = name.split(' ');
    for (const id of template.includes('{') ? JUNK_IDS : [])
      note(id, await call(caller, template.replace(/\{\w+\}/g, id), inputs[0]));
    for (const body of hasBody || name === 'POST /media' ? JUNK_BODIES : []) {
      const headers = { authorization: `Bearer ${caller.token}`, 'content-type': 'application/json' };
      note(body.slice(0, 20), await fetch(server.url + paths[0], { method, headers, body }));
    }
  }
  assert.deepEqual([...faults], []);
});

test('no socket event answers junk with a fault of its own, and the socket lives on', async () => {
  const socket = await community.friend.connect();
  for (const { event, fields, inputs } of listSocketEvents(community)) {
    for (const junk of JUNK) {
      socket.send(event, junk);
      for (const field of fields) socket.send(event, settle({ ...inputs[0], [field]: junk }));
      await socket.drain();
    }
  }
  for (const frame of JUNK_BODIES.slice(0, -1)) socket.raw.send(frame);
  await socket.drain();
  const codes = new Set(socket.frames.map(({ data }) => data.code));
  assert.ok(codes.has('invalid'));
  assert.ok(!codes.has('internal'));
});
