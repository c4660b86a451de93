import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { ALLOWANCES } from '../../../rules/allowances.js';
import { MEDIA_LIMITS, MEDIA_REFUSALS } from '../../../rules/media.js';
import { sql } from '../../platform/database/index.js';
import { plainClip } from '../../testing/clips.js';
import { animatedPhoto, plainPhoto } from '../../testing/pictures.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
after(() => server.stop());
const ana = await server.join('Ana');
const [photo, clip] = [await plainPhoto(), await plainClip()];

const outcome = ({ status, body }) => [status, body.code];

/** Sends the start of an upload that claims to be `length` bytes long, and never finishes it. */
function beginUpload(firstBytes, length) {
  const request = http.request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ana.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': length,
    },
  });
  request.on('error', () => {});
  request.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(firstBytes);
  return request;
}

async function earlyStatus(request) {
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test('what is not a photo or a clip is refused, whatever it is called', async () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const tiff = await plainPhoto({ shape: (image) => image.tiff() });
  for (const content of ['', 'plain words', '%PDF-1.7', drawing, tiff]) {
    const { status, body } = await ana.try.upload(content, 'holiday.jpg');
    assert.deepEqual([status, body.code, body.message], [415, 'unsupported_type', MEDIA_REFUSALS.type]);
  }
  assert.equal((await ana.upload(photo, 'notes.txt')).kind, 'photo');
});

test('a file that was cut short is refused', async () => {
  for (const whole of [await plainPhoto({ width: 900, height: 900 }), clip]) {
    assert.deepEqual(outcome(await ana.try.upload(whole.subarray(0, whole.length / 2))), [415, 'unsupported_type']);
  }
});

test('files with bytes changed at random are accepted or refused, never a fault', async () => {
  const member = await server.join('Ben');
  const heic = await fs.readFile(new URL('../../testing/fixtures/gradient-with-location.heic', import.meta.url));
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
  for (const whole of [photo, clip, heic, await animatedPhoto()]) {
    for (const change of fc.sample(changes, { seed: 7, numRuns: 40 })) {
      const bytes = Buffer.from(whole);
      for (const [place, value] of change) bytes[(place * 7919) % bytes.length] = value;
      const { status } = await member.try.upload(bytes);
      assert.ok([200, 400, 413, 415].includes(status), `${status} for ${change}`);
    }
  }
});

test('a clip may run a moment past a minute, and no more', async () => {
  assert.equal((await ana.upload(await plainClip({ seconds: 60.1 }))).durationSec, 60);
  const { status, body } = await ana.try.upload(await plainClip({ seconds: 61 }));
  assert.deepEqual([status, body.fields], [400, { file: MEDIA_REFUSALS.length }]);
});

test('too many bytes or pixels are refused with the reason', async () => {
  const heavy = await ana.try.upload(Buffer.concat([photo, Buffer.alloc(MEDIA_LIMITS.bytes.photo)]));
  assert.deepEqual([heavy.status, heavy.body.message], [413, MEDIA_REFUSALS.photo]);

  const vast = Buffer.from(photo);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) vast.writeUInt16BE(20_000, frameHeader + offset);
  const { status, body } = await ana.try.upload(vast);
  assert.deepEqual([status, body.message], [413, MEDIA_REFUSALS.pixels]);
});

test('a refusal comes before the rest of the file is sent', async () => {
  assert.equal(await earlyStatus(beginUpload(clip, 2 * MEDIA_LIMITS.bytes.video)), 413);
  assert.equal(await earlyStatus(beginUpload(Buffer.alloc(10_000, 'a'), 1e6)), 415);
});

test('a body that is not one whole file is invalid', async () => {
  const misnamed = new FormData();
  misnamed.append('picture', new Blob([photo]), 'a');
  const fieldOnly = new FormData();
  fieldOnly.append('file', 'words');
  for (const body of [undefined, { file: 'words' }, new FormData(), misnamed, fieldOnly]) {
    assert.deepEqual(outcome(await ana.try.post('/media', body)), [400, 'invalid']);
  }
  const unclosed = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const [type, body] of [
    ['; boundary=edge', unclosed],
    ['; boundary=edge', 'junk'],
    ['', 'junk'],
  ]) {
    const headers = { authorization: `Bearer ${ana.token}`, 'content-type': `multipart/form-data${type}` };
    assert.equal((await fetch(`${server.url}/media`, { method: 'POST', headers, body })).status, 400);
  }
});

test('an upload that is abandoned leaves nothing behind', async () => {
  const before = await server.context.files.keys();
  const request = beginUpload(Buffer.concat([photo, Buffer.alloc(100_000)]), 1e6);
  await ana.get('/me');
  request.destroy();
  const { id } = await ana.upload(photo);
  assert.deepEqual(
    (await server.context.files.keys()).filter((key) => !key.startsWith(id)),
    before,
  );
  assert.deepEqual(
    (await fs.readdir(server.settings.DATA_DIR)).filter((name) => name.endsWith('.scratch')),
    [],
  );
});

test('before the gate opens, only Setup’s photo can be uploaded', async () => {
  const newcomer = await server.signIn('newcomer@example.com');
  const unpaid = await server.join('Cleo', { plan: null });
  const suspended = await server.join('Dag');
  await server.db.rows(sql`update members set status = 'suspended' where id = ${suspended.id}`);

  assert.deepEqual(outcome(await newcomer.try.upload(photo)), [200, undefined]);
  assert.deepEqual(outcome(await newcomer.try.upload(clip)), [403, 'setup_required']);
  assert.deepEqual(outcome(await unpaid.try.upload(photo)), [403, 'membership_required']);
  assert.deepEqual(outcome(await suspended.try.upload(photo)), [403, 'suspended']);
  assert.deepEqual(outcome(await server.visitor.try.upload(photo)), [401, 'unauthorized']);
});

test('a newcomer’s uploads are rationed, and the ration returns', async () => {
  const newcomer = await server.signIn('eager@example.com');
  for (let use = 0; use < ALLOWANCES.uploadsBeforeJoining.uses; use++) await newcomer.upload(photo);
  assert.deepEqual(outcome(await newcomer.try.upload(photo)), [429, 'rate_limited']);
  server.clock.advance({ hours: 1 });
  assert.equal((await newcomer.try.upload(photo)).status, 200);
});
